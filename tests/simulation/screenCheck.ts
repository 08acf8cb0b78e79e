import assert from 'node:assert/strict';
import { CREATES, jobIdOfEntry } from './ledger';
import { balanceOf } from './billModel';

/** Such a change is no longer replayed, so the next rewind of its job would hide its row. */
const CONFIRMED_EARLY = `SELECT changes.id FROM changes JOIN shadows ON shadows.id = entityId
  WHERE confirmed = 1 AND op = 'create' AND row IS NULL AND changes.scope NOT IN (SELECT jobId FROM departures)`;

const byJob = (table) => `SELECT * FROM ${table} WHERE jobId IN (SELECT value FROM json_each(?))`;

/**
 * What must hold after every commit on a phone, for the jobs that it touched: no work of the
 * user's is hidden, and no job is there by halves.
 */
export async function checkScreen(db, saved, touchedJobIds) {
  const isTouched = (id) => touchedJobIds === 'all' || touchedJobIds.has(id);
  const held = await db.all('SELECT id, number, statusAt, outstandingBalance FROM jobs');
  const jobs = new Map(held.filter(({ id }) => isTouched(id)).map((job) => [job.id, job]));

  for (const entry of saved) {
    const jobId = jobIdOfEntry(entry);
    // What a restore took away comes back by being sent again, which the end of the run checks.
    if (jobId === null || !isTouched(jobId) || entry.mayBeLost) continue;
    const job = jobs.get(jobId);
    const what = `${entry.kind} ${entry.id}`;
    assert(
      job || entry.wasTaken || entry.outlivedItsJob,
      `A job left the phone with ${what} unsent`,
    );
    if (job && CREATES[entry.kind]) {
      const sql = `SELECT 1 FROM ${CREATES[entry.kind]} WHERE id = ?`;
      assert((await db.all(sql, [entry.entityId])).length, `The row of ${what} is not shown`);
    } else if (job && entry.kind === 'setStatus') {
      const sql = 'SELECT 1 FROM history WHERE id = ?';
      assert((await db.all(sql, [`${entry.id}:change`])).length, `${what} is not shown`);
    }
  }

  assert.deepEqual(await db.all(CONFIRMED_EARLY), [], 'A change was confirmed before its row came');

  const ids = [JSON.stringify([...jobs.keys()])];
  const money = {
    lines: await db.all(byJob('orderLines'), ids),
    charges: await db.all(byJob('chargeLines'), ids),
    payments: await db.all(byJob('payments'), ids),
  };
  for (const { id, number, outstandingBalance } of jobs.values()) {
    const live = (rows) => rows.filter((row) => row.jobId === id && !row.voidedAt);
    const balance = balanceOf(live(money.lines), live(money.charges), live(money.payments));
    assert.equal(outstandingBalance, balance, `Job ${number} does not add up on the phone`);
  }
}
