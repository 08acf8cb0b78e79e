import { DEFAULT_DISCOUNT_LIMIT_PERCENT, plainDigits, type Company } from '@field-service/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { CompanySettings } from '../office/import/schemas';

interface Setting {
  flags: string;
  help: string;
  read(text: string, earlier: unknown): unknown;
  /** What `company show` says while it is not set. */
  unset?: string;
}

/** Undefined for anything but a yes or a no. */
export function yesOrNo(text: string): boolean | undefined {
  if (/^\s*(y|yes|true|on)\s*$/i.test(text)) return true;
  return /^\s*(n|no|false|off)\s*$/i.test(text) ? false : undefined;
}

function readSwitch(text: string): boolean {
  const value = yesOrNo(text);
  if (value === undefined) throw new InvalidArgumentError('Write yes or no.');
  return value;
}

/** `20`, `20%` and `7,7` are all percentages. */
function readPercent(text: string): number {
  const number = /^\s*(\d+(?:[.,]\d+)?)\s*%?\s*$/.exec(plainDigits(text))?.[1];
  if (!number) throw new InvalidArgumentError('Write a percentage, such as 20.');
  return Number(number.replace(',', '.'));
}

const readText = (text: string) => text.trim();
const readList = (text: string, earlier: unknown) => [earlier ?? [], text.trim() || []].flat();

/** Every setting that an import takes has a flag: the type sees to that. */
const SETTINGS: Record<keyof CompanySettings, Setting> = {
  name: { flags: '--name <name>', help: 'as on receipts', read: readText },
  taxRate: { flags: '--tax-rate <percent>', help: 'such as 20', read: readPercent },
  timeZone: { flags: '--time-zone <zone>', help: 'such as Europe/London', read: readText },
  pricesIncludeTax: {
    flags: '--prices-include-tax [yes|no]',
    help: 'whether your prices are shelf prices, with the tax in them',
    read: readSwitch,
  },
  paymentsEnabled: {
    flags: '--payments-enabled [yes|no]',
    help: 'whether staff take payments',
    read: readSwitch,
  },
  markupPercent: {
    flags: '--markup <percent>',
    help: 'added to a cost that is charged on',
    read: readPercent,
  },
  discountLimitPercent: {
    flags: '--discount-limit <percent>',
    help: 'a larger discount raises an attention item',
    unset: String(DEFAULT_DISCOUNT_LIMIT_PERCENT),
    read: readPercent,
  },
  addressLines: {
    flags: '--address <line>',
    help: 'as on receipts; repeat it for each line',
    read: readList,
  },
  taxNumber: { flags: '--tax-number <number>', help: 'as on receipts', read: readText },
  notePhrases: {
    flags: '--note-phrase <text>',
    help: 'offered when writing a note; repeat it for each',
    read: readList,
  },
  terms: { flags: '--terms <text>', help: 'what a customer signs under', read: readText },
};

const NAMES = Object.keys(SETTINGS) as (keyof CompanySettings)[];
const optionOf = (name: keyof CompanySettings) => {
  const { flags, help, read } = SETTINGS[name];
  return new Option(flags, help).argParser(read);
};

export function withSettings(command: Command, required: readonly (keyof CompanySettings)[] = []) {
  for (const name of NAMES)
    command.addOption(optionOf(name).makeOptionMandatory(required.includes(name)));
  return command;
}

/** Those that the command line gave. The company's own rules check their values. */
export function givenSettings(command: Command): CompanySettings {
  const all = NAMES.map((name) => [
    name,
    command.getOptionValue(optionOf(name).attributeName()) as unknown,
  ]);
  const given = all.filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    given.map(([name, value]) => [name, value === '' ? null : value]),
  ) as CompanySettings;
}

function shown(value: Company[keyof CompanySettings], unset = '(none)'): string[] {
  if (typeof value === 'boolean') return [value ? 'yes' : 'no'];
  const lines = [value ?? []].flat().flatMap((each) => String(each).split('\n'));
  return lines.length > 0 ? lines : [unset];
}

/** A line for each setting, under the name of its flag. */
export function describeCompany(company: Company): string {
  const rows: [string, string[]][] = [
    ['code', [company.code]],
    ['currency', [company.currency]],
    ...NAMES.map((name): [string, string[]] => [
      optionOf(name).name(),
      shown(company[name], SETTINGS[name].unset),
    ]),
  ];
  const width = Math.max(...rows.map(([label]) => label.length)) + 2;
  return rows
    .map(([label, lines]) => label.padEnd(width) + lines.join(`\n${' '.repeat(width)}`))
    .join('\n');
}
