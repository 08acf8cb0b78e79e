import { isOverruled } from '@field-service/domain';
import { expect, test } from 'vitest';
import { conflictsOf, openBill } from './billing';
import { A, attentionKinds } from './setUp';

/** Both people have seen a charge of 48.00 with tax. */
async function withCharge() {
  const world = await openBill();
  const charge = world.make.charge(A, 4000);
  await world.field(charge);
  await world.meet();
  const payInFull = () =>
    world.create('addPayment', { amount: 4800, method: 'cash', settledTotal: 4800 });
  return { ...world, charge, payInFull };
}

test("a void that meets a dispatcher's correction is a conflict", async () => {
  const { make, field, dispatch, voidOf, replacing, meet, office, charge, phone, desk } =
    await withCharge();
  const users = await office.rows('users');
  await field(voidOf('voidChargeLine', charge));
  await dispatch(make.charge(A, 6000, replacing(charge)));

  const job = await meet();
  expect(job.totals.balance).toBe(7200);
  expect(conflictsOf(job)).toMatchObject([
    { stands: { set: { amount: 7200 } }, overruled: { set: null } },
  ]);
  expect((await office.feed()).at(-1).outcome).toBe('conflict');
  const nameOf = ({ session }) => users.find(({ id }) => id === session.account.userId).displayName;
  expect(await office.attention()).toMatchObject([
    {
      kind: 'conflict',
      text: expect.stringContaining(
        `${nameOf(phone)} took it off, but ${nameOf(desk)} set £72.00, which stands.`,
      ),
    },
  ]);
});

test('a losing correction is kept as overruled, and two voids agree', async () => {
  const { make, field, dispatch, voidOf, replacing, meet, charge } = await withCharge();
  const other = make.charge(A, 100);
  await field(other);
  await meet();
  await field(make.charge(A, 5000, replacing(charge)), voidOf('voidChargeLine', other));
  await dispatch(make.charge(A, 6000, replacing(charge)), voidOf('voidChargeLine', other));

  const job = await meet();
  expect(job.chargeLines.filter(isOverruled)).toMatchObject([{ amount: 5000 }]);
  expect([job.totals.balance, conflictsOf(job).length]).toEqual([7200, 1]);
});

test.each([
  [6000, ['total_moved']],
  [3000, ['overpaid']],
])('a correction to %i that meets a payment in full raises %j', async (price, raised) => {
  const { make, field, dispatch, replacing, meet, office, charge, payInFull, finish } =
    await withCharge();
  await dispatch(make.charge(A, price, replacing(charge)));
  await field(payInFull());
  await field(...finish());
  await meet();

  expect(await attentionKinds(office)).toEqual(raised);
});

test('a paid call-out and then a repair raises nothing, but a charge after the finish does', async () => {
  const { make, field, dispatch, meet, office, payInFull, finish } = await withCharge();
  await field(payInFull());
  await field(make.charge(A, 9000), ...finish());
  await meet();
  expect(await attentionKinds(office)).toEqual([]);

  await field(make.payment(A, 10_800));
  await meet();
  await dispatch(make.charge(A, 1000));
  expect(await office.attention()).toMatchObject([
    { kind: 'total_moved', text: expect.stringContaining('£12.00 is owed') },
  ]);

  await dispatch(make.payment(A, 1200));
  expect(await attentionKinds(office)).toEqual([]);
});

test('a dispatcher alone can refund a credit, and no more than it', async () => {
  const { make, field, dispatch, create, replacing, meet, office, charge, payInFull } =
    await withCharge();
  const refund = (amount) => create('addRefund', { amount, method: 'card' });
  await field(payInFull(), make.charge(A, 3000, replacing(charge)));
  await meet();

  await expect(field(refund(1200))).rejects.toThrow('Only a dispatcher');
  await expect(dispatch(refund(1201))).rejects.toThrow('overCredit');
  const given = refund(1200);
  expect(await attentionKinds(office)).toEqual(['overpaid']);
  await dispatch(given);
  expect(await attentionKinds(office)).toEqual([]);
  const booking = (ref) => ({
    jobs: [{ number: 'A', payments: [{ ref, amount: -1200, method: 'card' }] }],
  });
  await office.import(booking(given.entityId));
  await expect(office.import(booking('R1'))).rejects.toThrow();
  const job = await meet();
  expect(job.payments.map(({ amount }) => amount)).toEqual([4800, -1200]);
  expect(job.job.outstandingBalance).toBe(0);
});

test('of two corrections to one visit the later stands, as a conflict', async () => {
  const { field, dispatch, create, meet, phone } = await openBill();
  const { userId } = phone.session.account;
  const until = (time) =>
    create('setVisit', {
      visitId: 'first',
      userId,
      startedAt: '2027-01-11T09:00:00Z',
      endedAt: `2027-01-11T${time}:00Z`,
    });
  await dispatch(until('10:00'));
  await field(until('10:30'));

  await expect(field(until('08:00'))).rejects.toThrow('must be after the start');
  expect(conflictsOf(await meet())).toMatchObject([
    { stands: { set: { minutes: 90 } }, overruled: { set: { minutes: 60 } } },
  ]);
});
