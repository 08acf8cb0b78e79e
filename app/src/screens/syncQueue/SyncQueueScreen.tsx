import { useTranslation } from 'react-i18next';
import { RescueActions } from '@/components/phones/RescueActions';
import { ExpiredBanner } from '@/components/signIn/ExpiredBanner';
import { LateDiscards } from '@/components/sync/LateDiscards';
import { QueueJobHeading } from '@/components/sync/QueueJobHeading';
import { QueueRow } from '@/components/sync/QueueRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { WaitingHeading } from '@/components/sync/WaitingHeading';
import {
  Button,
  EmptyState,
  Header,
  ListHeading,
  Loading,
  PageList,
  Screen,
} from '@/components/ui';
import { useQueue } from '@/hooks/useQueue';
import { useQueueRemedies } from '@/hooks/useQueueRemedies';
import { useSyncNow } from '@/hooks/useSyncNow';
import { queueEntries, type QueueEntry } from './queueEntries';

export function SyncQueueScreen() {
  const { t } = useTranslation('sync');
  const { queue, readMore } = useQueue();
  const { retry } = useQueueRemedies();
  const { syncNow, syncing } = useSyncNow();
  const header = <Header leading="menu" title={t('title')} />;
  if (!queue) {
    return (
      <Screen header={header}>
        <Loading />
      </Screen>
    );
  }

  const { counts } = queue;
  function renderEntry(entry: QueueEntry) {
    switch (entry.kind) {
      case 'item':
        return <QueueRow item={entry.item} grouped={entry.grouped} />;
      case 'job':
        return <QueueJobHeading first={entry.first} count={entry.count} />;
      case 'waiting':
        return <WaitingHeading count={counts.waiting - counts.needAttention} />;
      case 'sent':
        return <ListHeading title={t('queue.section.sent')} />;
      case 'attention':
        return (
          <ListHeading
            title={t('queue.section.attention')}
            aside={String(counts.needAttention)}
            hint={t('queue.attentionHint')}
          />
        );
    }
  }

  return (
    <Screen
      layout="fill"
      header={header}
      footer={
        counts.waiting > 0 && (
          <Button pill icon="refresh" label={t('retryAll')} onPress={() => retry(null)} />
        )
      }
    >
      <PageList
        data={queueEntries(queue)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={readMore}
        onRefresh={syncNow}
        refreshing={syncing}
        above={
          <>
            <ExpiredBanner />
            <SyncBanner />
            <RescueActions hasUnsent={counts.waiting > 0} />
            <LateDiscards />
            {counts.waiting === 0 && (
              <EmptyState
                tone="completed"
                icon="checkmark-done"
                title={t('queue.allSent')}
                hint={t('queue.allSentHint')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
