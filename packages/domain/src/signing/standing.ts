import type { Job, Signature } from '../records/tables';

const inOrderOfSigning = (a: Signature, b: Signature) =>
  a.signedAt + a.id < b.signedAt + b.id ? -1 : 1;

/** It was given for an attempt that failed, and the job has been reopened since. */
const hasLapsed = ({ reopenedAt }: Pick<Job, 'reopenedAt'>, { signedAt }: Signature) =>
  reopenedAt !== null && signedAt <= reopenedAt;

/** The latest signature for the goods or the work, as against an estimate, on this attempt. */
export function standingSignature(
  job: Pick<Job, 'reopenedAt'>,
  signatures: readonly Signature[],
): Signature | undefined {
  return signatures
    .filter((each) => each.statement?.purpose !== 'estimate' && !hasLapsed(job, each))
    .sort(inOrderOfSigning)
    .pop();
}
