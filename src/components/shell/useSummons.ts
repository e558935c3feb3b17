import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApp, useAppState, useFacts } from '../../state/hooks/useApp';
import { clearWantedScreen } from '../../state/notifications';
import { markSummarySeen } from '../../state/sessions';
import { toToday } from '../ui';

/** Opens the screens that no tap inside the app asked for: a finished session's summary, and a notification's. */
export function useSummons(): void {
  const app = useApp();
  const pathname = usePathname();
  const finishedId = useFacts(({ unseenSummaryId }) => unseenSummaryId);
  const wanted = useAppState((state) => state.wanted);

  const openSummary = useEffectEvent((id: string) => {
    void markSummarySeen(app, id);
    const spent = /^\/(session|setup|summary)/.test(pathname);
    router[spent ? 'replace' : 'push']('/summary');
  });

  useEffect(() => {
    if (finishedId) openSummary(finishedId);
  }, [finishedId]);

  useEffect(() => {
    if (!wanted) return;
    clearWantedScreen(app);
    if (wanted === 'session') router.navigate('/session');
    else toToday();
  }, [app, wanted]);
}
