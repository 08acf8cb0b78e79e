import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, EmptyState, LedgerRow, PageList } from '@/components/ui';
import { useJobParts } from '@/hooks/useParts';
import { orderName } from './orderName';

export function PartsTab({ detail: { job, badges } }: { detail: JobDetail }) {
  const { t } = useTranslation('fieldwork');
  const navigation = useNavigation();
  const assigned = useJobParts(job.id)?.assigned;
  return (
    <PageList
      above={
        <Button
          variant="outline"
          icon="add"
          label={t('parts.assign')}
          onPress={() => navigation.navigate('PartsPicker', { jobId: job.id })}
        />
      }
      data={assigned}
      keyExtractor={({ assignment }) => assignment.id}
      renderItem={({ item: { assignment, part, order } }) => (
        <LedgerRow
          testID="part-row"
          icon={assignment.target === 'job' ? 'cog-outline' : 'cube-outline'}
          title={t('parts.line', {
            qty: assignment.qty,
            description: part?.description ?? assignment.partId,
          })}
          excerpt={assignment.target === 'job' ? t('parts.onJob') : orderName(order)}
          subtitle={part ? t('parts.stock', { code: part.code, count: part.stockQty }) : undefined}
          badge={<SyncBadge state={badges[assignment.id]?.state} />}
        />
      )}
      ListEmptyComponent={
        assigned && (
          <EmptyState icon="cog-outline" title={t('parts.empty')} hint={t('parts.emptyHint')} />
        )
      }
    />
  );
}
