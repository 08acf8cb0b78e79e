import { people, type People } from '@field-service/sync';
import { createContext, useContext, type ReactNode } from 'react';
import { useLocalQuery } from '@/hooks/useLocalQuery';

const Account = createContext<People | null>(null);

interface Props {
  /** Shown until the account has been read. */
  fallback: ReactNode;
  children: ReactNode;
}

export function AccountProvider({ fallback, children }: Props) {
  const account = useLocalQuery(['people'], people, { topics: ['people'] });
  return account ? <Account value={account}>{children}</Account> : fallback;
}

/** The signed-in user, their company and their colleagues. */
export function useAccount(): People {
  const account = useContext(Account);
  if (!account) throw new Error('useAccount needs a signed-in user');
  return account;
}
