import { describe, expect, it } from 'vitest';
import { scoreModel } from '../../scripts/forecast/scoring';

const getConstantUv = async () => 6;

function createMeasurement(overrides) {
  return { site: 'A', lat: 0, lon: 0, time_utc: '2027-01-10T12:00:00Z', uv: 6, clear_day: 1, ...overrides };
}

const scoreRows = (...rows) => scoreModel(getConstantUv, rows.map(createMeasurement));

describe('scoreModel for a model that always returns 6', () => {
  it('averages the absolute error relative to the measurement', async () => {
    const { mean } = await scoreRows({ uv: 4 }, { uv: 8 });
    expect(mean.error).toBeCloseTo((2 / 4 + 2 / 8) / 2);
  });

  it('keeps the sign of the error in the bias', async () => {
    const { mean } = await scoreRows({ uv: 8 });
    expect(mean.bias).toBeCloseTo(-0.25);
  });

  it('excludes measurements below UV 3', async () => {
    const { mean } = await scoreRows({ uv: 2.9 }, { uv: 3 });
    expect(mean.error).toBe(1);
  });

  it('excludes cloudy rows from the error', async () => {
    const { mean } = await scoreRows({ uv: 6 }, { uv: 3, clear_day: 0 });
    expect(mean.error).toBe(0);
  });

  it('excludes a station without clear days from the error', async () => {
    const { mean } = await scoreRows({ uv: 4 }, { site: 'B', clear_day: 0 });
    expect(mean.error).toBe(0.5);
  });

  it('counts a row as too low only beyond a difference of 1', async () => {
    const { mean } = await scoreRows({ uv: 7 }, { uv: 7.1 });
    expect(mean.tooLow).toBe(0.5);
  });

  it('includes cloudy rows in the too-low fraction', async () => {
    const { mean } = await scoreRows({ uv: 8, clear_day: 0 });
    expect(mean.tooLow).toBe(1);
  });

  it('weights stations equally, regardless of row count', async () => {
    const { mean } = await scoreRows({ uv: 6 }, { uv: 6 }, { site: 'B', uv: 3 });
    expect(mean.error).toBe(0.5);
  });

  it('reports the highest too-low fraction of any station', async () => {
    const { worstTooLow } = await scoreRows({ uv: 6 }, { site: 'B', uv: 8 });
    expect(worstTooLow).toBe(1);
  });

  it('rejects input without a scorable row', async () => {
    await expect(scoreRows({ uv: 1 })).rejects.toThrow('No measurement has uv >= 3.');
  });
});

describe('scoreModel for a model that returns NaN', () => {
  it('rejects instead of skipping the row', async () => {
    await expect(scoreModel(async () => NaN, [createMeasurement()])).rejects.toThrow('returned NaN');
  });
});
