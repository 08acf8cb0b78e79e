import { jpeg } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../harness';
import { A, appliedIds, B, D, deliver, setUp } from './setUp';

const SPELL = { onMs: 6 * SECOND_MS, most: 60 };

const photoOf = (kilobytes, label = 'p') => jpeg(label.repeat(kilobytes * 1000));
const pieces = (link) => link.requests.filter(({ method }) => method === 'PATCH');

/** Which of a job's images the office holds, each checked against what was saved. */
async function arrived(office, number, images) {
  const files = await Promise.all((await office.job(number)).attachments.map(office.file));
  return images.map((image) => files.some((file) => file?.equals(image)));
}
const allArrived = (office, images) => async () =>
  !(await arrived(office, 'A', images)).includes(false);

async function outOfSignal(kbitPerS, options) {
  const world = await setUp(options);
  world.link.drop();
  world.link.limit({ kbitPerS });
  return world;
}

test('590 KB at 400 kbit/s for 6 s at a time take at most 4 spells, and few bytes more', async () => {
  const { phone, link, make, office } = await outOfSignal(400);
  const photo = photoOf(590);
  await phone.save(make.photo(A, photo));
  const spells = await link.spellsUntil(allArrived(office, [photo]), SPELL);
  expect(spells).toBeLessThanOrEqual(4);
  expect(link.up.bytes).toBeLessThan(1.25 * photo.length);
});

test('a photo waits with its progress, not as failed, and carries on after a kill', async () => {
  const { phone, link, make, office, timeline } = await outOfSignal(400);
  const photo = photoOf(590);
  await phone.save(make.photo(A, photo));
  await link.spell(SPELL);
  await timeline.finish(phone.restart());
  await phone.sync();

  const [{ uploadState, sentBytes }] = (await phone.job(A)).attachments;
  expect(uploadState).toBe('pending');
  expect(sentBytes).toBeGreaterThan(100_000);
  link.requests.length = 0;
  link.connect();
  await phone.sync();
  expect(Number(pieces(link)[0].headers['upload-offset'])).toBeGreaterThanOrEqual(sentBytes);
  expect(await arrived(office, 'A', [photo])).toEqual([true]);
});

test('ten photos fill three quarters of a flickering link with useful bytes', async () => {
  const { phone, link, make, office } = await outOfSignal(400);
  const photos = Array.from({ length: 10 }, (_, index) => photoOf(590, String(index)));
  await phone.save(...photos.map((photo) => make.photo(A, photo)));
  const spells = await link.spellsUntil(async () => (await phone.queue()).length === 0, SPELL);
  const capacityBytes = (spells * SPELL.onMs * 400) / 8;
  expect((10 * photos[0].length) / capacityBytes).toBeGreaterThanOrEqual(0.75);
  expect(await arrived(office, 'A', photos)).not.toContain(false);
});

test.each([
  ['lost', () => ({ cut: 'reply' })],
  ['cut off by a kill', (phone) => ({ alter: () => phone.kill() })],
])('when the reply to a finished upload is %s, only a question goes', async (_, fateOf) => {
  const { phone, link, make, timeline } = await setUp();
  link.once('/attachments', fateOf(phone));
  await phone.save(make.photo(A, photoOf(20)));
  await timeline.pass(SECOND_MS);
  if (!phone.session) await timeline.finish(phone.restart());
  await timeline.pass(MINUTE_MS);
  expect(link.to('/attachments').map(({ method }) => method)).toEqual(['PATCH', 'GET']);
  expect(await phone.queue()).toEqual([]);
});

test('700 KB arrive on a steady 200 kbit/s, and a note waits for no more than a piece', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  link.limit({ kbitPerS: 200 });
  const photo = photoOf(700);
  await phone.save(make.photo(A, photo));
  await timeline.pass(10 * SECOND_MS);
  const note = make.note(B, 'Not kept waiting');
  await phone.save(note);
  await timeline.pass(6 * SECOND_MS);
  expect(await appliedIds(office)).toContain(note.id);

  await timeline.pass(24 * SECOND_MS);
  expect(await arrived(office, 'A', [photo])).toEqual([true]);
  expect(link.up.bytes).toBeLessThan(1.05 * photo.length);
});

