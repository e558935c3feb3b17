import { NO_FACTS } from '../engine/facts';
import { compact, emptyEveryTable } from '../services/storage/database';
import { removeSecrets } from '../services/storage/secrets';
import { type App, dropAnswers, showToast } from './app';
import { wake } from './lifecycle';
import { announce, diskOf } from './update';

const NOT_DELETED = 'Not everything could be deleted. Please try again.';

export async function deleteAllData(app: App): Promise<void> {
  const { vault, notifier } = app.services;
  try {
    await app.lanes.storage(async () => {
      const disk = diskOf(app);
      await emptyEveryTable(disk.db);
      disk.saved = NO_FACTS;
      dropAnswers(app);
      app.store.setState({
        facts: NO_FACTS,
        location: null,
        fix: 'idle',
        toast: null,
        wanted: null,
        justFinishedId: null,
      });
      app.queries.clear();
      app.lanes.reminders(() => notifier.cancelAll()).catch(() => showToast(app, { text: NOT_DELETED }));
      announce(app);
      await compact(disk.db).finally(() => removeSecrets(vault));
    });
  } catch {
    showToast(app, { text: NOT_DELETED });
  }
}

/** For a database that will not open, once the user has agreed to lose it. */
export async function startAfresh(app: App): Promise<void> {
  try {
    await app.services.database.erase();
    await wake(app);
  } catch {
    showToast(app, { text: NOT_DELETED });
  }
}
