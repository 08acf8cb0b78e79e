import { useTranslation } from 'react-i18next';
import { Banner, Button, Text } from '@/components/ui';
import { useNotices } from '@/hooks/useNotices';
import { useNoticeWords } from '@/hooks/useNoticeWords';
import { useOpenJob } from '@/hooks/useOpenJob';

const MAX_SHOWN = 3;
const WORTH_OPENING = ['conflict', 'bill', 'added'];

interface Props {
  /** On a job's own screen: only that job's notices. */
  jobId?: string;
}

/** What others have done to the user's jobs. Each stays until it is dismissed or no longer true. */
export function Notices({ jobId }: Props) {
  const { t } = useTranslation('notices');
  const { notices, dismiss } = useNotices();
  const wordsOf = useNoticeWords();
  const openJob = useOpenJob();
  const open = notices.filter(
    (notice) => jobId === undefined || (notice.jobId === jobId && notice.kind !== 'added'),
  );
  return (
    <>
      {open.slice(0, MAX_SHOWN).map((notice) => {
        const { id, kind, jobNumber, customerName, jobId: about } = notice;
        const title = t(kind, { jobNumber });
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
            tone={kind === 'added' ? 'info' : 'warning'}
            icon="notifications"
            title={title}
            message={t('message', { customerName, what: wordsOf(notice) })}
            action={
              <>
                {WORTH_OPENING.includes(kind) && !jobId && button(t('open'), () => openJob(about))}
                {button(t('dismiss'), () => dismiss(id))}
              </>
            }
          />
        );
      })}
      {open.length > MAX_SHOWN && (
        <Text variant="caption" color="muted" align="center">
          {t('more', { count: open.length - MAX_SHOWN })}
        </Text>
      )}
    </>
  );
}
