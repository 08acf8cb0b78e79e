import { sql } from 'kysely';
import type { Db } from '../storage/db';
import type { FileKind } from './fileKinds';
import { refusalOf } from './fileProblems';
import type { Header } from './header';
import { lostZeros, withoutLeadingZeros } from '../office/import/leadingZeros';
import { columnOf, type SheetRow } from './sheet';

/** Refuses each new key that differs from a known one only by leading zeros. */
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
  const byStem = new Map(Array.from(known, (each) => [withoutLeadingZeros(each), each]));
  const problems = rows.flatMap(({ line, values }) => {
    const written = values[key];
    if (typeof written !== 'string' || known.has(written)) return [];
    const similar = byStem.get(withoutLeadingZeros(written));
    if (!similar) return [];
    return { line, column: columnOf(header, key), message: `${lostZeros(written, similar)}.` };
  });
  if (problems.length > 0) throw refusalOf(problems);
}
