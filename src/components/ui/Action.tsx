import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, TARGET } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import { layout } from './Flow';
import { Glyph, type GlyphName } from './Glyph';
import { Springy } from './Springy';
import { type Tone, Words } from './Words';

const TONES = { main: 'onAccent', outline: 'accent', plain: 'accent', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: GlyphName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other actions. */
  grow?: boolean;
}

export function Action({ label, onPress, kind = 'main', icon, disabled, busy, grow }: Props): ReactNode {
  const styles = useStyles();
  const tone = disabled ? 'inkSoft' : TONES[kind];
  const color = usePalette()[tone];
  return (
    <Springy
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.action, styles[kind], disabled && styles.disabled, grow && styles.grow]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Glyph name={icon} tone={tone} />}
      <Words as="strong" tone={tone} centred style={layout.shrink}>
        {label}
      </Words>
    </Springy>
  );
}

interface IconProps extends Pick<Props, 'label' | 'onPress'> {
  icon: GlyphName;
  onHero?: boolean;
}

export function IconAction({ label, icon, onPress, onHero }: IconProps): ReactNode {
  const styles = useStyles();
  return (
    <Springy
      aria-label={label}
      onPress={onPress}
      style={[layout.centred, styles.round, onHero && styles.frosted]}
    >
      <Glyph name={icon} tone={onHero ? 'onHero' : 'ink'} />
    </Springy>
  );
}

const useStyles = paletteStyles((palette) => ({
  action: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.wide,
    paddingVertical: space.small,
    borderRadius: radius.button,
  },
  main: { backgroundColor: palette.accent },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.lineStrong },
  plain: { minHeight: TARGET, paddingHorizontal: space.small },
  danger: { backgroundColor: palette.dangerWash },
  disabled: { backgroundColor: palette.well, borderColor: palette.line },
  grow: { flexGrow: 1, minWidth: 128 },
  round: { width: TARGET, height: TARGET, borderRadius: radius.round, backgroundColor: palette.well },
  frosted: { backgroundColor: palette.frost, borderWidth: 1, borderColor: palette.frostLine },
}));
