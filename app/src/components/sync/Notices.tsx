import { useTranslation } from 'react-i18next';
import { Banner, Button, Text } from '@/components/ui';
import { useNotices } from '@/hooks/useNotices';
import { useOpenJob } from '@/hooks/useOpenJob';

const MAX_SHOWN = 3;

interface Props {
  /** On a job's own screen: only that job's notices. */
  jobId?: string;
}

/** Reassignments, cancellations and conflicts. Each stays until the user has dismissed it. */
export function Notices({ jobId }: Props) {
  const { t } = useTranslation('sync');
  const { notices, dismiss } = useNotices();
  const openJob = useOpenJob();
  const open = notices.filter((notice) => jobId === undefined || notice.jobId === jobId);
  return (
    <>
      {open.slice(0, MAX_SHOWN).map(({ id, kind, jobNumber, customerName, jobId: about }) => {
        const title = t(`notice.${kind}.title`, { jobNumber });
        const button = (label: string, onPress: () => unknown) => (
          <Button
            compact
            variant="text"
            label={label}
            aria-label={t('named', { action: label, title })}
            onPress={onPress}
          />
        );
        return (
          <Banner
            key={id}
            tone="warning"
            icon="notifications"
            title={title}
            message={t(`notice.${kind}.message`, { customerName })}
            action={
              <>
                {kind === 'conflict' && !jobId && button(t('notice.open'), () => openJob(about))}
                {button(t('notice.dismiss'), () => dismiss(id))}
              </>
            }
          />
        );
      })}
      {open.length > MAX_SHOWN && (
        <Text variant="caption" color="muted" align="center">
          {t('notice.more', { count: open.length - MAX_SHOWN })}
        </Text>
      )}
    </>
  );
}
