import { expect, test } from 'vitest';
import { apiError, HOUR_MS, MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, B, setUp } from './setUp';

const AT_ONCE = { requestMs: 0, replyMs: 0 };

function secondsBetween(requests) {
  return requests.slice(1).map(({ sentMs }, index) => (sentMs - requests[index].sentMs) / 1000);
}

async function failing(fate) {
  const world = await setUp();
  const note = world.make.note(A, 'Waiting');
  world.link.fault = () => ({ ...fate, ...AT_ONCE });
  await world.phone.save(note);
  return { ...world, note };
}

test('tapping Sync in vain does not put off the next try', async () => {
  const { phone, link, office, timeline, note } = await failing(apiError('unavailable'));
  for (let taps = 0; taps < 4; taps++) await phone.sync();

  link.mend();
  await timeline.pass(6 * SECOND_MS);

  expect(await appliedIds(office)).toEqual([note.id]);
});

test.each([
  ['a pocket', false],
  ['the foreground', true],
])('in %s, failures wait 5 s, 30 s, 2 min and then every 10 min', async (_, isInForeground) => {
  const { phone, link, make, timeline } = await setUp();
  phone.session.setForeground(isInForeground);
  await timeline.pass(SECOND_MS);
  link.requests.length = 0;
  link.fault = () => ({ ...OFFLINE, ...AT_ONCE });
  await phone.save(make.note(A, 'Waiting'));
  await timeline.pass(35 * MINUTE_MS);

  expect(secondsBetween(link.to('/sync'))).toEqual([5, 30, 120, 600, 600, 600]);
  expect(await phone.queue()).toMatchObject([{ state: 'queued', attempts: 7 }]);
  expect(phone.status.retryAtMs).toBe(link.requests.at(-1).sentMs + 10 * MINUTE_MS);
});

test('a success starts the schedule afresh', async () => {
  const { phone, link, make, timeline } = await failing(OFFLINE);
  await timeline.pass(HOUR_MS);
  link.mend();
  await phone.sync();
  link.requests.length = 0;
  link.fault = () => ({ ...OFFLINE, ...AT_ONCE });
  await phone.save(make.note(B, 'Later'));
  await timeline.pass(MINUTE_MS);
  expect(secondsBetween(link.to('/sync'))).toEqual([5, 30]);
});

test('a save does not cut a wait short', async () => {
  const { phone, link, make, timeline } = await failing(OFFLINE);
  await timeline.pass(10 * SECOND_MS);
  await phone.save(make.note(B, 'Meanwhile'));
  await timeline.pass(MINUTE_MS);
  expect(secondsBetween(link.to('/sync'))).toEqual([5, 30]);
});

test.each([
  ['a reconnect', (session) => session.hintNetwork(true)],
  ['returning to the foreground', (session) => session.setForeground(true)],
  ['a manual sync', (session) => void session.syncNow()],
])('%s cuts a wait short', async (_, trigger) => {
  const { phone, link, office, timeline, note } = await failing(OFFLINE);
  await timeline.pass(5 * MINUTE_MS);
  link.mend();
  trigger(phone.session);
  await timeline.pass(SECOND_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
});

test('an open app asks for news every 30 s, and one in a pocket does not', async () => {
  const { phone, link, timeline } = await setUp();
  link.fault = () => AT_ONCE;
  await timeline.pass(30 * MINUTE_MS);
  expect(link.requests).toEqual([]);
  phone.session.setForeground(true);
  await timeline.pass(100 * SECOND_MS);
  expect(secondsBetween(link.requests)).toEqual([30, 30, 30]);
});

test('through six hours of 503 the schedule is followed, and the queue then drains untouched', async () => {
  const { phone, link, office, timeline, note } = await failing(apiError('unavailable'));
  await timeline.pass(6 * HOUR_MS);
  expect(secondsBetween(link.to('/sync/changes'))).toEqual([5, 30, 120, ...Array(35).fill(600)]);
  expect(await phone.queue()).toMatchObject([{ state: 'queued', needsAttention: false }]);

  link.mend();
  await timeline.pass(10 * MINUTE_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
  expect(await phone.queue()).toEqual([]);
});

test('when the network flag says offline but the server answers, sync works and says so', async () => {
  const { phone, make, office, timeline } = await setUp();
  phone.session.hintNetwork(false);
  expect(phone.status.offline).toBe(true);
  const note = make.note(A, 'Sent regardless');
  await phone.save(note);
  await timeline.pass(SECOND_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
  expect(phone.status).toMatchObject({ offline: false, failure: null });
});

test('a change that was on its way at a kill is queued again at the next start', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const note = make.note(A, 'In flight');
  link.once('/sync/changes', { requestMs: Infinity });
  await phone.save(note);
  await timeline.pass(SECOND_MS);
  expect([...phone.status.sendingIds]).toEqual([note.id]);

  await phone.restart();
  await timeline.pass(SECOND_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
});
