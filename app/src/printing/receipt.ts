import { differences, formatMoney } from '@field-service/domain';
import type { Signature, Statement, StatementLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { i18n } from '@/i18n';
import { wordBillLine } from '@/utils/wordBillLine';
import { t } from './jobPage';
import { markup, type Markup } from './markup';
import { signatureMarkup, statementMarkup } from './statement';
import { lineRow, paymentsSection, row, section, strongRow } from './tables';

type Records = Pick<JobDetail, 'payments' | 'bill'>;

function changesMarkup(signed: Statement, present: Statement, currency: string): Markup {
  const { gone, added, lostSerial, filledIn } = differences(signed, present);
  const titles = (lines: StatementLine[]) =>
    lines.map((line) => wordBillLine(line, currency).title);
  const [goneTitles, addedTitles] = [titles(gone), titles(added)];
  const asGone = (title: string) =>
    t(addedTitles.includes(title) ? 'changed.was' : 'changed.takenOff', { title });
  const asAdded = (title: string) =>
    t(goneTitles.includes(title) ? 'changed.now' : 'changed.added', { title });
  const notes = (of: Statement, notIn: Statement, label: 'noteAdded' | 'noteWithdrawn') =>
    of.workDone
      .filter((text) => !notIn.workDone.includes(text))
      .map((text) => row(t(`changed.${label}`), [text], ''));
  const changes = [
    ...notes(signed, present, 'noteWithdrawn'),
    ...notes(present, signed, 'noteAdded'),
    ...(lostSerial === null
      ? []
      : [row(t('changed.serial', { from: lostSerial }), [present.serial], '')]),
    ...gone.map((line) => lineRow(line, currency, asGone)),
    ...added.map((line) => lineRow(line, currency, asAdded)),
    ...(present.total === signed.total
      ? []
      : [strongRow(t('changed.total'), formatMoney(present.total, currency))]),
  ];
  const serials = filledIn.map((each) => row(each.description, [each.serials.join(', ')], ''));
  return markup`${section(t('changed.heading'), changes)}${section(t('serialsFilledIn'), serials)}`;
}

function billMarkup(present: Statement, signed: Signed | null, currency: string): Markup {
  if (!signed) return statementMarkup(present, currency);
  const { statement } = signed.signature;
  const signature = signatureMarkup(signed.signature, signed.imageUri);
  // With no record of what it was given for, it goes above the amounts and so stands under none.
  if (!statement) return markup`${signature}${statementMarkup(present, currency)}`;
  return markup`${statementMarkup(statement, currency)}${signature}${changesMarkup(statement, present, currency)}`;
}

export interface Signed {
  signature: Signature;
  imageUri: string | null;
}

/** What was signed, the signature, what has changed since, and then today's payments and balance. */
export function receipt(
  { payments, bill }: Records,
  present: Statement,
  signed: Signed | null,
  currency: string,
): Markup {
  const { paid, balance } = bill.customer;
  return markup`
    ${billMarkup(present, signed, currency)}
    ${paymentsSection(payments, currency)}
    <table class="sums">
      ${row(t('paid'), [], formatMoney(paid, currency))}
      ${strongRow(balance < 0 ? i18n.t('inCredit') : t('balance'), formatMoney(Math.abs(balance), currency))}
    </table>`;
}

/** Asks for no money for goods that did not arrive, and still accounts for fees and payments. */
export function notDelivered(
  { payments, bill }: Records,
  status: 'failed' | 'cancelled',
  currency: string,
): Markup {
  const { lines, paid } = bill.customer;
  const goods = lines.flatMap((line) =>
    line.of === 'goods'
      ? row(t('each', { quantity: line.quantity, price: line.description }), [line.code], '')
      : [],
  );
  const fees = lines.filter(({ of }) => of !== 'goods').map((line) => lineRow(line, currency));
  return markup`
    <p class="strong notice">${t(`notDelivered.${status}`)}</p>
    ${section(t('notDelivered.goods'), goods)}
    ${section(t('notDelivered.fees'), fees)}
    ${paymentsSection(payments, currency)}
    ${paid !== 0 && markup`<table class="sums">${strongRow(t('paid'), formatMoney(paid, currency))}</table>`}`;
}
