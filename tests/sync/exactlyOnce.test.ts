import { searchParts } from '@field-service/sync';
import { expect, test } from 'vitest';
import { MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, D, idsOf, record, setUp } from './setUp';

test('a whole balance paid under a lost reply is one payment', async () => {
  const { phone, link, make, office, timeline } = await setUp({ username: 'driver' });
  link.once('/sync/changes', { cut: 'reply' });
  await phone.save(make.payment(D, 12_000));
  await timeline.pass(SECOND_MS);
  expect((await office.job('D')).payments).toHaveLength(1);
  expect(await phone.queue()).toMatchObject([{ state: 'queued', attempts: 1 }]);

  await timeline.pass(MINUTE_MS);
  expect(link.to('/sync/changes')).toHaveLength(2);
  expect(await phone.queue()).toEqual([]);
  for (const side of [await office.job('D'), await phone.job(D)]) {
    expect(side).toMatchObject({ payments: [{ amount: 12_000 }], totals: { balance: 0 } });
  }
  expect(await office.attention()).toEqual([]);
});

test('under a lost reply, stock falls once and a new order keeps its number', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const shownStock = record(phone, async (db) => (await searchParts('PUMP')(db))[0].stockQty);
  const order = make.order(A);
  link.once('/sync/changes', { cut: 'reply' });
  await phone.save(order, make.part(A, 'PUMP', 2, order.entityId));
  await timeline.pass(SECOND_MS);
  const [{ number }] = (await office.job('A')).orders;

  await timeline.pass(MINUTE_MS);
  expect(link.to('/sync/changes')).toHaveLength(2);
  expect(await office.rows('spareParts')).toMatchObject([{ stockQty: 3 }]);
  expect(shownStock).toEqual([3]);
  expect((await office.job('A')).orders).toMatchObject([{ number }]);
  expect(await phone.select('SELECT number FROM orders')).toEqual([{ number }]);
});

test('a double tap, with Retry All, a reconnect and the background task, makes one record', async () => {
  const { phone, link, make, office, timeline } = await setUp({ username: 'driver' });
  const { session } = phone;
  const payment = make.payment(D, 5000);
  link.fault = () => OFFLINE;
  await Promise.all([phone.save(payment), phone.save(payment)]);
  await timeline.pass(SECOND_MS);
  expect(await phone.queue()).toHaveLength(1);

  link.mend();
  link.requests.length = 0;
  session.hintNetwork(true);
  await timeline.finish(Promise.all([session.retry(), phone.client.start(), session.syncNow()]));
  expect(link.to('/sync/changes')).toHaveLength(1);
  expect(await appliedIds(office)).toEqual([payment.id]);
});

test('two real equal payments stay two', async () => {
  const { phone, make, office } = await setUp({ username: 'driver' });
  const payments = [make.payment(D, 5000), make.payment(D, 5000)];
  for (const payment of payments) await phone.save(payment);
  await phone.sync();
  expect(await appliedIds(office)).toEqual(idsOf(payments));
  expect((await office.job('D')).totals.balance).toBe(2000);
});

test('a request that arrives after its own retry changes nothing', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const serial = (text) => make.of('setJobSerial', A, { serial: text });
  link.once('/sync/changes', { requestMs: 2 * MINUTE_MS });
  await phone.save(serial('FIRST'));
  await timeline.pass(MINUTE_MS);
  await phone.save(serial('SECOND'));
  await timeline.pass(2 * MINUTE_MS);
  expect(link.to('/sync/changes').map(({ reply }) => reply.status)).toEqual([200, 200, 200]);
  expect(await office.feed()).toHaveLength(2);
  expect((await office.job('A')).job.serial).toBe('SECOND');
});
