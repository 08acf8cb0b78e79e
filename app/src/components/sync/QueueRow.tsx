import type { QueueItem, SyncStatus } from '@field-service/sync';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, LedgerRow, ProgressBar, Tag, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useOpenJob } from '@/hooks/useOpenJob';
import { useQueueRemedies } from '@/hooks/useQueueRemedies';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Tone } from '@/theme';
import { describeChange } from '@/utils/describeChange';
import { QueueRowTries } from './QueueRowTries';

const TONES = {
  queued: 'pending',
  sending: 'info',
  uploading: 'info',
  failed: 'error',
  done: 'success',
  conflict: 'warning',
} satisfies Record<string, Tone>;

const uploadedPart = ({ intent, sentBytes }: QueueItem, { uploadingIds }: SyncStatus) =>
  intent.kind === 'addAttachment' && uploadingIds.has(intent.entityId)
    ? sentBytes / intent.payload.bytes
    : null;

function stateOf(item: QueueItem, status: SyncStatus): keyof typeof TONES {
  if (item.state === 'done') return item.outcome === 'conflict' ? 'conflict' : 'done';
  if (uploadedPart(item, status) !== null) return 'uploading';
  if (status.sendingIds.has(item.intent.id)) return 'sending';
  return item.needsAttention ? 'failed' : item.state;
}

export const QueueRow = memo(function QueueRow({ item }: { item: QueueItem }) {
  const { t } = useTranslation('sync');
  const { formatMoment } = useDates();
  const { currency } = useAccount().company;
  const state = useSyncStatus((status) => stateOf(item, status));
  const uploaded = useSyncStatus((status) => uploadedPart(item, status));
  const { retry, discard } = useQueueRemedies();
  const openJob = useOpenJob();

  const { icon, title, words } = describeChange(item, currency);
  const { jobId, intent, needsAttention } = item;
  const isUnsent = item.state !== 'done';
  const named = (action: string) => t('named', { action, title });
  return (
    <LedgerRow
      testID="queue-row"
      icon={icon}
      tone={TONES[state]}
      title={title}
      excerpt={words}
      subtitle={[item.customerName, formatMoment(item.at)].filter(Boolean).join(' · ')}
      badge={<Tag tone={TONES[state]} label={t(`queue.state.${state}`)} />}
      onPress={jobId ? () => openJob(jobId) : undefined}
    >
      {state === 'conflict' && (
        <Text variant="caption" tone="warning">
          {t('queue.conflict')}
        </Text>
      )}
      {uploaded !== null && (
        <ProgressBar label={named(t('queue.state.uploading'))} fraction={uploaded} />
      )}
      {isUnsent && (
        <QueueRowTries item={item} underWay={state === 'sending' || state === 'uploading'}>
          {!needsAttention && (
            <IconButton
              filled
              icon="refresh"
              label={named(t('retry'))}
              onPress={() => void retry(intent.id)}
            />
          )}
        </QueueRowTries>
      )}
      {needsAttention && (
        <Wrap>
          <Button
            compact
            variant="outline"
            icon="refresh"
            label={t('retry')}
            aria-label={named(t('retry'))}
            onPress={() => retry(intent.id)}
          />
          {item.canDiscard && (
            <Button
              compact
              variant="dangerText"
              icon="trash-outline"
              label={t('discard.action')}
              aria-label={named(t('discard.action'))}
              onPress={() => discard(item)}
            />
          )}
        </Wrap>
      )}
    </LedgerRow>
  );
});
