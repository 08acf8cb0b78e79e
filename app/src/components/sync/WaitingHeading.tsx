import { useTranslation } from 'react-i18next';
import { ListHeading } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Says once, for all that is waiting, when it will go. */
export function WaitingHeading({ count }: { count: number }) {
  const { t } = useTranslation('sync', { keyPrefix: 'queue' });
  const { formatWhen } = useDates();
  const needsSignIn = useSyncStatus((status) => status.needsSignIn);
  const retryAtMs = useSyncStatus((status) => status.retryAtMs);

  function when(): string {
    if (needsSignIn) return t('next.signIn');
    return retryAtMs === null ? t('next.soon') : t('next.at', { time: formatWhen(retryAtMs) });
  }
  return <ListHeading title={t('section.waiting')} aside={String(count)} hint={when()} />;
}
