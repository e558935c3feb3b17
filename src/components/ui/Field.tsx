import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { face } from '../../constants/lettering';
import { radius, space } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import { Down } from './Flow';
import { Words } from './Words';

export function Field({
  label,
  error,
  ...rest
}: TextInputProps & { label: string; error?: string | null }): ReactNode {
  const styles = useStyles();
  const { inkSoft, champagne } = usePalette();
  return (
    <Down gap="small">
      <Words as="overline" tone="inkSoft">
        {label}
      </Words>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxFontSizeMultiplier={2}
        placeholderTextColor={inkSoft}
        selectionColor={champagne}
        style={[styles.input, Boolean(error) && styles.wrong]}
        {...rest}
      />
      {error ? (
        <Words as="note" tone="danger" role="alert">
          {error}
        </Words>
      ) : null}
    </Down>
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.wide,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    outlineColor: palette.accent,
    backgroundColor: palette.card,
    color: palette.ink,
    fontFamily: face.sans,
    fontSize: 17,
  },
  wrong: { borderColor: palette.danger },
}));
