// expo-background-fetch is deprecated. This is the only file that knows it.
import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'field-service-sync';
// The least that the systems allow. They may wait far longer.
const INTERVAL_S = 15 * 60;

/** Call at module scope: the system may start the app only to run this. */
export async function runInBackground(work: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundFetchResult.NewData,
      () => BackgroundFetchResult.Failed,
    ),
  );
  await registerTaskAsync(TASK_NAME, {
    minimumInterval: INTERVAL_S,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
