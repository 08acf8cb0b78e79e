import { DAY_MS, pence, serviceJob } from '@field-service/server/testing';
import { describe, expect, test } from 'vitest';
import { jobIdOf, MINUTE_MS, officeId, OFFLINE, withResults } from '../harness';
import { A, appliedIds, attentionKinds, D, setUp } from './setUp';

/** A shop that has just been backed up, with a second phone, the dispatcher's. */
async function backedUp(options = {}) {
  const world = await setUp(options);
  const desk = await world.signedInPhone('dispatcher');
  desk.session.setForeground(false);
  const backup = await world.office.backUp();
  /** Does each thing in turn, a minute apart. A phone stands for its sync. */
  async function inTurn(...steps) {
    for (const step of steps) {
      await world.timeline.pass(MINUTE_MS);
      await (step.sync ? step.sync() : step());
    }
  }
  const work = (phone, ...intents) => inTurn(() => phone.save(...intents), phone);
  return { ...world, desk, inTurn, work, restore: () => world.office.restore(backup) };
}

const serials = (make, serial) => [
  make.of('setLineSerials', officeId('orderLines', 'D', '1'), {
    jobId: D,
    serials: [{ unit: 0, serial }],
  }),
  make.of('setJobSerial', D, { serial }),
];
const heldItems = async (office) =>
  (await office.attention()).filter(({ kind }) => kind === 'held_work');
const stockOf = async (office) => (await office.rows('spareParts'))[0].stockQty;

