import { describe, expect, it } from 'vitest';
import { charcoal, ivory } from '../../src/constants/palettes';
import { lockScreenContent } from '../../src/engine/lockScreen';
import { pause } from '../../src/engine/session';
import { widgetTimeline } from '../../src/engine/widgetTimeline';
import { activityProps, cardProps, dialProps } from '../../src/widgets/ios/props';
import { compiledLayout, nodesOf, textsOf } from './extension';
import { at, later, outing, peaked, situation, steady, wiped } from './situations';

const entry = (given) => widgetTimeline(given)[0];
const morning = situation({ now: at('09:20') });

function expectSound(root) {
  expect(nodesOf(root)).not.toEqual([]);
  for (const { modifiers } of nodesOf(root).filter(({ type }) => type === 'Text')) {
    expect(modifiers.font.size * (modifiers.minimumScaleFactor ?? 1)).toBeGreaterThanOrEqual(11);
    // @expo/ui would apply it twice.
    expect(modifiers).not.toHaveProperty('padding');
  }
}

describe.each([
  ['release', false],
  ['development', true],
])('compiled for %s', (_, isDev) => {
  const [card, dial, activity] = ['UvCard', 'UvDial', 'SessionActivity'].map((name) =>
    compiledLayout(name, isDev),
  );

  describe.each(['systemSmall', 'systemMedium'])('the %s widget', (widgetFamily) => {
    const light = {
      widgetFamily,
      colorScheme: 'light',
      widgetRenderingMode: 'fullColor',
      widgetContentMargins: {},
    };
    const dark = { ...light, colorScheme: 'dark' };
    const tinted = { ...dark, widgetRenderingMode: 'accented' };
    const ios16 = { ...light, widgetContentMargins: undefined };
    const hours = (text) => (widgetFamily === 'systemMedium' ? `|${text}` : '');

    it.each([
      [
        'by day',
        morning,
        `Sydney time|7|UV|High|Peak 12 at 12:00${hours('Next hours|8|10:00|10|11:00|12|12:00|10|13:00')}`,
      ],
      [
        'at night',
        situation({ now: at('22:00') }),
        `Sydney time|0|UV|Low|Peak 12 at 12:00${hours('Tomorrow|2|07:00|4|08:00|6|09:00|8|10:00')}`,
      ],
      [
        'in a polar night',
        situation({ hourly: steady(0) }),
        `Sydney time|0|UV|Low|Peak 0 today${hours('No more UV today')}`,
      ],
      ['for a free user', situation({ pro: false }), 'UV at a glance|Unlock with Noonglass Pro'],
      ['before onboarding', wiped(), 'No UV data|Open Noonglass to update'],
      ['after eight days', situation({ now: at('12:00', 8) }), 'No UV data|Open Noonglass to update'],
    ])('reads right and opens Today %s', (_, given, text) => {
      for (const environment of [light, dark, tinted, ios16]) {
        const root = card(cardProps(entry(given)), environment);
        expect(textsOf(root).join('|')).toBe(text);
        expect(root.modifiers.widgetURL).toBe('noonglass:///');
        expectSound(root);
      }
    });

    it('draws with no props, as the system asks for a placeholder', () => {
      expect(textsOf(card({}, light))).toEqual(['Noonglass', 'Open the app to begin']);
    });

    it('takes the palette of its scheme, and none when tinted', () => {
      const draw = (environment) => card(cardProps(entry(morning)), environment);
      expect(draw(light).modifiers.containerBackground).toBe(ivory.page);
      expect(draw(ios16).modifiers).toMatchObject({ background: ivory.page, padding: { all: 16 } });
      expect(draw(dark).modifiers.containerBackground).toBe(charcoal.page);
      expect(JSON.stringify(draw(dark))).toContain(charcoal.level.high);
      expect(JSON.stringify(draw(tinted).children)).not.toContain('#');
    });

    it('can be heard', () => {
      const spoken = card(cardProps(entry(morning)), light).modifiers.accessibilityLabel;
      expect(spoken).toContain('Sydney time. UV 7, High. Peak 12 at 12:00');
      expect(spoken.includes('11:00, UV 10')).toBe(widgetFamily === 'systemMedium');
    });
  });

  it.each([
    ['for a free user', dialProps(entry({ ...morning, pro: false })), ['7', 'UV'], 7 / 11],
    ['at night', dialProps(entry(situation({ now: at('22:00') }))), ['0', 'UV'], 0],
    ['beyond the top of the scale', dialProps(entry(situation({ hourly: steady(19) }))), ['19', 'UV'], 1],
    ['with no data', dialProps(entry(wiped())), ['Open', 'for UV'], undefined],
    ['as a placeholder', {}, ['Open', 'for UV'], undefined],
  ])('the circular widget %s', (_, props, texts, gauge) => {
    const root = dial(props, { widgetFamily: 'accessoryCircular', widgetRenderingMode: 'vibrant' });
    expect(textsOf(root)).toEqual(texts);
    expect(nodesOf(root).find(({ type }) => type === 'Gauge')?.value).toBe(gauge);
    expect(root.modifiers.widgetURL).toBe(props.url && 'noonglass:///');
    expectSound(root);
  });

  const covered = outing({ spf: 30 });
  const paused = later(covered, at('12:05'), pause);

  // The last update is `given`; the screen is read at `now`, with the app closed in between.
  it.each([
    ['with no sunscreen', outing(), at('12:10'), '10:50|Leave the sun by 12:20', '10:50', 'ProgressView'],
    [
      'with sunscreen',
      covered,
      at('13:00'),
      '252:30|Leave the sun by 17:12|60:00|to reapply',
      '252:30|60:00',
      'ProgressView',
    ],
    [
      'once sunscreen falls due',
      covered,
      at('14:30'),
      '162:30|Leave the sun by 17:12|0:00|to reapply',
      '162:30|0:00',
      'ProgressView',
    ],
    [
      'with sunscreen overdue',
      later(covered, at('14:05')),
      at('14:30'),
      '162:30|Leave the sun by 17:12|Reapply|Due 14:00',
      '162:30|Reapply',
      'drop.fill',
    ],
    [
      'when paused',
      paused,
      at('13:00'),
      'Paused at 12:05|Sun is not being counted|60:00|to reapply',
      'Paused|60:00',
      'pause.fill',
    ],
    [
      'with no burn expected',
      outing({ now: at('16:30'), hourly: peaked }),
      at('17:00'),
      'No burn expected today|Session ends at 04:30',
      'No burn',
      'sun.min.fill',
    ],
    [
      'with a limit beyond 12 hours',
      outing({ now: at('06:00'), hourly: steady(3), spf: 30 }),
      at('07:00'),
      'Under your limit|Session ends at 18:00|60:00|to reapply',
      'Running|60:00',
      'sun.min.fill',
    ],
    [
      'past its limit',
      outing(),
      at('12:40'),
      '0:00|Limit reached at 12:20|Get out of the sun',
      'Limit',
      'exclamationmark.triangle.fill',
    ],
    [
      'past its 12 hours',
      paused,
      at('01:00', 1),
      'Session ended at 00:00|Sun is no longer counted',
      'Ended',
      'stop.fill',
    ],
  ])('the live activity %s', (_, given, now, full, compact, minimal) => {
    const content = lockScreenContent(given);
    const parts = activity(activityProps(content), {
      colorScheme: 'light',
      isStale: now >= content.ending.at,
    });
    const read = (...names) => names.flatMap((name) => textsOf(parts[name], now)).join('|');
    expect(read('banner')).toBe(`Sun session · Sydney time|${full}`);
    expect(read('expandedBottom')).toBe(read('banner'));
    expect(read('bannerSmall')).toContain(full.split('|').slice(0, 3).join('|'));
    expect(read('compactLeading', 'compactTrailing')).toBe(compact);
    expect(parts.minimal.systemName ?? parts.minimal.type).toBe(minimal);
    Object.values(parts).forEach(expectSound);
  });
});

it("keeps an activity's props well within the system's 4 KB", () => {
  const props = activityProps(lockScreenContent(outing({ spf: 30, name: '東'.repeat(200) })));
  expect(Buffer.byteLength(JSON.stringify(JSON.stringify(props)))).toBeLessThan(2048);
});
