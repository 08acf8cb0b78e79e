import type { Attachment } from '@field-service/domain';
import { column, type Transaction } from '../db/db';
import type { Engine } from '../engine/engine';
import type { FileFolder } from '../ports';
import { fileName } from './fileName';

/*
 * A phone can make only its database wait for the disk. So an image lies there for as long as it is
 * the only copy, and moves to the folder once the server has it.
 */

/** Ample time for a form to name, in its draft, the image that it has just kept. */
const UNCLAIMED_KEPT_MS = 3_600_000;

export type KeptImage = Pick<Attachment, 'id' | 'sha256'>;

/** `keptAtMs` is by the server's clock. An image that its commit also claims needs none. */
export function keepImage(tx: Transaction, id: string, bytes: Uint8Array, keptAtMs = 0) {
  return tx.run('INSERT OR REPLACE INTO unsentImages VALUES (?, ?, ?)', [id, keptAtMs, bytes]);
}

/** Queues a new attachment's image. Without `bytes`, its form must have kept the image already. */
export async function keepUpload(
  tx: Transaction,
  changeId: string,
  { id, jobId, kind, bytes: size }: Attachment,
  bytes: Uint8Array | undefined,
): Promise<void> {
  if (bytes) await keepImage(tx, id, bytes);
  const kept = 'SELECT length(bytes) FROM unsentImages WHERE attachmentId = ?';
  const [keptSize] = await column<number>(tx, kept, [id]);
  if (keptSize !== size) throw new Error('An attachment must be saved with its file');
  await tx.run('INSERT INTO uploads (changeId, attachmentId, jobId, kind) VALUES (?, ?, ?, ?)', [
    changeId,
    id,
    jobId,
    kind,
  ]);
}

/** Null when the device has no copy, or only a damaged one. It takes the database's lock. */
export async function readKeptImage(
  { database, files, ports }: Pick<Engine, 'database' | 'files' | 'ports'>,
  { id, sha256 }: KeptImage,
): Promise<Uint8Array | null> {
  const [unsent] = await database.read((db) =>
    column<Uint8Array>(db, 'SELECT bytes FROM unsentImages WHERE attachmentId = ?', [id]),
  );
  // Node's driver gives a Buffer, whose `slice` would not copy.
  const bytes = unsent ? new Uint8Array(unsent) : await files.read(fileName(id));
  return bytes && (await ports.sha256(bytes)) === sha256 ? bytes : null;
}

/** Removes the images, whole or in part, that no record, upload or draft names. */
export async function removeUnusedFiles(tx: Transaction, files: FileFolder): Promise<void> {
  const shown = 'SELECT id FROM attachments WHERE voidedAt IS NULL';
  await tx.run(`DELETE FROM fetchedPieces WHERE attachmentId NOT IN (${shown})`);
  await tx.run(
    `DELETE FROM unsentImages WHERE keptAtMs < ?
       AND attachmentId NOT IN (SELECT attachmentId FROM uploads)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(body, attachmentId))`,
    [tx.state.lastServerMs - UNCLAIMED_KEPT_MS],
  );
  const names = await files.list();
  if (names.length === 0) return;
  const ids = await column(tx, `SELECT attachmentId FROM uploads UNION ${shown}`);
  const used = new Set(ids.map(fileName));
  for (const name of names) if (!used.has(name)) await files.remove(name);
}
