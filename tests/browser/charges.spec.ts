import { expect, expectAccessible, serviceJob, test } from './fixtures';
import {
  addLine,
  afterSync,
  chooseForRow,
  field,
  fillLine,
  layoutFaults,
  onTop,
  openOffline,
  openTab,
  shown,
} from './fixtures/job';
import { button } from './fixtures/steps';

const PRICES = {
  company: { markupPercent: 40 },
  priceList: [
    { code: 'CALL', description: 'Call-out', unitPrice: 4500, category: 'callOut' },
    { code: 'LAB', description: 'Labour, per hour', unitPrice: 4800, category: 'labour' },
  ],
};

test('acceptance check 6: a note, a cost of 15 and a charge of 40 total rightly, offline and at the office', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await openOffline({ page, office, device }, serviceJob());
  await expectAccessible(page);

  await button(page, 'Add Note').click();
  await field(page, 'Note').fill('Coin in the pump');
  await button(page, 'Save Note').click();
  await addLine(page, 'Cost', 'Drain pump', '15');
  await addLine(page, 'Charge', 'Pump replaced', '£40,00');
  await openTab(page, 'Charges');
  await page.reload();

  for (const [row, amount] of Object.entries({
    net: '40.00',
    tax: '8.00',
    balance: '48.00',
    costs: '15.00',
    margin: '25.00',
  })) {
    await expect(shown(page, row)).toContainText(`£${amount}`);
  }
  await expect(shown(page, 'line-row').filter({ hasText: 'Waiting to send' })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Show customer').click();
  await expect(shown(page, 'customer-bill')).toContainText('Pump replaced');
  await expect(shown(page, 'customer-bill')).not.toContainText(/Drain pump|15\.00|Margin/);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(shown(page, 'history-row').last()).toContainText('Coin in the pump');

  const { totals } = await afterSync({ office, device }, 'S-1', 3);
  expect(totals).toMatchObject({ net: 4000, tax: 800, balance: 4800, costs: 1500, margin: 2500 });
  await expect(page.getByText('Waiting to send').filter({ visible: true })).toHaveCount(0);
});

test('a listed charge takes three taps, and can be undone; a repeat or a huge price is asked about', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await openOffline({ page, office, device }, serviceJob(), PRICES);
  const addCallOut = async () => {
    await button(page, 'Add Cost/Charge').click();
    await onTop(page)
      .getByRole('button', { name: /Call-out/ })
      .click();
    await button(page, 'Save Charge').click();
  };
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await addCallOut();
  await expect(shown(page, 'balance')).toContainText('£54.00');
  expect(await page.evaluate(() => window.taps)).toBe(3);

  await addCallOut();
  await expect(onTop(page)).toContainText('Add the same line again?');
  await button(page, 'Save anyway').click();
  await expect(shown(page, 'balance')).toContainText('£108.00');
  await button(page, 'Undo').click();
  await expect(shown(page, 'balance')).toContainText('£54.00');

  await fillLine(page, 'Charge', 'Seal', '1,250');
  await expect(onTop(page)).toContainText('That could mean two amounts');
  await field(page, 'Price').fill('1250');
  await button(page, 'Save Charge').click();
  await expect(onTop(page)).toContainText('Is £1,500.00 right?');
  await button(page, 'Go back').click();
  await field(page, 'Price').fill('12.50');
  await expect(shown(page, 'line-figures')).toHaveText(
    'Net£12.50Tax£2.50Gross£15.00New balance£69.00',
  );
  await button(page, 'Save Charge').dblclick();
  await expect(shown(page, 'balance')).toContainText('£69.00');
  await page.reload();

  const { totals, chargeLines } = await afterSync({ office, device }, 'S-1', 4);
  expect([totals.balance, chargeLines.map(({ voidReason }) => voidReason)]).toEqual([
    6900,
    [null, 'Undo', null],
  ]);
});

