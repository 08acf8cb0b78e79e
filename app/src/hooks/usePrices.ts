import { unchargedHours, visitsOf, type LineKind } from '@field-service/domain';
import { lineChoices, priceGuide, type JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { useSession } from '@/context/SessionProvider';
import { useHistory } from './useHistory';
import { useLocalQuery } from './useLocalQuery';

export function useLineChoices(kind: LineKind, typed: string) {
  // Not read again on a download: rows must not move under a thumb that is about to tap one.
  return useLocalQuery(['lineChoices', kind, typed], lineChoices(kind, typed), {
    keepPrevious: true,
  });
}

export function usePriceGuide() {
  return useLocalQuery(['priceGuide'], priceGuide, { topics: ['catalogue'] });
}

/** As of when it was first asked. Undefined until the history has been read. */
export function useUnchargedHours({ job, chargeLines }: JobDetail): number | undefined {
  const session = useSession();
  const [nowMs] = useState(() => session.now());
  const moves = useHistory(job.id, { kinds: ['status'] });
  return (
    moves &&
    unchargedHours(
      visitsOf(job, [...moves].reverse(), [], new Date(nowMs).toISOString()),
      chargeLines,
      { minimumQuantity: null },
    )
  );
}
