import { MAX_RESCUE_BYTES, MAX_RESCUE_MEGABYTES, Refusal } from '@field-service/domain';
import type { Command } from 'commander';
import { readFileSync, statSync } from 'node:fs';
import { counted } from '../devices/words';
import { rescue, type RescueOutcome } from '../rescue/rescue';
import { usingCompany, withCompanyOptions, type CompanyOptions } from './storage';

function readFile(path: string): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal('not_found', `There is no file ${path}.`);
  if (stats.size <= MAX_RESCUE_BYTES) return readFileSync(path);
  throw new Refusal(
    'too_large',
    `${path} is over ${MAX_RESCUE_MEGABYTES} MB, which is more than any phone saves.`,
  );
}

function report(outcome: RescueOutcome): string {
  const { username, doubt, applied, repeated, held, refusals, images, imagesMissing } = outcome;
  const lines = [
    doubt
      ? `${doubt} No change was applied.`
      : `Rescued ${counted(applied, 'change')} and ${counted(images, 'image')} by ${username}.`,
    repeated > 0 && `Dealt with before: ${counted(repeated, 'change')}.`,
    held > 0 && `Kept in Needs attention for a dispatcher to accept: ${counted(held, 'change')}.`,
    ...refusals.map((message) => `Refused: ${message}`),
    imagesMissing > 0 && `Missing from the file, or altered: ${counted(imagesMissing, 'image')}.`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function addRescue(program: Command): void {
  withCompanyOptions(
    program.command('rescue').description('apply a file of unsent work that a phone saved'),
  )
    .argument('<file>')
    .action((path: string, options: CompanyOptions) =>
      usingCompany(options, async (services, company) =>
        console.log(report(await rescue(services, company, readFile(path)))),
      ),
    );
}
