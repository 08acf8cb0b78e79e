import { discardOutcome, jobDrafts, lateDiscards } from '@field-service/sync';
import { describe, expect, test } from 'vitest';
import { apiError, MINUTE_MS, OFFLINE } from '../harness';
import { A, appliedIds, D, idsOf, setUp } from './setUp';
import { spoil } from './spoil';

/** The server commits, and something after it answers 500. */
const failingAfterCommit = ({ changes }) =>
  changes.length > 0 && { alter: () => apiError('internal').answer };

async function refusedNote() {
  const world = await setUp();
  const note = world.make.note(A, 'Refused');
  world.link.fault = spoil(note);
  await world.phone.save(note);
  await world.phone.sync();
  return { ...world, note };
}

describe('Discard', () => {
  test('of a payment that had applied keeps it, says so, and reopens no form', async () => {
    const { phone, link, make, office, timeline } = await setUp({ username: 'driver' });
    const payment = make.payment(D, 5000);
    link.fault = failingAfterCommit;
    await phone.save(payment);
    await timeline.pass(MINUTE_MS);
    await phone.session.discard(payment.id, { jobId: D, key: 'payment', body: '50' });
    await phone.sync();
    await phone.restart();

    expect(await phone.session.read(lateDiscards)).toMatchObject([{ intent: { id: payment.id } }]);
    expect([await phone.queue(), await phone.session.read(jobDrafts(D))]).toEqual([[], []]);
    expect((await phone.job(D)).totals.paid).toBe(5000);
    expect((await office.job('D')).totals.paid).toBe(5000);
    await phone.session.dismissLateDiscard(payment.id);
    expect(await phone.session.read(lateDiscards)).toEqual([]);
  });

  test('of an order that had applied lets its part go too', async () => {
    const { phone, link, make, office, timeline } = await setUp();
    const order = make.order(A);
    const part = make.part(A, 'PUMP', 1, order.entityId);
    link.fault = failingAfterCommit;
    await phone.save(order);
    await timeline.pass(MINUTE_MS);
    await phone.save(part);
    await phone.session.discard(order.id);
    link.mend();
    await phone.sync();
    expect(await appliedIds(office)).toEqual(idsOf([order, part]));
    expect(await phone.session.read(lateDiscards)).toHaveLength(1);
  });

  test('keeps out a copy of the change that arrives afterwards', async () => {
    const { phone, link, office, timeline, note } = await refusedNote();
    link.once('/sync/changes', { requestMs: 5 * MINUTE_MS });
    await timeline.finish(phone.session.retry());
    await phone.session.discard(note.id);
    await timeline.pass(10 * MINUTE_MS);
    expect(link.to('/sync/changes').at(-1).reply.status).toBe(200);
    expect([await office.feed(), await phone.history(A), await phone.queue()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test.each([
    ['made offline', OFFLINE],
    ['whose reply is lost', { cut: 'reply' }],
  ])('%s takes effect, and reopens the form, only once the server confirms', async (_, fate) => {
    const { phone, link, office, timeline, note } = await refusedNote();
    const draft = { jobId: A, key: 'note', body: 'Refused' };
    link.fault = () => fate;
    await phone.session.discard(note.id, draft);
    await timeline.finish(phone.session.retry());
    await phone.restart();
    expect(await phone.queue()).toMatchObject([{ isDiscarding: true, needsAttention: false }]);
    expect((await phone.job(A)).badges[note.entityId].state).toBe('discarding');
    expect(await phone.session.read(jobDrafts(A))).toEqual([]);

    link.mend();
    await timeline.pass(MINUTE_MS);
    expect(await phone.session.read(discardOutcome(note.id))).toBe('discarded');
    expect(await phone.session.read(jobDrafts(A))).toEqual([draft]);
    expect([await phone.history(A), await office.attention()]).toEqual([[], []]);
  });

  test('that is not yet confirmed lets nothing be built on its row', async () => {
    const { phone, link, make, note } = await refusedNote();
    link.fault = () => OFFLINE;
    await phone.session.discard(note.id);
    const correction = make.note(A, 'Better', { replacesId: note.entityId, reason: 'Typo' });
    await expect(phone.save(correction)).rejects.toMatchObject({ code: 'discarded' });
    await phone.save(make.note(A, 'Unrelated'));
    expect(await phone.queue()).toHaveLength(2);
  });

  test('while a Retry is on its way tells the user that it had applied', async () => {
    const { phone, link, office, timeline, note } = await refusedNote();
    link.once('/sync/changes', { replyMs: 5000 });
    void phone.session.retry();
    await timeline.pass(1000);
    await phone.session.discard(note.id);
    await phone.sync();
    expect(await appliedIds(office)).toEqual([note.id]);
    expect(await phone.session.read(lateDiscards)).toHaveLength(1);
  });
});

test('Retry with no signal keeps the reason, and Discard stays on offer', async () => {
  const { phone, link, timeline } = await refusedNote();
  const [{ error }] = await phone.queue();
  link.fault = () => OFFLINE;
  await timeline.finish(phone.session.retry());
  expect(await phone.queue()).toMatchObject([{ error, needsAttention: true, canDiscard: true }]);
  link.mend();
  await timeline.pass(MINUTE_MS);
  expect(await phone.queue()).toEqual([]);
});

describe("a dispatcher's resolution", () => {
  async function resolve({ signedInPhone, office, timeline }) {
    const [{ id }] = await office.attention();
    const { session } = await signedInPhone('dispatcher');
    await timeline.finish(session.office.actOnItem(id, 'resolve'));
    return () => timeline.finish(session.office.actOnItem(id, 'reopen'));
  }

  test('reaches the phone, and so does reopening it', async () => {
    const world = await refusedNote();
    const reopen = await resolve(world);
    await world.phone.sync();
    await world.phone.sync();
    expect(await world.phone.queue()).toMatchObject([{ isResolved: true, attempts: 2 }]);
    expect(await world.office.attention()).toEqual([]);
    await reopen();
    await world.phone.sync();
    expect(await world.phone.queue()).toMatchObject([{ isResolved: false }]);
  });

  test('sends the change by itself when its cause has been put right', async () => {
    const world = await refusedNote();
    world.link.mend();
    await resolve(world);
    await world.phone.sync();
    expect(await appliedIds(world.office)).toEqual([world.note.id]);
  });
});
