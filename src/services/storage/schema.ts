// The tables as the latest migration leaves them, for typed queries. Keys and indexes are in migrations.ts.
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  DailyPeak,
  Forecast,
  HighUvMark,
  SessionMode,
  SessionState,
  SkinType,
  Spf,
  UvPoint,
} from '../../types';

const flag = () => integer({ mode: 'boolean' }).notNull();

export const appState = sqliteTable('appState', {
  id: integer().primaryKey(),
  onboarded: flag(),
  activePlaceId: text(),
  locationOff: flag(),
  unseenSummaryId: text(),
});

export const alertSettings = sqliteTable('alertSettings', {
  id: integer().primaryKey(),
  dailySummary: flag(),
  summaryTime: text().notNull(),
  highUv: flag(),
  highUvThreshold: integer().notNull(),
  highUvMarks: text({ mode: 'json' }).$type<HighUvMark[]>().notNull(),
});

export const places = sqliteTable('places', {
  id: text().primaryKey(),
  key: text().notNull(),
  name: text().notNull(),
  region: text().notNull(),
  country: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  timezone: text().notNull(),
  isCurrent: flag(),
  isSaved: flag(),
  createdAt: integer().notNull(),
  lastCheckedAt: integer().notNull(),
});

export const forecastCache = sqliteTable('forecastCache', {
  placeId: text().primaryKey(),
  fetchedAt: integer().notNull(),
  hourly: text({ mode: 'json' }).$type<UvPoint[]>().notNull(),
  daily: text({ mode: 'json' }).$type<DailyPeak[]>().notNull(),
  source: text().$type<Forecast['source']>().notNull(),
});

export const uvHistory = sqliteTable('uvHistory', {
  id: text().notNull(),
  placeId: text().notNull(),
  date: text().notNull(),
  uvMax: real().notNull(),
  uvAtCheck: real().notNull(),
  checkedAt: integer().notNull(),
});

export const sessions = sqliteTable('sessions', {
  id: text().primaryKey(),
  placeId: text().notNull(),
  placeName: text().notNull(),
  timezone: text().notNull(),
  followsLocation: flag(),
  mode: text().$type<SessionMode>().notNull(),
  skinType: integer().$type<SkinType>().notNull(),
  spf: integer().$type<Spf>().notNull(),
  beach: flag(),
  state: text().$type<SessionState>().notNull(),
  startedAt: integer().notNull(),
  endedAt: integer(),
  countedTo: integer().notNull(),
  pausedAt: integer(),
  pausedMs: integer().notNull(),
  doseJ: real().notNull(),
  limitJ: real().notNull(),
  nextDayJ: real().notNull(),
  lapseJ: real().notNull(),
  appliedAt: integer(),
  reapplications: integer().notNull(),
});

export const reapplications = sqliteTable('reapplications', {
  id: text().primaryKey(),
  sessionId: text().notNull(),
  at: integer().notNull(),
});
