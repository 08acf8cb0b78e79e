import type { GestureResponderEvent } from 'react-native';

export interface Tap {
  x: number;
  y: number;
  /** When the finger lifted, however long the script took to hear of it. */
  atMs: number;
  control: unknown;
  /** The system counts a mouse's clicks, so it knows when one is not part of a double click. */
  isKnownSingle: boolean;
}

export function tapOf({ nativeEvent, currentTarget }: GestureResponderEvent): Tap {
  const { pageX, pageY, timestamp } = nativeEvent;
  return { x: pageX, y: pageY, atMs: timestamp, control: currentTarget, isKnownSingle: false };
}
