import type { GestureResponderEvent } from 'react-native';
import { tapOf, type Tap } from './tapOf';

/** A double tap is quicker than this, and nobody reads a changed screen and aims again so soon. */
const DOUBLE_TAP_MS = 350;
/** Half a control's least size, so that a quick tap on a neighbouring control still counts. */
const SAME_PLACE_DP = 24;

let lastTaken: Tap | null = null;

function isSecondOf(first: Tap, tap: Tap): boolean {
  const isSoon = tap.atMs - first.atMs < DOUBLE_TAP_MS;
  const isNear = Math.hypot(tap.x - first.x, tap.y - first.y) < SAME_PLACE_DP;
  return isSoon && isNear && !tap.isKnownSingle;
}

/**
 * Drops the second tap of a double tap, on whichever control has by then come under the finger.
 * A control that `repeats`, such as a stepper's plus, takes a second tap if it took the first.
 */
export function withoutSecondTap(
  onPress: (event: GestureResponderEvent) => unknown,
  { repeats = false } = {},
) {
  return (event: GestureResponderEvent) => {
    // A press by keyboard or screen reader has no place, and is always meant.
    const tap = event?.nativeEvent.pageX ? tapOf(event) : null;
    const isRepeat = repeats && tap?.control === lastTaken?.control;
    if (tap && lastTaken && isSecondOf(lastTaken, tap) && !isRepeat) return;
    lastTaken = tap;
    onPress(event);
  };
}
