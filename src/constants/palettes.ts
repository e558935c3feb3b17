import type { UvLevelId } from '../engine/uvLevel';

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  /** Sunken areas: chips, fields and tracks. */
  well: string;
  /** The tab bar and sheets. */
  sheet: string;
  ink: string;
  inkSoft: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  champagne: string;
  line: string;
  lineStrong: string;
  danger: string;
  dangerWash: string;
  scrim: string;
  shadow: string;
  heroDay: readonly [string, string, string];
  heroNight: readonly [string, string, string];
  onHero: string;
  onHeroSoft: string;
  frost: string;
  frostLine: string;
  sun: string;
  /** Fills for the five UV levels, and the text colour that reads on each. */
  level: Record<UvLevelId, string>;
  onLevel: Record<UvLevelId, string>;
}

const ESPRESSO = '#2A231C';
const CHARCOAL = '#191512';

export const ivory: Palette = {
  scheme: 'light',
  page: '#F8F3EA',
  card: '#FFFFFF',
  well: '#F0E9DD',
  sheet: '#FCF9F3',
  ink: ESPRESSO,
  inkSoft: '#665B4E',
  accent: '#66533B',
  onAccent: '#FFFDF8',
  accentWash: '#EEE3D0',
  champagne: '#BC9C69',
  line: '#E9E1D4',
  lineStrong: '#978873',
  danger: '#A8352A',
  dangerWash: '#FBE9E4',
  scrim: 'rgba(30,23,16,0.55)',
  shadow: 'rgba(52,38,22,0.07)',
  heroDay: ['#4F3F2D', '#6A553C', '#7D6544'],
  heroNight: ['#241E1B', '#372E29', '#4B3F35'],
  onHero: '#FFFDF8',
  onHeroSoft: '#F6EBD8',
  frost: 'rgba(34,25,16,0.26)',
  frostLine: 'rgba(255,246,230,0.26)',
  sun: '#FBE7BC',
  level: { low: '#3B7F4E', moderate: '#EDC13A', high: '#EE8A2F', veryHigh: '#CB3A2F', extreme: '#8247B5' },
  onLevel: { low: '#FFFFFF', moderate: ESPRESSO, high: ESPRESSO, veryHigh: '#FFFFFF', extreme: '#FFFFFF' },
};

export const charcoal: Palette = {
  scheme: 'dark',
  page: CHARCOAL,
  card: '#251F1A',
  well: '#322A23',
  sheet: '#201B17',
  ink: '#F4EDE1',
  inkSoft: '#BDB1A0',
  accent: '#D9C09A',
  onAccent: CHARCOAL,
  accentWash: '#3D3226',
  champagne: '#CDAF7E',
  line: '#372F27',
  lineStrong: '#857763',
  danger: '#F4A093',
  dangerWash: '#41231E',
  scrim: 'rgba(0,0,0,0.65)',
  shadow: 'rgba(0,0,0,0.3)',
  heroDay: ['#30261C', '#4A3A28', '#614C32'],
  heroNight: ['#1C1715', '#2A2320', '#3A302A'],
  onHero: '#FBF5EA',
  onHeroSoft: '#E9DCC6',
  frost: 'rgba(14,10,7,0.3)',
  frostLine: 'rgba(255,246,230,0.18)',
  sun: '#F3DBA8',
  level: { low: '#6FBA84', moderate: '#EFCB57', high: '#F39C4D', veryHigh: '#F2766A', extreme: '#BC90E6' },
  onLevel: { low: CHARCOAL, moderate: CHARCOAL, high: CHARCOAL, veryHigh: CHARCOAL, extreme: CHARCOAL },
};
