import { TABLE_NAMES } from '@field-service/domain';
import dayjs from 'dayjs';
import assert from 'node:assert/strict';
import { MINUTE_MS, SECOND_MS } from '../harness';
import { restoreWeeksLater } from './lateRestore';
import { checkAgainstModel } from './modelCheck';
import { checkPhone } from './phoneChecks';
import { checkOrder, checkOutcomes, sortQueue } from './serverChecks';
import { TOPICS } from './topics';

/** The longest wait of the schedule, after a request that may have only just begun to time out. */
const BACK_OFF_PERIOD_MS = 10 * MINUTE_MS + 60 * SECOND_MS;
const GLANCE_MS = 5 * SECOND_MS;
/** Late requests have landed, and jobs that were open on screen have been closed. */
const AFTERMATH_MS = 3 * MINUTE_MS;
/** One phone's healing can let another's waiting change through, and that a third's. */
const MAX_ROUNDS = 8;

const isUnderWay = ({ status }) => status.syncing || status.uploadingIds.size > 0;

function stopFaults(run) {
  run.isStormy = false;
  run.poisonedJobId = null;
  for (const { phone } of run.people) {
    phone.link.mend();
    phone.disk.disarm();
    Object.assign(phone.disk, { isFull: false, isLocked: false });
  }
}

/** Nobody touches a phone, except to open the app if it is not running and to sign in if asked. */
async function drainByThemselves({ people, world: { timeline } }) {
  const deadlineMs = timeline.nowMs + BACK_OFF_PERIOD_MS;
  const requestCount = () => people.reduce((sum, { phone }) => sum + phone.link.requests.length, 0);
  for (;;) {
    const stuck = [];
    for (const person of people) {
      const { phone } = person;
      const isOut = !phone.session || phone.status.needsSignIn;
      if (isOut) person.act('getIn');
      const waiting = isOut || person.isBusy ? ['sign-in'] : (await sortQueue(phone)).pending;
      if (waiting.length > 0) stuck.push([phone.credentials.username, waiting[0]]);
      // It saves polls, and leaves the queue nothing but its own timers.
      phone.session?.setForeground(false);
    }
    if (stuck.length === 0) return;
    assert(timeline.nowMs < deadlineMs, `Still queued after the wait: ${JSON.stringify(stuck)}`);
    const requestsBefore = requestCount();
    const isQuiet = !people.some(({ isBusy, phone }) => isBusy || isUnderWay(phone));
    if (isQuiet)
      await timeline.pass(deadlineMs - timeline.nowMs, () => requestCount() > requestsBefore);
    await timeline.pass(GLANCE_MS);
  }
}

async function heldItemIds(office) {
  return (await office.attention()).flatMap(({ id, kind }) => (kind === 'held_work' ? id : []));
}

/** Work that still lacks something stays under its item. */
async function acceptHeldWork(office) {
  for (const id of await heldItemIds(office)) {
    await office.accept(id).catch((error) => assert.equal(error.code, 'invalid', error));
  }
}

/** The background task runs on every phone, until a round of it brings the server nothing new. */
async function converge(run) {
  const { people, world } = run;
  const { timeline, office } = world;
  const newest = async () =>
    JSON.stringify([await office.feed(), await office.stored('attachments')]);
  let before = null;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const untilMidnightMs = dayjs(timeline.nowMs).endOf('day').valueOf() - timeline.nowMs;
    if (untilMidnightMs < MINUTE_MS) await timeline.pass(MINUTE_MS);
    before ??= await newest();
    await timeline.finish(Promise.all(people.map(({ phone }) => phone.session?.syncNow())));
    const isAnyoneOut = people.some(({ phone }) => !phone.session || phone.status.needsSignIn);
    await drainByThemselves(run);
    await acceptHeldWork(office);
    const after = await newest();
    const isRested = people.every(({ phone }) => !phone.status.syncing && !phone.status.failure);
    // The first round corrects wrong clocks, and only the next asks for the right days.
    if (round > 0 && after === before && isRested && !isAnyoneOut) return;
    before = after;
  }
  assert.fail('The phones never came to rest');
}

async function checkEverything(run) {
  const { office } = run.world;
  for (const person of run.people) await person.learnWhatWasDiscarded();
  const feed = await office.feed();
  const server = {};
  for (const table of TABLE_NAMES) server[table] = await office.rows(table);
  const refused = await checkOutcomes(run, feed);
  checkOrder(run, feed);
  const applied = feed.map(({ id, at }) => ({ ...run.ledger.entries.get(id), at }));
  await checkAgainstModel(run, applied, server);
  for (const topic of TOPICS) await topic.check?.(run, { applied, server });
  for (const { phone } of run.people) await checkPhone(phone, server);
  return { applied: feed, refused };
}

async function comeToRest(run) {
  const { office, timeline } = run.world;
  const stoppedMs = timeline.nowMs;
  stopFaults(run);
  await drainByThemselves(run);
  await timeline.pass(Math.max(0, stoppedMs + AFTERMATH_MS - timeline.nowMs));
  await converge(run);
  const outcome = await checkEverything(run);
  if (outcome.refused === 0) return outcome;

  for (const id of await heldItemIds(office)) await office.resolve(id);
  await converge(run);
  // With the refused changes discarded, no part of any phone is excused from the comparison.
  for (const person of run.people) {
    for (let left = outcome.refused; left > 0; left--) await person.discard(person.phone.session);
  }
  await converge(run);
  assert.equal((await checkEverything(run)).refused, 0, 'A refused change cannot be discarded');
  return outcome;
}

/** Stops the faults, and checks all that must then come true. */
export async function recover(run) {
  const outcome = await comeToRest(run);
  if (run.random.chance(1 / 3)) await restoreWeeksLater(run, converge);
  return outcome;
}
