import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Action } from './Action';
import { Down, layout } from './Flow';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props {
  icon: GlyphName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function Vacant({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Down style={styles.vacant}>
      <View style={[layout.centred, styles.disc]}>
        <Glyph name={icon} size={28} />
      </View>
      <Words as="heading" centred role="heading" aria-level={2}>
        {title}
      </Words>
      <Words tone="inkSoft" centred>
        {text}
      </Words>
      {children}
    </Down>
  );
}

export function Unloaded({ what, retry }: { what: string; retry: () => unknown }): ReactNode {
  return (
    <Vacant icon="alert-circle-outline" title={`${what} could not be read`} text="Nothing has been lost.">
      <Action kind="outline" label="Try again" onPress={() => void retry()} />
    </Vacant>
  );
}

/** Holds the place of a card that is loading. */
export function Waiting({ label, height }: { label: string; height: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[layout.centred, useStyles().waiting, { minHeight: height }]}
    >
      <Words as="note" tone="inkSoft" centred>
        {label}…
      </Words>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  vacant: { padding: space.screen },
  disc: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accentWash,
  },
  waiting: { padding: space.card, borderRadius: radius.card, backgroundColor: palette.well },
}));
