import { expect, test } from 'vitest';
import { openNodeDatabase } from '../node/database';
import { DeviceDatabase } from './deviceDatabase';
import { packed } from './packed';

async function open() {
  const sql = await openNodeDatabase(':memory:');
  const statements = [];
  const all = (text, params) => (statements.push(text), sql.all(text, params));
  const database = await DeviceDatabase.open({ ...sql, all }, { userId: 'u', companyId: 'c' });
  statements.length = 0;
  return { database, statements };
}

const keys = (jobId) => (db) => packed(db, 'key', 'SELECT * FROM drafts WHERE jobId = ?', [jobId]);
const addDraft = (jobId, key) => (tx) =>
  tx.run('INSERT INTO drafts VALUES (?, ?, ?)', [jobId, key, '{}']);

test('reads that are asked together are one statement, and each has its own answer', async () => {
  const { database, statements } = await open();
  await database.write(addDraft('a', 'note'));
  await database.write(addDraft('b', 'line'));
  const answers = await Promise.all(['a', 'b', 'c'].map((id) => database.readTogether(keys(id))));
  expect(answers).toEqual([['note'], ['line'], []]);
  expect(statements).toHaveLength(1);
});

test('a read that is asked after a write sees it, though an earlier read still waits', async () => {
  const { database } = await open();
  const [before, , after] = await Promise.all([
    database.readTogether(keys('a')),
    database.write(addDraft('a', 'note')),
    database.readTogether(keys('a')),
  ]);
  expect([before, after]).toEqual([[], ['note']]);
});

test('a write waits for the slowest read of a turn, and one that throws fails alone', async () => {
  const { database } = await open();
  const [broken, twice] = await Promise.allSettled([
    database.readTogether(() => Promise.reject(new Error('Broken'))),
    database.readTogether(async (db) => [await keys('a')(db), await keys('a')(db)]),
    database.write(addDraft('a', 'note')),
  ]);
  expect(broken).toMatchObject({ reason: { message: 'Broken' } });
  expect(twice).toMatchObject({ value: [[], []] });
});

test('every read of a closed database is refused', async () => {
  const { database } = await open();
  await database.close();
  for (const jobId of ['a', 'b'])
    await expect(database.readTogether(keys(jobId))).rejects.toThrow('closed');
});
