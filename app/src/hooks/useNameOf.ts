import { useAccount } from '@/context/AccountProvider';

/** The office's lists name people by username. */
export function useNameOf() {
  const { colleagues } = useAccount();
  const names = new Map(Object.values(colleagues).map((user) => [user.username, user.displayName]));
  return (username: string) => names.get(username) ?? username;
}
