import {
  formatMoney,
  isLive,
  isShownToCustomer,
  jobTotals,
  orderLineTotal,
  taxByRate,
  taxedAmount,
  type ChargeLine,
  type OrderLine,
  type Payment,
  type Signature,
} from '@field-service/domain';
import { i18n } from '@/i18n';
import { methodName } from '@/utils/wordEntry';
import { paragraphs, printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';

export interface SignatureOnPaper extends Signature {
  /** Null when the image is not on this phone. */
  imageUri: string | null;
}

interface Records {
  orderLines: readonly OrderLine[];
  chargeLines: readonly ChargeLine[];
  payments: readonly Payment[];
}

type Money = (minor: number) => string;

function row(title: string, details: (string | null)[], amount: string) {
  const small = details.filter(Boolean).map((detail) => markup`<small>${detail}</small>`);
  return markup`<tr><td>${title}${small}</td><td>${amount}</td></tr>`;
}

const strongRow = (title: string, amount: string) =>
  markup`<tr class="strong"><td>${title}</td><td>${amount}</td></tr>`;

function goodsRow(line: OrderLine, money: Money) {
  const serials = line.serials.filter(Boolean).join(', ');
  const each = t('each', { quantity: line.qty, price: money(line.unitPrice) });
  const details = [`${line.productCode} · ${each}`, serials && t('serial', { serials })];
  return row(line.description, details, money(orderLineTotal(line)));
}

function chargeRow(line: ChargeLine, money: Money) {
  if (line.billTo !== 'customer')
    return row(line.description, [t(`covered.${line.billTo}`)], t('noCharge'));
  const terms = { quantity: line.quantity, price: money(line.unitPrice), rate: line.taxRate };
  const each = t(line.taxable && !line.taxIncluded ? 'eachPlusTax' : 'each', terms);
  return row(line.description, [each], money(taxedAmount(line).gross));
}

function signed({ imageUri, signerName, signedAt }: SignatureOnPaper) {
  return markup`<div class="whole">
    <h2>${t('signature')}</h2>
    ${imageUri !== null && markup`<img src="${imageUri}" alt="${t('signature')}">`}
    ${paragraphs([
      t('signedBy', { name: signerName, moment: printedMoment(signedAt) }),
      imageUri === null ? t('signatureAtOffice') : null,
    ])}
  </div>`;
}

/** Costs and voided rows never reach the customer. */
export function receipt(
  records: Records,
  signature: SignatureOnPaper | null,
  currency: string,
): Markup {
  const money: Money = (minor) => formatMoney(minor, currency);
  const totals = jobTotals(records);
  const charges = records.chargeLines.filter(
    (line) => line.kind === 'charge' && isLive(line) && isShownToCustomer(line),
  );
  const lines = [
    ...records.orderLines.map((line) => goodsRow(line, money)),
    ...charges.map((line) => chargeRow(line, money)),
  ];
  const payments = records.payments
    .filter(isLive)
    .map(({ method, takenAt, reference, amount }) =>
      row(methodName(method), [printedMoment(takenAt), reference], money(amount)),
    );

  return markup`
    <h2>${t('lines')}</h2>
    ${lines.length > 0 ? markup`<table>${lines}</table>` : paragraphs([t('noLines')])}
    <table class="sums">
      ${strongRow(t('total'), money(totals.orderLines + totals.charges))}
      ${taxByRate(charges).map(({ rate, tax }) => row(t('taxIncluded', { rate }), [], money(tax)))}
      ${records.orderLines.length > 0 && row(t('goodsIncludeTax'), [], '')}
    </table>
    ${payments.length > 0 && markup`<h2>${t('payments')}</h2><table>${payments}</table>`}
    <table class="sums">
      ${row(t('paid'), [], money(totals.paid))}
      ${strongRow(totals.balance < 0 ? i18n.t('inCredit') : t('balance'), money(Math.abs(totals.balance)))}
    </table>
    ${signature && signed(signature)}`;
}
