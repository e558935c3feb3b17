import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { getSamplePlaces } from '../../scripts/bench/samplePlaces';
import { LONGEST_QUERY, MAX_RESULTS } from '../../src/engine/placeNames/limits';
import { createPlaceSearch } from '../../src/services/places/placeSearch';

const { find } = createPlaceSearch(openAtlasFile);

/** By category: the expected prefix of the first result's "name, region, country", and its queries. */
const EXPECTED_FIRST_RESULTS = {
  'case and accents': {
    'Tromsø,': ['tromso', 'TROMSØ', 'tromsoe'],
    'Łódź,': ['lodz'],
    'São Paulo,': ['  SAO paulo ', 'Sa\u0303o Paulo'],
    'Gießen,': ['giessen'],
    'Kitzbühel,': ['kitzbuehel', 'kitzbuhel'],
    'Istanbul,': ['İSTANBUL', 'ıstanbul'],
  },
  'local and foreign names': {
    'Munich,': ['München', 'Muenchen', 'münc'],
    'Rome, Lazio, Italy': ['Roma'],
    'Genève,': ['geneva', 'genf'],
    'Köln,': ['cologne'],
    'Mumbai,': ['bombay'],
    'Luzern,': ['lucerne'],
    'Donostia / San Sebastián,': ['donostia', 'san sebastian'],
  },
  'initials and aliases': {
    'Los Angeles, California': ['LA', 'L.A.'],
    'New York City,': ['NYC', 'NY'],
    'Washington, District of Columbia': ['DC', 'Washington DC', 'Washington, D.C.'],
    'Kuala Lumpur,': ['KL'],
  },
  'Unicode variants': {
    'Tokyo,': ['Ｔｏｋｙｏ', 'To\u200bkyo', '\u202aTokyo\u202c'],
    'Paris, Texas': ['ｐａｒｉｓ，ＴＸ', 'Paris\u00a0TX', 'Paris\u3000TX'],
    'London, England': ['ﾛﾝﾄﾞﾝ', 'ろんどん'],
    'Seoul,': ['서울'.normalize('NFD')],
    'Winston-Salem,': ['Winston\u2013Salem'],
  },
  'a region or country before the name': {
    'Barcelona, Catalonia': ['spain barcelona', 'spain barc'],
    'Tokyo,': ['日本 東京'],
    'Beijing,': ['中国北京'],
    'Shenzhen,': ['广东省深圳市'],
  },
  'addresses and extra words': {
    'Austin, Texas': ['Austin, TX 78701'],
    'London, England': ['London SW1A 1AA'],
    'Springfield, Illinois': ['Springfield, Sangamon County, Illinois, USA'],
    'Paris, Texas': ['paris in texas'],
    'Kuta, Bali': ['kuta beach bali'],
    'Santa Monica, California': ['santa monica pier'],
  },
  'beaches, coasts and parks': {
    'Waikiki, Hawaii': ['waikiki', 'waikiki beach'],
    'Costa del Sol, Andalusia': ['costa del sol'],
    'Yellowstone, Wyoming': ['yellowstone national park'],
  },
  'other scripts': {
    'Tokyo,': ['東京'],
    'Moscow, Moscow': ['Москва', 'моск'],
    'Busan,': ['부산'],
    'Athens, Attica': ['ΑΘΗΝΑ', 'Αθήνα'],
    'Cairo, Cairo': ['القاهرة', 'القاهره'],
    'Chiang Mai,': ['เชียงใหม่'],
    'Mumbai,': ['मुंबई'],
  },
  'short forms, punctuation and spaces': {
    'Saint-Tropez,': ['st tropez'],
    'St. Louis, Missouri': ['saint louis', 'st. louis', 'stlouis', 'st l'],
    'Sainte-Maxime,': ['ste maxime', 'st maxime'],
    'St Anton am Arlberg,': ['st anton'],
    'Mount Isa,': ['mt isa'],
    'Fort Lauderdale,': ['ft lauderdale'],
    "Coeur d'Alene,": ['coeur dalene', 'Cœur d’Alene'],
    'Aix-en-Provence,': ['aix en provence'],
    'New York City,': ['newyork', 'new york 🌞'],
  },
  'a region or country after the name': {
    'Paris, Texas': ['Paris, TX', 'paris texas', 'paris tex', 'paris, te', 'Paris, Texas, USA', 'paris tx u'],
    'Newcastle, New South Wales': ['newcastle nsw', 'newcastle, australia'],
    'Newcastle upon Tyne,': ['newcastle uk'],
    'Sydney, Nova Scotia': ['sydney ns'],
    'Sydney, New South Wales': ['sydney nsw', 'sydney australia'],
    'Portland, Oregon': ['Portland OR'],
    'San Francisco, California': ['san fran ca'],
    'London, Ontario': ['london on', 'london canada'],
    'Santa Cruz, California': ['santa cruz ca'],
    'Córdoba, Andalusia': ['cordoba spain', 'cordoba españa', 'cordoba, es'],
    'Torquay, England': ['torquay devon'],
    'Lahaina,': ['lahaina maui'],
    'Bondi,': ['bondi sydney'],
  },
  'later words': {
    'Las Vegas, Nevada': ['vegas'],
    'Rio de Janeiro,': ['janeiro'],
    'San Carlos de Bariloche,': ['bariloche'],
  },
  islands: {
    'Bali, Bali, Indonesia': ['bali', 'Бали', 'bali indonesia'],
    'Hawaii Island,': ['hawaii'],
    'Maui, Hawaii': ['maui'],
    'Tenerife, Canary Islands': ['tenerife', 'teneriffa'],
    'Isle of Skye,': ['skye'],
    'Phuket,': ['phuket island'],
  },
  'a region or country alone': {
    'Bangkok,': ['thailand'],
    'Brisbane,': ['queensland'],
    'London, England': ['uk'],
  },
  'one typo': {
    'Barcelona, Catalonia, Spain': ['barcleona', 'abrcelona', 'xarcelona', 'barcelna', 'barcleona spain'],
    'Amsterdam, North Holland': ['msterdam', 'aamsterdam', 'amstred'],
    'Paris, Île-de-France': ['paris frnace'],
    'Moscow, Moscow': ['мсоква'],
  },
  ranking: {
    'Paris, Île-de-France, France': ['paris', 'par'],
    'Cancún,': ['cancun'],
    'Barcelona, Catalonia, Spain': ['barc'],
    'San Diego, California': ['san d'],
    'Victoria, British Columbia': ['victoria'],
    'Mykonos,': ['mykonos'],
    'Byron Bay,': ['byron bay'],
    'Zermatt,': ['zermatt'],
    'Lech, Vorarlberg': ['lech'],
  },
};

