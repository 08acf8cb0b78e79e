import { sql } from 'kysely';
import type { Db } from '../db';
import { packEvents } from '../packedEvents';
import { addColumns, createIndex, createTable, type Migration } from './shapes';

const ROWS_AT_A_TIME = 2000;
const BOOKED_ENTITIES = ['chargeLine', 'payment', 'historyEntry'];

interface WholeRow {
  id: string;
  hash: string;
  result: string;
  arrival: number;
  event: string;
}

function readEvent({ id, event: json }: WholeRow) {
  const event = JSON.parse(json) as {
    entity: string;
    op: string;
    username: string;
    record: { id: string };
    voided: object | null;
  };
  // A void keeps the id under which it has been exported.
  const voidId = event.voided && (event.op === 'delete' ? id : `${id}:void`);
  return { ...event, voidId, causeId: null, rescued: false };
}

async function slimAnswers(db: Db, companyId: string, rows: readonly WholeRow[]) {
  const users = await db.query
    .selectFrom('users')
    .select(['id', 'username'])
    .where('companyId', '=', companyId)
    .execute();
  const userIds = new Map(users.map(({ id, username }) => [username, id]));
  const answers = rows.map((row) => {
    const { entity, op, username, record } = readEvent(row);
    const { outcome, server } = JSON.parse(row.result) as { outcome: string; server?: object };
    return {
      companyId,
      id: row.id,
      hash: row.hash.slice(0, 32),
      userId: userIds.get(username) ?? '',
      result: server ? JSON.stringify({ outcome, server }) : null,
      recordId: op === 'create' && BOOKED_ENTITIES.includes(entity) ? record.id : null,
    };
  });
  await db.upsert('appliedChanges', answers, { key: ['companyId', 'id'], update: () => false });
}

/** Every event keeps its arrival number, so the cursors that were given out still hold. */
async function packRuns(db: Db, companyId: string, rows: readonly WholeRow[]) {
  let run: object[] = [];
  for (const [index, row] of rows.entries()) {
    run.push(readEvent(row));
    const endArrival = row.arrival + 1;
    if (rows[index + 1]?.arrival === endArrival) continue;
    const packed = { companyId, endArrival, count: run.length, events: packEvents(run) };
    await db.query.insertInto('feedRuns').values(packed).execute();
    run = [];
  }
}

async function moveEvents(db: Db, companyId: string) {
  for (let after: number | undefined = -1; after !== undefined;) {
    const { rows }: { rows: WholeRow[] } = await sql<WholeRow>`select * from "wholeChanges"
      where "companyId" = ${companyId} and arrival > ${after}
      order by arrival limit ${ROWS_AT_A_TIME}`.execute(db.query);
    await packRuns(db, companyId, rows);
    await slimAnswers(db, companyId, rows);
    after = rows.at(-1)?.arrival;
  }
}

/** With a rowid, SQLite would keep each long key twice. */
async function createAnswersTable(db: Db) {
  const isSqlite = db.engine === 'sqlite';
  const text = isSqlite ? 'text' : sql`text collate "C"`;
  await db.query.schema
    .createTable('appliedChanges')
    .addColumn('companyId', text)
    .addColumn('id', text)
    .addPrimaryKeyConstraint('appliedChanges_key', ['companyId', 'id'])
    .modifyEnd(isSqlite ? sql`without rowid` : sql``)
    .execute();
  await addColumns(db, 'appliedChanges', {
    hash: 'text',
    userId: 'text',
    result: 'text',
    recordId: 'text',
  });
}

async function splitFeedFromAnswers(db: Db) {
  const { schema } = db.query;
  await createTable(db, 'feedRuns', ['companyId', 'endArrival'], {
    companyId: 'text',
    endArrival: 'bigint',
    count: 'bigint',
  });
  await schema
    .alterTable('feedRuns')
    .addColumn('events', db.engine === 'postgres' ? 'bytea' : 'blob')
    .execute();
  await schema.alterTable('appliedChanges').renameTo('wholeChanges').execute();
  await createAnswersTable(db);
  for (const { id } of await db.query.selectFrom('company').select('id').execute())
    await moveEvents(db, id);
  await schema.dropTable('wholeChanges').execute();
}

export const changeRecords: Migration = async (db) => {
  await splitFeedFromAnswers(db);
  await addColumns(db, 'counters', { restores: 'bigint', restoredAt: 'text' });
  await addColumns(db, 'spareParts', { countedAt: 'text' });
  await addColumns(db, 'jobs', { statusAside: 'text' });
  const ownChange = { companyId: 'text', userId: 'text', id: 'text' } as const;
  await createTable(db, 'discardedChanges', Object.keys(ownChange), ownChange);
  await createTable(db, 'heldChanges', [...Object.keys(ownChange), 'hash'], {
    ...ownChange,
    hash: 'text',
    itemId: 'text',
    jobId: 'text',
    reason: 'text',
    change: 'text',
    arrival: 'bigint',
  });
  await createIndex(db, 'heldChangesByItem', 'heldChanges', ['companyId', 'itemId']);
  await createTable(db, 'idSeries', ['companyId', 'series'], {
    companyId: 'text',
    series: 'text',
    userId: 'text',
  });
  await createTable(db, 'lastSet', ['companyId', 'key'], {
    companyId: 'text',
    key: 'text',
    at: 'text',
  });
  await createTable(db, 'lostCounts', ['companyId', 'changeId'], {
    companyId: 'text',
    changeId: 'text',
    partId: 'text',
    figure: 'bigint',
    qty: 'bigint',
  });
  await createTable(db, 'healthProbe', ['id'], { id: 'bigint', filler: 'text' });
};
