import { formatMoney } from '@field-service/domain';
import type { BillFacts, Discount, Rivalry, SubjectFacts } from '@field-service/domain';
import { wordsOf } from '@/i18n';
import { formatTime } from './dates';

const MINUTE_MS = 60_000;

const t = wordsOf('money');

interface Vocabulary {
  currency: string;
  nameOf: (userId: string | null) => string;
}

export const discountName = ({ percent }: Pick<Discount, 'percent'>): string =>
  percent === null ? t('discount.name') : t('discount.percentName', { percent });

export function lengthWords(ms: number): string {
  const allMinutes = Math.round(ms / MINUTE_MS);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  const hoursWords = hours > 0 && t('visits.hours', { hours });
  const minutesWords = (minutes > 0 || hours === 0) && t('visits.minutes', { minutes });
  return [hoursWords, minutesWords].filter(Boolean).join(' ');
}

/** A percentage has no amount here, since its worth follows the bill. */
export function wordBillEntry({ kind, detail }: BillFacts, { currency, nameOf }: Vocabulary) {
  if (kind === 'discount') {
    const { amount, reason, correctionReason } = detail;
    const corrected = correctionReason && t('discount.corrects', { reason: correctionReason });
    return {
      title: discountName(detail),
      body: [reason, corrected].filter(Boolean).join('\n') || null,
      amount: amount === null ? null : formatMoney(-amount, currency),
    };
  }
  const { userId, startedAt, endedAt, removed } = detail;
  const span = { name: nameOf(userId), from: formatTime(startedAt) };
  return {
    title: t(removed ? 'visits.removedEntry' : 'visits.setEntry'),
    body: endedAt
      ? t('visits.span', { ...span, to: formatTime(endedAt) })
      : t('visits.openSpan', span),
    amount: null,
  };
}

export function valueWords(
  { percent, minutes, amount, description }: SubjectFacts,
  currency: string,
): string {
  if (percent) return `${percent}%`;
  if (minutes !== undefined) return lengthWords(minutes * MINUTE_MS);
  return amount === null ? `“${description}”` : formatMoney(Math.abs(amount), currency);
}

/** Who set what, and which stands. */
export function rivalryWords(
  { stands, overruled }: Rivalry,
  { currency, nameOf }: Vocabulary,
): string {
  const deed = ({ userId, set }: Rivalry['stands']) =>
    set
      ? t('conflict.set', { name: nameOf(userId), value: valueWords(set, currency) })
      : t('conflict.voided', { name: nameOf(userId) });
  const outcome = stands.set
    ? t('conflict.stands', { value: valueWords(stands.set, currency) })
    : t('conflict.voidStands');
  return [deed(overruled), deed(stands), outcome].join(' ');
}
