import { Banner } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import { useAppCopy } from '@/platform/appCopy';
import { useStorageIsEvictable } from '@/platform/storageAccess';
import { NewBuildBanner } from './NewBuildBanner';

const t = wordsOf('startup');

/** What only a browser has to tell. Eviction is mentioned while it could cost the user work. */
export function BrowserBanners() {
  const copy = useAppCopy();
  const isEvictable = useStorageIsEvictable();
  const { waiting } = useQueueCounts();
  const isCutOff = useSyncStatus(({ offline, failure }) => offline || failure !== null);
  const warning = (about: 'evictable' | 'notKept') => (
    <Banner tone="warning" title={t(`${about}.title`)} message={t(`${about}.message`)} />
  );
  return (
    <>
      <NewBuildBanner />
      {copy === 'notKept' && warning('notKept')}
      {isEvictable && isCutOff && waiting > 0 && warning('evictable')}
    </>
  );
}
