import { idSeries } from '@field-service/domain';
import { SyncClient, type Session } from '@field-service/sync';
import { storageClaimed } from '@/platform/storageAccess';
import { syncPorts } from '@/platform/syncPorts';

/** At module level, because background tasks share it and run without React. */
export const engine = new SyncClient(syncPorts);

/** Opens the account that was signed in last. It may be called any number of times. */
export async function startEngine(): Promise<Session | null> {
  await storageClaimed;
  return engine.start();
}

let nextId = idSeries(syncPorts.newId);
// The server keeps a series for its first user, so each person on a shared device starts their own.
engine.onSession(() => (nextId = idSeries(syncPorts.newId)));

export const newId = (): string => nextId();
