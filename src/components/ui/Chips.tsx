import type { ReactNode } from 'react';
import { radius, space, TARGET } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Across, Down, layout } from './Flow';
import { Glyph, type GlyphName } from './Glyph';
import { Springy } from './Springy';
import { Words } from './Words';

export interface Choice<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label alone is too short. */
  spoken?: string;
  icon?: GlyphName;
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Chips<T extends string | number>({ label, choices, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <Down gap="small">
      <Words as="overline" tone="inkSoft">
        {label}
      </Words>
      <Across wrap gap="small" role="radiogroup" aria-label={label}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          const tone = chosen ? 'onAccent' : 'ink';
          return (
            <Springy
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              aria-label={choice.spoken}
              onPress={() => onChange(choice.value)}
              style={[layout.across, styles.chip, chosen && styles.chosen]}
            >
              {choice.icon && <Glyph name={choice.icon} size={16} tone={tone} />}
              <Words as="label" tone={tone}>
                {choice.label}
              </Words>
            </Springy>
          );
        })}
      </Across>
    </Down>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.small,
    borderRadius: radius.chip,
    backgroundColor: palette.well,
  },
  chosen: { backgroundColor: palette.accent },
}));
