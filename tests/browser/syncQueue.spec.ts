import { gunzipSync } from 'node:zlib';
import { expect, expectAccessible, serviceJob, test } from './fixtures';
import {
  addNotes,
  button,
  chooseFromMenu,
  jobCards,
  notesAtOffice,
  syncBanner,
  syncNow,
} from './fixtures/steps';

const CHANGES = '**/sync/changes';
const queueRow = (page, text) => page.getByTestId('queue-row').filter({ hasText: text });

/** Spoils the notes that hold this word on their way, so that the real server refuses them. */
function spoilNotes(page, word) {
  return page.route(CHANGES, (route) => {
    const { 'content-encoding': zipped, ...headers } = route.request().headers();
    const sent = route.request().postDataBuffer();
    const body = JSON.parse(zipped ? gunzipSync(sent) : sent);
    for (const { payload } of body.changes) if (payload.text?.includes(word)) payload.text = ' ';
    return route.continue({ headers, postData: JSON.stringify(body) });
  });
}

test('work done offline reaches the office once, though the page is killed in the middle of sending', async ({
  page,
  context,
  office,
  device,
}) => {
  device.keepApp();
  const notes = ['Filter cleared', 'Pump replaced', 'Tested on a full load'];
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await device.goOffline();
  await addNotes(page, 'S-1', ...notes);
  await expect(syncBanner(page)).toContainText('Offline – 3 changes waiting');
  await expect(jobCards(page)).toContainText('Waiting to send');
  await chooseFromMenu(page, 'Sync Queue');
  await expect(page.getByTestId('queue-job')).toHaveText([/Job S-1 · Margaret Okafor.*3 changes/]);
  await expect(queueRow(page, 'Filter cleared')).toContainText(/Note.*Waiting/);
  await expect(page.getByText(/Next try/)).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^Retry/ })).toHaveText([/Retry All/]);
  await expectAccessible(page);

  // The server commits the batch, and the page never hears of it.
  await page.route(CHANGES, (route) => route.fetch());
  await device.goOnline();
  await expect.poll(() => notesAtOffice(office, 'S-1')).toEqual(notes);
  await expect(queueRow(page, 'Sending')).toHaveCount(3);
  await device.goOffline();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/queue');
  await expect(syncBanner(reopened)).toContainText('Offline – 3 changes waiting');
  await device.goOnline();
  await expect(reopened.getByText('Everything has reached the office')).toBeVisible();
  await expect(reopened.getByTestId('queue-row')).toHaveText([/Sent/, /Sent/, /Sent/]);
  expect(await notesAtOffice(office, 'S-1')).toEqual(notes);
  expect((await office.call('GET', '/office/feed')).events).toHaveLength(3);
});

test('a second tab waits for the first, then carries on with all of its work', async ({
  page,
  context,
  office,
  device,
}) => {
  device.keepApp();
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await device.goOffline();
  await addNotes(page, 'S-1', 'Before the second tab');

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.bringToFront();
  await addNotes(page, 'S-1', 'Beside the second tab');
  await page.close();

  await expect(syncBanner(second)).toContainText('Offline – 2 changes waiting');
  await device.goOnline();
  await expect
    .poll(() => notesAtOffice(office, 'S-1'))
    .toEqual(['Before the second tab', 'Beside the second tab']);
});

