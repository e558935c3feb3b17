// The one path that every tap, refresh, launch and background run takes:
// advance the session to now → save in one transaction → derive → bring notifications and widgets in line.
import { dequal } from 'dequal/lite';
import { activeSession, countTo, followLocation, placesInUse, situationOf } from '../engine/facts';
import { marksAfter } from '../engine/reminders/highUvAlerts';
import type { Situation } from '../engine/situation';
import type { Database } from '../services/storage/database';
import { loadForecasts, saveFacts, type Write } from '../services/storage/factsStorage';
import type { Facts, Instant } from '../types';
import { type App, factsOf, showToast } from './app';
import { alignReminders } from './reminders';

export type Change = (facts: Facts, now: Instant) => Facts | [Facts, Write];

export const NOT_SAVED =
  'Noonglass could not save that. Check that the phone has free space, then try again.';

export function diskOf({ disk }: App): NonNullable<App['disk']> {
  if (!disk) throw new Error('The database is not open.');
  return disk;
}

/** Reads between transactions, so that it never sees half of one. */
export function read<T>(app: App, query: (db: Database) => Promise<T>): Promise<T> {
  return app.lanes.storage(() => query(diskOf(app).db));
}

/** Adds the stored forecasts of these places, where they are not in memory yet. Runs in the storage lane. */
export async function withForecasts(app: App, facts: Facts, placeIds: string[]): Promise<Facts> {
  const unread = placeIds.filter((id) => !(id in facts.forecasts));
  if (unread.length === 0) return facts;
  const disk = diskOf(app);
  const loaded = await loadForecasts(disk.db, unread);
  disk.saved = { ...disk.saved, forecasts: { ...disk.saved.forecasts, ...loaded } };
  return { ...facts, forecasts: { ...facts.forecasts, ...loaded } };
}

async function commit(app: App, change: Change): Promise<boolean> {
  const { device, vault } = app.services;
  const { facts: before, second } = app.store.getState();
  const now = device.now();
  // If the clock was just set back, the time up to its last reading is counted first.
  const counted = countTo(now < second ? countTo(before, second) : before, now);
  // Time has passed whether or not the change can be saved, and the next save makes up the difference.
  let facts = counted;
  let saved = false;
  try {
    const result = change(counted, now);
    const [changed, write] = Array.isArray(result) ? result : [result];
    const next = followLocation(await withForecasts(app, changed, placesInUse(changed)));
    const disk = diskOf(app);
    await saveFacts(disk.db, vault, disk.saved, next, write);
    facts = disk.saved = next;
    saved = true;
  } catch {
    showToast(app, { text: NOT_SAVED });
  }
  app.store.setState({ facts, now, second: now, phone: device.clockFace() });

  const runningId = activeSession(before)?.id;
  if (counted.sessions.some(({ id, state }) => id === runningId && state === 'completed'))
    device.haptic('alarm');
  return saved;
}

function situationNow(app: App): Situation {
  const { facts, phone } = app.store.getState();
  return situationOf(facts, app.services.device.now(), phone);
}

async function remind(app: App): Promise<void> {
  const aligned = await alignReminders(app, () => situationNow(app));
  if (!aligned) return;
  const highUvMarks = marksAfter(aligned.situation, aligned.scheduled);
  if (dequal(highUvMarks, aligned.situation.highUvMarks)) return;
  await app.lanes.storage(async () => {
    const facts = factsOf(app);
    if (!facts.profile) return;
    // The system has these alerts, so they are remembered even if saving that fails.
    app.store.setState({ facts: { ...facts, highUvMarks } });
    await commit(app, (same) => same);
  });
}

/** Brings notifications and widgets in line with the facts. Whatever fails is tried again next time. */
export function announce(app: App): void {
  void app.lanes.reminders(() => remind(app));
  app.lanes.surfaces(() => app.services.surfaces.show(situationNow(app))).catch(() => undefined);
}

/** Applies a change, or only lets time pass. If it cannot be saved it is dropped, and the user is told. */
export function update(app: App, change: Change = (facts) => facts): Promise<boolean> {
  return app.lanes.storage(async () => {
    if (app.store.getState().storage !== 'open') return false;
    const saved = await commit(app, change);
    announce(app);
    return saved;
  });
}
