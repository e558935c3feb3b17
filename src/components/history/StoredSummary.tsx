import type { ReactNode } from 'react';
import { useFinishedSession } from '../../state/hooks/useArchive';
import { Summary } from '../session/Summary';
import { leave, Page, PageTitle, Unloaded, Vacant, Waiting } from '../ui';

/** Loads the finished session `sessionId` from the database and renders its summary. */
export function StoredSummary({ sessionId }: { sessionId: string }): ReactNode {
  const { data, isPending, isError, refetch } = useFinishedSession(sessionId);
  if (data) return <Summary {...data} past />;
  return (
    <Page>
      <PageTitle title="Session summary" onBack={leave} />
      {isPending && <Waiting label="Opening the session" height={280} />}
      {isError && <Unloaded what="This session" retry={refetch} />}
      {data === null && (
        <Vacant icon="hourglass-outline" title="This session is not here" text="It may have been deleted." />
      )}
    </Page>
  );
}
