import { queueCounts, queuePage } from '@field-service/sync';
import { expect, test } from 'vitest';
import { apiError, HOUR_MS, OFFLINE, randomStream } from '../harness';
import { A, appliedIds, B, C, idsOf, record, setUp } from './setUp';
import { spoil } from './spoil';

const BODY_LIMIT_BYTES = 64 * 1024;
/** 400 kbit/s. */
const BYTES_PER_MS = 50;

test('2,000 changes and 5,000 pings get through a 64 KB limit on a slow link, none failed', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const random = randomStream(0, 'backlog');
  link.fault = () => OFFLINE;
  const notes = Array.from({ length: 2000 }, (_, index) =>
    make.note([A, B, C][index % 3], random.bytes(600).toString('base64')),
  );
  await phone.save(...notes);
  for (let index = 0; index < 5000; index++) {
    const deviceMs = timeline.nowMs - index * 1000;
    await phone.session.recordPing({ lat: 53 + index / 1e4, lng: -1, accuracyM: 9, deviceMs });
  }
  const needAttention = record(phone, async (db) => (await queueCounts(db)).needAttention);

  link.fault = ({ body = '' }) => ({
    requestMs: body.length / BYTES_PER_MS,
    ...(body.length > BODY_LIMIT_BYTES && apiError('too_large')),
  });
  await timeline.pass(HOUR_MS);

  const batches = link.to('/sync/changes');
  expect(batches.some(({ body }) => body.length > BODY_LIMIT_BYTES)).toBe(true);
  expect(batches[0].headers['Content-Encoding']).toBe('gzip');
  expect(await appliedIds(office)).toEqual(idsOf(notes));
  expect(await office.stored('pings')).toHaveLength(5000);
  expect(needAttention).toEqual([0]);
  expect(await phone.queue()).toEqual([]);
});

test('batches shrink until they fit a weak link, and grow again on a good one', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const random = randomStream(0, 'sizes');
  const notes = Array.from({ length: 900 }, () => make.note(A, random.bytes(300).toString('hex')));
  link.fault = ({ body = '' }) => ({ requestMs: body.length > 8000 ? Infinity : 4000 });
  await phone.save(...notes);
  await timeline.pass(HOUR_MS, () => link.to('/sync/changes').some(({ reply }) => reply));
  const sizes = () => link.to('/sync/changes').map(({ body }) => body.length);
  expect(sizes().length).toBeLessThanOrEqual(4);
  expect(sizes()).toEqual(sizes().sort((a, b) => b - a));

  link.mend();
  await phone.sync();
  expect(Math.max(...sizes())).toBeGreaterThan(100_000);
  expect(await appliedIds(office)).toEqual(idsOf(notes));
});

test('the Sync Queue lists what needs the user first, and then job by job', async () => {
  const { phone, link, make } = await setUp();
  const refused = make.note(A, 'refused');
  link.fault = spoil(refused);
  await phone.save(make.note(C, 'sent'), refused);
  await phone.sync();
  link.fault = () => OFFLINE;
  await phone.save(...[B, A, B, A, C].map((jobId, index) => make.note(jobId, `${index}`)));
  const texts = (items) => items.map(({ intent }) => intent.payload.text).join(' ');

  const start = await phone.session.read(queuePage(4));
  expect([texts(start.unsent), start.sent]).toEqual(['refused 0 2 1', []]);
  expect(start.waitingByScope).toEqual({ [A]: 2, [B]: 2 });
  const whole = await phone.session.read(queuePage(6));
  expect([texts(whole.unsent), texts(whole.sent)]).toEqual(['refused 0 2 1 3 4', 'sent']);
});
