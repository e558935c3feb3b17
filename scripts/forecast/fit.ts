// Fits the model's climatology to the monthly reference tables and writes src/data/climate.json.
import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';
import { BACKGROUND_DEPTH_550, getExcessFractionAbove } from '../../src/engine/clearSky/aerosol';
import { weightedMean } from '../../src/engine/clearSky/blend';
import { getDataDirectory } from './dataDirectory';
import { fitSnowfield, fitSnowLineShift } from './fitSnow';
import { fitSpline } from './fitSpline';
import { withIceSheets } from './iceSheets';
import { DATA_FILES, onGround, readAlbedo, readHeightsKm, readMonthly } from './reference';

const dataDirectory = getDataDirectory(Object.values(DATA_FILES));
const albedo = readAlbedo(dataDirectory);
const heightsKm = withIceSheets(readHeightsKm(dataDirectory), albedo);
const groundCells = onGround(albedo, heightsKm);

const ozone = fitSpline(
  readMonthly(dataDirectory, DATA_FILES.ozone),
  { latStep: 5, lonStep: 20, lowest: 150, step: 5 },
  (nearby, month) => weightedMean(nearby, ({ months }) => months[month] ?? 0),
);

// Least squares for the sea-level depth that, scaled to each cell's elevation, gives that cell's depth.
const excessAerosol = fitSpline(
  onGround(readMonthly(dataDirectory, DATA_FILES.aerosol), heightsKm),
  { latStep: 5, lonStep: 5, lowest: 0, step: 0.02 },
  (nearby, month) =>
    weightedMean(nearby, ({ months, heightKm }) => (months[month] ?? 0) * getExcessFractionAbove(heightKm)) /
      weightedMean(nearby, ({ heightKm }) => getExcessFractionAbove(heightKm) ** 2) -
    BACKGROUND_DEPTH_550,
);

const landFraction = fitSpline(groundCells, { latStep: 10, lonStep: 10, lowest: 0, step: 0.05 }, (nearby) =>
  weightedMean(nearby, ({ heightKm }) => (heightKm > 0 ? 1 : 0)),
);

const climate = {
  ozone,
  excessAerosol,
  landFraction,
  snowLineShift: fitSnowLineShift(groundCells),
  snowfield: fitSnowfield(groundCells),
};
writeFileSync(
  new URL('../../src/data/climate.json', import.meta.url),
  `${JSON.stringify(climate, null, 2)}\n`,
);
