// The events of the property test. Each is applied to the phone and to the oracle.
import * as fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from '../../../src/engine/zonedTime';
import { refreshInBackground, wake } from '../../../src/state/lifecycle';
import { selectPlace } from '../../../src/state/places';
import {
  endSession,
  logReapplication,
  pauseSession,
  resumeSession,
  setExposure,
  startSession,
} from '../../../src/state/sessions';
import { setAlerts } from '../../../src/state/settings';
import { checkEntitlement } from '../../../src/state/subscription';
import { update } from '../../../src/state/update';
import { SKIN_TYPES, SPFS } from '../../../src/types';
import { doubleTap, refreshActivePlace } from '../../support/scenarios';
import { constantUv, peakedUv } from '../../support/uvProfiles';
import { getLocalDay } from './sessionModel';

/** Irrational, so that no dose equals a threshold exactly, where rounding alone would decide the result. */
const UV_UNIT = Math.PI / 10;

const UV_SHAPES = {
  peaked: peakedUv,
  constant: constantUv,
  jagged: (peak) => (hour, dayOffset) => peakedUv(peak)(hour) * Math.abs(Math.cos(7 * hour + dayOffset)),
};

export const weatherArbitrary = fc.record({
  shape: fc.constantFrom(...Object.keys(UV_SHAPES)),
  peakUnits: fc.integer({ min: 0, max: 50 }),
});

export const toUvProfile = ({ shape, peakUnits }) => UV_SHAPES[shape](peakUnits * UV_UNIT);

const createDurationArbitrary = (maxMs) => fc.nat(maxMs / SECOND).map((seconds) => seconds * SECOND);

const exposureFields = { spf: fc.constantFrom(...SPFS), beach: fc.boolean() };

const PHONE_OFFSET_HOURS = { 'Australia/Sydney': 11, 'Asia/Kathmandu': 5.75, 'America/Denver': -7 };

/** The ways in which the app next runs after the clock has moved. */
const ENTRY_POINTS = {
  tick: (phone) => phone.run(update),
  foreground: (phone) => phone.run(wake),
  restart: (phone) => phone.restart(),
  background(phone) {
    phone.startProcess();
    return phone.run(refreshInBackground);
  },
};
const entryPoint = fc.constantFrom(...Object.keys(ENTRY_POINTS));

function passTime(phone, model, durationMs) {
  model.advanceTo(model.now + durationMs);
  phone.setTime(model.now);
}

function createTapCommand(weight, action, modelMethod) {
  return {
    weight,
    fields: { delayMs: createDurationArbitrary(10 * MINUTE), isDoubleTap: fc.boolean() },
    run(phone, model, { delayMs, isDoubleTap }) {
      passTime(phone, model, delayMs);
      model.activeSession?.[modelMethod]();
      return phone.run(isDoubleTap ? doubleTap(action) : action);
    },
  };
}

const COMMANDS = {
  start: {
    weight: 5,
    fields: {
      ...exposureFields,
      mode: fc.constantFrom('burn', 'tan'),
      skinType: fc.constantFrom(...SKIN_TYPES),
      countEarlierSun: fc.boolean(),
      sunscreenAgeMs: createDurationArbitrary(3 * HOUR),
    },
    run(phone, model, { sunscreenAgeMs, ...choice }) {
      const request = { ...choice, appliedAt: model.now - sunscreenAgeMs };
      model.startSession(request);
      return phone.run(doubleTap(startSession), request);
    },
  },
  pause: createTapCommand(2, pauseSession, 'pause'),
  resume: createTapCommand(3, resumeSession, 'resume'),
  reapply: createTapCommand(2, logReapplication, 'reapply'),
  end: createTapCommand(1, endSession, 'end'),
  setExposure: {
    weight: 2,
    fields: exposureFields,
    run(phone, model, exposure) {
      model.activeSession?.setExposure(exposure);
      return phone.run(setExposure, exposure);
    },
  },
  refresh: {
    weight: 3,
    fields: { weather: fc.option(weatherArbitrary) },
    run(phone, model, { weather }) {
      phone.uv = weather && toUvProfile(weather);
      return refreshActivePlace(phone);
    },
  },
  advanceClock: {
    weight: 7,
    fields: {
      entryPoint,
      durationMs: fc.oneof(...[MINUTE, 20 * MINUTE, HOUR, 3 * HOUR, 30 * HOUR].map(createDurationArbitrary)),
    },
    run(phone, model, args) {
      passTime(phone, model, args.durationMs);
      return ENTRY_POINTS[args.entryPoint](phone);
    },
  },
  rewindClock: {
    weight: 1,
    fields: { entryPoint, durationMs: createDurationArbitrary(3 * HOUR) },
    run(phone, model, args) {
      // The rules do not say which day's total applies when the date itself goes back.
      if (getLocalDay(model.now - args.durationMs) === getLocalDay(model.now))
        model.shiftClock(-args.durationMs);
      phone.setTime(model.now);
      return ENTRY_POINTS[args.entryPoint](phone);
    },
  },
  changeTimezone: {
    weight: 1,
    fields: { timezone: fc.constantFrom(...Object.keys(PHONE_OFFSET_HOURS)) },
    run(phone, model, { timezone }) {
      model.phoneOffsetHours = PHONE_OFFSET_HOURS[timezone];
      phone.clockFace = { ...phone.clockFace, timezone };
      return phone.run(wake);
    },
  },
  selectPlace: {
    weight: 1,
    fields: { placeName: fc.constantFrom('Sydney', 'Melbourne') },
    run(phone, model, { placeName }) {
      model.placeName = placeName;
      return phone.run(selectPlace, phone.facts.places.find(({ name }) => name === placeName).id);
    },
  },
  setAlerts: {
    weight: 2,
    fields: {
      dailySummary: fc.boolean(),
      summaryTime: fc.constantFrom('00:00', '08:00', '13:30', '23:45'),
      highUv: fc.boolean(),
      highUvThreshold: fc.integer({ min: 3, max: 11 }),
    },
    run(phone, model, alerts) {
      model.alerts = alerts;
      return phone.run(setAlerts, alerts);
    },
  },
  setPro: {
    weight: 1,
    fields: { pro: fc.constantFrom(true, true, false) },
    run(phone, model, { pro }) {
      model.pro = pro;
      phone.billing.become(pro ? 'pro' : 'expired');
      return phone.run(checkEntitlement);
    },
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, fields }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.record(fields, { noNullPrototype: true })),
  })),
);

export async function runCommand(phone, model, [name, args]) {
  await COMMANDS[name].run(phone, model, args);
  await phone.waitUntilIdle();
  model.deliverImmediateAlerts();
}
