import { Refusal } from '@field-service/domain';
import type { Db } from '../storage/db';
import type { PartialFile } from '../storage/partialFileTables';

const MAX_UNFINISHED_MB = 100;
/** The largest file needs a quarter of this in a phone's smallest pieces. */
const MAX_PIECES = 10_000;

export function findPartial(db: Db, id: string, now: string): Promise<PartialFile | undefined> {
  return db.query
    .selectFrom('partialFiles')
    .selectAll()
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function readPieces(db: Db, { id, received }: PartialFile): Promise<Buffer[]> {
  const pieces = await db.query
    .selectFrom('filePieces')
    .select('bytes')
    .where('fileId', '=', id)
    .where('start', '<', received)
    .orderBy('start')
    .execute();
  return pieces.map(({ bytes }) => bytes);
}

export async function dropPartial(db: Db, id: string): Promise<void> {
  await db.query.deleteFrom('partialFiles').where('id', '=', id).execute();
}

/** A file's whole size counts from its first piece, so one that has begun can always finish. */
async function begin(db: Db, file: PartialFile, now: string): Promise<void> {
  await db.query.deleteFrom('partialFiles').where('expiresAt', '<=', now).execute();
  await db.upsert('partialFiles', [{ ...file }], { key: ['id'], update: () => false });
  const unfinished = await db.query
    .selectFrom('partialFiles')
    .select('size')
    .where('sender', '=', file.sender)
    .execute();
  if (unfinished.reduce((sum, { size }) => sum + size, 0) > MAX_UNFINISHED_MB * 1024 * 1024) {
    throw new Refusal(
      'too_large',
      `One user's unfinished uploads may come to ${MAX_UNFINISHED_MB} MB. Finish those first.`,
    );
  }
}

/** Adds a piece after `file.received`. False if another request has moved the file on meanwhile. */
export async function appendPiece(
  db: Db,
  file: PartialFile,
  bytes: Buffer,
  { now, expiresAt }: { now: string; expiresAt: string },
): Promise<boolean> {
  if (file.pieces >= MAX_PIECES) {
    throw new Refusal('too_large', `A file may come in at most ${MAX_PIECES} pieces.`);
  }
  if (file.received === 0) await begin(db, file, now);
  const { numUpdatedRows } = await db.query
    .updateTable('partialFiles')
    .set({ received: file.received + bytes.length, pieces: file.pieces + 1, expiresAt })
    .where('id', '=', file.id)
    .where('received', '=', file.received)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;
  const piece = { fileId: file.id, start: file.received, bytes };
  await db.query.insertInto('filePieces').values(piece).execute();
  return true;
}
