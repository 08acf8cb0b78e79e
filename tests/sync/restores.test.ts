import { DAY_MS, jpeg, serviceJob } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { jobIdOf, MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, B, idsOf, jobNumbers, setUp } from './setUp';

const version = async (office) => (await office.stored('counters'))[0].version;

test('work that a restore lost returns once, though the counter has passed the phone’s', async () => {
  const { phone, make, office } = await setUp();
  const backup = await office.backUp();
  await office.import({ jobs: [serviceJob('lost')] });
  const [order, payment] = [make.order(A), make.payment(A, 4800)];
  const part = make.part(A, 'PUMP', 2, order.entityId);
  const work = [make.charge(A, 4000), payment, order, part, make.photo(A, jpeg('drum'))];
  await phone.save(...work);
  await phone.sync();
  expect(await jobNumbers(phone)).toContain('lost');
  const [{ number }] = (await office.job('A')).orders;
  const phonesVersion = await version(office);

  await office.restore(backup);
  const booked = { ref: payment.entityId, amount: 4800, method: 'cash' };
  await office.import({ jobs: [{ number: 'A', payments: [booked] }] });
  while ((await version(office)) <= phonesVersion) {
    await office.import({ customers: [{ ref: 'C2', name: `Ben ${await version(office)}` }] });
  }
  await phone.sync();

  const job = await office.job('A');
  expect(await appliedIds(office)).toEqual(idsOf(work));
  expect(job).toMatchObject({ orders: [{ number }], totals: { paid: 4800, balance: 0 } });
  expect(await office.rows('spareParts')).toMatchObject([{ stockQty: 3 }]);
  expect(await office.file(job.attachments[0])).toEqual(jpeg('drum'));
  expect(await phone.job(A)).toMatchObject({ job: job.job, payments: job.payments });
  expect(await jobNumbers(phone)).toEqual(['A', 'B', 'C']);
});

test('on server_restored, kept changes go again in their first order, ahead of newer work', async () => {
  const { phone, link, make, office } = await setUp();
  const notes = ['Backed up', 'Lost', 'Lost too', 'New'].map((text) => make.note(A, text));
  await phone.save(notes[0]);
  await phone.sync();
  const backup = await office.backUp();
  await phone.save(notes[1], notes[2]);
  await phone.sync();
  await office.restore(backup);
  link.requests.length = 0;
  await phone.save(notes[3]);
  await phone.sync();

  const [refused, resent, download] = link.requests;
  expect(refused.reply.status).toBe(409);
  expect(idsOf(resent.changes)).toEqual(idsOf(notes));
  expect(download.query.cursor).toBeUndefined();
  expect(await appliedIds(office)).toEqual(idsOf(notes));
});

test('work goes again by itself when one photo finds the restore just after another has failed', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const backup = await office.backUp();
  const photos = ['cut', 'slow'].map((name) => make.photo(A, jpeg(name)));
  const fates = [OFFLINE, { requestMs: 3 * SECOND_MS }];
  link.fault = ({ path }) => fates[photos.findIndex(({ entityId }) => path.includes(entityId))];
  await phone.save(...photos);
  await timeline.pass(SECOND_MS);

  await office.restore(backup);
  link.mend();
  await timeline.pass(MINUTE_MS);

  expect([await appliedIds(office), await phone.queue()]).toEqual([idsOf(photos), []]);
});

test('a user who has signed out heals a restore at their next sign-in', async () => {
  const { phone, make, office, timeline } = await setUp();
  const backup = await office.backUp();
  const photo = make.photo(A, jpeg('kept'));
  await phone.save(photo);
  await phone.sync();
  await timeline.finish(phone.client.signOut());
  await office.restore(backup);

  await phone.signIn();
  expect(await office.file((await office.job('A')).attachments[0])).toEqual(jpeg('kept'));
});

test('work on a job that a restore lost waits, holding nothing back, until the job is back', async () => {
  const { phone, make, office, timeline } = await setUp();
  const backup = await office.backUp();
  await office.import({ jobs: [serviceJob('lost')] });
  await phone.sync();
  const [orphan, other] = [make.note(jobIdOf('lost'), 'Done'), make.note(B, 'Unrelated')];
  await office.restore(backup);
  await phone.save(orphan, other);
  await timeline.pass(SECOND_MS);
  expect(await appliedIds(office)).toEqual([other.id]);
  expect(await phone.queue()).toMatchObject([{ state: 'failed', error: { code: 'not_found' } }]);

  await office.import({ jobs: [serviceJob('lost')] });
  await timeline.pass(10 * MINUTE_MS);
  expect(await appliedIds(office)).toEqual([other.id, orphan.id]);
  expect(await office.attention()).toEqual([]);
});

test('a job that stays on the phone after a restore has taken it away stays whole', async () => {
  const { phone, make, office } = await setUp();
  const charge = make.charge(A, 4000);
  await phone.save(charge);
  await phone.sync();
  const backup = await office.backUp();
  const correction = make.charge(A, 5000, { replacesId: charge.entityId, reason: 'Two hours' });
  await phone.save(correction);
  await phone.sync();
  await phone.save(make.charge(A, 6000, { replacesId: correction.entityId, reason: 'Three' }));
  await phone.sync();
  const before = await phone.job(A);

  await office.restore(backup);
  await office.import({ jobs: [{ number: 'A', assignee: 'colleague' }] });
  const release = phone.session.holdOpen(A);
  await phone.sync();
  const { chargeLines, totals } = before;
  expect(await phone.job(A)).toMatchObject({ departed: 'removed', chargeLines, totals });

  release();
  await phone.sync();
  expect(await jobNumbers(phone)).toEqual(['B', 'C']);
});

test("changes are kept for 30 days by the server's clock, whatever the phone's says", async () => {
  const { phone, make, office, timeline } = await setUp();
  const backup = await office.backUp();
  const [older, newer] = [make.note(A, '31 days ago'), make.note(A, '29 days ago')];
  await phone.save(older);
  await timeline.pass(2 * DAY_MS);
  await phone.save(newer);
  await timeline.pass(29 * DAY_MS);
  phone.skewMs = 365 * DAY_MS;
  await phone.sync();

  await office.restore(backup);
  await phone.sync();
  expect(await appliedIds(office)).toEqual([newer.id]);
});