describe.each(Object.entries(EXPECTED_FIRST_RESULTS))('%s', (_, results) => {
  const cases = Object.entries(results).flatMap(([label, queries]) => queries.map((query) => [query, label]));
  test.each(cases)('"%s" finds %s', async (query, label) => {
    const [{ name, region, country }] = await find(query);
    expect(`${name}, ${region}, ${country}`.slice(0, label.length)).toBe(label);
  });
});

test('a result has its region, coordinates and time zone', async () => {
  expect((await find('zermatt'))[0]).toEqual({
    key: 'town:2657928',
    name: 'Zermatt',
    region: 'Valais',
    country: 'Switzerland',
    lat: 46.01998,
    lon: 7.74863,
    timezone: 'Europe/Zurich',
  });
});

test('"san" leads with places whose own name starts so', async () => {
  const starts = (await find('san')).slice(0, 5).map(({ name }) => name.slice(0, 3));
  expect(starts).toEqual(Array(5).fill('San'));
});

test('a typo is only corrected when nothing else matches', async () => {
  expect((await find('bali')).map(({ name }) => name)).not.toContain('Bari');
});

test('an island and its town of the same name are one result', async () => {
  expect((await find('mykonos')).filter(({ name }) => name === 'Mykonos')).toHaveLength(1);
});

test.each([
  '',
  'p',
  ' p ',
  'p%',
  '%',
  '%%',
  '_',
  '__',
  '"',
  "'; DROP TABLE places",
  '12345',
  'no such place',
  '🌞',
  '☀️🏖️',
  '™️',
  '\0\ud800',
])('%j matches nothing', async (query) => expect(await find(query)).toEqual([]));

test('an overlong query is refused before the atlas is opened', async () => {
  const open = vi.fn(openAtlasFile);
  await expect(createPlaceSearch(open).find('x'.repeat(LONGEST_QUERY + 1))).rejects.toThrow('at most 100');
  expect(open).not.toHaveBeenCalled();
});

test('a query of the maximum length is accepted', async () => {
  expect(await find('x'.repeat(LONGEST_QUERY))).toEqual([]);
});

test.each([
  ['st louis, mo', 1],
  ['barcleona spain', 2],
])('"%s" runs %d SQL statement(s)', async (query, statementCount) => {
  const atlas = await openAtlasFile();
  const rows = vi.fn(atlas.rows);
  await createPlaceSearch(async () => ({ ...atlas, rows })).find(query);
  expect(rows).toHaveBeenCalledTimes(statementCount);
});

test('random places are found by their name and region', async () => {
  for (const place of await getSamplePlaces(200)) {
    expect(await find(`${place.name}, ${place.region}`)).toContainEqual(place);
  }
});

test('any text gives at most MAX_RESULTS distinct places', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 6 }),
    fc.constantFrom('san', 'st ', ', ', ' us', 'constructor '),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
      const keys = (await find(pieces.join(''))).map(({ key }) => key);
      expect(keys).toEqual([...new Set(keys)].slice(0, MAX_RESULTS));
    }),
    { seed: 1, numRuns: 150 },
  );
});
