import { jpeg } from '@field-service/server/testing';
import { openNotices } from '@field-service/sync';
import { describe, expect, test } from 'vitest';
import { apiError, IMPOSTORS, MINUTE_MS, OFFLINE, SECOND_MS, withResults } from '../harness';
import { A, appliedIds, B, idsOf, jobNumbers, setUp } from './setUp';

const batchSizes = (link) => link.to('/sync/changes').map(({ changes }) => changes.length);

describe('a valid reply that names the change', () => {
  test('accepted and conflict are both done', async () => {
    const { phone, link, make, office, timeline } = await setUp();
    link.fault = () => OFFLINE;
    await phone.save(make.note(A, 'Fine'), make.status(B, 'scheduled', 'enRoute'));
    await timeline.pass(SECOND_MS);
    const statusAt = new Date(timeline.nowMs).toISOString();
    await office.import({ jobs: [{ number: 'B', status: 'cancelled', statusAt }] });
    link.mend();
    await phone.sync();

    expect((await office.feed()).map(({ outcome }) => outcome)).toEqual(['accepted', 'conflict']);
    expect(await phone.queue()).toEqual([]);
    expect((await phone.job(B)).job.status).toBe('cancelled');
    const notices = await phone.session.read(openNotices);
    expect(notices.filter(({ kind }) => kind === 'conflict')).toMatchObject([{ jobNumber: 'B' }]);
  });

  test('refused is failed, with its error text, until Retry', async () => {
    const { phone, link, make, office, timeline } = await setUp({ username: 'dispatcher' });
    const setRole = (role) => office.import({ users: [{ username: 'dispatcher', role }] });
    await setRole('engineer');
    const change = make.of('setPayments', office.company.id, { paymentsEnabled: false });
    await phone.save(change);
    await timeline.pass(30 * MINUTE_MS);
    const error = {
      code: 'forbidden',
      message: 'Only a dispatcher can switch payments on or off.',
    };
    expect(await phone.queue()).toMatchObject([{ state: 'failed', error, nextTry: 'retry' }]);
    expect(await office.attention()).toMatchObject([{ change: { id: change.id } }]);
    expect(link.to('/sync/changes')).toHaveLength(1);

    await setRole('dispatcher');
    await timeline.finish(phone.session.retry());
    expect(await appliedIds(office)).toEqual([change.id]);
    expect(await office.attention()).toEqual([]);
  });
});

test('a change that a valid reply leaves out stays queued', async () => {
  const { phone, link, make, timeline } = await setUp();
  const notes = [make.note(A, 'Answered'), make.note(B, 'Left out')];
  link.once(
    '/sync/changes',
    withResults((results) => results.slice(0, 1)),
  );
  await phone.save(...notes);
  await timeline.pass(SECOND_MS);
  expect(await phone.queue()).toMatchObject([
    { intent: { id: notes[1].id }, state: 'queued', canDiscard: false },
  ]);
  await timeline.pass(5 * SECOND_MS);
  expect(await phone.queue()).toEqual([]);
});

