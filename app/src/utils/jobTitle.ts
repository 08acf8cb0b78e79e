import type { Job } from '@field-service/domain';
import { i18n } from '@/i18n';

/** "Service job 1042". */
export function jobTitle({ type, number }: Pick<Job, 'type' | 'number'>): string {
  return i18n.t('jobTitle', { type: i18n.t(`jobType.${type}`), number });
}
