import { formatMoney } from '@field-service/domain';
import { useCallback } from 'react';
import { useAccount } from '@/context/AccountProvider';

/** Formats minor units in the company's currency. */
export function useMoney(): (minor: number) => string {
  const { currency } = useAccount().company;
  return useCallback((minor) => formatMoney(minor, currency), [currency]);
}