test.each([
  ['no answer', { requestMs: Infinity }],
  ['a network error', OFFLINE],
  ['a 500', apiError('internal')],
  ['a 503', apiError('unavailable')],
  ['a 408', apiError('unavailable', { status: 408 })],
  ['a 429', apiError('rate_limited')],
])('after %s a change stays queued, and the attempt counts', async (_, fate) => {
  const { phone, link, make, office, timeline } = await setUp();
  const note = make.note(A, 'Try again');
  link.once('/sync/changes', fate);
  await phone.save(note);
  await timeline.pass(MINUTE_MS, () => link.requests.length > 0 && !phone.status.syncing);
  expect(link.to('/sync/changes')).toHaveLength(1);
  expect(await phone.queue()).toMatchObject([
    { state: 'queued', attempts: 1, needsAttention: false, canDiscard: false },
  ]);
  await timeline.pass(6 * SECOND_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
});

test.each([
  ['seconds', () => '90'],
  ['a date', (nowMs) => new Date(nowMs + 90 * SECOND_MS).toUTCString()],
])('Retry-After as %s is honoured', async (_, headerAt) => {
  const { phone, link, make, timeline } = await setUp();
  const headers = { 'retry-after': headerAt(timeline.nowMs) };
  link.once('/sync/changes', apiError('rate_limited', { headers }));
  await phone.save(make.note(A, 'Slow down'));
  await timeline.pass(89 * SECOND_MS);
  expect(link.requests).toHaveLength(1);
  await timeline.pass(2 * SECOND_MS);
  expect(await phone.queue()).toEqual([]);
});

test('when headers arrive and the body stalls, the request is aborted after 20 s', async () => {
  const { phone, link, timeline } = await setUp();
  const { lastSyncAt } = phone.status;
  await timeline.pass(MINUTE_MS);
  link.once('/sync/download', { replyMs: Infinity });
  await phone.sync();
  const [{ reply, sentMs, abortedMs }] = link.requests;
  expect([reply.status, abortedMs - sentMs]).toEqual([200, 20_000]);
  expect(phone.status).toMatchObject({ lastSyncAt, offline: true, failure: { kind: 'timeout' } });
});

test.each(Object.entries(IMPOSTORS))(
  'with %s from every endpoint, nothing is marked, erased or signed out',
  async (_, fate) => {
    const { phone, link, make, office, timeline } = await setUp();
    const officePhoto = await office.addPhoto('B', jpeg('office'));
    link.fault = ({ path }) => (path.startsWith('/attachments') ? fate : undefined);
    await phone.save(make.photo(A, jpeg('field')));
    await phone.sync();
    const { lastSyncAt } = phone.status;
    link.fault = () => fate;
    await phone.save(make.note(A, 'Behind a portal'));
    await phone.session.recordPing({ lat: 1, lng: 1, accuracyM: 5, deviceMs: timeline.nowMs });
    await timeline.pass(5 * MINUTE_MS);

    const waiting = { needsAttention: false, canDiscard: false, error: { code: 'unreachable' } };
    expect(await phone.queue()).toMatchObject([
      { ...waiting, stage: 'file', state: 'queued', error: null },
      { ...waiting, state: 'queued' },
    ]);
    expect(phone.status).toMatchObject({ offline: true, needsSignIn: false, lastSyncAt });
    expect(await jobNumbers(phone)).toEqual(['A', 'B', 'C']);
    expect(await phone.select('SELECT id FROM pings')).toHaveLength(1);
    await expect(timeline.finish(phone.session.readFile(officePhoto))).rejects.toThrow();

    link.mend();
    await phone.sync();
    expect(await phone.queue()).toEqual([]);
    expect(Buffer.from(await phone.session.readFile(officePhoto))).toEqual(jpeg('office'));
  },
);

test.each([
  ['a 413', apiError('too_large'), [8, 4, 4]],
  ["a proxy's own 413", { answer: { status: 413, body: 'Too large' } }, [8, 4, 4]],
  ['a repeated 500', apiError('internal'), [8, 8, 4, 4]],
])('%s halves the batch, and success grows it again', async (_, fate, sizes) => {
  const { phone, link, make, office, timeline } = await setUp();
  const eight = () => Array.from({ length: 8 }, () => make.note(A, 'One of many'));
  const notes = eight();
  link.fault = ({ changes }) => (changes.length > 4 ? fate : undefined);
  await phone.save(...notes);
  await timeline.pass(MINUTE_MS);
  expect(batchSizes(link)).toEqual(sizes);
  expect(await appliedIds(office)).toEqual(idsOf(notes));

  link.mend();
  link.requests.length = 0;
  await phone.save(...eight());
  await phone.sync();
  expect(batchSizes(link)[0]).toBeGreaterThan(4);
});

test('another 4xx for the whole request fails its changes, which go again on the schedule', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const notes = [make.note(A, 'One'), make.note(B, 'Two')];
  link.once('/sync/changes', apiError('forbidden'));
  await phone.save(...notes);
  await timeline.pass(SECOND_MS);
  const failed = { state: 'failed', error: { message: 'The store says forbidden.' } };
  expect(await phone.queue()).toMatchObject(Array(2).fill({ ...failed, canDiscard: false }));
  await timeline.pass(5 * SECOND_MS);
  expect(await appliedIds(office)).toEqual(idsOf(notes));
});
