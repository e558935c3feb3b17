// A fit to NCAR's TUV radiative-transfer model. The ozone term has the form of Allaart et al. (2004).

export interface Sky {
  ozoneDu: number;
  heightKm: number;
  /** Aerosol optical depth at 320 nm. */
  aerosolDepth: number;
  /** Fraction of aerosol extinction that is scattering, not absorption. */
  singleScatteringAlbedo: number;
  /** The share of UV that the ground reflects, for tens of kilometres around. */
  groundAlbedo: number;
  sunDistanceAu: number;
}

/** The UV index on level ground under a cloudless sky, with the sun this many degrees high. */
export function clearSkyUv(altitude: number, sky: Sky): number {
  if (altitude <= 0) return 0;
  const { ozoneDu, heightKm, aerosolDepth, singleScatteringAlbedo, groundAlbedo, sunDistanceAu } = sky;
  const mu = Math.sin((altitude * Math.PI) / 180);
  const x = 0.7789 * mu + 0.2211;
  const absorbed = 1 - singleScatteringAlbedo;

  const rayleighTerm = 4.429 * x * Math.exp(-0.9328 / x) * (1 + 0.05152 * heightKm);
  const ozoneTerm = ((1000 * mu) / ozoneDu) ** 1.389 + 374.2 / ozoneDu + 0.3732;
  const aerosolTerm = Math.exp(
    -aerosolDepth * (absorbed * (2.938 - 1.534 * mu) + singleScatteringAlbedo * (0.2488 - 0.05494 * mu)),
  );
  const skyAlbedo = (0.3654 - 0.01857 * heightKm) * Math.exp(aerosolDepth * (0.2243 - 1.912 * absorbed));
  return (rayleighTerm * ozoneTerm * aerosolTerm) / (1 - groundAlbedo * skyAlbedo) / sunDistanceAu ** 2;
}
