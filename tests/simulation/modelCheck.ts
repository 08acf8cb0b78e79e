import assert from 'node:assert/strict';
import { sha256 } from '../harness';
import { CREATES } from './ledger';
import { expectedState } from './model';

/** Rows, voids, balances, statuses, stock and files are as the independent model has them. */
export async function checkAgainstModel(
  { world: { office }, backOffice, ledger },
  applied,
  server,
) {
  const expected = expectedState(backOffice.told, applied);

  const isModelled = { history: (row) => row.kind === 'note', orders: (row) => row.jobId };
  isModelled.chargeLines = (row) => !row.discountId;
  isModelled.attachments = (row) => row.authorId;
  for (const table of Object.values(CREATES)) {
    const stored = server[table].filter(isModelled[table] ?? (() => true));
    const modelled = expected.rows.filter((row) => row.table === table);
    assert.deepEqual(
      Object.fromEntries(stored.map(({ id, voidedAt }) => [id, Boolean(voidedAt)])),
      Object.fromEntries(modelled.map(({ id, isVoid }) => [id, isVoid])),
    );
  }
  const balances = server.jobs.map((job) => [job.number, job.outstandingBalance]);
  assert.deepEqual(Object.fromEntries(balances), expected.balances);
  for (const { number, status } of server.jobs) {
    assert(expected.statuses[number].includes(status), `Job ${number} has the wrong status`);
  }
  const parts = server.spareParts.filter(({ id }) => id in expected.stock);
  assert.deepEqual(Object.fromEntries(parts.map((p) => [p.id, p.stockQty])), expected.stock);

  const unwantedIds = [...ledger.entries.values()]
    .filter(({ kind, state }) => kind === 'voidAttachment' && state === 'saved')
    .map(({ entityId }) => entityId);
  const taken = new Map(applied.flatMap(({ entityId, file }) => (file ? [[entityId, file]] : [])));
  for (const attachment of server.attachments) {
    const bytes = await office.file(attachment);
    // Voiding a photo gives up sending it, even while the void itself is refused.
    if (!bytes && (attachment.voidedAt || unwantedIds.includes(attachment.id))) continue;
    assert(bytes, `The file of attachment ${attachment.id} never arrived`);
    const original = taken.get(attachment.id);
    assert.equal(sha256(bytes), original ? sha256(original) : attachment.sha256);
  }
}
