import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../src/engine/zonedTime';
import { wake } from '../../src/state/lifecycle';
import { addPlace, selectPlace } from '../../src/state/places';
import { setAlerts, turnOnAlert } from '../../src/state/settings';
import { LONDON, MELBOURNE, SYDNEY } from '../support/places';
import { createOnboardedPhone, refreshActivePlace } from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';
import { PEAKED_DAY, peakedUv } from '../support/uvProfiles';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

async function createPhoneWithAlert(alertName, options) {
  const phone = await createOnboardedPhone({ uv: peakedUv(9), now: sydneyTime('07:00'), ...options });
  await phone.run(turnOnAlert, alertName);
  return phone;
}

describe('the high UV alert, with threshold 6 and peak 9', () => {
  // UV rises by 1.5 an hour from 06:00, and is shown as 6 from 5.5.
  const THRESHOLD_TIME = '09:40';

  it('is scheduled for every forecast day, when the shown UV first reaches 6', async () => {
    const phone = await createPhoneWithAlert('highUv');
    expect(phone.getPendingTimes()).toEqual(DAY_OFFSETS.map((day) => sydneyTime(THRESHOLD_TIME, day)));
  });

  it('is delivered once across ten refreshes and two restarts', async () => {
    const phone = await createPhoneWithAlert('highUv');
    for (let refreshCount = 1; refreshCount <= 10; refreshCount++) {
      phone.setTime(Date.now() + 40 * MINUTE);
      if (refreshCount === 3 || refreshCount === 7) await phone.restart();
      await refreshActivePlace(phone);
    }
    expect(phone.getDelivered()).toMatchObject([{ at: sydneyTime(THRESHOLD_TIME) }]);
  });

  it('is delivered immediately, and once, if the threshold is already reached', async () => {
    const phone = await createPhoneWithAlert('highUv', { now: NOON });
    await phone.restart(sydneyTime('12:45'));
    expect(phone.getDelivered()).toMatchObject([{ at: NOON, text: expect.stringContaining('now 9') }]);
  });

  it('is not repeated when iOS delivers it at the start of its second', async () => {
    const phone = await createPhoneWithAlert('highUv', { uv: peakedUv(9.1) });
    const [{ id, at, text }] = phone.getPending();
    const deliveryTime = at - (at % 1000);
    await phone.notifier.schedule(id, deliveryTime, text);
    await phone.updateAt(deliveryTime);
    await phone.updateAt(NOON);
    expect(phone.getDelivered()).toHaveLength(1);
  });

  it('is delivered once for a city that is both the current location and a saved place', async () => {
    const phone = await createPhoneWithAlert('highUv', { now: NOON, position: { ...SYDNEY, lon: 151.27 } });
    await phone.run(addPlace, SYDNEY);
    expect(phone.getDelivered()).toHaveLength(1);
  });

  it('is delivered once for each of two places that the user switches between', async () => {
    const phone = await createPhoneWithAlert('highUv', { now: NOON });
    await phone.run(addPlace, MELBOURNE);
    for (const { id } of phone.facts.places) await phone.run(selectPlace, id);
    expect(phone.getDelivered().map(({ text }) => text)).toEqual([
      expect.stringContaining('Sydney'),
      expect.stringContaining('Melbourne'),
    ]);
  });

  it('is not repeated when turned off and on', async () => {
    const phone = await createPhoneWithAlert('highUv');
    phone.setTime(NOON);
    await phone.run(setAlerts, { highUv: false });
    await phone.run(setAlerts, { highUv: true });
    expect(phone.getDelivered()).toHaveLength(1);
  });

  it('is not repeated when the clock goes back', async () => {
    const phone = await createPhoneWithAlert('highUv');
    for (const time of ['10:00', '09:00', '11:00']) await phone.restart(sydneyTime(time));
    expect(phone.getDelivered()).toHaveLength(1);
  });

  it('is still delivered if it was off at its scheduled time', async () => {
    const phone = await createPhoneWithAlert('highUv');
    await phone.run(setAlerts, { highUv: false });
    phone.setTime(NOON);
    await phone.run(setAlerts, { highUv: true });
    expect(phone.getDelivered()).toMatchObject([{ at: NOON }]);
  });

  it('is delivered when the permission is granted later that day', async () => {
    const phone = await createPhoneWithAlert('highUv', { notificationPermission: 'denied' });
    phone.notificationPermission = 'granted';
    await phone.restart(NOON);
    expect(phone.getDelivered()).toMatchObject([{ at: NOON }]);
  });

  it('is cancelled by a threshold above the peak', async () => {
    const phone = await createPhoneWithAlert('highUv');
    await phone.run(setAlerts, { highUvThreshold: 10 });
    expect(phone.getPending()).toEqual([]);
  });
});

it('gives no high UV alert today when turned on at 17:30 on the peaked day', async () => {
  const phone = await createPhoneWithAlert('highUv', { uv: PEAKED_DAY, now: sydneyTime('17:30') });
  expect(phone.getDelivered()).toEqual([]);
  expect(phone.getPendingTimes()[0]).toBe(sydneyTime('08:45', 1));
});

describe('the daily summary', () => {
  it('has each day’s own peak and hour when the app is not opened for six days', async () => {
    const uv = (hour, dayOffset) => (hour === 10 + dayOffset ? 4 + dayOffset : 0);
    const phone = await createPhoneWithAlert('dailySummary', { uv });
    phone.kill();
    phone.setTime(sydneyTime('09:00', 6));

    const expectedPeaks = [
      '4, Moderate, at 10 AM',
      '5, Moderate, at 11 AM',
      '6, High, at 12 PM',
      '7, High, at 1 PM',
      '8, Very high, at 2 PM',
      '9, Very high, at 3 PM',
      '10, Very high, at 4 PM',
    ];
    expect(phone.getDelivered()).toMatchObject(
      expectedPeaks.map((peak, day) => ({
        at: sydneyTime('08:00', day),
        text: expect.stringContaining(peak),
      })),
    );
  });

  it('starts tomorrow when the chosen time has passed', async () => {
    const phone = await createPhoneWithAlert('dailySummary');
    await phone.run(setAlerts, { summaryTime: '06:30' });
    expect(phone.getDelivered()).toEqual([]);
    expect(phone.getPendingTimes()).toEqual(DAY_OFFSETS.slice(1).map((day) => sydneyTime('06:30', day)));
  });

  it('follows the phone’s clock into another time zone', async () => {
    const phone = await createPhoneWithAlert('dailySummary');
    phone.clockFace = { timezone: LONDON.timezone, uses24h: false };
    await phone.run(wake);
    expect(phone.getPendingTimes()[0]).toBe(Date.parse('2027-01-12T08:00Z'));
  });

  it('uses the cache while the provider fails', async () => {
    const phone = await createPhoneWithAlert('dailySummary');
    phone.faults.failCalls('forecast');
    await phone.restart(sydneyTime('07:00', 5));
    expect(phone.getPendingTimes()).toEqual([sydneyTime('08:00', 5), sydneyTime('08:00', 6)]);
  });

  it('is cancelled when turned off', async () => {
    const phone = await createPhoneWithAlert('dailySummary');
    await phone.run(setAlerts, { dailySummary: false });
    expect(phone.getPending()).toEqual([]);
  });
});
