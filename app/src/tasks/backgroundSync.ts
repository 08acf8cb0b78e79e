import { runInBackground } from '@/platform/backgroundFetch';
import { sessionForTask } from './sessionForTask';

async function sync() {
  await (await sessionForTask())?.syncNow();
}

// iOS refuses while Background App Refresh is off. The app then syncs only when it is open.
runInBackground(sync).catch(() => undefined);
