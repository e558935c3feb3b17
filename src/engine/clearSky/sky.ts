import climate from '../../data/climate.json';
import type { Coordinates, Instant } from '../../types';
import { mix, ramp } from './blend';
import type { Ground } from './ground';
import { HAZE_ALBEDO, hazeAbove } from './haze';
import type { Sky } from './radiation';
import { seasonAt, sunDistanceAu } from './season';
import { snowCoverOf, zonalSnowLineKm } from './snow';
import { splineAt } from './spline';

const BARE_ALBEDO = 0.05;
/** Snow among trees, rocks and roofs. */
const SNOW_ALBEDO = 0.65;
/** Unbroken snow on an ice sheet, sea ice or tundra. */
const SNOWFIELD_ALBEDO = 0.96;
/** Ground that is white on this share of days is taken to be white today. */
const USUALLY_WHITE = 0.75;

/** The typical cloudless sky over a place, at any time of year. */
export function skyOver(where: Coordinates, ground: Ground): (at: Instant) => Sky {
  const ozone = splineAt(climate.ozone, where);
  const smog = splineAt(climate.smog, where);
  const snowfield = splineAt(climate.snowfield, where);
  const snowCover = splineAt(climate.snowLineShift, where, (shiftKm, month) =>
    snowCoverOf(ground, zonalSnowLineKm(where.lat, month) + shiftKm),
  );

  return (at) => {
    const season = seasonAt(at);
    const snowAlbedo = mix(SNOW_ALBEDO, SNOWFIELD_ALBEDO, snowfield(season));
    return {
      ozoneDu: ozone(season),
      heightKm: ground.heightKm,
      haze: hazeAbove(where.lat, ground.heightKm, smog(season)),
      hazeAlbedo: HAZE_ALBEDO,
      groundAlbedo: mix(BARE_ALBEDO, snowAlbedo, ramp(snowCover(season), 0, USUALLY_WHITE)),
      sunDistanceAu: sunDistanceAu(season),
    };
  };
}
