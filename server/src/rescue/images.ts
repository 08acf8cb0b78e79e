import { imageOf, Refusal, type Attachment } from '@field-service/domain';
import { fileName, storeUpload } from '../files/attachments';
import { sha256, type Services } from '../services';
import { selectRecords } from '../storage/records';
import type { RescueFile } from './rescueFile';

/** Images are named by their content, so one can lie there until its record is accepted. */
export async function keepImages(
  { storage }: Services,
  { work, image }: RescueFile,
): Promise<void> {
  for (const wanted of work.changes.flatMap((change) => imageOf(change) ?? [])) {
    const bytes = image(wanted.id);
    if (!bytes || sha256(bytes) !== wanted.sha256) continue;
    await storage.files.write(fileName(work.companyId, wanted.sha256), bytes);
  }
}

async function attach(services: Services, companyId: string, record: Attachment): Promise<boolean> {
  const bytes = await services.storage.files.read(fileName(companyId, record.sha256));
  if (!bytes) return false;
  try {
    await storeUpload(services, { kind: 'key', companyId }, { id: record.id, bytes });
    return true;
  } catch (error) {
    // An upload of it would have been refused too, which is no reason to go without the others.
    if (error instanceof Refusal && error.code === 'invalid') return false;
    throw error;
  }
}

/** Gives the records of applied changes the images that were kept for them. */
export async function attachImages(
  services: Services,
  companyId: string,
  changes: readonly unknown[],
) {
  const { storage } = services;
  const values = changes.flatMap((change) => imageOf(change)?.id ?? []);
  const records = await storage.read((db) =>
    selectRecords(db, companyId, 'attachments', { by: 'id', values }),
  );
  const counts = { images: 0, imagesMissing: 0 };
  for (const record of records.filter(({ remoteKey }) => remoteKey === null)) {
    counts[(await attach(services, companyId, record)) ? 'images' : 'imagesMissing']++;
  }
  return counts;
}
