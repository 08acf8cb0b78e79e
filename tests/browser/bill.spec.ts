import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { at, expect, expectAccessible, serviceJob, test } from './fixtures';
import {
  addLine,
  chooseForRow,
  field,
  fillLine,
  onTop,
  openOffline,
  openTab,
  shown,
} from './fixtures/job';
import { button, jobCards } from './fixtures/steps';

const PRICES = {
  company: { markupPercent: 40 },
  priceList: [
    { code: 'CALL', description: 'Call-out', unitPrice: 4500, category: 'callOut' },
    { code: 'HOB', description: 'Fit a hob', unitPrice: 12_900, category: 'labour', unit: 'each' },
    { code: 'LAB', description: 'Labour', unitPrice: 4800, category: 'labour' },
    {
      code: 'MILE',
      description: 'Mileage',
      unitPrice: 55,
      category: 'travel',
      unit: 'mile',
      cost: 25,
    },
  ],
};

const choose = (page, name) => onTop(page).getByRole('button', { name }).click();
const lineRow = (page, text) => shown(page, 'line-row').filter({ hasText: text });

async function send(api, entity, op, payload, more = {}) {
  const ids = { id: randomUUID(), entityId: randomUUID(), at: new Date().toISOString() };
  const changes = [{ ...ids, entity, op, payload, ...more }];
  await api.call('POST', '/sync/changes', { deviceId: 'other', deviceModel: 'Test', changes });
}

test('a two-visit repair billed offline comes to the same on the phone, the print, the office and the export', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await office.import({ ...PRICES, jobs: [serviceJob()] });
  const arrival = { entityId: (await office.job('S-1')).job.id, at: at('15:00', -1) };
  const engineer = await office.as('engineer');
  await send(
    engineer,
    'job',
    'update',
    { from: 'scheduled', status: 'enRoute' },
    { ...arrival, at: at('14:30', -1) },
  );
  await send(engineer, 'job', 'update', { from: 'enRoute', status: 'onSite' }, arrival);
  await device.signIn('engineer');
  await device.goOffline();
  await jobCards(page).click();

  await button(page, 'Add Cost/Charge').click();
  await expect(onTop(page)).toContainText('When did this visit end?');
  await expect(onTop(page)).not.toContainText('h on site');
  await button(page, 'Set the End').click();
  await field(page, 'Left').fill('1610');
  await button(page, 'Save Visit').click();
  await expect(onTop(page)).toContainText('1.25 h on site');
  await choose(page, /Call-out/);
  await button(page, 'Save and Add More').click();
  await choose(page, /Mileage £0.55 per mile/);
  await expect(field(page, 'Miles')).toBeFocused();
  await page.keyboard.type('14');
  await button(page, 'Save and Add More').click();
  await expect(onTop(page)).toContainText('Mileage saved');
  await field(page, 'Description').fill('pump');
  await choose(page, /Drain pump/);
  await button(page, 'New order').click();
  await choose(page, 'Assign Part');
  await button(page, 'Change Status').click();
  await choose(page, /Awaiting Parts/);

  await button(page, 'Mark On Site').click();
  await openTab(page, 'Parts');
  await button(page, 'Fitted: Drain pump').click();
  await expectAccessible(page);
  await button(page, 'Mark Fitted').click();
  await expect(shown(page, 'part-row')).toContainText('2 in stock');
  await openTab(page, 'Charges');
  await fillLine(page, 'Cost', 'Hose', '18');
  await page.getByRole('switch', { name: /Amount includes tax/ }).click();
  await button(page, 'More options').click();
  await page.getByRole('radio', { name: 'Paid by the engineer' }).click();
  await field(page, 'Supplier (optional)').fill('Trade counter');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'From gallery').click();
  await (
    await chooser
  ).setFiles({ name: 'till.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(button(page, 'From gallery')).toBeHidden();
  await button(page, 'Save Cost').click();
  await chooseForRow(page, 'Hose', /Charge this on/);
  await expect(field(page, 'Price')).toHaveValue('21.00');
  await button(page, 'Save Charge').click();
  await expect(lineRow(page, 'Trade counter')).toContainText('Charged on, £25.20');
  await button(page, 'Add Cost/Charge').click();
  await page.getByRole('radio', { name: 'Discount' }).click();
  await page.keyboard.type('10');
  await button(page, 'Late arrival').click();
  await expectAccessible(page);
  await button(page, 'Take 10% Off').click();
  await button(page, 'Add Cost/Charge').click();
  await choose(page, /1.25 h on site/);
  await button(page, 'Save Charge').click();

  // 45.00 + 7.70 + 25.00 + 21.00 + 60.00 is 158.70, or 190.44 with tax, less 19.04.
  await expect(shown(page, 'total')).toContainText('£171.40');
  await page.reload();
  await openTab(page, 'Details');
  await button(page, 'Print Receipt').click();
  const paper = page.locator('iframe:not([name=printout])').contentFrame().locator('body');
  await expect(paper).toContainText(/Discount \(10%\).*19\.04.*Total£171\.40/s);
  await expect(paper).not.toContainText(/Late arrival|Trade counter|£18\.00/);

  await device.goOnline();
  await expect
    .poll(async () => (await office.job('S-1')).totals)
    .toMatchObject({ balance: 17_140, costs: 350 + 1100 + 1500 });
  const { stdout } = await office.command('export', 'charges');
  const exported = Papa.parse(stdout, { header: true }).data;
  const charges = exported.filter(({ kind }) => kind === 'charge');
  expect(charges.reduce((sum, { gross }) => sum + Math.round(100 * gross), 0)).toBe(17_140);
});

