import type { EarlierVisit, StoredValue } from '@field-service/domain';

/* About how many bytes things take once they are packed and compressed. */

const UUID_CHARS = 36;
const UUID_BYTES = 17;
const NUMBER_BYTES = 1.5;
const CHARS_PER_BYTE = 5;
const PROSE_CHARS_PER_BYTE = 3;

export function rowBytes(row: readonly StoredValue[]): number {
  // A row's own id is random. The ids that it refers to are repeats, and cost no more than text.
  let bytes = String(row[0]).length === UUID_CHARS ? UUID_BYTES - UUID_CHARS / CHARS_PER_BYTE : 0;
  for (const value of row) {
    if (typeof value === 'string') bytes += value.length / CHARS_PER_BYTE;
    else if (value !== null && value > 1) bytes += NUMBER_BYTES;
  }
  return bytes;
}

export const visitsBytes = (visits: readonly EarlierVisit[] | undefined): number =>
  visits ? UUID_BYTES + JSON.stringify(visits).length / PROSE_CHARS_PER_BYTE : 0;
