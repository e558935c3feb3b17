// The source terrain has Greenland's bedrock in place of its ice, and nothing south of 85° S.
import { mix, ramp } from '../../src/engine/clearSky/blend';
import { distanceKm } from '../../src/engine/distance';
import { CELLS_PER_DEGREE, ROWS } from '../../src/services/forecast/terrainFormat';
import type { Coordinates } from '../../src/types';
import type { MonthlyCell } from './reference';

const LAST_MAPPED_ROW = (90 + 85) * CELLS_PER_DEGREE - 1;
const SOUTH_POLE_KM = 2.835;
/** Ground that is never darker than this is ice. */
const ICE_ALBEDO = 0.5;
/** Ice that spreads under its own weight rises with the root of the distance from its edge. */
const ICE_KM_PER_ROOT_KM = 0.155;

const nearGreenland = ({ lat, lon }: Coordinates): boolean => lat > 58 && lat < 85 && lon > -75 && lon < -10;
/** Further north and east, the ice is afloat. */
const isIce = ({ lat, lon, months }: MonthlyCell): boolean =>
  lat < 81 && lon < -22 && Math.min(...months) > ICE_ALBEDO;

export function withIceSheets(heightsKm: number[][], albedo: MonthlyCell[]): number[][] {
  const iceFree = albedo.filter((cell) => nearGreenland(cell) && !isIce(cell));

  function greenlandIceKm(spot: Coordinates): number {
    const holdsSpot = ({ lat, lon }: Coordinates): boolean =>
      Math.abs(lat - spot.lat) < 0.5 && Math.abs(lon - spot.lon) < 0.5;
    if (!nearGreenland(spot) || iceFree.some(holdsSpot)) return 0;
    return ICE_KM_PER_ROOT_KM * Math.sqrt(Math.min(...iceFree.map((cell) => distanceKm(spot, cell))));
  }

  return heightsKm.map((cells, row) =>
    cells.map((heightKm, column) => {
      if (row > LAST_MAPPED_ROW) {
        const edgeKm = heightsKm[LAST_MAPPED_ROW]?.[column] ?? 0;
        return mix(edgeKm, SOUTH_POLE_KM, ramp(row, LAST_MAPPED_ROW, ROWS - CELLS_PER_DEGREE));
      }
      const lat = 90 - (row + 0.5) / CELLS_PER_DEGREE;
      return Math.max(heightKm, greenlandIceKm({ lat, lon: (column + 0.5) / CELLS_PER_DEGREE - 180 }));
    }),
  );
}
