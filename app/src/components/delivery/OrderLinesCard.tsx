import { missingSerials, orderLineTotal } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { LedgerRow, SectionCard, Tag, Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf('fieldwork');

export function OrderLinesCard({
  detail: { orderLines, products, badges },
}: {
  detail: JobDetail;
}) {
  const money = useMoney();
  return (
    <SectionCard title={t('delivery.lines')} icon="cube-outline">
      {orderLines.length === 0 && <Text color="muted">{t('delivery.noLines')}</Text>}
      {orderLines.map((line) => {
        const product = products[line.productId];
        const facts = [
          t('delivery.code', { code: line.productCode, qty: line.qty }),
          product && t('delivery.stock', { count: product.stockQty }),
        ];
        const serials = line.serials.filter(Boolean).join(', ');
        const [missing] = missingSerials([line]);
        return (
          <LedgerRow
            key={line.id}
            testID="order-line"
            icon="cube-outline"
            title={line.description}
            subtitle={facts.filter(Boolean).join(' · ')}
            amount={money(orderLineTotal(line))}
            last={line === orderLines.at(-1)}
            badge={<SyncBadge state={badges[line.id]?.state} />}
          >
            {line.serialRequired || serials ? (
              <Wrap>
                {missing ? (
                  <Tag
                    tone="pending"
                    icon="barcode-outline"
                    label={t('delivery.serialsNeeded', { count: missing.count })}
                  />
                ) : (
                  <Tag tone="success" icon="checkmark" label={t('delivery.serialsDone')} />
                )}
                {serials ? <Text selectable>{serials}</Text> : null}
              </Wrap>
            ) : null}
          </LedgerRow>
        );
      })}
    </SectionCard>
  );
}
