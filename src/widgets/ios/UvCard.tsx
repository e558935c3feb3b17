import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  textCase,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { CardProps } from './props';

/** The small and medium Home Screen widgets. See ./props for what a layout can reach. */
export function UvCard(props: Partial<CardProps>, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const face = props.face ?? { kind: 'empty', title: 'Noonglass', detail: 'Open the app to begin' };
  const isMedium = environment.widgetFamily === 'systemMedium';
  const scheme = props.colors?.[environment.colorScheme ?? 'light'];
  // A tinted widget keeps only opacity, so text on a solid fill would vanish.
  const colors = environment.widgetRenderingMode === 'fullColor' ? scheme : undefined;
  const page = scheme?.page ?? 'clear';
  const ink = foregroundStyle(colors?.ink ?? 'primary');
  const inkSoft = foregroundStyle(colors?.inkSoft ?? 'secondary');
  const serif = (size: number) => font({ size, design: 'serif', weight: 'semibold' });
  const sans = (size: number) => font({ size, weight: 'semibold' });
  const overline = [sans(11), kerning(0.8), textCase('uppercase'), inkSoft, lineLimit(1)];
  // iOS 16 has neither content margins nor container backgrounds.
  const hasContainer = environment.widgetContentMargins !== undefined;
  const card = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    padding({ all: hasContainer ? 0 : 16 }),
    hasContainer ? containerBackground(page, 'widget') : background(page),
    accessibilityElement('ignore'),
    accessibilityLabel(props.spoken?.[isMedium ? 'medium' : 'small'] ?? 'Open Noonglass'),
  ].concat(props.url ? [widgetURL(props.url)] : []);

  if (face.kind !== 'reading') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={card}>
        <Image systemName={face.kind === 'locked' ? 'lock' : 'sun.max'} size={20} color={colors?.accent} />
        <Spacer minLength={0} />
        <Text modifiers={[serif(19), ink, lineLimit(2)]}>{face.title}</Text>
        <Text modifiers={[sans(12), inkSoft, lineLimit(2)]}>{face.detail}</Text>
      </VStack>
    );
  }

  const badge = colors?.level[face.level] ?? ({ type: 'hierarchical', style: 'quaternary' } as const);
  return (
    <HStack spacing={8} modifiers={card}>
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: isMedium ? 118 : Infinity, alignment: 'leading' })]}
      >
        <Text modifiers={overline}>{face.place}</Text>
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={4}>
          <Text modifiers={[serif(50), ink, lineLimit(1), minimumScaleFactor(0.7)]}>{face.uv}</Text>
          <Text modifiers={overline}>UV</Text>
        </HStack>
        {/* @expo/ui applies a Text's modifiers twice, so padding and fills go on a stack. */}
        <HStack modifiers={[padding({ horizontal: 9, vertical: 3 }), background(badge, shapes.capsule())]}>
          <Text modifiers={[sans(12), foregroundStyle(colors?.onLevel[face.level] ?? 'primary')]}>
            {face.levelName}
          </Text>
        </HStack>
        <Spacer minLength={4} />
        <Text modifiers={[sans(12), inkSoft, lineLimit(1), minimumScaleFactor(0.92)]}>{face.peak}</Text>
      </VStack>
      {isMedium && (
        <VStack
          alignment="trailing"
          spacing={0}
          modifiers={[frame({ maxWidth: Infinity, alignment: 'trailing' })]}
        >
          <Text modifiers={overline}>{face.hoursTitle}</Text>
          <Spacer minLength={0} />
          <HStack alignment="bottom" spacing={0}>
            {face.hours.map((hour, index) => (
              <VStack key={index} spacing={4} modifiers={[frame({ maxWidth: Infinity })]}>
                <Text modifiers={[serif(15), ink]}>{hour.uv}</Text>
                <RoundedRectangle
                  cornerRadius={6}
                  modifiers={[
                    frame({ width: 18, height: 4 + 48 * hour.share }),
                    foregroundStyle(colors?.level[hour.level] ?? 'secondary'),
                  ]}
                />
                <Text modifiers={[font({ size: 11 }), inkSoft, lineLimit(1)]}>{hour.label}</Text>
              </VStack>
            ))}
          </HStack>
        </VStack>
      )}
    </HStack>
  );
}
