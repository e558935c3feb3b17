import type { Coordinates } from '../types';

/** Throws a RangeError if `lat` or `lon` is out of range or NaN. */
export function assertCoordinates({ lat, lon }: Coordinates): void {
  if (!(Math.abs(lat) <= 90)) throw new RangeError(`lat must be from -90 to 90; received ${lat}.`);
  if (!(Math.abs(lon) <= 180)) throw new RangeError(`lon must be from -180 to 180; received ${lon}.`);
}
