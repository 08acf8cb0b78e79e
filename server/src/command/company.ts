import { Refusal } from '@field-service/domain';
import type { Command } from 'commander';
import { createInterface } from 'node:readline';
import { createCompany, type NewCompany } from '../office/companies';
import { importRecords } from '../office/import/importRecords';
import { requireCompany } from '../storage/records';
import { describeCompany, givenSettings, withSettings, yesOrNo } from './companySettings';
import { readPassword } from './password';
import { usingCompany, usingServices, withCompanyOptions, withStorageOptions } from './storage';
import type { CompanyOptions, StorageOptions } from './storage';

/** It has no default, since either one is wrong for many shops. */
async function askWhetherPricesIncludeTax(): Promise<boolean> {
  const prompt = 'Do the prices in your files already include tax, as shelf prices do? (yes/no) ';
  const lines = createInterface({ input: process.stdin, output: process.stderr, prompt });
  try {
    lines.prompt();
    for await (const line of lines) {
      const answer = yesOrNo(line);
      if (answer !== undefined) return answer;
      lines.prompt();
    }
    throw new Refusal('invalid', 'No company was created.');
  } finally {
    lines.close();
  }
}

async function create(options: StorageOptions & Omit<NewCompany, 'password'>, command: Command) {
  const settings = givenSettings(command);
  const password = await readPassword(`Password for ${options.dispatcher}`);
  if (process.stdin.isTTY && options.taxRate > 0) {
    settings.pricesIncludeTax ??= await askWhetherPricesIncludeTax();
  }
  const { code, pricesIncludeTax } = await usingServices(options, (services) =>
    createCompany(services, { ...options, ...settings, password }),
  );
  console.log(`Created company ${code}, with the dispatcher ${options.dispatcher}.`);
  console.error(
    `Its prices ${pricesIncludeTax ? 'include tax' : 'are before tax'}. "company show" lists every setting.`,
  );
}

function set(options: CompanyOptions, command: Command) {
  const settings = givenSettings(command);
  if (Object.keys(settings).length === 0) command.help({ error: true });
  return usingCompany(options, async (services, before) => {
    await importRecords(services, before.id, { company: settings });
    const company = await services.storage.read((db) => requireCompany(db, before.id));
    console.log(describeCompany(company));
    if (company.pricesIncludeTax === before.pricesIncludeTax && company.taxRate === before.taxRate)
      return;
    console.error(
      'Lines that are already on jobs keep their amounts. To change an order line, import it with a unitPrice.',
    );
  });
}

export function addCompany(program: Command): void {
  const company = program.command('company').description('manage companies');
  withSettings(withStorageOptions(company.command('create')), ['name', 'taxRate', 'timeZone'])
    .description('create a company and its first dispatcher')
    .requiredOption('--code <code>', 'what staff type to sign in')
    .requiredOption('--currency <code>', 'ISO 4217, such as GBP')
    .requiredOption('--dispatcher <username>', 'the first user')
    .action(create);
  withSettings(withCompanyOptions(company.command('set')))
    .description("change a company's settings; an empty text clears one")
    .action(set);
  withCompanyOptions(company.command('show'))
    .description("print a company's settings")
    .action((options: CompanyOptions) =>
      usingCompany(options, async (_services, found) => console.log(describeCompany(found))),
    );
}
