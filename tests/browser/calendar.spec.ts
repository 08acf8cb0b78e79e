import { at, delivery, expect, expectAccessible, serviceJob, test } from './fixtures';
import { button, chooseFromMenu, jobCards, syncBanner } from './fixtures/steps';

const OVERNIGHT = { number: 'S-2', scheduledStart: at('23:00'), scheduledEnd: at('01:00', 1) };
const dayIn = (days) =>
  new Date(at('12:00', days)).toLocaleDateString('en-CA', { timeZone: process.env.TEST_TIME_ZONE });

test('days, weeks and searches find their jobs offline, and Back and reload keep the place', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  const oven = { number: 'S-3', itemDescription: 'Range cooker', serial: 'RC-77120' };
  const nextWeek = { scheduledStart: at('09:00', 7), scheduledEnd: at('10:00', 7) };
  await office.import({
    jobs: [serviceJob(), serviceJob(OVERNIGHT), serviceJob({ ...oven, ...nextWeek })],
  });
  await device.signIn('engineer');
  await device.goOffline();
  await expect(jobCards(page)).toHaveText([/S-1/, /23:00 – Tomorrow, 01:00.*S-2/]);
  await expect(page.getByRole('button', { name: 'has jobs' })).toHaveCount(3);

  await page.getByRole('button', { name: 'has jobs' }).nth(1).click();
  await expect(jobCards(page)).toHaveText([/Today, 23:00 – 01:00.*S-2/]);
  await page.getByLabel('Choose a day').fill(dayIn(10));
  await expect(page.getByText('No jobs assigned for this day')).toBeVisible();
  await button(page, 'Today').click();

  await page.getByRole('tab', { name: 'Week' }).click();
  await button(page, 'Next week').click();
  await jobCards(page).filter({ hasText: 'S-3' }).click();
  await expect(button(page, 'Back')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Next week')).toBeVisible();
  await page.reload();
  await expect(jobCards(page).last()).toContainText('Range cooker');
  await expect(syncBanner(page)).toContainText('Offline');
  await expectAccessible(page);

  await chooseFromMenu(page, 'Jobs search');
  await page.getByRole('searchbox').fill('100% nothing');
  await expect(page.getByText('No jobs match “100% nothing”')).toBeVisible();
  await page.getByRole('searchbox').fill('rc-771');
  await expect(jobCards(page)).toHaveText([/S-3/]);
  await expectAccessible(page);
  await jobCards(page).click();
  await expect(button(page, 'Back')).toBeVisible();
  await page.reload();
  await expect(page.getByText('RC-77120').first()).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('rc-771');

  await page.goto('/jobs/no-such-job');
  await expect(page.getByText('This job is not on this device')).toBeVisible();
  await button(page, 'Go to Calendar').click();
  await expect(jobCards(page)).toHaveCount(2);
});

test("a dispatcher sees everyone's jobs and the office's screens; an engineer sees neither", async ({
  page,
  office,
  device,
  otherDevice,
}) => {
  await office.import({ jobs: [serviceJob(), delivery()] });
  await device.signIn('dispatcher');
  await expect(jobCards(page)).toHaveText([/D-1.*Dana Driver/, /S-1.*Eli Engineer/]);
  await button(page, 'Open menu').click();
  await expect(button(page, 'Needs attention')).toBeVisible();
  await expectAccessible(page);

  await otherDevice.signIn('engineer');
  await otherDevice.page.goto('/attention');
  await expect(jobCards(otherDevice.page)).toHaveText([/S-1/]);
  await button(otherDevice.page, 'Open menu').click();
  await expect(button(otherDevice.page, 'Sync Queue')).toBeVisible();
  await expect(button(otherDevice.page, 'Needs attention')).toHaveCount(0);
});

test('coming back from a job finds a long day scrolled to where it was, with its Undo gone', async ({
  page,
  office,
  device,
}) => {
  const jobs = Array.from({ length: 30 }, (_, n) => serviceJob({ number: `S-${100 + n}` }));
  await office.import({ jobs });
  await device.signIn('engineer');
  await device.goOffline();
  const card = jobCards(page).filter({ hasText: 'S-120' });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.click({ trial: true });
  const before = await card.boundingBox();

  // As a tap that stops a flick does, while the list's last scroll event is still to come.
  await card.evaluate((element) => {
    for (let node = element; node; node = node.parentElement)
      node.dispatchEvent(new Event('scroll'));
    element.click();
  });
  await button(page, 'Add Note').click();
  await page.getByLabel('Note', { exact: true }).fill('Done');
  await button(page, 'Save Note').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Back').click();

  await expect(card).toContainText('Waiting to send');
  await page.waitForTimeout(500);
  expect((await card.boundingBox({ timeout: 1000 })).y).toBe(before.y);
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 2000 });
});
