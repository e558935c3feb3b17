import { setImmediate } from 'node:timers/promises';
import { vi } from 'vitest';
import { createFakeStore } from '../../dev/standins/fakeStore';
import { createRecordingNotifier } from '../../dev/standins/recordingNotifier';
import { createShelfVault } from '../../dev/standins/shelfVault';
import { activeSession } from '../../src/engine/facts';
import { activePlace } from '../../src/engine/places';
import { createApp } from '../../src/state/app';
import { wake } from '../../src/state/lifecycle';
import { update } from '../../src/state/update';
import { createDatabaseFile } from './databaseFile';
import { FaultInjector } from './faults';
import { findNearestPlace, SYDNEY } from './places';
import { NOON } from './time';
import { buildForecast, constantUv } from './uvProfiles';

function filterByKind(reminders, kind) {
  return reminders.filter(({ id }) => kind === undefined || id.startsWith(`${kind}:`));
}

/**
 * A simulated phone: real SQLite, stand-ins for the other services, and a fake clock. Its storage and
 * notifications outlive the app's process. Tests assign to the public fields to change the environment.
 */
export class Phone {
  faults = new FaultInjector();
  notificationPermission = 'granted';
  locationPermission = 'granted';
  /** The user's answer to a permission prompt. */
  promptAnswer = 'granted';
  getForecast = async (lat, lon) =>
    buildForecast(this.uv, Date.now(), findNearestPlace({ lat, lon }).timezone);

  haptics = [];
  appearances = [];
  /** What the widgets and the live activity were last given. */
  shownSituation = null;

  #process = new AbortController();
  #idCount = 0;

  constructor({ now = NOON, uv = constantUv(8), position = SYDNEY, databaseBytes, ...fields } = {}) {
    // `Date` is faked too, so that libraries see the same clock changes as the app.
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    this.setTime(now);
    const entries = new Map();
    const shelf = { getItem: (key) => entries.get(key), setItem: (key, value) => entries.set(key, value) };

    this.uv = uv;
    this.position = position;
    this.clockFace = { timezone: position.timezone, uses24h: false };
    this.database = createDatabaseFile(databaseBytes);
    this.vault = createShelfVault(shelf);
    this.billing = createFakeStore(shelf, () => Date.now());
    this.notifier = createRecordingNotifier({
      shelf,
      now: () => Date.now(),
      permission: () => this.notificationPermission,
    });
    Object.assign(this, fields);
  }

  #createServices(signal) {
    const wrap = (name, service, methods = Object.keys(service)) =>
      this.faults.wrapService(name, service, methods, signal);
    const createPrompt = (field) => async () => {
      if (this[field] === 'unasked') this[field] = this.promptAnswer;
      return this[field];
    };
    return {
      forecast: wrap('forecast', { getForecast: (lat, lon) => this.getForecast(lat, lon) }),
      places: wrap('places', { describe: (lat, lon) => ({ ...findNearestPlace({ lat, lon }), lat, lon }) }),
      notifier: wrap(
        'notifier',
        { ...this.notifier, requestPermission: createPrompt('notificationPermission') },
        ['schedule', 'cancel', 'cancelAll', 'pending', 'permission', 'requestPermission'],
      ),
      billing: wrap('billing', this.billing, ['buy', 'restore', 'getEntitlement', 'manage']),
      locator: wrap('locator', {
        permission: () => this.locationPermission,
        requestPermission: createPrompt('locationPermission'),
        position: () => this.position,
      }),
      surfaces: wrap('surfaces', { show: (situation) => void (this.shownSituation = situation) }),
      database: wrap('database', {
        open: async () => wrap('database', await this.database.open(), ['exec', 'rows']),
        erase: this.database.erase,
      }),
      vault: wrap('vault', this.vault),
      device: {
        now: () => Date.now(),
        newId: () => `id-${++this.#idCount}-${Date.now()}`,
        clockFace: () => this.clockFace,
        haptic: (kind) => this.haptics.push(kind),
        applyAppearance: (appearance) => this.appearances.push(appearance),
        ...wrap('device', { openSettings: () => undefined }),
      },
    };
  }

  /** Ends the app's process at once. Work in progress reaches no service afterwards. */
  kill() {
    this.#process.abort();
    // `clearAllTimers` also resets the fake clock.
    const now = Date.now();
    vi.clearAllTimers();
    this.setTime(now);
    this.database.close();
  }

  /** Starts a new process that has run nothing yet, as for a background task or a notification tap. */
  startProcess() {
    this.kill();
    this.#process = new AbortController();
    this.app = createApp(this.#createServices(this.#process.signal));
  }

  /** Kills the app, and opens it in the foreground at `time`. */
  async restart(time = Date.now()) {
    this.setTime(time);
    this.startProcess();
    await this.run(wake);
  }

  /** Calls `action(app, ...args)`, and waits for the work that it starts. */
  async run(action, ...args) {
    const result = await action(this.app, ...args);
    await this.waitUntilIdle();
    return result;
  }

  /** The stand-ins answer in microtasks, so one macrotask finishes all work that is not suspended. */
  waitUntilIdle() {
    return setImmediate();
  }

  /** Sets the wall clock. The app does not run, and no timer fires. */
  setTime(time) {
    vi.setSystemTime(time);
  }

  /** Sets the wall clock, and runs one update. */
  async updateAt(time) {
    this.setTime(time);
    await this.run(update);
  }

  /** Lets `durationMs` pass with timers firing. */
  async runTimers(durationMs) {
    await vi.advanceTimersByTimeAsync(durationMs);
    await this.waitUntilIdle();
  }

  get state() {
    return this.app.store.getState();
  }

  get facts() {
    return this.state.facts;
  }

  get activeSession() {
    return activeSession(this.facts);
  }

  get activePlace() {
    return activePlace(this.facts);
  }

  get activeForecast() {
    return this.facts.forecasts[this.activePlace.id];
  }

  getPending(kind) {
    return filterByKind(this.notifier.tray().pending, kind);
  }

  getPendingTimes(kind) {
    return this.getPending(kind).map(({ at }) => at);
  }

  getDelivered(kind) {
    return filterByKind(this.notifier.tray().delivered, kind);
  }

  readTable(table) {
    return this.database.query(`SELECT * FROM ${table}`);
  }

  /** The rows of every table, by table name. */
  readAllTables() {
    const tables = this.database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
    return Object.fromEntries(tables.map(({ name }) => [name, this.readTable(name)]));
  }

  async readVault() {
    return { profile: await this.vault.read('profile'), entitlement: await this.vault.read('entitlement') };
  }
}