describe.each([
  ['the same order', (...steps) => steps],
  ['the other order', (...steps) => steps.reverse()],
])('when work returns to a restored server in %s', (_, ordered) => {
  test('a payment that was voided and taken again leaves no overpayment to look into', async () => {
    const { phone, desk, make, office, inTurn, work, restore } = await backedUp();
    const mistaken = make.payment(A, 6000);
    await work(phone, make.charge(A, 5000), mistaken);
    await inTurn(desk);
    await work(
      desk,
      make.of('voidPayment', mistaken.entityId, { jobId: A, reason: 'Wrong method' }),
    );
    await inTurn(phone);
    await work(phone, make.payment(A, 6000));

    await inTurn(restore, ...ordered(phone, desk), desk);

    expect((await office.job('A')).totals).toMatchObject({ paid: 6000, balance: 0 });
    expect(await attentionKinds(office)).not.toContain('overpaid');
  });

  test('a serial that was put right stays right', async () => {
    const { phone, desk, make, office, inTurn, work, restore } = await backedUp({
      username: 'driver',
    });
    await work(phone, ...serials(make, 'TYPO-111'));
    await inTurn(desk);
    await work(desk, ...serials(make, 'RIGHT-222'));

    await inTurn(restore, ...ordered(phone, desk));

    expect(await office.job('D')).toMatchObject({
      job: { serial: 'RIGHT-222' },
      orderLines: [{ serials: ['RIGHT-222'] }],
    });
    expect(await attentionKinds(office)).not.toContain('conflict');
  });

  test.each([
    ['before', 7],
    ['after', 4],
  ])('three parts fitted %s a count of 7 leave %i', async (when, left) => {
    const { phone, make, office, inTurn, work, restore } = await backedUp();
    const count = () => office.import({ spareParts: [{ code: 'PUMP', stockQty: 7 }] });
    const fit = () => work(phone, make.part(A, 'PUMP', 3));
    await inTurn(...(when === 'before' ? [fit, count] : [count, fit]));
    expect(await stockOf(office)).toBe(left);

    await inTurn(restore, ...ordered(phone, count));
    expect(await stockOf(office)).toBe(left);
    await inTurn(count, restore, ...ordered(count, phone));
    expect(await stockOf(office)).toBe(left);
  });

  test('of counts of 9, 5 and 9 with references, only the last has parts taken off it', async () => {
    const { phone, make, office, inTurn, work, restore } = await backedUp();
    const count = (stockQty, countRef) => () =>
      office.import({ spareParts: [{ code: 'PUMP', stockQty, countRef }] });
    const fit = (qty) => () => work(phone, make.part(A, 'PUMP', qty));
    await inTurn(count(9, 'Monday'), fit(4), count(5, 'Tuesday'), count(9, 'Friday'), fit(1));

    await inTurn(restore, ...ordered(phone, count(9, 'Friday')));

    expect(await stockOf(office)).toBe(8);
  });

  test('a serial stays with a unit that the backup lacks', async () => {
    const { phone, make, office, inTurn, work, restore } = await backedUp({ username: 'driver' });
    const raise = () => office.import({ jobs: [{ number: 'D', lines: [{ ref: '1', qty: 2 }] }] });
    const payload = { jobId: D, serials: ['AAA', 'BBB'].map((serial, unit) => ({ unit, serial })) };
    await inTurn(raise, phone);
    await work(phone, make.of('setLineSerials', officeId('orderLines', 'D', '1'), payload));

    await inTurn(restore, ...ordered(phone, raise));

    expect((await office.job('D')).orderLines).toMatchObject([{ serials: ['AAA', 'BBB'] }]);
  });

  test('payments that were switched off, then on by import, are on', async () => {
    const { desk, make, office, inTurn, work, restore } = await backedUp();
    const switchOn = () => office.import({ company: { paymentsEnabled: true } });
    await work(desk, make.of('setPayments', office.company.id, { paymentsEnabled: false }));

    await inTurn(switchOn, restore, ...ordered(desk, switchOn));

    expect(await office.rows('company')).toMatchObject([{ paymentsEnabled: true }]);
    expect(await desk.queue()).toEqual([]);
  });

  test.each(['engineer', 'dispatcher'])(
    'rival voids and corrections end as they did with the %s first, in the books too',
    async (first) => {
      const { phone, desk, make, office, inTurn, work, restore } = await backedUp();
      const untaxed = (unitPrice, more = {}) =>
        make.charge(A, unitPrice, { taxable: false, ...more });
      const [charge, payment] = [untaxed(10_000), make.payment(A, 5000)];
      const remedies = (unitPrice) => [
        make.of('voidPayment', payment.entityId, { jobId: A, reason: 'Twice' }),
        untaxed(unitPrice, { replacesId: charge.entityId, reason: 'Price' }),
      ];
      const books = { charges: new Map(), payments: new Map() };
      async function keepBooks() {
        for (const [kind, book] of Object.entries(books)) {
          for (const row of (await office.export(kind)).rows)
            if (!book.has(row.id)) book.set(row.id, row);
        }
      }
      const rivals = first === 'engineer' ? [phone, desk] : [desk, phone];
      await work(phone, charge, payment);
      await inTurn(desk);
      for (const { link } of rivals) link.fault = () => OFFLINE;
      await inTurn(
        () => phone.save(...remedies(8000)),
        () => desk.save(...remedies(6000)),
      );
      for (const rival of rivals) await inTurn(() => rival.link.mend(), rival, keepBooks);
      const { totals } = await office.job('A');

      await inTurn(
        restore,
        ...ordered(...rivals).flatMap((rival) => [rival, keepBooks]),
        ...rivals,
        keepBooks,
      );

      expect((await office.job('A')).totals).toEqual(totals);
      expect(pence([...books.charges.values()], 'gross')).toBe(totals.charges);
      expect([pence([...books.payments.values()], 'amount'), totals.paid]).toEqual([0, 0]);
      expect([await phone.queue(), await desk.queue(), await heldItems(office)]).toEqual([
        [],
        [],
        [],
      ]);
    },
  );

  test('cash on a job that has since been reassigned is kept for a dispatcher to accept', async () => {
    const { phone, make, office, inTurn, work, restore } = await backedUp();
    const assign = (assignee) => () => office.import({ jobs: [serviceJob('N', { assignee })] });
    await inTurn(assign('engineer'), phone);
    await work(phone, make.charge(jobIdOf('N'), 7500), make.payment(jobIdOf('N'), 9000));

    await inTurn(
      assign('colleague'),
      restore,
      ...ordered(phone, assign('colleague')),
      phone,
      phone,
    );

    const items = await heldItems(office);
    expect(items).toMatchObject([
      { jobNumber: 'N', username: 'engineer', text: expect.stringContaining('payment of £90.00') },
    ]);
    expect((await office.job('N')).totals.paid).toBe(0);
    await inTurn(() => office.accept(items[0].id), phone);
    expect(await office.job('N')).toMatchObject({
      payments: [{ amount: 9000, takenBy: phone.session.account.userId }],
      totals: { balance: 0 },
    });
    expect([await phone.queue(), await heldItems(office)]).toEqual([[], []]);
    expect(await attentionKinds(office)).not.toContain('refused_change');
  });

  test("a demoted dispatcher's void goes in once a dispatcher accepts it", async () => {
    const { phone, desk, make, office, inTurn, work, restore } = await backedUp({
      username: 'driver',
    });
    const payment = make.payment(D, 9000);
    const demote = () =>
      office.import({
        users: [
          { username: 'dispatcher', role: 'engineer' },
          { username: 'colleague', role: 'dispatcher' },
        ],
      });
    await work(phone, payment);
    await inTurn(desk);
    await work(desk, make.of('voidPayment', payment.entityId, { jobId: D, reason: 'Bounced' }));

    await inTurn(demote, restore, demote, ...ordered(phone, desk));

    expect((await office.job('D')).totals.paid).toBe(9000);
    const [item] = await heldItems(office);
    await inTurn(() => office.accept(item.id), desk);
    expect([(await office.job('D')).totals.paid, await desk.queue()]).toEqual([0, []]);
  });

  test('the office is told, once, that a disabled user’s phone has not been back', async () => {
    const { phone, desk, make, office, inTurn, work, restore } = await backedUp({
      username: 'driver',
    });
    const disable = () => office.import({ users: [{ username: 'driver', active: false }] });
    await work(phone, make.payment(D, 9000));

    await inTurn(disable, desk, restore, disable, ...ordered(phone, desk), desk);

    expect(await office.everyItem()).toMatchObject([
      { kind: 'restored', text: expect.stringContaining('driver') },
    ]);
  });

  test('a job that two people moved on ends finished, with no conflict', async () => {
    const { phone, desk, make, office, inTurn, work, restore } = await backedUp();
    await work(phone, make.status(A, 'scheduled', 'enRoute'), make.status(A, 'enRoute', 'onSite'));
    await inTurn(desk);
    await work(desk, make.status(A, 'onSite', 'completed'));
    const { history } = await office.job('A');

    await inTurn(restore, ...ordered(phone, desk));

    expect(await office.job('A')).toMatchObject({ job: { status: 'completed' }, history });
  });
});

