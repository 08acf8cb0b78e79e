import { CATALOGUE_TABLES } from '@field-service/domain';
import { sql } from 'kysely';
import { columnNames } from '../storage/records';
import type { Bookmark, Cursor, View } from './cursor';
import { ROWS_PER_READ, type Filling, type Reached } from './filling';
import type { Move } from './placements';

/* The tables that every phone of a company holds whole. They are read in the order of writing. */

const SHARED_TABLES = ['users', ...CATALOGUE_TABLES] as const;
type SharedTable = (typeof SHARED_TABLES)[number];
export type Bookmarks = NonNullable<Cursor['catalogues']>;

const afterVersionOf = (view: Pick<View, 'version'> | null): Bookmark => [
  (view?.version ?? 0) + 1,
  '',
];

function rowsAfter(
  { companyId, since }: Pick<Move, 'companyId' | 'since'>,
  table: SharedTable,
  after?: Bookmark | null,
) {
  const [version, id] = after ?? afterVersionOf(since);
  return sql`${sql.id(table)} where "companyId" = ${companyId}
    and (version, id) > (${Number(version) || 0}, ${id})`;
}

/** Most updates are of jobs alone, and one statement then stands for a read of each table. */
export async function tablesWithoutNews(move: Pick<Move, 'db' | 'companyId' | 'since'>) {
  if (!move.since) return [];
  const hasNews = await Promise.all(
    SHARED_TABLES.map((table) =>
      move.db.hasAny(sql`select * from ${rowsAfter(move, table)} order by version, id`),
    ),
  );
  return SHARED_TABLES.filter((_, index) => !hasNews[index]);
}

export async function addSharedRows(
  { move, page, pause, quietTables }: Filling,
  table: SharedTable,
  from: Bookmark | null,
): Promise<Reached> {
  let after = from;
  const isPastView = !from || Number(from[0]) > (move.since?.version ?? 0);
  while (page.roomInRows > 0) {
    if (isPastView && quietTables.includes(table)) return { after, isDone: true };
    const limit = Math.min(ROWS_PER_READ, page.roomInRows);
    const rows = await move.db.values(
      [...columnNames(table), 'version'],
      sql`select * from ${rowsAfter(move, table, after)} order by version, id limit ${limit}`,
    );
    for (const row of rows) {
      if (page.roomInRows === 0) return { after, isDone: false };
      after = [Number(row.pop()), String(row[0])];
      page.add(table, row);
    }
    if (rows.length < limit) return { after, isDone: true };
    await pause();
  }
  return { after, isDone: false };
}

/** A catalogue belongs to no pass. Its bookmark only moves on, so jobs can go past it at any page. */
export async function addCatalogues(filling: Filling, from: Bookmarks = {}) {
  const bookmarks: Bookmarks = {};
  let isDone = true;
  for (const table of CATALOGUE_TABLES) {
    const start = from[table] ?? afterVersionOf(filling.move.since);
    const reached = await addSharedRows(filling, table, start);
    bookmarks[table] = reached.after ?? start;
    isDone &&= reached.isDone;
  }
  return { bookmarks, isDone };
}

export async function countCatalogueRows(move: Move, from: Bookmarks = {}): Promise<number> {
  let total = 0;
  for (const table of CATALOGUE_TABLES) {
    const counted = sql<{
      count: number;
    }>`select count(*) as count from ${rowsAfter(move, table, from[table])}`;
    total += (await counted.execute(move.db.query)).rows[0]?.count ?? 0;
  }
  return total;
}
