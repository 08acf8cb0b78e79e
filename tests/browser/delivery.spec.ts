import { delivery, expect, expectAccessible, serviceJob, test } from './fixtures';
import { afterSync, chooseForRow, field, onTop, openOffline, openTab, shown } from './fixtures/job';
import { button, chooseFromMenu, jobCards, sign, syncBanner } from './fixtures/steps';

const serial = (page, unit, qty) => field(page, `Serial ${unit} of ${qty}, WM-8`);

async function pay(page, amount, method) {
  await field(page, 'Amount').fill(amount);
  await page.getByRole('radio', { name: method }).click();
  await button(page, 'Record Payment').click();
}

test('acceptance check 2: serials, a signature and a payment made offline all reach the office', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, delivery());
  await expectAccessible(page);

  await button(page, 'Enter Serials').click();
  await serial(page, 1, 1).fill('ＳＮ–٠٠١');
  await button(page, 'Save Serials').click();
  await button(page, 'Capture Signature').click();
  await sign(page, 'M Okafor');
  await expect(shown(page, 'job-header')).toContainText(/delivered/i);
  await button(page, 'Take Payment').click();
  await pay(page, '120', 'Cash');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(syncBanner(page)).toContainText('Offline – 7 changes waiting');

  await device.goOnline();
  await expect(syncBanner(page)).toContainText('Last synced');
  await expect
    .poll(() => office.job('D-1'))
    .toMatchObject({
      job: { status: 'delivered', outstandingBalance: 0 },
      orderLines: [{ serials: ['SN-001'] }],
      signatures: [{ signerName: 'M Okafor' }],
      attachments: [{ remoteKey: expect.any(String) }],
    });
});

test('acceptance check 3: Delivered is refused while a serial is missing, naming the line', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, delivery({ status: 'onSite' }));

  await button(page, 'Update Status').click();
  await expectAccessible(page);
  await button(onTop(page), 'Mark Delivered').click();

  await expect(onTop(page)).toContainText('Washing machine, 8 kg');
  await expect(onTop(page)).toContainText(/signature/i);
  await button(page, 'OK').click();
  await button(page, 'Update Status').click();
  await button(page, 'Mark Failed').click();
  await button(page, 'Nobody home').click();
  await button(page, 'Mark Failed').click();
  expect((await afterSync({ office, device }, 'D-1', 1)).history[0].detail).toEqual({
    from: 'onSite',
    to: 'failed',
    reason: 'Nobody home',
  });
  await button(page, 'Back').click();
  await expect(jobCards(page)).toHaveText(/failed$/i);
});

test('acceptance check 4: 150.00 on a balance of 120.00 is rejected, and 120.00 settles it', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, delivery());
  await button(page, 'Take Payment').click();

  await pay(page, '150.00', 'Cash');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expectAccessible(page);
  await pay(page, '120.00', 'Cash');
  await button(page, 'Done').click();
  await expect(shown(page, 'balance')).toContainText('£0.00');
  await button(page, 'Take Payment').click();
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(shown(page, 'history-row')).toContainText(['£120.00']);

  await openTab(page, 'Details');
  await chooseForRow(page, 'Payment: Cash', /^Void/);
  await button(page, 'Wrong method').click();
  await button(page, 'Void').click();
  await button(page, 'Take Payment').click();
  await pay(page, '60', /Card/);
  await button(page, 'Take another payment').click();
  await button(page, 'Full balance £60.00').click();
  await page.getByRole('radio', { name: /Card/ }).click();
  await button(page, 'Record Payment').click();
  await expect(page.getByText('Nothing more is owed.')).toBeVisible();
  expect((await afterSync({ office, device }, 'D-1', 4)).totals).toMatchObject({
    paid: 12_000,
    balance: 0,
  });
});