test('labour, charging on, warranty, discounts, corrections and voids agree with the office', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await openOffline({ page, office, device }, serviceJob(), PRICES);
  await button(page, 'Mark En Route').click();
  await button(page, 'Mark On Site').click();
  await button(page, 'Mark Completed').click();
  await expect(onTop(page)).toContainText('but no charge');
  await button(page, 'Cancel').click();
  await openTab(page, 'Charges');
  const balanceIs = (amount) => expect(shown(page, 'balance')).toContainText(amount);

  await button(page, 'Add Cost/Charge').click();
  await page.getByRole('button', { name: /0.25 h on site/ }).click();
  await button(page, 'Save Charge').click();
  await balanceIs('£14.40');
  await addLine(page, 'Cost', 'Pump', '10');
  await chooseForRow(page, 'Pump', /Charge this on/);
  await expect(field(page, 'Price')).toHaveValue('14.00');
  await button(page, 'Save Charge').click();
  await balanceIs('£31.20');

  await button(page, 'Add Cost/Charge').click();
  await expect(onTop(page)).toContainText('£48.00 per hour');
  await expect(onTop(page)).not.toContainText('h on site');
  await field(page, 'Description').fill('Hose');
  await field(page, 'Price').fill('6');
  await button(page, 'More options').click();
  await field(page, 'Quantity').fill('1 1/2');
  await page.getByRole('switch', { name: 'Price includes tax' }).click();
  await page.getByRole('radio', { name: 'Warranty' }).click();
  await expectAccessible(page);
  await button(page, 'Save Charge').click();
  await expect(shown(page, 'covered')).toContainText('£9.00');

  await chooseForRow(page, 'Labour, per hour', /^Correct/);
  await field(page, 'Price per hour').fill('40');
  await button(page, 'Save Charge').click();
  await expect(onTop(page)).toContainText('Pick or type a reason');
  await button(page, 'Wrong price').click();
  await button(page, 'Save Charge').click();
  await balanceIs('£28.80');
  await chooseForRow(page, 'Hose', /^Void/);
  await button(page, 'Entered twice').click();
  await button(page, 'Void').click();
  await expect(page.getByText('Voided: Entered twice')).toBeVisible();

  await button(page, 'Add Cost/Charge').click();
  await page.getByRole('radio', { name: 'Discount' }).click();
  await button(page, 'Late arrival').click();
  await field(page, 'Percentage or amount off').fill('125');
  await expect(onTop(page)).toContainText('At most £28.80 can come off');
  await field(page, 'Percentage or amount off').fill('25');
  await button(page, 'Take 25% Off').click();
  await balanceIs('£21.60');
  await page.reload();
  await balanceIs('£21.60');

  const { totals } = await afterSync({ office, device }, 'S-1', 9);
  expect(totals).toMatchObject({ balance: 2160, covered: 0, costs: 1000, margin: 800 });
});

test('a save that the device cannot store says "Not saved" and keeps the form, which fits a small screen', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await openOffline(
    { page, office, device },
    serviceJob({ itemDescription: 'Long name '.repeat(19) }),
    PRICES,
  );
  await page.setViewportSize({ width: 320, height: 568 });
  expect(await layoutFaults(page)).toEqual([]);
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    window.mendDisk = () => (Worker.prototype.postMessage = post);
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes('INSERT INTO changes'))
        message.data.source = 'SELECT * FROM fullDisk';
      post.call(this, message);
    };
  });

  await fillLine(page, 'Charge', 'Door seal', '30');
  // As little as a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(field(page, 'Price')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Save Charge')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, 'Save Charge').click();

  await expect(onTop(page)).toContainText('Not saved');
  await expect(field(page, 'Description')).toHaveValue('Door seal');
  await button(page, 'More options').click();
  expect(await layoutFaults(page)).toEqual([]);
  await page.evaluate(() => window.mendDisk());
  await button(page, 'Save Charge').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  expect((await afterSync({ office, device }, 'S-1', 1)).totals.balance).toBe(3600);
});
