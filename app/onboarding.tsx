import { type ReactNode, useState } from 'react';
import { LocationStep } from '../src/components/onboarding/LocationStep';
import { SkinStep } from '../src/components/onboarding/SkinStep';
import { WelcomeStep } from '../src/components/onboarding/WelcomeStep';
import { usePreparedPlaces } from '../src/state/hooks/usePlaceSearch';
import type { SkinType } from '../src/types';

export default function OnboardingRoute(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'skin' | 'location'>('welcome');
  const [skinType, setSkinType] = useState<SkinType | null>(null);
  usePreparedPlaces();

  if (step === 'welcome') return <WelcomeStep onAccept={() => setStep('skin')} />;
  if (step === 'location' && skinType)
    return <LocationStep skinType={skinType} onBack={() => setStep('skin')} />;
  return (
    <SkinStep
      value={skinType}
      onChange={setSkinType}
      onBack={() => setStep('welcome')}
      onContinue={() => setStep('location')}
    />
  );
}
