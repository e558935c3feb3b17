import { expect, it } from 'vitest';
import { refreshInBackground } from '../../src/state/lifecycle';
import { setAlerts } from '../../src/state/settings';
import { Phone } from '../support/phone';
import { createOnboardedPhone, createPhoneInSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';
import { constantUv } from '../support/uvProfiles';

/** Runs the task in a process with no UI, which the system ends as soon as the task resolves. */
async function runBackgroundTask(phone, time) {
  phone.setTime(time);
  phone.startProcess();
  await refreshInBackground(phone.app);
  phone.kill();
}

it('moves the limit alert to fit a new forecast', async () => {
  const phone = await createPhoneInSession({ uv: constantUv(1) });
  phone.uv = constantUv(8);
  await runBackgroundTask(phone, sydneyTime('13:00'));
  // 90 J/m² by 13:00 leaves 160, at 12 a minute.
  expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('13:13:20')]);
});

it('gives the widgets the new forecast', async () => {
  const phone = await createOnboardedPhone();
  await runBackgroundTask(phone, sydneyTime('13:00'));
  expect(phone.shownSituation.here.forecast.fetchedAt).toBe(sydneyTime('13:00'));
});

it('extends the daily summaries to the end of the new forecast', async () => {
  const phone = await createOnboardedPhone();
  await phone.run(setAlerts, { dailySummary: true });
  await runBackgroundTask(phone, sydneyTime('12:00', 5));
  expect(phone.getPendingTimes('summary').at(-1)).toBe(sydneyTime('08:00', 11));
});

it('records a high UV alert before it resolves, so that the next run does not repeat it', async () => {
  const phone = await createOnboardedPhone({ uv: constantUv(2) });
  await phone.run(setAlerts, { highUv: true });
  phone.uv = constantUv(9);
  await runBackgroundTask(phone, sydneyTime('13:00'));
  await runBackgroundTask(phone, sydneyTime('14:00'));
  expect(phone.getDelivered()).toMatchObject([{ at: sydneyTime('13:00') }]);
});

it('requests no location', async () => {
  const phone = await createOnboardedPhone();
  const fixCount = phone.faults.countCalls('locator.position');
  await runBackgroundTask(phone, sydneyTime('13:00'));
  expect(phone.faults.countCalls('locator.position')).toBe(fixCount);
});

it('leaves the summary of a session that it completed for the next launch', async () => {
  const phone = await createPhoneInSession();
  const { id } = phone.activeSession;
  await runBackgroundTask(phone, sydneyTime('13:00'));
  await phone.restart();
  expect(phone.facts.unseenSummaryId).toBe(id);
});

it.each(['vault', 'database'])('cancels no alert when the %s cannot be read', async (serviceName) => {
  const phone = await createPhoneInSession();
  phone.faults.failCalls(serviceName);
  await runBackgroundTask(phone, sydneyTime('12:05'));
  expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
});

it('stores nothing before onboarding', async () => {
  const phone = new Phone();
  phone.startProcess();
  await phone.run(refreshInBackground);
  expect(Object.values(phone.readAllTables()).flat()).toEqual([]);
  expect(await phone.readVault()).toEqual({ profile: null, entitlement: null });
});
