import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { Summary } from '../src/components/session/Summary';
import { toToday } from '../src/components/ui';
import { useAppState } from '../src/state/hooks/useApp';

/** The session that has just finished. Its summary opens once, and needs no Pro. */
export default function SummaryRoute(): ReactNode {
  const id = useAppState(({ facts, justFinishedId }) => facts.unseenSummaryId ?? justFinishedId);
  useFocusEffect(useCallback(() => (id ? undefined : toToday()), [id]));
  return id && <Summary id={id} past={false} />;
}
