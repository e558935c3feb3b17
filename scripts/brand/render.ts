// Renders the icons and splash images into assets/brand.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { charcoal, ivory } from '../../src/constants/palettes';
import * as art from './art';

const IMAGES: Record<string, [svg: string, pixels: number]> = {
  icon: [art.icon, 1024],
  mark: [art.icon, 264],
  'adaptive-foreground': [art.adaptiveForeground, 432],
  'adaptive-background': [art.adaptiveBackground, 432],
  'adaptive-monochrome': [art.adaptiveMonochrome, 432],
  notification: [art.notification, 96],
  'splash-light': [art.splash(ivory), 720],
  'splash-dark': [art.splash(charcoal), 720],
  favicon: [art.favicon, 48],
};

for (const [name, [svg, pixels]] of Object.entries(IMAGES)) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels }, font: { loadSystemFonts: false } });
  writeFileSync(join(__dirname, '../../assets/brand', `${name}.png`), image.render().asPng());
}
