import { dequal } from 'dequal/lite';
import { eq, gte, inArray, isNull, or } from 'drizzle-orm/sql';
import { NO_FACTS } from '../../engine/facts';
import { DAY } from '../../engine/zonedTime';
import type { Facts, Instant } from '../../types';
import type { Vault } from '../contracts';
import { type Database, inTransaction } from './database';
import { alertSettings, appState, forecastCache, places, sessions } from './schema';
import { readSecrets, removeSecrets, writeSecrets } from './secrets';

/** Rows that are not held in memory, written in the same transaction as a change of facts. */
export type Write = (db: Database) => PromiseLike<unknown>;

const ONLY_ROW = 1;

function appRow({
  profile,
  activePlaceId,
  locationOff,
  unseenSummaryId,
}: Facts): typeof appState.$inferSelect {
  return { id: ONLY_ROW, onboarded: profile !== null, activePlaceId, locationOff, unseenSummaryId };
}

function alertRow({ alerts, highUvMarks }: Facts): typeof alertSettings.$inferSelect {
  return { id: ONLY_ROW, ...alerts, highUvMarks };
}

/** Everything but the forecasts, which are read as their places come into use. */
export async function loadFacts(db: Database, vault: Vault, now: Instant): Promise<Facts> {
  const unseenSummaryIds = db.select({ id: appState.unseenSummaryId }).from(appState);
  const recent = or(
    isNull(sessions.endedAt),
    gte(sessions.endedAt, now - 2 * DAY),
    inArray(sessions.id, unseenSummaryIds),
  );
  const [appRows, alertRows, placeRows, sessionRows] = await Promise.all([
    db.select().from(appState),
    db.select().from(alertSettings),
    db.select().from(places).orderBy(places.createdAt),
    db.select().from(sessions).where(recent),
  ]);
  const { onboarded, activePlaceId, locationOff, unseenSummaryId } = appRows[0] ?? appRow(NO_FACTS);
  const { dailySummary, summaryTime, highUv, highUvThreshold, highUvMarks } =
    alertRows[0] ?? alertRow(NO_FACTS);
  // The keychain outlives an uninstall, an erased database and an interrupted "Delete all data", so the
  // database says who is new. Leftover entries are never read, and a failed removal is retried next launch.
  if (!onboarded) await removeSecrets(vault).catch(() => undefined);
  const { profile, entitlement } = onboarded ? await readSecrets(vault) : NO_FACTS;
  return {
    profile,
    entitlement,
    alerts: { dailySummary, summaryTime, highUv, highUvThreshold },
    highUvMarks,
    places: placeRows,
    activePlaceId,
    locationOff,
    forecasts: {},
    sessions: sessionRows,
    unseenSummaryId,
  };
}

export async function loadForecasts(db: Database, placeIds: string[]): Promise<Facts['forecasts']> {
  const rows = await db.select().from(forecastCache).where(inArray(forecastCache.placeId, placeIds));
  return Object.fromEntries(placeIds.map((id) => [id, rows.find((row) => row.placeId === id) ?? null]));
}

/** Facts are immutable, so a row has changed exactly when it is a new object. */
function fresh<T>(before: (T | null)[], after: (T | null)[]): T[] {
  return after.filter((row): row is T => row !== null && !before.includes(row));
}

function differences(before: Facts, after: Facts): Write[] {
  const writes: Write[] = [];
  const [app, alerts] = [appRow(after), alertRow(after)];
  if (!dequal(appRow(before), app)) {
    writes.push((db) =>
      db.insert(appState).values(app).onConflictDoUpdate({ target: appState.id, set: app }),
    );
  }
  if (!dequal(alertRow(before), alerts)) {
    writes.push((db) =>
      db.insert(alertSettings).values(alerts).onConflictDoUpdate({ target: alertSettings.id, set: alerts }),
    );
  }
  for (const { id } of fresh(after.places, before.places)) {
    if (!after.places.some((place) => place.id === id))
      writes.push((db) => db.delete(places).where(eq(places.id, id)));
  }
  for (const set of fresh(before.places, after.places)) {
    writes.push((db) => db.insert(places).values(set).onConflictDoUpdate({ target: places.id, set }));
  }
  for (const set of fresh(Object.values(before.forecasts), Object.values(after.forecasts))) {
    writes.push((db) =>
      db.insert(forecastCache).values(set).onConflictDoUpdate({ target: forecastCache.placeId, set }),
    );
  }
  for (const set of fresh(before.sessions, after.sessions)) {
    writes.push((db) => db.insert(sessions).values(set).onConflictDoUpdate({ target: sessions.id, set }));
  }
  return writes;
}

/** Stores what differs between two sets of facts, in one transaction. */
export async function saveFacts(
  db: Database,
  vault: Vault,
  before: Facts,
  after: Facts,
  also?: Write,
): Promise<void> {
  // The vault cannot join the transaction, so the write that makes a change effective comes last: the
  // `onboarded` column for a new profile, and the vault entry for any later change of a secret.
  const isOnboarding = before.profile === null;
  if (isOnboarding) await writeSecrets(vault, before, after);
  const writes = differences(before, after).concat(also ?? []);
  if (writes.length > 0) {
    await inTransaction(db, async () => {
      for (const write of writes) await write(db);
    });
  }
  if (!isOnboarding) await writeSecrets(vault, before, after);
}
