import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import { skinName } from '../../data/skinTypes';
import { dateOf, doseOn, shareOfBurn } from '../../engine/daysSun';
import { WARNING_SHARE } from '../../engine/outlook';
import { duration, MODE_NAMES, percent, spfName, timeRange } from '../../engine/phrases';
import { cutOffAt, timeInSun } from '../../engine/session';
import { daySpan, formatDate, formatTime, localDate } from '../../engine/zonedTime';
import { useApp, useClockFace, useNow } from '../../state/hooks/useApp';
import { deleteSession } from '../../state/sessions';
import type { Session } from '../../types';
import {
  Action,
  Aside,
  Callout,
  Down,
  FrostTiles,
  Glyph,
  layout,
  leave,
  Page,
  PlainRow,
  PressRow,
  RowPanel,
  toToday,
  Words,
} from '../ui';
import { DayTotal } from './DayTotal';

/** `around` holds the sessions of the same day. `past` means that History opened the summary. */
export function Summary({
  session,
  around,
  past,
}: {
  session: Session;
  around: Session[];
  past: boolean;
}): ReactNode {
  const app = useApp();
  const face = useClockFace(session.timezone);
  const date = dateOf(session);
  const isToday = date === localDate(useNow(), session.timezone);
  const share = shareOfBurn(doseOn(daySpan(date, session.timezone), around), session.skinType);
  const completed = session.state === 'completed';
  const endTime = formatTime(session.countedTo, face);
  const ended =
    session.countedTo === cutOffAt(session)
      ? 'It ended by itself after 12 hours.'
      : `You ended it at ${endTime}.`;
  const enough = share >= WARNING_SHARE;

  function remove(): void {
    leave();
    void deleteSession(app, session);
  }

  return (
    <Page
      gap="item"
      hero={
        <>
          <Down gap="tight" style={[layout.centred, styles.head]}>
            <Glyph
              name={completed ? 'umbrella-outline' : 'checkmark-circle-outline'}
              size={40}
              tone="onHero"
            />
            <Words as="overline" tone="onHeroSoft">
              Session summary
            </Words>
            <Words as="display" tone="onHero" centred role="heading">
              {completed ? 'Limit reached' : 'Session ended'}
            </Words>
            <Words tone="onHeroSoft" centred>
              {completed ? `Completed at ${endTime}.` : ended}
            </Words>
          </Down>
          <Down gap="small">
            <FrostTiles
              even
              tiles={[
                { label: 'Duration', value: duration(timeInSun(session)) },
                {
                  label: 'Dose',
                  value: `${percent(session.doseJ / session.limitJ)} of limit`,
                  testID: 'dose',
                },
              ]}
            />
            <FrostTiles
              even
              tiles={[
                { label: 'Reapplications', value: String(session.reapplications) },
                { label: 'Mode', value: MODE_NAMES[session.mode] },
              ]}
            />
          </Down>
        </>
      }
      footer={<Action label="Done" onPress={past ? leave : toToday} />}
    >
      {isToday && !past && (
        <Callout
          urgent={completed}
          icon="umbrella-outline"
          title={completed ? 'Time to leave the sun' : 'Take a break'}
          text={
            enough
              ? 'Your skin has had its sun for today. Stay in the shade or cover up.'
              : 'Rest in the shade for a while. Several short sessions are gentler than one long one.'
          }
        />
      )}
      {session.lapseJ > 0 && (
        <Aside
          icon="alarm-outline"
          text="Your sunscreen was overdue, so your skin may have had more sun than shown."
        />
      )}
      <DayTotal title={isToday ? 'Today’s sun' : 'That day’s sun'} share={share} />
      <RowPanel>
        <PlainRow
          icon="location-outline"
          title={session.placeName}
          detail={`${formatDate(date, 'dayAndYear')} · ${timeRange({ from: session.startedAt, to: session.countedTo }, face)}`}
        />
        <PlainRow
          icon="shield-outline"
          title={spfName(session.spf) + (session.beach ? ', on the beach' : '')}
          detail={skinName(session.skinType)}
        />
        {past && (
          <PressRow danger icon="trash-outline" title="Delete session" arrow={null} onPress={remove} />
        )}
      </RowPanel>
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: space.wide, paddingBottom: space.small } });
