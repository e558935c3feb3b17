import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { Summary } from '../src/components/session/Summary';
import { leave } from '../src/components/ui';
import { useAppState, useFacts } from '../src/state/hooks/useApp';

/** The session that has just finished. Its summary opens once, and needs no Pro. */
export default function SummaryRoute(): ReactNode {
  const id = useAppState(({ facts, justFinishedId }) => facts.unseenSummaryId ?? justFinishedId);
  // Read from memory, so that the summary also opens when saving the finished session has failed.
  const sessions = useFacts((facts) => facts.sessions);
  const session = sessions.find((candidate) => candidate.id === id);
  useFocusEffect(useCallback(() => (session ? undefined : leave()), [session]));
  return session && <Summary session={session} around={sessions} past={false} />;
}
