import { ramp, weightedMean } from '../../src/engine/clearSky/blend';
import { getSnowCover, getZonalSnowLineKm } from '../../src/engine/clearSky/snow';
import { LEVELS, type Spline } from '../../src/engine/clearSky/spline';
import { fitSpline, type Nearby } from './fitSpline';
import type { GroundCell } from './reference';

const SHIFT_LAYOUT = { latStep: 5, lonStep: 5, lowest: -3, step: 0.1, usual: 0 };
const SHIFTS_KM = Array.from(LEVELS, (_, level) => SHIFT_LAYOUT.lowest + level * SHIFT_LAYOUT.step);

/** Snow is a rise over the cell's own darkest month, which tells it from bright desert. */
const SNOW_RISE = [0.03, 0.18] as const;
/** There are no deserts beyond this latitude, so ground that is bright all year is ice. */
const POLAR_LAT = 55;
const BRIGHTEST_TUNDRA = 0.25;
const SNOWFIELD_BRIGHTNESS = [0.55, 0.76] as const;

// Missing snow costs more than inventing it. The reanalysis barely sees narrow ranges, so it takes wide bare
// highlands, like Tibet, to raise the line. The two shift costs are per km².
const MISSED_SNOW_COST = 3;
const RAISING_COST = 1.5;
const LOWERING_COST = 0.1;

function withSnowCover(cell: GroundCell): GroundCell {
  const bare = Math.min(...cell.months, Math.abs(cell.lat) > POLAR_LAT ? BRIGHTEST_TUNDRA : 1);
  return { ...cell, months: cell.months.map((albedo) => ramp(albedo - bare, ...SNOW_RISE)) };
}

function bestShiftKm(nearby: Nearby<GroundCell>, month: number): number {
  const evidence = nearby
    .map(({ lat, heightKm, months, weight }) => ({
      heightKm,
      weight,
      seen: months[month] ?? 0,
      lineKm: getZonalSnowLineKm(lat, month),
    }))
    // Open water says nothing of the snow on its shores.
    .filter(({ heightKm, seen }) => heightKm > 0 || seen > 0);
  const costs = SHIFTS_KM.map((shiftKm) =>
    evidence.reduce(
      (cost, { heightKm, weight, seen, lineKm }) => {
        const missed = seen - getSnowCover(heightKm, lineKm + shiftKm);
        return cost + weight * missed ** 2 * (missed > 0 ? MISSED_SNOW_COST : 1);
      },
      shiftKm ** 2 * (shiftKm > 0 ? RAISING_COST : LOWERING_COST),
    ),
  );
  return SHIFTS_KM[costs.indexOf(Math.min(...costs))] ?? 0;
}

/** How many km each region's snow line lies above that of its latitude. */
export function fitSnowLineShift(albedo: GroundCell[]): Spline {
  return fitSpline(albedo.map(withSnowCover), SHIFT_LAYOUT, bestShiftKm);
}

/** The share of the ground that is unbroken snow. */
export function fitSnowfield(albedo: GroundCell[]): Spline {
  return fitSpline(albedo, { latStep: 5, lonStep: 10, lowest: 0, step: 0.1 }, (nearby, month) =>
    weightedMean(nearby, ({ months }) => ramp(months[month] ?? 0, ...SNOWFIELD_BRIGHTNESS)),
  );
}
