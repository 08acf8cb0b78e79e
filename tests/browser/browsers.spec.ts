import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { serve } from '../command/testing/command';
import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { addNotes, button, jobCards } from './fixtures/steps';

function edit(path, from, to) {
  writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
}

test('a new build is offered away from the form, and its reload keeps the draft', async ({
  page,
  server,
  office,
  device,
}, { outputDir }) => {
  device.keepApp();
  const web = join(outputDir, 'web');
  cpSync(process.env.TEST_WEB ?? 'dist/web', web, { recursive: true });
  const { url, stop } = await serve([...server.storageArgs, '--web', web]);
  try {
    await office.import({ jobs: [serviceJob()] });
    await page.goto(url);
    await device.signIn('engineer');
    await expect.poll(() => page.evaluate(() => !navigator.serviceWorker.controller)).toBe(false);
    await expect(button(page, 'Reload')).toHaveCount(0);
    await jobCards(page).click();
    await button(page, 'Add Note').click();
    await page.getByRole('dialog').getByRole('textbox').fill('Half a thought');

    edit(join(web, 'index.html'), '<body', '<body data-build="next"');
    edit(join(web, 'service-worker.js'), /(url:"index.html",revision:")/, '$1next');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await button(page, 'Reload').click();

    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    await jobCards(page).click();
    await expect(page.getByText('Half a thought').first()).toBeVisible();
  } finally {
    await page.close();
    await stop('SIGKILL');
  }
});

test('a browser that keeps neither the app nor its storage works, and says what is at risk', async ({
  page,
  office,
  device,
}) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.serviceWorker;
    navigator.storage.persist = async () => false;
  });
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await expect(page.getByText('The app will not open without a connection')).toBeVisible();
  const warning = page.getByText('This browser may clear unsent work');
  await expect(warning).toHaveCount(0);

  device.loseServer();
  await addNotes(page, 'S-1', 'Only on this device');
  await expect(warning).toBeVisible();
});

test('a private window that has no storage says so', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.goto('/');
  await expect(page.getByText(/not a private one/)).toBeVisible();
  await expectAccessible(page);
});
