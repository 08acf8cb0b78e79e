import { at, delivery, expect, expectAccessible, serviceJob, test } from './fixtures';
import { addLine, field, fillLine, onTop, openOffline, openTab, shown } from './fixtures/job';
import { preview } from './fixtures/print';
import { button, chooseFromMenu, jobCards, sign, syncNow } from './fixtures/steps';

const terms = 'Parts are guaranteed for twelve months.';

async function quote(page, description, price) {
  await fillLine(page, 'Charge', description, price);
  await button(page, 'More options').click();
  await page.getByRole('switch', { name: /Put on the estimate/ }).click();
  await button(page, 'Save to Estimate').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function syncAndReopen(page, device) {
  await device.goOnline();
  await button(page, 'Back').click();
  await syncNow(page);
  await jobCards(page).click();
}

test('a repair goes offline from quote to sign-off, and a later change is told truly', async ({
  page,
  office,
  device,
  otherDevice,
}) => {
  const callOut = { ref: '1', kind: 'charge', description: 'Call-out', unitPrice: 4000 };
  const notes = [
    { ref: '1', text: 'Drain pump replaced.', customerVisible: true },
    { ref: '2', text: 'Slow to pay' },
  ];
  await openOffline(
    { page, office, device },
    serviceJob({ status: 'onSite', charges: [callOut], notes }),
    { company: { terms } },
  );
  await expect(page.getByText('Does not drain').last()).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Mark Completed')).toBeInViewport({ ratio: 1 });

  await openTab(page, 'Charges');
  await quote(page, 'Pump and fitting', '150');
  await expect(shown(page, 'balance')).toContainText('£48.00');
  await expect(shown(page, 'estimate-total')).toContainText('£228.00');
  await expectAccessible(page);
  await button(page, 'Accept by Signing').click();
  await expect(shown(page, 'statement')).toContainText(/Pump and fitting.*Call-out.*twelve months/);
  await sign(page, 'Margaret Okafor');

  await button(page, 'Take Payment').click();
  await field(page, 'Amount').fill('100');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Record Payment').click();
  await button(page, 'Done').click();
  await button(page, 'Change Status').click();
  await button(page, 'Mark Awaiting Parts').click();
  await button(page, 'Mark On Site').click();
  await addLine(page, 'Charge', 'Hose', '10');
  await expect(shown(page, 'over-agreed')).toContainText('£12.00 over the £228.00');

  await button(page, 'Mark Completed').click();
  await button(onTop(page), 'Customer Sign-off').click();
  await expect(shown(page, 'statement')).toContainText(/Work doneDrain pump replaced.*Hose/);
  await expect(shown(page, 'statement')).not.toContainText('Slow to pay');
  await page.getByRole('img', { name: 'Signature pad' }).click();
  await button(page, 'Accept').click();
  await expect(page.getByText('A dot is not a signature')).toBeVisible();
  await expectAccessible(page);
  await sign(page, 'Margaret Okafor');
  await expect(shown(page, 'job-header')).toContainText(/completed/i);

  await office.import({ jobs: [{ number: 'S-1', charges: [{ ...callOut, unitPrice: 6000 }] }] });
  await syncAndReopen(page, device);
  await expect(shown(page, 'changed-after-signing')).toContainText(/£240.00.*£264.00.*Sign Again/);
  await button(page, 'Print Receipt').click();
  await expect(preview(page)).toContainText(
    /Drain pump replaced.*Total£240.00.*twelve months.*Signed by Margaret Okafor.*Changed after signing.*Was: Call-out.*Now: Call-out.*Total now£264.00.*Balance due£164.00/s,
  );
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await button(page, 'Open signature').nth(1).click();
  await expect(preview(page)).toContainText(/Total with this estimate£228.00.*Signed by/s);

  await otherDevice.signIn('dispatcher');
  await chooseFromMenu(otherDevice.page, /Needs attention/);
  await expect(
    otherDevice.page.getByText('signed for £240.00, but the total is now £264.00'),
  ).toBeVisible();
  expect((await office.call('GET', '/office/attention')).items).toHaveLength(1);
});

test('Show customer states the amount once, and no way out of it lands on the margin', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  const charges = [{ ref: '1', kind: 'charge', description: 'Call-out', unitPrice: 4000 }];
  await openOffline(
    { page, office, device },
    serviceJob({ charges, notes: [{ ref: '1', text: 'Slow to pay' }] }),
  );

  for (const leave of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await openTab(page, 'Charges');
    await page.reload();
    await button(page, 'Show customer').click();
    await expect(shown(page, 'customer-bill')).toContainText('Call-out');
    await expect(shown(page, 'customer-bill').getByText('£48.00')).toHaveCount(1);
    await leave();
    await expect(shown(page, 'job-header')).toBeVisible();
    await expect(shown(page, 'margin')).toHaveCount(0);
    await expect(page.getByText('Slow to pay').filter({ visible: true })).toHaveCount(0);
    await button(page, 'Show notes and drafts again').click();
    await expect(page.getByText('Slow to pay').filter({ visible: true })).toHaveCount(1);
  }
});

test('a driver is warned before a signature, and a failed delivery says so everywhere', async ({
  page,
  office,
  device,
}) => {
  const nextWeek = { scheduledStart: at('09:00', 7), scheduledEnd: at('10:00', 7) };
  await office.import({ jobs: [delivery({ ...nextWeek, status: 'onSite', billTo: 'warranty' })] });
  await device.signIn('driver');
  await chooseFromMenu(page, 'Jobs search');
  await page.getByRole('searchbox').fill('D-1');
  await jobCards(page).click();
  await expect(shown(page, 'job-header')).not.toContainText('Under warranty');
  await button(page, 'Capture Signature').click();
  for (const warning of ['This delivery is not due today', '£120.00 is still owed']) {
    await expect(page.getByText(warning)).toBeInViewport();
  }
  await page.setViewportSize({ width: 360, height: 600 });
  await expect(page.getByText('Scroll to read the rest')).toBeVisible();
  await page.getByTestId('statement').hover();
  await page.mouse.wheel(0, 1000);
  await expect(page.getByText('Scroll to read the rest')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Update Status').click();
  await button(page, 'Mark Failed').click();
  await expect(onTop(page)).toContainText('Damaged goods');
  await expect(onTop(page)).not.toContainText('Could not be repaired');
  await button(page, 'Nobody home').click();
  await button(page, 'Mark Failed').click();
  await expect(shown(page, 'failure-reason')).toContainText('Failed: Nobody home');
  for (const action of ['Take Payment', 'Capture Signature']) {
    await button(page, action).click();
    await expect(onTop(page)).toContainText('This job is marked Failed');
    await button(page, 'Cancel').click();
  }
  await button(page, 'Print Receipt').click();
  await expect(preview(page)).toContainText('Nothing was delivered');
});
