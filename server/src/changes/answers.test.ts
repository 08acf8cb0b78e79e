import { idSeries } from '@field-service/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { delivery, serviceJob } from '../testing';
import { ENGINES, openShop, verdicts } from '../testing/shop';
import { keepForDispatcher } from './acceptKept';

const cash = (jobId, more = {}) => ({ jobId, amount: 5000, method: 'cash', ...more });
const discard = async (caller, ...changes) =>
  verdicts(
    (await caller.call('POST', '/sync/discards', { ids: changes.map(({ id }) => id) })).body
      .results,
  );

describe.each(ENGINES)('final answers on %s', (engine) => {
  async function withJob() {
    const shop = await openShop(engine);
    const jobId = await shop.add(delivery('1'));
    const pay = (more, rest) => shop.change('payment', 'create', cash(jobId, more), rest);
    const paid = async () => (await shop.office.job('1')).totals.paid;
    return { shop, jobId, pay, paid, driver: await shop.as('driver') };
  }

  it('takes no part of a change that it does not wholly understand, and keeps nothing of it', async () => {
    const { shop, jobId, pay, paid, driver } = await withJob();
    const [line] = (await shop.office.job('1')).orderLines;
    const strange = [
      pay({ tip: 500 }),
      pay({ method: 'voucher' }),
      pay({ amount: undefined, instalments: [1, 2] }),
      pay({}, { op: 'merge' }),
      pay({}, { onlyIf: 'unpaid' }),
      shop.change('reading', 'create', { jobId }),
      shop.change('job', 'update', { from: 'loading', status: 'enRoute' }, { entityId: jobId }),
      shop.change(
        'orderLine',
        'update',
        { jobId, serials: [{ unit: 0, serial: 'SN-1', scanned: true }] },
        { entityId: line.id },
      ),
    ];

    expect(verdicts(await driver.send(...strange))).toEqual(strange.map(() => 'not_understood'));

    expect([await paid(), await shop.attentionKinds()]).toEqual([0, []]);
    expect(verdicts(await driver.send({ ...strange[0], payload: cash(jobId) }))).toEqual([
      'accepted',
    ]);
  });

  it('takes a queued change whole, with its bookkeeping and its empty fields', async () => {
    const { pay, driver } = await withJob();
    const queued = pay({ tip: null }, { state: 'sending', attempts: 2, error: 'No signal' });
    expect(verdicts(await driver.send(queued))).toEqual(['accepted']);
  });

  it('never applies a late copy of a discarded change, and says when it is too late to discard', async () => {
    const { shop, pay, paid, driver } = await withJob();
    const [landed, late, refused] = [pay(), pay(), pay({ amount: 0 })];
    await driver.send(landed, refused);

    expect(await discard(driver, landed, late, refused, late)).toEqual([
      'accepted',
      'discarded',
      'discarded',
      'discarded',
    ]);

    expect(verdicts(await driver.send(landed, late))).toEqual(['accepted', 'discarded']);
    expect([await paid(), await shop.attentionKinds()]).toEqual([5000, []]);
  });

  it("lets nobody claim or discard a colleague's next ids", async () => {
    const { shop, pay, paid, driver } = await withJob();
    const ownJobId = await shop.add(serviceJob('2'));
    const engineer = await shop.as('engineer');
    const nextId = idSeries(randomUUID);
    const [first, next] = [0, 1].map(() => pay({}, { id: nextId(), entityId: nextId() }));
    await driver.send(first);

    const claims = [{ id: next.id }, { entityId: next.entityId }].map((ids) =>
      shop.change('payment', 'create', cash(ownJobId), ids),
    );
    expect(verdicts(await engineer.send(...claims))).toEqual(['forbidden', 'forbidden']);
    expect(await discard(engineer, first, next)).toEqual(['discarded', 'discarded']);

    expect(verdicts(await driver.send(first, next))).toEqual(['accepted', 'accepted']);
    expect(await paid()).toBe(10_000);
  });

  it('keeps unverified work once, and applies it once whether a dispatcher or the phone is first', async () => {
    const { shop, pay, paid, driver } = await withJob();
    const { user } = (await shop.login('driver')).body;
    const [one, other] = [pay(), pay({ amount: 1000 })];
    const keep = () =>
      keepForDispatcher(shop.services, { ...user, userId: user.id }, [one, other], 'Unsigned.');
    await keep();
    await keep();
    await driver.send(one);

    const items = await shop.office.attention();
    expect(items).toMatchObject([
      { text: 'Unsigned. Kept for you to accept: payment of £10.00 (cash).' },
    ]);
    expect(await shop.office.accept(items[0].id)).toEqual([other]);

    expect(verdicts(await driver.send(other))).toEqual(['accepted']);
    expect([await paid(), await keep(), await shop.attentionKinds()]).toEqual([6000, [], []]);
  });
});
