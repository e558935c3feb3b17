// An oracle for one session. It imports no app code, and sums the dose in small steps.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const STEP_MS = 10_000;
/** The step near a threshold, which sets the precision of the expected alert times. */
const FINE_STEP_MS = 10;

export function interpolateUv(hourly, time) {
  const position = Math.min(Math.max((time - hourly[0].time) / HOUR, 0), hourly.length - 1);
  const [before, after] = [hourly[Math.floor(position)], hourly[Math.ceil(position)]];
  return before.uv + (after.uv - before.uv) * (position % 1);
}

/** Days since the epoch at UTC+11, the offset of every place in the property test. */
export const getLocalDay = (time) => Math.floor((time + 11 * HOUR) / (24 * HOUR));

export class SessionModel {
  state = 'running';
  doseJ = 0;
  /** The extra dose on skin that has been bare since the sunscreen was due. */
  bareExtraJ = 0;
  doseByDay = {};
  pausedMs = 0;
  reapplications = 0;
  /** When the dose crossed each threshold, as `{ kind, at }`. */
  crossings = [];

  constructor(fields) {
    Object.assign(this, fields);
  }

  get isActive() {
    return this.state === 'running' || this.state === 'paused';
  }

  get #cutOffTime() {
    return this.startedAt + 12 * HOUR;
  }

  get #reapplyTime() {
    return this.spf > 0 ? this.appliedAt + 2 * HOUR : Infinity;
  }

  #measureStep(hourly, endTime, stepMs) {
    const isOverdue = this.time >= this.#reapplyTime;
    const gridTime = this.time - (this.time % stepMs) + stepMs;
    const time = Math.min(endTime, gridTime, isOverdue ? Infinity : this.#reapplyTime);
    const uvMinutes = (interpolateUv(hourly, (this.time + time) / 2) * (time - this.time)) / MINUTE;
    const bareJ = uvMinutes * 1.5 * (this.beach ? 1.25 : 1);
    const doseJ = bareJ / Math.max(1, this.spf * 0.5);
    const bareExtraJ = isOverdue ? bareJ - doseJ : 0;

    const crossedKinds = [];
    const remainingJ = this.limitJ - this.doseJ;
    const crosses = (distanceJ, stepJ) => distanceJ > 0 && stepJ >= distanceJ;
    if (crosses(remainingJ - 0.2 * this.limitJ, doseJ)) crossedKinds.push('warning');
    if (this.bareExtraJ + bareExtraJ > 0 && crosses(remainingJ - this.bareExtraJ, doseJ + bareExtraJ)) {
      crossedKinds.push('lapse');
    }
    if (crosses(remainingJ, doseJ)) crossedKinds.push('limit');
    return { time, doseJ, bareExtraJ, crossedKinds };
  }

  advanceTo(targetTime, hourly) {
    const endTime = Math.min(targetTime, this.#cutOffTime);
    if (this.state === 'paused') {
      this.pausedMs += endTime - this.time;
      this.time = endTime;
    }
    while (this.state === 'running' && this.time < endTime) {
      let step = this.#measureStep(hourly, endTime, STEP_MS);
      if (step.crossedKinds.length > 0) step = this.#measureStep(hourly, endTime, FINE_STEP_MS);
      const doseJ = Math.min(step.doseJ, this.limitJ - this.doseJ);
      const day = getLocalDay(this.time);
      this.doseByDay[day] = (this.doseByDay[day] ?? 0) + doseJ;
      this.doseJ += doseJ;
      this.bareExtraJ += step.bareExtraJ;
      this.time = step.time;
      for (const kind of step.crossedKinds) this.crossings.push({ kind, at: step.time });
      if (step.crossedKinds.includes('limit')) this.state = 'completed';
    }
    if (this.isActive && this.time === this.#cutOffTime) this.state = 'ended';
  }

  /** The alerts still to come if the user does nothing more, found by running a copy to its end. */
  predictAlerts(hourly) {
    const future = new SessionModel({ ...this, doseByDay: {}, crossings: [] });
    future.advanceTo(Infinity, hourly);
    const alerts = [...future.crossings];
    if (this.state === 'paused') alerts.push({ kind: 'pause', at: this.pausedAt + 15 * MINUTE });
    for (let at = this.#reapplyTime; at < future.time; at += 2 * HOUR) alerts.push({ kind: 'reapply', at });
    return alerts.filter(({ at }) => at > this.time && at <= future.time);
  }

  shiftClock(offsetMs) {
    for (const field of ['time', 'startedAt', 'pausedAt', 'appliedAt']) {
      if (this[field] !== undefined) this[field] += offsetMs;
    }
  }

  pause() {
    if (this.state === 'running') this.pausedAt = this.time;
    this.state = 'paused';
  }

  resume() {
    this.state = 'running';
  }

  end() {
    this.state = 'ended';
  }

  reapply() {
    const isDoubleTap = this.reapplications > 0 && this.time - this.appliedAt < MINUTE / 2;
    if (this.spf === 0 || isDoubleTap) return;
    this.appliedAt = this.time;
    this.bareExtraJ = 0;
    this.reapplications += 1;
  }

  setExposure(exposure) {
    Object.assign(this, exposure);
    if (this.spf > 0) this.appliedAt ??= this.time;
  }
}
