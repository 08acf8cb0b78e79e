import { jpeg } from '@field-service/server/testing';
import { nodePorts } from '@field-service/sync/node';
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS, OFFLINE, SECOND_MS } from '../harness';
import { A, appliedIds, B, D, deliver, E, setUp } from './setUp';

const PHOTO = jpeg('drum '.repeat(2000));
const isUpload = ({ path }) => path.startsWith('/attachments');

test.each([
  [
    'is cut at 60%',
    ({ body }) => ({ body: body.subarray(0, body.length * 0.6), cut: 'reply' }),
    2,
    false,
  ],
  ['loses its reply', () => ({ cut: 'reply' }), 2, true],
  ['takes 64 s', () => ({ requestMs: 64 * SECOND_MS, isMoving: true }), 1, false],
])('a photo that %s is stored once and whole', async (_, fateOf, uploads, isThereAtOnce) => {
  const { phone, link, make, office, timeline } = await setUp();
  link.fault = (request) =>
    isUpload(request) && link.to('/attachments').length === 1 && fateOf(request);
  await phone.save(make.photo(A, PHOTO));
  await timeline.pass(SECOND_MS);
  const [early] = (await office.job('A')).attachments;
  expect(await office.file(early)).toEqual(isThereAtOnce ? PHOTO : null);

  await timeline.pass(2 * MINUTE_MS);
  const { attachments } = await office.job('A');
  expect(await Promise.all(attachments.map(office.file))).toEqual([PHOTO]);
  expect(link.to('/attachments')).toHaveLength(uploads);
  expect(await phone.queue()).toEqual([]);
});

test('a slow photo delays no change, and shows its progress', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  link.fault = (request) => isUpload(request) && { requestMs: 64 * SECOND_MS, isMoving: true };
  await phone.save(make.photo(A, PHOTO));
  await timeline.pass(33 * SECOND_MS);
  const note = make.note(B, 'Not kept waiting');
  await phone.save(note);
  await timeline.pass(SECOND_MS);
  expect(await appliedIds(office)).toContain(note.id);
  expect(phone.status.upload.fraction).toBe(0.5);
});

test('two deliveries signed offline and synced with the second open each get their own image', async () => {
  const world = await setUp({ username: 'driver' });
  const { phone, link, make, office } = world;
  link.fault = () => OFFLINE;
  const photo = make.photo(D, PHOTO);
  await phone.save(photo);
  await deliver(world, D, jpeg('D'));
  phone.session.holdOpen(E);
  await deliver(world, E, jpeg('E'));
  link.mend();
  await phone.sync();

  for (const number of ['D', 'E']) {
    const { signatures, attachments } = await office.job(number);
    const image = attachments.find(({ id }) => id === signatures[0].attachmentId);
    expect(await office.file(image)).toEqual(jpeg(number));
  }
  expect(link.to('/attachments').at(-1).path, 'signatures go first').toContain(photo.entityId);
});

test("unsent photos display and upload after the app's folder is renamed", async () => {
  const { newPhone, make, office, timeline } = await setUp();
  const home = mkdtempSync(join(tmpdir(), 'moved-app-'));
  onTestFinished(() => rmSync(home, { recursive: true }));
  const phone = newPhone('engineer');
  const launchIn = (folder) => {
    const { openDatabase, openFiles, secrets, preferences } = nodePorts(join(home, folder));
    return phone.launch({ openDatabase, openFiles, secrets, preferences });
  };
  launchIn('before');
  await phone.signIn();
  phone.link.fault = () => OFFLINE;
  const images = [jpeg('one'), jpeg('two')];
  await phone.save(...images.map((image) => make.photo(A, image)));
  await phone.client.stop();

  renameSync(join(home, 'before'), join(home, 'after'));
  const session = await launchIn('after').start();
  const shown = await Promise.all(
    (await phone.job(A)).attachments.map((each) => session.readFile(each)),
  );
  expect(shown.map((bytes) => Buffer.from(bytes))).toEqual(images);

  phone.link.mend();
  await timeline.pass(MINUTE_MS);
  expect(await Promise.all((await office.job('A')).attachments.map(office.file))).toEqual(images);
  await phone.client.stop();
});

test('a photo taken as a dispatcher still uploads once its author is no longer one', async () => {
  const { phone, link, make, office } = await setUp({ username: 'dispatcher' });
  link.fault = (request) => isUpload(request) && OFFLINE;
  await phone.save(make.photo(A, PHOTO));
  await phone.sync();
  await office.import({ users: [{ username: 'dispatcher', role: 'engineer' }] });
  link.mend();
  await phone.sync();
  expect(await office.file((await office.job('A')).attachments[0])).toEqual(PHOTO);
});
