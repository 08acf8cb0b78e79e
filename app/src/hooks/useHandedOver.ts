import type { Job } from '@field-service/domain';
import { StackActions } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * For a screen that a customer holds. However it is left, it lands on the job's Details, and never
 * on the Charges tab that it was opened from, where the costs and the margin are.
 */
export function useHandedOver(job: Job, hasInput = false): () => void {
  const route = job.type === 'delivery' ? 'Delivery' : 'ServiceJob';
  return useLeaveGuard(hasInput, StackActions.popTo(route, { jobId: job.id, screen: 'Details' }));
}
