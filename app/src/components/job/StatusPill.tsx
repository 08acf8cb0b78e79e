import { JOB_STATUSES, type JobStatus } from '@field-service/domain';
import { Pill } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('common');

export function StatusPill({ status }: { status: JobStatus }) {
  const tone = JOB_STATUSES.includes(status) ? status : 'neutral';
  return <Pill tone={tone} label={t(`status.${status}`)} />;
}
