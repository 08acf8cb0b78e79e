import { at, expect, expectAccessible, serviceJob, test } from './fixtures';
import { addNotes, button, chooseFromMenu, notesAtOffice } from './fixtures/steps';

test("a phone's work is rescued from a file, and the office then signs the phone out", async ({
  page,
  office,
  device,
  otherDevice: desk,
}) => {
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await device.goOffline();
  await addNotes(page, 'S-1', 'Pump replaced');
  await chooseFromMenu(page, 'Sync Queue');
  const saved = page.waitForEvent('download');
  await button(page, 'Save unsent work to a file').click();
  const report = await office.command('rescue', await (await saved).path());
  expect(JSON.stringify(report)).toContain('Rescued 1 change');
  expect(await notesAtOffice(office, 'S-1')).toEqual(['Pump replaced']);
  await button(page, 'OK').click();

  await desk.signIn('dispatcher');
  await chooseFromMenu(desk.page, 'Sync Queue');
  await expect(desk.page.getByText('Everything has reached the office')).toBeVisible();
  await expect(button(desk.page, 'Save unsent work to a file')).toHaveCount(0);
  await desk.goOffline();
  await chooseFromMenu(desk.page, 'Phones');
  await expect(desk.page.getByText('The list could not be loaded')).toBeVisible();
  await desk.goOnline();
  const card = desk.page.getByTestId('phone').filter({ hasText: 'Eli Engineer' });
  await expect(card).toContainText(/Nothing waitingAs of Today, \d\d:\d\d/);
  await expectAccessible(desk.page);
  await card.getByRole('button').click();
  await button(desk.page.getByRole('dialog'), 'Sign out').click();
  await expect(card).toContainText('Signed out');

  expect(await storedText(page)).toContain('Alder Road');
  await device.goOnline();
  await expect(page.getByText('The office signed this phone out')).toBeVisible();
  await expect(page.getByText('1 change by Eli Engineer is waiting on this device')).toBeVisible();
  await expect.poll(async () => (await storedText(page)).includes('Alder Road')).toBe(false);
});

test('work that a disabled user could not send is told to the office and to their next phone', async ({
  page,
  office,
  device,
  otherDevice: next,
}) => {
  const setActive = (active) => office.import({ users: [{ username: 'engineer', active }] });
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await setActive(false);
  await addNotes(page, 'S-1', 'Pump replaced');
  await expect
    .poll(async () => (await office.call('GET', '/office/attention')).items)
    .toMatchObject([{ kind: 'disabled_with_work' }]);

  await setActive(true);
  await next.signIn('engineer');
  await expect(next.page.getByRole('dialog')).toContainText(/another phone.*1 change/);
});

test('an item opens a job outside the download range, and can be resolved and reopened', async ({
  page,
  office,
  device,
}) => {
  await office.import({
    jobs: [serviceJob({ scheduledStart: at('09:00', 60), scheduledEnd: at('11:00', 60) })],
  });
  const { job } = await office.job('S-1');
  const blank = {
    id: crypto.randomUUID(),
    entity: 'historyEntry',
    op: 'create',
    entityId: crypto.randomUUID(),
    at: new Date().toISOString(),
    payload: { jobId: job.id, text: '' },
  };
  await (
    await office.as('engineer')
  ).call('POST', '/sync/changes', { deviceId: 'van', deviceModel: 'Van', changes: [blank] });
  await device.signIn('dispatcher');
  await chooseFromMenu(page, 'Needs attention');
  const item = page.getByTestId('attention-item');

  await item.getByRole('button', { name: /^Resolve/ }).click();
  await expect(item).toHaveCount(0);
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(item).toContainText('Resolved by');
  await item.getByRole('button', { name: /^Reopen/ }).click();
  await expect(item).toHaveCount(0);
  await page.getByRole('radio', { name: 'Open' }).click();

  await item.getByRole('button', { name: /^Open job/ }).click();
  await button(page, 'Add Note').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Rang the customer');
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect.poll(() => notesAtOffice(office, 'S-1')).toEqual(['Rang the customer']);
});

/** Every file that the browser keeps for the app's databases. */
function storedText(page) {
  return page.evaluate(async () => {
    const read = async (handle) =>
      handle.kind === 'file'
        ? (await handle.getFile()).text()
        : (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
    return read(await navigator.storage.getDirectory());
  });
}
