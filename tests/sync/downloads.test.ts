import { DAY_MS, delivery, jpeg, serviceJob, slot } from '@field-service/server/testing';
import { jobDetail, jobsBetween, openNotices } from '@field-service/sync';
import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { jobIdOf, MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, attentionKinds, D, deliver, jobNumbers, record, setUp } from './setUp';

test('a download that lands between "en route" and "on site" brings no flicker', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const statuses = record(phone, async (db) => (await jobDetail(A)(db)).job.status);
  await office.import({ jobs: [{ number: 'A', ...slot(1) }] });
  link.fault = () => ({ replyMs: 5 * SECOND_MS });
  void phone.session.syncNow();
  await timeline.pass(SECOND_MS);
  await phone.save(make.status(A, 'scheduled', 'enRoute'));
  await timeline.pass(MINUTE_MS, () => link.to('/sync/download')[1]?.reply);
  await phone.save(make.status(A, 'enRoute', 'onSite'));
  await timeline.pass(MINUTE_MS);

  expect(statuses).toEqual(['enRoute', 'onSite']);
  expect((await phone.job(A)).job).toMatchObject({ status: 'onSite', ...slot(1) });
  expect((await phone.job(A)).job).toEqual((await office.job('A')).job);
});

test.each([
  ['23', '2027-03-28', '2027-03-28T00:30:00Z', '2027-03-28T23:30:00+01:00'],
  ['25', '2027-10-31', '2027-10-31T00:30:00+01:00', '2027-10-31T23:30:00Z'],
])('on a %s-hour day, jobs at 00:30 and 23:30 are on that day', async (_, date, early, late) => {
  const at = (number, start, addedMs = 0) => {
    const instant = (ms) => new Date(Date.parse(start) + addedMs + ms).toISOString();
    return serviceJob(number, {
      scheduledStart: instant(0),
      scheduledEnd: instant(20 * MINUTE_MS),
    });
  };
  const hourMs = 60 * MINUTE_MS;
  const jobs = [
    at('eve', early, -hourMs),
    at('early', early),
    at('late', late),
    at('next', late, hourMs),
  ];
  // The day is the last of the default window.
  const day = dayjs(date);
  const { phone } = await setUp({ jobs, startMs: day.subtract(14, 'day').hour(12).valueOf() });
  expect(await jobNumbers(phone)).toEqual(['early', 'eve', 'late']);
  const listed = await phone.session.read(
    jobsBetween(day.toISOString(), day.add(1, 'day').toISOString()),
  );
  expect(listed.map(({ job }) => job.number)).toEqual(['early', 'late']);
});

test('killed at every write of a download, it resumes and never holds half a job', async () => {
  const paid = { payments: [{ ref: 'deposit', amount: 2000, method: 'card' }] };
  const notes = Array.from({ length: 60 }, (_, index) => ({ ref: `${index}`, text: 'Rang' }));
  const jobs = Array.from({ length: 12 }, (_, n) =>
    delivery(`N${n}`, { ...slot(n + 1), ...paid, notes }),
  );
  const { newPhone, timeline } = await setUp({ jobs });
  const wholeness = `SELECT (SELECT count(*) FROM payments WHERE jobId = jobs.id) AS payments,
    (SELECT count(*) FROM history WHERE jobId = jobs.id) AS entries FROM jobs`;
  const whole = (count) => Array(count).fill({ payments: 1, entries: 61 });
  const heldAfterKills = new Set();

  for (let write = 1; ; write++) {
    const phone = newPhone('driver');
    await timeline.finish(phone.launch().signIn(phone.credentials));
    phone.disk.atWrite(write, () => phone.kill(), 'after');
    await timeline.pass(SECOND_MS);
    if (phone.disk.disarm()) break;
    await phone.restart();
    const held = await phone.select(wholeness);
    expect(held).toEqual(whole(held.length));
    heldAfterKills.add(held.length);

    await phone.sync();
    expect(await phone.select(wholeness)).toEqual(whole(12));
    const fromScratch = phone.link.to('/sync/download').filter(({ query }) => !query.cursor);
    expect(fromScratch).toHaveLength(held.length > 0 ? 1 : 2);
    phone.kill();
  }
  expect(heldAfterKills.size, 'kills fell before, between and after the pages').toBe(3);
});

