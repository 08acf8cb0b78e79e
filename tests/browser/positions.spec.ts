import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, serviceJob, test } from './fixtures';
import { button, chooseFromMenu, syncNow } from './fixtures/steps';

test('acceptance check 9: tracking warns about the battery, and goes back off with a message when denied', async ({
  page,
  context,
  office,
  device,
  otherDevice,
}) => {
  await context.grantPermissions([]);
  await device.signIn('engineer');
  await chooseFromMenu(page, 'Settings');
  const tracking = page.getByRole('switch', { name: 'Share my location' });
  await tracking.click();
  await expect(page.getByRole('dialog')).toContainText('drains the battery heavily');
  await button(page, 'Turn on').click();
  await expect(page.getByRole('dialog')).toContainText('Location is not allowed');
  await button(page, 'OK').click();
  await expect(tracking).not.toBeChecked();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.8, longitude: -1.55 });
  await tracking.click();
  await button(page, 'Turn on').click();
  await expect(tracking).toBeChecked();
  await expect
    .poll(() => office.call('GET', '/locations/latest'))
    .toMatchObject({ positions: [{ displayName: 'Eli Engineer', lat: 53.8 }] });

  // The same user's second device has no permission, and must leave this one's tracking alone.
  await otherDevice.signIn('engineer');
  await chooseFromMenu(otherDevice.page, 'Settings');
  await expect(
    otherDevice.page.getByRole('switch', { name: 'Share my location' }),
  ).not.toBeChecked();
  expect((await office.call('GET', '/office/feed')).events).toHaveLength(1);

  await button(page, 'Increase Tracking interval').click();
  await button(page, 'Decrease Download range').click();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByLabel('Tracking interval', { exact: true })).toHaveValue('3');
  await expect(page.getByLabel('Download range', { exact: true })).toHaveValue('13');
  await expect(tracking).toBeChecked();

  // Switched off here, it stays off when the other device is switched on.
  const switches = async () => (await office.call('GET', '/office/feed')).events.length;
  await tracking.click();
  await expect.poll(switches).toBe(2);
  await otherDevice.page.context().grantPermissions(['geolocation']);
  await otherDevice.page.context().setGeolocation({ latitude: 54, longitude: -1 });
  await otherDevice.page.getByRole('switch', { name: 'Share my location' }).click();
  await button(otherDevice.page, 'Turn on').click();
  await expect.poll(switches).toBe(3);
  await chooseFromMenu(page, 'Calendar');
  await syncNow(page);
  await chooseFromMenu(page, 'Settings');
  await expect(tracking).not.toBeChecked();
});

test('acceptance check 10: a dispatcher searches a job and gets engineers by distance, with last-seen times', async ({
  page,
  office,
  device,
}) => {
  device.keepApp();
  await office.import({
    customers: [{ ref: 'C2', name: 'Hill Farm' }],
    jobs: [serviceJob(), serviceJob({ number: 'S-2', customer: 'C2' })],
  });
  for (const [username, lat] of [
    ['driver', 53.92],
    ['engineer', 53.83],
  ]) {
    const ping = { id: randomUUID(), lat, lng: -1.57, accuracyM: 5, at: new Date().toISOString() };
    await (await office.as(username)).call('POST', '/locations/batch', { pings: [ping] });
  }
  await device.signIn('dispatcher');
  await chooseFromMenu(page, 'Find Engineers');
  const staff = page.getByTestId('staff-row');
  await expect(staff).toHaveText([/Dana Driver/, /Eli Engineer/]);

  await page.getByRole('searchbox').fill('alder road');
  await page.getByRole('button', { name: 'Service job S-1' }).click();
  await expect(page).toHaveURL(/jobId=/);
  await page.reload();
  await expect(staff).toHaveText([
    /Eli EngineerEngineer · Last seen Today, \d\d:\d\d1\.1 km/,
    /Dana Driver.*11 km/,
  ]);
  await expectAccessible(page);

  await device.goOffline();
  await page.reload();
  await expect(page.getByText(/Positions as of Today, \d\d:\d\d/)).toBeVisible();
  await page.getByRole('searchbox').fill('S-2');
  await page.getByRole('button', { name: 'Service job S-2' }).click();
  await expect(page.getByText('Hill Farm has no coordinates')).toBeVisible();
  await expect(staff).toHaveText([/Dana Driver.*\d$/, /Eli Engineer.*\d$/]);
  await expectAccessible(page);
});
