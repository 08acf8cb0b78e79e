import type { Session } from '@field-service/sync';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { createQueryClient, rereadOnChange } from '@/api/queryClient';

const Current = createContext<Session | null>(null);

interface Props {
  session: Session;
  children: ReactNode;
}

/** Give it a key per account: each has a cache of its own, so no user sees another's records. */
export function SessionProvider({ session, children }: Props) {
  const [client] = useState(createQueryClient);
  // A layout effect, so that no commit falls between the children's first reads and this.
  useLayoutEffect(() => session.onData(rereadOnChange(client)), [session, client]);
  return (
    <Current value={session}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </Current>
  );
}

/** For hooks. Screens use the hooks that are built on it. */
export function useSession(): Session {
  const session = useContext(Current);
  if (!session) throw new Error('useSession needs a signed-in user');
  return session;
}
