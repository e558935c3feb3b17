import type { ReactNode } from 'react';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Down, layout } from './Flow';
import { Glyph } from './Glyph';
import { Springy } from './Springy';
import { Words } from './Words';

interface Props {
  title: string;
  detail: string;
  picture?: ReactNode;
  /** Sets the detail large, as for a price. */
  figure?: boolean;
  chosen: boolean;
  onPress: () => void;
}

/** One card of a radio group. */
export function OptionCard({ title, detail, picture, figure, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Springy
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[layout.across, styles.card, chosen && styles.chosen]}
    >
      {picture}
      <Down fill gap="hair">
        <Words as="strong">{title}</Words>
        <Words as={figure ? 'heading' : 'note'} tone={figure ? 'ink' : 'inkSoft'}>
          {detail}
        </Words>
      </Down>
      <Glyph name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
    </Springy>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: space.item,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent },
}));
