import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useHeldDays } from '@/hooks/useHeldDays';
import { useHasDownloaded } from '@/hooks/useSyncStatus';

/** Says that there are no jobs only if the device has downloaded every one of these days. */
export function NoJobs({ span, days }: { span: 'day' | 'week'; days: readonly string[] }) {
  const { t } = useTranslation('calendar', { keyPrefix: 'empty' });
  const { formatDate } = useDates();
  const held = useHeldDays();
  const hasDownloaded = useHasDownloaded();
  const icon = 'cloud-download-outline';

  if (!hasDownloaded) return <EmptyState icon={icon} title={t('downloading')} />;
  if (held && days.some((day) => day > held.last)) {
    return (
      <EmptyState
        icon={icon}
        title={t('after', { date: formatDate(held.last) })}
        hint={t('afterHint')}
      />
    );
  }
  if (held && days.some((day) => day < held.first)) {
    return (
      <EmptyState
        icon={icon}
        title={t('before', { date: formatDate(held.first) })}
        hint={t('beforeHint')}
      />
    );
  }
  return <EmptyState icon="calendar-clear-outline" title={t(span)} hint={t('hint')} />;
}
