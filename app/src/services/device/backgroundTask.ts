import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'stockbed-sync';

/** The shortest that either system allows. Both treat it as a floor, not a schedule. */
const INTERVAL_MINUTES = 15;

/**
 * Has the system run `work` now and then. Call it at module scope: a closed app is started for the
 * task without any screen being drawn. `work` gives whether it finished.
 */
export function runInBackground(work: () => Promise<boolean>) {
  defineTask(TASK_NAME, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
