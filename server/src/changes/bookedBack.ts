import type { TableName } from '@field-service/domain';
import { z } from 'zod';
import { JOB_PARTS } from '../office/import/jobParts';
import type { Chunk } from '../office/import/step';
import type { Commit } from '../storage/commit';
import { selectRecords } from '../storage/records';

const BOOKED_LISTS = ['charges', 'payments', 'notes'] as const;
type BookedList = (typeof BOOKED_LISTS)[number];

/** The tables whose rows the office can book back from an export. */
export const BOOKED_TABLES: readonly TableName[] = BOOKED_LISTS.map((list) => JOB_PARTS[list]);

/** The field's rows among these ids, by their own id and by that of the change that made them. */
async function fieldRowIds({ db, company }: Commit, list: BookedList, ids: readonly string[]) {
  const changes = await db.query
    .selectFrom('appliedChanges')
    .select(['id', 'recordId'])
    .where('companyId', '=', company.id)
    .where(db.isIn('id', ids))
    .execute();
  const made = new Map(changes.map(({ id, recordId }) => [id, recordId]));
  const named = ids.map((id) => [id, made.get(id) ?? id] as const);
  const rows = await selectRecords(db, company.id, JOB_PARTS[list], {
    by: 'id',
    values: named.map(([, rowId]) => rowId),
  });
  const fromField = new Set(
    rows.filter((row) => ('takenBy' in row ? row.takenBy : row.authorId)).map(({ id }) => id),
  );
  return new Map(named.filter(([, rowId]) => fromField.has(rowId)));
}

/**
 * An import leaves a row from the field alone when a `ref` is its id. This makes that so for every
 * way in which an export names the row: by `id` or `recordId`, in either case.
 */
export async function recogniseBookedBack({ commit, entries }: Chunk<'jobs'>): Promise<void> {
  for (const list of BOOKED_LISTS) {
    const lists: { ref: string }[][] = entries.map(({ record }) => record[list] ?? []);
    const ids = lists
      .flat()
      .flatMap(({ ref }) => (z.regexes.guid.test(ref) ? [ref, ref.toLowerCase()] : []));
    if (ids.length === 0) continue;
    const rowIds = await fieldRowIds(commit, list, [...new Set(ids)]);
    for (const records of lists) {
      for (const record of [...records]) {
        const rowId = rowIds.get(record.ref) ?? rowIds.get(record.ref.toLowerCase());
        if (!rowId || rowId === record.ref) continue;
        if (records.some(({ ref }) => ref === rowId)) records.splice(records.indexOf(record), 1);
        else record.ref = rowId;
      }
    }
  }
}
