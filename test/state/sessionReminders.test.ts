import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/engine/zonedTime';
import { logReapplication, pauseSession, resumeSession, setExposure } from '../../src/state/sessions';
import { createPhoneInSession, doubleTap } from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';
import { constantUv, PEAKED_DAY } from '../support/uvProfiles';

const toTimes = (...times) => times.map((time) => sydneyTime(time));

describe('the limit alert', () => {
  it('is not scheduled at the 600-minute cap', async () => {
    const phone = await createPhoneInSession({ uv: constantUv(3), request: { spf: 30 } });
    expect(phone.getPending('limit')).toEqual([]);
  });

  it('is scheduled at its true time beyond the cap', async () => {
    const now = sydneyTime('06:00');
    const phone = await createPhoneInSession({ uv: PEAKED_DAY, now, request: { spf: 50 } });
    expect((phone.getPendingTimes('limit')[0] - now) / MINUTE).toBeCloseTo(624.08, 2);
  });

  it('is scheduled for the morning when a session runs overnight', async () => {
    const phone = await createPhoneInSession({ uv: PEAKED_DAY, now: sydneyTime('23:00') });
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('07:40', 1)]);
  });

  it('is not scheduled again while its time is unchanged', async () => {
    const phone = await createPhoneInSession();
    const scheduleCount = phone.faults.countCalls('notifier.schedule');
    await phone.updateAt(sydneyTime('12:01'));
    expect(phone.faults.countCalls('notifier.schedule')).toBe(scheduleCount);
  });

  it('is restored at launch if the system dropped it', async () => {
    const phone = await createPhoneInSession();
    await phone.notifier.cancelAll();
    await phone.restart(sydneyTime('12:05'));
    expect(phone.getPendingTimes('limit')).toEqual(toTimes('12:20:50'));
  });
});

describe('the warning', () => {
  it('is scheduled at 80% of the limit, and names the time to leave', async () => {
    const phone = await createPhoneInSession();
    expect(phone.getPending('warning')).toMatchObject([
      { at: sydneyTime('12:16:40'), text: expect.stringMatching(/80%.*by 12:20 PM\.$/) },
    ]);
  });

  it('is not repeated after a pause', async () => {
    const phone = await createPhoneInSession();
    phone.setTime(sydneyTime('12:17'));
    await phone.run(pauseSession);
    await phone.run(resumeSession);
    await phone.restart(sydneyTime('13:00'));
    expect(phone.getDelivered('warning')).toHaveLength(1);
  });
});

describe('reapply reminders', () => {
  it('are all scheduled ahead, every 2 hours until the limit', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    expect(phone.getPendingTimes('reapply')).toEqual(toTimes('14:00', '16:00'));
  });

  it('continue while paused, until hour 12', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    await phone.run(pauseSession);
    expect(phone.getPendingTimes('reapply')).toEqual(toTimes('14:00', '16:00', '18:00', '20:00', '22:00'));
  });

  it('are absent without sunscreen', async () => {
    const phone = await createPhoneInSession({ uv: constantUv(0.5) });
    expect(phone.getPending('reapply')).toEqual([]);
  });

  it('start after 75 minutes for sunscreen applied 45 minutes earlier', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30, appliedAt: NOON - 45 * MINUTE } });
    expect(phone.getPendingTimes('reapply')[0]).toBe(NOON + 75 * MINUTE);
  });

  it('are not delayed by an application time in the future', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30, appliedAt: NOON + HOUR } });
    expect(phone.getPendingTimes('reapply')[0]).toBe(sydneyTime('14:00'));
  });

  it('count from the moment when sunscreen is added to a session', async () => {
    const phone = await createPhoneInSession();
    phone.setTime(sydneyTime('12:10'));
    await phone.run(setExposure, { spf: 30 });
    expect(phone.getPendingTimes('reapply')).toEqual(toTimes('14:10'));
  });

  it('are not restarted by a change of SPF', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('13:00'));
    await phone.run(setExposure, { spf: 50 });
    expect(phone.getPendingTimes('reapply')[0]).toBe(sydneyTime('14:00'));
  });
});

describe('Reapplied after 30 minutes', () => {
  async function createReappliedPhone(action = logReapplication) {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('12:30'));
    await phone.run(action);
    return phone;
  }

  it('moves the reminders to 2 hours from the tap', async () => {
    const phone = await createReappliedPhone();
    expect(phone.getPendingTimes('reapply')).toEqual(toTimes('14:30', '16:30'));
  });

  it('keeps the dose', async () => {
    const phone = await createReappliedPhone();
    expect(phone.activeSession).toMatchObject({ doseJ: 24, reapplications: 1 });
  });

  it('stores one row when tapped twice', async () => {
    const phone = await createReappliedPhone(doubleTap(logReapplication));
    expect(phone.readTable('reapplications')).toMatchObject([
      { sessionId: phone.activeSession.id, at: sydneyTime('12:30') },
    ]);
  });
});

describe('the missed-reapplication alert under UV 8 with SPF 30', () => {
  it('is scheduled at 132.83 minutes', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    expect(phone.getPendingTimes('lapse')).toEqual(toTimes('14:12:50'));
  });

  it('is delivered once, at that time, however often the app restarts', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    for (const time of toTimes('13:00', '14:05', '14:10', '14:20', '16:30')) await phone.restart(time);
    expect(phone.getDelivered('lapse')).toMatchObject([{ at: sydneyTime('14:12:50') }]);
  });

  it('moves after a reapplication', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('14:00'));
    await phone.run(logReapplication);
    // 192 J/m² by 16:00 leaves 58, at 12 a minute.
    expect(phone.getPendingTimes('lapse')).toEqual(toTimes('16:04:50'));
  });

  it('does not count a pause as sun on bare skin', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('14:05'));
    await phone.run(pauseSession);
    phone.setTime(sydneyTime('15:05'));
    await phone.run(resumeSession);
    expect(phone.getPendingTimes('lapse')).toEqual(toTimes('15:12:50'));
  });

  it('stays when the overdue sunscreen is changed to none', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('14:10'));
    await phone.run(setExposure, { spf: 0 });
    expect(phone.getPendingTimes('lapse')).toEqual(toTimes('14:12:50'));
  });
});
