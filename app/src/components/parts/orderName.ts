import type { Order } from '@field-service/domain';
import { i18n } from '@/i18n';

export function orderName(order: Order | null): string {
  return order?.number
    ? i18n.t('fieldwork:parts.onOrder', { number: order.number })
    : i18n.t('fieldwork:parts.pending');
}
