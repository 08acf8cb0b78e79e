import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useHasDownloaded } from '@/hooks/useSyncStatus';

interface Props {
  title: string;
  hint: string;
}

/** A search that found nothing. Until the first download ends, the words may not be at fault. */
export function NoMatch({ title, hint }: Props) {
  const { t } = useTranslation('sync', { keyPrefix: 'noMatchYet' });
  return useHasDownloaded() ? (
    <EmptyState icon="search" title={title} hint={hint} />
  ) : (
    <EmptyState icon="cloud-download-outline" title={t('title')} hint={t('hint')} />
  );
}
