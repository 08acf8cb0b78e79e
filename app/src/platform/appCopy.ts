/**
 * The copy of the app that is running. In a browser it is `outdated` once a newer build has been
 * stored, and `notKept` where none can be, so that it opens only with a connection.
 */
export type AppCopy = 'current' | 'outdated' | 'notKept';

export function useAppCopy(): AppCopy {
  return 'current';
}

/** A phone's system restarts an app that it has updated. */
export function openNewestCopy(): void {}
