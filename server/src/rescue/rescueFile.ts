import { MAX_FILE_BYTES, Refusal, RESCUE_ENTRIES, RESCUE_FORMAT } from '@field-service/domain';
import { MAX_RESCUE_BYTES, rescueWorkSchema, type RescueWork } from '@field-service/domain';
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

function orDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch {
    throw new Refusal(
      'invalid',
      'The file is damaged, or is not a file of unsent work. Save it from the phone again.',
    );
  }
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
  const entries = orDamaged(() => new AdmZip(bytes).getEntries());
  requireWithinLimits(entries);
  // Reading an entry checks its CRC.
  for (const entry of entries) orDamaged(() => entry.getData());
  // Folders are ignored: some browsers unpack a download, and people then zip its folder.
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const read = (name: string) => byName.get(name)?.getData();

  const workBytes = read(RESCUE_ENTRIES.work) ?? Buffer.alloc(0);
  const json = orDamaged(() => JSON.parse(new TextDecoder().decode(workBytes)) as unknown);
  const { format } = orDamaged(() => rescueWorkSchema.pick({ format: true }).parse(json));
  if (format > RESCUE_FORMAT) {
    throw new Refusal(
      'invalid',
      'The file was saved by a newer app. Upgrade the server to read it.',
    );
  }
  return {
    work: orDamaged(() => rescueWorkSchema.parse(json)),
    workSha256: sha256(workBytes),
    signature: String(read(RESCUE_ENTRIES.signature) ?? '').trim(),
    image: (attachmentId) => read(RESCUE_ENTRIES.image(attachmentId)),
  };
}
