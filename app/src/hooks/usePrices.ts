import type { LineKind } from '@field-service/domain';
import { lineChoices } from '@field-service/sync';
import { useLocalQuery } from './useLocalQuery';

export function useLineChoices(kind: LineKind, typed: string) {
  // Not read again on a download: rows must not move under a thumb that is about to tap one.
  return useLocalQuery(['lineChoices', kind, typed], lineChoices(kind, typed), {
    keepPrevious: true,
  });
}
