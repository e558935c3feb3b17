import { assert, asyncProperty, integer } from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { HOUR, MINUTE } from '../../src/engine/zonedTime';
import { library, phone, resetPhone, waitUntil } from './fakeNotifications';
import { NOON, onNewPhone } from './notifierOnFake';

const LIMIT = { id: 'limit:a', at: NOON + 1_250_000.25, text: 'Leave the sun\nYou are at your limit.' };
const schedule = (notifier, { id, at, text }) => notifier.schedule(id, at, text);

describe.each(['ios', 'android'])('scheduling on %s', (os) => {
  const launch = onNewPhone(os);

  it.each([LIMIT.text, 'Title only', 'Ends in a break\n', '東京 "%s" {x}\none\ntwo'])(
    'lists %j exactly, also after a restart',
    async (text) => {
      await schedule(launch(), { ...LIMIT, text });
      expect(await launch().pending()).toEqual([{ ...LIMIT, text }]);
    },
  );

  it('shows the first line as the title and the rest as the body', async () => {
    await schedule(launch(), { ...LIMIT, text: 'a\nb\nc' });
    expect(phone.listed.get(LIMIT.id).content).toMatchObject({ title: 'a', body: 'b\nc', sound: true });
  });

  it.each([
    ['limit', 'session-alerts', 'timeSensitive'],
    ['warning', 'session-alerts', 'timeSensitive'],
    ['reapply', 'session-alerts', 'timeSensitive'],
    ['lapse', 'session-alerts', 'timeSensitive'],
    ['pause', 'session-alerts', 'timeSensitive'],
    ['summary', 'daily-alerts', 'active'],
    ['high-uv', 'daily-alerts', 'active'],
  ])('sends %s on %s as %s, now or later', async (kind, channelId, interruptionLevel) => {
    await launch().schedule(`${kind}:now`, NOON, 'text');
    await launch().schedule(`${kind}:later`, NOON + HOUR, 'text');
    waitUntil(NOON + HOUR);
    const expected = { trigger: { channelId }, content: { interruptionLevel } };
    expect([...phone.tray.values()]).toMatchObject([expected, expected]);
  });

  it('delivers once, under a second early and never late, however near the moment is', async () => {
    const around = [
      integer({ min: 0, max: 999 }),
      integer({ min: -2000, max: 4000 }),
      integer({ min: 0, max: 1500 }),
    ];
    const property = asyncProperty(...around, async (sinceNoon, ahead, lagMs) => {
      resetPhone(os);
      vi.setSystemTime(NOON + sinceNoon);
      const notifier = launch();
      await schedule(notifier, LIMIT);
      phone.lagMs = lagMs;
      const at = Date.now() + ahead;
      await schedule(notifier, { ...LIMIT, at });
      const returned = Date.now();
      waitUntil(NOON + HOUR);

      expect(phone.deliveries).toHaveLength(1);
      expect(phone.deliveries[0].at).toBeGreaterThan(at - 1000);
      expect(phone.deliveries[0].at).toBeLessThanOrEqual(Math.max(at, returned));
    });
    await assert(property, { seed: 1, numRuns: 500 });
  });

  it('cancels one, or all with what was delivered', async () => {
    const notifier = launch();
    await notifier.schedule('warning:a', NOON, 'text');
    await notifier.schedule('reapply:a', NOON + HOUR, 'text');
    await schedule(notifier, LIMIT);
    await notifier.cancel('reapply:a');
    expect(await notifier.pending()).toEqual([LIMIT]);
    await notifier.cancelAll();
    expect([await notifier.pending(), phone.alarms.size, phone.tray.size]).toEqual([[], 0, 0]);
  });

  it('leaves the ongoing notification out of the list', async () => {
    phone.listed.set('ongoing:session', { identifier: 'ongoing:session', content: { title: 'In the sun' } });
    expect(await launch().pending()).toEqual([]);
  });

  it('passes a failure on, and works again afterwards', async () => {
    const notifier = launch();
    phone.failure = new Error('busy');
    await expect(schedule(notifier, LIMIT)).rejects.toThrow('busy');
    phone.failure = undefined;
    await schedule(notifier, LIMIT);
    expect([phone.alarms.size, phone.categories.size]).toEqual([1, 1]);
    phone.failure = new Error('full');
    await expect(schedule(notifier, LIMIT)).rejects.toThrow('full');
  });

  it('does not count a refusal for want of permission as a failure', async () => {
    const notifier = launch();
    await notifier.schedule('summary:a', NOON, 'text');
    phone.permission = { status: 'denied', granted: false };
    phone.failure = new Error('not authorized');
    await schedule(notifier, LIMIT);
    expect(await notifier.pending()).toEqual([]);
  });

  it.each([
    ['limit:a', true],
    ['summary:a', true],
    ['ongoing:session', false],
  ])('lists %s in the foreground, with banner and sound: %s', async (identifier, loud) => {
    launch();
    expect(await phone.handler.handleNotification({ request: { identifier } })).toEqual({
      shouldShowBanner: loud,
      shouldPlaySound: loud,
      shouldShowList: true,
      shouldSetBadge: false,
    });
  });
});

describe('alarms that the system has dropped', () => {
  const launch = onNewPhone('android');

  async function forceStopped() {
    await schedule(launch(), LIMIT);
    phone.alarms.clear();
    return launch();
  }

  it('are set again at the next launch', async () => {
    const notifier = await forceStopped();
    waitUntil(NOON + MINUTE);
    expect(await notifier.pending()).toEqual([LIMIT]);
    waitUntil(NOON + HOUR);
    expect(phone.deliveries).toEqual([{ id: LIMIT.id, at: NOON + 1_250_000 }]);
  });

  it('are set again on a return to the app, and not at every look', async () => {
    const notifier = await forceStopped();
    await notifier.pending();
    phone.alarms.clear();
    await notifier.pending();
    expect(phone.alarms.size).toBe(0);
    phone.stateListeners.forEach((listener) => listener('active'));
    await notifier.pending();
    expect(phone.alarms.size).toBe(1);
  });

  it('are tried again after a failure', async () => {
    const notifier = await forceStopped();
    phone.failure = new Error('busy');
    await expect(notifier.pending()).rejects.toThrow('busy');
    phone.failure = undefined;
    await notifier.pending();
    expect(phone.alarms.size).toBe(1);
  });

  it('are listed but not sounded once their time has passed', async () => {
    const notifier = await forceStopped();
    waitUntil(NOON + HOUR);
    expect([await notifier.pending(), phone.deliveries]).toEqual([[LIMIT], []]);
  });

  it('stay cancelled when cancelled meanwhile', async () => {
    const notifier = await forceStopped();
    await Promise.all([notifier.pending(), notifier.cancel(LIMIT.id)]);
    expect(phone.alarms.size).toBe(0);
  });
});

describe('Android channels', () => {
  const launch = onNewPhone('android');

  it('make session alerts loud and daily ones ordinary', async () => {
    await schedule(launch(), LIMIT);
    expect(Object.fromEntries(phone.channels)).toMatchObject({
      'session-alerts': {
        importance: library.AndroidImportance.HIGH,
        audioAttributes: { usage: library.AndroidAudioUsage.ALARM },
        enableVibrate: true,
      },
      'daily-alerts': { importance: library.AndroidImportance.DEFAULT },
    });
  });
});
