import type { EarlierVisit, StoredValue } from '@field-service/domain';

/* About how many bytes things take once they are packed and compressed. */

const UUID_CHARS = 36;
const UUID_BYTES = 17;
const NUMBER_BYTES = 1.5;
const CHARS_PER_BYTE = 5;
const PROSE_CHARS_PER_BYTE = 3;

function valueBytes(value: StoredValue, column: number, row: readonly StoredValue[]): number {
  if (column > 0 && value === row[column - 1]) return 0;
  if (typeof value !== 'string') return value !== null && value > 1 ? NUMBER_BYTES : 0;
  if (value.length !== UUID_CHARS) return value.length / CHARS_PER_BYTE;
  // A row's own id is random. One that it refers to is a repeat.
  return column === 0 ? UUID_BYTES : NUMBER_BYTES;
}

export const rowBytes = (row: readonly StoredValue[]): number =>
  row.reduce<number>((sum, value, column) => sum + valueBytes(value, column, row), 0);

export const visitsBytes = (visits: readonly EarlierVisit[] | undefined): number =>
  visits ? UUID_BYTES + JSON.stringify(visits).length / PROSE_CHARS_PER_BYTE : 0;
