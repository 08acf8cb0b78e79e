import type * as Phone from './backgroundFetch';

/** A closed page cannot run. While it is open, the engine's own timers do this work. */
export const runInBackground: typeof Phone.runInBackground = async () => {};
