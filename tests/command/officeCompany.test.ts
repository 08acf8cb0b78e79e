import { expect, it } from 'vitest';
import { createCompany, PASSWORD, run, succeed } from './testing/command';
import { scratchFolder } from './testing/shop';

it('sets, clears and shows the settings of a company', async () => {
  const data = ['--data', scratchFolder()];
  await createCompany(data, 'shop');
  const company = (...args) => run(['company', ...args, '--company', 'shop', ...data]);
  expect((await company('show')).stdout).toMatch(/^prices-include-tax +no$/m);

  await company('set', '--prices-include-tax', '--markup', '40%', '--tax-number', 'GB1');
  await company('set', '--address', '1 High St', '--address', 'Leeds', '--tax-number', '');
  const refused = await company('set', '--markup', '5', '--discount-limit', '120');

  expect(refused.status).toBe(1);
  const { stdout } = await company('show');
  expect(stdout).toMatch(/^prices-include-tax +yes$/m);
  expect(stdout).toMatch(/^markup +40$/m);
  expect(stdout).toMatch(/^address +1 High St\n +Leeds\ntax-number +\(none\)$/m);
});

it('creates a company with its settings', async () => {
  const data = ['--data', scratchFolder()];
  const flags =
    '--code c --name C --currency XCG --tax-rate 6 --time-zone UTC --dispatcher jo --payments-enabled no --discount-limit 10';
  await succeed(['company', 'create', ...flags.split(' '), ...data], { input: PASSWORD });

  const { stdout } = await succeed(['company', 'show', '--company', 'c', ...data]);
  expect(stdout).toMatch(/^payments-enabled +no$/m);
  expect(stdout).toMatch(/^discount-limit +10$/m);
});
