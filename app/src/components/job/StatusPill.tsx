import { JOB_STATUSES, type JobStatus } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export function StatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  const tone = JOB_STATUSES.includes(status) ? status : 'neutral';
  return <Pill tone={tone} label={t(`status.${status}`)} />;
}
