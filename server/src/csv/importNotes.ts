import { formatMoney, taxedAmount, usualTax, type Company } from '@field-service/domain';
import type { FileKindName } from './fileKinds';
import { quoted } from './fileProblems';
import { skippedHeadings } from './header';
import type { Sheet } from './sheet';

function skippedNote({ header }: Sheet): string | undefined {
  const skipped = skippedHeadings(header).map(quoted);
  if (skipped.length === 0) return undefined;
  return `Columns skipped: ${skipped.join(', ')}. To read one, add --map "Heading=field".`;
}

function unheadedNote({ unheaded }: Sheet): string | undefined {
  if (unheaded.size === 0) return undefined;
  const numbers = Array.from(unheaded, (at) => at + 1).sort((a, b) => a - b);
  return `Columns skipped for want of a heading, counting from the left: ${numbers.join(', ')}.`;
}

function roundedNote({ rounded }: Sheet, { currency }: Company): string | undefined {
  const [first] = rounded;
  if (!first) return undefined;
  return `Costs rounded: ${rounded.length}. On line ${first.line}, ${first.cell} became ${formatMoney(first.minor, currency)}.`;
}

/** A company that has the wrong idea of its prices would otherwise learn it from a customer. */
function priceNote({ rows }: Sheet, company: Company): string | undefined {
  const priceOf = ({ price, unitPrice }: Record<string, unknown>) => Number(price ?? unitPrice);
  const sample = rows.find(({ values }) => priceOf(values) > 0 && values.taxable !== false)?.values;
  if (!sample) return undefined;
  const { net, gross } = taxedAmount({
    kind: 'charge',
    ...usualTax(company),
    amount: priceOf(sample),
  });
  const money = (minor: number) => formatMoney(minor, company.currency);
  const pays = `A customer pays ${money(gross)} for ${quoted(String(sample.description ?? sample.code))}`;
  if (net === gross) return `${pays}.`;
  const [doubt, answer] = company.pricesIncludeTax
    ? ['are before tax', 'no']
    : ['already include tax', 'yes'];
  return `${pays}: ${money(net)} plus ${company.taxRate}% tax. If your prices ${doubt}, run "company set --prices-include-tax ${answer}" before importing jobs.`;
}

/** What the person importing should know of a file that loaded. */
export function importNotes(kind: FileKindName, sheet: Sheet, company: Company): string[] {
  const price = kind === 'jobs' ? undefined : priceNote(sheet, company);
  const notes = [skippedNote(sheet), unheadedNote(sheet), roundedNote(sheet, company), price];
  return notes.flatMap((note) => note ?? []);
}
