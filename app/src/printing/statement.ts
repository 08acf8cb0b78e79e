import { formatMoney, type Signature, type Statement } from '@field-service/domain';
import { billSections } from '@/utils/wordBillLine';
import { paragraphs, printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';
import { lineRow, row, section, strongRow } from './tables';

const prose = (heading: string, texts: readonly string[]) =>
  texts.length > 0 && markup`<h2>${heading}</h2>${paragraphs(texts)}`;

export function statementMarkup(statement: Statement, currency: string): Markup {
  const { purpose, workDone, lines, taxes, total, terms } = statement;
  const sections = billSections(statement).map((each) =>
    section(
      each.heading,
      each.lines.map((line) => lineRow(line, currency)),
    ),
  );
  return markup`
    ${prose(t(`workDone.${purpose}`), workDone)}
    ${lines.length > 0 ? sections : prose(t('lines'), [t('noLines')])}
    <table class="sums">
      ${strongRow(t(`total.${purpose}`), formatMoney(total, currency))}
      ${taxes.map(({ rate, tax }) => row(t('taxIncluded', { rate }), [], formatMoney(tax, currency)))}
      ${lines.some(({ of }) => of === 'goods') && row(t('goodsIncludeTax'), [], '')}
    </table>
    ${terms !== null && prose(t('terms'), [terms])}`;
}

/**
 * A signature with no statement vouches for no amount, so it only says who received the goods.
 * `imageUri` is null when the image is not on this phone.
 */
export function signatureMarkup(
  { signerName, signedAt, statement }: Signature,
  imageUri: string | null,
) {
  const signer = { name: signerName, moment: printedMoment(signedAt) };
  return markup`<div class="whole">
    <h2>${t(statement ? 'signature' : 'received')}</h2>
    ${imageUri !== null && markup`<img src="${imageUri}" alt="${t('signature')}">`}
    ${paragraphs([t(statement ? 'signedBy' : 'receivedBy', signer), imageUri === null ? t('signatureAtOffice') : null])}
  </div>`;
}
