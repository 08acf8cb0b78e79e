import type { JobStatus } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export function StatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Pill tone={status} label={t(`status.${status}`)} />;
}
