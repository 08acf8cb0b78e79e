import { z } from 'zod';
import type { ColumnTable } from '../records/columnTable';
import { asDerivedIds, derivedIds, deriveIds } from './derivedIds';
import { squeeze, squeezed, unsqueeze } from './squeeze';

/** A shorter table is no larger as it is. */
const LEAST_ROWS = { toPack: 4, toSqueeze: 16 };
/** The columns that name a row of another table, which is usually in the same page. */
const PARENTS: Record<string, string | undefined> = { jobId: 'jobs', customerId: 'customers' };

const packedColumn = z.union([
  z.object({ all: z.union([z.string(), z.number(), z.boolean(), z.null()]) }),
  /** The same values as an earlier column of its table. */
  z.object({ like: z.string() }),
  /** The ids of these rows of another table. */
  z.object({ of: z.string(), rows: z.custom<number[]>(Array.isArray) }),
  squeezed,
]);
const packedIds = z.union([derivedIds, squeezed]);

type Tables = Record<string, ColumnTable>;
type PackedTable = Record<string, unknown>;

function mapValues<From, To>(from: Record<string, From>, by: (value: From, key: string) => To) {
  return Object.fromEntries(Object.entries(from).map(([key, value]) => [key, by(value, key)]));
}

/** A short way to say a column that repeats what the page says elsewhere; null if it does not. */
function asRepeat(name: string, table: ColumnTable, tables: Tables) {
  const values = table[name] ?? [];
  if (values.every((value) => value === values[0])) return { all: values[0] };

  const isAlike = (other: string) => values.every((value, row) => value === table[other]?.[row]);
  const like = Object.keys(table).find((other) => other === name || isAlike(other));
  if (like !== name) return { like };

  const of = PARENTS[name];
  if (!of) return null;
  const rowOf = new Map(tables[of]?.id?.map((id, row) => [id, row]));
  const rows = values.map((id) => rowOf.get(id));
  return rows.includes(undefined) ? null : { of, rows };
}

/** Leaving out repeats saves time as well as bytes. Packing `tightly` trades time for bytes. */
export function packTable(
  tableName: string,
  tables: Tables,
  { tightly, companyCode }: { tightly: boolean; companyCode: string },
): PackedTable {
  const table = tables[tableName] ?? {};
  return mapValues(table, (values, name) => {
    if (values.length < LEAST_ROWS.toPack) return values;
    const repeat = asRepeat(name, table, tables);
    if (repeat || !tightly || values.length < LEAST_ROWS.toSqueeze) return repeat ?? values;
    const derived = name === 'id' ? asDerivedIds(tableName, table, companyCode) : null;
    return derived ?? squeeze(values) ?? values;
  });
}

/** Ids come first, since other columns and tables refer to them. */
function unpackIds(table: PackedTable, name = 'id'): unknown[] {
  const sent = table[name];
  if (Array.isArray(sent)) return sent;
  const column = packedIds.parse(sent);
  return 'derivedFrom' in column
    ? deriveIds(column, unpackIds(table, column.derivedFrom))
    : unsqueeze(column);
}

/** Plain columns pass through. Throws for one that is neither plain nor packed. */
export function unpackTables(tables: Record<string, PackedTable>): Tables {
  const ids = mapValues(tables, (table) => unpackIds(table));
  return mapValues(tables, (packed, tableName) => {
    const id: unknown[] = ids[tableName] ?? [];
    const table: ColumnTable = { id };
    const unpack = (sent: unknown): unknown[] => {
      if (Array.isArray(sent)) return sent;
      const column = packedColumn.parse(sent);
      if ('all' in column) return id.map(() => column.all);
      if ('like' in column) return table[column.like] ?? [];
      if ('of' in column) return column.rows.map((row) => ids[column.of]?.[row]);
      return unsqueeze(column);
    };
    for (const [name, sent] of Object.entries(packed)) table[name] ??= unpack(sent);
    return table;
  });
}
