import { QueryClient } from '@tanstack/react-query';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_FACTS } from '../engine/facts';
import type { PurchaseOutcome, Services } from '../services/contracts';
import type { Database } from '../services/storage/database';
import type { ClockFace, Facts, Instant, Permission } from '../types';

export type BuyResult = PurchaseOutcome | 'unconfirmed' | 'failed';

export interface Toast {
  text: string;
  undo?: () => void;
}

export interface AppState {
  storage: 'opening' | 'open' | 'unreadable' | 'newer';
  facts: Facts;
  /** The time of the latest update, which comes at least once a minute while the app is open. */
  now: Instant;
  /** The latest reading of the clock; it moves each second while a countdown is on screen. */
  second: Instant;
  /** How many countdowns are on screen. */
  countdowns: number;
  phone: ClockFace;
  notifications: Permission | null;
  /** The system refused a notification that should be pending. */
  remindersFailed: boolean;
  location: Permission | null;
  fix: 'idle' | 'seeking' | 'failed';
  toast: Toast | null;
  /** The screen that a tapped notification asks for. */
  wanted: 'today' | 'session' | null;
  /** The session that finished in this run. Its summary stays open to a user whose Pro has expired. */
  justFinishedId: string | null;
}

/** One running Noonglass. The screens, the background task and the tests all act through this. */
export interface App {
  services: Services;
  store: StoreApi<AppState>;
  queries: QueryClient;
  /** Each runs its work one piece at a time. They are separate so that a slow one holds up no other. */
  lanes: Record<'storage' | 'reminders' | 'surfaces', LimitFunction>;
  /** The open database and the facts that it is known to hold. */
  disk: { db: Database; saved: Facts } | null;
  /** For each slow service, the numbers of the latest question and of the latest one answered. */
  questions: Record<'location' | 'store', { asked: number; answered: number }>;
  purchase: Promise<BuyResult> | null;
}

export function createApp(services: Services): App {
  const now = services.device.now();
  return {
    services,
    store: createStore<AppState>(() => ({
      storage: 'opening',
      facts: NO_FACTS,
      now,
      second: now,
      countdowns: 0,
      phone: services.device.clockFace(),
      notifications: null,
      remindersFailed: false,
      location: null,
      fix: 'idle',
      toast: null,
      wanted: null,
      justFinishedId: null,
    })),
    queries: new QueryClient({
      // Everything is on the phone, so nothing may wait for a network.
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
        mutations: { networkMode: 'always' },
      },
    }),
    lanes: { storage: pLimit(1), reminders: pLimit(1), surfaces: pLimit(1) },
    disk: null,
    questions: { location: { asked: 0, answered: 0 }, store: { asked: 0, answered: 0 } },
    purchase: null,
  };
}

export function factsOf(app: App): Facts {
  return app.store.getState().facts;
}

export function showToast(app: App, toast: Toast | null): void {
  app.store.setState({ toast });
}

export function feelTap(app: App): void {
  app.services.device.haptic('tap');
}

/** Starts a question. Call the result with its answer in hand: false means that a later one was answered first. */
export function ask(app: App, service: keyof App['questions']): () => boolean {
  const questions = app.questions[service];
  const number = ++questions.asked;
  return () => {
    questions.answered = Math.max(questions.answered, number);
    return questions.answered === number;
  };
}

/** Makes the answers to all open questions unwanted. */
export function dropAnswers(app: App): void {
  for (const questions of Object.values(app.questions)) questions.answered = ++questions.asked;
}

/** Resolves once everything begun so far is stored, scheduled and shown. */
export async function settled(app: App): Promise<void> {
  const lanes = Object.values(app.lanes);
  do {
    await Promise.all(lanes.map((lane) => lane(() => undefined)));
  } while (lanes.some((lane) => lane.activeCount + lane.pendingCount > 0));
}
