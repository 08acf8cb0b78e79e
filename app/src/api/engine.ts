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

export const newId = syncPorts.newId;
