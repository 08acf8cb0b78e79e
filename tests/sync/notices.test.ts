import { DAY_MS, serviceJob, slot } from '@field-service/server/testing';
import { openNotices } from '@field-service/sync';
import { expect, test } from 'vitest';
import { MINUTE_MS, OFFLINE } from '../harness';
import { A, jobNumbers, setUp } from './setUp';

const startOf = (day) => slot(day).scheduledStart;

async function watching(options) {
  const world = await setUp(options);
  const { phone, office, timeline } = world;
  const notices = () => phone.sync().then(() => phone.session.read(openNotices));
  async function afterImport(...jobs) {
    await timeline.pass(MINUTE_MS);
    await office.import({ jobs });
    return notices();
  }
  return { ...world, notices, afterImport };
}

test('a cancellation says when, and goes when the job is reopened', async () => {
  const { afterImport, timeline } = await watching();
  const cancelledAt = new Date(timeline.nowMs).toISOString();
  const told = await afterImport({ number: 'A', status: 'cancelled', statusAt: cancelledAt });
  expect(told).toMatchObject([{ kind: 'cancelled', jobNumber: 'A', cancelledAt }]);
  const statusAt = new Date(Date.parse(cancelledAt) + MINUTE_MS).toISOString();
  expect(await afterImport({ number: 'A', status: 'scheduled', statusAt })).toMatchObject([
    { kind: 'reopened' },
  ]);
});

test('a cancellation goes when the job is booked again beyond the download range', async () => {
  const { afterImport, timeline } = await watching();
  const after = (ms) => new Date(timeline.nowMs + ms).toISOString();
  await afterImport({ number: 'A', status: 'cancelled', statusAt: after(0) });
  const rebooked = { number: 'A', status: 'scheduled', statusAt: after(MINUTE_MS), ...slot(40) };
  expect(await afterImport(rebooked)).toMatchObject([{ kind: 'moved' }]);
});

test('a reassignment goes when the job comes back', async () => {
  const { afterImport } = await watching({ jobs: [serviceJob('A', slot(5))] });
  expect(await afterImport({ number: 'A', assignee: 'colleague' })).toMatchObject([
    { kind: 'reassigned' },
  ]);
  expect(await afterImport({ number: 'A', assignee: 'engineer' })).toEqual([]);
});

test('a job added to today or tomorrow is news until it is started, and a later one is not', async () => {
  const { afterImport, notices, phone, make } = await watching({ jobs: [] });
  const told = await afterImport(
    serviceJob('A', { ...slot(1), customer: 'C2' }),
    serviceJob('B', slot(2)),
  );
  const customerName = (await phone.job(A)).customer.name;
  expect(told).toMatchObject([
    { kind: 'added', jobNumber: 'A', customerName, startsAt: startOf(1) },
  ]);
  await phone.save(make.status(A, 'scheduled', 'enRoute'));
  expect(await notices()).toEqual([]);
});

test.each([
  ['within today', 0, 0.125, true],
  ['off today', 0, 5, true],
  ['to tomorrow', 5, 1, true],
  ['from today to beyond the range', 0, 40, true],
  ['from next week to beyond the range', 7, 40, true],
  ['within next week', 7, 8, false],
])('a job moved %s', async (_, from, to, isTold) => {
  const { afterImport } = await watching({ jobs: [serviceJob('A', slot(from))] });
  const moved = { kind: 'moved', jobNumber: 'A', wasAt: startOf(from), startsAt: startOf(to) };
  expect(await afterImport({ number: 'A', ...slot(to) })).toMatchObject(isTold ? [moved] : []);
});

test('a move is told again after it was dismissed, and goes once it is out of date', async () => {
  const { afterImport, notices, phone, timeline } = await watching();
  const [first] = await afterImport({ number: 'A', ...slot(1) });
  await phone.session.dismissNotice(first.id);
  expect(await afterImport({ number: 'A', ...slot(5) })).toMatchObject([{ startsAt: startOf(5) }]);
  expect(await afterImport({ number: 'A', ...slot(6) }, { number: 'B', ...slot(6) })).toMatchObject(
    [{ jobNumber: 'B' }],
  );
  await timeline.pass(3 * DAY_MS);
  expect(await notices()).toEqual([]);
});

test('jobs that leave and enter only because the range moves are no news', async () => {
  const { notices, phone, timeline } = await watching({ jobs: [serviceJob('A', slot(1))] });
  await phone.session.setDaysAhead(0);
  expect([await notices(), await jobNumbers(phone)]).toEqual([[], []]);
  await timeline.pass(DAY_MS);
  expect([await notices(), await jobNumbers(phone)]).toEqual([[], ['A']]);
});

test('the engineer is told who changed the bill, but not of their own work or a change taken back', async () => {
  const { phone, link, make, notices, signedInPhone } = await watching();
  await phone.save(make.charge(A, 4000));
  expect(await notices()).toEqual([]);

  const dispatcher = await signedInPhone('dispatcher');
  link.fault = () => OFFLINE;
  await phone.save(make.payment(A, 4800));
  const extra = make.charge(A, 2000);
  await dispatcher.save(extra);
  await dispatcher.sync();
  link.mend();
  const by = dispatcher.session.account.userId;
  expect(await notices()).toMatchObject([
    { kind: 'bill', by, was: { total: 4800 }, now: { total: 7200 } },
  ]);
  expect(await dispatcher.session.read(openNotices)).toEqual([]);

  await dispatcher.save(
    make.of('voidChargeLine', extra.entityId, { jobId: A, reason: 'Wrong job' }),
  );
  await dispatcher.sync();
  expect(await notices()).toEqual([]);
});

test("the office's import of goods is a change to the bill", async () => {
  const { afterImport } = await watching();
  const told = await afterImport({ number: 'A', lines: [{ ref: '1', product: 'WM1', qty: 1 }] });
  expect(told).toMatchObject([
    { kind: 'bill', by: null, was: { total: 0 }, now: { total: 12_000 } },
  ]);
});
