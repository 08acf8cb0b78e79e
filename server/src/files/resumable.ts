import { Refusal } from '@field-service/domain';
import type { UserCaller } from '../accounts/callers';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { formatMark, newestMark } from '../storage/marks';
import type { PartialFile } from '../storage/partialFileTables';
import { attachmentToUpload, storeUpload, type UploadTarget } from './attachments';
import { appendPiece, dropPartial, findPartial, readPieces } from './partialFiles';

/** From its last piece. */
const PARTIAL_KEPT_MS = 7 * 24 * 3_600_000;

/** How far an upload has come. A whole file has `received` equal to `size`. */
export interface Standing extends PartialFile {
  mark: string;
}

/** `isTaken` is false for a piece that does not start where the upload stands. */
type Answer = Standing & { isTaken: boolean };

/** An attachment's record opens its upload. Each user has their own, so none can spoil another's. */
async function standingIn(db: Db, services: Services, caller: UserCaller, target: UploadTarget) {
  const { id: attachmentId, bytes: size, remoteKey } = await attachmentToUpload(db, caller, target);
  const sender = `${caller.companyId}/${caller.userId}`;
  const id = `${sender}/${attachmentId}`;
  const expiresAt = instantOf(services, PARTIAL_KEPT_MS);
  const unbegun: PartialFile = { id, sender, size, received: 0, pieces: 0, expiresAt };
  const mark = formatMark(await newestMark(db, caller.companyId));
  if (remoteKey !== null) return { ...unbegun, received: size, mark };
  return { ...unbegun, ...(await findPartial(db, id, instantOf(services))), mark };
}

export function uploadStanding(
  services: Services,
  caller: UserCaller,
  target: UploadTarget,
): Promise<Standing> {
  return services.storage.read((db) => standingIn(db, services, caller, target));
}

export async function abandonUpload(services: Services, caller: UserCaller, target: UploadTarget) {
  const { id } = await uploadStanding(services, caller, target);
  await services.storage.write((db) => dropPartial(db, id));
}

/** Pieces that make the wrong file are dropped, so that the next try starts afresh. */
async function finish(
  services: Services,
  caller: UserCaller,
  upload: UploadTarget & { bytes: Buffer },
  file: PartialFile,
): Promise<string> {
  const dropPieces = async () => {
    if (file.pieces > 0) await services.storage.write((db) => dropPartial(db, file.id));
  };
  try {
    const { mark } = await storeUpload(services, caller, upload);
    await dropPieces();
    return mark;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'invalid') await dropPieces();
    throw error;
  }
}

/** Only the last piece takes the company's lock. */
export async function storePiece(
  services: Services,
  caller: UserCaller,
  target: UploadTarget,
  { offset, bytes }: { offset: number; bytes: Buffer },
): Promise<Answer> {
  const received = offset + bytes.length;
  const [standing, earlierPieces] = await services.storage.read(async (db) => {
    const found = await standingIn(db, services, caller, target);
    return [found, received === found.size ? await readPieces(db, found) : []] as const;
  });
  if (offset !== standing.received) return { ...standing, isTaken: false };
  if (bytes.length === 0) return { ...standing, isTaken: true };
  if (received > standing.size) {
    throw new Refusal('invalid', "The piece runs past the size in the file's record.");
  }

  const { mark, ...file } = standing;
  if (received === file.size) {
    const whole = { ...target, bytes: Buffer.concat([...earlierPieces, bytes]) };
    return { ...file, received, mark: await finish(services, caller, whole, file), isTaken: true };
  }
  const expiresAt = instantOf(services, PARTIAL_KEPT_MS);
  const isTaken = await services.storage.write(
    (db) => appendPiece(db, file, bytes, { now: instantOf(services), expiresAt }),
    { kind: 'send' },
  );
  if (!isTaken) return { ...(await uploadStanding(services, caller, target)), isTaken };
  return { ...file, received, expiresAt, mark, isTaken };
}
