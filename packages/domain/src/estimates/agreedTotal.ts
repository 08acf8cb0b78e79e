import { oldestFirst } from '../records/order';
import type { EstimateAnswer, Job, Signature } from '../records/tables';
import { standingSignature } from '../signing/standing';

interface Agreements {
  job: Job;
  estimateAnswers: readonly EstimateAnswer[];
  signatures: readonly Signature[];
}

/**
 * The job's total under the estimate that was last accepted. Null when there is none, or when the
 * customer has signed the work off since: then that signature is the measure.
 */
export function agreedTotal({ job, estimateAnswers, signatures }: Agreements): number | null {
  const latest = estimateAnswers
    .filter(({ outcome }) => outcome === 'accepted')
    .sort(oldestFirst)
    .pop();
  if (!latest) return null;
  const signedAt = standingSignature(job, signatures)?.signedAt ?? '';
  return signedAt > latest.createdAt ? null : latest.statement.total;
}
