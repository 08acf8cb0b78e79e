import type { PaymentMethod } from '@field-service/domain';
import type { IconName } from '@/components/ui';

const METHOD_ICONS: Partial<Record<PaymentMethod, IconName>> = {
  cash: 'cash-outline',
  card: 'card-outline',
  cheque: 'document-text-outline',
  transfer: 'business-outline',
};

export const methodIcon = (method: PaymentMethod): IconName =>
  METHOD_ICONS[method] ?? 'wallet-outline';
