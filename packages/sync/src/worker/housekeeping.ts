import type { Engine } from '../engine/engine';
import { fileName } from '../files/fileName';
import { toInstant } from '../db/correctedClock';
import { column, type Reader } from '../db/db';
import type { FileFolder } from '../ports';

/** How far back a restore can be healed. */
const KEPT_MS = 30 * 24 * 3_600_000;

/** Call it while holding the database's lock: a save writes its file just before it commits. */
export async function removeUnusedFiles(db: Reader, files: FileFolder): Promise<void> {
  const names = await files.list();
  if (names.length === 0) return;
  const ids = await column(db, 'SELECT attachmentId FROM uploads UNION SELECT id FROM attachments');
  const used = new Set(ids.map(fileName));
  for (const name of names) if (!used.has(name)) await files.remove(name);
}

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
  await database.read((db) => removeUnusedFiles(db, files));
}
