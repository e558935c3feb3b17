import type { ReactNode } from 'react';
import { LEAVE_SOONER } from '../../data/pages';
import { type Curve, uvAt } from '../../engine/curve';
import { outlookOf } from '../../engine/outlook';
import { duration, MODE_NAMES, preventLineBreaks, zoneNote } from '../../engine/phrases';
import { formatTime } from '../../engine/zonedTime';
import { useApp, useClockFace, usePhoneFace } from '../../state/hooks/useApp';
import { endSession, logReapplication, pauseSession, resumeSession, setExposure } from '../../state/sessions';
import type { Session } from '../../types';
import {
  Across,
  Action,
  Aside,
  Callout,
  Down,
  IconAction,
  Inset,
  layout,
  leave,
  LevelTag,
  Page,
  PlainRow,
  RowPanel,
  Words,
} from '../ui';
import { CountdownRing } from './CountdownRing';
import { BeachRow, SpfChips } from './ExposureControls';
import { RemindersNotice } from './RemindersNotice';

function Controls({ session }: { session: Session }): ReactNode {
  const app = useApp();
  const paused = session.state === 'paused';
  return (
    <>
      {session.spf > 0 && (
        <Action
          kind={paused ? 'outline' : 'main'}
          label="Reapplied"
          icon="checkmark-circle-outline"
          onPress={() => void logReapplication(app)}
        />
      )}
      <Across wrap gap="small">
        {paused ? (
          <Action grow label="Resume" icon="play" onPress={() => void resumeSession(app)} />
        ) : (
          <Action grow kind="outline" label="Pause" icon="pause" onPress={() => void pauseSession(app)} />
        )}
        <Action grow kind="outline" label="End" icon="stop" onPress={() => void endSession(app)} />
      </Across>
    </>
  );
}

export function ActiveSession({ session, curve }: { session: Session; curve: Curve }): ReactNode {
  const app = useApp();
  const { countedTo: now, timezone, placeName } = session;
  const face = useClockFace(timezone);
  const note = zoneNote({ name: placeName, timezone }, usePhoneFace(), now);
  const { limitAt, endsAt, burnsToday, reapplyAt, lapseAt } = outlookOf(session, curve);
  const endLabel = burnsToday && limitAt === endsAt ? 'Leave the sun by' : 'Session ends at';
  // `endsAt` assumes effective sunscreen, so it is not safe advice once `lapseAt` has passed.
  const instruction =
    lapseAt <= now ? 'Find shade now' : `${endLabel} ${preventLineBreaks(formatTime(endsAt, face))}`;
  const bareSkin =
    lapseAt <= now
      ? 'Bare skin would be at its limit already.'
      : lapseAt < endsAt && `Bare skin would reach its limit at ${formatTime(lapseAt, face)}.`;

  return (
    <Page gap="item" footer={<Controls session={session} />}>
      <Across>
        <IconAction label="Back" icon="chevron-back" onPress={leave} />
        <Down fill gap="hair">
          <Words as="heading" role="heading" numberOfLines={1}>
            {placeName}
          </Words>
          <Words as="overline" tone="inkSoft">
            {MODE_NAMES[session.mode]}
          </Words>
        </Down>
        <LevelTag uv={uvAt(curve, now)} />
      </Across>
      {reapplyAt !== null && reapplyAt <= now && (
        <Callout
          urgent
          icon="alarm-outline"
          title="Reapply now: sunscreen is overdue"
          text={`It was due at ${formatTime(reapplyAt, face)}, and the countdown assumes it is on. ${bareSkin || ''}`}
        />
      )}
      <RemindersNotice />
      <CountdownRing session={session} curve={curve} />
      <Down gap="hair" style={layout.centred}>
        <Words as="title" centred>
          {session.state === 'paused' ? 'Sun is not being counted' : instruction}
        </Words>
        {note && (
          <Words as="note" tone="inkSoft" centred>
            {note}
          </Words>
        )}
      </Down>
      <Aside icon="hand-left-outline" text={LEAVE_SOONER} />
      {reapplyAt !== null && reapplyAt > now && (
        <RowPanel>
          <PlainRow
            icon="alarm-outline"
            title={`Reapply in ${duration(reapplyAt - now)}`}
            detail={`At ${formatTime(reapplyAt, face)}, and after swimming`}
          />
        </RowPanel>
      )}
      <RowPanel>
        <Inset>
          <SpfChips
            label="Sunscreen SPF from now on"
            value={session.spf}
            onChange={(spf) => void setExposure(app, { spf })}
          />
        </Inset>
        <BeachRow
          label="Beach"
          value={session.beach}
          onChange={(beach) => void setExposure(app, { beach })}
        />
      </RowPanel>
    </Page>
  );
}
