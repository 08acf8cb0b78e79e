import { at, expect, expectAccessible, serviceJob, test } from './fixtures';
import { button, jobCards, syncNow } from './fixtures/steps';

const slot = (day, hour) => ({
  scheduledStart: at(`${hour}:00`, day),
  scheduledEnd: at(`${hour}:30`, day),
});

test("a repeat call shows a colleague's earlier visit offline, and the office's changes are told", async ({
  page,
  device,
  office,
}) => {
  const earlier = {
    ...slot(-200, 10),
    assignee: 'driver',
    number: 'S-0',
    status: 'completed',
    faultDescription: 'Will not drain',
    notes: [{ ref: '1', text: 'Fit a new pump if it recurs' }],
  };
  await office.import({
    jobs: [serviceJob(), serviceJob(earlier), serviceJob({ number: 'S-2', ...slot(0, 15) })],
  });
  await device.signIn('engineer');

  const added = ['S-3', 'S-4'].map((number) => serviceJob({ number, ...slot(1, 14) }));
  await office.import({ jobs: [{ number: 'S-2', ...slot(1, 11) }, ...added] });
  await syncNow(page);
  await expect(page.getByText('Now Tomorrow, 11:00. It was Today, 15:00.')).toBeVisible();
  await button(page, 'Got it: 2 jobs were added').click();
  await expect(page.getByText(/added/)).toHaveCount(0);

  await device.goOffline();
  await jobCards(page).click();
  const visits = page.getByTestId('earlier-visits');
  await expect(visits).toContainText('Fault: Will not drain');
  await expect(visits).toContainText('Fit a new pump if it recurs');
  await expectAccessible(page);
});
