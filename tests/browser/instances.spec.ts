import { test as base, expect } from '@playwright/test';
import { freshPostgres } from '../../server/src/testing/freshPostgres';
import { signInToApi } from '../command/testing/api';
import { createCompany, serve } from '../command/testing/command';
import { startPostgres } from '../setup/postgres.js';
import { openDevice } from './fixtures/device';
import { openHttpsProxy } from './fixtures/httpsProxy';
import { choosePictures, drawPicture } from './fixtures/pictures';
import { BASICS, serviceJob, TIME_ZONE } from './fixtures/records';
import { addNotes, jobCards, notesAtOffice } from './fixtures/steps';

const test = base.extend({
  // A service worker is refused on a doubtful certificate unless the whole browser overlooks it.
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: ['--ignore-certificate-errors'] }),

  instances: async ({ browserName: _ }, use, { outputDir }) => {
    await startPostgres({ fsync: 'off' });
    test.skip(!process.env.TEST_POSTGRES_URL, 'It needs PostgreSQL.');
    const storage = ['--data', outputDir, '--database', await freshPostgres()];
    const [, ...servers] = await Promise.all([
      createCompany(storage, 'shop', TIME_ZONE),
      serve(storage),
      serve(storage),
    ]);
    const proxy = await openHttpsProxy(servers.map(({ url }) => url));
    await use({ proxy, direct: servers[0].url });
    proxy.close();
    await Promise.all(servers.map(({ stop }) => stop()));
  },
});

test("through an HTTPS proxy to two instances, offline work and a photo's pieces arrive once", async ({
  page,
  context,
  instances: { proxy, direct },
}) => {
  const office = await signInToApi(direct, 'shop', 'dispatcher');
  await office.import({ ...BASICS, jobs: [serviceJob()] });
  const device = await openDevice(page, proxy, 'shop');
  device.keepApp();
  await device.signIn('engineer');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();

  await addNotes(page, 'S-1', 'Over HTTPS');
  await jobCards(page).click();
  await page.getByRole('tab', { name: 'Photos' }).click();
  await choosePictures(page, await drawPicture(page, { width: 600, height: 400, noisyRows: 400 }));
  await expect(page.getByTestId('photo')).toContainText('Pending');
  await context.setOffline(false);
  await expect(page.getByTestId('photo')).toContainText('Uploaded');

  const pieces = proxy.served.filter(({ method }) => method === 'PATCH');
  expect(new Set(pieces.map(({ instance }) => instance)).size).toBe(2);
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Over HTTPS']);
  expect((await office.job('S-1')).attachments).toMatchObject([{ remoteKey: expect.any(String) }]);
  expect(device.problems).toEqual([]);
});
