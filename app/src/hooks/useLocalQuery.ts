import type { Query } from '@field-service/sync';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Watch } from '@/api/queryClient';
import { useSession } from '@/context/SessionProvider';

interface Options extends Watch {
  /** Goes on showing the last key's result while a new key is read, as a search should. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/**
 * Reads the device's database, and again after each commit that it watches. Undefined until the
 * first result. A failed read goes to the screen's error boundary.
 */
export function useLocalQuery<Result>(
  queryKey: QueryKey,
  query: Query<Result>,
  { keepPrevious, enabled, ...watch }: Options,
): Result | undefined {
  const session = useSession();
  return useQuery({
    queryKey,
    queryFn: () => session.read(query),
    meta: watch,
    enabled,
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // Unmounting would lose whatever is being typed, so a screen that has data keeps it.
    throwOnError: (_error, { state }) => state.data === undefined,
  }).data;
}
