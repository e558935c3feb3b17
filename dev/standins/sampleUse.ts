import { NO_FACTS } from '../../src/engine/facts';
import { savePlace } from '../../src/engine/places';
import { advance, begin, end } from '../../src/engine/session';
import { DAY, HOUR, localDate, MINUTE } from '../../src/engine/zonedTime';
import { insertAll } from '../../src/services/storage/archive';
import { sessions, uvHistory } from '../../src/services/storage/schema';
import type { App } from '../../src/state/app';
import { refresh } from '../../src/state/forecasts';
import { sessionsChanged } from '../../src/state/sessions';
import { update } from '../../src/state/update';
import { type Instant, type Place, type Session, SPFS, type UvHistory } from '../../src/types';

export const SAMPLES = {
  week: { places: 3, days: 7, daysPerPlace: 7, sessions: 10 },
  decade: { places: 50, days: 3650, daysPerPlace: 730, sessions: 5000 },
};
type Sample = (typeof SAMPLES)['week'];

/** A place is checked in ten unbroken spells, spread over the whole period. */
function historyOf(place: Place, peaks: number[], { days, daysPerPlace }: Sample, now: Instant): UvHistory[] {
  const spell = Math.ceil(daysPerPlace / 10);
  return Array.from({ length: daysPerPlace }, (_, index) => {
    const checkedAt =
      now - (Math.floor(index / spell) * Math.ceil((days - spell) / 9) + (index % spell)) * DAY;
    const uvMax = peaks[new Date(checkedAt).getUTCMonth()] ?? 0;
    const date = localDate(checkedAt, 'UTC');
    return { id: `${place.id}-${date}`, placeId: place.id, date, uvMax, uvAtCheck: uvMax, checkedAt };
  });
}

function sessionAt(place: Place, index: number, at: Instant): Session {
  const tan = index % 3 === 0;
  const choice = {
    mode: tan ? 'tan' : 'burn',
    skinType: 2,
    spf: SPFS[index % SPFS.length] ?? 0,
    beach: index % 2 === 0,
  } as const;
  const started = begin({ ...choice, id: `sample-${at}`, limitJ: tan ? 125 : 250, appliedAt: at }, place, at);
  const counted = advance(
    started,
    [{ time: at, uv: 3 + (index % 8) }],
    at + (15 + ((index * 7) % 90)) * MINUTE,
  );
  return counted.endedAt === null ? end(counted) : counted;
}

/** Fills the database as a week's or ten years' use would. */
export async function addSampleUse(app: App, sample: Sample): Promise<void> {
  const { places: search, almanac, device } = app.services;
  const now = device.now();
  const found = await Promise.all(['san', 'mar', 'bar', 'por', 'can'].map((query) => search.find(query)));
  const { places } = found
    .flat()
    .slice(0, sample.places)
    .reduce(
      (facts, match, index) => savePlace(facts, match, device.newId(), now - (sample.places - index) * DAY),
      NO_FACTS,
    );
  const history = await Promise.all(
    places.map(async (place) =>
      historyOf(place, await almanac.monthlyPeaks(place.lat, place.lon), sample, now),
    ),
  );
  const past = Array.from({ length: sample.sessions }, (_, index) => index).flatMap((index) => {
    const place = places[index % places.length];
    return place
      ? sessionAt(
          place,
          index,
          now - (2 + Math.floor((index * sample.days) / sample.sessions)) * DAY - (index % 3) * 2 * HOUR,
        )
      : [];
  });
  await update(app, (facts) => [
    { ...facts, places: [...places, ...facts.places] },
    async (db) => {
      await insertAll(uvHistory, history.flat())(db);
      await insertAll(sessions, past)(db);
    },
  ]);
  await Promise.all(places.map((place) => refresh(app, place)));
  sessionsChanged(app);
}
