import { sql } from 'kysely';
import { addColumns, type Migration } from './shapes';

export const countRefs: Migration = async (db) => {
  await addColumns(db, 'spareParts', { countRef: 'text' });
  await addColumns(db, 'lostCounts', { memo: 'text' });
  await sql`update "lostCounts" set memo = 'count ' || figure`.execute(db.query);
  await db.query.schema.alterTable('lostCounts').dropColumn('figure').execute();
};
