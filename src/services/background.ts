import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Background } from './contracts';

const TASK = 'refresh-forecast';
const INTERVAL_MINUTES = 60;

export function createBackground(): Background {
  return {
    register(work) {
      defineTask(TASK, async () => {
        try {
          await work();
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        }
      });
      // No alert depends on this task, and the next launch tries again.
      registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) =>
        console.warn('The system refused the background refresh.', error),
      );
    },
  };
}
