import { cachedPositions } from '@field-service/sync';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

const REFRESH_EVERY_MS = 30_000;

/** The positions kept on the device, refreshed from the office while the screen is in front. */
export function usePositions() {
  const session = useSession();
  const cached = useLocalQuery(['positions'], cachedPositions, { topics: ['positions'] });
  const { isError, refetch } = useQuery({
    queryKey: ['refreshPositions'],
    queryFn: () => session.refreshPositions().then(() => true),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_EVERY_MS,
  });
  return { cached, outOfReach: isError, refresh: () => void refetch() };
}
