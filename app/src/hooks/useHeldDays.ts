import { HISTORY_DAYS } from '@field-service/domain';
import { addDays } from '@/utils/dates';
import { useSyncStatus } from './useSyncStatus';

/** The days whose jobs the last download brought. Null until one has. */
export function useHeldDays(): { first: string; last: string } | null {
  const range = useSyncStatus(({ heldRange }) => heldRange);
  return (
    range && { first: addDays(range.from, -HISTORY_DAYS), last: addDays(range.from, range.days) }
  );
}
