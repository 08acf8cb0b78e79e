import type { AttentionKind } from '../../records/choices';
import type { Job } from '../../records/tables';
import type { RowReader } from '../rowSet';
import type { JobRule } from '../rule';

/**
 * An attention item for a state of the job: raised as it begins or alters, and closed as it ends.
 * One that a dispatcher has resolved therefore stays resolved for as long as nothing moves.
 */
export function whileTrue(
  kind: AttentionKind,
  describe: (job: Job, rows: RowReader, currency: string) => string | null,
): JobRule['follow'] {
  return ({ job, rows, before, company: { currency }, onServer }) => {
    if (!onServer) return {};
    const text = describe(job, rows, currency);
    if (text === describe(before.get('jobs', job.id) ?? job, before, currency)) return {};
    return text === null ? { settled: [kind] } : { attention: [{ kind, jobId: job.id, text }] };
  };
}
