import { useRef, useState } from 'react';
import { useTheme } from '@/theme';

/** Drops further presses for as long as the promise of the first is open. */
export function useSinglePress(onPress: () => unknown) {
  const { patience } = useTheme().motionMs;
  const running = useRef(false);
  const [isSlow, setSlow] = useState(false);

  function press() {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setSlow(true), patience);
    void result.finally(() => {
      clearTimeout(timer);
      running.current = false;
      setSlow(false);
    });
  }

  return { press, isSlow };
}
