// Fits the model's climate to the monthly reference tables.
import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';
import { weightedMean } from '../../src/engine/clearSky/blend';
import { ORDINARY_AEROSOL, smogShareAbove } from '../../src/engine/clearSky/haze';
import { fitSnowfield, fitSnowLineShift } from './fitSnow';
import { fitSpline } from './fitSpline';
import { withIceSheets } from './iceSheets';
import { onGround, pathArgument, readAlbedo, readHeightsKm, readMonthly } from './reference';

const folder = pathArgument('tsx scripts/forecast/fit.ts <reference data folder>');
const albedo = readAlbedo(folder);
const heightsKm = withIceSheets(readHeightsKm(folder), albedo);
const groundAlbedo = onGround(albedo, heightsKm);

const ozone = fitSpline(
  readMonthly(folder, 'ozone.csv'),
  { latStep: 5, lonStep: 20, lowest: 150, step: 5 },
  (nearby, month) => weightedMean(nearby, ({ months }) => months[month] ?? 0),
);

// Least squares for the sea-level depth that, thinned to each cell's height, gives that cell's depth.
const smog = fitSpline(
  onGround(readMonthly(folder, 'aod550.csv.gz'), heightsKm),
  { latStep: 5, lonStep: 5, lowest: 0, step: 0.02 },
  (nearby, month) =>
    weightedMean(nearby, ({ months, heightKm }) => (months[month] ?? 0) * smogShareAbove(heightKm)) /
      weightedMean(nearby, ({ heightKm }) => smogShareAbove(heightKm) ** 2) -
    ORDINARY_AEROSOL,
);

const climate = {
  ozone,
  smog,
  snowLineShift: fitSnowLineShift(groundAlbedo),
  snowfield: fitSnowfield(groundAlbedo),
};
writeFileSync(
  new URL('../../src/data/climate.json', import.meta.url),
  `${JSON.stringify(climate, null, 2)}\n`,
);
