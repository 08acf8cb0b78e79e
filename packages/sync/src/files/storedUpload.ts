import type { AttachmentKind } from '@field-service/domain';
import type { Query, Transaction } from '../db/db';
import type { SqlValue } from '../ports';

export interface StoredUpload {
  changeId: string;
  attachmentId: string;
  jobId: string;
  kind: AttachmentKind;
  /** `failed` is for the file's own trouble. One that waits for a signal is `pending`. */
  state: 'pending' | 'failed' | 'done';
  /** What the server last said that it held of an unfinished file. Null until any may have left. */
  sentBytes: number | null;
  attempts: number;
  nextTryMs: number | null;
  errorCode: string | null;
  error: string | null;
  /** 1 when trying again is not likely to help, so the user is told and may give the file up. */
  stuck: number;
}

export interface ReadyUpload extends StoredUpload {
  sha256: string;
  /** 1 once the server knows that the attachment is void, and so wants no image. */
  isVoid: number;
}

/**
 * The unsent files whose records are at the server, oldest first. Without CROSS, SQLite would read
 * every kept change for the sake of their order.
 */
export const readyUploads: Query<ReadyUpload[]> = (db) =>
  db.all(
    `SELECT uploads.*, changes.payload ->> '$.sha256' AS sha256, voidedAt IS NOT NULL AS isVoid
     FROM uploads CROSS JOIN changes ON changes.id = changeId
       LEFT JOIN attachments ON attachments.id = attachmentId
     WHERE uploads.state <> 'done' AND changes.state = 'done'
       AND attachmentId NOT IN
         (SELECT entityId FROM changes WHERE state <> 'done' AND op = 'delete')
     ORDER BY seq`,
  );

function touchUpload(tx: Transaction, { jobId }: StoredUpload): void {
  tx.touch('queue');
  tx.touchJobs([jobId]);
}

export function updateUpload(tx: Transaction, upload: StoredUpload, patch: Partial<StoredUpload>) {
  touchUpload(tx, upload);
  const settings = Object.keys(patch).map((name) => `${name} = ?`);
  const values: SqlValue[] = [...Object.values(patch), upload.attachmentId];
  return tx.run(`UPDATE uploads SET ${settings.join()} WHERE attachmentId = ?`, values);
}

export async function dropUpload(tx: Transaction, upload: StoredUpload): Promise<void> {
  touchUpload(tx, upload);
  await tx.run('DELETE FROM uploads WHERE attachmentId = ?', [upload.attachmentId]);
  await tx.run('DELETE FROM unsentImages WHERE attachmentId = ?', [upload.attachmentId]);
}
