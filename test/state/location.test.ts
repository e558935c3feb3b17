import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/engine/zonedTime';
import { wake } from '../../src/state/lifecycle';
import { locate, turnOnLocation } from '../../src/state/location';
import { addPlace } from '../../src/state/places';
import { pauseSession } from '../../src/state/sessions';
import { Phone } from '../support/phone';
import { AUCKLAND, DENVER, LONDON, MELBOURNE, SYDNEY } from '../support/places';
import { createOnboardedPhone, createPhoneInSession, startDefaultSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';
import { constantUv } from '../support/uvProfiles';

/** Launches the app with its location fix suspended. Returns the function that delivers the fix. */
async function launchWithSlowFix(phone) {
  const resumeFix = phone.faults.suspendNextCall('locator.position');
  const launched = phone.restart();
  await phone.waitUntilIdle();
  return () => {
    resumeFix();
    return launched;
  };
}

describe('a location fix', () => {
  it('is not requested before onboarding asks', async () => {
    const phone = new Phone();
    await phone.restart();
    expect(phone.faults.countCalls('locator.position')).toBe(0);
  });

  it('is stored and sent to the provider rounded to about a kilometre', async () => {
    const phone = await createOnboardedPhone({ position: { ...SYDNEY, lat: -33.891234, lon: 151.276789 } });
    expect(phone.readTable('places')).toMatchObject([{ name: 'Sydney', lat: -33.89, lon: 151.28 }]);
    expect(phone.faults.calls).toContainEqual({ name: 'forecast.getForecast', args: [-33.89, 151.28] });
  });

  it('does not delay the last known place and its forecast', async () => {
    const phone = await createOnboardedPhone();
    await launchWithSlowFix(phone);
    expect(phone.state.fix).toBe('seeking');
    expect(phone.activeForecast.hourly[0].uv).toBe(8);
  });

  it('is reported as failed when it times out', async () => {
    const phone = await createOnboardedPhone();
    await launchWithSlowFix(phone);
    await phone.runTimers(2 * MINUTE);
    expect(phone.state.fix).toBe('failed');
    expect(phone.activePlace.name).toBe('Sydney');
  });

  it('is discarded when a later one arrived first', async () => {
    const phone = await createOnboardedPhone();
    const deliverFix = await launchWithSlowFix(phone);
    phone.position = MELBOURNE;
    await phone.run(locate);
    phone.position = AUCKLAND;
    await deliverFix();
    expect(phone.activePlace.name).toBe('Melbourne');
  });

  it('is used when a later one failed first', async () => {
    const phone = await createOnboardedPhone();
    const deliverFix = await launchWithSlowFix(phone);
    phone.faults.failCalls('locator.position');
    await phone.run(locate);
    phone.position = MELBOURNE;
    await deliverFix();
    expect(phone.activePlace.name).toBe('Melbourne');
    expect(phone.state.fix).toBe('idle');
  });
});

describe('after a flight from London to Denver', () => {
  const DEPARTURE_TIME = Date.parse('2027-01-12T19:00Z');

  async function createPhoneInDenver() {
    const phone = await createOnboardedPhone({ position: LONDON, now: DEPARTURE_TIME });
    phone.position = DENVER;
    await phone.restart(DEPARTURE_TIME + DAY);
    return phone;
  }

  const readHistory = (phone) =>
    phone.database.query('SELECT name, date FROM uvHistory JOIN places ON places.id = placeId ORDER BY date');

  it('the current location has Denver’s name and zone', async () => {
    const phone = await createPhoneInDenver();
    expect(phone.activePlace).toMatchObject({ name: 'Denver', timezone: 'America/Denver', isCurrent: true });
  });

  it('London keeps its own history', async () => {
    const history = readHistory(await createPhoneInDenver());
    expect(history[0]).toEqual({ name: 'London', date: '2027-01-12' });
    expect(history.filter(({ name }) => name === 'Denver')).toEqual([{ name: 'Denver', date: '2027-01-13' }]);
  });

  it('the flight back reuses London’s row', async () => {
    const phone = await createPhoneInDenver();
    phone.position = LONDON;
    await phone.restart(DEPARTURE_TIME + 5 * DAY);
    expect(phone.readTable('places')).toMatchObject([
      { name: 'London', isCurrent: 1 },
      { name: 'Denver', isCurrent: 0 },
    ]);
  });
});

describe('a session started before the fix arrives', () => {
  /** The last known place has UV 2. The phone is really in Melbourne, under UV 8. */
  async function startBeforeFix(phone) {
    phone.position = MELBOURNE;
    phone.uv = constantUv(8);
    const deliverFix = await launchWithSlowFix(phone);
    await phone.run(startDefaultSession);
    return deliverFix;
  }

  it('moves to the true place, with its limit alert', async () => {
    const phone = await createOnboardedPhone({ uv: constantUv(2) });
    const deliverFix = await startBeforeFix(phone);
    await deliverFix();
    expect(phone.readTable('sessions')).toMatchObject([
      { placeName: 'Melbourne', timezone: MELBOURNE.timezone },
    ]);
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
  });

  it.each([
    ['raises the dose to the true place’s', 2, 120],
    ['does not lower the dose', 10, 150],
  ])('%s when the fix comes 10 minutes later', async (_, lastKnownUv, expectedDoseJ) => {
    const phone = await createOnboardedPhone({ uv: constantUv(lastKnownUv) });
    await startBeforeFix(phone);
    await phone.restart(sydneyTime('12:10'));
    expect(phone.activeSession).toMatchObject({ placeName: 'Melbourne', doseJ: expectedDoseJ });
  });

  it('is not recounted for the time that it was paused', async () => {
    const phone = await createOnboardedPhone({ uv: constantUv(2) });
    await startBeforeFix(phone);
    phone.setTime(sydneyTime('12:05'));
    await phone.run(pauseSession);
    await phone.restart(sydneyTime('12:20'));
    expect(phone.activeSession.doseJ).toBe(60);
  });

  it('alerts within a minute if the true place’s limit has already passed', async () => {
    const phone = await createOnboardedPhone({ uv: constantUv(2) });
    await startBeforeFix(phone);
    await phone.restart(sydneyTime('12:25'));
    phone.setTime(sydneyTime('12:26'));
    expect(phone.getDelivered('limit')).toHaveLength(1);
  });

  it('keeps its curve and alert while the true place has no forecast', async () => {
    const phone = await createOnboardedPhone({ uv: constantUv(2) });
    const deliverFix = await startBeforeFix(phone);
    phone.faults.failCalls('forecast');
    await deliverFix();
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('13:23:20')]);
  });

  it('stays at a saved place that the user chose', async () => {
    const phone = await createOnboardedPhone({ uv: constantUv(2) });
    await phone.run(addPlace, AUCKLAND);
    const deliverFix = await startBeforeFix(phone);
    await deliverFix();
    expect(phone.activeSession.placeName).toBe('Auckland');
  });
});

