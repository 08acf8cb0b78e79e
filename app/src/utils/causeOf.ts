import { NewerDataError, SyncFailure } from '@field-service/sync';

export type Cause = 'device' | 'newerData' | 'bug';

/** Why work on the device itself failed. Only the storage's own errors are blamed on it. */
export function causeOf(error: unknown): Cause {
  if (error instanceof NewerDataError) return 'newerData';
  return error instanceof SyncFailure && error.kind === 'device' ? 'device' : 'bug';
}
