import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** The tab behind is unmounted, so that it does not read its records again after every commit. */
export function WhileChosen({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key) ? children : null;
}
