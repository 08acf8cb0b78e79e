import { MAX_IMPORT_BYTES, Refusal } from '@field-service/domain';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { readFileSync, statSync } from 'node:fs';
import { FILE_KINDS, type FileKindName } from '../csv/fileKinds';
import type { HeadingMap } from '../csv/header';
import { importFile, type FileImport } from '../csv/importFile';
import { showProgress } from './progress';
import { addExport } from './exporting';
import { usingCompany, withCompanyOptions, type CompanyOptions } from './storage';

function addMapping(text: string, earlier: HeadingMap): HeadingMap {
  const [, heading, field] = /^(.+)=([^=]+)$/.exec(text) ?? [];
  if (!heading || !field) throw new InvalidArgumentError('Write it as "Heading=field".');
  return [...earlier, [heading, field]];
}

function readWithinLimit(path: string): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Refusal('not_found', `There is no file ${path}.`);
  if (stats.size > MAX_IMPORT_BYTES)
    throw new Refusal('too_large', `${path} is over 100 MB. Split it, and import each part.`);
  return readFileSync(path);
}

export function addTransfers(program: Command): void {
  withCompanyOptions(
    program.command('import').description("load a CSV file of the office's records"),
  )
    .addArgument(new Argument('<kind>').choices(Object.keys(FILE_KINDS)))
    .argument('<file>')
    .option('--dry-run', 'check the file, and load nothing')
    .option('--map <heading=field>', "say what one of the file's headings means", addMapping, [])
    .option('--allow-similar-keys', 'take a new key such as 731 beside a known 00731')
    .addOption(
      new Option('--dates <order>', 'how to read dates such as 01/02/2027').choices(['dmy', 'mdy']),
    )
    .action(
      (
        kind: FileKindName,
        path: string,
        options: CompanyOptions & Omit<FileImport, 'kind' | 'bytes'>,
      ) => {
        const progress = showProgress();
        const file = {
          ...options,
          kind,
          bytes: readWithinLimit(path),
          onProgress: progress.update,
        };
        return usingCompany(options, async (services, company) => {
          const { created, updated, unchanged, notes } = await importFile(
            services,
            company,
            file,
          ).finally(progress.clear);
          const verdict = options.dryRun ? 'Dry run, nothing loaded' : 'Imported';
          console.log(
            `${verdict}: ${created} created, ${updated} updated, ${unchanged} unchanged.`,
          );
          for (const note of notes) console.error(note);
        });
      },
    );

  addExport(program);
}
