import { z } from 'zod';
import { numbers, packNumbers, unpackNumbers } from './digits';
import { codes, packCodes, packPhrases, phrases, unpackCodes, unpackPhrases } from './texts';
import { isUuid, packUuids, unpackUuids } from './uuids';

/** The distance between any two such numbers is exact. */
const LARGEST_NUMBER = 2 ** 51;
const INSTANT_CHARS = 24;

/** A column in a form that compresses better than its JSON does. */
export const squeezed = z.union([
  z.object({ numbers }),
  z.object({ instants: numbers }),
  z.object({ uuids: z.string() }),
  z.object({ codes }),
  z.object({ phrases }),
]);
export type Squeezed = z.output<typeof squeezed>;

const isText = (value: unknown) => typeof value === 'string';
const isWhole = (value: unknown): value is number =>
  Number.isInteger(value) && Math.abs(value as number) < LARGEST_NUMBER;
const isInstant = (text: string) =>
  text.length === INSTANT_CHARS && new Date(text).toJSON() === text;

/** The form follows from the values alone, so a new column needs nothing here. Null if none suits. */
export function squeeze(values: readonly unknown[]): Squeezed | null {
  if (values.every(isWhole)) return { numbers: packNumbers(values) };
  if (!values.every(isText)) return null;
  if (values.every(isInstant)) return { instants: packNumbers(values.map(Date.parse)) };
  if (values.every(isUuid)) return { uuids: packUuids(values) };
  const codes = packCodes(values);
  if (codes) return { codes };
  const phrases = packPhrases(values);
  return phrases && { phrases };
}

export function unsqueeze(column: Squeezed): unknown[] {
  if ('numbers' in column) return unpackNumbers(column.numbers);
  if ('uuids' in column) return unpackUuids(column.uuids);
  if ('codes' in column) return unpackCodes(column.codes);
  if ('phrases' in column) return unpackPhrases(column.phrases);
  return unpackNumbers(column.instants).map((ms) => new Date(ms).toISOString());
}
