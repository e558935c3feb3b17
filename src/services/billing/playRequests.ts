// Getting an answer out of Google Play: connecting, reconnecting and trying again.
import pLimit from 'p-limit';
import type { PlayBilling, PlayResult } from '../../../modules/store-billing';
import { MINUTE, SECOND } from '../../engine/zonedTime';
import { inTime } from './storeRules';

/** The values of `BillingClient.BillingResponseCode` that the app tells apart. */
export const PLAY_CODES = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  error: 6,
  networkError: 12,
};

const TRANSIENT_CODES = [
  PLAY_CODES.serviceTimeout,
  PLAY_CODES.serviceDisconnected,
  PLAY_CODES.serviceUnavailable,
  PLAY_CODES.error,
  PLAY_CODES.networkError,
];

export class PlayError extends Error {
  readonly code: number;

  constructor({ code, debugMessage }: PlayResult) {
    super(`Google Play answered ${code}: ${debugMessage}`);
    this.code = code;
  }
}

interface Retries {
  pauses: number[];
  after(error: unknown): boolean;
}

/** While someone may be waiting. */
const BRIEFLY: Retries = {
  pauses: [SECOND / 2, SECOND],
  after: (error) => error instanceof PlayError && TRANSIENT_CODES.includes(error.code),
};

/** Behind the scenes, where giving up costs more than one try too many. */
export const PERSISTENTLY: Retries = {
  pauses: [2 * SECOND, 10 * SECOND, MINUTE, 5 * MINUTE],
  after: () => true,
};

/** Makes a call over a live connection, and rejects unless Play answers OK. */
export type PlayRequest = <T extends PlayResult>(call: () => Promise<T>, retries?: Retries) => Promise<T>;

async function accepted<T extends PlayResult>(call: Promise<T>): Promise<T> {
  const result = await inTime(call);
  if (result.code !== PLAY_CODES.ok) throw new PlayError(result);
  return result;
}

export function createPlayRequest(play: () => PlayBilling): PlayRequest {
  const oneAtATime = pLimit(1);
  return async (call, retries = BRIEFLY) => {
    for (let failures = 0; ; failures++) {
      try {
        await oneAtATime(() => accepted(play().connect()));
        return await accepted(call());
      } catch (error) {
        const pause = retries.pauses[failures];
        if (pause === undefined || !retries.after(error)) throw error;
        await new Promise((resolve) => setTimeout(resolve, pause));
      }
    }
  };
}
