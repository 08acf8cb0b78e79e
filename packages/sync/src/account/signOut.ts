import { TABLE_NAMES } from '@field-service/domain';
import type { Engine } from '../engine/engine';
import { column } from '../db/db';
import { NOTHING_DOWNLOADED } from '../db/state';
import { rowKey } from '../db/storedChange';
import { removeUnusedFiles } from '../files/keptImages';

/** Signing out now would strand work on the device. */
export class UnsentWork extends Error {
  override readonly name = 'UnsentWork';

  constructor(readonly waiting: number) {
    super(`${waiting} change(s) have not reached the store`);
  }
}

const KEPT_IN_PART = ['company', 'users', 'spareParts'];
const DERIVED_FROM_DOWNLOADS = ['shadows', 'stockPins', 'departures', 'notices', 'earlierVisits'];

/**
 * Removes the downloaded records. The user's own changes, files, drafts and marks stay, so that
 * their next sign-in can send what is unsent and still heal a restore.
 */
export function wipeDownloads({
  database,
  files,
}: Pick<Engine, 'database' | 'files'>): Promise<void> {
  return database.write(async (tx) => {
    const downloaded = TABLE_NAMES.filter((table) => !KEPT_IN_PART.includes(table));
    for (const table of [...downloaded, ...DERIVED_FROM_DOWNLOADS]) {
      await tx.run(`DELETE FROM ${table}`);
    }
    await tx.run('DELETE FROM users WHERE id <> ?', [tx.owner.userId]);
    // Jobs come back long before the catalogue, and an unsent fitting cannot show without its part.
    await tx.run(
      `DELETE FROM spareParts WHERE ? || id NOT IN
         (SELECT value FROM changes, json_each(changes.needs) WHERE state <> 'done')`,
      [rowKey({ table: 'spareParts', id: '' })],
    );
    await tx.run('DELETE FROM facts');
    await tx.run(
      `UPDATE changes SET confirmed = (state = 'done'),
         summary = json_set(summary, '$.customerName', NULL)`,
    );
    tx.setState(NOTHING_DOWNLOADED);
    await removeUnusedFiles(tx, files);
  });
}

/** Returns how much sent work is left, being newer than the cutoff. Unsent work always stays. */
export function forgetSentWork({ database }: Pick<Engine, 'database'>, cutoff: string) {
  const sent = "state = 'done' AND id NOT IN (SELECT changeId FROM uploads WHERE state <> 'done')";
  return database.write(async (tx) => {
    await tx.run(`DELETE FROM changes WHERE ${sent} AND doneAt < ?`, [cutoff]);
    await tx.run('DELETE FROM uploads WHERE changeId NOT IN (SELECT id FROM changes)');
    await tx.run('DELETE FROM pings WHERE at < ?', [cutoff]);
    return (await column(tx, `SELECT id FROM changes WHERE ${sent}`)).length;
  });
}
