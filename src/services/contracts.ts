// Everything outside the app's own logic. An entry point hands one of each to `mount`.
import type { Situation } from '../engine/situation';
import type {
  Appearance,
  ClockFace,
  Coordinates,
  Forecast,
  Instant,
  Permission,
  PlaceMatch,
  Product,
  Reminder,
  StoreEntitlement,
} from '../types';

export type Unsubscribe = () => void;

export interface ForecastProvider {
  getForecast(lat: number, lon: number): Promise<Forecast>;
}

export interface Almanac {
  /** The typical clear-sky peak UV of each month, January first. */
  monthlyPeaks(lat: number, lon: number): Promise<number[]>;
}

export interface NearestTown extends PlaceMatch {
  distanceKm: number;
  /** Metres above the sea, where the list knows it. */
  elevationM: number | null;
}

export interface PlaceSearch {
  /** Does the one-time import ahead of need. The other calls wait for it by themselves. */
  prepare(): Promise<void>;
  find(query: string): Promise<PlaceMatch[]>;
  /** The closest entry of the list, however far away. */
  nearest(lat: number, lon: number): Promise<NearestTown>;
  /** What a person standing at these coordinates would call the place, with its zone. Keeps the coordinates. */
  describe(lat: number, lon: number): Promise<PlaceMatch>;
}

export interface ReminderResponse {
  id: string;
  action: 'open' | 'reapplied';
}

export interface Notifier {
  /** Replaces any pending notification with this id. A time that has come is delivered at once. */
  schedule(id: string, at: Instant, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending and clears what was delivered. */
  cancelAll(): Promise<void>;
  /** What is scheduled and not yet delivered, exactly as it was handed to `schedule`. */
  pending(): Promise<Reminder[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Reports taps on notifications, starting with the one that launched the app, if any. */
  onResponse(listener: (response: ReminderResponse) => void): Unsubscribe;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every call rejects when the store cannot be reached, and `buy` also when the purchase fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's page for the subscription. */
  manage(): Promise<void>;
  /** Reports that the store's answer to `getEntitlement` may have changed. */
  onChange(listener: () => void): Unsubscribe;
}

export interface Locator {
  /** 'denied' also when location services are off. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** A fresh, coarse fix. It may take long or reject. */
  position(): Promise<Coordinates>;
}

/** The widgets and the Lock Screen's view of the session. */
export interface Surfaces {
  /** Brings them in line with the situation. Called after every change and once a minute, never concurrently. */
  show(situation: Situation): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row as an array of its columns. */
  rows(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Closes and removes the file. */
  erase(): Promise<void>;
}

export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Background {
  /** Has the system run `work` about hourly, with or without a screen. Called once, as the bundle loads. */
  register(work: () => Promise<void>): void;
}

export interface Device {
  now(): Instant;
  newId(): string;
  clockFace(): ClockFace;
  /** Never throws. */
  haptic(kind: 'tap' | 'alarm'): void;
  /** Themes what the system draws for the app: keyboards, pickers and dialogs. */
  applyAppearance(appearance: Appearance): void;
  openSettings(): Promise<void>;
}

export interface Services {
  forecast: ForecastProvider;
  almanac: Almanac;
  places: PlaceSearch;
  notifier: Notifier;
  billing: Billing;
  locator: Locator;
  surfaces: Surfaces;
  database: DatabaseFile;
  vault: Vault;
  background: Background;
  device: Device;
}
