import { Refusal, type Company } from '@field-service/domain';
import { Option, type Command } from 'commander';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findCompany } from '../office/companies';
import { systemServices, type Services } from '../services';
import { DATABASE_FILE, openStorage } from '../storage/openStorage';

export const DEFAULT_DATA = 'field-service-data';

export interface StorageOptions {
  data?: string;
  database?: string;
}

export interface CompanyOptions extends StorageOptions {
  company: string;
}

export function withStorageOptions(command: Command): Command {
  return command
    .addOption(
      new Option(
        '--data <dir>',
        `the embedded database and the files (default: ${DEFAULT_DATA})`,
      ).env('FIELD_SERVICE_DATA'),
    )
    .addOption(
      new Option('--database <url>', 'PostgreSQL, in place of the embedded database').env(
        'FIELD_SERVICE_DATABASE',
      ),
    );
}

export function withCompanyOptions(command: Command): Command {
  return withStorageOptions(command).requiredOption('--company <code>', "the company's code");
}

/** A mistyped folder is an error, rather than a new and empty database. */
export function existingDatabaseFile({ data = DEFAULT_DATA }: StorageOptions): string {
  const path = join(data, DATABASE_FILE);
  if (existsSync(path)) return path;
  throw new Refusal(
    'not_found',
    `There is no database in ${data}. Check --data, or run "company create" first.`,
  );
}

export async function usingServices<Result>(
  { data = DEFAULT_DATA, database }: StorageOptions,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage({ data, database });
  return work(systemServices(storage)).finally(() => storage.close());
}

export function usingCompany(
  options: CompanyOptions,
  work: (services: Services, company: Company) => Promise<void>,
): Promise<void> {
  if (!options.database) existingDatabaseFile(options);
  return usingServices(options, async (services) => {
    const company = await findCompany(services, options.company);
    if (!company) throw new Refusal('not_found', `There is no company ${options.company}.`);
    await work(services, company);
  });
}
