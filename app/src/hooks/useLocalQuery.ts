import type { Query } from '@field-service/sync';
import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { catchUp, type Watch } from '@/api/queryClient';
import { useSession } from '@/context/SessionProvider';

interface Options extends Watch {
  /** Goes on showing the last key's result while a new key is read, as a search should. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/**
 * Reads the device's database, and again after each commit that it watches. Undefined until the
 * first result. A failed read goes to the screen's error boundary. A screen that is behind another
 * reads nothing until it is in front again.
 */
export function useLocalQuery<Result>(
  queryKey: QueryKey,
  query: Query<Result>,
  { keepPrevious, enabled = true, ...watch }: Options,
): Result | undefined {
  const session = useSession();
  const client = useQueryClient();
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('focus', () => catchUp(client)), [client, screen]);
  return useQuery({
    queryKey,
    queryFn: () => session.read(query),
    meta: watch,
    enabled: () => enabled && (screen?.isFocused() ?? true),
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // Unmounting would lose whatever is being typed, so a screen that has data keeps it.
    throwOnError: (_error, { state }) => state.data === undefined,
  }).data;
}
