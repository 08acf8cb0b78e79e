import type { Engine } from '../engine/engine';
import { removeUnusedFiles } from '../files/keptImages';
import { toInstant } from '../db/correctedClock';

/** How far back a restore can be healed. */
const KEPT_MS = 30 * 24 * 3_600_000;

/** Ages are judged by the server's clock, so a wrong one on the phone throws nothing away. */
export async function forgetOldWork({ database, files }: Engine): Promise<void> {
  await database.write(async (tx) => {
    const cutoff = [toInstant(tx.state.lastServerMs - KEPT_MS)];
    await tx.run(
      `DELETE FROM changes WHERE confirmed = 1 AND doneAt < ?
         AND id NOT IN (SELECT changeId FROM uploads WHERE state <> 'done')
         AND scope NOT IN (SELECT jobId FROM departures)`,
      cutoff,
    );
    await tx.run('DELETE FROM uploads WHERE changeId NOT IN (SELECT id FROM changes)');
    await tx.run('DELETE FROM notices WHERE dismissed = 1 AND at < ?', cutoff);
  });
  await database.write((tx) => removeUnusedFiles(tx, files));
}
