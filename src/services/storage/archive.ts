// The rows that grow with use, and so are never all in memory: UV history, past sessions, reapplications.
import { and, between, desc, eq, inArray } from 'drizzle-orm/sql';
import { DAY } from '../../engine/zonedTime';
import type { DailyPeak, Reapplication, Session, UvHistory } from '../../types';
import type { Database } from './database';
import type { Write } from './factsStorage';
import { reapplications, sessions, uvHistory } from './schema';

/** Keeps a statement well within SQLite's limit on parameters. */
const ROWS_PER_INSERT = 500;

const isFinished = inArray(sessions.state, ['completed', 'ended']);

export function dailyPeaks(db: Database, placeId: string): Promise<DailyPeak[]> {
  const { date, uvMax } = uvHistory;
  return db.select({ date, uvMax }).from(uvHistory).where(eq(uvHistory.placeId, placeId)).orderBy(date);
}

/** Newest first. */
export function finishedSessions(db: Database, offset: number, count: number): Promise<Session[]> {
  return db
    .select()
    .from(sessions)
    .where(isFinished)
    .orderBy(desc(sessions.startedAt))
    .limit(count)
    .offset(offset);
}

export async function sessionInContext(
  db: Database,
  id: string,
): Promise<{ session: Session; around: Session[] } | null> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), isFinished));
  if (!session) return null;
  const nearby = between(sessions.startedAt, session.startedAt - 2 * DAY, session.startedAt + 2 * DAY);
  return { session, around: await db.select().from(sessions).where(nearby) };
}

export function upsertHistory({ id, ...set }: UvHistory): Write {
  const target = [uvHistory.placeId, uvHistory.date];
  return (db) =>
    db
      .insert(uvHistory)
      .values({ id, ...set })
      .onConflictDoUpdate({ target, set });
}

export function insertReapplication(row: Reapplication): Write {
  return (db) => db.insert(reapplications).values(row);
}

export function renameSessions(placeId: string, placeName: string): Write {
  return (db) => db.update(sessions).set({ placeName }).where(eq(sessions.placeId, placeId));
}

export function deleteSessionRow(id: string): Write {
  return (db) => db.delete(sessions).where(eq(sessions.id, id));
}

export function insertAll<T extends typeof uvHistory | typeof reapplications | typeof sessions>(
  table: T,
  rows: T['$inferInsert'][],
): Write {
  return async (db) => {
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      await db.insert(table).values(rows.slice(from, from + ROWS_PER_INSERT));
    }
  };
}

/** Reads what deleting a place takes with it, and gives the write that puts it back. */
export async function keepHistory(db: Database, placeId: string): Promise<Write> {
  return insertAll(uvHistory, await db.select().from(uvHistory).where(eq(uvHistory.placeId, placeId)));
}

/** Reads what deleting a session takes with it, and gives the write that puts it back. */
export async function keepReapplications(db: Database, sessionId: string): Promise<Write> {
  return insertAll(
    reapplications,
    await db.select().from(reapplications).where(eq(reapplications.sessionId, sessionId)),
  );
}
