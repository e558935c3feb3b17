import type { ReactNode } from 'react';
import type { Offer } from '../../engine/daysSun';
import { SHOWN_MINUTES_CAP } from '../../engine/dose';
import { isCapped, timeToLimit } from '../../engine/phrases';
import { shownUv } from '../../engine/uvLevel';
import { formatTime } from '../../engine/zonedTime';
import type { ClockFace, Instant } from '../../types';
import { Across, HeroCard, layout, LevelTag, Words } from '../ui';

interface Props {
  offer: Offer;
  /** Whether earlier sun has shortened the estimate. */
  shortened: boolean;
  uv: number;
  face: ClockFace;
  now: Instant;
}

export function EstimateCard({
  offer: { granted, rested, limitJ },
  shortened,
  uv,
  face,
  now,
}: Props): ReactNode {
  const until = isCapped(granted.limitAt - now)
    ? `Estimates are capped at ${SHOWN_MINUTES_CAP} minutes`
    : `Until about ${formatTime(granted.limitAt, face)}`;
  const notes = [
    shownUv(uv) === 0 && 'UV is negligible now',
    limitJ === 0 ? 'Nothing left after today’s sun' : granted.burnsToday && until,
    shortened && `On rested skin: ${timeToLimit(rested, now)}`,
  ].filter((note) => note !== false);
  return (
    <HeroCard>
      <Across wrap gap="tight" style={layout.spread}>
        <Words as="overline" tone="onHeroSoft">
          {shortened ? 'After today’s sun' : 'Your estimate'}
        </Words>
        <LevelTag uv={uv} />
      </Across>
      <Words
        as={granted.burnsToday ? 'display' : 'title'}
        tone="onHero"
        testID="estimate"
        accessibilityLiveRegion="polite"
      >
        {timeToLimit(granted, now)}
      </Words>
      {notes.map((note) => (
        <Words key={note} as="note" tone="onHeroSoft">
          {note}
        </Words>
      ))}
    </HeroCard>
  );
}
