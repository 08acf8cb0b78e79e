import type { Engine } from '../engine/engine';
import { dropUpload, type StoredUpload } from '../files/storedUpload';
import { save } from './save';

const REASON = 'Its image could not be sent';

/**
 * Discards a change's file if that is what is stuck, and says whether it was. The record is at the
 * server, so it is voided first: everyone else would otherwise wait for the image for ever.
 */
export async function giveUpFile(engine: Engine, changeId: string): Promise<boolean> {
  const { database, ports } = engine;
  const [upload] = await database.read((db) =>
    db.all<StoredUpload>(
      `SELECT uploads.* FROM uploads JOIN changes ON changes.id = changeId
       WHERE changeId = ? AND stuck = 1 AND changes.state = 'done'`,
      [changeId],
    ),
  );
  if (!upload) return false;
  const { attachmentId: entityId, jobId } = upload;
  const payload = { jobId, reason: REASON };
  await save(engine, [{ kind: 'voidAttachment', id: ports.newId(), entityId, payload }], {});
  await database.write((tx) => dropUpload(tx, upload));
  return true;
}
