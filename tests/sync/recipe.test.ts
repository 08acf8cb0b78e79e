import { pence } from '@field-service/server/testing';
import { expect, test, vi } from 'vitest';
import { kinds } from '../../packages/domain/src/changes/kinds';
import { createJobTable } from '../../server/src/storage/migrations/shapes';
import { restorableStorage } from '../../server/src/testing/restorableStorage';
import { A, setUp } from './setUp';

// Each mock is one step of "Adding a kind of change" in docs/architecture.md.

vi.mock('../../packages/domain/src/records/tables', async (original) => {
  const { tables, TABLE_NAMES, JOB_TABLES, ...rest } = await original();
  const { integer, text } = await import('../../packages/domain/src/records/column');
  return {
    ...rest,
    tables: { ...tables, readings: { id: text, jobId: text, value: integer } },
    TABLE_NAMES: [...TABLE_NAMES, 'readings'],
    JOB_TABLES: [...JOB_TABLES, 'readings'],
  };
});

vi.mock('../../packages/sync/src/db/migrations', async (original) => {
  const { MIGRATIONS, ...rest } = await original();
  const readings = `CREATE TABLE readings (id TEXT PRIMARY KEY, jobId TEXT, value INTEGER, generation INTEGER)`;
  return { ...rest, MIGRATIONS: [...MIGRATIONS, readings] };
});

vi.mock('../../packages/domain/src/changes/kinds', async (original) => ({
  kinds: { ...(await original()).kinds, ...(await import('./recipeKind')) },
}));

async function withReadings() {
  const storage = await restorableStorage();
  await storage.write((db) => createJobTable(db, 'readings', { value: 'bigint' }));
  const world = await setUp({ storage });
  const reading = {
    ...world.make.note(A, ''),
    kind: 'addReading',
    payload: { jobId: A, value: 7 },
  };
  return { ...world, reading };
}

test('a new kind that also writes a charge line gives the right balance and export', async () => {
  const { phone, make, office, reading } = await withReadings();
  await phone.save(make.charge(A, 10_000, { taxable: false }));
  await phone.sync();

  await phone.save(reading);
  expect((await phone.job(A)).job.outstandingBalance).toBe(14_800);
  await phone.sync();

  expect((await office.job('A')).job.outstandingBalance).toBe(14_800);
  expect(pence((await office.export('charges')).rows, 'gross')).toBe(14_800);
  expect(await phone.select('SELECT value FROM readings')).toEqual([{ value: 7 }]);
});

test.each([
  ['writes chargeLines without listing it', { writes: [] }],
  ['reads attachments without declaring it', { apply: ({ rows }) => rows.ofJob('attachments', A) }],
  [
    'reads spareParts without declaring it',
    { apply: ({ rows }) => rows.get('spareParts', 'PUMP') },
  ],
])('a kind that %s fails at its first save', async (message, slip) => {
  const { phone, reading } = await withReadings();
  const { addReading } = kinds;
  kinds.addReading = { ...addReading, ...slip };

  await expect(phone.save(reading)).rejects.toThrow(`addReading ${message}`);
  kinds.addReading = addReading;
});
