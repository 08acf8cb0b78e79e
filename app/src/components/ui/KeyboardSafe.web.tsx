import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { KeyboardSafeProps } from './KeyboardSafe';

/** Kept between events, because measuring makes the browser lay out the whole page. */
let room = { visible: 0, covered: 0 };

/** A phone's browser lays its keyboard over the page, and shrinks only the visual viewport. */
function measure(this: VisualViewport) {
  // Multiplying by the scale keeps a pinch zoom from being taken for a keyboard.
  const visibleBottom = this.offsetTop + this.height * this.scale;
  const covered = Math.max(0, Math.floor(window.innerHeight - visibleBottom));
  room = { visible: this.height, covered };
}

const EVENTS = ['resize', 'scroll'];
for (const name of EVENTS) window.visualViewport?.addEventListener(name, measure);

function subscribe(onChange: () => void) {
  for (const name of EVENTS) window.visualViewport?.addEventListener(name, onChange);
  return () => EVENTS.forEach((name) => window.visualViewport?.removeEventListener(name, onChange));
}

export function KeyboardSafe({ style, children }: KeyboardSafeProps) {
  const { visible, covered } = useSyncExternalStore(subscribe, () => room);
  // Some browsers shrink the whole page instead, so this follows the height and not the cover.
  useEffect(() => {
    const focused = document.activeElement;
    if (focused?.matches('input, textarea')) focused.scrollIntoView({ block: 'nearest' });
  }, [visible]);
  return <View style={[style, { paddingBottom: covered }]}>{children}</View>;
}