test.each([
  ['reassigns', () => ({ assignee: 'colleague' }), 'work_after_reassignment', 'reassigned'],
  [
    'cancels',
    (statusAt) => ({ status: 'cancelled', statusAt }),
    'work_after_cancellation',
    'conflict',
  ],
])(
  'a job delivered offline while the office %s it is accepted and flagged',
  async (_, edit, flag, notice) => {
    const world = await setUp({ username: 'driver' });
    const { phone, link, make, office, timeline } = world;
    link.fault = () => OFFLINE;
    await office.import({
      jobs: [{ number: 'D', ...edit(new Date(timeline.nowMs).toISOString()) }],
    });
    await timeline.pass(MINUTE_MS);
    await phone.save(make.payment(D, 12_000));
    await deliver(world, D, jpeg('signed'));
    link.fault = ({ path }) => path.startsWith('/attachments') && OFFLINE;
    await phone.sync();

    expect(await office.job('D')).toMatchObject({
      job: { status: 'delivered' },
      totals: { paid: 12_000 },
    });
    expect(await attentionKinds(office)).toContain(flag);
    expect(await phone.session.read(openNotices)).toMatchObject([{ kind: notice, jobNumber: 'D' }]);
    expect(await phone.job(D)).toMatchObject({ unsent: 'waiting', totals: { balance: 0 } });

    link.mend();
    await timeline.pass(11 * MINUTE_MS);
    expect(await office.file((await office.job('D')).attachments[0])).toEqual(jpeg('signed'));
    expect(await jobNumbers(phone)).toEqual(notice === 'reassigned' ? ['E'] : ['D', 'E']);
  },
);

test('a month-old job that is assigned, and one that enters the window, each arrive whole', async () => {
  const parts = {
    customer: 'C2',
    notes: [{ ref: '1', text: 'Gate code 1234' }],
    payments: [{ ref: '1', amount: 2000, method: 'card' }],
  };
  const old = delivery('old', { ...parts, ...slot(-30), assignee: 'colleague' });
  const far = delivery('far', { ...parts, ...slot(16), customer: 'C1' });
  const { phone, office, timeline } = await setUp({ username: 'driver', jobs: [old, far] });
  const expectWhole = async (number) => {
    const { job, customer, orderLines, payments, history } = await office.job(number);
    expect(await phone.job(jobIdOf(number))).toMatchObject({ job, customer, orderLines, payments });
    expect(await phone.history(jobIdOf(number))).toHaveLength(history.length);
  };
  expect(await jobNumbers(phone)).toEqual([]);

  await office.import({ jobs: [{ number: 'old', assignee: 'driver' }] });
  await phone.sync();
  expect(await jobNumbers(phone)).toEqual(['old']);
  await expectWhole('old');

  await timeline.pass(2 * DAY_MS);
  await phone.sync();
  await expectWhole('far');
});

test('a cursor that the server cannot use brings a fresh download, and the queue is kept, not resent', async () => {
  const { phone, link, make, office } = await setUp();
  await phone.save(make.note(A, 'Sent'));
  await phone.sync();
  link.fault = () => OFFLINE;
  const waiting = make.note(A, 'Waiting');
  await phone.save(waiting);
  await office.import({ jobs: [{ number: 'B', assignee: 'colleague' }] });
  phone.kill();
  const [database] = phone.disk.databases.values();
  await database.exec(`DELETE FROM spareParts;
    UPDATE facts SET value = json_set(value, '$.cursor', 'unreadable') WHERE key = 'state'`);
  link.mend();
  link.requests.length = 0;

  await phone.restart();
  await phone.sync();

  expect(link.requests.flatMap(({ changes }) => changes)).toMatchObject([{ id: waiting.id }]);
  expect(await phone.history(A)).toHaveLength(2);
  expect(await jobNumbers(phone)).toEqual(['A', 'C']);
  expect(await phone.select('SELECT id FROM spareParts')).toEqual([{ id: 'PUMP' }]);
  expect(await phone.session.read(openNotices)).toMatchObject([
    { kind: 'removed', jobNumber: 'B' },
  ]);
});
