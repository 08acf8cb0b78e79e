import type { QueueItem } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { ExpiredBanner } from '@/components/signIn/ExpiredBanner';
import { QueueRow } from '@/components/sync/QueueRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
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

type Section = 'attention' | 'waiting' | 'sent';
type Entry = QueueItem | Section;

const section = (name: Section, items: QueueItem[]): Entry[] =>
  items.length > 0 ? [name, ...items] : [];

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

  const { counts, unsent, sent } = queue;
  const sizes = { attention: counts.needAttention, waiting: counts.waiting - counts.needAttention };
  const entries = [
    ...section(
      'attention',
      unsent.filter((item) => item.needsAttention),
    ),
    ...section(
      'waiting',
      unsent.filter((item) => !item.needsAttention),
    ),
    ...section('sent', unsent.length === counts.waiting ? sent : []),
  ];

  function renderEntry(entry: Entry) {
    if (typeof entry !== 'string') return <QueueRow item={entry} />;
    const title = t(`queue.section.${entry}`);
    if (entry === 'sent') return <ListHeading title={title} />;
    return (
      <ListHeading
        title={title}
        aside={String(sizes[entry])}
        hint={t(`queue.sectionHint.${entry}`)}
      />
    );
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
        data={entries}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.intent.id)}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={readMore}
        onRefresh={syncNow}
        refreshing={syncing}
        above={
          <>
            <ExpiredBanner />
            <SyncBanner />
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
