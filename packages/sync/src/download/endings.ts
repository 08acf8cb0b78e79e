import { column, type Reader, type Transaction } from '../db/db';
import type { Records } from '../db/rows';
import type { Pass } from '../db/state';
import type { StoredChange } from '../db/storedChange';
import { dropStaleCatalogues, dropStaleSharedRows, releaseHeldRows } from '../overlay/staleRows';
import { unpinSettledStock } from '../overlay/stockPins';
import { recordUnsentJobs } from './departures';
import { storeRecords } from './storeRecords';

const ANSWERED_BEFORE = 'confirmed = 0 AND answer <= ?';

/** The changes that the server had answered when a pass began, so that it brings their effects. */
export function confirmable(db: Reader, pass: Pass) {
  return db.all<Pick<StoredChange, 'scope' | 'needs' | 'partId'>>(
    `SELECT DISTINCT scope, needs, partId FROM changes WHERE ${ANSWERED_BEFORE}`,
    [pass.answers],
  );
}

/** What a fresh pass did not send, the server no longer has for this user. */
async function sweepUnsent(tx: Transaction): Promise<void> {
  await recordUnsentJobs(tx);
  await dropStaleSharedRows(tx);
  tx.setState({ mayHoldOrphans: true, cataloguesToSweep: true });
  tx.touch('people');
}

/** Stores the last rows of a pass, and in the same replay lifts off the changes that it confirms. */
export async function endPass(tx: Transaction, records: Records, pass: Pass): Promise<void> {
  const confirmed = await confirmable(tx, pass);
  const isSweeping = pass.fresh && tx.state.generation > 0;
  const overlaid = isSweeping ? await column(tx, 'SELECT DISTINCT scope FROM shadows') : [];
  await storeRecords(tx, records, {
    scopes: [...confirmed.map(({ scope }) => scope), ...overlaid],
    async run() {
      await tx.run(`UPDATE changes SET confirmed = 1 WHERE ${ANSWERED_BEFORE}`, [pass.answers]);
      await releaseHeldRows(tx, confirmed);
      if (isSweeping) await sweepUnsent(tx);
    },
  });
  const isNewRange = JSON.stringify(pass.range) !== JSON.stringify(tx.state.heldRange);
  if (pass.range && isNewRange) tx.setState({ heldRange: pass.range });
}

/** The catalogues are now as new as every confirmed change. */
export async function endCatalogues(tx: Transaction, wereBehind: boolean): Promise<void> {
  if (wereBehind) await unpinSettledStock(tx);
  if (!tx.state.cataloguesToSweep) return;
  await dropStaleCatalogues(tx);
  tx.setState({ cataloguesToSweep: false });
  tx.touch('catalogue');
}
