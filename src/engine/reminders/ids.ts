import type { ReminderKind } from '../../types';

export function reminderId(kind: ReminderKind, ...parts: (string | number)[]): string {
  return [kind, ...parts].join(':');
}

/** A notification's kind, then what `reminderId` was given. */
export function partsOf(id: string): string[] {
  return id.split(':');
}
