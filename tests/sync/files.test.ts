import { jpeg } from '@field-service/server/testing';
import { nodePorts, openNodeDatabase } from '@field-service/sync/node';
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS, OFFLINE } from '../harness';
import { A, D, deliver, E, setUp } from './setUp';
import { spoil } from './spoil';

const PHOTO = jpeg('drum '.repeat(2000));
const isUpload = ({ path }) => path.startsWith('/attachments');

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

test('a power cut that empties every file loses no saved image', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  link.drop();
  await phone.save(make.photo(A, PHOTO));
  phone.kill();
  for (const files of phone.disk.folders.values()) files.clear();
  await timeline.finish(phone.restart());
  link.connect();
  await phone.sync();
  expect(await office.file((await office.job('A')).attachments[0])).toEqual(PHOTO);
  expect(await phone.select('SELECT attachmentId FROM unsentImages')).toEqual([]);
});

test("a copy that is damaged on the phone is replaced by the server's", async () => {
  const { phone, make, timeline } = await setUp();
  const photo = make.photo(A, PHOTO);
  await phone.save(photo);
  await phone.sync();
  const [files] = phone.disk.folders.values();
  files.set(`${photo.entityId}.jpg`, new Uint8Array(PHOTO.length));
  const shown = await timeline.finish(phone.session.readFile((await phone.job(A)).attachments[0]));
  expect(Buffer.from(shown)).toEqual(PHOTO);
});

test("a form's image stays for as long as its draft names it, and then saves without its bytes", async () => {
  const { phone, make, office, timeline } = await setUp();
  const [drafted, removed] = [make.photo(A, PHOTO), make.photo(A, jpeg('removed'))];
  for (const { entityId, file } of [drafted, removed])
    await phone.session.keepImage(entityId, file);
  await phone.session.saveDraft({ jobId: A, key: 'note', body: { id: drafted.entityId } }, 'form');
  await timeline.pass(25 * 60 * MINUTE_MS);
  await phone.sync();

  await expect(phone.session.save([removed])).rejects.toThrow('saved with its file');
  await phone.session.save([drafted]);
  await phone.sync();
  expect(await Promise.all((await office.job('A')).attachments.map(office.file))).toEqual([PHOTO]);
});

const voidOf = (make, jobId, id) => make.of('voidAttachment', id, { jobId, reason: 'Wrong job' });

test('a photo that is voided before it has left never leaves, and its entry keeps its caption', async () => {
  const { phone, link, make, office } = await setUp();
  const photo = make.photo(A, PHOTO);
  await phone.save(
    photo,
    make.of('setCaption', photo.entityId, { jobId: A, caption: 'My cat' }),
    voidOf(make, A, photo.entityId),
  );
  await phone.sync();

  expect(link.to('/attachments')).toEqual([]);
  expect(await phone.queue()).toEqual([]);
  const { attachments, history } = await office.job('A');
  expect(attachments).toMatchObject([{ remoteKey: null, voidReason: 'Wrong job' }]);
  expect(history).toMatchObject([
    { text: 'Photo added (My cat)', voidReason: 'Wrong job' },
    { text: 'Voided photo "My cat" (Wrong job)', customerVisible: false },
  ]);
});

test("a void makes room on a full job, and spares the office's photo", async () => {
  const { phone, make, office } = await setUp();
  const theirs = await office.addPhoto('A', jpeg('office'));
  await phone.sync();
  const photos = Array.from({ length: 20 }, (_, index) => make.photo(A, jpeg(String(index))));
  await phone.save(...photos.slice(1));
  await expect(phone.save(photos[0])).rejects.toMatchObject({ problem: { kind: 'tooManyPhotos' } });
  await expect(phone.save(voidOf(make, A, theirs.id))).rejects.toThrow('Only its author');
  await phone.save(voidOf(make, A, photos[1].entityId), photos[0]);
});

test("a signature's image cannot be voided once the office has it", async () => {
  const world = await setUp({ username: 'driver' });
  const { phone, make, office } = world;
  await deliver(world, D, PHOTO);
  await phone.sync();
  await phone.save(voidOf(make, D, (await phone.job(D)).attachments[0].id));
  await phone.sync();
  expect((await office.job('D')).attachments).toMatchObject([{ voidedAt: null }]);
});

test('discarding a photo whose file is refused tells the office that it is not coming', async () => {
  const { phone, link, make, office } = await setUp();
  const photo = make.photo(A, Buffer.from('no JPEG'));
  await phone.save(photo);
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ stage: 'file', state: 'failed', canDiscard: true }]);
  link.drop();
  await phone.session.discard(photo.id);
  link.connect();
  await phone.sync();

  expect(await phone.queue()).toEqual([]);
  expect((await office.job('A')).attachments).toMatchObject([
    { remoteKey: null, voidReason: 'Its image could not be sent' },
  ]);
});

test('discarding a refused photo whose file is stuck too takes back the photo itself', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const backup = await office.backUp();
  const photo = make.photo(A, Buffer.from('no JPEG'));
  link.once('/attachments', { replyMs: 10_000 });
  await phone.save(photo);
  await timeline.pass(MINUTE_MS, () => link.to('/attachments').some(({ reply }) => reply));
  // A restore queues the record again, and it is refused, before the file's refusal arrives.
  await office.restore(backup);
  link.fault = spoil(photo);
  await phone.sync();
  expect(await phone.select('SELECT stuck FROM uploads')).toEqual([{ stuck: 1 }]);
  expect(await phone.queue()).toMatchObject([{ stage: 'record', canDiscard: true }]);

  link.mend();
  await phone.session.discard(photo.id);
  await phone.sync();

  expect([await phone.queue(), (await phone.job(A)).attachments]).toEqual([[], []]);
  expect([await office.feed(), await office.attention()]).toEqual([[], []]);
});

test('a queue that is restored onto another phone doubles nothing, and undoes nothing', async () => {
  const { phone, link, make, office, newPhone } = await setUp();
  const folder = mkdtempSync(join(tmpdir(), 'phone-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  link.drop();
  const [charge, photo] = [make.charge(A, 5000), make.photo(A, PHOTO)];
  await phone.save(make.status(A, 'scheduled', 'enRoute'), charge, make.payment(A, 2000), photo);
  const [[name, database]] = phone.disk.databases;
  await database.run('VACUUM INTO ?', [join(folder, name)]);
  link.connect();
  await phone.save(make.status(A, 'enRoute', 'onSite'));
  await phone.sync();
  const before = await office.job('A');

  const other = newPhone('engineer');
  other.disk.databases.set(name, openNodeDatabase(join(folder, name)));
  expect(await other.launch().start(), 'nobody is signed in by it').toBeNull();
  await other.signIn();
  expect(other.link.to('/sync/changes').flatMap(({ changes }) => changes)).toHaveLength(4);
  expect(await other.queue()).toEqual([]);
  expect(await office.job('A')).toEqual(before);
  expect(await office.attention()).toEqual([]);
});
