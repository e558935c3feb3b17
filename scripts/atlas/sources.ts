import { readFileSync } from 'node:fs';
import { estimateRadiusKm } from '../../src/engine/placeNames/locality';
import { computeProminence } from '../../src/engine/placeNames/scores';
import type { Coordinates } from '../../src/types';
import { ALIASES_FILE, TOWNS_FILE } from './paths';

export interface Entry extends Coordinates {
  /** GeoNames' id; null for an island or other destination. */
  geoname: number | null;
  name: string;
  alternateNames: string[];
  aliases: string[];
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
/** Zones that are outdated or wrong in this release of GeoNames, by region code or GeoNames id. */
const ZONE_CORRECTIONS = new Map<string | undefined, string>([
  ['CL.02', 'America/Coyhaique'], // Aysén
  ['CN.08', 'Asia/Shanghai'], // Heilongjiang
  ['CN.30', 'Asia/Shanghai'], // Guangdong
  ['MN.09', 'Asia/Ulaanbaatar'], // Zavkhan
  ['MN.10', 'Asia/Ulaanbaatar'], // Govi-Altai
  ['146839', 'Asia/Nicosia'], // Akrotiri
  ['6317136', 'America/Noronha'], // Fernando de Noronha
]);

/** These files have no quoting: a quotation mark is part of a name. */
export function readTable(file: string): string[][] {
  return readFileSync(file, 'utf8')
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
}

const aliases = new Map(readTable(ALIASES_FILE).map(([subject, ...names]) => [subject, names]));

/** Everyday names that the sources lack, by country or region code, destination name or GeoNames id. */
export const getAliases = (subject = ''): string[] => aliases.get(subject) ?? [];

function parseTown(row: string[]): Entry {
  const [id, name = '', ascii = '', others = '', lat, lon, , feature = '', country = '', , region, county] =
    row;
  const [people, surveyedHeight, terrainHeight, timezone = ''] = row.slice(14);
  const alternateNames = others ? others.split(',') : [];
  const population = Number(people);
  const isSection = SECTION_CODES.has(feature);
  const height = Number(surveyedHeight || terrainHeight);
  return {
    geoname: Number(id),
    name,
    alternateNames: [ascii, ...alternateNames].filter((other) => other !== name),
    aliases: getAliases(id),
    lat: Number(lat),
    lon: Number(lon),
    country,
    region: `${country}.${region}`,
    county: `${country}.${region}.${COUNTY_COUNTRIES.has(country) ? county : ''}`,
    timezone: ZONE_CORRECTIONS.get(id) ?? ZONE_CORRECTIONS.get(`${country}.${region}`) ?? timezone,
    elevationM: height === UNKNOWN_HEIGHT ? null : height,
    radiusKm: isSection ? 0 : estimateRadiusKm(population),
    prominence: computeProminence({
      population,
      nameCount: alternateNames.length,
      isCapital: feature === 'PPLC',
      isSection,
    }),
  };
}

export function readTowns(): Entry[] {
  return readTable(TOWNS_FILE).map(parseTown);
}
