import type { ReactNode } from 'react';
import type { SkinType } from '../../types';
import { Action, Page } from '../ui';
import { SkinChoices } from './SkinChoices';
import { StepTitle } from './StepTitle';

interface Props {
  value: SkinType | null;
  onChange: (type: SkinType) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function SkinStep({ value, onChange, onBack, onContinue }: Props): ReactNode {
  return (
    <Page footer={<Action label="Continue" disabled={value === null} onPress={onContinue} />}>
      <StepTitle
        step={2}
        title="Your skin in the sun"
        text="Go by how it reacts without sunscreen. If you are between two, pick the fairer."
        onBack={onBack}
      />
      <SkinChoices value={value} onChange={onChange} />
    </Page>
  );
}
