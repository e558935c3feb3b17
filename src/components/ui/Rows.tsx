import type { ReactNode } from 'react';
import { Pressable, type PressableProps, Switch, View } from 'react-native';
import { space } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import { Across, Down, layout } from './Flow';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

export interface RowText {
  title: string;
  detail?: string;
  icon?: GlyphName;
  danger?: boolean;
  /** Stands beside the title, or under it where there is no room. */
  tag?: ReactNode;
  /** Rendered between the title and the detail. */
  graphic?: ReactNode;
}

function Caption({ title, detail, icon, danger, tag, graphic }: RowText): ReactNode {
  return (
    <>
      {icon && <Glyph name={icon} tone={danger ? 'danger' : 'accent'} />}
      <Down fill gap="hair">
        <Across wrap gap="tight" style={layout.spread}>
          <Words as="strong" tone={danger ? 'danger' : 'ink'} style={layout.shrink}>
            {title}
          </Words>
          {tag}
        </Across>
        {graphic}
        {detail ? (
          <Words as="note" tone="inkSoft">
            {detail}
          </Words>
        ) : null}
      </Down>
    </>
  );
}

export function PlainRow({ children, ...text }: RowText & { children?: ReactNode }): ReactNode {
  return (
    <View style={useStyles().row}>
      <Caption {...text} />
      {children}
    </View>
  );
}

interface PressProps extends RowText, Omit<PressableProps, 'children' | 'style'> {
  /** What stands at the row's end. */
  children?: ReactNode;
  arrow?: GlyphName | null;
}

export function PressRow({
  title,
  detail,
  icon,
  danger,
  tag,
  graphic,
  children,
  arrow = 'chevron-forward',
  ...rest
}: PressProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable role="button" style={({ pressed }) => [styles.row, pressed && styles.pressed]} {...rest}>
      <Caption title={title} detail={detail} icon={icon} danger={danger} tag={tag} graphic={graphic} />
      {children}
      {arrow && <Glyph name={arrow} size={16} tone="inkSoft" />}
    </Pressable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange: (on: boolean) => void }): ReactNode {
  const styles = useStyles();
  const { accent, lineStrong, onAccent, onHero } = usePalette();
  // react-native-web reads the colour of a thumb that is on from a prop of its own.
  const thumb = { thumbColor: value ? onAccent : onHero, activeThumbColor: onAccent };
  return (
    <View style={[layout.across, styles.switchRow]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, layout.fill]}
      >
        <Caption {...text} />
      </Pressable>
      <Switch
        // Unlike View, the native Switch does not map aria-label.
        accessibilityLabel={text.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: accent, false: lineStrong }}
        ios_backgroundColor={lineStrong}
        style={styles.switch}
        {...thumb}
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.item,
    paddingHorizontal: space.card,
    paddingVertical: space.item,
    backgroundColor: palette.card,
  },
  pressed: { backgroundColor: palette.well },
  switchRow: { paddingRight: space.card },
  // On iOS, Switch defaults to alignSelf: 'flex-start'.
  switch: { alignSelf: 'center' },
}));
