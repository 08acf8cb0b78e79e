import { expect, expectAccessible, test } from './fixtures';
import { button, jobCards } from './fixtures/steps';

test.use({ demo: true });

test('a demo server offers its roles, and one tap leads to a day of jobs', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^(Driver|Engineer|Dispatcher)$/ })).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Driver').click();
  await expect(jobCards(page).first()).toContainText('Delivery');
});
