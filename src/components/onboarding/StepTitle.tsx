import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Across, Down, PageTitle, Words } from '../ui';
import { useHardwareBack } from './useHardwareBack';

const STEPS = [1, 2, 3];

interface Props {
  step: number;
  title: string;
  text: string;
  /** Called by both the Back button and Android's system Back. */
  onBack: () => void;
}

export function StepTitle({ step, title, text, onBack }: Props): ReactNode {
  const styles = useStyles();
  useHardwareBack(onBack);
  return (
    <Down gap="wide">
      <Across gap="tight">
        {STEPS.map((each) => (
          <View key={each} style={[styles.step, each <= step && styles.reached]} />
        ))}
      </Across>
      <PageTitle overline={`Step ${step} of ${STEPS.length}`} title={title} onBack={onBack} />
      <Words tone="inkSoft">{text}</Words>
    </Down>
  );
}

const useStyles = paletteStyles((palette) => ({
  step: { flex: 1, height: 3, borderRadius: radius.mark, backgroundColor: palette.line },
  reached: { backgroundColor: palette.champagne },
}));
