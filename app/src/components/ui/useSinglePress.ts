import { useRef, useState } from 'react';

/** Drops further presses for as long as the promise of the first is open. */
export function useSinglePress(onPress: () => unknown) {
  // State alone would let through two taps that land before the next render.
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  function press() {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    void result.finally(() => {
      running.current = false;
      setPending(false);
    });
  }

  return { press, pending };
}
