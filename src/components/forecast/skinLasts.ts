import { estimate, limitFor } from '../../engine/dose';
import { spfName, timeToLimit } from '../../engine/phrases';
import { dayAround } from '../../engine/zonedTime';
import type { Forecast, Instant, Profile } from '../../types';

/** How long this person's rested skin would last from a moment on, with their defaults. */
export function skinLasts({ hourly }: Forecast, timezone: string, profile: Profile, from: Instant): string {
  const exposure = { spf: profile.defaultSpf, beach: profile.defaultBeach };
  const lasts = estimate(
    hourly,
    { from, to: dayAround(from, timezone).to },
    limitFor(profile.skinType, 'burn'),
    exposure,
  );
  const time = timeToLimit(lasts, from);
  return [
    lasts.burnsToday ? `Your skin lasts ${time}` : time,
    spfName(exposure.spf),
    ...(exposure.beach ? ['Beach'] : []),
  ].join(' · ');
}
