import { JOB_STATUSES, Refusal } from '@field-service/domain';
import { Argument, type Command } from 'commander';
import { createApiKey, revokeApiKeys } from '../accounts/callers';
import { findUser } from '../office/companies';
import { importRecords } from '../office/import/importRecords';
import { officeJob } from '../office/jobs';
import { instantOf } from '../services';
import { addCompany } from './company';
import { readPassword } from './password';
import { usingCompany, withCompanyOptions } from './storage';
import type { CompanyOptions } from './storage';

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
        await importRecords(
          services,
          id,
          { users: [{ username, password }] },
          { allowPastPasswords: true },
        );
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
