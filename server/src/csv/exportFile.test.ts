import { describe, expect, it } from 'vitest';
import { delivery, pence, serviceJob, slot } from '../testing';
import { charge, ENGINES, openShop, verdicts } from '../testing/shop';

async function withWork(engine) {
  const shop = await openShop(engine);
  const jobId = await shop.add(serviceJob('1'));
  const engineer = await shop.as('engineer');
  const work = [
    shop.change('chargeLine', 'create', charge(jobId, { unitPrice: 10_000 })),
    shop.change('payment', 'create', { jobId, amount: 5000, method: 'cash' }),
    shop.change('historyEntry', 'create', { jobId, text: 'Done' }),
    shop.change('discount', 'create', {
      jobId,
      billTo: 'customer',
      percent: 10,
      description: 'Late',
    }),
  ];
  const rowsOf = async (kind, options) => (await shop.office.export(kind, options)).rows;
  return { shop, office: shop.office, jobId, engineer, work, rowsOf };
}

const REFS = {
  id: ({ id }) => id,
  'id in capitals': ({ id }) => id.toUpperCase(),
  recordId: ({ recordId }) => recordId,
  'recordId in capitals': ({ recordId }) => recordId.toUpperCase(),
};

describe.each(Object.keys(REFS))('booking an export back by its %s', (name) => {
  it.each([...ENGINES, 'memory'])(
    'counts each row once on %s, in memory across a restore',
    async (engine) => {
      const { shop, office, engineer, work, rowsOf } = await withWork(engine);
      const { storage } = shop.services;
      const backup = await storage.backUp?.();
      await engineer.send(...work);
      const booked = async (kind, fields) =>
        (await rowsOf(kind)).map((row) => ({ ref: REFS[name](row), ...fields(row) }));
      const books = {
        number: '1',
        charges: await booked('charges', ({ kind, category, description, net }) => ({
          kind,
          category,
          description,
          unitPrice: net * 100,
        })),
        payments: await booked('payments', ({ method }) => ({ method, amount: 5000 })),
        notes: await booked('notes', ({ text }) => ({ text })),
      };

      await storage.restore?.(backup);
      await office.import({ jobs: [books] });
      await engineer.send(...work);
      await office.import({ jobs: [books] });

      const { totals, job, history } = await office.job('1');
      expect([totals.charges, totals.paid, job.outstandingBalance]).toEqual([10_800, 5000, 5800]);
      expect(history.filter(({ kind, voidedAt }) => kind === 'note' && !voidedAt)).toHaveLength(1);
      expect([
        pence(await rowsOf('charges'), 'gross'),
        pence(await rowsOf('payments'), 'amount'),
      ]).toEqual([10_800, 5000]);
    },
  );
});

describe.each(ENGINES)('exports on %s', (engine) => {
  it('follow a discount that an import moves, in the feed too', async () => {
    const { shop, office, engineer, work, rowsOf } = await withWork(engine);
    await engineer.send(...work);
    const { cursor } = await office.export('charges');

    const added = { ref: 'a', kind: 'charge', description: 'Call-out', unitPrice: 5000 };
    await office.import({ jobs: [{ number: '1', charges: [added] }] });

    expect((await office.job('1')).job.outstandingBalance).toBe(16_200 - 5000);
    expect(await rowsOf('charges', { cursor })).toMatchObject([
      { action: 'void', gross: '12.00', username: '' },
      { action: 'add', gross: '-18.00', reason: 'Late' },
    ]);
    const [job] = await rowsOf('jobs');
    expect(pence(await rowsOf('charges'), 'gross') + job.chargedByOffice * 100).toBe(16_200);
    const { events } = (await (await shop.as('dispatcher')).call('GET', '/office/feed')).body;
    const lines = events.filter(({ entity }) => entity === 'chargeLine');
    const worth = ({ op, record, voided }) =>
      (op === 'create' ? record.amount : 0) - (voided?.amount ?? 0);
    expect(lines.map(worth)).toEqual([10_000, -1200, 1200, -1800]);
  });

  it('refuse the cursor of another kind or other days, and take one with no label', async () => {
    const { office, engineer, work, rowsOf } = await withWork(engine);
    await engineer.send(work[0]);
    const { cursor } = await office.export('charges');
    await engineer.send(work[1]);

    await expect(rowsOf('payments', { cursor })).rejects.toThrow('another export (charges)');
    await expect(rowsOf('charges', { cursor, from: '2027-01-01' })).rejects.toThrow(
      'another export',
    );
    await expect(rowsOf('charges', { cursor: 'nonsense' })).rejects.toMatchObject({
      code: 'invalid',
    });
    expect(await rowsOf('payments', { cursor: cursor.split(':')[1] })).toHaveLength(1);
  });

  it("keep to the company's days, both ends included", async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    shop.clock.nowMs = Date.parse('2027-08-01');
    const times = ['05-31T22:59', '05-31T23:00', '06-30T22:59', '06-30T23:00'];
    await (
      await shop.as('engineer')
    ).send(
      ...times.map((text) =>
        shop.change('historyEntry', 'create', { jobId, text }, { at: `2027-${text}:00Z` }),
      ),
    );

    const { rows } = await shop.office.export('notes', { from: '2027-06-01', to: '2027-06-30' });

    expect(rows.map(({ text }) => text)).toEqual(times.slice(1, 3));
    await expect(shop.office.export('notes', { to: '2027-02-30' })).rejects.toThrow('--to must be');
    await expect(
      shop.office.export('jobs', { from: '2027-02-02', to: '2027-02-01' }),
    ).rejects.toThrow('after --to');
  });

  it('reconcile a job with its goods, deposit and refund', async () => {
    const shop = await openShop(engine);
    const deposit = { ref: 'deposit', amount: 2000, method: 'card' };
    const jobId = await shop.add(delivery('1', { payments: [deposit], claimRef: '=W1' }));
    await shop.add(delivery('later', slot(30)));
    const cash = (entity, amount, more = {}) =>
      shop.change(entity, 'create', { jobId, amount, method: 'cash', ...more });
    await (await shop.as('driver')).send(cash('payment', 10_000));
    await shop.office.import({ jobs: [{ number: '1', lines: [{ ref: '1', unitPrice: 11_000 }] }] });
    expect(verdicts(await (await shop.as('dispatcher')).send(cash('refund', 1000)))).toEqual([
      'accepted',
    ]);

    expect((await shop.office.export('payments')).rows).toMatchObject([
      { amount: '100.00' },
      { amount: '-10.00' },
    ]);
    expect((await shop.office.export('jobs', { to: '2027-01-31' })).rows).toMatchObject([
      {
        jobNumber: '1',
        customerName: 'Ada Okafor',
        claimRef: "'=W1",
        goods: '110.00',
        total: '110.00',
        paid: '110.00',
        paidAtOffice: '20.00',
        balance: '0.00',
      },
    ]);
  });
});
