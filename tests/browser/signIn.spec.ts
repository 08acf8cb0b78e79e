import { at, delivery, expect, expectAccessible, PASSWORD, serviceJob, test } from './fixtures';
import {
  addNotes,
  button,
  chooseFromMenu,
  jobCards,
  notesAtOffice,
  syncBanner,
  syncNow,
} from './fixtures/steps';

async function submit(page, companyCode, password) {
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Username').fill('engineer');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** Keeps these requests waiting until the returned function is called. */
async function holdBack(page, pattern) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => held.then(() => route.continue()));
  return release;
}

test('acceptance check 1: a fresh install signs in, downloads, and lists the assigned jobs with their items', async ({
  page,
  office,
}) => {
  const fieldCall = { number: 'F-2', type: 'fieldCall', itemDescription: 'Built-in oven' };
  const later = { scheduledStart: at('13:00'), scheduledEnd: at('14:30') };
  await office.import({ jobs: [serviceJob({ ...fieldCall, ...later }), serviceJob(), delivery()] });
  const release = await holdBack(page, '**/sync/download*');

  await page.goto('/');
  await expect(page.getByLabel('Company code')).toBeVisible();
  await expect(button(page, 'Dispatcher')).toHaveCount(0);
  await submit(page, office.companyCode, PASSWORD);
  await expect(page.getByRole('progressbar', { name: 'Downloading your work' })).toBeVisible();
  await expect(page.getByText('No jobs assigned')).toHaveCount(0);
  release();

  await expect(jobCards(page)).toHaveText([
    /09:00 – 10:00.*Service job S-1.*Margaret Okafor.*Washing machine, 8 kg.*Scheduled/,
    /13:00 – 14:30.*Field call F-2.*Margaret Okafor.*Built-in oven.*Scheduled/,
  ]);
  await expect(syncBanner(page)).toContainText(/Last synced \d\d:\d\d/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
});

test('a slow first start says that it is loading, and a search does not blame the words', async ({
  page,
  office,
}) => {
  await office.import({ jobs: [serviceJob()] });
  const releaseScripts = await holdBack(page, '**/_expo/**/*.js');
  const releaseDownload = await holdBack(page, '**/sync/download*');
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('status')).toHaveText('Loading Field Service…');
  const script = page.waitForResponse('**/_expo/**/*.js');
  releaseScripts();
  // Only a copy that the build compressed has a length before it is sent.
  expect(await (await script).allHeaders()).toMatchObject({
    'content-encoding': 'br',
    'content-length': expect.any(String),
    vary: 'accept-encoding',
  });
  await submit(page, office.companyCode, PASSWORD);
  await expect(page.getByText('Loading Field Service…')).toHaveCount(0);

  await chooseFromMenu(page, 'Jobs search');
  await page.getByRole('searchbox').fill('okafor');
  await expect(page.getByText('The first download has not finished')).toBeVisible();
  releaseDownload();
  await expect(jobCards(page)).toHaveText([/S-1/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No jobs match “nobody”')).toBeVisible();
});

test('blank fields, a wrong password and an unreachable server each say so, and keep what was typed', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your company code')).toBeVisible();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await expectAccessible(page);

  await submit(page, office.companyCode, 'not the password');
  await expect(page.getByRole('alert')).toContainText('Wrong company code, username or password');
  await expect(page.getByLabel('Username')).toHaveValue('engineer');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expect(page.getByRole('alert')).toBeHidden();

  await device.goOffline();
  await page.reload();
  await submit(page, office.companyCode, PASSWORD);
  await expect(page.getByRole('alert')).toContainText('Connect to sign in for the first time');

  await device.goOnline();
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByText('No jobs assigned for this day')).toBeVisible();
});

test('signing out is blocked until the work is sent, and leaves nothing for the next user', async ({
  page,
  office,
  device,
}) => {
  await office.import({ jobs: [serviceJob(), delivery()] });
  await device.signIn('engineer');
  await device.goOffline();
  await addNotes(page, 'S-1', 'Pump is blocked');
  await jobCards(page).click();
  await button(page, 'Add Note').click();
  await page.getByLabel('Note', { exact: true }).fill('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Week' }).click();

  await chooseFromMenu(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached the office');
  await expect(page.getByRole('dialog')).toContainText('You also have a draft');
  await expectAccessible(page);
  await button(page, 'Open Sync Queue').click();
  await expect(page.getByTestId('queue-row')).toContainText('Pump is blocked');

  await device.goOnline();
  await expect(page.getByText('Everything has reached the office')).toBeVisible();
  await chooseFromMenu(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('still a draft');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Company code')).toHaveValue(office.companyCode);

  await device.goOffline();
  await submit(page, office.companyCode, PASSWORD);
  await expect(page.getByText('Connect to sign in', { exact: true })).toBeVisible();
  await device.goOnline();
  await device.signIn('driver');
  await expect(jobCards(page)).toHaveText([/Delivery D-1/]);
  await expect(page.getByRole('tab', { name: 'Day', selected: true })).toBeVisible();
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Pump is blocked']);
});

test('after a sign-in expires the app works on, and sends the queue once its author is back', async ({
  page,
  office,
  device,
}) => {
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await office.import({ users: [{ username: 'engineer', password: 'a new password' }] });
  await syncNow(page);
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();

  await addNotes(page, 'S-1', 'Written while signed out');
  await page.reload();
  await expect(syncBanner(page)).toContainText('1 change waiting');
  await button(page, 'Sign in again').click();
  await expect(page.getByLabel('Username')).toHaveValue('engineer');
  await expectAccessible(page);
  expect(await notesAtOffice(office, 'S-1')).toEqual([]);

  await page.getByLabel('Password', { exact: true }).fill('a new password');
  // As little as a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(page.getByLabel('Password', { exact: true })).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
  await button(page, 'Sign in').click();
  await expect.poll(() => notesAtOffice(office, 'S-1')).toEqual(['Written while signed out']);
  await expect(page.getByText('Your sign-in has expired')).toBeHidden();
});
