// The real services where a browser can run them, and stand-ins where it cannot.
import { partsOf } from '../../src/engine/reminders/ids';
import type { Situation } from '../../src/engine/situation';
import { SECOND } from '../../src/engine/zonedTime';
import { bundledServices } from '../../src/services/bundled';
import type { ForecastProvider, Services } from '../../src/services/contracts';
import { createDevice } from '../../src/services/device';
import { createLocator } from '../../src/services/locator';
import type { ClockFace, Reminder } from '../../src/types';
import { createFakeStore } from '../standins/fakeStore';
import { fixedCurve } from '../standins/fixedCurve';
import { createRecordingNotifier } from '../standins/recordingNotifier';
import { slot } from '../standins/shelf';
import { createShelfVault } from '../standins/shelfVault';
import { showBanner } from './banner';
import { now } from './clock';
import { beTheOnlyTab } from './oneTab';
import { options } from './options';

const SLOW_REPLY = 15 * SECOND;

/** What the app last handed to the parts of the system that a browser lacks. */
export const handed: { situation?: Situation; backgroundWork?: () => Promise<void>; onChange?: () => void } =
  {};

/** When the `uv` option in force was first seen. */
export const uvSince = slot(localStorage, 'uv-since', 0);

export const store = createFakeStore(localStorage, now);

let nextDelivery: ReturnType<typeof setTimeout> | undefined;

export const notifier = createRecordingNotifier({
  shelf: localStorage,
  now,
  permission: () => options.get().notifications,
  onChange(delivered) {
    delivered.forEach((reminder) => showBanner(reminder.text, buttonsOf(reminder)));
    awaitDelivery();
    handed.onChange?.();
  },
});

export function awaitDelivery(): void {
  const [next] = notifier.tray().pending;
  clearTimeout(nextDelivery);
  nextDelivery = next && setTimeout(awaitDelivery, next.at - now());
}

export function buttonsOf({ id }: Reminder): Record<string, () => void> {
  const open = { Open: () => notifier.respond({ id, action: 'open' }) };
  return partsOf(id)[0] === 'reapply'
    ? { ...open, Reapplied: () => notifier.respond({ id, action: 'reapplied' }) }
    : open;
}

const bundled = bundledServices(now);

const forecast: ForecastProvider = {
  async getForecast(lat, lon) {
    const { uv } = options.get();
    if (uv === 'fail') throw new Error('The provider refused.');
    if (uv === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY));
    if (uv === 'slow' || uv === 'real') return bundled.forecast.getForecast(lat, lon);
    const { timezone } = await bundled.places.describe(lat, lon);
    return fixedCurve(uv.split(',').map(Number), uvSince.get(), now(), timezone);
  },
};

function clockFace(): ClockFace {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return { timezone: timeZone, uses24h: !hour12 };
}

const onlyTab = beTheOnlyTab();

export const services: Services = {
  ...bundled,
  forecast,
  notifier,
  database: { ...bundled.database, open: () => onlyTab.then(() => bundled.database.open()) },
  billing: {
    ...store,
    manage: () =>
      store.manage().then(() => showBanner('Fake store\nA phone would open the store’s subscription page.')),
  },
  locator: createLocator(),
  vault: createShelfVault(localStorage),
  surfaces: {
    async show(situation) {
      handed.situation = situation;
      handed.onChange?.();
    },
  },
  background: { register: (work) => void (handed.backgroundWork = work) },
  device: {
    ...createDevice(),
    now,
    clockFace,
    haptic: () => undefined,
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    openSettings: async () =>
      showBanner('System settings\nA phone would open Noonglass’s page in its settings.'),
  },
};