describe('the location permission', () => {
  it('when denied, leaves manual places working', async () => {
    const phone = await createOnboardedPhone({ locationPermission: 'unasked', promptAnswer: 'denied' });
    await phone.run(addPlace, MELBOURNE);
    expect(phone.facts).toMatchObject({ locationOff: true, places: [{ name: 'Melbourne' }] });
    expect(phone.activeForecast.hourly[0].uv).toBe(8);
  });

  it('when denied, is requested through the system settings', async () => {
    const phone = await createOnboardedPhone({ locationPermission: 'denied' });
    await phone.run(turnOnLocation);
    expect(phone.faults.countCalls('device.openSettings')).toBe(1);
  });

  it('when revoked, hides the current location until it is granted again', async () => {
    const phone = await createOnboardedPhone();
    phone.locationPermission = 'denied';
    await phone.run(wake);
    expect(phone.activePlace).toBeUndefined();

    phone.locationPermission = 'granted';
    await phone.run(wake);
    expect(phone.activePlace.name).toBe('Sydney');
  });

  it('when revoked, leaves a running session and its alert unchanged', async () => {
    const phone = await createPhoneInSession();
    phone.locationPermission = 'denied';
    await phone.restart(sydneyTime('12:05'));
    await phone.restart(sydneyTime('12:10'));
    expect(phone.activeSession.doseJ).toBe(120);
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
  });
});
