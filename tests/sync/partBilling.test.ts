import {
  chargeAwaiting,
  chargedCosts,
  customerEntries,
  possibleCharges,
} from '@field-service/domain';
import { serviceJob } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { conflictsOf, openBill } from './billing';
import { A, attentionKinds } from './setUp';

const charge = { unitPrice: 2500, taxable: true, taxRate: 20, taxIncluded: false };
const fitting = { description: 'Drain pump', charge, unitCost: 1000 };
const stockOf = async (office) => (await office.rows('spareParts'))[0].stockQty;
const fitNow = ({ create }, terms = fitting) =>
  create('assignPart', { partId: 'PUMP', qty: 1, target: 'job', fitting: terms });

test.each([
  ['customer', { balance: 3000, covered: 0, margin: 1500 }],
  ['warranty', { balance: 0, covered: 3000, margin: 1500 }],
  ['goodwill', { balance: 0, covered: 3000, margin: -1000 }],
])(
  'fitting a part on a %s job moves its stock, adds its cost and bills that payer',
  async (billTo, totals) => {
    const world = await openBill({ jobs: [serviceJob('A', { billTo })] });
    await world.field(fitNow(world));

    expect((await world.meet()).totals).toMatchObject(totals);
    expect(await stockOf(world.office)).toBe(4);
  },
);

test('removing a part takes back its stock, cost, charge and print, also over a correction', async () => {
  const world = await openBill();
  const { make, field, dispatch, on, replacing, meet, office, phone } = world;
  const part = fitNow(world);
  await field(part);
  const line = (await meet()).chargeLines.find(({ kind }) => kind === 'charge');
  await dispatch(make.charge(A, 2000, replacing(line)));
  await field(on('removePart', part, { partId: 'PUMP', reason: 'Wrong part' }));

  const job = await meet();
  expect(job.totals).toMatchObject({ balance: 0, costs: 0 });
  expect(conflictsOf(job)).toMatchObject([
    { stands: { set: null }, overruled: { set: { amount: 2400 } } },
  ]);
  expect(await stockOf(office)).toBe(5);
  expect(customerEntries(job.history, await phone.job(A))).toEqual([]);
});

test('an ordered part that two people mark Fitted is billed once, and moves no more stock', async () => {
  const { make, field, dispatch, on, meet, office } = await openBill();
  const order = make.order(A);
  const part = make.part(A, 'PUMP', 2, order.entityId);
  await field(order, part);
  expect((await meet()).totals.balance).toBe(0);

  await field(on('fitPart', part, { fitting }));
  await dispatch(on('fitPart', part, { fitting }));
  await expect(field(on('fitPart', part, { fitting }))).rejects.toThrow('alreadyFitted');
  expect((await meet()).totals).toMatchObject({ balance: 6000, costs: 2000 });
  expect([await stockOf(office), await attentionKinds(office)]).toEqual([3, []]);
});

test('a charge that waits for a part is claimed once, and one that names no part is asked about', async () => {
  const world = await openBill();
  const { make, field } = world;
  const quoted = make.charge(A, 2500, { category: 'part', partId: 'PUMP' });
  const typed = make.charge(A, 2400, { description: 'Pump' });
  const before = await field(quoted, typed, make.charge(A, 4000));
  expect(chargeAwaiting('PUMP', before)).toMatchObject({
    line: { id: quoted.entityId },
    quantity: 1,
  });
  expect(possibleCharges({ code: 'P1', description: 'Drain pump' }, before)).toMatchObject([
    { id: typed.entityId },
  ]);

  const after = await field(fitNow(world, { ...fitting, charge: null, chargeId: quoted.entityId }));
  expect(chargeAwaiting('PUMP', after)).toBeUndefined();
  expect(after.totals).toMatchObject({ balance: before.totals.balance, costs: 1000 });
  expect(chargedCosts(after.chargeLines, after.partAssignments)).toMatchObject([
    { charge: { id: quoted.entityId } },
  ]);
});

test('a part is billed once when its agreed charge arrives while it is being fitted', async () => {
  const world = await openBill();
  await world.field(fitNow(world));
  await world.dispatch(world.make.charge(A, 2000, { partId: 'PUMP' }));

  expect((await world.meet()).totals).toMatchObject({ balance: 2400, costs: 1000 });
});

test('a till total counts at its net, and stays linked to its charge through corrections', async () => {
  const { make, field, replacing, meet } = await openBill();
  const purchase = { includesTax: true, paidBy: 'engineer', supplier: 'Trade counter' };
  const cost = make.charge(A, 1800, { kind: 'cost', purchase });
  const passedOn = make.charge(A, 2100, { sourceId: cost.entityId });
  expect((await field(cost, passedOn)).totals).toMatchObject({ costs: 1500, margin: 600 });

  await field(
    make.charge(A, 2400, { kind: 'cost', ...replacing(cost) }),
    make.charge(A, 2800, replacing(passedOn)),
  );
  expect(chargedCosts((await meet()).chargeLines, [])).toMatchObject([
    {
      cost: { amount: 2000, purchase: { tax: 400, paidBy: 'engineer' } },
      charge: { amount: 2800 },
    },
  ]);
});

test('a quote in other words is asked about when its part is fitted', async () => {
  const { make, field } = await openBill();
  const typed = ['Supply and fit new pump', 'Call-out', 'Door seal'];
  const job = await field(...typed.map((description) => make.charge(A, 9000, { description })));

  expect(possibleCharges({ code: 'P1', description: 'Drain pump, 30 W' }, job)).toMatchObject([
    { description: typed[0] },
  ]);
});
