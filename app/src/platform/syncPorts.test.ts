import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { File } from 'expo-file-system';
import disk from '../../jest/native/disk';
import { syncPorts } from './syncPorts';

afterEach(() => jest.restoreAllMocks());

test('the database writes ahead, syncs each commit and waits for a lock', async () => {
  const db = await syncPorts.openDatabase('account');
  const settings = 'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_busy_timeout';
  expect(await db.all(settings, [])).toEqual([
    { journal_mode: 'wal', synchronous: 2, timeout: 5000 },
  ]);
  await db.close();
});

test('a write that fails part-way leaves the earlier file whole, and nothing else', async () => {
  const files = await syncPorts.openFiles('full');
  await files.write('photo', Uint8Array.of(1, 2, 3));
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    writeFileSync(this.path, bytes.subarray(0, 1));
    throw new Error('No space left on device');
  });

  await expect(files.write('photo', Uint8Array.of(7, 8, 9))).rejects.toThrow('No space');
  expect(await files.read('photo')).toEqual(Uint8Array.of(1, 2, 3));
  expect(readdirSync(disk.folder('Documents/files/full'))).toEqual(['photo']);
});

test('what a killed app left half-written is cleared away at the next start', async () => {
  const folder = disk.folder('Documents/files/killed');
  writeFileSync(join(folder, 'photo.unfinished'), 'half');
  await syncPorts.openFiles('killed');
  expect(readdirSync(folder)).toEqual([]);
});

test("the hash is that of FIPS 180's example, also for part of a larger buffer", async () => {
  expect(await syncPorts.sha256(Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
