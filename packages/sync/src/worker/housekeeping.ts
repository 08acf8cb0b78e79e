import type { Engine } from '../engine/engine';
import { removeUnusedFiles } from '../files/keptImages';
import { toInstant } from '../db/correctedClock';

/** How far back a restore can be healed. */
const KEPT_MS = 30 * 24 * 3_600_000;

/** Work must be old by both the server's clock and the phone's, so one fast clock throws nothing away. */
export async function forgetOldWork({ database, files, ports }: Engine): Promise<void> {
  await database.write(async (tx) => {
    const nowMs = Math.min(tx.state.lastServerMs, ports.clock.now());
    const cutoff = [toInstant(nowMs - KEPT_MS)];
    await tx.run(
      `DELETE FROM changes WHERE confirmed = 1 AND doneAt < ?
         AND id NOT IN (SELECT changeId FROM uploads WHERE state <> 'done')
         AND scope NOT IN (SELECT jobId FROM departures)`,
      cutoff,
    );
    await tx.run('DELETE FROM uploads WHERE changeId NOT IN (SELECT id FROM changes)');
    await tx.run('DELETE FROM keptDiscards WHERE doneAt < ?', cutoff);
    await tx.run('DELETE FROM notices WHERE dismissed = 1 AND at < ?', cutoff);
  });
  await database.write((tx) => removeUnusedFiles(tx, files));
}
