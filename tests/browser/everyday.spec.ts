import { delivery, expect, expectAccessible, serviceJob, test } from './fixtures';
import { afterSync, field, onTop, openOffline, openTab, shown } from './fixtures/job';
import { choosePictures, drawPicture } from './fixtures/pictures';
import { button, chooseFromMenu, jobCards, syncNow } from './fixtures/steps';

test("the office's note is marked until it has been seen, and again when it is rewritten", async ({
  page,
  office,
  device,
}) => {
  const withNote = (text) => ({ jobs: [delivery({ notes: [{ ref: 'n', text }] })] });
  const customers = [{ ref: 'C1', phoneNote: 'Ring 0113 496 0123, key safe 4471' }];
  await office.import({ ...withNote('Dog loose, ring first'), customers });
  await device.signIn('driver');
  await expect(jobCards(page)).toContainText('1 new note');

  await jobCards(page).click();
  await expect(page.getByRole('tab', { name: 'History, 1 new note' })).toBeVisible();
  await expect(shown(page, 'latest-notes')).toContainText('Dog loose, ring first');
  await expect(page.getByRole('link')).toHaveText(['0113 496 0123']);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(jobCards(page)).not.toContainText('new note');

  await office.import(withNote('The dog is in kennels'));
  await syncNow(page);
  await expect(jobCards(page)).toContainText('1 new note');
});

test('a note carries a photo, and History finds what its rows show', async ({
  page,
  office,
  device,
}) => {
  const charges = [
    { ref: 'd', kind: 'charge', category: 'discount', description: 'Loyalty', unitPrice: -500 },
  ];
  await openOffline({ page, office, device }, serviceJob({ charges }));
  await openTab(page, 'History');
  const rows = shown(page, 'history-row');
  await button(page, 'Add Note').click();
  await field(page, 'Note').fill('Wrong job');
  await button(page, 'Save Note').click();
  await button(page, 'Undo').click();

  await button(page, 'Add Note').click();
  await field(page, 'Note').fill('The drum is cracked');
  await choosePictures(page, await drawPicture(page, { width: 300, height: 200 }));
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await button(page, 'Save Note').click();
  await expect(button(page, 'Photo with this note')).toBeVisible();

  await page.getByRole('searchbox').fill('discount');
  await expect(rows).toHaveText([/Loyalty/]);
  await page.getByRole('searchbox').clear();
  await expect(rows).toHaveCount(5);
  await button(page, 'Money').click();
  await expect(rows).toHaveText([/Loyalty/]);

  const { history, attachments } = await afterSync({ office, device }, 'S-1', 5);
  expect(history.find(({ text }) => text === 'The drum is cracked').subjectId).toBe(
    attachments[0].id,
  );
});

test('a claim reference typed offline reaches the office', async ({ page, office, device }) => {
  await openOffline({ page, office, device }, serviceJob({ billTo: 'warranty' }));
  await button(page, 'Add claim reference').click();
  await field(page, 'Reference').fill('BSH-7781');
  await button(page, 'Save Reference').click();
  await expect(button(page, 'Change claim reference BSH-7781')).toBeVisible();

  expect((await afterSync({ office, device }, 'S-1', 1)).job.claimRef).toBe('BSH-7781');
});

test("a dispatcher's Calendar shows one person, and says where the download ends", async ({
  page,
  office,
  device,
}) => {
  await office.import({ jobs: [serviceJob(), delivery()] });
  await device.signIn('dispatcher');
  await button(page, 'Jobs for everyone').click();
  await button(onTop(page), 'Dana Driver').click();
  await openTab(page, 'Week');
  await expect(jobCards(page)).toHaveText([/D-1/]);

  await button(page, 'Next week').click({ clickCount: 3 });
  await expect(page.getByText(/Jobs after .* are not downloaded/)).toBeVisible();
  await chooseFromMenu(page, 'Settings');
  await field(page, 'Download range').fill('60');
  await chooseFromMenu(page, 'Calendar');
  await expect(page.getByText('No jobs assigned for this week')).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a double tap moves the status on once', async ({ page, context, office, device }) => {
    await openOffline({ page, office, device }, serviceJob());
    const { x, y } = await button(page, 'Mark En Route').boundingBox();
    const screen = await context.newCDPSession(page);
    // The taps carry their own times, so a busy machine cannot part them.
    const startSeconds = Date.now() / 1000;
    async function tap(afterSeconds) {
      const timestamp = startSeconds + afterSeconds;
      const touchPoints = [{ x: x + 20, y: y + 20 }];
      await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
      await screen.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
    }

    await tap(0);
    await expect(button(page, 'Mark On Site')).toHaveAttribute('aria-busy', 'false');
    await tap(0.15);
    await button(page, 'Add Note').dblclick();
    await field(page, 'Note').fill('Once');
    await button(page, 'Save Note').dblclick();

    expect((await afterSync({ office, device }, 'S-1', 2)).job.status).toBe('enRoute');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
