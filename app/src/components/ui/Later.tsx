import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of sight: it is built, and changed, just after the frame that answers a tap. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
