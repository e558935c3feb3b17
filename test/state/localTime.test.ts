import { describe, expect, it } from 'vitest';
import { createProviderAt } from '../../dev/cli/forecast';
import { uvAt } from '../../src/engine/curve';
import { lockScreenContent } from '../../src/engine/lockScreen';
import { outlookOf } from '../../src/engine/outlook';
import { daysAhead } from '../../src/engine/uvDay';
import { widgetTimeline } from '../../src/engine/widgetTimeline';
import { addPlace } from '../../src/state/places';
import { setAlerts } from '../../src/state/settings';
import { AUCKLAND, CUSCO, LONDON, MADRID, SYDNEY, TROMSO } from '../support/places';
import { createOnboardedPhone, startDefaultSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';
import { constantUv, PEAKED_DAY } from '../support/uvProfiles';

const ALL_ALERTS = { dailySummary: true, highUv: true };

async function createPhoneOnBundledForecast(position, isoTime) {
  const now = Date.parse(isoTime);
  const { getForecast } = createProviderAt(now);
  const phone = await createOnboardedPhone({ position, now, getForecast });
  await phone.run(setAlerts, ALL_ALERTS);
  return phone;
}

const getDays = (phone) => daysAhead(phone.activeForecast, Date.now(), phone.activePlace.timezone);

it.each([
  [2.5, 3, 'Moderate', 'sunscreen and a hat'],
  [7.5, 8, 'Very high', 'Minimise exposure'],
])('gives UV %d as %i, %s in alerts and widgets alike', async (uv, shownUv, levelName, advice) => {
  const phone = await createOnboardedPhone({ uv: constantUv(uv) });
  await phone.run(setAlerts, { ...ALL_ALERTS, highUvThreshold: shownUv });
  expect(phone.getDelivered('high-uv')[0].text).toMatch(
    new RegExp(`now ${shownUv}, ${levelName}.*${advice}`),
  );
  expect(phone.getPending('summary')[0].text).toContain(`Peak UV ${shownUv}, ${levelName}`);
  expect(widgetTimeline(phone.shownSituation)[0].reading).toMatchObject({ uv: shownUv, levelName });
});

describe('a phone in London that shows Sydney at 09:00', () => {
  async function createLondonPhone() {
    const phone = await createOnboardedPhone({ position: LONDON, uv: PEAKED_DAY, now: sydneyTime('09:00') });
    await phone.run(addPlace, SYDNEY);
    await phone.run(setAlerts, ALL_ALERTS);
    await phone.run(startDefaultSession);
    return phone;
  }

  it('takes today from Sydney', async () => {
    expect(getDays(await createLondonPhone())[0]).toMatchObject({
      date: '2027-01-12',
      peakAt: sydneyTime('12:00'),
    });
  });

  it.each([
    ['summary', '12 PM Sydney time'],
    ['high-uv', '12 PM Sydney time'],
    ['warning', '9:25 AM Sydney time'],
  ])('writes the time in its %s alert as "%s"', async (kind, expectedTime) => {
    const phone = await createLondonPhone();
    expect(phone.getPending(kind)[0].text).toContain(expectedTime);
  });
});

it('writes no AM or PM on a phone set to 24-hour time', async () => {
  const phone = await createOnboardedPhone({ uv: PEAKED_DAY, now: sydneyTime('09:00') });
  await phone.run(setAlerts, ALL_ALERTS);
  await phone.run(startDefaultSession, { spf: 30 });
  const getAllText = () =>
    JSON.stringify([
      phone.getPending(),
      widgetTimeline(phone.shownSituation),
      lockScreenContent(phone.shownSituation),
    ]);
  expect(getAllText()).toContain('1:22 PM');

  phone.clockFace = { ...phone.clockFace, uses24h: true };
  await phone.updateAt(sydneyTime('09:01'));
  expect(getAllText()).toContain('13:22');
  expect(getAllText()).not.toMatch(/\b[AP]M\b/);
});

describe('on the bundled forecast', () => {
  it('Cusco’s February noon is accepted with a UV above 14', async () => {
    const phone = await createPhoneOnBundledForecast(CUSCO, '2027-02-15T12:00-05:00');
    expect(uvAt(phone.activeForecast.hourly, Date.now())).toBeGreaterThan(14);
  });

  it('the UV at night is 0', async () => {
    const phone = await createPhoneOnBundledForecast(SYDNEY, '2027-01-12T13:00+11:00');
    expect(uvAt(phone.activeForecast.hourly, sydneyTime('23:30'))).toBe(0);
  });

  it('Auckland at 08:00 on 10 January is dated 10 January', async () => {
    const phone = await createPhoneOnBundledForecast(AUCKLAND, '2027-01-10T08:00+13:00');
    expect(getDays(phone)[0].date).toBe('2027-01-10');
    expect(phone.readTable('uvHistory')).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('Madrid has seven consecutive dates across the clock change', async () => {
    const phone = await createPhoneOnBundledForecast(MADRID, '2027-10-29T07:00+02:00');
    const dates = getDays(phone).map(({ date }) => date.slice(5));
    expect(dates).toEqual(['10-29', '10-30', '10-31', '11-01', '11-02', '11-03', '11-04']);
  });

  it('Madrid’s summary stays at 08:00 across the clock change', async () => {
    const phone = await createPhoneOnBundledForecast(MADRID, '2027-10-29T09:00+02:00');
    expect(phone.getPendingTimes('summary').slice(0, 2)).toEqual([
      Date.parse('2027-10-30T08:00+02:00'),
      Date.parse('2027-10-31T08:00+01:00'),
    ]);
  });

  it('Tromsø on 21 December has a peak of 0 with no time', async () => {
    const phone = await createPhoneOnBundledForecast(TROMSO, '2027-12-21T07:00+01:00');
    expect(getDays(phone)[0]).toMatchObject({ peak: 0, peakAt: null, protect: null });
    expect(phone.getPending('summary')[0].text).toContain('Peak UV 0, Low. No protection needed');
  });

  it('Tromsø on 21 June has a peak near 4', async () => {
    const phone = await createPhoneOnBundledForecast(TROMSO, '2027-06-21T07:00+02:00');
    expect(Math.abs(getDays(phone)[0].peak - 4)).toBeLessThan(1);
  });

  it('Tromsø’s midnight sun ends today at local midnight', async () => {
    const phone = await createPhoneOnBundledForecast(TROMSO, '2027-06-21T22:00+02:00');
    await phone.run(startDefaultSession);
    expect(getDays(phone)[0].span.to).toBe(Date.parse('2027-06-22T00:00+02:00'));
    expect(outlookOf(phone.activeSession, phone.activeForecast.hourly).burnsToday).toBe(false);
  });
});
