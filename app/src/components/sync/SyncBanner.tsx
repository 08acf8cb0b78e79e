import { Banner, Button, ProgressBar } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useQueueCounts } from '@/hooks/useQueue';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import { describeProblem } from '@/utils/describeProblem';

const t = wordsOf('sync');

/** Where the device stands with the office. A sync that finds nothing new changes only its time. */
export function SyncBanner() {
  const { formatWhen } = useDates();
  const { offline, failure, lastSyncAt, progress } = useSyncStatus((status) => status);
  const { waiting, needAttention, outdated } = useQueueCounts();
  const { syncNow, syncing } = useSyncNow();

  const lastSync = lastSyncAt
    ? t('banner.lastSync', { time: formatWhen(lastSyncAt) })
    : t('banner.notDownloaded');
  const shared = {
    testID: 'sync-banner',
    action: (
      <Button
        compact
        variant="text"
        icon="sync"
        label={t('syncNow')}
        busy={syncing}
        onPress={syncNow}
      />
    ),
  };

  if (offline) {
    const title = t('banner.offline', { count: waiting });
    return (
      <Banner {...shared} tone="warning" icon="cloud-offline" title={title} message={lastSync} />
    );
  }
  if (failure) {
    const message =
      failure.kind === 'signIn' ? lastSync : describeProblem(failure.kind, failure.message);
    return (
      <Banner
        {...shared}
        tone="warning"
        title={t('banner.waiting', { count: waiting })}
        message={message}
      />
    );
  }
  if (!lastSyncAt || progress) {
    const title = t('banner.downloading');
    return (
      <Banner testID={shared.testID} tone="info" icon="cloud-download" title={title}>
        <ProgressBar
          label={title}
          fraction={progress ? progress.done / Math.max(1, progress.total) : 0}
        />
      </Banner>
    );
  }
  if (outdated > 0) {
    const message = t('banner.outdatedHint', { count: outdated });
    return <Banner {...shared} tone="warning" title={t('banner.outdated')} message={message} />;
  }
  if (waiting > needAttention) {
    const title = t('banner.waiting', { count: waiting - needAttention });
    return <Banner {...shared} tone="info" icon="cloud-upload" title={title} />;
  }
  return <Banner {...shared} tone="neutral" icon="cloud-done-outline" title={lastSync} />;
}
