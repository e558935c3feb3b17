import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import plugins from '../../config/widgets.json';
import { charcoal, ivory } from '../../src/constants/palettes';
import { pause } from '../../src/engine/session';
import { REDRAW_EVERY } from '../../src/engine/widgetFace';
import { SECOND } from '../../src/engine/zonedTime';
import { createAndroidSurfaces } from '../../src/services/surfaces/androidSurfaces';
import { at, later, outing, situation, wiped } from './situations';

const { widgets, fonts } = plugins[1][1];
const ID = 'ongoing:session';
const SIZES = { UvSmall: { width: 165, height: 180 }, UvMedium: { width: 340, height: 180 } };

/** What Android holds, which outlives the app's process. */
let android;
let surfaces;

function native(name, effect) {
  return async (...args) => {
    android.calls.push(name);
    if (android.broken === name) throw new Error(name);
    return effect(...args);
  };
}

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: native('read', (key) => android.store[key] ?? null),
  setItemAsync: native('write', (key, value) => (android.store[key] = value)),
  deleteItemAsync: native('remove', (key) => delete android.store[key]),
}));
vi.mock('react-native-android-widget', () => ({
  FlexWidget: 'Flex',
  TextWidget: 'Text',
  registerWidgetTaskHandler: (handler) => (android.handler = handler),
  requestWidgetUpdate: native(
    'draw',
    ({ widgetName, renderWidget }) => (android.drawn[widgetName] = renderWidget(SIZES[widgetName])),
  ),
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: native('permission', () => ({ granted: android.granted })),
  setNotificationChannelAsync: native('channel', (id, channel) => (android.channels[id] = channel)),
  scheduleNotificationAsync: native('post', ({ identifier, content, trigger }) => {
    android[trigger.date ? 'pending' : 'shade'][identifier] = {
      ...content,
      at: trigger.date,
      channel: android.channels[trigger.channelId],
    };
  }),
  cancelScheduledNotificationAsync: native('cancel', (id) => delete android.pending[id]),
  dismissNotificationAsync: native('dismiss', (id) => delete android.shade[id]),
}));

function viewsOf({ type, props }) {
  if (typeof type === 'function') return viewsOf(type(props));
  // The library knows no fragments.
  expect(['Flex', 'Text']).toContain(type);
  return [props, ...[props.children].flat(2).filter(Boolean).flatMap(viewsOf)];
}

const textOf = ({ light }) =>
  viewsOf(light)
    .flatMap(({ text }) => text ?? [])
    .join('|');

