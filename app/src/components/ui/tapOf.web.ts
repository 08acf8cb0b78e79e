import type { GestureResponderEvent } from 'react-native';
import type { Tap } from './tapOf';

// Not every browser's click says what made it, or counts a finger's taps.
let isByMouse = true;
document.addEventListener('pointerdown', (event) => (isByMouse = event.pointerType === 'mouse'), {
  capture: true,
});

export function tapOf({ nativeEvent, currentTarget }: GestureResponderEvent): Tap {
  const { pageX, pageY, timeStamp, detail } = nativeEvent as unknown as MouseEvent;
  const isKnownSingle = isByMouse && detail < 2;
  return { x: pageX, y: pageY, atMs: timeStamp, control: currentTarget, isKnownSingle };
}
