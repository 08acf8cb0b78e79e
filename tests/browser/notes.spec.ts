import { expect, expectAccessible, serviceJob, test } from './fixtures';
import {
  addLine,
  afterSync,
  chooseForRow,
  field,
  fillLine,
  onTop,
  openOffline,
  openTab,
  shown,
} from './fixtures/job';
import { button } from './fixtures/steps';

const MARKUP = '<img src=x onerror=alert(1)> {{name}} $t(save) Café 👩‍🔧\n  second line';

test('notes arrive as typed, and can be corrected, voided, filtered and searched', async ({
  page,
  office,
  device,
}) => {
  const notes = [{ ref: 'n', text: 'Ring before arriving', createdAt: '2026-01-05T12:00:00Z' }];
  await openOffline({ page, office, device }, serviceJob({ notes }), {
    company: { notePhrases: ['Tested and working.'] },
  });
  await openTab(page, 'History');
  const longest = '🔧'.repeat(10_000);
  const rows = shown(page, 'history-row');

  await button(page, 'Add Note').click();
  await field(page, 'Note').fill(`${longest}!`);
  await expect(onTop(page)).toContainText('This one has 10001');
  await field(page, 'Note').fill(longest);
  await button(page, 'Save Note').click();
  await chooseForRow(page, 'Note', /^Void/);
  await button(page, 'Wrong job').click();
  await button(page, 'Void').click();
  await button(page, 'Add Note').click();
  await field(page, 'Note').fill(MARKUP);
  await page.getByRole('switch', { name: /Show to customer/ }).click();
  await expectAccessible(page);
  await button(page, 'Save Note').click();
  await chooseForRow(page, 'Note', /^Correct/);
  await field(page, 'Note').fill(`${MARKUP}!`);
  await button(page, 'Typing mistake').click();
  await button(page, 'Save Note').click();
  await button(page, 'Add Note').click();
  await button(page, 'Tested and working.').click();
  await button(page, 'Save Note').click();

  await expect(rows).toHaveCount(6);
  await expect(rows.nth(1)).toContainText(`${MARKUP}!`);
  await expect(rows.last()).toContainText('Office');
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('CAFÉ');
  await expect(rows).toHaveCount(2);
  await button(page, 'Status').click();
  await expect(page.getByText('No entries match')).toBeVisible();

  const { history } = await afterSync({ office, device }, 'S-1', 6);
  const written = history.filter(({ kind, authorId }) => kind === 'note' && authorId);
  expect(
    written.map(({ text, customerVisible, voidReason }) => [text, customerVisible, voidReason]),
  ).toEqual([
    [longest, false, 'Wrong job'],
    [MARKUP, true, 'Typing mistake'],
    [`${MARKUP}!`, true, null],
    ['Tested and working.', false, null],
  ]);
});

test('drafts survive a sync, an expired sign-in and a kill, and are never sent', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await openOffline({ page, office, device }, serviceJob({ status: 'onSite' }));
  await fillLine(page, 'Charge', 'Half a line', '9');
  await button(page, 'Close').click();
  await button(page, 'Add Note').click();
  await field(page, 'Note').fill('Half a thought');
  await office.import({
    jobs: [{ number: 'S-1', notes: [{ ref: 'n', text: 'News from the office' }] }],
  });
  // A trial click waits for the sheet to finish sliding in.
  await button(page, 'Save Note').click({ trial: true });
  const before = await button(page, 'Save Note').boundingBox();

  await Promise.all([page.waitForResponse('**/sync/download*'), device.goOnline()]);
  await device.goOffline();
  await office.import({ users: [{ username: 'engineer', password: 'a new password' }] });
  await Promise.all([page.waitForResponse('**/auth/refresh'), device.goOnline()]);
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
  expect(await button(page, 'Save Note').boundingBox()).toEqual(before);
  await page.reload();

  await expect(shown(page, 'draft')).toHaveCount(2);
  await expect(shown(page, 'balance')).toContainText('£0.00');
  await button(page, 'Mark Completed').click();
  await expect(onTop(page)).toContainText('A draft has not been saved');
  await button(page, 'Cancel').click();
  await button(shown(page, 'draft').filter({ hasText: 'Half a line' }), 'Discard draft').click();
  await button(onTop(page), 'Discard draft').click();
  await button(page, 'Add Note').click();
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
  await button(page, 'Save Note').click();
  await expect(shown(page, 'draft')).toHaveCount(0);
  await button(page, 'Undo').click();
  await openTab(page, 'History');
  await expect(shown(page, 'history-row').filter({ hasText: 'Voided: Undo' })).toContainText(
    'Half a thought',
  );
  expect((await office.job('S-1')).history).toHaveLength(1);
});

test('correcting a refused note or line takes it back and reopens its form', async ({
  page,
  office,
  device,
  link,
}) => {
  device.keepApp();
  await openOffline({ page, office, device }, serviceJob());
  link.blankOut('Spoilt');
  await openTab(page, 'History');
  await button(page, 'Add Note').click();
  await field(page, 'Note').fill('Spoilt');
  await button(page, 'Save Note').click();
  await addLine(page, 'Charge', 'Spoilt', '10');
  await device.goOnline();
  await expect(shown(page, 'history-row')).toHaveText([/Not sent/, /Not sent/]);

  await chooseForRow(page, 'Note', /Takes back the refused change/);
  await expect(field(page, 'Note')).toHaveValue('Spoilt');
  await field(page, 'Note').fill('Mended');
  await button(page, 'Save Note').click();
  await openTab(page, 'Charges');
  await chooseForRow(page, 'Spoilt', /Takes back the refused change/);
  await expect(field(page, 'Price')).toHaveValue('10.00');
  await field(page, 'Description').fill('Hose');
  await button(page, 'Save Charge').click();

  const { history, chargeLines } = await afterSync({ office, device }, 'S-1', 2);
  expect(history[0]).toMatchObject({ text: 'Mended', replacesId: null });
  expect(chargeLines).toMatchObject([{ description: 'Hose', amount: 1000, replacesId: null }]);
  await expect(shown(page, 'line-row')).toHaveCount(1);
});
