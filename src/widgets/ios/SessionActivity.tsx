import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  textCase,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { Span } from '../../types';
import type { ActivityProps } from './props';

/** The session on the Lock Screen and in the Dynamic Island. See ./props for what a layout can reach. */
export function SessionActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  // The stale date is the session's end: the one moment at which the system redraws without the app.
  const isOver = environment.isStale === true;
  const isBurning = isOver && props.ending.isLimit;
  const words = isOver ? props.ending : props;
  const countdown = isOver ? null : props.countdown;
  const reapply = isOver ? null : props.reapply;
  const briefs = {
    counting: { symbol: 'sun.max.fill', word: 'Time left' },
    paused: { symbol: 'pause.fill', word: 'Paused' },
    noBurn: { symbol: 'sun.min.fill', word: 'No burn' },
    underLimit: { symbol: 'sun.min.fill', word: 'Running' },
    limit: { symbol: 'exclamationmark.triangle.fill', word: 'Limit' },
    ended: { symbol: 'stop.fill', word: 'Ended' },
  } as const;
  const brief = briefs[isBurning ? 'limit' : isOver ? 'ended' : props.state];
  const sunInk = isBurning ? colors.danger : colors.ink;
  const reapplyInk = reapply?.overdue ? colors.danger : colors.accent;

  const range = (span: Span) => ({ lower: new Date(span.from), upper: new Date(span.to) });
  const figure = (value: Span | string, size: number, ink: string, side: 'leading' | 'trailing') => {
    const modifiers = [
      font({ size, design: 'serif', weight: 'semibold' }),
      monospacedDigit(),
      foregroundStyle(ink),
      multilineTextAlignment(side),
      lineLimit(1),
      minimumScaleFactor(Math.max(0.6, 11 / size)),
    ];
    return typeof value === 'string' ? (
      <Text modifiers={modifiers}>{value}</Text>
    ) : (
      <Text timerInterval={range(value)} countsDown modifiers={modifiers} />
    );
  };
  const soft = (size: number) => [
    font({ size, weight: 'medium' }),
    foregroundStyle(colors.inkSoft),
    lineLimit(1),
  ];

  const sunSymbol = (
    <Image systemName={brief.symbol} size={13} color={sunInk} modifiers={[accessibilityLabel(brief.word)]} />
  );
  const dropSymbol = (
    <Image systemName="drop.fill" size={12} color={reapplyInk} modifiers={[accessibilityLabel('Reapply')]} />
  );
  // A timer takes all the width that it is offered, which would stretch the island across the screen.
  const slot = (value: Span | string, ink: string, side: 'leading' | 'trailing') => (
    <HStack modifiers={[frame({ width: 50, alignment: side })]}>{figure(value, 14, ink, side)}</HStack>
  );
  const sunChip = (
    <HStack spacing={3}>
      {sunSymbol}
      {slot(countdown ?? brief.word, sunInk, 'leading')}
    </HStack>
  );
  const reapplyChip = reapply && (
    <HStack spacing={3}>
      {slot(reapply.overdue ? 'Reapply' : reapply.countdown, reapplyInk, 'trailing')}
      {dropSymbol}
    </HStack>
  );

  const sunBlock = (scale: number) => (
    <VStack alignment="leading" spacing={2} modifiers={[accessibilityElement('combine')]}>
      {isBurning && figure('0:00', scale * 32, sunInk, 'leading')}
      {figure(countdown ?? words.title, scale * (countdown ? 44 : 22), sunInk, 'leading')}
      <Text modifiers={soft(13)}>{words.detail}</Text>
    </VStack>
  );
  const card = (inset: number) => (
    <VStack alignment="leading" spacing={4} modifiers={[padding({ all: inset })]}>
      <Text modifiers={soft(11).concat([kerning(0.8), textCase('uppercase')])}>{props.heading}</Text>
      <HStack alignment="bottom" spacing={0}>
        {sunBlock(1)}
        <Spacer minLength={8} />
        {reapply && (
          <VStack
            alignment="trailing"
            spacing={2}
            modifiers={[frame({ width: 96, alignment: 'trailing' }), accessibilityElement('combine')]}
          >
            {figure(reapply.overdue ? 'Reapply' : reapply.countdown, 22, reapplyInk, 'trailing')}
            <Text modifiers={soft(13)}>{reapply.overdue ? `Due ${reapply.time}` : 'to reapply'}</Text>
          </VStack>
        )}
      </HStack>
    </VStack>
  );
  const ring = countdown && (
    <ProgressView
      timerInterval={range(countdown)}
      countsDown
      modifiers={[progressViewStyle('circular'), tint(colors.accent)]}
    />
  );
  const ground = activityBackgroundTint(colors.card);

  return {
    banner: <VStack modifiers={[ground]}>{card(18)}</VStack>,
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 6 }), ground]}>
        {sunBlock(0.6)}
        {reapplyChip}
      </VStack>
    ),
    compactLeading: reapply ? sunChip : sunSymbol,
    compactTrailing: reapplyChip ?? slot(countdown ?? brief.word, sunInk, 'trailing'),
    minimal: reapply?.overdue ? dropSymbol : (ring ?? sunSymbol),
    expandedBottom: card(8),
  };
}
