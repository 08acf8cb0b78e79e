import { photoEntry, Refusal, RowSet, write, type Attachment } from '@field-service/domain';
import { seesAllJobs, type Caller } from '../accounts/callers';
import { requireJob } from '../office/jobs';
import { sha256, type Services } from '../services';
import { inCommit } from '../storage/commit';
import type { Db } from '../storage/db';
import { everAssigned } from '../storage/jobPlacements';
import { formatMark, parseMarks, requireMarks } from '../storage/marks';
import { officeIds, selectRecord } from '../storage/records';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const KEY_ENDING = '.jpg';

/** Files are named by their content, so writing one again, or before its row, does no harm. */
export const fileName = (companyId: string, hash: string) => `${companyId}/${hash}.jpg`;
const noSuchFile = () => new Refusal('not_found', 'There is no such file.');

function requireJpeg(bytes: Buffer): void {
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Refusal('invalid', 'file: must be a JPEG image');
  }
}

/** Null when it has not arrived. Throws when it is on a job that was never the caller's. */
async function visibleAttachment(db: Db, caller: Caller, id: string): Promise<Attachment | null> {
  const attachment = await selectRecord(db, caller.companyId, 'attachments', id);
  if (!attachment || caller.kind === 'key' || seesAllJobs(caller)) return attachment;
  // Its author may have been a dispatcher then, and must still be able to send the file.
  if (attachment.authorId === caller.userId) return attachment;
  if ((await everAssigned(db, caller, [attachment.jobId])).size === 0) throw noSuchFile();
  return attachment;
}

/** An attachment's id, and the marks that the sender holds. */
export interface UploadTarget {
  id: string;
  mark?: string | undefined;
}

export async function attachmentToUpload(db: Db, caller: Caller, { id, mark }: UploadTarget) {
  await requireMarks(db, caller.companyId, parseMarks(mark));
  const attachment = await visibleAttachment(db, caller, id);
  if (attachment) return attachment;
  throw new Refusal('missing_dependency', "The file's record has not reached the store yet.");
}

export async function storeUpload(
  services: Services,
  caller: Caller,
  upload: UploadTarget & { bytes: Buffer },
): Promise<{ remoteKey: string; mark: string }> {
  const { companyId } = caller;
  const { bytes } = upload;
  const find = (db: Db) => attachmentToUpload(db, caller, upload);
  const expected = await services.storage.read(find);
  if (bytes.length !== expected.bytes || sha256(bytes) !== expected.sha256) {
    throw new Refusal('invalid', 'file: its size or SHA-256 differs from its record');
  }
  requireJpeg(bytes);
  await services.storage.files.write(fileName(companyId, expected.sha256), bytes);
  return inCommit(services, companyId, async (commit) => {
    const attachment = await find(commit.db);
    const remoteKey = attachment.id + KEY_ENDING;
    const rows = new RowSet();
    if (attachment.remoteKey === null) rows.put(write('attachments', { ...attachment, remoteKey }));
    await commit.save(rows);
    return { remoteKey, mark: formatMark(commit.mark) };
  });
}

export async function readAttachment(
  { storage }: Services,
  caller: Caller,
  remoteKey: string,
): Promise<{ bytes: Buffer; sha256: string }> {
  const id = remoteKey.slice(0, -KEY_ENDING.length);
  const attachment = await storage.read((db) => visibleAttachment(db, caller, id));
  if (attachment?.remoteKey !== remoteKey) throw noSuchFile();
  const bytes = await storage.files.read(fileName(caller.companyId, attachment.sha256));
  if (!bytes) throw noSuchFile();
  return { bytes, sha256: attachment.sha256 };
}

/** The id follows from the job and the image, so sending the same photo again adds nothing. */
export async function addOfficePhoto(
  services: Services,
  companyId: string,
  jobNumber: string,
  bytes: Buffer,
  caption: string | null,
): Promise<Attachment> {
  const job = await services.storage.read((db) => requireJob(db, companyId, jobNumber));
  requireJpeg(bytes);
  const hash = sha256(bytes);
  await services.storage.files.write(fileName(companyId, hash), bytes);
  return inCommit(services, companyId, async (commit) => {
    const id = officeIds.record(commit.company, 'attachments', job.number, hash);
    const known = await selectRecord(commit.db, companyId, 'attachments', id);
    const photo: Attachment = {
      id,
      jobId: job.id,
      kind: 'photo',
      remoteKey: id + KEY_ENDING,
      caption: caption || (known?.caption ?? null),
      bytes: bytes.length,
      sha256: hash,
      authorId: null,
      createdAt: known?.createdAt ?? commit.now,
      voidedAt: known?.voidedAt ?? null,
      voidReason: known?.voidReason ?? null,
    };
    const rows = new RowSet();
    rows.put(write('attachments', photo));
    rows.put(write('history', photoEntry(photo, commit.company.currency)));
    await commit.save(rows);
    return photo;
  });
}
