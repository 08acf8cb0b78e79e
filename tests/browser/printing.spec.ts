import { delivery, expect, expectAccessible, serviceJob, test } from './fixtures';
import { openOffline } from './fixtures/job';
import { preview, previewFrame } from './fixtures/print';
import { button, jobCards, sign } from './fixtures/steps';

/** Stands in for the print dialog: it keeps what it was given, or throws while `noPrinter` is set. */
const replacePrintDialog = (page) =>
  page.evaluate(() => {
    const catchFrame = ({ target }) => {
      if (target.name !== 'printout') return;
      target.contentWindow.print = () => {
        if (window.noPrinter) throw new Error('Printing is not available');
        window.printed = target.contentDocument.body.textContent;
      };
    };
    document.addEventListener('load', catchFrame, true);
  });

test('acceptance check 11: printing the history with no printer is a clear error, and with one it prints', async ({
  page,
  office,
  device,
}) => {
  const notes = [
    { ref: '1', text: 'Pump <b>replaced</b>', customerVisible: true },
    { ref: '2', text: 'Slow to pay' },
  ];
  const charges = [
    { ref: '1', kind: 'charge', description: 'Call-out', unitPrice: 4000 },
    { ref: '2', kind: 'cost', description: 'Parking', unitPrice: 300 },
  ];
  await office.import({ jobs: [serviceJob({ notes, charges })] });
  await device.signIn('engineer');
  await device.goOffline();
  await jobCards(page).click();
  await button(page, 'Print History').click();
  await expect(preview(page)).toContainText('Pump <b>replaced</b>');
  await replacePrintDialog(page);

  await page.evaluate(() => (window.noPrinter = true));
  await button(page, 'Print').click();
  await expect(page.getByRole('alert')).toContainText('No printer was found');
  await expectAccessible(page);

  await page.evaluate(() => (window.noPrinter = false));
  await button(page, 'Print').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toContain('Pump <b>replaced</b>');
  const printed = await page.evaluate(() => window.printed);
  expect(printed).toMatch(/Call-out.*£48\.00/);
  expect(printed).not.toMatch(/Slow to pay|Parking/);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a signature given before the serials is kept, says what is missing, and is on the receipt', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await office.import({
    jobs: [delivery({ payments: [{ ref: '1', amount: 2000, method: 'card' }] })],
  });
  await device.signIn('driver');
  await device.goOffline();
  await jobCards(page).click();
  await button(page, 'Capture Signature').click();
  await button(page, 'Accept').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter the name/, /Ask the customer to sign/]);
  await expectAccessible(page);

  await sign(page, 'Margaret Okafor');
  await expect(page.getByRole('dialog')).toContainText('WM-8 Washing machine, 8 kg: 1 serial');
  await button(page, 'OK').click();
  await button(page, 'Print Receipt').click();
  await page.getByRole('radio', { name: '80 mm' }).click();
  await expect(preview(page)).toContainText(
    /Test Appliances.*D-1.*Total£120\.00.*Signed by Margaret Okafor.*Paid£20\.00.*Balance due£100\.00/s,
  );
  await expect(preview(page).getByRole('img', { name: 'Signature' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: '80 mm' })).toBeChecked();
  await expectAccessible(page);

  await device.goOnline();
  await expect
    .poll(() => office.job('D-1'))
    .toMatchObject({
      job: { status: 'onSite' },
      signatures: [{ signerName: 'Margaret Okafor' }],
      attachments: [{ kind: 'signature', remoteKey: expect.any(String) }],
    });
});

test('a long receipt or history on 80 mm is one strip, with little paper to spare', async ({
  page,
  office,
  device,
}) => {
  const descriptions = [
    'Hose',
    'WASHING MACHINE WITH MAXIMUM WOOL PROGRAMME, WHITE',
    'Washing machine, 8 kg',
  ];
  const many = (make) =>
    Array.from({ length: 14 }, (_, index) => ({
      ref: `${index}`,
      ...make(descriptions[index % 3]),
    }));
  const job = serviceJob({
    lines: many((description) => ({ product: 'WM-8', qty: 12, description })),
    notes: many((words) => ({ text: `${words} was tested.\nIt works.`, customerVisible: true })),
  });
  await openOffline({ page, office, device }, job, {
    company: { terms: 'Goods remain ours until paid for. '.repeat(9) },
  });
  const paper = await page.context().newPage();

  for (const action of ['Print Receipt', 'Print History']) {
    await button(page, action).click();
    await page.getByRole('radio', { name: '80 mm' }).click();
    await expect(previewFrame(page)).toHaveAttribute('srcdoc', /size: 80mm/);
    const html = await previewFrame(page).getAttribute('srcdoc');
    const pagesAt = async (share) => {
      await paper.setContent(html.replace(/(?<=size: 80mm )\d+/, (length) => length * share));
      const pdf = await paper.pdf({ preferCSSPageSize: true });
      return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g).length;
    };
    expect([await pagesAt(1), await pagesAt(0.7)]).toEqual([1, 2]);
    await button(page, 'Back').click();
  }
});
