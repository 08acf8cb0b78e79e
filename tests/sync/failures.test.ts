import { expect, test } from 'vitest';
import { HOUR_MS, OFFLINE } from '../harness';
import { A, setUp } from './setUp';
import { spoil } from './spoil';

const logOf = async (phone) =>
  (await phone.select('SELECT event FROM syncLog ORDER BY seq')).map(({ event }) =>
    JSON.parse(event),
  );
const lastFailure = async (phone) =>
  (await logOf(phone)).findLast(({ name }) => name === 'failure').facts;

test('a reply that fails its schema is not taken for a lost connection', async () => {
  const { phone, link } = await setUp();
  const alter = (reply) => ({
    ...reply,
    body: JSON.stringify({ ...JSON.parse(reply.body), more: 'no' }),
  });
  link.once('/sync/download', { alter });
  await phone.sync();
  expect(phone.status).toMatchObject({ offline: false, failure: { kind: 'unreadable' } });
  expect(await lastFailure(phone)).toMatchObject({
    kind: 'unreadable',
    cause: 'more: invalid_type',
  });
});

test('a full disk is told from a mistake in the app, and both reach the log', async () => {
  const { phone, make, office } = await setUp();
  await office.import({ jobs: [{ number: 'A', itemDescription: 'Dryer' }] });
  phone.disk.isFull = true;
  await expect(phone.save(make.note(A, 'No room'))).rejects.toMatchObject({ kind: 'device' });
  await phone.sync();
  expect(phone.status.failure.kind).toBe('device');

  phone.disk.isFull = false;
  await [...phone.disk.databases.values()][0].exec('DROP TABLE shadows');
  await expect(phone.save(make.note(A, 'No table'))).rejects.toMatchObject({ kind: 'bug' });
  await phone.sync();
  const failures = (await logOf(phone)).filter(({ name }) => name === 'failure');
  expect(failures.map(({ facts }) => [facts.kind, facts.cause])).toEqual([
    ['device', 'Error: database or disk is full'],
    ['bug', 'SqliteError: no such table: shadows'],
  ]);
});

test("the log holds no token, note or customer's detail, and only the last 500 events", async () => {
  const { phone, link, make, timeline } = await setUp();
  const refused = make.note(A, 'Key safe 4711');
  link.fault = spoil(refused);
  await phone.save(refused, make.note(A, 'Key safe 4712'));
  await phone.sync();
  const log = await logOf(phone);
  expect(log.find(({ name }) => name === 'changes').facts).toMatchObject({
    accepted: 1,
    invalid: 1,
  });
  const token = link.requests[0].headers.Authorization.replace('Bearer ', '');
  for (const secret of [token, 'Key safe', (await phone.job(A)).customer.name]) {
    expect(JSON.stringify(log)).not.toContain(secret);
  }

  link.fault = () => OFFLINE;
  await phone.sync();
  await timeline.pass(100 * HOUR_MS);
  expect(await logOf(phone)).toHaveLength(500);
  expect(await lastFailure(phone)).toMatchObject({
    kind: 'unreachable',
    cause: 'Error: Network Error',
  });
});
