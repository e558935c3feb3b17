// Countries, regions and counties: what each is called, and which places it holds.
import { readFileSync } from 'node:fs';
import { type Run, runsOf } from './layout';
import { COUNTIES_FILE, REGIONS_FILE } from './paths';
import { aliasesOf, type Entry } from './sources';

export interface Region extends Run {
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

const namerIn = (language: string): Intl.DisplayNames =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' });
const english = namerIn('en');
const wideNamers = WIDE_LANGUAGES.map(namerIn);

export const countryName = (code: string): string => PLAIN_COUNTRY_NAMES[code] ?? english.of(code) ?? code;
export const divisionName = (code: string): string => divisionNames.get(code) ?? '';
export const mainLocaleOf = (country: string): Intl.Locale => new Intl.Locale(`und-${country}`).maximize();

function namesOfCountry(code: string): string[] {
  const translations = [...wideNamers, namerIn(mainLocaleOf(code).language)].map(
    (namer) => namer.of(code) ?? '',
  );
  return [countryName(code), countryName(code).replace('&', 'and'), code, ...translations];
}

function namesOfDivision(code: string): string[] {
  const postalCode = /\.([A-Z]{2,3})$/.exec(code)?.[1] ?? '';
  return [divisionName(code), divisionName(code).replace(TITLE, ''), postalCode];
}

export function regionsOf(places: Entry[]): Region[] {
  return (['country', 'region', 'county'] as const).flatMap((level) =>
    runsOf(places, (place) => place[level]).map((run) => {
      const code = run.sample[level];
      const names = level === 'country' ? namesOfCountry(code) : namesOfDivision(code);
      return { ...run, level, names: [...new Set([...names, ...aliasesOf(code)])].filter(Boolean) };
    }),
  );
}
