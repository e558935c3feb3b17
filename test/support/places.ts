import { distanceKm } from '../../src/engine/distance';

function createPlace(name, lat, lon, timezone) {
  return { key: `key-${name}`, name, region: '', country: '', lat, lon, timezone };
}

export const SYDNEY = createPlace('Sydney', -33.87, 151.21, 'Australia/Sydney');
export const MELBOURNE = createPlace('Melbourne', -37.81, 144.96, 'Australia/Melbourne');
export const AUCKLAND = createPlace('Auckland', -36.85, 174.76, 'Pacific/Auckland');
export const LONDON = createPlace('London', 51.51, -0.13, 'Europe/London');
export const DENVER = createPlace('Denver', 39.74, -104.98, 'America/Denver');
export const MADRID = createPlace('Madrid', 40.42, -3.7, 'Europe/Madrid');
export const TROMSO = createPlace('Tromsø', 69.65, 18.96, 'Europe/Oslo');
export const CUSCO = createPlace('Cusco', -13.52, -71.97, 'America/Lima');

const PLACES = [SYDNEY, MELBOURNE, AUCKLAND, LONDON, DENVER, MADRID, TROMSO, CUSCO];

export function findNearestPlace(coordinates) {
  return PLACES.toSorted((a, b) => distanceKm(a, coordinates) - distanceKm(b, coordinates))[0];
}
