import climate from '../../data/climate.json';
import type { Coordinates, Instant } from '../../types';
import { getAerosolDepth, SINGLE_SCATTERING_ALBEDO } from './aerosol';
import { mix, ramp } from './blend';
import type { Ground } from './ground';
import { getOzoneHoleFactor } from './ozoneHole';
import type { Sky } from './radiation';
import { seasonAt, sunDistanceAu } from './season';
import { getEffectiveSnowCover, getZonalSnowLineKm } from './snow';
import { splineAt } from './spline';

/** Returns one location's climatological inputs to the radiation formula at a time. */
export type SkyModel = (time: Instant) => Sky;

const SNOW_FREE_ALBEDO = 0.05;
/** Snow interrupted by trees, rocks and buildings. */
const SNOW_ALBEDO = 0.65;
/** Continuous snow on an ice sheet, sea ice or tundra. */
const SNOWFIELD_ALBEDO = 0.96;
/** Mean snow cover from which the full snow albedo applies. Below 1, so that UV is biased high. */
const FULL_SNOW_COVER = 0.75;

export function createSkyModel(coordinates: Coordinates, ground: Ground): SkyModel {
  const { lat } = coordinates;
  const { heightKm } = ground;
  const getOzoneDu = splineAt(
    climate.ozone,
    coordinates,
    (meanDu, month) => meanDu * getOzoneHoleFactor(lat, month),
  );
  const getExcessDepth = splineAt(climate.excessAerosol, coordinates);
  const getLandFraction = splineAt(climate.landFraction, coordinates);
  const getSnowfieldFraction = splineAt(climate.snowfield, coordinates);
  const getSnowCover = splineAt(climate.snowLineShift, coordinates, (shiftKm, month) =>
    getEffectiveSnowCover(ground, getZonalSnowLineKm(lat, month) + shiftKm),
  );

  return (time) => {
    const season = seasonAt(time);
    const snowAlbedo = mix(SNOW_ALBEDO, SNOWFIELD_ALBEDO, getSnowfieldFraction(season));
    return {
      ozoneDu: getOzoneDu(season),
      heightKm,
      aerosolDepth: getAerosolDepth({
        lat,
        heightKm,
        landFraction: getLandFraction(season),
        excessDepth: getExcessDepth(season),
      }),
      singleScatteringAlbedo: SINGLE_SCATTERING_ALBEDO,
      groundAlbedo: mix(SNOW_FREE_ALBEDO, snowAlbedo, ramp(getSnowCover(season), 0, FULL_SNOW_COVER)),
      sunDistanceAu: sunDistanceAu(season),
    };
  };
}
