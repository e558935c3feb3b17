import { AccessoryWidgetBackground, Gauge, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  gaugeStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { JSX } from 'react';
import type { DialProps } from './props';

/** The circular Lock Screen widget, which the system colours. See ./props for what a layout can reach. */
export function UvDial(props: Partial<DialProps>): JSX.Element {
  'widget';
  const reading = props.reading;
  const dial = [
    containerBackground('clear', 'widget'),
    accessibilityElement('ignore'),
    accessibilityLabel(props.spoken ?? 'Open Noonglass'),
  ].concat(props.url ? [widgetURL(props.url)] : []);

  // expo-widgets does not draw a Gauge's own labels, so they lie on top of it.
  return (
    <ZStack modifiers={dial}>
      {reading ? (
        <Gauge value={reading.share} modifiers={[gaugeStyle('circularCapacity')]} />
      ) : (
        <AccessoryWidgetBackground />
      )}
      <VStack spacing={reading ? -3 : 0}>
        <Text modifiers={[font({ size: reading ? 23 : 14, design: 'serif', weight: 'semibold' })]}>
          {reading ? reading.uv : 'Open'}
        </Text>
        <Text modifiers={[font({ size: 11, weight: 'semibold' })]}>{reading ? 'UV' : 'for UV'}</Text>
      </VStack>
    </ZStack>
  );
}
