import pTimeout from 'p-timeout';
import { arriveAt, coarsen, currentPlace, sameSpot } from '../engine/places';
import { MINUTE } from '../engine/zonedTime';
import { type App, ask, factsOf } from './app';
import { refresh } from './forecasts';
import { update } from './update';

const FIX_TIMEOUT = 2 * MINUTE;

async function takeFix(app: App, acceptAnswer: () => boolean): Promise<void> {
  const { locator, places, device } = app.services;
  const spot = coarsen(await pTimeout(locator.position(), { milliseconds: FIX_TIMEOUT }));
  const last = currentPlace(factsOf(app));
  if (last && sameSpot(last, spot)) return;

  const match = await places.describe(spot.lat, spot.lon);
  await update(app, (facts, now) => (acceptAnswer() ? arriveAt(facts, match, device.newId(), now) : facts));
  const place = currentPlace(factsOf(app));
  if (place) await refresh(app, place);
}

/** Before onboarding has asked, a permission left over from earlier use is not acted on. */
function isAwaitingPrompt(app: App): boolean {
  return !factsOf(app).profile && app.store.getState().location === null;
}

/** Follows the location permission and, where it is granted, moves the current place to a fresh fix. */
export async function locate(app: App, { prompt = false } = {}): Promise<void> {
  const { store, services } = app;
  if (!prompt && isAwaitingPrompt(app)) return;
  if (prompt || !factsOf(app).locationOff) store.setState({ fix: 'seeking' });
  try {
    const location = await (prompt ? services.locator.requestPermission() : services.locator.permission());
    // All data may have been deleted during the await.
    if (!prompt && isAwaitingPrompt(app)) return;
    const acceptAnswer = ask(app, 'location');
    store.setState({ location, fix: location === 'granted' ? 'seeking' : 'idle' });
    const locationOff = location === 'denied';
    if (location !== 'unasked' && locationOff !== factsOf(app).locationOff) {
      await update(app, (facts) => ({ ...facts, locationOff }));
    }
    if (location !== 'granted') return;
    await takeFix(app, acceptAnswer);
    if (acceptAnswer()) store.setState({ fix: 'idle' });
  } catch {
    // A failure is not an answer: it neither discards a request in flight nor overrides one that succeeded.
    if (store.getState().fix === 'seeking') store.setState({ fix: 'failed' });
  }
}

/** Asks for the permission or, once it has been refused, opens the system's settings. */
export function turnOnLocation(app: App): Promise<void> {
  const refused = app.store.getState().location === 'denied';
  return refused ? app.services.device.openSettings() : locate(app, { prompt: true });
}