test("a part on the order of a job's former customer goes in again once it is accepted", async () => {
  const { phone, make, office, inTurn, work, restore } = await backedUp();
  const load = (customer) => () =>
    office.import({ orders: [{ number: 'O', customer: 'C1' }], jobs: [{ number: 'A', customer }] });
  await inTurn(load('C1'), phone);
  const part = make.part(A, 'PUMP', 2, officeId('orders', 'O'));
  await work(phone, part);

  await inTurn(load('C2'), restore, load('C2'), phone, phone);
  const [item] = await heldItems(office);
  await inTurn(() => office.accept(item.id), phone);

  expect([await appliedIds(office), await stockOf(office)]).toEqual([[part.id], 3]);
});

test("a fitting stays on its job while a restore has lost the colleague's part", async () => {
  const { phone, desk, make, inTurn, work, restore } = await backedUp();
  const part = make.part(A, 'PUMP', 1);
  await work(desk, part);
  await inTurn(phone, restore);

  const fitting = { description: 'Drain pump', unitCost: 782 };
  await work(phone, make.of('fitPart', part.entityId, { jobId: A, fitting }));

  expect((await phone.job(A)).chargeLines).toMatchObject([{ kind: 'cost', unitPrice: 782 }]);
});

test('kept work that a dispatcher declines is refused on the phone', async () => {
  const { phone, make, office, inTurn, work, restore } = await backedUp();
  const assign = (assignee) => () => office.import({ jobs: [serviceJob('N', { assignee })] });
  await inTurn(assign('engineer'), phone);
  await work(phone, make.note(jobIdOf('N'), 'Done'));
  await inTurn(restore, assign('colleague'), phone);
  expect(await phone.queue()).toMatchObject([{ error: { code: 'held' } }]);

  const [item] = await heldItems(office);
  await inTurn(() => office.resolve(item.id), phone);

  expect(await phone.queue()).toMatchObject([{ error: { code: 'forbidden' } }]);
  expect([await appliedIds(office), await heldItems(office)]).toEqual([[], []]);
});

