import { Refusal } from '@field-service/domain';
import { Argument, type Command } from 'commander';
import { EXPORT_NAMES, exportFile, type ExportName, type ExportRequest } from '../csv/exportFile';
import { LostMark } from '../storage/marks';
import { usingCompany, withCompanyOptions, type CompanyOptions } from './storage';

const toStandardOutput = (text: string) =>
  new Promise<void>((resolve, reject) =>
    process.stdout.write(text, (error) => (error ? reject(error) : resolve())),
  );

/** The server's own words for a lost mark are addressed to a phone. */
function explainLostCursor(error: unknown): never {
  if (!(error instanceof LostMark)) throw error;
  throw new Refusal(
    'server_restored',
    'The store was restored from a backup that is older than this cursor. Export with no cursor, and skip the ids that you have.',
  );
}

export function addExport(program: Command): void {
  withCompanyOptions(
    program
      .command('export')
      .description("print the field's work as CSV, and the next cursor on standard error"),
  )
    .addArgument(new Argument('<kind>').choices(EXPORT_NAMES))
    .option('--cursor <cursor>', 'only what came after an earlier export of this kind')
    .option('--from <date>', "the first of the company's days to include, such as 2027-01-01")
    .option('--to <date>', 'the last day to include')
    .action((kind: ExportName, options: CompanyOptions & Omit<ExportRequest, 'kind'>) =>
      usingCompany(options, async (services, company) => {
        const cursor = await exportFile(
          services,
          company,
          { ...options, kind },
          toStandardOutput,
        ).catch(explainLostCursor);
        if (cursor) console.error(cursor);
      }),
    );
}
