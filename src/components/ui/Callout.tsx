import type { ReactNode } from 'react';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Action } from './Action';
import { Across, Down, layout } from './Flow';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props {
  icon: GlyphName;
  title: string;
  text?: string;
  /** Skin or data is at risk: drawn in the danger colour, and announced. */
  urgent?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Callout({ icon, title, text, urgent, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Across role={urgent ? 'alert' : 'status'} style={[styles.callout, styles.top, urgent && styles.urgent]}>
      <Glyph name={icon} tone={urgent ? 'danger' : 'accent'} />
      <Down fill gap="hair">
        <Words as="strong" tone={urgent ? 'danger' : 'ink'}>
          {title}
        </Words>
        {text ? <Words as="note">{text}</Words> : null}
        {action && (
          <Down style={styles.action}>
            <Action kind="plain" icon="arrow-forward" {...action} />
          </Down>
        )}
      </Down>
    </Across>
  );
}

/** A quiet line of advice. */
export function Aside({ icon, text }: { icon: GlyphName; text: string }): ReactNode {
  return (
    <Across gap="small" style={useStyles().top}>
      <Glyph name={icon} size={18} tone="inkSoft" />
      <Words as="note" tone="inkSoft" style={layout.fill}>
        {text}
      </Words>
    </Across>
  );
}

const useStyles = paletteStyles((palette) => ({
  top: { alignItems: 'flex-start' },
  callout: { padding: space.wide, borderRadius: radius.button, backgroundColor: palette.accentWash },
  urgent: { backgroundColor: palette.dangerWash },
  action: { alignItems: 'flex-start', marginLeft: -space.small, marginBottom: -space.item },
}));
