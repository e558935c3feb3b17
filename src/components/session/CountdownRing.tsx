import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Curve } from '../../engine/curve';
import { SHOWN_MINUTES_CAP } from '../../engine/dose';
import { outlookOf, WARNING_SHARE } from '../../engine/outlook';
import { countdown, isCapped, percent, timeLeft, timeToLimit } from '../../engine/phrases';
import { advance } from '../../engine/session';
import { useSecond } from '../../state/hooks/useApp';
import { usePalette } from '../../state/hooks/usePalette';
import type { Session } from '../../types';
import { Down, layout, Ring, Words } from '../ui';

/** The only part of the screen that is drawn each second. What a screen reader hears moves with `session`. */
export function CountdownRing({ session, curve }: { session: Session; curve: Curve }): ReactNode {
  const { accent, danger, lineStrong } = usePalette();
  const live = advance(session, curve, useSecond());
  const outlook = outlookOf(live, curve);
  const left = outlook.limitAt - live.countedTo;
  const used = live.doseJ / live.limitJ;
  const paused = session.state === 'paused';
  const close = used >= WARNING_SHARE;
  const capped = outlook.burnsToday && isCapped(left);

  return (
    <Ring share={1 - used} colour={paused ? lineStrong : close ? danger : accent}>
      <View accessible role="timer" aria-label={timeLeft(session, outlookOf(session, curve))}>
        <Down aria-hidden gap="hair" style={layout.centred}>
          <Words as="overline" tone={close && !paused ? 'danger' : 'inkSoft'} maxFontSizeMultiplier={1.3}>
            {paused
              ? 'Paused'
              : close
                ? 'Find shade soon'
                : capped
                  ? `Capped at ${SHOWN_MINUTES_CAP}`
                  : 'Time left'}
          </Words>
          {outlook.burnsToday && !capped ? (
            <Words as="dial" style={styles.countdown}>
              {countdown(left)}
            </Words>
          ) : (
            <Words as={capped ? 'display' : 'title'} centred maxFontSizeMultiplier={1.2}>
              {timeToLimit(outlook, live.countedTo)}
            </Words>
          )}
        </Down>
      </View>
      <Words as="strong" tone="inkSoft" testID="dose" maxFontSizeMultiplier={1.3}>
        {percent(used)} of your limit
      </Words>
    </Ring>
  );
}

const styles = StyleSheet.create({ countdown: { marginVertical: -7 } });
