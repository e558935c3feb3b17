// An oracle for the whole app. It imports no app code, and observes only the provider's replies.
import { getLocalDay, interpolateUv, SessionModel } from './sessionModel';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const BURN_DOSES_J = [200, 250, 350, 450, 600, 1000];

const getDayStart = (day) => day * DAY - 11 * HOUR;

/** The first time in [from, to) at which the rounded UV reaches `threshold`, to the second. */
function findThresholdTime(hourly, threshold, from, to, stepMs = HOUR) {
  const isReached = (time) => Math.round(interpolateUv(hourly, time)) >= threshold;
  if (isReached(from)) return from;
  for (let time = from - (from % stepMs) + stepMs; time <= to; time += stepMs) {
    if (!isReached(time)) continue;
    return stepMs === 1000 ? time : findThresholdTime(hourly, threshold, time - stepMs, time, stepMs / 60);
  }
  return undefined;
}

export class AppModel {
  pro = true;
  sessions = [];
  alerts = { dailySummary: false, summaryTime: '08:00', highUv: false, highUvThreshold: 6 };
  phoneOffsetHours = 11;
  /** The provider's latest reply and its time, by place name. */
  caches = {};
  /** Every alert that should have been delivered so far, as `{ kind, at }`. */
  delivered = [];

  constructor(now, placeName) {
    this.now = now;
    this.placeName = placeName;
  }

  get activeSession() {
    return this.sessions.find(({ isActive }) => isActive);
  }

  advanceTo(time) {
    this.delivered.push(...this.predictAlerts().filter(({ at }) => at <= time));
    const session = this.activeSession;
    session?.advanceTo(time, this.caches[session.placeName].hourly);
    this.now = time;
  }

  /** A high UV alert is due immediately when the UV is already at the threshold. */
  deliverImmediateAlerts() {
    if (this.alerts.highUv) this.advanceTo(this.now);
  }

  storeForecast(placeName, hourly) {
    this.deliverImmediateAlerts();
    this.caches[placeName] = { hourly, fetchedAt: this.now };
  }

  shiftClock(offsetMs) {
    this.activeSession?.shiftClock(offsetMs);
    this.now += offsetMs;
  }

  startSession({ mode, skinType, spf, beach, countEarlierSun, appliedAt }) {
    const { now, placeName } = this;
    const burnJ = BURN_DOSES_J[skinType - 1];
    const countedSessions = countEarlierSun ? this.sessions : [];
    const earlierJ = countedSessions.reduce(
      (sum, { doseByDay }) => sum + (doseByDay[getLocalDay(now)] ?? 0),
      0,
    );
    const limitJ = mode === 'burn' ? burnJ - earlierJ : Math.min(0.5 * burnJ, 0.75 * burnJ - earlierJ);
    const hasData = now - this.caches[placeName].fetchedAt <= DAY;
    if (!this.pro || !hasData || this.activeSession || limitJ < 0.01) return;

    const sunscreen = spf > 0 ? { appliedAt } : {};
    this.sessions.push(
      new SessionModel({ placeName, limitJ, spf, beach, startedAt: now, time: now, ...sunscreen }),
    );
  }

  #predictDailyAlerts(day) {
    const { now, placeName, alerts } = this;
    const [from, to] = [getDayStart(day), getDayStart(day + 1)];
    const predicted = [];
    if (alerts.dailySummary) {
      const utcTimeOfDay = Date.parse(`1970-01-01T${alerts.summaryTime}Z`) - this.phoneOffsetHours * HOUR;
      const at = Math.ceil((from - utcTimeOfDay) / DAY) * DAY + utcTimeOfDay;
      if (at > now) predicted.push({ kind: 'summary', at });
    }
    if (
      alerts.highUv &&
      !this.delivered.some((alert) => alert.day === day && alert.placeName === placeName)
    ) {
      const at = findThresholdTime(
        this.caches[placeName].hourly,
        alerts.highUvThreshold,
        Math.max(now, from),
        to,
      );
      if (at !== undefined) predicted.push({ kind: 'high-uv', at, day, placeName });
    }
    return predicted;
  }

  predictAlerts() {
    const session = this.activeSession;
    const predicted = session?.predictAlerts(this.caches[session.placeName].hourly) ?? [];
    const lastDay = getLocalDay(this.caches[this.placeName].fetchedAt) + 6;
    for (let day = getLocalDay(this.now); this.pro && day <= lastDay; day++) {
      predicted.push(...this.#predictDailyAlerts(day));
    }
    return predicted;
  }
}
