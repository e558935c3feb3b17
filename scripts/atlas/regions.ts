// Countries, regions and counties: what each is called, and which places it holds.
import { readFileSync } from 'node:fs';
import { type PlaceRange, groupIntoRanges } from './layout';
import { COUNTIES_FILE, REGIONS_FILE } from './paths';
import { getAliases, type Entry } from './sources';

export interface Region extends PlaceRange {
  level: 'country' | 'region' | 'county';
  names: string[];
}

const WIDE_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'ru', 'zh', 'ja', 'ko', 'ar'];
const TITLE =
  /^(?:State|Province|Provincia|Província|Département|Departamento|Region|County|City|Borough|Nomós)(?: (?:of|de la|de|di|du|des|da))? | (?:State|Province|Region|County|District|Department|Prefecture|Governorate|Oblast|Parish|Municipality)$/;

/** Where the Unicode name is not the everyday one. */
const PLAIN_COUNTRY_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
};

const divisionNames = new Map(
  [REGIONS_FILE, COUNTIES_FILE]
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')) as { code: string; name: string }[])
    .map(({ code, name }) => [code, name]),
);

const createDisplayNames = (language: string): Intl.DisplayNames =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' });
const english = createDisplayNames('en');
const wideNamers = WIDE_LANGUAGES.map(createDisplayNames);

export const getCountryName = (code: string): string => PLAIN_COUNTRY_NAMES[code] ?? english.of(code) ?? code;
export const getDivisionName = (code: string): string => divisionNames.get(code) ?? '';
export const getPrimaryLocale = (country: string): Intl.Locale =>
  new Intl.Locale(`und-${country}`).maximize();

function getCountryNames(code: string): string[] {
  const translations = [...wideNamers, createDisplayNames(getPrimaryLocale(code).language)].map(
    (namer) => namer.of(code) ?? '',
  );
  return [getCountryName(code), getCountryName(code).replace('&', 'and'), code, ...translations];
}

function getDivisionNames(code: string): string[] {
  const postalCode = /\.([A-Z]{2,3})$/.exec(code)?.[1] ?? '';
  return [getDivisionName(code), getDivisionName(code).replace(TITLE, ''), postalCode];
}

export function buildRegions(places: Entry[]): Region[] {
  return (['country', 'region', 'county'] as const).flatMap((level) =>
    groupIntoRanges(places, (place) => place[level]).map((run) => {
      const code = run.sample[level];
      const names = level === 'country' ? getCountryNames(code) : getDivisionNames(code);
      return { ...run, level, names: [...new Set([...names, ...getAliases(code)])].filter(Boolean) };
    }),
  );
}
