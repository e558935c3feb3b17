import type { FetchQueryOptions } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { uvAt } from '../engine/curve';
import { placesInUse } from '../engine/facts';
import { checkedForecast, needsRefresh } from '../engine/forecastRules';
import { patchPlace, placeWithId, sameSpot } from '../engine/places';
import { uvDay } from '../engine/uvDay';
import { localDate, SECOND } from '../engine/zonedTime';
import { upsertHistory } from '../services/storage/archive';
import type { Forecast, Place } from '../types';
import { type App, factsOf } from './app';
import { type Change, update, withForecasts } from './update';

const PROVIDER_TIMEOUT = 10 * SECOND;

function record(forecast: Forecast, place: Place, historyId: string): Change {
  return (facts, now) => {
    const still = placeWithId(facts, place.id);
    // A reply for a place that was deleted or has moved in the meantime writes nothing.
    if (!still || !sameSpot(still, place)) return facts;
    const { date, peak } = uvDay(forecast, localDate(now, place.timezone), place.timezone);
    const forecasts = { ...facts.forecasts, [place.id]: { ...forecast, placeId: place.id, fetchedAt: now } };
    return [
      patchPlace({ ...facts, forecasts }, place.id, { lastCheckedAt: now }),
      upsertHistory({
        id: historyId,
        placeId: place.id,
        date,
        uvMax: peak,
        uvAtCheck: uvAt(forecast.hourly, now),
        checkedAt: now,
      }),
    ];
  };
}

/** Fetches, checks and stores a place's forecast. Screens watch it to know whether it is running or failed. */
export function forecastQuery(app: App, place: Place): FetchQueryOptions<boolean> {
  const { forecast: provider, device } = app.services;
  return {
    queryKey: ['forecast', place.id, place.lat, place.lon],
    gcTime: Infinity,
    async queryFn() {
      const reply = await pTimeout(provider.getForecast(place.lat, place.lon), {
        milliseconds: PROVIDER_TIMEOUT,
      });
      const forecast = checkedForecast(reply, device.now());
      if (!(await update(app, record(forecast, place, device.newId()))))
        throw new Error('The forecast was not saved.');
      return true;
    },
  };
}

/** Never rejects: a failure leaves the cache as it was. */
export async function refresh(app: App, place: Place): Promise<void> {
  const options = forecastQuery(app, place);
  // Without this, a clock that was set back leaves the query fresh until `dataUpdatedAt` is reached again.
  void app.queries.invalidateQueries({ queryKey: options.queryKey, refetchType: 'none' });
  await app.queries.query(options).catch(() => undefined);
}

/** Brings a place's stored forecast into memory. */
export function recall(app: App, placeId: string): Promise<void> {
  return app.lanes.storage(async () => {
    app.store.setState({ facts: await withForecasts(app, factsOf(app), [placeId]) });
  });
}

export async function refreshIfOld(app: App, placeId: string): Promise<void> {
  // A cache that cannot be read is as good as none, and the refresh replaces it.
  await recall(app, placeId).catch(() => undefined);
  const facts = factsOf(app);
  const place = placeWithId(facts, placeId);
  if (place && needsRefresh(facts.forecasts[placeId], app.services.device.now())) await refresh(app, place);
}

export async function refreshPlacesInUse(app: App): Promise<void> {
  await Promise.all(placesInUse(factsOf(app)).map((id) => refreshIfOld(app, id)));
}
