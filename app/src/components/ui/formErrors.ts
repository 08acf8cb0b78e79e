import { createContext, useEffect, useState } from 'react';
import type { View } from 'react-native';

/** The errors that are showing inside a `FormScroll`. */
export const ShownErrors = createContext<Set<Pick<View, 'measureLayout'>> | null>(null);

function signal() {
  const listeners = new Set<() => void>();
  return {
    send: () => listeners.forEach((listener) => listener()),
    listen(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A form's main button was pressed, and the errors that it found have been drawn. */
export const submitted = signal();

/** Something was typed, or a control was pressed. */
export const userActed = signal();

/** State for why a try has failed. That was about the form as it then was, so any edit clears it. */
export function useFailedTry<Failure>() {
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => (failure ? userActed.listen(() => setFailure(null)) : undefined), [failure]);
  return [failure, setFailure] as const;
}
