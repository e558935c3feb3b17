import { describe, expect, it } from 'vitest';
import { pauseSession, setExposure } from '../../src/state/sessions';
import { setAlerts } from '../../src/state/settings';
import { NOT_SAVED } from '../../src/state/update';
import { createOnboardedPhone, createPhoneInSession, startDefaultSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';
import { PEAKED_DAY } from '../support/uvProfiles';

const LIMIT_TIME = sydneyTime('12:20:50');

describe('while the database fails', () => {
  it('a session still reaches its limit, with its alert and haptic', async () => {
    const phone = await createPhoneInSession();
    phone.faults.failCalls('database');
    await phone.updateAt(sydneyTime('12:10'));
    await phone.updateAt(LIMIT_TIME);
    expect(phone.facts.sessions).toMatchObject([{ state: 'completed', doseJ: 250 }]);
    expect(phone.getDelivered('limit')).toHaveLength(1);
    expect(phone.haptics).toEqual(['alarm']);
  });

  it('Pause is reported as not saved, and the limit alert stays', async () => {
    const phone = await createPhoneInSession();
    phone.faults.failCalls('database');
    expect(await phone.run(pauseSession)).toBe(false);
    expect(phone.state.toast).toEqual({ text: NOT_SAVED });
    expect(phone.getPendingTimes('limit')).toEqual([LIMIT_TIME]);
  });

  it('the high UV alert is not repeated', async () => {
    const phone = await createOnboardedPhone({ uv: PEAKED_DAY, notificationPermission: 'denied' });
    await phone.run(setAlerts, { highUv: true });
    phone.faults.failCalls('database');
    phone.notificationPermission = 'granted';
    await phone.updateAt(sydneyTime('12:01'));
    await phone.updateAt(sydneyTime('12:02'));
    expect(phone.getDelivered('high-uv')).toHaveLength(1);
  });
});

describe('once the database recovers, without a restart', () => {
  it('a session that finished meanwhile is saved with the next one', async () => {
    const phone = await createPhoneInSession({ request: { mode: 'tan' } });
    const stopFailing = phone.faults.failCalls('database');
    await phone.updateAt(sydneyTime('12:30'));
    stopFailing();
    await phone.run(startDefaultSession);
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'completed', doseJ: 125 },
      { state: 'running', limitJ: 125 },
    ]);
  });

  it('saving works again even if ROLLBACK failed too', async () => {
    const phone = await createPhoneInSession();
    const stopFailing = phone.faults.interceptCalls(({ args }) => {
      if (/^(commit|rollback)$/i.test(args[0])) throw new Error('disk I/O error');
    });
    await phone.run(setExposure, { spf: 50 });
    stopFailing();
    await phone.updateAt(sydneyTime('12:01'));
    expect(await phone.run(pauseSession)).toBe(true);
    await phone.restart();
    expect(phone.activeSession).toMatchObject({ state: 'paused', spf: 0, doseJ: 12 });
  });
});

describe('a failing Notifier', () => {
  it('is reported until the next update schedules the alerts', async () => {
    const phone = await createOnboardedPhone();
    const stopFailing = phone.faults.failCalls('notifier.schedule');
    await phone.run(startDefaultSession);
    expect(phone.state.remindersFailed).toBe(true);

    stopFailing();
    await phone.updateAt(sydneyTime('12:01'));
    expect(phone.state.remindersFailed).toBe(false);
    expect(phone.getPendingTimes('limit')).toEqual([LIMIT_TIME]);
  });

  it.each(['notifier.pending', 'notifier.permission'])(
    'still gets the limit alert when %s fails',
    async (callName) => {
      const phone = await createOnboardedPhone();
      phone.faults.failCalls(callName);
      await phone.run(startDefaultSession);
      expect(phone.getPendingTimes('limit')).toEqual([LIMIT_TIME]);
      expect(phone.state.remindersFailed).toBe(true);
    },
  );
});

it.each([
  ['fail', (faults) => faults.failCalls('surfaces.show')],
  ['never answer', (faults) => faults.suspendNextCall('surfaces.show')],
])('schedules the limit alert when the widgets %s', async (_, injectFault) => {
  const phone = await createOnboardedPhone();
  injectFault(phone.faults);
  await phone.updateAt(sydneyTime('12:00'));
  await phone.run(startDefaultSession);
  expect(phone.getPendingTimes('limit')).toEqual([LIMIT_TIME]);
});
