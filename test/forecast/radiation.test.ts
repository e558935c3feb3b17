import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clearSkyUv } from '../../src/engine/clearSky/radiation';

const createRangeArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

const skyArbitrary = fc.record({
  ozoneDu: createRangeArbitrary(120, 480),
  heightKm: createRangeArbitrary(-0.4, 7),
  aerosolDepth: createRangeArbitrary(0, 2),
  singleScatteringAlbedo: createRangeArbitrary(0.85, 0.95),
  groundAlbedo: createRangeArbitrary(0, 0.9),
  sunDistanceAu: createRangeArbitrary(0.98, 1.02),
});

function assertForAnySky(assertion) {
  fc.assert(fc.property(createRangeArbitrary(0.1, 85), skyArbitrary, assertion), { seed: 1 });
}

describe('clearSkyUv', () => {
  it.each`
    zenith   | ozoneDu  | heightKm | depth550 | angstrom | singleScatteringAlbedo | groundAlbedo | expectedUv
    ${6.41}  | ${476}   | ${0.236} | ${0.986} | ${1.073} | ${0.964}               | ${0.089}     | ${4.9558}
    ${7.21}  | ${235.3} | ${4.089} | ${0.02}  | ${0.328} | ${0.947}               | ${0.759}     | ${24.562}
    ${21.34} | ${216.4} | ${2.28}  | ${0.93}  | ${1.552} | ${0.855}               | ${0.685}     | ${8.9327}
    ${48.47} | ${472.2} | ${0.427} | ${0.86}  | ${1.721} | ${0.924}               | ${0.467}     | ${1.546}
    ${66.14} | ${197.9} | ${2.375} | ${0.747} | ${1.422} | ${0.972}               | ${0.793}     | ${2.2809}
    ${80.55} | ${209.9} | ${1.138} | ${0.271} | ${1.279} | ${0.973}               | ${0.443}     | ${0.33556}
  `(
    'is within 5% of TUV at a zenith angle of $zenith',
    ({ zenith, depth550, angstrom, expectedUv, ...sky }) => {
      const aerosolDepth = depth550 * (550 / 320) ** angstrom;
      const uv = clearSkyUv(90 - zenith, { ...sky, aerosolDepth, sunDistanceAu: 1 });
      expect(uv / expectedUv).toBeCloseTo(1, 1);
    },
  );

  it('increases with solar altitude', () => {
    assertForAnySky((altitude, sky) => {
      expect(clearSkyUv(altitude + 1, sky)).toBeGreaterThan(clearSkyUv(altitude, sky));
    });
  });

  it.each(['heightKm', 'groundAlbedo'])('increases with %s', (key) => {
    assertForAnySky((altitude, sky) => {
      const uv = clearSkyUv(altitude, { ...sky, [key]: sky[key] + 0.05 });
      expect(uv).toBeGreaterThan(clearSkyUv(altitude, sky));
    });
  });

  it.each(['ozoneDu', 'aerosolDepth', 'sunDistanceAu'])('decreases with %s', (key) => {
    assertForAnySky((altitude, sky) => {
      const uv = clearSkyUv(altitude, { ...sky, [key]: sky[key] + 0.05 });
      expect(uv).toBeLessThan(clearSkyUv(altitude, sky));
    });
  });
});
