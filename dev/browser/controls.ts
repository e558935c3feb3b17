import { activePlace } from '../../src/engine/places';
import { type App, factsOf } from '../../src/state/app';
import { refresh } from '../../src/state/forecasts';
import { wake } from '../../src/state/lifecycle';
import { finishOnboarding } from '../../src/state/settings';
import type { SkinType } from '../../src/types';
import { addSampleUse, SAMPLES } from '../standins/sampleUse';
import { showBanner } from './banner';
import { now, skipAhead } from './clock';
import { changedOptions, type DevOptions, options } from './options';
import { awaitDelivery, store, uvSince } from './services';

/** Puts options in force in the stand-ins. Gives the changed ones, or says what is wrong with them. */
export function setStandIns(typed: Iterable<[string, string]>): Partial<DevOptions> {
  try {
    const { skin, sample, ...changed } = changedOptions(typed);
    options.set({ ...options.get(), ...changed });
    if (changed.uv) uvSince.set(now());
    if (changed.store) store.become(changed.store);
    return { ...changed, skin, sample };
  } catch (error) {
    showBanner(`The options were not applied\n${(error as Error).message}`);
    return {};
  }
}

/** Carries out the options that act on the app's own data, once. */
export async function setUpUser(app: App, { skin, sample }: Partial<DevOptions>): Promise<void> {
  if (skin && (await finishOnboarding(app, Number(skin) as SkinType))) {
    options.set({ ...options.get(), skin });
    await wake(app);
  }
  if (sample) {
    await addSampleUse(app, SAMPLES[sample]);
    options.set({ ...options.get(), sample });
  }
}

/** Changes one option in the running app. */
export async function setOption(app: App, name: string, value: string): Promise<void> {
  const changed = setStandIns([[name, value]]);
  await setUpUser(app, changed);
  await wake(app);
  const place = activePlace(factsOf(app));
  if (changed.uv && place) await refresh(app, place);
}

export function skip(app: App, ms: number): Promise<void> {
  skipAhead(ms);
  awaitDelivery();
  return wake(app);
}
