import { z } from 'zod';
import { derivedId } from '../ids';
import type { ColumnTable } from '../records/columnTable';

/** The tables whose rows carry the office's key that their id was made from. */
const OFFICE_KEYS: Record<string, string | undefined> = { jobs: 'number', customers: 'ref' };

/** Ids that need not travel: each follows from some `keys` and the row's value in another column. */
export const derivedIds = z.object({ derivedFrom: z.string(), keys: z.array(z.string()) });
type DerivedIds = z.output<typeof derivedIds>;

export const deriveIds = ({ keys }: DerivedIds, values: readonly unknown[]): string[] =>
  values.map((value) => derivedId(...keys, String(value)));

/** Null unless that gives every id exactly. */
export function asDerivedIds(
  tableName: string,
  table: ColumnTable,
  companyCode: string,
): DerivedIds | null {
  const derivedFrom = OFFICE_KEYS[tableName];
  const values = derivedFrom && table[derivedFrom];
  if (!values) return null;
  const column = { derivedFrom, keys: [companyCode.toLowerCase(), tableName] };
  return deriveIds(column, values).every((id, row) => id === table.id?.[row]) ? column : null;
}
