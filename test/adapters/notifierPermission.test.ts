import { describe, expect, it } from 'vitest';
import { library, phone } from './fakeNotifications';
import { onNewPhone } from './notifierOnFake';

describe('notification permission on Android', () => {
  const launch = onNewPhone('android');
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  const UNASKED_OR_REFUSED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
  const { NONE, LOW, DEFAULT, HIGH } = library.AndroidImportance;

  it.each([
    ['allowed', 'granted', GRANTED],
    ['never asked on Android 13', 'unasked', UNASKED_OR_REFUSED_ONCE],
    [
      'refused for good, or off on Android 12',
      'denied',
      { status: 'denied', granted: false, canAskAgain: false },
    ],
    ['held but switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('%s is %s', async (_, expected, answer) => {
    phone.permission = answer;
    expect(await launch().permission()).toBe(expected);
  });

  it('has its channels before the prompt', async () => {
    Object.assign(phone, { permission: UNASKED_OR_REFUSED_ONCE, afterPrompt: GRANTED });
    expect(await launch().requestPermission()).toBe('granted');
    expect(phone.channelsAtPrompt).toEqual(['session-alerts', 'daily-alerts']);
  });

  it('stays denied after one refusal, across restarts, until it is allowed in Settings', async () => {
    phone.permission = UNASKED_OR_REFUSED_ONCE;
    expect(await launch().requestPermission()).toBe('denied');
    expect(await launch().permission()).toBe('denied');
    phone.permission = GRANTED;
    expect(await launch().permission()).toBe('granted');
  });

  it.each([
    ['session-alerts', { importance: NONE, sound: 'default' }, 'denied'],
    ['session-alerts', { importance: LOW, sound: 'default' }, 'denied'],
    ['session-alerts', { importance: HIGH, sound: null, enableVibrate: false }, 'denied'],
    ['session-alerts', { importance: DEFAULT, sound: null, enableVibrate: true }, 'granted'],
    ['daily-alerts', { importance: NONE }, 'granted'],
  ])('with %s set to %j is %s', async (id, channel, expected) => {
    phone.channels.set(id, channel);
    expect(await launch().requestPermission()).toBe(expected);
  });
});

describe('notification permission on iOS', () => {
  const launch = onNewPhone('ios');

  it.each([
    ['undetermined', {}, 'unasked'],
    ['denied', { allowsSound: true }, 'denied'],
    ['granted', { allowsSound: true, allowsDisplayOnLockScreen: false }, 'granted'],
    ['granted', { allowsSound: false, allowsDisplayOnLockScreen: true }, 'granted'],
    ['granted', { allowsSound: false, allowsDisplayOnLockScreen: false }, 'denied'],
  ])('%s with %j is %s', async (status, ios, expected) => {
    phone.permission = { status, ios };
    expect(await launch().permission()).toBe(expected);
  });

  it('gives the answer to the prompt, and makes no channel', async () => {
    Object.assign(phone, { permission: { status: 'undetermined' }, afterPrompt: phone.permission });
    expect(await launch().requestPermission()).toBe('granted');
    expect(phone.channelsAtPrompt).toEqual([]);
  });
});
