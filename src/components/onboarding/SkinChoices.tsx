import type { ReactNode } from 'react';
import { SKIN, skinName } from '../../data/skinTypes';
import { SKIN_TYPES, type SkinType } from '../../types';
import { Down, OptionCard } from '../ui';
import { SkinPortrait } from './SkinPortrait';

export function SkinChoices({
  value,
  onChange,
}: {
  value: SkinType | null;
  onChange: (type: SkinType) => void;
}): ReactNode {
  return (
    <Down gap="small" role="radiogroup" aria-label="Skin type">
      {SKIN_TYPES.map((type) => (
        <OptionCard
          key={type}
          title={skinName(type)}
          detail={SKIN[type].reaction}
          picture={<SkinPortrait type={type} size={56} />}
          chosen={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Down>
  );
}
