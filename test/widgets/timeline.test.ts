import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { peakWithin, uvAt } from '../../src/engine/curve';
import { levelOf, shownUv } from '../../src/engine/uvLevel';
import { homeFace, REDRAW_EVERY, standingFace } from '../../src/engine/widgetFace';
import { widgetSource, widgetTimeline } from '../../src/engine/widgetTimeline';
import { DAY, dayAround, HOUR, instantOf, MINUTE } from '../../src/engine/zonedTime';
import { at, situation, steady, week, wiped } from './situations';

const shownAt = (timeline, time) => timeline.findLast((entry) => entry.at <= time);
const readingAt = (time, options = {}) => widgetTimeline(situation({ now: time, ...options }))[0].reading;
const curves = fc
  .array(fc.integer({ min: 0, max: 160 }), { minLength: 49, maxLength: 49 })
  .map((tenths) => tenths.map((uv, hour) => ({ time: at('00:00') + hour * HOUR, uv: uv / 10 })));

describe('the widget timeline', () => {
  const timeline = widgetTimeline(situation({ now: at('09:05') }));

  it("starts now, with the place's own times", () => {
    expect(timeline[0]).toMatchObject({
      at: at('09:05'),
      locked: false,
      reading: {
        place: 'Sydney time',
        uv: 6,
        levelName: 'High',
        peak: 'Peak 12 at 12:00',
        hoursTitle: 'Next hours',
      },
    });
    expect(shownAt(timeline, at('09:15')).reading.hours.map(({ label, uv }) => `${label} ${uv}`)).toEqual([
      '10:00 8',
      '11:00 10',
      '12:00 12',
      '13:00 10',
    ]);
    expect(JSON.parse(JSON.stringify(timeline))).toEqual(timeline);
  });

  it('changes at the very moment that Today does', () => {
    const around = [at('09:15') - 1, at('09:15'), at('15:15'), at('15:15') + 1];
    expect(around.map((time) => shownAt(timeline, time).reading.uv)).toEqual([6, 7, 6, 5]);
  });

  it('agrees with Today on any curve, in any zone', () => {
    const zones = fc.constantFrom('Australia/Sydney', 'Asia/Kathmandu', 'America/St_Johns');
    fc.assert(
      fc.property(curves, zones, (hourly, timezone) => {
        const entries = widgetTimeline(situation({ now: at('00:00'), hourly, timezone }));
        for (let time = at('00:00') + 137; time < at('00:00', 2); time += 13 * MINUTE) {
          const { uv, level, peak } = shownAt(entries, time).reading;
          const { from, to } = dayAround(time, timezone);
          const exact = uvAt(hourly, time);
          expect([uv, level, Number(peak.split(' ')[1])]).toEqual([
            shownUv(exact),
            levelOf(exact).id,
            shownUv(peakWithin(hourly, { from, to: to - 1 }).uv),
          ]);
        }
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  it("shows that hour's value after a day with no update, and no number after eight", () => {
    expect(shownAt(timeline, at('10:00', 1)).reading.uv).toBe(8);
    expect(shownAt(timeline, at('12:00', 6)).reading.uv).toBe(12);
    expect(homeFace(shownAt(timeline, at('09:05', 8)))).toEqual({
      kind: 'empty',
      title: 'No UV data',
      detail: 'Open Noonglass to update',
    });
  });

  it('needs few entries beyond the changes of the number', () => {
    expect(widgetTimeline(situation({ now: at('00:00') })).length).toBeLessThanOrEqual(7 * 26);
  });

  it.each([
    ['before onboarding', wiped()],
    ['with no hours', situation({ hourly: [] })],
    ['after the forecast', situation({ now: at('12:00', 8) })],
    ['before the forecast', situation({ now: at('12:00', -1) })],
  ])('has no number %s', (_, given) => {
    expect(widgetTimeline(given)[0]).toEqual({ at: given.now, locked: false, reading: null });
  });

  it.each([
    [2.5, 3, 'Moderate'],
    [7.5, 8, 'Very high'],
    [19.2, 19, 'Extreme'],
  ])('shows UV %d as %d, %s', (exact, uv, levelName) => {
    expect(readingAt(at('12:00'), { hourly: steady(exact) })).toMatchObject({ uv, levelName });
  });

  it("shows 0 at night, with the next morning's hours", () => {
    const { uv, hoursTitle, hours } = readingAt(at('22:00'));
    expect([uv, hoursTitle, hours[0].label]).toEqual([0, 'Tomorrow', '07:00']);
    expect(readingAt(at('02:00')).hoursTitle).toBe('Next hours');
  });

  it('shows a stated peak that lies between the hours, as Today does', () => {
    const given = situation();
    given.here.forecast.daily = [{ date: '2027-01-12', uvMax: 12.6 }];
    expect(widgetTimeline(given)[0].reading.peak).toBe('Peak 13 today');
  });

  it('gives a polar night no peak time', () => {
    expect(readingAt(at('12:00'), { hourly: steady(0.2) })).toMatchObject({
      uv: 0,
      peak: 'Peak 0 today',
      hours: [],
    });
  });

  it("turns to each day's own peak at local midnight, across a clock change", () => {
    const timezone = 'Europe/Madrid';
    const now = instantOf('2027-10-29', '00:00', timezone);
    const entries = widgetTimeline(
      situation({ now, timezone, hourly: week((hour, day) => (hour === 14 ? day + 1 : 0), now) }),
    );
    const midnight = now + 3 * DAY + HOUR;
    expect(shownAt(entries, midnight - 1).reading.peak).toBe('Peak 3 at 13:00');
    expect(shownAt(entries, midnight).reading.peak).toBe('Peak 4 at 13:00');
  });

  it("follows the phone's dial", () => {
    expect(JSON.stringify(timeline)).not.toMatch(/AM|PM/);
    expect(readingAt(at('09:00'), { uses24h: false }).peak).toBe('Peak 12 at 12 PM');
  });

  it('locks the Home Screen for a free user, and keeps the reading for the Lock Screen', () => {
    const [entry] = widgetTimeline(situation({ pro: false }));
    expect([homeFace(entry).kind, entry.reading.uv]).toEqual(['locked', 12]);
  });
});

describe('a face that stands between redraws', () => {
  const faceAt = (now, options = {}) => standingFace(widgetSource(situation(options)), now);

  it('looks ahead as UV rises, holds as it falls, and says until when', () => {
    expect(faceAt(at('09:05'))).toMatchObject({
      uv: 8,
      levelName: 'Very high',
      until: 'Max to Tue 10:00',
    });
    expect(faceAt(at('15:00', 1))).toMatchObject({ uv: 6, levelName: 'High', until: 'Max to Wed 16:00' });
  });

  it('is never below Today before the next redraw', () => {
    fc.assert(
      fc.property(curves, fc.integer({ min: at('00:00'), max: at('23:00', 1) }), (hourly, now) => {
        const highest = peakWithin(hourly, { from: now, to: now + REDRAW_EVERY });
        expect(faceAt(now, { hourly }).uv).toBeGreaterThanOrEqual(shownUv(highest.uv));
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('vouches for nothing beyond the forecast', () => {
    const hourly = steady(8).slice(0, 13);
    expect(faceAt(at('11:50'), { hourly }).until).toBe('Max to Tue 12:00');
    expect(faceAt(at('12:00'), { hourly }).kind).toBe('empty');
  });
});

it('names no time zone when the phone’s offset equals the place’s', () => {
  const [entry] = widgetTimeline(situation({ name: 'Lisbon', timezone: 'Europe/Lisbon' }));

  expect(entry.reading.place).toBe('Lisbon');
});