test('kept work that its author has discarded cannot be accepted from a later backup', async () => {
  const { phone, make, office, inTurn, work, restore } = await backedUp();
  const assign = (assignee) => () => office.import({ jobs: [serviceJob('N', { assignee })] });
  const charge = make.charge(jobIdOf('N'), 5000);
  await inTurn(assign('engineer'), phone);
  await work(phone, charge);
  await inTurn(restore, assign('colleague'), phone);
  const withItKept = await office.backUp();
  const [item] = await heldItems(office);
  await inTurn(
    () => office.resolve(item.id),
    phone,
    () => phone.session.discard(charge.id),
    phone,
  );

  await inTurn(() => office.restore(withItKept));
  expect(await heldItems(office)).toHaveLength(1);
  await inTurn(phone);

  expect([await heldItems(office), await office.stored('heldChanges')]).toEqual([[], []]);
  expect(await office.stored('discardedChanges')).toMatchObject([{ id: charge.id }]);
});

test('a part that a backup holds as kept is not taken off a count that includes it', async () => {
  const { phone, make, office, inTurn, work, restore } = await backedUp();
  const assign = (assignee) => () => office.import({ jobs: [serviceJob('N', { assignee })] });
  const count = () => office.import({ spareParts: [{ code: 'PUMP', stockQty: 7 }] });
  const accept = async () => office.accept((await heldItems(office))[0].id);
  await inTurn(assign('engineer'), phone, restore, assign('colleague'));
  await work(phone, make.part(jobIdOf('N'), 'PUMP', 3));
  const withItKept = await office.backUp();
  await inTurn(accept, phone, count);

  await inTurn(() => office.restore(withItKept), count, phone, accept);

  expect([(await appliedIds(office)).length, await stockOf(office)]).toEqual([1, 7]);
});

test('a server clock that is briefly 31 days fast costs no kept work, and sticks no status', async () => {
  const { phone, make, office, timeline, inTurn, work, restore } = await backedUp();
  const note = make.note(A, 'Kept');
  await work(phone, note);

  office.services.now = () => timeline.nowMs + 31 * DAY_MS;
  await inTurn(phone, () => phone.restart(), phone);
  await work(phone, make.status(A, 'scheduled', 'enRoute'));
  office.services.now = () => timeline.nowMs;
  await inTurn(phone);

  const statusAt = new Date(timeline.nowMs).toISOString();
  await office.import({ jobs: [{ number: 'A', status: 'scheduled', statusAt }] });
  expect((await office.job('A')).job.status).toBe('scheduled');
  await inTurn(restore, phone);
  expect(await appliedIds(office)).toContain(note.id);
});

test('a count with the same figure is new only under a new reference', async () => {
  const { phone, make, office, work } = await backedUp();
  async function stockAfter(count) {
    await office.import({ spareParts: [{ code: 'PUMP', ...count }] });
    return stockOf(office);
  }
  await stockAfter({ stockQty: 9, countRef: 'Monday' });
  await work(phone, make.part(A, 'PUMP', 4));

  expect(await stockAfter({ stockQty: 9, price: 1 })).toBe(5);
  expect(await stockAfter({ stockQty: 9, countRef: 'Monday' })).toBe(5);
  expect(await stockAfter({ stockQty: 9, countRef: 'Friday' })).toBe(9);
});

test('retrying an old refused serial leaves a newer one standing', async () => {
  const { phone, link, make, office, inTurn, work, timeline } = await backedUp({
    username: 'driver',
  });
  const old = serials(make, 'OLD-111');
  const error = { code: 'invalid', message: 'Not now.' };
  link.once('/sync/changes', {
    body: JSON.stringify({ deviceId: 'd', deviceModel: '', changes: [] }),
    ...withResults(() => old.map(({ id }) => ({ id, outcome: 'refused', error }))),
  });
  await work(phone, ...old);
  await work(phone, ...serials(make, 'NEW-222'));
  expect(await phone.queue()).toMatchObject([{ error }, { error }]);

  await inTurn(() => timeline.finish(phone.session.retry()), phone);

  const newer = { job: { serial: 'NEW-222' }, orderLines: [{ serials: ['NEW-222'] }] };
  expect([await phone.queue(), await office.job('D'), await phone.job(D)]).toMatchObject([
    [],
    newer,
    newer,
  ]);
});
