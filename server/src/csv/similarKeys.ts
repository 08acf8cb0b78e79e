import { sql } from 'kysely';
import type { Db } from '../storage/db';
import type { FileKind } from './fileKinds';
import { refusalOf } from './fileProblems';
import type { Header } from './header';
import { bareKey, lostZeros } from '../office/import/leadingZeros';
import { columnOf, type SheetRow } from './sheet';

/** Refuses each new key that differs from a known one only as a spreadsheet would make it. */
export async function refuseSimilarKeys(
  db: Db,
  companyId: string,
  { list, key }: FileKind,
  { header, rows }: { header: Header; rows: readonly SheetRow[] },
): Promise<void> {
  const stored = await db.values(
    [key],
    sql`select ${sql.id(key)} from ${sql.id(list)} where "companyId" = ${companyId}`,
  );
  const known = new Set(stored.map(String));
  const byStem = new Map(Array.from(known, (each) => [bareKey(each), each]));
  const problems = rows.flatMap(({ line, values }) => {
    const written = values[key];
    if (typeof written !== 'string' || known.has(written)) return [];
    const similar = byStem.get(bareKey(written));
    if (!similar) return [];
    return { line, column: columnOf(header, key), message: `${lostZeros(written, similar)}.` };
  });
  if (problems.length > 0) throw refusalOf(problems);
}
