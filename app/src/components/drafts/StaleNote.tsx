import type { ComponentProps } from 'react';
import { useHistory } from '@/hooks/useHistory';
import { StaleCorrection } from './StaleCorrection';

type Props = Omit<ComponentProps<typeof StaleCorrection>, 'rows'> & { jobId: string };

export function StaleNote({ jobId, ...correction }: Props) {
  return <StaleCorrection {...correction} rows={useHistory(jobId, { kinds: ['note'] }) ?? []} />;
}
