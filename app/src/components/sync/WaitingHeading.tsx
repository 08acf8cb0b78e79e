import { ListHeading } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';

const t = wordsOf('sync', 'queue');

/** Says once, for all that is waiting, when it will go. */
export function WaitingHeading({ count }: { count: number }) {
  const { formatWhen } = useDates();
  const needsSignIn = useSyncStatus((status) => status.needsSignIn);
  const retryAtMs = useSyncStatus((status) => status.retryAtMs);

  function when(): string {
    if (needsSignIn) return t('next.signIn');
    return retryAtMs === null ? t('next.soon') : t('next.at', { time: formatWhen(retryAtMs) });
  }
  return <ListHeading title={t('section.waiting')} aside={String(count)} hint={when()} />;
}
