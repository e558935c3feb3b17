// An iOS layout is compiled to a string and run by the widget extension, where only its own body and the names
// that @expo/ui exports exist. So colours, links and words all reach it as props. A widget's props are stored
// as a property list, which has no null, and they are `{}` while the system draws a placeholder.
import { charcoal, ivory, type Palette } from '../../constants/palettes';
import type { LockScreenContent } from '../../engine/lockScreen';
import { UV_LEVELS } from '../../engine/uvLevel';
import { type HomeFace, homeFace, spokenFace, spokenUv } from '../../engine/widgetFace';
import type { WidgetEntry } from '../../engine/widgetTimeline';
import { TODAY_URL } from '../links';

type CardColors = Pick<Palette, 'page' | 'ink' | 'inkSoft' | 'accent' | 'level' | 'onLevel'>;

export interface CardProps {
  face: HomeFace;
  spoken: { small: string; medium: string };
  colors: Record<Palette['scheme'], CardColors>;
  url: string;
}

export interface DialProps {
  /** `share` is the way round the dial, which is full at Extreme. */
  reading?: { uv: number; share: number };
  spoken: string;
  url: string;
}

export interface ActivityProps extends LockScreenContent {
  colors: Pick<Palette, 'card' | 'ink' | 'inkSoft' | 'accent' | 'danger'>;
}

function cardColors({ page, ink, inkSoft, accent, level, onLevel }: Palette): CardColors {
  return { page, ink, inkSoft, accent, level, onLevel };
}

export function cardProps(entry: WidgetEntry): CardProps {
  const face = homeFace(entry);
  return {
    face,
    spoken: { small: spokenFace(face, false), medium: spokenFace(face, true) },
    colors: { light: cardColors(ivory), dark: cardColors(charcoal) },
    url: TODAY_URL,
  };
}

export function dialProps(entry: WidgetEntry): DialProps {
  if (!entry.reading) return { spoken: spokenFace(homeFace(entry), false), url: TODAY_URL };
  const { uv } = entry.reading;
  const share = Math.min(1, uv / UV_LEVELS[4].from);
  return { reading: { uv, share }, spoken: spokenUv(entry.reading), url: TODAY_URL };
}

/** Always the dark palette: the Dynamic Island is black, and an always-on screen darkens the banner. */
export function activityProps(content: LockScreenContent): ActivityProps {
  const { card, ink, inkSoft, accent, danger } = charcoal;
  return { ...content, colors: { card, ink, inkSoft, accent, danger } };
}
