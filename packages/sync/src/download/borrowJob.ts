import { column } from '../db/db';
import type { Records } from '../db/rows';
import type { Engine } from '../engine/engine';
import { storeRecords } from './storeRecords';

const DOWNLOADED = 'SELECT id FROM jobs WHERE id = ? AND id NOT IN (SELECT jobId FROM departures)';

/**
 * Stores the office's copy of a job that downloads do not bring. It counts as departed, so it goes
 * again once it is off the screen and its changes have been sent.
 */
export function storeBorrowedJob({ database }: Engine, jobId: string, records: Records) {
  return database.write(async (tx) => {
    if ((await column(tx, DOWNLOADED, [jobId])).length > 0) return;
    await storeRecords(tx, records, {
      scopes: [jobId],
      run: () => tx.run('INSERT INTO departures (jobId, reassigned) VALUES (?, 0)', [jobId]),
    });
  });
}
