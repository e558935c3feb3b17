// An hourglass with the noon sun in its upper bulb and dunes in its lower. Drawings are 1024 wide, around 0,0.
import { charcoal, ivory, type Palette } from '../../src/constants/palettes';

/** 'bold' is for the favicon, where rays would blur. */
type Cut = 'fine' | 'bold';

const GLASS = `M-186 -304H186Q208 -304 212 -282C224 -212 214 -160 166 -110C122 -64 34 -44 34 0
  C34 44 122 64 166 110C214 160 224 212 212 282Q208 304 186 304H-186Q-208 304 -212 282
  C-224 212 -214 160 -166 110C-122 64 -34 44 -34 0C-34 -44 -122 -64 -166 -110
  C-214 -160 -224 -212 -212 -282Q-208 -304 -186 -304Z`;
const FAR_DUNE = 'M-230 236C-110 228 -56 160 0 160C56 160 110 214 230 226V310H-230Z';
const NEAR_DUNE = 'M-230 296C-80 296 70 226 230 220V310H-230Z';

const svg = (...layers: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${layers.join('')}</svg>`;
const scaled = (factor: number, layer: string): string => `<g transform="scale(${factor})">${layer}</g>`;
const fade = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;

const bars = (paint: string): string =>
  `<path d="M-222 -342H222M-222 342H222" stroke="${paint}" stroke-width="38" stroke-linecap="round"/>`;

function sun(paint: string, cut: Cut): string {
  const ray = (index: number): string =>
    `<rect x="-8" y="78" width="16" height="32" rx="8" transform="rotate(${index * 30})"/>`;
  const rays = Array.from({ length: 12 }, (_, index) => ray(index)).join('');
  const shape = cut === 'fine' ? `<circle r="62"/>${rays}` : '<circle r="88"/>';
  return `<g fill="${paint}" transform="translate(0 -170)">${shape}</g>`;
}

function hourglass(barColour: string, glassTop: string, cut: Cut): string {
  return `${fade('light', glassTop, ivory.sun)}
    <clipPath id="glass"><path d="${GLASS}"/></clipPath>
    <g clip-path="url(#glass)">
      <rect x="-230" y="-310" width="460" height="620" fill="url(#light)"/>
      <path d="M0 -30V170" stroke="${charcoal.champagne}" stroke-width="12" stroke-linecap="round"/>
      <path d="${FAR_DUNE}" fill="${charcoal.champagne}"/>
      <path d="${NEAR_DUNE}" fill="${ivory.accent}" opacity="0.32"/>
    </g>
    ${sun(ivory.level.high, cut)}${bars(barColour)}`;
}

/** Android tints this itself and reads only its opacity. */
function stencil(): string {
  return `<mask id="holes">
      <path d="${GLASS}" fill="white"/>${sun('black', 'fine')}
      <path d="M0 56V166C50 166 90 214 164 228V258H-164V228C-90 214 -50 166 0 166"
        stroke="black" stroke-width="18" stroke-linejoin="round" stroke-linecap="round"/>
    </mask>
    <path d="${GLASS}" fill="white" mask="url(#holes)"/>${bars('white')}`;
}

function ground(cornerRadius = 0): string {
  return `${fade('ground', ivory.accent, ivory.ink)}
    <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#ground)"/>`;
}

const onDark = (cut: Cut): string => hourglass(charcoal.champagne, ivory.onHero, cut);

/** Keeps the bars' ends inside the 66 of 108 units that every launcher mask shows. */
const ADAPTIVE_SCALE = 0.66;

export const icon = svg(ground(), scaled(1.08, onDark('fine')));
export const adaptiveBackground = svg(ground());
export const adaptiveForeground = svg(scaled(ADAPTIVE_SCALE, onDark('fine')));
export const adaptiveMonochrome = svg(scaled(ADAPTIVE_SCALE, stencil()));
export const notification = svg(scaled(1.3, stencil()));
export const favicon = svg(ground(224), scaled(1.2, onDark('bold')));

export function splash({ scheme, accent, accentWash }: Palette): string {
  return svg(scaled(1.1, scheme === 'light' ? hourglass(accent, accentWash, 'fine') : onDark('fine')));
}