test('a cost asks about its charge, a part can be removed, and a conflict says who set what', async ({
  page,
  office,
  device,
}) => {
  await office.import({ ...PRICES, jobs: [serviceJob()] });
  await device.signIn('engineer');
  await jobCards(page).click();
  await openTab(page, 'Charges');
  const totalIs = (amount) => expect(shown(page, 'total')).toContainText(amount);

  await addLine(page, 'Cost', 'Parking', '5');
  await chooseForRow(page, 'Parking', /Charge this on/);
  await button(page, 'At cost').click();
  await field(page, 'Description').fill('Meter');
  await button(page, 'Save Charge').click();
  await chooseForRow(page, 'Parking', /^Correct/);
  await field(page, 'Cost to the shop').fill('10');
  await button(page, 'Wrong price').click();
  await button(page, 'Save Cost').click();
  await button(page, 'Charge £12.00').click();
  await totalIs('£12.00');
  await chooseForRow(page, 'Parking', /^Void/);
  await expect(page.getByRole('switch', { name: /Void its charge too/ })).toBeChecked();
  await button(page, 'Wrong job').click();
  await button(page, 'Void').click();
  await totalIs('£0.00');

  await button(page, 'Add Cost/Charge').click();
  await field(page, 'Description').fill('pump');
  await choose(page, /Drain pump/);
  await choose(page, 'Assign Part');
  await totalIs('£30.00');
  await openTab(page, 'Parts');
  await button(page, 'Remove: Drain pump').click();
  await button(page, 'Wrong part').click();
  await button(page, 'Remove').click();
  await openTab(page, 'Charges');
  await totalIs('£0.00');

  await addLine(page, 'Charge', 'Repair', '40');
  await expect.poll(async () => (await office.job('S-1')).totals.balance).toBe(4800);
  await device.goOffline();
  await chooseForRow(page, 'Repair', /^Correct/);
  await field(page, 'Price').fill('45');
  await button(page, 'Close').click();
  await chooseForRow(page, 'Repair', /^Correct/);
  await expect(onTop(page)).toContainText('Your unsaved draft');
  await page.setViewportSize({ width: 375, height: 667 });
  await button(page, 'Save Charge').click();
  await expect(page.getByText('Pick or type a reason')).toBeInViewport();
  await button(page, 'Close').click();
  await chooseForRow(page, 'Repair', /^Void/);
  await button(page, 'Entered twice').click();
  await button(page, 'Void').click();
  const { id, jobId } = (await office.job('S-1')).chargeLines.at(-1);
  const terms = {
    kind: 'charge',
    description: 'Repair',
    taxable: true,
    taxRate: 20,
    taxIncluded: false,
  };
  await send(office, 'chargeLine', 'create', {
    jobId,
    ...terms,
    unitPrice: 6000,
    replacesId: id,
    reason: 'Price',
  });
  await device.goOnline();
  await expect(shown(page, 'conflict')).toContainText(
    'Eli Engineer voided it. dispatcher set £72.00. £72.00 stands.',
  );

  await openTab(page, 'Details');
  await button(page, 'Continue').click();
  await expect(onTop(page)).toContainText('dispatcher has since changed this to £72.00');
  await button(page, 'Add mine as new').click();
  await button(page, 'Save Charge').click();
  await totalIs('£126.00');
});

test('a dispatcher refunds a credit', async ({ page, office, device }) => {
  const payments = [{ ref: 'deposit', amount: 2000, method: 'card' }];
  await office.import({ jobs: [serviceJob({ payments })] });
  await device.signIn('dispatcher');
  await jobCards(page).click();
  await button(page, 'Record Refund').click();
  await field(page, 'Amount').fill('20.01');
  await page.getByRole('radio', { name: /Cash/ }).click();
  await button(page, 'Save Refund').click();
  await expect(onTop(page)).toContainText('more than the credit of £20.00');
  await field(page, 'Amount').fill('20');
  await button(page, 'Save Refund').click();

  await expect(shown(page, 'payment-row').last()).toContainText('Refund: Cash');
  await expect.poll(async () => (await office.job('S-1')).totals.balance).toBe(0);
  expect((await office.command('export', 'payments')).stdout).toContain(',-20.00,');
});

test('a quoted part keeps its quantity, and its agreed charge goes when its order is removed', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, serviceJob(), PRICES);
  async function findTwoPumps() {
    await button(page, 'Add Cost/Charge').click();
    await field(page, 'Description').fill('pump');
    await choose(page, /Drain pump/);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  }
  await openTab(page, 'Charges');
  await findTwoPumps();
  await choose(page, 'Put it on the estimate instead');
  await button(page, 'Save and Add More').click();
  await expect(onTop(page)).toContainText('Drain pump is on the estimate');
  await button(page, 'Done').click();
  await shown(page, 'estimate-line').getByText('Drain pump').click();
  await field(page, 'Price each').fill('20');
  await button(page, 'Close').click();
  await button(page, 'Agreed by phone').click();
  await button(page, 'Accept Estimate').click();
  await expect(shown(page, 'total')).toContainText('£60.00');
  await openTab(page, 'Details');
  await button(page, 'Continue').click();
  await expect(onTop(page)).toContainText('has since accepted this line');
  await button(page, 'Close').click();

  await findTwoPumps();
  await button(page, 'New order').click();
  await choose(page, 'Assign Part');
  await openTab(page, 'Parts');
  await button(page, 'Remove: Drain pump').click();
  await button(page, 'Wrong part').click();
  await button(page, 'Remove').click();
  await openTab(page, 'Charges');
  await expect(shown(page, 'total')).toContainText('£0.00');
});
