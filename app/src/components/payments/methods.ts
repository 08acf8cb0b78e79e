import type { PaymentMethod } from '@field-service/domain';
import type { IconName } from '@/components/ui';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  cheque: 'document-text-outline',
  transfer: 'business-outline',
};
