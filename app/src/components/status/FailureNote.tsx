import type { Job } from '@field-service/domain';
import { jobHistory } from '@field-service/sync';
import { Banner } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { wordsOf } from '@/i18n';
import { authorName } from '@/utils/wordEntry';

const t = wordsOf(['fieldwork', 'job']);

/** Why a job failed. Once it is reopened, whoever makes the next attempt needs that too. */
export function FailureNote({ job: { id: jobId, status } }: { job: Job }) {
  const { colleagues } = useAccount();
  const { formatMoment } = useDates();
  const moves = useLocalQuery(['statusMoves', jobId], jobHistory(jobId, { kinds: ['status'] }), {
    jobId,
  });
  const failure = moves?.find(({ kind, detail }) => kind === 'status' && detail.to === 'failed');
  if (failure?.kind !== 'status' || failure.detail.reason === null) return null;
  const isCurrent = status === 'failed';
  return (
    <Banner
      testID="failure-reason"
      tone={isCurrent ? 'warning' : 'neutral'}
      title={t(isCurrent ? 'status.failedBecause' : 'status.failedLastTime', {
        reason: failure.detail.reason,
      })}
      message={t('job:byAt', {
        author: authorName(failure.authorId, colleagues),
        time: formatMoment(failure.createdAt),
      })}
    />
  );
}
