import { describe, expect, it } from 'vitest';
import { refreshInBackground, wake } from '../../src/state/lifecycle';
import { answerNotification, askToNotify, turnOnNotifications } from '../../src/state/notifications';
import { endSession } from '../../src/state/sessions';
import { turnOnAlert } from '../../src/state/settings';
import { createPhoneInSession, startDefaultSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';

describe('the Reapplied action of a reminder', () => {
  async function createRemindedPhone() {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('14:03'));
    return { phone, response: { id: phone.getDelivered('reapply')[0].id, action: 'reapplied' } };
  }

  it('logs the reapplication from a cold start', async () => {
    const { phone, response } = await createRemindedPhone();
    phone.startProcess();
    await phone.run(answerNotification, response);
    expect(phone.readTable('reapplications')).toMatchObject([{ at: sydneyTime('14:03') }]);
    expect(phone.getPendingTimes('reapply')).toEqual([sydneyTime('16:03')]);
  });

  it('is ignored when the system reports it again at a later launch', async () => {
    const { phone, response } = await createRemindedPhone();
    await phone.run(answerNotification, response);
    await phone.restart(sydneyTime('15:00'));
    await phone.run(answerNotification, response);
    expect(phone.readTable('reapplications')).toHaveLength(1);
    expect(phone.getPendingTimes('reapply')).toEqual([sydneyTime('16:03')]);
  });

  it('is ignored when it belongs to an earlier session', async () => {
    const { phone, response } = await createRemindedPhone();
    await phone.run(endSession);
    await phone.run(startDefaultSession, { spf: 30 });
    await phone.run(answerNotification, response);
    expect(phone.readTable('reapplications')).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  it.each([
    ['warning', 'session'],
    ['reapply', 'session'],
    ['lapse', 'session'],
    ['summary', 'today'],
    ['high-uv', 'today'],
  ])('of kind %s requests the %s screen', async (kind, screen) => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    await phone.run(turnOnAlert, 'dailySummary');
    await phone.run(turnOnAlert, 'highUv');
    phone.startProcess();
    await phone.run(answerNotification, { id: phone.getPending(kind)[0].id, action: 'open' });
    expect(phone.state.wanted).toBe(screen);
    expect(phone.readTable('reapplications')).toEqual([]);
  });

  it('of kind limit requests the summary', async () => {
    const phone = await createPhoneInSession();
    const sessionId = phone.activeSession.id;
    phone.setTime(sydneyTime('12:21'));
    phone.startProcess();
    await phone.run(answerNotification, { id: phone.getDelivered('limit')[0].id, action: 'open' });
    expect(phone.state).toMatchObject({ wanted: null, facts: { unseenSummaryId: sessionId } });
  });
});

describe('the notification permission', () => {
  it('is reported when denied, and the session still runs', async () => {
    const phone = await createPhoneInSession({ notificationPermission: 'denied' });
    await phone.updateAt(sydneyTime('12:10'));
    expect(phone.state.notifications).toBe('denied');
    expect(phone.activeSession.doseJ).toBe(120);
  });

  it('restores the alerts when granted in the system settings', async () => {
    const phone = await createPhoneInSession({ notificationPermission: 'denied' });
    phone.notificationPermission = 'granted';
    await phone.run(wake);
    expect(phone.state.notifications).toBe('granted');
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
  });

  it('schedules the first session’s alerts when granted at the prompt', async () => {
    const phone = await createPhoneInSession({ notificationPermission: 'unasked' });
    await phone.run(askToNotify);
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
  });

  it('is requested through the system settings after a refusal', async () => {
    const phone = await createPhoneInSession({ notificationPermission: 'denied' });
    await phone.run(turnOnNotifications);
    expect(phone.faults.countCalls('device.openSettings')).toBe(1);
    expect(phone.faults.countCalls('notifier.requestPermission')).toBe(0);
  });
});

describe('a limit alert that the system is late to deliver', () => {
  async function runInBackgroundWithLateAlert(time) {
    const phone = await createPhoneInSession();
    const lateAlerts = phone.getPending('limit');
    phone.notifier.pending = async () => lateAlerts;
    phone.setTime(sydneyTime(time));
    phone.startProcess();
    await phone.run(refreshInBackground);
    return phone;
  }

  it.each(['12:20:51', '12:30', '13:15'])('is not cancelled by a background run at %s', async (time) => {
    const phone = await runInBackgroundWithLateAlert(time);
    expect(phone.faults.countCalls('notifier.cancel')).toBe(0);
  });

  it('is cancelled once it is over an hour late', async () => {
    const phone = await runInBackgroundWithLateAlert('13:21');
    expect(phone.faults.countCalls('notifier.cancel')).toBeGreaterThan(0);
  });
});
