import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Whether this tab is the one in front, even while another screen covers them all. */
export function useIsChosen(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}

/** Drops a tab that is behind another, so that it is not drawn again as the chosen day changes. */
export function WhileChosen({ children }: { children: ReactNode }) {
  return useIsChosen() ? children : null;
}
