import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/metrics';
import { WARNING_SHARE } from '../../engine/outlook';
import { percent } from '../../engine/phrases';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Across, layout, Panel, Words } from '../ui';

/** A day's sessions added up, against the burn dose. */
export function DayTotal({ title, share }: { title: string; share: number }): ReactNode {
  const styles = useStyles();
  return (
    <Panel accessible>
      <Across wrap gap="tight" style={layout.spread}>
        <Words as="strong">{title}</Words>
        <Words as="note" tone="inkSoft">
          {percent(share)} of your burn dose
        </Words>
      </Across>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            share >= WARNING_SHARE && styles.high,
            { width: `${Math.min(1, share) * 100}%` },
          ]}
        />
      </View>
    </Panel>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { borderRadius: radius.mark, backgroundColor: palette.well },
  bar: { height: 8, borderRadius: radius.mark, backgroundColor: palette.accent },
  high: { backgroundColor: palette.danger },
}));
