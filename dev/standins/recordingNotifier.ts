import type { Notifier, ReminderResponse } from '../../src/services/contracts';
import type { Instant, Permission, Reminder } from '../../src/types';
import { type Shelf, slot } from './shelf';

export type Tray = Record<'pending' | 'delivered', Reminder[]>;

export interface RecordingNotifier extends Notifier {
  /** Delivers what has come due, as the system would have, and lists everything. */
  tray(): Tray;
  respond(response: ReminderResponse): void;
}

interface Surroundings {
  shelf: Shelf;
  now: () => Instant;
  permission: () => Permission;
  onChange?: (justDelivered: Reminder[]) => void;
}

export function createRecordingNotifier({
  shelf,
  now,
  permission,
  onChange,
}: Surroundings): RecordingNotifier {
  const kept = slot<Tray>(shelf, 'notifications', { pending: [], delivered: [] });
  const listeners = new Set<(response: ReminderResponse) => void>();

  function keep({ pending, delivered }: Tray): Tray {
    const time = now();
    const sorted = [...pending].sort((a, b) => a.at - b.at);
    const due = permission() === 'granted' ? sorted.filter(({ at }) => at <= time) : [];
    const next = { pending: sorted.filter(({ at }) => at > time), delivered: [...delivered, ...due] };
    kept.set(next);
    onChange?.(due);
    return next;
  }

  function tray(): Tray {
    const before = kept.get();
    return before.pending.some(({ at }) => at <= now()) ? keep(before) : before;
  }

  function replace(id: string, reminders: Reminder[]): void {
    const { pending, delivered } = tray();
    keep({ pending: [...pending.filter((other) => other.id !== id), ...reminders], delivered });
  }

  return {
    schedule: async (id, at, text) => replace(id, permission() === 'granted' ? [{ id, at, text }] : []),
    cancel: async (id) => replace(id, []),
    cancelAll: async () => void keep({ pending: [], delivered: [] }),
    pending: async () => tray().pending,
    permission: async () => permission(),
    requestPermission: async () => permission(),
    onResponse(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tray,
    respond: (response) => listeners.forEach((listener) => listener(response)),
  };
}
