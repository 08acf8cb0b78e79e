import { findChromium } from '../../scripts/lib/programs.js';
import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { choosePictures, drawPicture } from './fixtures/pictures';
import { button, jobCards, syncNow } from './fixtures/steps';

const FAKE_CAMERA = ['--use-fake-device-for-media-stream'];
test.use({
  launchOptions: async ({ launchOptions }, use) =>
    use({ ...launchOptions, executablePath: findChromium(), args: FAKE_CAMERA }),
});

async function openPhotos({ page, office, device }) {
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await jobCards(page).click();
  await page.getByRole('tab', { name: 'Photos' }).click();
}

test('acceptance check 8: two photos taken offline are pending, upload once online, open full size, and can be voided', async ({
  page,
  context,
  office,
  device,
}) => {
  device.keepApp();
  await context.grantPermissions(['camera']);
  await openPhotos({ page, office, device });
  await device.goOffline();
  const photos = page.getByTestId('photo');
  for (const count of [1, 2]) {
    await button(page, 'Take photo').click();
    await button(page, 'Capture').click();
    await expect(photos).toHaveCount(count);
  }
  await page.reload();
  await expect(photos).toHaveText([/Pending/, /Pending/]);
  await expect(photos.getByRole('img')).toHaveCount(2);
  await expectAccessible(page);

  await device.goOnline();
  await expect(photos).toHaveText([/Uploaded/, /Uploaded/]);
  await photos.first().click();
  const fullSize = page.getByRole('dialog').getByRole('img', { name: 'Photo 1' });
  await button(page, 'Zoom in').click();
  await expect.poll(() => fullSize.boundingBox()).toMatchObject({ x: -195, width: 780 });
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => fullSize.boundingBox(), 'it stops at its edge').toMatchObject({ x: 0 });
  await page.getByLabel('Caption', { exact: true }).fill('Worn <belt>');
  await expectAccessible(page);
  await button(page, 'Save caption').click();
  await expect
    .poll(async () => (await office.job('S-1')).attachments)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ caption: 'Worn <belt>', remoteKey: expect.any(String) }),
        expect.objectContaining({ caption: null, remoteKey: expect.any(String) }),
      ]),
    );

  await photos.last().click();
  await button(page, 'Void photo').click();
  await page.getByText('Taken twice').click();
  await button(page, 'Void').click();
  await expect(photos).toHaveText([/Worn <belt>/]);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Voided a photo')).toBeVisible();
  await expect(page.getByText('Worn <belt>').filter({ visible: true })).toHaveCount(1);
});

test('a refused camera leaves the gallery, which shrinks a large picture and names a bad file', async ({
  page,
  context,
  office,
  device,
}) => {
  await context.grantPermissions([]);
  await openPhotos({ page, office, device });
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('You can still add photos from the gallery');

  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') };
  const manual = { name: 'manual.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };
  await choosePictures(
    page,
    broken,
    manual,
    await drawPicture(page, { width: 4000, height: 3000 }),
  );
  await expect(page.getByRole('alert')).toContainText('could not be read as a picture');
  await expect(page.getByTestId('photo')).toHaveCount(1);
  const image = page.getByTestId('photo').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2000);
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
  await expectAccessible(page);
});

test("the office's photo of today's job is fetched ahead, and shows with no signal", async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await office.import({ jobs: [serviceJob()] });
  const form = new FormData();
  form.set('file', new Blob([await page.screenshot({ type: 'jpeg' })]), 'door.jpg');
  form.set('caption', 'Side gate');
  await office.call('POST', '/office/jobs/S-1/attachments', form);
  await device.signIn('engineer');
  await syncNow(page);
  await device.goOffline();
  await page.reload();

  await jobCards(page).click();
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByTestId('photo')).toContainText('Side gate');
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalWidth', 390);
});
