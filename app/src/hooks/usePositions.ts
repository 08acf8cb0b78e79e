import { cachedPositions } from '@field-service/sync';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

const ON_SCREEN_EVERY_MS = 30_000;
const OFF_SCREEN_EVERY_MS = 120_000;

function useRefresh(enabled: boolean, refetchInterval: number) {
  const session = useSession();
  return useQuery({
    queryKey: ['refreshPositions'],
    queryFn: () => session.refreshPositions().then(() => true),
    enabled,
    refetchInterval,
  });
}

/** A dispatcher who loses the connection then has positions, without having opened the screen. */
export function useKeepPositions(): void {
  useRefresh(useAccount().user.role === 'dispatcher', OFF_SCREEN_EVERY_MS);
}

/** The positions kept on the device, refreshed more often while the screen is in front. */
export function usePositions() {
  const cached = useLocalQuery(['positions'], cachedPositions, { topics: ['positions'] });
  const { isError, refetch } = useRefresh(useIsFocused(), ON_SCREEN_EVERY_MS);
  return { cached, outOfReach: isError, refresh: () => void refetch() };
}
