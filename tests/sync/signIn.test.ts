import { jpeg } from '@field-service/server/testing';
import { jobDrafts, UnsentWork } from '@field-service/sync';
import { expect, test } from 'vitest';
import { apiError, HOUR_MS, IMPOSTORS, MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { onlyFor } from './officeDesk';
import { A, appliedIds, D, jobNumbers, setUp } from './setUp';

test('callers that all get a 401 share one refresh', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  await office.expireAccessTokens();
  const fix = { lat: 1, lng: 1, accuracyM: 5, deviceMs: timeline.nowMs };
  await Promise.all([phone.save(make.note(A, 'Hello')), phone.session.recordPing(fix)]);
  phone.session.refreshPositions().catch(() => {});
  await timeline.pass(SECOND_MS);
  expect(link.requests.filter(({ reply }) => reply.status === 401)).toHaveLength(2);
  expect(link.to('/auth/refresh')).toHaveLength(1);
  expect([await office.feed(), await office.stored('pings')]).toMatchObject([[{}], [{}]]);
});

test.each([
  ['a 401 that is not ours', IMPOSTORS['401 HTML']],
  ['a 500', apiError('internal')],
  ['no connection', OFFLINE],
])('a refresh that meets %s does not ask for sign-in', async (_, fate) => {
  const { phone, link, make, office, timeline } = await setUp();
  await office.expireAccessTokens();
  link.fault = onlyFor('/auth/refresh', fate);
  await phone.save(make.note(A, 'Hello'));
  await timeline.pass(5 * MINUTE_MS);
  expect(phone.status.needsSignIn).toBe(false);
  expect(await phone.queue()).toMatchObject([{ state: 'queued', needsAttention: false }]);
});

test('sign-out is blocked while only a signature image is unsent', async () => {
  const { phone, link, make } = await setUp({ username: 'driver' });
  link.fault = onlyFor('/attachments', OFFLINE);
  await phone.save(...make.signature(D, jpeg('signature')));
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ stage: 'file' }]);
  await expect(phone.client.signOut()).rejects.toBeInstanceOf(UnsentWork);
  expect(await jobNumbers(phone)).toEqual(['D', 'E']);

  link.mend();
  await phone.sync();
  await phone.client.signOut();
  expect(phone.session).toBeNull();
});

test('when both tokens expire mid-note, the draft and the queue survive and go after sign-in', async () => {
  const { phone, make, office, timeline } = await setUp();
  const [queued, typed] = [make.note(A, 'Saved'), make.note(A, 'Half typed, then finished')];
  const draft = { jobId: A, key: 'note', body: 'Half typed' };
  await phone.session.saveDraft(draft, typed.id);
  await office.expireSignIns();
  await phone.save(queued);
  await phone.restart();
  await timeline.pass(MINUTE_MS);
  expect(phone.status.needsSignIn).toBe(true);
  expect(await phone.session.read(jobDrafts(A))).toEqual([draft]);
  await phone.session.save([typed], { clearDraft: draft });

  await phone.signIn();
  expect(phone.status.needsSignIn).toBe(false);
  expect(await appliedIds(office)).toEqual([queued.id, typed.id]);
});

test('sign-in is asked for when only a file is left to send', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  link.fault = onlyFor('/attachments', OFFLINE);
  await phone.save(make.photo(A, jpeg()));
  await phone.sync();
  await office.expireSignIns();
  link.mend();
  await timeline.pass(MINUTE_MS);
  expect(phone.status.needsSignIn).toBe(true);

  await phone.signIn();
  expect(phone.status.needsSignIn).toBe(false);
  expect(await phone.queue()).toEqual([]);
});

test("another user neither sees nor sends an expired user's payment, which goes on their return", async () => {
  const { phone, make, office, timeline } = await setUp({ username: 'driver' });
  await office.expireSignIns();
  await phone.save(make.payment(D, 5000));
  await phone.sync();

  await phone.signIn('dispatcher');
  await timeline.pass(15 * MINUTE_MS);
  expect(await phone.queue()).toEqual([]);
  expect((await phone.job(D)).payments).toEqual([]);
  expect(await office.feed()).toEqual([]);

  await phone.signIn('driver');
  expect(await office.feed()).toMatchObject([{ username: 'driver', record: { amount: 5000 } }]);
});

test('a lost refresh reply and then eight hours offline leave the user signed in', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const note = make.note(A, 'Still me');
  await timeline.pass(2 * HOUR_MS);
  link.once('/auth/refresh', { cut: 'reply' });
  await phone.save(note);
  await timeline.pass(SECOND_MS);
  expect(link.to('/auth/refresh')).toMatchObject([{ reply: { status: 200 } }]);
  link.fault = () => OFFLINE;
  await phone.restart();
  await timeline.pass(8 * HOUR_MS);

  link.mend();
  await timeline.pass(11 * MINUTE_MS);
  expect(phone.status.needsSignIn).toBe(false);
  expect(await appliedIds(office)).toEqual([note.id]);
});

test('a token that cannot be read on a locked phone signs nobody out, and sync resumes', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const note = make.note(A, 'Locked away');
  phone.disk.isLocked = true;
  await phone.restart();
  await phone.save(note);
  await timeline.pass(5 * MINUTE_MS);
  expect(link.requests).toEqual([]);
  expect(phone.status).toMatchObject({ needsSignIn: false, failure: { kind: 'device' } });

  phone.disk.isLocked = false;
  await timeline.pass(10 * MINUTE_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
});