test('a signature overtakes the photos that are on their way', async () => {
  const world = await setUp({ username: 'driver' });
  const { phone, link, make, office, timeline } = world;
  link.limit({ kbitPerS: 200 });
  const images = [photoOf(500, 'a'), photoOf(500, 'b'), photoOf(60, 's')];
  await phone.save(make.photo(D, images[0]), make.photo(D, images[1]));
  await timeline.pass(5 * SECOND_MS);
  await deliver(world, D, images[2]);
  await timeline.pass(12 * SECOND_MS);
  expect(await arrived(office, 'D', images)).toEqual([false, false, true]);
});

test("pieces shrink to a proxy's body limit", async () => {
  const { phone, link, make, office } = await setUp();
  link.fault = ({ body }) => body?.length > 100_000 && { answer: { status: 413, body: '<html>' } };
  const photo = photoOf(700);
  await phone.save(make.photo(A, photo));
  await phone.sync();
  expect(await arrived(office, 'A', [photo])).toEqual([true]);
});

const NOT_FOUND = { status: 404, body: '{"error":{"code":"not_found","message":"Nothing here"}}' };
const saysNothing = (reply) => ({ ...reply, headers: { 'content-type': 'application/json' } });

test.each([
  ['a server that does not name tus', { alter: saysNothing }, ['POST']],
  ['a proxy that does not pass it on', undefined, ['PATCH', 'POST']],
])('a photo goes whole to %s', async (_, fate, methods) => {
  const { phone, link, make, office } = await setUp();
  link.fault = ({ path }) => (path.endsWith('/upload') ? { answer: NOT_FOUND } : fate);
  const photo = photoOf(100);
  await phone.save(make.photo(A, photo));
  await phone.sync();
  expect(await arrived(office, 'A', [photo])).toEqual([true]);
  expect(link.to('/attachments').map(({ method }) => method)).toEqual(methods);
});

test('an upload whose pieces have expired starts again', async () => {
  const { phone, link, make, office, timeline } = await outOfSignal(400);
  const photo = photoOf(590);
  await phone.save(make.photo(A, photo));
  await link.spell(SPELL);
  phone.kill();
  await timeline.pass(8 * 24 * 60 * MINUTE_MS);
  await timeline.finish(phone.restart());
  link.requests.length = 0;
  link.connect();
  await phone.sync();
  expect(pieces(link)[0].headers['upload-offset']).toBe('0');
  expect(await arrived(office, 'A', [photo])).toEqual([true]);
});

test("the office's photo comes down in ranges, through cuts and restarts", async () => {
  const { phone, link, office, timeline } = await outOfSignal(400);
  const photo = photoOf(590);
  const { id } = await office.addPhoto('A', photo);
  const [files] = phone.disk.folders.values();
  const isKept = async () => {
    await timeline.finish(phone.restart());
    return files.has(`${id}.jpg`);
  };
  expect(await link.spellsUntil(isKept, SPELL)).toBeLessThanOrEqual(4);
  expect(photo.equals(files.get(`${id}.jpg`))).toBe(true);
  expect(link.down.bytes).toBeLessThan(1.25 * photo.length);
  expect(await phone.select('SELECT start FROM fetchedPieces')).toEqual([]);
});

test('a photo that is damaged at the server is the only one missed, and is not fetched at each sync', async () => {
  const { phone, link, office, timeline } = await setUp();
  const damaged = await office.addPhoto('A', photoOf(1, 'a'));
  await timeline.pass(SECOND_MS);
  const good = await office.addPhoto('A', photoOf(1, 'b'));
  (await office.file(damaged)).fill(0, 500);
  await phone.sync();
  await phone.sync();

  const [files] = phone.disk.folders.values();
  expect([...files.keys()]).toEqual([`${good.id}.jpg`]);
  expect(link.to('/attachments')).toHaveLength(2);
});
