import { EmptyState } from '@/components/ui';
import { useHasDownloaded } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';

const t = wordsOf('sync', 'noMatchYet');

interface Props {
  title: string;
  hint: string;
}

/** A search that found nothing. Until the first download ends, the words may not be at fault. */
export function NoMatch({ title, hint }: Props) {
  return useHasDownloaded() ? (
    <EmptyState icon="search" title={title} hint={hint} />
  ) : (
    <EmptyState icon="cloud-download-outline" title={t('title')} hint={t('hint')} />
  );
}
