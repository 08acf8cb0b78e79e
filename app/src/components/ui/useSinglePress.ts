import { useRef, useState } from 'react';

/** Most work is done by then. A spinner for less would only flash, and delay the answer. */
const PATIENCE_MS = 200;

/** Drops further presses for as long as the promise of the first is open. */
export function useSinglePress(onPress: () => unknown) {
  const running = useRef(false);
  const [isSlow, setSlow] = useState(false);

  function press() {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    void result.finally(() => {
      clearTimeout(timer);
      running.current = false;
      setSlow(false);
    });
  }

  return { press, isSlow };
}
