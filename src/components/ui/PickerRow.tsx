import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { face } from '../../constants/lettering';
import { radius, space, TARGET } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import type { Choice } from './Chips';
import { PlainRow, PressRow, type RowText } from './Rows';
import { Words } from './Words';

interface Props<T> extends RowText {
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** The system's picker: a wheel that opens under the row on iOS, and a menu in the row elsewhere. */
export function PickerRow<T extends string | number>({
  choices,
  value,
  onChange,
  ...text
}: Props<T>): ReactNode {
  const styles = useStyles();
  const { ink } = usePalette();
  const [open, setOpen] = useState(false);
  const wheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={text.title}
      selectedValue={value}
      onValueChange={(_, index) => onChange(choices[index]?.value ?? value)}
      dropdownIconColor={ink}
      itemStyle={styles.item}
      style={wheel ? undefined : styles.menu}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );
  if (!wheel) return <PlainRow {...text}>{picker}</PlainRow>;
  return (
    <>
      <PressRow
        {...text}
        aria-expanded={open}
        arrow={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
      >
        <Words tone="accent">{choices.find((choice) => choice.value === value)?.label}</Words>
      </PressRow>
      {open && picker}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  item: { color: palette.ink },
  menu: {
    // Android's picker has no width of its own.
    width: Platform.OS === 'android' ? 156 : undefined,
    maxWidth: '55%',
    minWidth: 72,
    minHeight: TARGET,
    paddingHorizontal: space.small,
    borderWidth: 0,
    borderRadius: radius.chip,
    backgroundColor: palette.well,
    color: palette.ink,
    fontFamily: face.sansBold,
    fontSize: 15,
  },
}));
