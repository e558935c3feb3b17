import type { ClockFace, Instant, Reminder, ReminderKind, Session } from '../../types';
import { outlookOf, WARNING_SHARE } from '../outlook';
import { appendZoneNote, duration, percent } from '../phrases';
import { REAPPLY_EVERY } from '../session';
import type { Situation } from '../situation';
import { formatTime, MINUTE } from '../zonedTime';
import { partsOf, reminderId } from './ids';

const ASK_AFTER_PAUSE = 15 * MINUTE;

/** Whether a reapply reminder is for the sunscreen that is on now, and so has not been answered yet. */
export function awaitsReapplication(id: string, session: Session): boolean {
  const [kind, sessionId, reapplications] = partsOf(id);
  return kind === 'reapply' && sessionId === session.id && Number(reapplications) === session.reapplications;
}

/** "9:25 AM", or "9:25 AM Sydney time" where the phone's offset differs from the place's. */
function formatPlaceTime(at: Instant, { placeName, timezone }: Session, phone: ClockFace): string {
  return appendZoneNote(formatTime(at, { ...phone, timezone }), { name: placeName, timezone }, phone, at);
}

export function sessionReminders({ outing, now, phone }: Situation): Reminder[] {
  if (!outing) return [];
  const { session, curve } = outing;
  const { limitAt, warningAt, lapseAt, reapplyAt, endsAt } = outlookOf(session, curve);
  const due: Reminder[] = [];
  const add = (kind: ReminderKind, at: Instant, text: string, ...parts: number[]): void => {
    if (at > now && at <= endsAt) due.push({ id: reminderId(kind, session.id, ...parts), at, text });
  };

  if (session.pausedAt === null) {
    const leave =
      limitAt <= endsAt
        ? `Be out of the sun by ${formatPlaceTime(limitAt, session, phone)}.`
        : 'Take a break.';
    add(
      'limit',
      limitAt,
      `Time to leave the sun\nYou have reached your ${session.mode} limit. Find shade or cover up.`,
    );
    add(
      'warning',
      warningAt,
      `Find shade soon\nYou have had ${percent(WARNING_SHARE)} of this session’s sun. ${leave}`,
    );
    add(
      'lapse',
      lapseAt,
      'Your sunscreen has worn off\nWithout it, your skin may be about to burn. Find shade now.',
    );
  } else {
    add(
      'pause',
      session.pausedAt + ASK_AFTER_PAUSE,
      'Still in the shade?\nYour session is paused. Resume it if you are back in the sun.',
    );
  }

  for (let at = reapplyAt ?? Infinity, round = 1; at < endsAt; at += REAPPLY_EVERY, round += 1) {
    const text = `Time to reapply sunscreen\nYour SPF ${session.spf} went on ${duration(round * REAPPLY_EVERY)} ago.`;
    add('reapply', at, text, session.reapplications, round);
  }
  return due;
}
