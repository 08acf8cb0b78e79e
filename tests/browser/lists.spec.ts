import { expect, serviceJob, test } from './fixtures';
import { chooseForRow, field, onTop, openOffline, openTab, shown } from './fixtures/job';
import { jobCards, syncBanner } from './fixtures/steps';

const notes = (count) =>
  Array.from({ length: count }, (_, n) => ({
    ref: `n${n}`,
    text: `Entry ${n}.`,
    createdAt: new Date(Date.UTC(2025, 0, 1, 12, n)).toISOString(),
  }));

async function scrollUntil(page, target, pixels) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, pixels);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a card is as wide as the page, however few its words', async ({ page, office, device }) => {
  await office.import({ jobs: [serviceJob({ itemDescription: 'Hob' })] });
  await device.signIn('engineer');
  const { width } = await syncBanner(page).boundingBox();
  expect(await jobCards(page).boundingBox()).toMatchObject({ width });
});

test('a long history scrolls to its end and back, and builds only the rows near the view', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, serviceJob({ notes: notes(120) }));
  await openTab(page, 'History');
  const rows = shown(page, 'history-row');
  await scrollUntil(page, rows.filter({ hasText: 'Entry 0.' }), 1500);
  await expect.poll(() => rows.count()).toBeLessThan(50);
  await scrollUntil(page, rows.filter({ hasText: 'Entry 119.' }), -1500);
});

test("a row keeps what is typed in its sheet as the office's entries push it down", async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, serviceJob());
  await page.getByRole('button', { name: 'Add Note' }).click();
  await field(page, 'Note').fill('Mine');
  await page.getByRole('button', { name: 'Save Note' }).click();
  await openTab(page, 'History');
  await chooseForRow(page, 'Note', 'Void');
  await field(onTop(page), 'Reason').fill('Half a reas');

  const later = new Date(Date.now() + 60_000).toISOString();
  await office.import({
    jobs: [serviceJob({ notes: notes(9).map((note) => ({ ...note, createdAt: later })) })],
  });
  await device.goOnline();
  await expect(shown(page, 'history-row')).toHaveCount(10);
  await expect(field(onTop(page), 'Reason')).toHaveValue('Half a reas');
});

test('a list keeps its rows built behind another tab, so that it comes back whole', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, serviceJob({ notes: notes(3) }));
  await openTab(page, 'History');
  await expect(shown(page, 'history-row')).toHaveCount(3);
  const row = await shown(page, 'history-row').first().elementHandle();
  await openTab(page, 'Charges');
  await page.waitForTimeout(300);
  await page.getByRole('button', { name: 'Show customer' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'History');
  await expect(shown(page, 'history-row')).toHaveCount(3);
  expect(await row.evaluate((element) => element.isConnected)).toBe(true);
});
