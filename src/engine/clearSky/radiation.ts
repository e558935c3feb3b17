// A fit to NCAR's TUV radiative-transfer model. The ozone term has the form of Allaart et al. (2004).

export interface Sky {
  ozoneDu: number;
  heightKm: number;
  /** Aerosol optical depth at 320 nm. */
  haze: number;
  /** The share of the light stopped by haze that is scattered and not absorbed. */
  hazeAlbedo: number;
  /** The share of UV that the ground reflects, for tens of kilometres around. */
  groundAlbedo: number;
  sunDistanceAu: number;
}

/** The UV index on level ground under a cloudless sky, with the sun this many degrees high. */
export function clearSkyUv(altitude: number, sky: Sky): number {
  if (altitude <= 0) return 0;
  const { ozoneDu, heightKm, haze, hazeAlbedo, groundAlbedo, sunDistanceAu } = sky;
  const mu = Math.sin((altitude * Math.PI) / 180);
  const x = 0.7789 * mu + 0.2211;
  const absorbed = 1 - hazeAlbedo;

  const throughAir = 4.429 * x * Math.exp(-0.9328 / x) * (1 + 0.05152 * heightKm);
  const throughOzone = ((1000 * mu) / ozoneDu) ** 1.389 + 374.2 / ozoneDu + 0.3732;
  const throughHaze = Math.exp(
    -haze * (absorbed * (2.938 - 1.534 * mu) + hazeAlbedo * (0.2488 - 0.05494 * mu)),
  );
  const skyAlbedo = (0.3654 - 0.01857 * heightKm) * Math.exp(haze * (0.2243 - 1.912 * absorbed));
  return (throughAir * throughOzone * throughHaze) / (1 - groundAlbedo * skyAlbedo) / sunDistanceAu ** 2;
}
