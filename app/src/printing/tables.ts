import { formatMoney, isLive, type Payment, type StatementLine } from '@field-service/domain';
import { wordBillLine } from '@/utils/wordBillLine';
import { methodName } from '@/utils/wordEntry';
import { printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';

export function row(title: string, details: readonly (string | null)[], amount: string) {
  const small = details.filter(Boolean).map((detail) => markup`<small>${detail}</small>`);
  return markup`<tr><td>${title}${small}</td><td>${amount}</td></tr>`;
}

export const strongRow = (title: string, amount: string) =>
  markup`<tr class="strong"><td>${title}</td><td>${amount}</td></tr>`;

export function lineRow(line: StatementLine, currency: string, retitle = (title: string) => title) {
  const { title, details, amount } = wordBillLine(line, currency);
  return row(retitle(title), details, amount);
}

/** Nothing at all when there are no rows. */
export const section = (heading: string, rows: readonly Markup[]) =>
  rows.length > 0 && markup`<h2>${heading}</h2><table>${rows}</table>`;

export function paymentsSection(payments: readonly Payment[], currency: string) {
  const rows = payments.filter(isLive).map(({ method, takenAt, reference, amount }) => {
    const name = methodName(method);
    const title = amount < 0 ? t('refund', { method: name }) : name;
    return row(title, [printedMoment(takenAt), reference], formatMoney(amount, currency));
  });
  return section(t('payments'), rows);
}
