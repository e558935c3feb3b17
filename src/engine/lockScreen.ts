// The session as the Lock Screen tells it. The app may never run again, so nothing here is relative to now.
import type { Instant, Session, Span } from '../types';
import { SHOWN_MINUTES_CAP } from './dose';
import { type Outlook, outlookOf } from './outlook';
import { NO_BURN, zoneNote } from './phrases';
import { REAPPLY_EVERY } from './session';
import type { Situation } from './situation';
import { formatTime, MINUTE, SECOND } from './zonedTime';

/** 'underLimit' is a session whose 12 hours run out before today's limit comes. */
export type LockScreenState = 'counting' | 'paused' | 'noBurn' | 'underLimit';

export interface Wording {
  title: string;
  detail: string;
}

export interface LockScreenContent extends Wording {
  state: LockScreenState;
  /** "Tan session · Sydney". */
  heading: string;
  /** The time left, for a timer that the system runs. Null unless counting. */
  countdown: Span | null;
  /** Null without sunscreen. */
  reapply: { countdown: Span; overdue: boolean; time: string } | null;
  /** When the session ends if nobody touches it, and what to say from then on. */
  ending: Wording & { at: Instant; isLimit: boolean };
  /** All of it in clock times, for a surface with no timers. */
  plain: Wording;
}

function stateOf(session: Session, { burnsToday, endsAt, limitAt }: Outlook): LockScreenState {
  if (session.state === 'paused') return 'paused';
  if (!burnsToday) return 'noBurn';
  return endsAt === limitAt ? 'counting' : 'underLimit';
}

export function lockScreenContent({ outing, phone, now }: Situation): LockScreenContent | null {
  if (!outing) return null;
  const { session, curve } = outing;
  const clock = (at: Instant): string =>
    formatTime(at, { timezone: session.timezone, uses24h: phone.uses24h });
  const outlook = outlookOf(session, curve);
  const state = stateOf(session, outlook);
  const isLimit = state !== 'paused' && outlook.endsAt === outlook.limitAt;
  // Each recount can move the limit by a millisecond, which is no change to show.
  const endsAt = Math.round(outlook.endsAt / SECOND) * SECOND;
  const endTime = clock(endsAt);
  const placeLabel =
    zoneNote({ name: session.placeName, timezone: session.timezone }, phone, now) ?? session.placeName;
  const mode = session.mode === 'tan' ? 'Tan' : 'Sun';

  const title = {
    counting: `${mode} limit at ${endTime}`,
    paused: `Paused at ${clock(session.pausedAt ?? now)}`,
    noBurn: NO_BURN,
    underLimit: 'Under your limit',
  }[state];
  const endLine = isLimit ? `Leave the sun by ${endTime}` : `Session ends at ${endTime}`;
  const detail = state === 'paused' ? 'Sun is not being counted' : endLine;
  const { reapplyAt } = outlook;
  const reapply =
    reapplyAt === null
      ? null
      : {
          countdown: { from: reapplyAt - REAPPLY_EVERY, to: reapplyAt },
          overdue: reapplyAt <= now,
          time: clock(reapplyAt),
        };
  const sunscreenLine = reapply ? `Sunscreen due at ${reapply.time}` : 'No sunscreen on';

  return {
    state,
    heading: `${mode} session · ${placeLabel}`,
    title,
    detail,
    // A system timer rests at its full length until its span begins, which gives the cap.
    countdown:
      state === 'counting'
        ? { from: Math.max(session.startedAt, endsAt - SHOWN_MINUTES_CAP * MINUTE), to: endsAt }
        : null,
    reapply,
    ending: {
      at: endsAt,
      isLimit,
      title: isLimit ? `Limit reached at ${endTime}` : `Session ended at ${endTime}`,
      detail: isLimit ? 'Get out of the sun' : 'Sun is no longer counted',
    },
    plain: {
      title,
      detail: `${state === 'counting' ? 'Be in the shade from then on' : detail}. ${sunscreenLine}.`,
    },
  };
}
