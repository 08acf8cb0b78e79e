import { formatMoney, type Intent } from '@field-service/domain';
import type { IconName } from '@/components/ui';
import { wordsOf } from '@/i18n';

type BillIntent = Intent<
  'addDiscount' | 'voidDiscount' | 'addRefund' | 'setVisit' | 'fitPart' | 'removePart'
>;

const t = wordsOf('money', 'change');

export function billWording(
  { kind, payload }: BillIntent,
  currency: string,
): [icon: IconName, what: string, words?: string | null] {
  switch (kind) {
    case 'addDiscount': {
      const size = payload.amount ? formatMoney(payload.amount, currency) : `${payload.percent}%`;
      return ['gift-outline', t('discount', { size }), payload.description];
    }
    case 'voidDiscount':
    case 'removePart':
      return ['ban-outline', t(kind), payload.reason];
    case 'addRefund':
      return [
        'return-down-back-outline',
        t('refund', { amount: formatMoney(payload.amount, currency) }),
        payload.reference,
      ];
    case 'setVisit':
      return ['time-outline', t('visit')];
    case 'fitPart':
      return ['cog-outline', t('fitPart'), payload.fitting.description];
  }
}
