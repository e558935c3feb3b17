import { countTo, placesInUse } from '../engine/facts';
import { NewerDatabaseError, openDatabase } from '../services/storage/database';
import { loadFacts } from '../services/storage/factsStorage';
import { type App, settled } from './app';
import { refreshPlacesInUse } from './forecasts';
import { locate } from './location';
import { checkEntitlement } from './subscription';
import { update, withForecasts } from './update';

/** Opens the database and reads the facts. Once that has worked, further calls do nothing. */
export function open(app: App): Promise<void> {
  const { database, vault, device } = app.services;
  return app.lanes.storage(async () => {
    if (app.store.getState().storage === 'open') return;
    try {
      const db = await openDatabase(database);
      const saved = await loadFacts(db, vault, device.now());
      app.disk = { db, saved };
      const facts = await withForecasts(app, saved, placesInUse(saved));
      const now = device.now();
      app.store.setState({ storage: 'open', facts: countTo(facts, now), now, second: now });
    } catch (error) {
      app.store.setState({ storage: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' });
    }
  });
}

/** At launch and on each return to the foreground: catches up with whatever changed meanwhile. */
export async function wake(app: App): Promise<void> {
  await open(app);
  if (app.store.getState().storage !== 'open') return;
  await Promise.all([update(app), refreshPlacesInUse(app), locate(app), checkEntitlement(app)]);
}

/** The hourly background run. It needs no screen, and never asks for a location. */
export async function refreshInBackground(app: App): Promise<void> {
  await open(app);
  await update(app);
  // Asking the store also acknowledges a Play purchase that went through while the app was closed.
  await Promise.all([refreshPlacesInUse(app), checkEntitlement(app)]);
  await settled(app);
}
