import { MAX_FILE_BYTES, Refusal, RESCUE_ENTRIES, RESCUE_FORMAT } from '@field-service/domain';
import {
  describeIssues,
  MAX_RESCUE_BYTES,
  rescueWorkSchema,
  type RescueWork,
} from '@field-service/domain';
import AdmZip from 'adm-zip';
import { sha256 } from '../services';

/** Over 100,000 changes. */
const MAX_WORK_BYTES = 64 * 1024 * 1024;

export interface RescueFile {
  work: RescueWork;
  workSha256: string;
  signature: string;
  image(attachmentId: string): Buffer | undefined;
}

const damaged = (cause: string) =>
  new Refusal(
    'invalid',
    `The file is damaged, or is not a file of unsent work (${cause}). Save it from the phone again.`,
  );

function orDamaged<Result>(cause: string, read: () => Result): Result {
  try {
    return read();
  } catch {
    throw damaged(cause);
  }
}

function readWork(bytes: Buffer): RescueWork {
  const json = orDamaged(
    'its work is not JSON',
    () => JSON.parse(new TextDecoder().decode(bytes)) as unknown,
  );
  const { format = 0 } = rescueWorkSchema.pick({ format: true }).safeParse(json).data ?? {};
  if (format > RESCUE_FORMAT) {
    throw new Refusal(
      'invalid',
      'The file was saved by a newer app. Upgrade the server to read it.',
    );
  }
  const work = rescueWorkSchema.safeParse(json);
  if (!work.success) throw damaged(describeIssues(work.error));
  return work.data;
}

function requireWithinLimits(entries: readonly AdmZip.IZipEntry[]): void {
  const isOversized = ({ name, header }: AdmZip.IZipEntry) =>
    header.size > (name === RESCUE_ENTRIES.work ? MAX_WORK_BYTES : MAX_FILE_BYTES);
  const total = entries.reduce((sum, { header }) => sum + header.size, 0);
  if (total > MAX_RESCUE_BYTES || entries.some(isOversized)) {
    throw new Refusal('too_large', 'The file unpacks to more than any phone saves.');
  }
}

/** Checks the whole file first, so that a damaged one changes nothing. */
export function readRescueFile(bytes: Buffer): RescueFile {
  const entries = orDamaged('it is not a whole zip', () => new AdmZip(bytes).getEntries());
  requireWithinLimits(entries);
  // Reading an entry checks its CRC.
  for (const entry of entries) orDamaged('an entry fails its check', () => entry.getData());
  // Folders are ignored: some browsers unpack a download, and people then zip its folder.
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const read = (name: string) => byName.get(name)?.getData();

  const workBytes = read(RESCUE_ENTRIES.work);
  if (!workBytes) throw damaged(`it has no ${RESCUE_ENTRIES.work}`);
  return {
    work: readWork(workBytes),
    workSha256: sha256(workBytes),
    signature: String(read(RESCUE_ENTRIES.signature) ?? '').trim(),
    image: (attachmentId) => read(RESCUE_ENTRIES.image(attachmentId)),
  };
}
