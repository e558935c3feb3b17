/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar day in some time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time of day, as `HH:mm`. */
export type LocalTime = string;

export const SKIN_TYPES = [1, 2, 3, 4, 5, 6] as const;
export const SPFS = [0, 15, 30, 50] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type SkinType = (typeof SKIN_TYPES)[number];
export type Spf = (typeof SPFS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type Permission = 'granted' | 'denied' | 'unasked';

export interface Span {
  from: Instant;
  to: Instant;
}

/** How a time is read off and written: in which zone, and on a 12 or 24-hour dial. */
export interface ClockFace {
  timezone: string;
  uses24h: boolean;
}

export interface Profile {
  skinType: SkinType;
  defaultSpf: Spf;
  defaultBeach: boolean;
  appearance: Appearance;
  disclaimerAccepted: boolean;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A town or island in the bundled place list. */
export interface PlaceMatch extends Coordinates {
  /** The same for the same town or island in every release. */
  key: string;
  name: string;
  /** State or province; empty where there is none. */
  region: string;
  country: string;
  timezone: string;
}

export interface Place extends PlaceMatch {
  id: string;
  /** Where the phone last was. At most one place is current. */
  isCurrent: boolean;
  /** Added by search. The others came from location fixes. */
  isSaved: boolean;
  createdAt: Instant;
  lastCheckedAt: Instant;
}

export interface UvPoint {
  time: Instant;
  uv: number;
}

export interface DailyPeak {
  date: LocalDate;
  uvMax: number;
}

export interface Forecast {
  hourly: UvPoint[];
  daily: DailyPeak[];
  source: 'primary' | 'fallback';
}

export interface ForecastCache extends Forecast {
  placeId: string;
  fetchedAt: Instant;
}

export interface UvHistory extends DailyPeak {
  id: string;
  placeId: string;
  uvAtCheck: number;
  checkedAt: Instant;
}

export interface Exposure {
  spf: Spf;
  beach: boolean;
}

export type SessionMode = 'burn' | 'tan';
export type SessionState = 'running' | 'paused' | 'completed' | 'ended';

export interface Session extends Exposure {
  id: string;
  placeId: string;
  /** The place's name and zone, kept here because a session outlives its place. */
  placeName: string;
  timezone: string;
  /** Started at the current location, so it moves with the phone's next fix. */
  followsLocation: boolean;
  mode: SessionMode;
  skinType: SkinType;
  state: SessionState;
  startedAt: Instant;
  endedAt: Instant | null;
  /** The moment up to which `doseJ` and `pausedMs` are counted. */
  countedTo: Instant;
  pausedAt: Instant | null;
  pausedMs: number;
  doseJ: number;
  limitJ: number;
  /** The part of `doseJ` taken after local midnight, which belongs to the next day's total. */
  nextDayJ: number;
  /** What bare skin would have taken on top of `doseJ` since a reapplication fell due. */
  lapseJ: number;
  /** When sunscreen last went on. */
  appliedAt: Instant | null;
  reapplications: number;
}

export interface Reapplication {
  id: string;
  sessionId: string;
  at: Instant;
}

export interface AlertSettings {
  dailySummary: boolean;
  summaryTime: LocalTime;
  highUv: boolean;
  highUvThreshold: number;
}

/** A high UV alert that the system has accepted for one place and day. */
export interface HighUvMark extends Coordinates {
  date: LocalDate;
  /** Null once it has gone off, so that setting the clock back does not repeat it. */
  dueAt: Instant | null;
}

export interface StoreEntitlement {
  pro: boolean;
  productId: string | null;
  expiresAt: Instant | null;
}

export interface Entitlement extends StoreEntitlement {
  checkedAt: Instant;
}

export interface Product {
  id: string;
  period: 'weekly' | 'yearly';
  /** The store's own price string. */
  price: string;
}

export type ReminderKind = 'limit' | 'warning' | 'reapply' | 'lapse' | 'pause' | 'summary' | 'high-uv';

/** A local notification. Its id starts with its kind and a colon; its text's first line is the title. */
export interface Reminder {
  id: string;
  at: Instant;
  text: string;
}

/** What the app holds in memory of all that it has stored. Everything on screen is derived from this. */
export interface Facts {
  /** Null until onboarding is done. */
  profile: Profile | null;
  entitlement: Entitlement | null;
  alerts: AlertSettings;
  highUvMarks: HighUvMark[];
  places: Place[];
  activePlaceId: string | null;
  /** Location was refused or turned off, so the current place is hidden. */
  locationOff: boolean;
  /** By place id, for the places read so far. Null where a place has no forecast. */
  forecasts: Record<string, ForecastCache | null>;
  /** The active session and the latest finished ones. */
  sessions: Session[];
  /** A finished session whose summary has yet to open. */
  unseenSummaryId: string | null;
}
