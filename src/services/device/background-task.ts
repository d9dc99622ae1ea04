import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export type BackgroundTask = {
  /** Call it while the bundle loads: the system can start the app for the task alone. */
  registerTask(runTask: () => Promise<void>): Promise<void>;
};

const TASK_NAME = 'background-sync';
/** The shortest interval that Android allows. Either system can wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  async registerTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
