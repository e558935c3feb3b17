import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isPro } from '../../engine/facts';
import { useFacts } from '../../state/hooks/useApp';
import { Across, Down, Emblem, Glyph, HeroCard, Springy, Words } from '../ui';

export function UpgradeBanner(): ReactNode {
  if (useFacts(isPro)) return null;
  return (
    <Springy onPress={() => router.navigate('/paywall')}>
      <HeroCard>
        <Across>
          <Emblem size={52} />
          <Down fill gap="hair">
            <Words as="heading" tone="onHero">
              Get Noonglass Pro
            </Words>
            <Words as="note" tone="onHeroSoft">
              Sessions, reminders, the week ahead and widgets
            </Words>
          </Down>
          <Glyph name="chevron-forward" tone="onHero" />
        </Across>
      </HeroCard>
    </Springy>
  );
}
