import { formatMoney } from '@field-service/domain';
import type {
  EstimateConflict,
  EstimateFacts,
  SerialChange,
  SerialFacts,
} from '@field-service/domain';
import { i18n, wordsOf } from '@/i18n';

const t = wordsOf('fieldwork', 'serials');

function changeWords({ from, to, unused }: SerialChange): string {
  const serial = to || t('cleared');
  if (unused) return t(`unused.${unused}`, { serial });
  return from ? i18n.t('job:entry.serialReplaced', { from, to: serial }) : serial;
}

export function serialWords({ serials, because }: SerialFacts): string {
  const changes = serials.map(changeWords).join(', ');
  return because ? t(`because.${because}`, { changes }) : changes;
}

/** Its amount is in the title: in the column of amounts it would read as a charge. */
export const estimateTitle = (facts: EstimateFacts, currency: string): string =>
  i18n.t(`estimate:entry.${facts.event}`, {
    replace: { ...facts, amount: formatMoney(facts.amount, currency) },
  });

export const estimateConflictWords = (
  { stands, description, amount }: EstimateConflict,
  currency: string,
): string =>
  i18n.t(`estimate:conflict.${stands}`, { description, amount: formatMoney(amount, currency) });
