import { fromStoredRow, isFinished, JOB_TABLES, TABLE_NAMES } from '@field-service/domain';
import { searchParts } from '@field-service/sync';
import dayjs from 'dayjs';
import assert from 'node:assert/strict';
import { sha256 } from '../harness';
import { PART_CODES } from './backOffice';

const HISTORY_DAYS = 90;

/** The server's rows that this phone should hold, by the contract and not by the server's code. */
function scopeOf(server, { session, timeline }) {
  const user = server.users.find(({ id }) => id === session.account.userId);
  const today = dayjs(timeline.nowMs).startOf('day');
  const startsBefore = today.add(session.daysAhead + 1, 'day').toISOString();
  const endsFrom = today.subtract(HISTORY_DAYS, 'day').toISOString();
  const jobs = server.jobs.filter(
    (job) =>
      (user.role === 'dispatcher' || job.assigneeId === user.id) &&
      job.scheduledStart < startsBefore &&
      (job.scheduledEnd >= endsFrom || !isFinished(job.status)),
  );
  const jobIds = new Set(jobs.map(({ id }) => id));
  const customerIds = new Set(jobs.map(({ customerId }) => customerId));
  const ofJobs = (table) => [table, server[table].filter(({ jobId }) => jobIds.has(jobId))];
  return {
    ...server,
    ...Object.fromEntries(JOB_TABLES.map(ofJobs)),
    jobs,
    customers: server.customers.filter(({ id }) => customerIds.has(id)),
    orders: server.orders.filter((row) => customerIds.has(row.customerId) || jobIds.has(row.jobId)),
  };
}

function assertSameRows(who, table, shown, expected) {
  const rest = new Map(shown.map((row) => [row.id, row]));
  for (const row of expected) {
    const own = rest.get(row.id);
    assert(own, `${who} lacks ${table} ${JSON.stringify(row)}`);
    if (JSON.stringify(own) !== JSON.stringify(row))
      assert.deepEqual({ who, ...own }, { who, ...row });
    rest.delete(row.id);
  }
  assert(rest.size === 0, `${who} has kept ${table} ${JSON.stringify([...rest.values()][0])}`);
}

/**
 * The phone shows exactly the server's view of its scope. A refused change keeps its effect on the
 * phone, so while there is one, only the other jobs are compared.
 */
export async function checkPhone(phone, server) {
  const who = `The phone of ${phone.credentials.username}`;
  const expected = scopeOf(server, phone);
  const unsettled = new Set((await phone.queue()).map(({ jobId }) => jobId));
  for (const table of unsettled.size > 0 ? ['jobs', ...JOB_TABLES] : TABLE_NAMES) {
    const stored = await phone.select(`SELECT * FROM ${table}`);
    const shown = stored.map((row) => fromStoredRow(table, row));
    const settled = (rows) => rows.filter((row) => !unsettled.has(row.jobId ?? row.id));
    assertSameRows(who, table, settled(shown), settled(expected[table]));
  }

  for (const code of unsettled.size > 0 ? [] : PART_CODES) {
    const [shown] = await phone.session.read(searchParts(code));
    const { stockQty } = server.spareParts.find(({ id }) => id === code);
    assert.equal(shown.stockQty, stockQty, `${who} shows the wrong stock of ${code}`);
  }
  const [files] = phone.disk.folders.values();
  for (const { id, sha256: hash } of server.attachments) {
    const bytes = files.get(`${id}.jpg`);
    if (bytes) assert.equal(sha256(bytes), hash, `${who} holds a damaged file`);
  }
  assert.deepEqual(await phone.select('SELECT id FROM pings'), [], `${who} has pings unsent`);
}
