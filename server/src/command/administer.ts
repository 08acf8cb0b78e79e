import { JOB_STATUSES, Refusal } from '@field-service/domain';
import { Argument, type Command } from 'commander';
import { createApiKey, revokeApiKeys } from '../accounts/callers';
import { createCompany, findUser, type NewCompany } from '../office/companies';
import { importRecords } from '../office/import/importRecords';
import { officeJob } from '../office/jobs';
import { instantOf } from '../services';
import { readPassword } from './password';
import { usingCompany, usingServices, withCompanyOptions, withStorageOptions } from './storage';
import type { CompanyOptions, StorageOptions } from './storage';

/** `20`, `20%` and `7,7` are all rates. Anything else is NaN, which the company's rules refuse. */
const parseRate = (text: string) =>
  Number(/^\s*(\d+(?:[.,]\d+)?)\s*%?\s*$/.exec(text)?.[1]?.replace(',', '.'));

function addCompany(program: Command): void {
  const company = program.command('company').description('manage companies');
  withStorageOptions(
    company.command('create').description('create a company and its first dispatcher'),
  )
    .requiredOption('--code <code>', 'what staff type to sign in')
    .requiredOption('--name <name>', 'as on receipts')
    .requiredOption('--currency <code>', 'ISO 4217, such as GBP')
    .requiredOption('--tax-rate <percent>', 'such as 20', parseRate)
    .requiredOption('--time-zone <zone>', 'such as Europe/London')
    .requiredOption('--dispatcher <username>', 'the first user')
    .action(async (options: StorageOptions & Omit<NewCompany, 'password'>) => {
      const password = await readPassword(`Password for ${options.dispatcher}`);
      const { code } = await usingServices(options, (services) =>
        createCompany(services, { ...options, password }),
      );
      console.log(`Created company ${code}, with the dispatcher ${options.dispatcher}.`);
    });
}

function addJob(program: Command): void {
  const job = program.command('job').description('manage jobs');
  withCompanyOptions(job.command('status').description("set a job's status, as the office"))
    .argument('<number>')
    .addArgument(new Argument('<status>').choices(JOB_STATUSES))
    .action((number: string, status: string, options: CompanyOptions) =>
      usingCompany(options, async (services, { id }) => {
        await officeJob(services, id, number);
        await importRecords(services, id, {
          jobs: [{ number, status, statusAt: instantOf(services) }],
        });
        console.log(`Job ${number} is ${(await officeJob(services, id, number)).job.status}.`);
      }),
    );
}

function addUser(program: Command): void {
  const user = program.command('user').description('manage users');
  withCompanyOptions(
    user.command('password').description("set a user's password, ending their sign-ins"),
  )
    .argument('<username>')
    .action((username: string, options: CompanyOptions) =>
      usingCompany(options, async (services, { id }) => {
        if (!(await findUser(services, id, username)))
          throw new Refusal('not_found', `There is no user ${username}.`);
        const password = await readPassword(`New password for ${username}`);
        await importRecords(services, id, { users: [{ username, password }] });
        console.log(`Set the password of ${username}.`);
      }),
    );
}

function addKey(program: Command): void {
  const key = program.command('key').description("manage the back office's API keys");
  withCompanyOptions(key.command('create').description('print a new key, this once')).action(
    (options: CompanyOptions) =>
      usingCompany(options, async (services, { id }) =>
        console.log(await createApiKey(services, id)),
      ),
  );
  withCompanyOptions(key.command('revoke').description("revoke one key, or all of the company's"))
    .argument('[key]')
    .action((named: string | undefined, options: CompanyOptions) =>
      usingCompany(options, async (services, { id }) => {
        const count = await revokeApiKeys(services, id, named);
        if (count === 0) throw new Refusal('not_found', 'The company has no such key.');
        console.log(`Revoked ${count} key(s).`);
      }),
    );
}

export function addAdministration(program: Command): void {
  for (const add of [addCompany, addJob, addUser, addKey]) add(program);
}