test('a refused change shows on the phone and at the office, and can be retried or discarded', async ({
  page,
  office,
  device,
  otherDevice,
}) => {
  await office.import({ jobs: [serviceJob(), serviceJob({ number: 'S-2' })] });
  await device.signIn('engineer');
  await spoilNotes(page, 'Spoilt');
  await addNotes(page, 'S-1', 'Spoilt but wanted', 'Spoilt and unwanted');
  await addNotes(page, 'S-2', 'Goes past them');
  await expect.poll(() => notesAtOffice(office, 'S-2')).toEqual(['Goes past them']);
  await expect(jobCards(page).filter({ hasText: 'Not sent' })).toHaveText([/S-1/]);
  await expect(page.getByText('2 changes need attention')).toBeVisible();

  await button(page, 'Review').click();
  const wanted = queueRow(page, 'Spoilt but wanted');
  await expect(wanted).toContainText(
    /Failed.*could not accept.*Discard it.*must not be blank.*Tried once · Waiting for you/,
  );
  await expectAccessible(page);
  await button(page, 'Retry All').click();
  await expect(wanted).toContainText(/Failed.*Tried 2 times/);

  await otherDevice.signIn('dispatcher');
  await chooseFromMenu(otherDevice.page, 'Needs attention');
  const atOffice = otherDevice.page.getByTestId('attention-item');
  await expect(atOffice).toHaveText([/Change refused.*S-1 · Eli Engineer/, /Change refused/]);

  await page.unroute(CHANGES);
  await wanted.getByRole('button', { name: 'Retry' }).click();
  await expect(wanted).toContainText('Sent');
  const unwanted = queueRow(page, 'Spoilt and unwanted');
  await unwanted.getByRole('button', { name: 'Discard' }).click();
  await button(page, 'Keep').click();
  await unwanted.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toContainText('Note, job S-1');
  await button(page, 'Discard').click();
  await expect(page.getByText('Everything has reached the office')).toBeVisible();
  await expect(unwanted).toHaveCount(0);
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Spoilt but wanted']);
  await button(otherDevice.page, 'Refresh').click();
  await expect(atOffice).toHaveCount(0);

  await wanted.getByRole('button', { name: /^Note, job S-1/ }).click();
  await expect(button(page, 'Add Note')).toBeVisible();
});

test('the engineer and the dispatcher both hear of a reassignment, a cancellation and a conflict', async ({
  page,
  office,
  device,
  otherDevice,
}) => {
  device.keepApp();
  await office.import({ jobs: ['S-1', 'S-2', 'S-3'].map((number) => serviceJob({ number })) });
  await device.signIn('engineer');
  await device.goOffline();
  await addNotes(page, 'S-1', 'Done before it was taken away');
  await addNotes(page, 'S-2', 'Done before it was cancelled');
  await jobCards(page).filter({ hasText: 'S-3' }).click();
  await page.getByRole('button', { name: /en route/i }).click();
  await button(page, 'Mark On Site').click();
  await button(page, 'Back').click();
  await expect(syncBanner(page)).toContainText('Offline – 4 changes waiting');

  await office.import({ jobs: [{ number: 'S-1', assignee: 'driver' }] });
  await office.command('job', 'status', 'S-2', 'cancelled');
  await office.command('job', 'status', 'S-3', 'completed');
  await device.goOnline();

  await expect(page.getByText('Job S-1 was given to someone else')).toBeVisible();
  await expect(page.getByText('Job S-2 was cancelled')).toBeVisible();
  await expect(page.getByText('Conflict on job S-3')).toHaveCount(1);
  await expect(jobCards(page)).toHaveText([/S-2.*Cancelled/, /S-3.*Completed/]);
  await expectAccessible(page);
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Done before it was taken away']);
  await button(page, 'Got it: Job S-2 was cancelled').click();
  await expect(page.getByText('Job S-2 was cancelled')).toBeHidden();
  await page.reload();
  await syncNow(page);
  await expect(page.getByRole('button', { name: 'Got it' })).toHaveCount(2);

  const desk = otherDevice.page;
  await otherDevice.signIn('dispatcher');
  await chooseFromMenu(desk, 'Needs attention');
  await expect(button(desk, 'Resolve: Work after reassignment, Job S-1')).toBeVisible();
  await expect(button(desk, 'Resolve: Work after cancellation, Job S-2')).toBeVisible();
  await expectAccessible(desk);
  await expect(desk.getByText('Eli Engineer set on site')).toBeVisible();
  await button(desk, 'Resolve: Conflict, Job S-3').click();
  await expect(desk.getByTestId('attention-item')).toHaveCount(2);
  const { items } = await office.call('GET', '/office/attention');
  expect(items.map(({ jobNumber }) => jobNumber).sort()).toEqual(['S-1', 'S-2']);

  otherDevice.loseServer();
  await button(desk, 'Resolve: Work after cancellation, Job S-2').click();
  await expect(desk.getByText('Not resolved')).toBeVisible();
  await expect(desk.getByTestId('attention-item')).toHaveCount(2);
});
