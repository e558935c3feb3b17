import type { ReactNode } from 'react';
import { usePastSessions } from '../../state/hooks/useArchive';

/** Keeps the first page of sessions in the query cache, so that History opens in a single render. */
export function HistoryPrefetcher(): ReactNode {
  usePastSessions();
  return null;
}
