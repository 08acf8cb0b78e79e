import type { Notice } from '@field-service/sync';
import { Banner, Box, Button, Text } from '@/components/ui';
import { useNotices } from '@/hooks/useNotices';
import { useNoticeWords } from '@/hooks/useNoticeWords';
import { useOpenJob } from '@/hooks/useOpenJob';
import { wordsOf } from '@/i18n';

const t = wordsOf('notices');

const MAX_SHOWN = 3;
const WORTH_OPENING = ['conflict', 'bill'];

interface Props {
  /** On a job's own screen: only that job's notices. */
  jobId?: string;
}

type Group = [Notice, ...Notice[]];

/** An office that plans a day adds many jobs at once, so those are one notice, after the rest. */
function toGroups(notices: readonly Notice[], jobId: string | undefined): Group[] {
  const others = notices.filter(({ kind }) => kind !== 'added').map((notice): Group => [notice]);
  if (jobId) return others.filter(([notice]) => notice.jobId === jobId);
  const [added, ...moreAdded] = notices.filter(({ kind }) => kind === 'added');
  return added ? [...others, [added, ...moreAdded]] : others;
}

/** What others have done to the user's jobs. Each stays until it is dismissed or no longer true. */
export function Notices({ jobId }: Props) {
  const { notices, dismiss } = useNotices();
  const wordsOf = useNoticeWords();
  const openJob = useOpenJob();
  const groups = toGroups(notices, jobId);
  return (
    <>
      {groups.slice(0, MAX_SHOWN).map((group) => {
        const [{ id, kind, jobId: about }] = group;
        const { title, message } = wordsOf(...group);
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
            message={message}
            action={
              <Box>
                {WORTH_OPENING.includes(kind) && !jobId && button(t('open'), () => openJob(about))}
                {button(t('dismiss'), () => Promise.all(group.map((each) => dismiss(each.id))))}
              </Box>
            }
          />
        );
      })}
      {groups.length > MAX_SHOWN && (
        <Text variant="caption" color="muted" align="center">
          {t('more', { count: groups.length - MAX_SHOWN })}
        </Text>
      )}
    </>
  );
}
