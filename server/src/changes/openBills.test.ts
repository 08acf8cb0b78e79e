import { describe, expect, it } from 'vitest';
import { serviceJob } from '../testing';
import { charge, ENGINES, openShop } from '../testing/shop';

async function billedJob(engine) {
  const shop = await openShop(engine);
  const jobId = await shop.add(serviceJob('1', { lines: [{ ref: '1', product: 'WM1', qty: 1 }] }));
  const engineer = await shop.as('engineer');
  const addLine = (fields = {}) =>
    engineer.send(shop.change('chargeLine', 'create', charge(jobId, fields)));
  await addLine();
  return { shop, jobId, engineer, addLine };
}

describe.each(ENGINES)('a charge that is sent alone, on %s', (engine) => {
  it('moves the balance to the sum of all the goods, lines and payments', async () => {
    const { shop, jobId, engineer, addLine } = await billedJob(engine);
    const owed = (await shop.office.job('1')).totals.balance;
    const payment = { jobId, amount: owed + 1000, method: 'cash' };
    await engineer.send(shop.change('payment', 'create', payment));
    expect(await shop.attentionKinds()).toEqual(['overpaid']);

    await addLine({ billTo: 'warranty' });
    await addLine();

    const { job, totals } = await shop.office.job('1');
    expect([job.outstandingBalance, totals.balance]).toEqual([3800, 3800]);
    expect(await shop.attentionKinds()).toEqual([]);
  });

  it('is weighed with the whole bill against a line of discount', async () => {
    const { shop, addLine } = await billedJob(engine);
    await addLine({ category: 'discount', unitPrice: -4000 });
    expect(await shop.attentionKinds()).toEqual(['large_discount']);

    await addLine({ unitPrice: 100 });
    expect(await shop.attentionKinds()).toEqual(['large_discount']);

    await addLine({ unitPrice: 3000 });
    expect(await shop.attentionKinds()).toEqual([]);
  });
});
