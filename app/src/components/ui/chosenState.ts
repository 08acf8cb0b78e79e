import { Platform } from 'react-native';

/** A chosen button is "pressed" in ARIA, a state that phones do not have: there it is "selected". */
export function chosenState(chosen: boolean | undefined) {
  return Platform.OS === 'web' ? { 'aria-pressed': chosen } : { 'aria-selected': chosen };
}
