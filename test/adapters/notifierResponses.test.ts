import { describe, expect, it } from 'vitest';
import { phone, tap } from './fakeNotifications';
import { NOON, onNewPhone } from './notifierOnFake';

describe('taps on notifications', () => {
  const launch = onNewPhone('android');
  const REAPPLIED = { id: 'reapply:a', action: 'reapplied' };

  function listen() {
    const heard = [];
    return { heard, stop: launch().onResponse((response) => heard.push(response)) };
  }

  async function buttonsOf(id) {
    await launch().schedule(id, NOON, 'text');
    return phone.categories.get(phone.tray.get(id).content.categoryIdentifier) ?? [];
  }

  it('offers Reapplied, which opens the app, on a reapply reminder and not on the limit', async () => {
    expect(await buttonsOf('limit:a')).toEqual([]);
    expect(await buttonsOf('reapply:a')).toMatchObject([
      { buttonTitle: 'Reapplied', options: { opensAppToForeground: true } },
    ]);
  });

  it('reports the press that launched the app once, and takes the reminder down', async () => {
    const [button] = await buttonsOf('reapply:a');
    tap('reapply:a', button.identifier);
    const { heard } = listen();
    expect(heard).toEqual([REAPPLIED]);
    expect(phone.tray.size).toBe(0);

    tap('reapply:a', button.identifier);
    expect(heard).toEqual([REAPPLIED]);
    expect(listen().heard).toEqual([]);
  });

  it('reports a later delivery under the same id', () => {
    const { heard } = listen();
    tap('reapply:a', 'reapplied', 1);
    tap('reapply:a', 'reapplied', 2);
    expect(heard).toEqual([REAPPLIED, REAPPLIED]);
  });

  it('reports a tap on the reminder itself as opening it', () => {
    const { heard } = listen();
    tap('reapply:a');
    expect(heard).toEqual([{ id: 'reapply:a', action: 'open' }]);
  });

  it('reports every tap on the ongoing notification, until told to stop', () => {
    const { heard, stop } = listen();
    tap('ongoing:session');
    tap('ongoing:session');
    stop();
    tap('ongoing:session');
    expect(heard).toEqual(Array(2).fill({ id: 'ongoing:session', action: 'open' }));
  });
});
