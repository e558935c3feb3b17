import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isPro } from '../../engine/facts';
import { dailyPeaks, finishedSessions, sessionInContext } from '../../services/storage/archive';
import type { DailyPeak, Place, Session } from '../../types';
import { SESSIONS_KEY } from '../sessions';
import { read } from '../update';
import { useApp, useFacts } from './useApp';

const PAGE = 20;

export function useDailyPeaks({ id, lastCheckedAt }: Place): UseQueryResult<DailyPeak[]> {
  const app = useApp();
  return useQuery({
    queryKey: ['peaks', id, lastCheckedAt],
    queryFn: () => read(app, (db) => dailyPeaks(db, id)),
    placeholderData: (earlier) => earlier,
  });
}

/** Finished sessions, newest first, read a page at a time. History needs Pro, so nothing is read without it. */
export function usePastSessions(): UseInfiniteQueryResult<Session[]> {
  const app = useApp();
  const hasPro = useFacts(isPro);
  return useInfiniteQuery({
    queryKey: [SESSIONS_KEY],
    queryFn: ({ pageParam }) => read(app, (db) => finishedSessions(db, pageParam, PAGE)),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length < PAGE ? null : pages.length * PAGE),
    select: ({ pages }) => pages.flat(),
    staleTime: Infinity,
    enabled: hasPro,
  });
}

/** A finished session with those around it, which its day's total needs; null if there is no such session. */
export function useFinishedSession(
  id: string,
): UseQueryResult<{ session: Session; around: Session[] } | null> {
  const app = useApp();
  return useQuery({
    queryKey: [SESSIONS_KEY, id],
    queryFn: () => read(app, (db) => sessionInContext(db, id)),
  });
}
