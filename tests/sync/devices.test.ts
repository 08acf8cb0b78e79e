import { DAY_MS, jpeg, serviceJob } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { apiError, HOUR_MS, MINUTE_MS, OFFLINE } from '../harness';
import { A, appliedIds, B, jobNumbers, setUp } from './setUp';
import { heldText, officeDesk, onlyFor } from './officeDesk';

/** The server takes no changes from this phone, but its downloads go on. */
const holdBack = ({ link }) => (link.fault = onlyFor('/sync/changes', apiError('unavailable')));

test('the office sees what each phone last said was waiting, and how old it is', async () => {
  const world = await setUp();
  const { phone, make, timeline } = world;
  const desk = await officeDesk(world);
  expect(await desk.phonesOf('engineer')).toMatchObject([
    { model: 'Simulated', waiting: 0, signedIn: true },
  ]);

  holdBack(phone);
  await phone.save(make.note(A, 'First'));
  await timeline.pass(MINUTE_MS);
  await phone.save(make.photo(A, jpeg()));
  await phone.sync();
  const [oldest, photo] = await phone.queue();
  expect(await desk.phonesOf('engineer')).toMatchObject([
    { waiting: 2, oldestWaitingAt: oldest.at },
  ]);

  // Only the batch gets through, and the office is not left thinking that it still waits.
  phone.link.fault = ({ path }) => (path === '/sync/changes' ? undefined : OFFLINE);
  await phone.sync();
  expect(await desk.phonesOf('engineer')).toMatchObject([
    { waiting: 1, oldestWaitingAt: photo.at },
  ]);
});

test('a day of silence raises an item the next morning, which clears itself', async () => {
  const world = await setUp({ jobs: [serviceJob('A'), serviceJob('B')] });
  const { phone, timeline } = world;
  const desk = await officeDesk(world);
  phone.kill();

  await timeline.pass(Date.parse('2027-01-13T07:55:00Z') - timeline.nowMs);
  expect(await desk.items()).toEqual([]);
  await timeline.pass(10 * MINUTE_MS);
  const [item] = await desk.items();
  expect(item).toMatchObject({ kind: 'phone_silent', username: 'engineer' });
  expect(item.text).toContain('had 2 jobs due (A, B)');

  await desk.act(item.id, 'resolve');
  expect(await desk.items()).toEqual([]);
  expect(await desk.items('resolved')).toMatchObject([{ id: item.id, resolvedBy: 'dispatcher' }]);
  await desk.act(item.id, 'reopen');
  expect([await desk.items(), await desk.items('resolved')]).toEqual([[item], []]);

  await world.signedInPhone('engineer');
  expect(await desk.items()).toEqual([]);
});

test('a phone that synced after its jobs and was then switched off raises nothing', async () => {
  const world = await setUp({ jobs: [serviceJob('A')] });
  const desk = await officeDesk(world);
  await world.timeline.pass(9 * HOUR_MS);
  await world.phone.sync();
  world.phone.kill();
  await world.timeline.pass(3 * DAY_MS);
  expect(await desk.items()).toEqual([]);
});

test('disabling a user with unsent work raises an item until they can send it', async () => {
  const world = await setUp();
  const { phone, make, office } = world;
  const desk = await officeDesk(world);
  holdBack(phone);
  await phone.save(make.note(A, 'Unsent'));
  await phone.sync();

  await office.import({ users: [{ username: 'engineer', active: false }] });
  expect(await desk.items()).toMatchObject([{ kind: 'disabled_with_work', username: 'engineer' }]);
  await office.import({ users: [{ username: 'engineer', active: true }] });
  expect(await desk.items()).toEqual([]);
});

test('a new phone is told of the work that waits on the old one', async () => {
  const { phone, make, signedInPhone } = await setUp();
  holdBack(phone);
  await phone.save(make.note(A, 'Unsent'));
  await phone.sync();

  const [replacement, others] = [await signedInPhone('engineer'), await signedInPhone('driver')];
  await phone.signIn();
  expect(replacement.client.takeWaitingElsewhere()).toMatchObject([{ waiting: 1 }]);
  expect([others, phone].flatMap(({ client }) => client.takeWaitingElsewhere())).toEqual([]);
});

test('a lost phone drops its downloads on next contact, and keeps its work for its author', async () => {
  const world = await setUp();
  const { phone, make, office, timeline } = world;
  const desk = await officeDesk(world);
  const [lost] = await desk.phonesOf('engineer');
  const spare = await world.signedInPhone('engineer');
  const { customer } = await phone.job(A);
  const note = make.note(A, 'Typed before it was lost');
  phone.link.fault = () => OFFLINE;
  const part = make.part(B, 'PUMP', 1);
  await phone.save(note, part);

  await desk.signOut(lost.id);
  await spare.sync();
  expect(spare.status.needsSignIn).toBe(false);
  phone.link.mend();
  await timeline.pass(MINUTE_MS);
  expect(phone.session).toBeNull();
  expect(await phone.client.leftAccounts()).toMatchObject([{ lost: true, waiting: 2 }]);
  expect(await heldText(phone)).not.toContain(customer.name);
  expect(await appliedIds(office)).toEqual([]);

  holdBack(phone);
  await phone.signIn();
  expect(await jobNumbers(phone)).toEqual(['A', 'B', 'C']);
  expect(await phone.history(A)).toMatchObject([{ text: note.payload.text }]);
  expect(await phone.history(B)).toMatchObject([{ kind: 'part' }]);
  phone.link.mend();
  await phone.sync();
  expect(await appliedIds(office)).toEqual([note.id, part.id]);
  expect(await desk.phonesOf('engineer')).toMatchObject([{ lostAt: null }, { lostAt: null }]);
});

test('a restore raises one item, which names each phone until it is back', async () => {
  const world = await setUp();
  const { phone, make, office, timeline } = world;
  const desk = await officeDesk(world);
  const backup = await office.backUp();
  const driver = await world.signedInPhone('driver');
  await phone.save(make.note(A, 'After the backup'));
  await phone.sync();
  await timeline.finish(desk.session.syncNow());
  await office.restore(backup);
  await timeline.finish(desk.session.syncNow());
  const named = async () => (await desk.items()).map(({ text }) => text.split('Not back yet: ')[1]);

  expect(await named()).toEqual([
    expect.stringMatching(/^[^,]+'s phone \(Simulated\), any phone of [^,]+$/),
  ]);
  await phone.sync();
  expect(await named()).toEqual([expect.stringMatching(/^any phone of [^,]+$/)]);
  await driver.signIn();
  expect(await named()).toEqual([]);
});