/** The system's own update, in a new process with no screen. */
async function redraw(now, widgetInfo = SIZES.UvSmall) {
  vi.setSystemTime(now);
  createAndroidSurfaces();
  const renderWidget = vi.fn();
  await android.handler({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
  return renderWidget.mock.lastCall[0];
}

beforeEach(() => {
  android = { granted: true, store: {}, drawn: {}, channels: {}, pending: {}, shade: {}, calls: [] };
  surfaces = createAndroidSurfaces();
});
afterEach(() => vi.useRealTimers());

it('makes no native call while nothing changes', async () => {
  await surfaces.show(outing());
  android.calls = [];
  await surfaces.show(later(outing(), at('12:01')));
  expect(android.calls).toEqual([]);
});

it("keeps nothing of the user's after all data is deleted", async () => {
  await surfaces.show(outing());
  await surfaces.show(wiped());
  expect([android.store, android.pending, android.shade]).toEqual([{}, {}, {}]);
  expect(Object.values(android.drawn).map(textOf)).toEqual(
    Array(2).fill('NOONGLASS|No UV data|Open Noonglass to update'),
  );
});

it.each(['post', 'write', 'draw'])(
  'carries on past a failure to %s, and then retries only that',
  async (broken) => {
    const tried = () => ['post', 'write', 'draw'].filter((name) => android.calls.includes(name));
    android.broken = broken;
    await expect(surfaces.show(outing())).rejects.toThrow(broken);
    expect(tried()).toHaveLength(3);
    Object.assign(android, { broken: null, calls: [] });
    await surfaces.show(outing());
    expect(tried()).toEqual([broken]);
  },
);

describe('the widgets', () => {
  it('match their configuration', async () => {
    await surfaces.show(situation());
    expect(widgets).toMatchObject(
      Object.keys(android.drawn).map((name) => ({ name, updatePeriodMillis: REDRAW_EVERY })),
    );
    const used = viewsOf(android.drawn.UvMedium.light).flatMap(({ style }) => style?.fontFamily ?? []);
    expect(new Set(used)).toEqual(new Set(fonts.filter(existsSync).map((font) => basename(font, '.ttf'))));
  });

  it('move on while the app is open', async () => {
    await surfaces.show(situation({ now: at('09:20') }));
    await surfaces.show(situation({ now: at('09:30') }));
    expect(textOf(android.drawn.UvSmall)).toContain('9|Very high|Max to Tue 10:30');
  });

  describe.each([
    [{ width: 130, height: 110 }, ''],
    [SIZES.UvSmall, ''],
    [{ width: 250, height: 110 }, '|NEXT HOURS|4|16:00|2|17:00'],
    [SIZES.UvMedium, '|NEXT HOURS|4|16:00|2|17:00|0|18:00|0|19:00'],
  ])('at %o, with the app closed', (size, hours) => {
    it.each([
      [
        'after a day',
        situation(),
        1,
        `UV · SYDNEY TIME|5|Moderate|Max to Wed 16:00|Peak 12 at 12:00${hours}`,
      ],
      ['after eight days', situation(), 8, 'NOONGLASS|No UV data|Open Noonglass to update'],
      ['before onboarding', wiped(), 0, 'NOONGLASS|No UV data|Open Noonglass to update'],
      ['for a free user', situation({ pro: false }), 0, 'NOONGLASS|UV at a glance|Unlock with Noonglass Pro'],
    ])('read right and open Today %s', async (_, given, days, text) => {
      await surfaces.show(given);
      const picture = await redraw(at('15:20', days), size);
      expect(textOf(picture)).toBe(text);
      for (const { scheme, page } of [ivory, charcoal]) {
        expect(viewsOf(picture[scheme])[0]).toMatchObject({
          clickAction: 'OPEN_URI',
          clickActionData: { uri: 'noonglass:///' },
          accessibilityLabel: expect.stringContaining(text.split('|')[2]),
          style: { backgroundColor: page },
        });
      }
    });
  });

  it('drop their number when the store cannot be read', async () => {
    await surfaces.show(situation());
    android.broken = 'read';
    expect(textOf(await redraw(at('13:00')))).toContain('No UV data');
  });
});

describe('the ongoing notification', () => {
  it('is silent, stays put, and gives clock times', async () => {
    await surfaces.show(outing({ spf: 30 }));
    expect(android.shade[ID]).toMatchObject({
      title: 'Sun limit at 17:12',
      body: 'Be in the shade from then on. Sunscreen due at 14:00.',
      sticky: true,
      autoDismiss: false,
      sound: false,
      channel: { sound: null, enableVibrate: false, lockscreenVisibility: 1 },
    });
  });

  it('gives way after the limit to one that can be swiped, unless the session is paused', async () => {
    await surfaces.show(outing());
    expect(android.pending[ID]).toMatchObject({
      title: 'Limit reached at 12:20',
      at: at('12:21') + 50 * SECOND,
      sound: false,
    });
    expect(android.pending[ID].sticky).toBeUndefined();
    await surfaces.show(later(outing(), at('12:05'), pause));
    expect([android.shade[ID].title, android.pending[ID].title]).toEqual([
      'Paused at 12:05',
      'Session ended at 00:00',
    ]);
  });

  it('is cleared by a launch that finds the session over', async () => {
    await surfaces.show(outing());
    await createAndroidSurfaces().show(situation({ now: at('12:40') }));
    expect([android.shade, android.pending]).toEqual([{}, {}]);
  });

  it('appears once permission is given', async () => {
    android.granted = false;
    await surfaces.show(outing());
    expect(android.shade).toEqual({});
    android.granted = true;
    await surfaces.show(outing());
    expect(android.shade[ID].title).toBe('Sun limit at 12:20');
  });
});
