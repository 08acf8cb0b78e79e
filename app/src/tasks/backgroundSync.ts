import { runInBackground } from '@/platform/backgroundFetch';
import { sessionForTask } from './sessionForTask';

/** iOS allows about 30 s, the app's start included, and calls an app that overruns less often. */
const BUDGET_MS = 22_000;

/** Only the budget is a timer, so a run on a working link ends even where timers are paused. */
async function sync() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const over = new Promise<void>((resolve) => (timer = setTimeout(resolve, BUDGET_MS)));
  try {
    await (await sessionForTask())?.syncUntil(over);
  } finally {
    clearTimeout(timer);
  }
}

// iOS refuses while Background App Refresh is off. The app then syncs only when it is open.
runInBackground(sync).catch(() => undefined);
