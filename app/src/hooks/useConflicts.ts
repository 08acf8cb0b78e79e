import { useAccount } from '@/context/AccountProvider';
import { wordEntry } from '@/utils/wordEntry';
import { useHistory } from './useHistory';

/** The words of a job's conflicts, by the id of the row to show each on. A row's latest wins. */
export function useConflicts(jobId: string): Record<string, string> {
  const { company, colleagues } = useAccount();
  const entries = useHistory(jobId, { kinds: ['conflict'] }) ?? [];
  const worded = entries.map(
    (entry) =>
      [entry.subjectId ?? '', wordEntry(entry, company.currency, colleagues).body ?? ''] as const,
  );
  return Object.fromEntries(worded.reverse());
}
