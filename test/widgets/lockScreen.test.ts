import { expect, it } from 'vitest';
import { lockScreenContent } from '../../src/engine/lockScreen';
import { pause, reapply, resume } from '../../src/engine/session';
import { MINUTE, SECOND } from '../../src/engine/zonedTime';
import { at, later, outing, peaked, situation, steady } from './situations';

it('is null with no session', () => {
  expect(lockScreenContent(situation())).toBeNull();
});

it("counts down to the limit, on the session's clock", () => {
  const limit = at('12:20') + 50 * SECOND;
  expect(lockScreenContent({ ...outing(), here: null, pro: false })).toEqual({
    state: 'counting',
    heading: 'Sun session · Sydney time',
    title: 'Sun limit at 12:20',
    detail: 'Leave the sun by 12:20',
    countdown: { from: at('12:00'), to: limit },
    reapply: null,
    ending: { at: limit, isLimit: true, title: 'Limit reached at 12:20', detail: 'Get out of the sun' },
    plain: { title: 'Sun limit at 12:20', detail: 'Be in the shade from then on. No sunscreen on.' },
  });
  expect(lockScreenContent(outing({ mode: 'tan', uses24h: false })).title).toBe('Tan limit at 12:10 PM');
});

it('stays the same from minute to minute', () => {
  let given = outing({ now: at('09:00'), hourly: peaked, spf: 30 });
  const first = lockScreenContent(given);
  for (let minute = 1; minute < 115; minute++) {
    given = later(given, given.now + MINUTE + 17);
    expect(lockScreenContent(given)).toEqual(first);
  }
});

it('stops the countdown during a pause, and moves the limit after it', () => {
  const paused = later(outing(), at('12:05'), pause);
  expect(lockScreenContent(later(paused, at('12:30')))).toMatchObject({
    state: 'paused',
    title: 'Paused at 12:05',
    countdown: null,
    ending: { at: at('00:00', 1), isLimit: false },
  });
  expect(lockScreenContent(later(paused, at('12:35'), resume)).countdown.to).toBe(at('12:50') + 50 * SECOND);
});

it('marks sunscreen overdue until it is reapplied', () => {
  const overdue = later(outing({ spf: 30 }), at('14:05'));
  expect(lockScreenContent(overdue).reapply).toMatchObject({ overdue: true, time: '14:00' });
  expect(lockScreenContent(later(overdue, at('14:10'), reapply)).reapply).toEqual({
    countdown: { from: at('14:10'), to: at('16:10') },
    overdue: false,
    time: '16:10',
  });
});

it.each([
  ['late on the peaked day', peaked],
  ['with no UV at all', steady(0)],
])('expects no burn %s', (_, hourly) => {
  const content = lockScreenContent(outing({ now: at('16:30'), hourly }));
  expect(content).toMatchObject({
    title: 'No burn expected today',
    countdown: null,
    ending: { title: 'Session ended at 04:30', isLimit: false },
  });
  expect(JSON.parse(JSON.stringify(content))).toEqual(content);
});

it("still names a limit that tomorrow's sun brings within the session", () => {
  expect(lockScreenContent(outing({ now: at('22:00'), hourly: peaked }))).toMatchObject({
    state: 'noBurn',
    detail: 'Leave the sun by 07:40',
    ending: { isLimit: true },
  });
});

it('caps the timer at 600 minutes without moving the limit', () => {
  const { countdown } = lockScreenContent(outing({ now: at('06:00'), hourly: peaked, spf: 50 }));
  expect((countdown.to - countdown.from) / MINUTE).toBe(600);
  expect((countdown.to - at('06:00')) / MINUTE).toBeCloseTo(624.08, 1);
});

it('does not call the 12-hour cut-off a limit', () => {
  expect(lockScreenContent(outing({ now: at('06:00'), hourly: steady(3), spf: 30 }))).toMatchObject({
    state: 'underLimit',
    countdown: null,
    ending: { at: at('18:00'), isLimit: false },
    plain: { detail: 'Session ends at 18:00. Sunscreen due at 08:00.' },
  });
});
