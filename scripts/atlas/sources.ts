import { readFileSync } from 'node:fs';
import { distanceKm } from '../../src/engine/distance';
import { keyOf } from '../../src/engine/placeNames/fold';
import { radiusKmOf } from '../../src/engine/placeNames/locality';
import { ISLAND_PROMINENCE, computeProminence } from '../../src/engine/placeNames/scores';
import type { Coordinates } from '../../src/types';
import { ALIASES_FILE, ISLANDS_FILE, TOWNS_FILE } from './paths';

export interface Entry extends Coordinates {
  /** GeoNames' id; null for an island. */
  geoname: number | null;
  name: string;
  otherNames: string[];
  /** GeoNames' codes: `GB`, `GB.ENG` and `GB.ENG.C6`. */
  country: string;
  region: string;
  county: string;
  timezone: string;
  elevationM: number | null;
  radiusKm: number;
  prominence: number;
}

const UNKNOWN_HEIGHT = -9999;
const SECTION_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);
/** Where people name the county or province after a town, more than the region above it. */
const COUNTY_COUNTRIES = new Set(['GB', 'IE', 'ES', 'IT', 'FR', 'GR', 'BE']);

/** These files have no quoting: a quotation mark is part of a name. */
function readTable(file: string): string[][] {
  return readFileSync(file, 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
}

const aliases = new Map(readTable(ALIASES_FILE).map(([subject, ...names]) => [subject, names]));

/** Everyday names that the sources lack, by country or region code, island name or GeoNames id. */
export const aliasesOf = (subject = ''): string[] => aliases.get(subject) ?? [];

function townFrom(row: string[]): Entry {
  const [id, name = '', ascii = '', others = '', lat, lon, , feature = '', country = '', , region, county] =
    row;
  const [people, surveyedHeight, terrainHeight, timezone = ''] = row.slice(14);
  const otherNames = others ? others.split(',') : [];
  const population = Number(people);
  const isSection = SECTION_CODES.has(feature);
  const height = Number(surveyedHeight || terrainHeight);
  return {
    geoname: Number(id),
    name,
    otherNames: [ascii, ...otherNames, ...aliasesOf(id)].filter((other) => other !== name),
    lat: Number(lat),
    lon: Number(lon),
    country,
    region: `${country}.${region}`,
    county: `${country}.${region}.${COUNTY_COUNTRIES.has(country) ? county : ''}`,
    timezone,
    elevationM: height === UNKNOWN_HEIGHT ? null : height,
    radiusKm: isSection ? 0 : radiusKmOf(population),
    prominence: computeProminence({
      population,
      nameCount: otherNames.length,
      isCapital: feature === 'PPLC',
      isSection,
    }),
  };
}

export function readTowns(): Entry[] {
  return readTable(TOWNS_FILE).map(townFrom);
}

function closestTo(spot: Coordinates, towns: Entry[]): Entry {
  return towns.reduce((a, b) => (distanceKm(spot, b) < distanceKm(spot, a) ? b : a));
}

/** Each island stands at its largest town. Where the two share a name, the town serves for both. */
export function withIslands(towns: Entry[]): Entry[] {
  const byId = new Map(towns.map((town) => [town.geoname, town]));
  const islands: Entry[] = [];
  for (const [name = '', lat, lon, code, id] of readTable(ISLANDS_FILE).slice(1)) {
    const spot = { lat: Number(lat), lon: Number(lon) };
    // A few islands name a town that this release of the list does not have.
    const town =
      byId.get(Number(id)) ??
      closestTo(
        spot,
        towns.filter(({ country }) => country === code),
      );
    const prominence = Math.max(town.prominence, ISLAND_PROMINENCE);
    const otherNames = aliasesOf(name);
    if (keyOf(name) === keyOf(town.name)) {
      byId.set(town.geoname, { ...town, prominence, otherNames: [...town.otherNames, ...otherNames] });
    } else {
      islands.push({ ...town, ...spot, geoname: null, name, otherNames, prominence });
    }
  }
  return [...byId.values(), ...islands];
}
