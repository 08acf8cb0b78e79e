import type { Job, JobType } from '@field-service/domain';
import { Tag, type IconName } from '@/components/ui';
import { jobTitle } from '@/utils/jobTitle';

const ICONS: Record<JobType, IconName> = {
  delivery: 'cube-outline',
  fieldCall: 'home-outline',
  serviceJob: 'construct-outline',
};

export function JobTag({ job }: { job: Pick<Job, 'type' | 'number'> }) {
  return <Tag icon={ICONS[job.type]} label={jobTitle(job)} />;
}
