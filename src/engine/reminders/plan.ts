import type { Permission, Reminder } from '../../types';
import type { Situation } from '../situation';
import { dailySummaries } from './dailySummaries';
import { highUvAlerts } from './highUvAlerts';
import { sessionReminders } from './sessionReminders';

/** iOS keeps this many and silently drops the rest. */
const MOST_PENDING = 64;

/** Every notification that should be pending, the most important first. */
export function dueReminders(situation: Situation, permission: Permission): Reminder[] {
  // Silenced notifications count as refused but may still be seen, so a session's are always set.
  if (permission !== 'granted') return sessionReminders(situation);
  const daily = [...highUvAlerts(situation), ...dailySummaries(situation)].sort((a, b) => a.at - b.at);
  return [...sessionReminders(situation), ...daily].slice(0, MOST_PENDING);
}
