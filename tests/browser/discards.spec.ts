import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { addNotes, button, chooseFromMenu, notesAtOffice, syncNow } from './fixtures/steps';

test('a Discard made offline waits, and the user is told that the change had arrived', async ({
  page,
  office,
  device,
}) => {
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await page.route('**/sync/changes', async (route) => {
    await route.fetch();
    await route.fulfill({
      status: 500,
      json: { error: { code: 'internal', message: 'It broke.' } },
    });
  });
  await addNotes(page, 'S-1', 'Took the old pump away');
  await chooseFromMenu(page, 'Sync Queue');
  await syncNow(page);
  await syncNow(page);
  const row = page.getByTestId('queue-row');
  await expect(row).toContainText('It may have arrived');

  await page.unrouteAll();
  await device.goOffline();
  await row.getByRole('button', { name: 'Discard' }).click();
  await button(page, 'Discard').click();
  await expect(row).toContainText(/Discarding.*Do not enter it again/);

  await chooseFromMenu(page, 'Calendar');
  await device.goOnline();
  const told = page.getByText('Not discarded: Note, job S-1').filter({ visible: true });
  await expect(told).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Got it: Note, job S-1').click();
  await expect(told).toBeHidden();
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Took the old pump away']);
});
