import { jpeg } from '@field-service/server/testing';
import { jobDrafts } from '@field-service/sync';
import { expect, test } from 'vitest';
import { MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, D, dump, idsOf, setUp } from './setUp';

test('with the disk full at each write in turn, a save is all or nothing and the form is kept', async () => {
  const { phone, link, make, office } = await setUp({ username: 'driver' });
  const { session, disk } = phone;
  link.fault = () => OFFLINE;
  const earlier = make.note(D, 'Queued before');
  await phone.save(earlier);
  await phone.sync();
  const image = jpeg('signed');
  const action = [make.payment(D, 500), make.part(D, 'PUMP', 1), ...make.signature(D, image)];
  const draft = { jobId: D, key: 'payment', body: '5.00' };
  await session.saveDraft(draft, action[0].id);
  const extras = { files: { [action[2].entityId]: image }, clearDraft: draft };
  const before = await dump(phone);

  let write = 1;
  for (; ; write++) {
    disk.atWrite(write, () => (disk.isFull = true));
    const error = await session.save(action, extras).catch((thrown) => thrown);
    if (!error) break;
    expect(error.message).toMatch(/disk is full/);
    expect(await dump(phone)).toEqual(before);
    expect(await session.read(jobDrafts(D))).toEqual([draft]);
    disk.isFull = false;
  }
  expect(write).toBeGreaterThan(action.length);

  disk.disarm();
  disk.isFull = false;
  link.mend();
  await phone.sync();
  expect(await appliedIds(office)).toEqual(idsOf([earlier, ...action]));
  expect(await session.read(jobDrafts(D))).toEqual([]);
});

test('with the disk full at each write of a sync in turn, the change still arrives once', async () => {
  const { phone, make, office, timeline } = await setUp();
  const { disk } = phone;
  const saved = [];
  for (let write = 1, wasFull = true; wasFull; write++) {
    saved.push(make.charge(A, 100));
    await phone.save(saved.at(-1));
    disk.atWrite(write, () => (disk.isFull = true));
    await timeline.pass(SECOND_MS);
    wasFull = !disk.disarm();
    disk.isFull = false;
    await timeline.pass(MINUTE_MS);
    expect(await phone.queue()).toEqual([]);
  }
  expect(saved.length).toBeGreaterThan(5);
  expect(await appliedIds(office)).toEqual(idsOf(saved));
  expect((await phone.job(A)).totals).toEqual((await office.job('A')).totals);
});

test('a save, a large download and the location task all commit, though another save fails', async () => {
  const { phone, make, office, timeline } = await setUp();
  const part = (_, index) => ({ code: `P${index}`, description: 'Part', price: 100 });
  await office.import({ spareParts: Array.from({ length: 9000 }, part) });
  const notes = [];
  const outcomes = [];
  const writeMeanwhile = () => {
    notes.push(make.note(A, 'Saved mid-download'));
    const fix = { lat: 1, lng: 1, accuracyM: 5, deviceMs: timeline.nowMs };
    const overpaid = [make.note(A, 'Never saved'), make.payment(A, 1)];
    const writes = [
      phone.save(notes.at(-1)),
      phone.save(...overpaid),
      phone.session.recordPing(fix),
    ];
    outcomes.push(Promise.allSettled(writes));
  };
  phone.session.onData(({ topics }) => topics.has('catalogue') && writeMeanwhile());
  await phone.sync();

  expect(notes.length, 'writes fell between the slices of a page').toBeGreaterThan(2);
  for (const results of await Promise.all(outcomes)) {
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  }
  expect(await phone.select('SELECT count(*) AS parts FROM spareParts')).toEqual([{ parts: 9001 }]);
  expect(await appliedIds(office)).toEqual(idsOf(notes));
  expect(await office.stored('pings')).toHaveLength(notes.length);
});
