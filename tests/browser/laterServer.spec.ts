import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { chooseForRow } from './fixtures/job';
import { addNotes, button, chooseFromMenu, jobCards, notesAtOffice } from './fixtures/steps';

/** What a made-up later release sends in place of the values that this one knows. */
const LATER_VALUES = {
  users: { role: 'apprentice' },
  jobs: { status: 'onHold', type: 'siteSurvey', billTo: 'insurer', outstandingBalance: 4300 },
  chargeLines: { category: 'recycling', unit: 'kilo' },
  priceList: { category: 'recycling', unit: 'kilo' },
  payments: { method: 'giftVoucher' },
  history: { kind: 'meterReading', detail: { value: 7 }, text: 'The meter read 7' },
};

function editReplies(page, url, edit) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    edit(json);
    await route.fulfill({ json, headers: { speaks: response.headers().speaks } });
  });
}

test("a later server's values are shown plainly, and the job can be worked on", async ({
  page,
  office,
  device,
}) => {
  const charges = [{ ref: '1', kind: 'charge', description: 'Old machine', unitPrice: 4000 }];
  const payments = [{ ref: '1', amount: 1000, method: 'cash' }];
  const priceList = [{ code: 'FUSE', description: 'Fuse', unitPrice: 1000 }];
  await office.import({ priceList, jobs: [serviceJob({ charges, payments })] });
  await editReplies(page, '**/sync/download*', ({ records = {} }) => {
    for (const [table, columns] of Object.entries(records)) {
      const { length } = Object.values(columns).find(Array.isArray);
      for (const [name, value] of Object.entries(LATER_VALUES[table] ?? {})) {
        columns[name] = Array(length).fill(value);
      }
    }
  });
  await device.signIn('engineer');
  await expect(jobCards(page)).toContainText(/Site survey S-1.*On hold/);
  await addNotes(page, 'S-1', 'Still workable');
  await expect.poll(() => notesAtOffice(office, 'S-1')).toEqual(['Still workable']);

  await jobCards(page).click();
  const shown = (text) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  for (const text of ['Please update the app', 'Gift voucher', '£43.00']) await shown(text);
  await expect(page.getByRole('button', { name: /en route/i })).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await shown('The meter read 7');
  await page.getByRole('tab', { name: 'Charges' }).click();
  for (const text of ['Old machine', 'other amounts of £5.00', '£43.00']) await shown(text);
  await expectAccessible(page);
  await button(page, 'Add Cost/Charge').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^Fuse/ }).click();
  await sheet.getByRole('textbox', { name: 'Kilo', exact: true }).fill('2');
  await button(sheet, 'Save Charge').click();
  await expect(sheet).toBeHidden();
  await chooseForRow(page, 'Fuse', /^Correct/);
  await expect(sheet.getByRole('textbox', { name: 'Kilo', exact: true })).toHaveValue('2');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("a later server's attention item is shown by its text", async ({ page, device }) => {
  const about = { jobId: null, jobNumber: null, username: null, createdAt: new Date().toJSON() };
  const item = { id: 'levy', kind: 'levy_unpaid', text: 'A levy is unpaid.', ...about };
  await editReplies(page, '**/office/attention*', ({ items }) => items.push(item));
  await device.signIn('dispatcher');
  await chooseFromMenu(page, 'Needs attention');
  await expect(page.getByTestId('attention-item')).toContainText(item.text);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
