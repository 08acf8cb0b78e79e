import { serviceJob } from '@field-service/server/testing';
import { discardPreview, NotDiscardable, searchParts } from '@field-service/sync';
import { expect, test } from 'vitest';
import { apiError, MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, B, C, idsOf, jobNumbers, setUp } from './setUp';
import { spoil } from './spoil';

async function refusedOrder() {
  const world = await setUp();
  const { phone, link, make, timeline } = world;
  const order = make.order(A);
  const parts = [1, 2].map((qty) => make.part(A, 'PUMP', qty, order.entityId));
  link.fault = spoil(order);
  await phone.save(order, ...parts);
  await timeline.pass(SECOND_MS);
  link.mend();
  return { ...world, order, parts };
}

test('the parts on a refused order wait for it, and then apply once each', async () => {
  const { phone, link, office, timeline, order, parts } = await refusedOrder();
  await timeline.pass(30 * MINUTE_MS);
  expect(link.to('/sync/changes')).toHaveLength(1);
  expect(await phone.queue()).toHaveLength(3);

  await timeline.finish(phone.session.retry(order.id));
  expect(await appliedIds(office)).toEqual(idsOf([order, ...parts]));
  expect(await office.rows('spareParts')).toMatchObject([{ stockQty: 2 }]);
  expect([await phone.queue(), await office.attention()]).toEqual([[], []]);
});

test('discarding a refused order names its parts, takes them too and returns the stock', async () => {
  const { phone, office, order, parts } = await refusedOrder();
  const named = await phone.session.read(discardPreview(order.id));
  expect(named.map(({ intent }) => intent.id)).toEqual(idsOf(parts));

  await phone.session.discard(order.id);
  await phone.sync();
  expect([await phone.queue(), await phone.history(A), await office.feed()]).toEqual([[], [], []]);
  expect(await phone.session.read(searchParts('PUMP'))).toMatchObject([{ stockQty: 5 }]);
});

test('a change that may have landed cannot be discarded', async () => {
  const { phone, link, make, timeline } = await setUp();
  const note = make.note(A, 'Perhaps there');
  link.fault = () => ({ cut: 'reply' });
  await phone.save(note);
  await timeline.pass(30 * MINUTE_MS);
  await expect(phone.session.discard(note.id)).rejects.toBeInstanceOf(NotDiscardable);
});

test.each([
  ['is refused', spoil, { state: 'failed', error: { code: 'invalid' } }],
  [
    'always draws a 500',
    (bad) => (request) => request.changes.some(({ id }) => id === bad.id) && apiError('internal'),
    { state: 'queued', error: { code: 'internal' } },
  ],
])(
  "when job A's change %s, jobs B and C arrive and downloads go on",
  async (_, faultFor, shown) => {
    const { phone, link, make, office, timeline } = await setUp();
    const [bad, ...good] = [A, B, C].map((jobId) => make.note(jobId, 'A note'));
    link.fault = faultFor(bad);
    await phone.save(bad, ...good);
    await timeline.pass(5 * MINUTE_MS);
    expect(await appliedIds(office)).toEqual(idsOf(good));
    expect(await phone.queue()).toMatchObject([
      { ...shown, needsAttention: true, canDiscard: true },
    ]);

    await office.import({ jobs: [serviceJob('F')] });
    await phone.sync();
    expect(await jobNumbers(phone)).toContain('F');
    expect(await phone.history(A)).toMatchObject([{ id: bad.entityId }]);
    expect((await phone.job(A)).badges[bad.entityId].state).toBe('failed');
  },
);

test('a change that draws a 500 on its own shows its error only after three attempts', async () => {
  const { phone, link, make, timeline } = await setUp();
  link.fault = ({ changes }) => changes.length > 0 && apiError('internal');
  await phone.save(make.note(A, 'Poison'));
  await timeline.pass(10 * SECOND_MS);
  expect(await phone.queue()).toMatchObject([{ attempts: 2, needsAttention: false }]);
  await timeline.pass(30 * SECOND_MS);
  expect(await phone.queue()).toMatchObject([{ attempts: 3, needsAttention: true }]);
});

test("a part on a customer's order stays shown when the job moves to another customer", async () => {
  const { phone, link, make, office } = await setUp();
  await office.import({ orders: [{ number: 'O1', customer: 'C1' }] });
  await phone.sync();
  const [order] = await office.rows('orders');
  const part = make.part(A, 'PUMP', 1, order.id);
  link.fault = () => OFFLINE;
  await phone.save(part);
  await office.import({ jobs: [{ number: 'A', customer: 'C2' }] });
  link.mend();
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ error: { code: 'not_found' } }]);
  expect((await phone.job(A)).customer.ref).toBe('C2');
  expect(await phone.history(A)).toMatchObject([{ subjectId: part.entityId }]);
});
