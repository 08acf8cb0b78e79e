import { DAY_MS, pence } from '@field-service/server/testing';
import assert from 'node:assert/strict';
import { jobIdOf, MINUTE_MS, OFFLINE } from '../harness';
import { PART_CODES } from './backOffice';

const BOOKED_COLUMNS = { charges: 'gross', payments: 'amount' };

/** All that must come back the same, however the rows that hold it are arrived at. */
async function storeOf(office) {
  const by = async (table, valueOf, isWanted = () => true) =>
    Object.fromEntries(
      (await office.rows(table)).filter(isWanted).map((row) => [row.id, valueOf(row)]),
    );
  const isLive = ({ voidedAt }) => !voidedAt;
  // The office does not send its own photos again.
  const canReturn = ({ entity, record }) => entity !== 'attachment' || record.authorId;
  const applied = (await office.feed()).filter(canReturn);
  return {
    applied: Object.fromEntries(applied.map(({ id, entity, op }) => [id, `${entity} ${op}`])),
    counts: { applied: applied.length },
    jobs: await by('jobs', (job) => [job.status, job.serial, job.claimRef, job.outstandingBalance]),
    lines: await by('chargeLines', isLive, ({ discountId }) => !discountId),
    payments: await by('payments', isLive, ({ takenBy }) => takenBy),
    notes: await by('history', isLive, ({ kind }) => kind === 'note'),
    parts: await by('partAssignments', isLive),
    captions: await by(
      'attachments',
      ({ caption }) => caption,
      ({ authorId }) => authorId,
    ),
    serials: await by('orderLines', ({ serials }) => serials),
    stock: await by(
      'spareParts',
      ({ stockQty }) => stockQty,
      ({ id }) => PART_CODES.includes(id),
    ),
  };
}

function differences(before, after) {
  return Object.keys(before).flatMap((part) =>
    Object.keys({ ...before[part], ...after[part] }).flatMap((id) => {
      const [was, is] = [before, after].map((store) => JSON.stringify(store[part][id]));
      return was === is ? [] : `${part} ${id} was ${was}, and is ${is}`;
    }),
  );
}

/** The documented recipe: export with no cursor, and skip the ids that the books have. */
async function keepBooks(office, books) {
  const sums = {};
  for (const [kind, column] of Object.entries(BOOKED_COLUMNS)) {
    books[kind] ??= new Map();
    for (const row of (await office.export(kind)).rows)
      if (!books[kind].has(row.id)) books[kind].set(row.id, row);
    sums[kind] = pence([...books[kind].values()], column);
  }
  return sums;
}

/**
 * One job passes through two hands, and the office counts a part that was fitted on it. Chance
 * seldom puts all of that between a backup and its restore.
 */
async function handOverAJob(run, converge) {
  const { random, people, backOffice, ledger, world } = run;
  const [jobId, partId] = [jobIdOf('HANDED'), random.pick(PART_CODES)];
  for (const serial of ['TYPO', 'RIGHT']) {
    const { phone } = random.pick(people);
    await backOffice.assignNow('HANDED', phone.credentials.username);
    await backOffice.countStock(partId);
    await phone.sync();
    const intents = [
      world.make.of('setJobSerial', jobId, { serial }),
      world.make.part(jobId, partId, 1),
    ];
    const entries = ledger.open(intents, phone);
    await phone.save(...intents);
    for (const entry of entries) entry.state = 'saved';
    await converge(run);
  }
}

/** Weeks after all has come to rest the server is restored, and the phones return one by one. */
export async function restoreWeeksLater(run, converge) {
  const { random, people, backOffice, world } = run;
  const { office, timeline } = world;
  await handOverAJob(run, converge);
  await timeline.pass(random.between(8 * DAY_MS, 18 * DAY_MS));
  if (random.chance(0.3)) {
    run.count('fast server clock');
    // If both clocks are fast, nothing is left to tell the time by.
    for (const { phone } of people) phone.skewMs = 0;
    office.services.now = () => timeline.nowMs + 31 * DAY_MS;
    await converge(run);
    office.services.now = () => timeline.nowMs;
  }
  await converge(run);
  const books = {};
  const [before, sums] = [await storeOf(office), await keepBooks(office, books)];

  for (const { phone } of people) phone.link.fault = () => OFFLINE;
  run.ledger.noteRestore();
  await backOffice.restoreAndImportAgain();
  for (const away = new Set(people); away.size > 0;) {
    const person = random.pick([...away]);
    away.delete(person);
    person.phone.link.mend();
    await person.phone.sync();
    await timeline.pass(MINUTE_MS);
    await keepBooks(office, books);
  }
  await converge(run);

  assert.deepEqual(differences(before, await storeOf(office)), []);
  assert.deepEqual(await keepBooks(office, books), sums, 'The books no longer sum to the store');
}
