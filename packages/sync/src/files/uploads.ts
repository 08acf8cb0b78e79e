import type { Engine } from '../engine/engine';
import type { Transaction } from '../db/db';
import { SyncFailure, toFailure } from '../transport/failure';
import { acceptMark, exchange } from '../engine/exchange';
import { msUntil, soonest, waitAfterMs } from '../pacing/schedule';
import { fileName } from './fileName';

export interface StoredUpload {
  changeId: string;
  attachmentId: string;
  jobId: string;
  state: 'pending' | 'failed' | 'done';
  attempts: number;
  nextTryMs: number | null;
  errorCode: string | null;
  error: string | null;
  /** 1 when trying again is not likely to help, so the user is told and may give the file up. */
  stuck: number;
}

/** Signatures go first, but a file that keeps failing must not stay at the head of the line. */
const READY = `
  SELECT uploads.* FROM uploads JOIN changes ON changes.id = changeId
  WHERE uploads.state <> 'done' AND changes.state = 'done'
  ORDER BY uploads.attempts, kind <> 'signature', seq`;

function touchUpload(tx: Transaction, { jobId }: StoredUpload): void {
  tx.touch('queue');
  tx.touchJobs([jobId]);
}

async function sendFile(engine: Engine, upload: StoredUpload, state: Transaction['state']) {
  const { api, files, status, database } = engine;
  const { attachmentId } = upload;
  const bytes = await files.read(fileName(attachmentId));
  if (!bytes) {
    throw new SyncFailure('refused', 'The file is no longer on this device.', { code: 'fileLost' });
  }
  const showProgress = (fraction: number) => {
    if (status.current.upload?.attachmentId === attachmentId) {
      status.update({ upload: { attachmentId, fraction } });
    }
  };
  status.update({ upload: { attachmentId, fraction: 0 } });
  try {
    const send = (marks: readonly string[]) => api.upload(attachmentId, bytes, marks, showProgress);
    const answered = await exchange(engine, send, state);
    await database.write((tx) => {
      acceptMark(tx, answered);
      touchUpload(tx, upload);
      return tx.run(
        `UPDATE uploads SET state = 'done', attempts = attempts + 1, nextTryMs = NULL,
           errorCode = NULL, error = NULL, stuck = 0 WHERE attachmentId = ?`,
        [attachmentId],
      );
    });
  } finally {
    status.update({ upload: null });
  }
}

/** A failure that is down to the file gives it a wait of its own; any other stops the lane. */
async function recordFailure(
  { database, ports }: Engine,
  upload: StoredUpload,
  failure: SyncFailure,
) {
  if (failure.kind === 'restored') throw failure;
  const isStuck = failure.kind === 'refused' || failure.kind === 'tooLarge';
  const isOwn = isStuck || failure.kind === 'fault';
  const nextTryMs = isOwn ? ports.clock.now() + waitAfterMs(upload.attempts + 1) : null;
  await database.write((tx) => {
    touchUpload(tx, upload);
    return tx.run(
      `UPDATE uploads SET state = 'failed', attempts = attempts + 1, nextTryMs = ?, errorCode = ?,
         error = ?, stuck = ? WHERE attachmentId = ?`,
      [nextTryMs, failure.code, failure.message, Number(isStuck), upload.attachmentId],
    );
  });
  if (!isOwn) throw failure;
}

/** Uploads each file whose record is at the server. Returns how long until one is due again. */
export async function uploadFiles(
  engine: Engine,
  hurried: boolean,
  onUploaded: () => void,
): Promise<number | null> {
  const tried = new Set<string>();
  for (;;) {
    const [ready, state] = await engine.database.read(
      async (db) => [await db.all<StoredUpload>(READY), db.state] as const,
    );
    const waitOf = ({ nextTryMs }: StoredUpload) => msUntil(nextTryMs, engine.ports.clock.now());
    const upload = ready.find(
      (each) => !tried.has(each.attachmentId) && (hurried || waitOf(each) === 0),
    );
    if (!upload) return soonest(ready.map(waitOf));
    tried.add(upload.attachmentId);
    await sendFile(engine, upload, state).then(onUploaded, (error: unknown) =>
      recordFailure(engine, upload, toFailure(error)),
    );
  }
}