test('acceptance check 5: with payments disabled there is no Take Payment, and the balance shows', async ({
  page,
  office,
  device,
}) => {
  await office.import({ jobs: [delivery()] });
  await device.signIn('dispatcher');
  await chooseFromMenu(page, 'Settings');
  await page.getByRole('switch', { name: /Take payments in the field/ }).click();
  await expect
    .poll(async () => (await office.call('GET', '/office/feed')).events)
    .toMatchObject([{ record: { paymentsEnabled: false } }]);

  await chooseFromMenu(page, 'Calendar');
  await jobCards(page).click();

  await expect(page.getByText('Payments disabled by your company')).toBeVisible();
  await expect(shown(page, 'balance')).toContainText('£120.00');
  await expect(button(page, 'Take Payment')).toHaveCount(0);
});

test('acceptance check 7: a new order shows "pending number" until the store numbers it', async ({
  page,
  office,
  device,
}) => {
  await openOffline({ page, office, device }, serviceJob(), {
    orders: [{ number: 'SO-7', customer: 'C1' }],
  });
  await openTab(page, 'Parts');
  const pick = async () => {
    await button(page, 'Assign Part').click();
    await page.getByRole('searchbox').fill('pump');
    await shown(page, 'part-choice').click();
  };
  const assign = async (count) => {
    await button(onTop(page), 'Assign Part').click();
    await expect(shown(page, 'part-row')).toHaveCount(count);
  };

  await pick();
  await button(page, 'Increase Quantity').click();
  await expect(onTop(page)).toContainText(/customer.*£60.00/i);
  await expectAccessible(page);
  await assign(1);
  await pick();
  await button(page, 'Existing order').click();
  await button(page, /^Order SO-7/).click();
  await assign(2);
  await pick();
  await button(page, 'Assign another one instead').click();
  await expect(onTop(page)).toContainText('Out of stock');
  await button(page, 'New order').click();
  await assign(3);
  await expect(shown(page, 'part-row').last()).toContainText('pending number');
  await expectAccessible(page);

  const { orders, totals } = await afterSync({ office, device }, 'S-1', 5);
  await expect(shown(page, 'part-row').last()).toContainText(`Order ${orders[0].number}`);
  await expect(shown(page, 'part-row').last()).toContainText('-1 in stock');
  expect(totals.balance).toBe(6000);
});

test('acceptance check 12: a serial is refused twice in one job, but not in another', async ({
  page,
  office,
  device,
}) => {
  const lines = [
    { ref: '0', product: 'WM-8', qty: 1 },
    { ref: '1', product: 'WM-8', qty: 2, serialRequired: true },
  ];
  const charges = [{ ref: 'fee', kind: 'charge', description: 'Stairs', unitPrice: 1000 }];
  await office.import({ jobs: [delivery({ lines, charges }), serviceJob({ assignee: 'driver' })] });
  await device.signIn('driver');
  await jobCards(page).filter({ hasText: 'D-1' }).click();
  await button(page, 'Enter Serials').click();

  await serial(page, 1, 2).click();
  // A scanner types faster than the page's timers run.
  await page.evaluate(() => {
    const after = setTimeout;
    window.setTimeout = (run, ms, ...rest) => after(run, ms || 40, ...rest);
  });
  await page.keyboard.type('AB-123\nab-123\n', { delay: 10 });
  await expect(serial(page, 1, 1)).toBeFocused();
  await button(page, 'Save Serials').click();
  await expect(page.getByText(/already/i)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await serial(page, 2, 2).fill('AB-124');
  await button(page, 'Save Serials').click();
  await expect(shown(page, 'order-line').last()).toContainText('AB-123, AB-124');
  await button(page, 'Enter Serials').click();
  await serial(page, 1, 1).fill('AB-123');
  await serial(page, 1, 2).fill('');
  await button(page, 'Save Serials').click();
  await expect(shown(page, 'order-line')).toHaveText([/AB-123/, /1 serial neededAB-124/]);
  await openTab(page, 'Charges');
  await expect(shown(page, 'line-row')).toContainText('Stairs');

  await button(page, 'Back').click();
  await jobCards(page).filter({ hasText: 'S-1' }).click();
  await button(page, 'Correct Serial').click();
  await field(page, 'Serial').fill('AB-123');
  await button(page, 'Save Serials').click();
  await expect.poll(async () => (await office.job('S-1')).job.serial).toBe('AB-123');
});
