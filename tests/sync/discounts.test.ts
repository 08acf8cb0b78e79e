import { customerEntries } from '@field-service/domain';
import { serviceJob } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { conflictsOf, openBill } from './billing';
import { A, attentionKinds } from './setUp';

const untaxed = { taxable: false };

test('a percentage follows a correction', async () => {
  const { make, field, discount, replacing, meet, office } = await openBill();
  const charge = make.charge(A, 14_000);
  await field(charge, discount({ percent: 10 }));

  expect((await field(make.charge(A, 4000, replacing(charge)))).totals.balance).toBe(4320);
  expect((await meet()).job.outstandingBalance).toBe(4320);
  expect(await attentionKinds(office)).toEqual([]);
});

test('a percentage follows charges from the field and the office, and never goods', async () => {
  const { make, field, discount, meet, office } = await openBill();
  await field(make.charge(A, 10_000), discount({ percent: 10 }));
  await meet();

  const charges = [{ ref: '1', kind: 'charge', description: 'Hose', unitPrice: 5000 }];
  await office.import({ jobs: [{ number: 'A', charges }] });
  expect((await meet()).job.outstandingBalance).toBe(16_200);
  await office.import({ jobs: [{ number: 'A', lines: [{ ref: '1', product: 'WM1', qty: 1 }] }] });
  expect((await meet()).job.outstandingBalance).toBe(28_200);
  expect((await field(make.charge(A, 5000))).totals.balance).toBe(33_600);
});

test('a corrected percentage is one discount, shared over the tax treatments', async () => {
  const { make, field, discount, replacing, meet } = await openBill();
  const first = discount({ percent: 10 });
  await field(make.charge(A, 10_000), make.charge(A, 5000, untaxed), first);
  await field(discount({ percent: 15, ...replacing(first) }));

  const { bill } = await meet();
  expect(bill).toMatchObject({ total: 14_450, taxes: [{ rate: 20, tax: 1700 }] });
  expect(bill.lines.filter(({ of }) => of === 'discount')).toMatchObject([
    { percent: 15, gross: -2550 },
  ]);
});

test.each([
  ['an untaxed charge', [[5000, untaxed]], { amount: 1000 }, { balance: 4000, tax: 0 }],
  ['the whole bill', [[3000], [500, untaxed]], { amount: 4100 }, { balance: 0, tax: 0 }],
  ['tax that was rounded up', [[1003], [1003], [1003]], { percent: 100 }, { net: 0, tax: 0 }],
  ['tax that was rounded down', [[1002], [1002], [1002]], { percent: 100 }, { net: 0, tax: 0 }],
])('a discount comes off %s exactly', async (_, charges, size, totals) => {
  const { make, field, discount } = await openBill();
  const job = await field(...charges.map((terms) => make.charge(A, ...terms)), discount(size));
  expect(job.totals).toMatchObject(totals);
});

test('an amount comes off after the percentage, and never takes the bill below zero', async () => {
  const { make, field, discount, replacing } = await openBill();
  const charge = make.charge(A, 10_000);
  const job = await field(charge, discount({ amount: 1000 }), discount({ percent: 10 }));
  expect(job.totals.balance).toBe(9800);

  await expect(field(discount({ amount: 9801 }))).rejects.toThrow('discountTooLarge');
  await expect(field(discount({ percent: 5 }))).rejects.toThrow('percentageTaken');
  const lowered = await field(make.charge(A, 500, replacing(charge)));
  expect(lowered.totals).toMatchObject({ balance: 0, tax: 0 });
});

test('a discount given offline leaves no credit when the office has voided the charge', async () => {
  const { make, field, dispatch, discount, voidOf, meet } = await openBill();
  const charge = make.charge(A, 10_000);
  await field(charge);
  await meet();
  await field(discount({ percent: 10 }));
  await dispatch(voidOf('voidChargeLine', charge));

  expect((await meet()).job.outstandingBalance).toBe(0);
});

test("the customer's discount leaves the warranty claim alone", async () => {
  const { make, field, discount } = await openBill({
    jobs: [serviceJob('A', { billTo: 'warranty' })],
  });
  const theirs = make.charge(A, 1250, { billTo: 'customer' });
  const job = await field(make.charge(A, 10_000), theirs, discount({ percent: 10 }));
  expect(job.totals).toMatchObject({ balance: 1350, covered: 12_000 });
});

test('a fixed discount line keeps its amount, and no reason reaches the customer', async () => {
  const { make, field, discount, phone } = await openBill();
  const fixed = make.charge(A, -1000, { category: 'discount', description: 'Awkward (10%)' });
  await field(make.charge(A, 10_000), fixed, discount({ amount: 500 }));
  const job = await field(make.charge(A, 5000));

  expect(job.bill.customer.lines.map(({ gross }) => gross)).toEqual([12_000, 6000, -1200, -500]);
  const entries = customerEntries(await phone.history(A), job);
  expect(entries.filter(({ kind }) => kind === 'discount')).toHaveLength(2);
  expect(JSON.stringify([job.bill.customer, entries])).not.toContain('Awkward');
});

test("an app that sees only a discount's line can void it or correct it", async () => {
  const { make, field, discount, voidOf, replacing, meet } = await openBill();
  const lineOf = ({ chargeLines }) => chargeLines.find((line) => line.discountId && !line.voidedAt);
  const given = await field(make.charge(A, 10_000), discount({ percent: 10 }));
  expect((await field(voidOf('voidChargeLine', lineOf(given)))).totals.balance).toBe(12_000);

  const again = await field(discount({ percent: 10 }));
  await field(make.charge(A, -500, { category: 'discount', ...replacing(lineOf(again)) }));
  expect((await meet()).totals.balance).toBe(11_400);
});

test('of two percentages from two devices the later applies, and both people are named', async () => {
  const { make, field, dispatch, discount, meet, office, phone, desk } = await openBill();
  await field(make.charge(A, 10_000), discount({ percent: 10 }));
  await dispatch(discount({ percent: 15 }));

  const job = await meet();
  expect(job.totals.balance).toBe(10_200);
  expect(conflictsOf(job)).toMatchObject([
    {
      stands: { userId: desk.session.account.userId, set: { percent: 15 } },
      overruled: { userId: phone.session.account.userId, set: { percent: 10 } },
    },
  ]);
  expect(await attentionKinds(office)).toEqual(['conflict']);
});

test.each([
  [null, [{ percent: 25 }], []],
  [null, [{ percent: 26 }], ['large_discount']],
  [null, [{ percent: 20 }, { amount: 601 }], ['large_discount']],
  [40, [{ percent: 40 }], []],
])('with a limit of %s, discounts of %j raise %j', async (discountLimitPercent, sizes, raised) => {
  const { make, field, discount, meet, office } = await openBill();
  await office.import({ company: { discountLimitPercent } });
  await field(make.charge(A, 10_000), ...sizes.map(discount));

  expect((await meet()).discounts).toHaveLength(sizes.length);
  expect(await attentionKinds(office)).toEqual(raised);
});

test('the item for a large discount closes when the discount is put right', async () => {
  const { make, field, discount, replacing, meet, office } = await openBill();
  const slip = discount({ percent: 50 });
  await field(make.charge(A, 10_000), slip);
  await meet();
  expect(await attentionKinds(office)).toEqual(['large_discount']);

  await field(discount({ percent: 5, ...replacing(slip) }));
  await meet();
  expect(await attentionKinds(office)).toEqual([]);
});
