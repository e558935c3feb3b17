// react-native-android-widget calls these as plain functions, so they can have no hooks.
'use no memo';
import type { JSX } from 'react';
import { type ColorProp, FlexWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';
import type { Palette } from '../../constants/palettes';
import { type HomeFace, type NoticeFace, type ReadingFace, spokenFace } from '../../engine/widgetFace';
import { TODAY_URL } from '../links';

/** From this width in dp a widget has room for the next hours, whichever size it began as. */
const WIDE = 250;
/** Under this height in dp the level moves up beside the number. */
const TALL = 160;

const FONTS = { serif: 'SourceSerif4_600SemiBold', sans: 'Figtree_600SemiBold' };

interface LineProps {
  text: string;
  ink: string;
  size: number;
  font?: keyof typeof FONTS;
  tracking?: number;
  lines?: number;
}

interface PartProps<Face> {
  face: Face;
  palette: Palette;
  size: Pick<WidgetInfo, 'width' | 'height'>;
}

function Line({ text, ink, size, font = 'sans', tracking = 0, lines = 1 }: LineProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      // The widget is a picture of fixed size, out of which larger text would push the lower lines.
      allowFontScaling={false}
      style={{ color: ink as ColorProp, fontSize: size, fontFamily: FONTS[font], letterSpacing: tracking }}
    />
  );
}

function Overline({ text, palette }: { text: string; palette: Palette }): JSX.Element {
  return <Line text={text.toUpperCase()} ink={palette.inkSoft} size={11} tracking={0.8} />;
}

function Notice({ face, palette, size }: PartProps<NoticeFace>): JSX.Element {
  const isTall = size.height >= TALL;
  return (
    <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
      <Overline text="Noonglass" palette={palette} />
      <FlexWidget>
        <Line
          text={face.title}
          ink={palette.ink}
          size={isTall ? 19 : 15}
          font="serif"
          lines={isTall ? 2 : 1}
        />
        <Line text={face.detail} ink={palette.inkSoft} size={12} lines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Reading({ face, palette, size }: PartProps<ReadingFace>): JSX.Element {
  const isTall = size.height >= TALL;
  return (
    <FlexWidget
      style={{
        width: size.width >= WIDE ? 128 : 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
      }}
    >
      <Overline text={`UV · ${face.place}`} palette={palette} />
      <FlexWidget style={isTall ? {} : { flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
        <Line text={String(face.uv)} ink={palette.ink} size={isTall ? 46 : 32} font="serif" />
        <FlexWidget
          style={{
            backgroundColor: palette.level[face.level] as ColorProp,
            borderRadius: 11,
            paddingHorizontal: 9,
            paddingVertical: 3,
          }}
        >
          <Line text={face.levelName} ink={palette.onLevel[face.level]} size={12} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget>
        {face.until !== undefined && <Line text={face.until} ink={palette.ink} size={11} />}
        <Line text={face.peak} ink={palette.inkSoft} size={11} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Hours({ face, palette, size }: PartProps<ReadingFace>): JSX.Element {
  const tallestBar = Math.min(72, size.height - 96);
  const fitting = Math.floor((size.width - 156) / 38);
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
      }}
    >
      <Overline text={face.hoursTitle} palette={palette} />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}>
        {face.hours.slice(0, fitting).map(({ label, uv, level, share }, index) => (
          <FlexWidget key={index} style={{ flex: 1, width: 0, alignItems: 'center', flexGap: 3 }}>
            <Line text={String(uv)} ink={palette.ink} size={15} font="serif" />
            <FlexWidget
              style={{
                width: 18,
                height: 4 + Math.max(0, Math.round(tallestBar * share)),
                borderRadius: 6,
                backgroundColor: palette.level[level] as ColorProp,
              }}
            />
            <Line text={label} ink={palette.inkSoft} size={11} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function HomeWidget({ face, ...look }: PartProps<HomeFace>): JSX.Element {
  const isWide = look.size.width >= WIDE;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={spokenFace(face, isWide)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        padding: Math.min(look.size.width, look.size.height) >= TALL ? 14 : 10,
        borderRadius: 22,
        backgroundColor: look.palette.page as ColorProp,
      }}
    >
      {face.kind === 'reading' ? <Reading face={face} {...look} /> : <Notice face={face} {...look} />}
      {face.kind === 'reading' && isWide && <Hours face={face} {...look} />}
    </FlexWidget>
  );
}
