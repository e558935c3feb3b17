import { expect, it } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../src/engine/zonedTime';
import { startTicker } from '../../src/state/ticker';
import { createOnboardedPhone, createPhoneInSession, startDefaultSession } from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';

it('saves the dose at each whole minute', async () => {
  const phone = await createPhoneInSession();
  startTicker(phone.app);
  await phone.runTimers(150 * SECOND);
  expect(phone.readTable('sessions')).toMatchObject([{ countedTo: sydneyTime('12:02'), doseJ: 24 }]);
});

it('advances a visible countdown each second without calling a service', async () => {
  const phone = await createPhoneInSession();
  const callCount = phone.faults.calls.length;
  startTicker(phone.app);
  phone.app.store.setState({ countdowns: 1 });
  await phone.runTimers(5 * SECOND);
  expect(phone.state.second).toBe(NOON + 5 * SECOND);
  expect(phone.faults.calls).toHaveLength(callCount);
});

it('changes no state between minutes when no countdown is visible', async () => {
  const phone = await createPhoneInSession();
  const expectedState = phone.state;
  startTicker(phone.app);
  await phone.runTimers(59 * SECOND);
  expect(phone.state).toBe(expectedState);
});

it('completes a session at the second of its limit', async () => {
  const phone = await createOnboardedPhone();
  startTicker(phone.app);
  await phone.run(startDefaultSession);
  await phone.runTimers(sydneyTime('12:20:49') - NOON);
  expect(phone.activeSession.state).toBe('running');

  await phone.runTimers(SECOND);
  expect(phone.readTable('sessions')).toMatchObject([
    { id: phone.facts.unseenSummaryId, state: 'completed' },
  ]);
  expect(phone.haptics).toEqual(['alarm']);
});

it('refreshes the forecast once it is older than 30 minutes', async () => {
  const phone = await createOnboardedPhone();
  startTicker(phone.app);
  await phone.runTimers(35 * MINUTE);
  expect(phone.activeForecast.fetchedAt).toBe(sydneyTime('12:31'));
});

it('keeps the seconds already shown when the clock goes back', async () => {
  const phone = await createPhoneInSession();
  startTicker(phone.app);
  phone.app.store.setState({ countdowns: 1 });
  await phone.runTimers(30 * SECOND);
  phone.setTime(Date.now() - HOUR);
  await phone.runTimers(SECOND);
  expect(phone.activeSession).toMatchObject({ doseJ: 6, countedTo: sydneyTime('11:00:31') });
});

it('runs no update after it is stopped', async () => {
  const phone = await createOnboardedPhone();
  const stopTicker = startTicker(phone.app);
  stopTicker();
  await phone.run(startDefaultSession);
  await phone.runTimers(HOUR);
  expect(phone.state.now).toBe(NOON);
});
