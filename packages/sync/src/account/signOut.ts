import { TABLE_NAMES } from '@field-service/domain';
import type { Engine } from '../engine/engine';
import { queueCounts } from '../queries/queue';
import { NOTHING_DOWNLOADED } from '../db/state';
import { removeUnusedFiles } from '../worker/housekeeping';

/** Signing out now would strand work on the device. */
export class UnsentWork extends Error {
  override readonly name = 'UnsentWork';

  constructor(readonly waiting: number) {
    super(`${waiting} change(s) have not reached the store`);
  }
}

const DERIVED_FROM_DOWNLOADS = ['shadows', 'stockPins', 'departures', 'notices'];

/**
 * Removes the downloaded records and closes the database to further work. The user's own kept
 * changes, files, drafts and marks stay, so that their next sign-in can still heal a restore.
 */
export function wipeDownloads({ database, files }: Engine): Promise<void> {
  return database.write(async (tx) => {
    const { waiting } = await queueCounts(tx);
    if (waiting > 0) throw new UnsentWork(waiting);
    const downloaded = TABLE_NAMES.filter((table) => table !== 'company' && table !== 'users');
    for (const table of [...downloaded, ...DERIVED_FROM_DOWNLOADS]) {
      await tx.run(`DELETE FROM ${table}`);
    }
    // The account's own two rows stay, in case the app is killed before it forgets the account.
    await tx.run('DELETE FROM users WHERE id <> ?', [tx.owner.userId]);
    await tx.run('DELETE FROM facts');
    await tx.run('UPDATE changes SET confirmed = 1');
    tx.setState(NOTHING_DOWNLOADED);
    await removeUnusedFiles(tx, files);
    tx.seal();
  });
}
