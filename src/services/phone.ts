import { createBackground } from './background';
import { createStoreBilling } from './billing/storeBilling';
import { bundledServices } from './bundled';
import type { Services } from './contracts';
import { createDevice } from './device';
import { createLocator } from './locator';
import { createNotifier } from './notifier/expoNotifier';
import { createSurfaces } from './surfaces/phoneSurfaces';
import { createVault } from './vault';

export function phoneServices(): Services {
  const device = createDevice();
  return {
    ...bundledServices(device.now),
    device,
    notifier: createNotifier(),
    billing: createStoreBilling(),
    locator: createLocator(),
    surfaces: createSurfaces(),
    vault: createVault(),
    background: createBackground(),
  };
}
