import type { ReactNode } from 'react';
import { ProOnly } from '../src/components/paywall/ProOnly';
import { ActiveSession } from '../src/components/session/ActiveSession';
import { Trouble } from '../src/components/shell/Trouble';
import { Action, toToday } from '../src/components/ui';
import { outingOf } from '../src/engine/facts';
import { useFacts } from '../src/state/hooks/useApp';

export default function SessionRoute(): ReactNode {
  const outing = useFacts(outingOf);
  const summaryIsOpening = useFacts(({ unseenSummaryId }) => unseenSummaryId !== null);
  // A session that is running finishes even if Pro has expired.
  if (outing) return <ActiveSession {...outing} />;
  if (summaryIsOpening) return null;
  return (
    <ProOnly>
      <Trouble title="No session is running" text="Start one from Today when you head into the sun.">
        <Action label="Go to Today" onPress={toToday} />
      </Trouble>
    </ProOnly>
  );
}
