import { Chip, Text } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useJobParts } from '@/hooks/useParts';
import { wordsOf } from '@/i18n';
import { orderName } from './orderName';

const t = wordsOf(['fieldwork', 'money']);

interface Props {
  jobId: string;
  value: string | null;
  onChange: (orderId: string) => void;
}

/** The customer's orders, each with what tells it from the others. */
export function OrderChoices({ jobId, value, onChange }: Props) {
  const { formatMoment } = useDates();
  const orders = useJobParts(jobId)?.orders;
  if (!orders) return null;
  return (
    <>
      <Text color="muted">{t(orders.length > 0 ? 'parts.orderNeeded' : 'parts.noOrders')}</Text>
      {orders.map((order) => {
        const { id, createdAt, jobNumber: number, parts } = order;
        const facts = [
          formatMoment(createdAt),
          number && t('money:parts.fromJob', { number }),
          parts.join(', '),
        ];
        return (
          <Chip
            key={id}
            label={orderName(order)}
            detail={facts.filter(Boolean).join(' · ')}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        );
      })}
    </>
  );
}
