import { mean } from 'd3-array';
import * as v from 'valibot';
import type { Coordinates, Instant } from '../../src/types';

export const MeasurementSchema = v.object({
  site: v.string(),
  lat: v.number(),
  lon: v.number(),
  time_utc: v.pipe(v.string(), v.isoTimestamp()),
  uv: v.number(),
  clear_day: v.picklist([0, 1]),
});
export type Measurement = v.InferOutput<typeof MeasurementSchema>;

export type UvModel = (time: Instant, coordinates: Coordinates) => Promise<number>;

/** Fractions of 1. `error` and `bias` are NaN for a station without a clear day. */
export interface Score {
  error: number;
  bias: number;
  tooLow: number;
}

export interface ModelScore {
  byStation: Map<string, Score>;
  /** Every station has equal weight. */
  mean: Score;
  worstTooLow: number;
}

const MIN_SCORED_UV = 3;
/** The model is too low when the measurement exceeds it by more than this. */
const TOO_LOW_TOLERANCE = 1;

/** Returns the mean of the `values` that are not NaN, or NaN if there are none. */
function getMean(values: number[]): number {
  return mean(values) ?? NaN;
}

async function scoreStation(getUv: UvModel, rows: Measurement[]): Promise<Score> {
  const relativeErrors: number[] = [];
  let tooLowCount = 0;
  for (const row of rows) {
    const uv = await getUv(Date.parse(row.time_utc), row);
    if (!Number.isFinite(uv)) throw new Error(`The model returned ${uv} for ${row.site} at ${row.time_utc}.`);
    if (row.clear_day === 1) relativeErrors.push(uv / row.uv - 1);
    if (row.uv - uv > TOO_LOW_TOLERANCE) tooLowCount += 1;
  }
  return {
    error: getMean(relativeErrors.map(Math.abs)),
    bias: getMean(relativeErrors),
    tooLow: tooLowCount / rows.length,
  };
}

export async function scoreModel(getUv: UvModel, measurements: Measurement[]): Promise<ModelScore> {
  const rows = measurements.filter(({ uv }) => uv >= MIN_SCORED_UV);
  if (rows.length === 0) throw new Error(`No measurement has uv >= ${MIN_SCORED_UV}.`);

  const byStation = new Map<string, Score>();
  for (const station of new Set(rows.map(({ site }) => site).sort())) {
    const stationRows = rows.filter(({ site }) => site === station);
    byStation.set(station, await scoreStation(getUv, stationRows));
  }
  const getValues = (key: keyof Score): number[] => [...byStation.values()].map((score) => score[key]);
  return {
    byStation,
    mean: {
      error: getMean(getValues('error')),
      bias: getMean(getValues('bias')),
      tooLow: getMean(getValues('tooLow')),
    },
    worstTooLow: Math.max(...getValues('tooLow')),
  };
}
