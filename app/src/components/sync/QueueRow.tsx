import type { QueueItem, SyncStatus } from '@field-service/sync';
import { memo } from 'react';
import { LedgerRow, ProgressBar, Tag, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useOpenJob } from '@/hooks/useOpenJob';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import type { Tone } from '@/theme';
import { describeChange } from '@/utils/describeChange';
import { QueueRowRemedies } from './QueueRowRemedies';

const t = wordsOf('sync');

const TONES = {
  queued: 'pending',
  outdated: 'pending',
  held: 'pending',
  discarding: 'neutral',
  sending: 'info',
  uploading: 'info',
  failed: 'error',
  resolved: 'info',
  done: 'success',
  conflict: 'warning',
} satisfies Record<string, Tone>;
type RowState = keyof typeof TONES;

/** The states whose tag does not say enough. */
const isExplained = (state: RowState) =>
  state === 'conflict' || state === 'discarding' || state === 'held';

function stateOf(item: QueueItem, { sendingIds, uploadingIds }: SyncStatus): RowState {
  if (item.state === 'done') return item.outcome === 'conflict' ? 'conflict' : 'done';
  if (item.isDiscarding) return 'discarding';
  if (item.stage === 'file' && uploadingIds.has(item.intent.entityId)) return 'uploading';
  if (sendingIds.has(item.intent.id)) return 'sending';
  if (item.needsAttention) return item.isResolved ? 'resolved' : 'failed';
  if (item.error?.code === 'not_understood') return 'outdated';
  return item.error?.code === 'held' ? 'held' : 'queued';
}

interface Props {
  item: QueueItem;
  /** It stands under its job's heading, so it need not name the job. */
  grouped: boolean;
}

export const QueueRow = memo(function QueueRow({ item, grouped }: Props) {
  const { formatWhen } = useDates();
  const { currency } = useAccount().company;
  const state = useSyncStatus((status) => stateOf(item, status));
  const openJob = useOpenJob();

  const { icon, what, title, words } = describeChange(item, currency);
  const { jobId, sentFraction, needsAttention } = item;
  const hasProgress = state === 'uploading' || (state === 'queued' && sentFraction > 0);
  const facts = [
    !grouped && item.customerName,
    formatWhen(item.at),
    hasProgress && t('queue.percentSent', { percent: Math.floor(sentFraction * 100) }),
  ];
  return (
    <LedgerRow
      testID="queue-row"
      icon={icon}
      tone={TONES[state]}
      title={grouped ? what : title}
      excerpt={words}
      subtitle={facts.filter(Boolean).join(' · ')}
      badge={<Tag tone={TONES[state]} label={t(`queue.state.${state}`)} />}
      onPress={jobId ? () => openJob(jobId) : undefined}
    >
      {isExplained(state) ? (
        <Text variant="caption" color="mutedStrong">
          {t(`queue.explained.${state}`)}
        </Text>
      ) : null}
      {hasProgress && (
        <ProgressBar
          label={t('named', { action: t('queue.state.uploading'), title })}
          fraction={sentFraction}
        />
      )}
      {needsAttention && <QueueRowRemedies item={item} title={title} />}
    </LedgerRow>
  );
});
