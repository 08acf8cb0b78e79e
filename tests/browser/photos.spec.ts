import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { button, jobCards, syncNow } from './fixtures/steps';

const FAKE_CAMERA = ['--use-fake-device-for-media-stream'];
test.use({
  launchOptions: async ({ launchOptions }, use) => use({ ...launchOptions, args: FAKE_CAMERA }),
});

async function openPhotos({ page, office, device }) {
  await office.import({ jobs: [serviceJob()] });
  await device.signIn('engineer');
  await jobCards(page).click();
  await page.getByRole('tab', { name: 'Photos' }).click();
}

async function choose(page, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'From gallery').click();
  await (await chooser).setFiles(files);
}

async function largePicture(page) {
  const uri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    canvas.getContext('2d').fillRect(500, 500, 2000, 1500);
    return canvas.toDataURL();
  });
  return {
    name: 'plate.png',
    mimeType: 'image/png',
    buffer: Buffer.from(uri.split(',')[1], 'base64'),
  };
}

test('acceptance check 8: two photos taken offline are pending, upload once online, and open full size', async ({
  page,
  context,
  office,
  device,
}) => {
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
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toBeVisible();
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
  await choose(page, broken, await largePicture(page));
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
