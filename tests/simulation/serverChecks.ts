import { discardPreview } from '@field-service/sync';
import assert from 'node:assert/strict';

const REFUSALS = ['invalid', 'forbidden', 'not_found', 'missing_dependency'];

const describeEntry = ({ kind, id, phone }) => `${kind} ${id} of ${phone.credentials.username}`;

/**
 * Sorts a phone's queue. `refused` is what the server turned down or keeps, `behind` what cannot go
 * without one of those, and `pending` all that should still go by itself.
 */
export async function sortQueue(phone) {
  const items = await phone.queue();
  const refused = items.filter(
    ({ stage, state, needsAttention, isDiscarding, error }) =>
      !isDiscarding &&
      stage === 'record' &&
      (error?.code === 'held' ||
        (state === 'failed' && needsAttention && REFUSALS.includes(error.code))),
  );
  const behind = new Set();
  for (const { intent } of refused.filter(({ nextTry }) => nextTry === 'retry')) {
    for (const item of await phone.session.read(discardPreview(intent.id))) {
      behind.add(item.intent.id);
    }
  }
  const isStopped = (item) => refused.includes(item) || behind.has(item.intent.id);
  // A photo that its author has voided stays on the phone for as long as the void is undecided.
  const voids = items.filter((item) => item.intent.kind === 'voidAttachment' && isStopped(item));
  const isWithheld = ({ stage, intent }) =>
    stage === 'file' && voids.some((each) => each.intent.entityId === intent.entityId);
  const pending = items.filter((item) => !isStopped(item) && !isWithheld(item));
  return { refused, behind, pending };
}

/** Each saved change was applied exactly once, or is visibly refused on both sides. */
export async function checkOutcomes({ world, ledger, people, backOffice }, feed) {
  const appliedIds = new Set(feed.map(({ id }) => id));
  assert.equal(appliedIds.size, feed.length, 'A change was applied twice');
  const items = (await world.office.attention()).filter(({ kind }) => kind === 'refused_change');
  const refusedAtOffice = new Set(
    [...items.map(({ change }) => change), ...(await world.office.stored('heldChanges'))].map(
      ({ id }) => id,
    ),
  );
  let refusals = 0;

  for (const { phone } of people) {
    const { refused, behind } = await sortQueue(phone);
    const refusedOnPhone = new Set(refused.map(({ intent }) => intent.id));
    refusals += refused.length;
    for (const entry of ledger.of(phone, 'saved')) {
      const { id } = entry;
      const what = describeEntry(entry);
      if (refusedOnPhone.has(id) && entry.wasTakenLate && appliedIds.has(id)) continue;
      if (refusedOnPhone.has(id)) {
        assert(!appliedIds.has(id), `${what} was applied, but the phone says refused`);
        assert(refusedAtOffice.has(id), `The office cannot see that ${what} was refused`);
        assert(backOffice.gaveCauseToRefuse, `${what} was refused for no reason`);
      } else if (!behind.has(id)) {
        assert(appliedIds.has(id), `${what} was lost`);
        assert(!refusedAtOffice.has(id), `${what} was applied, but the office sees it as refused`);
      }
    }
    for (const entry of ledger.of(phone, 'notSaved', 'discarded')) {
      const hasLanded = appliedIds.has(entry.id) && !entry.mayOutliveDiscard;
      assert(!hasLanded, `${describeEntry(entry)} was ${entry.state}, and yet was applied`);
    }
  }
  for (const { id, username } of feed) {
    const entry = ledger.entries.get(id);
    assert.equal(username, entry.phone.credentials.username, `${id} went under another name`);
  }
  return refusals;
}

/** One phone's edits of one thing were applied in the order of saving, so that the last stands. */
export function checkOrder({ ledger, people }, feed) {
  const latest = new Map();
  for (const entry of feed.map(({ id }) => ledger.entries.get(id))) {
    // When the user presses Retry, that is the moment at which they mean it.
    if (!entry.kind.startsWith('set') || entry.waitedForRetry) continue;
    const phoneIndex = people.findIndex(({ phone }) => phone === entry.phone);
    const key = `${phoneIndex} ${entry.kind} ${entry.entityId}`;
    assert(!(latest.get(key) > entry.order), `${describeEntry(entry)} was overtaken`);
    latest.set(key, entry.order);
  }
}
