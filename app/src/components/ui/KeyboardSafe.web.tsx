import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { KeyboardSafeProps } from './KeyboardSafe';

function subscribe(onChange: () => void) {
  window.visualViewport?.addEventListener('resize', onChange);
  window.visualViewport?.addEventListener('scroll', onChange);
  return () => {
    window.visualViewport?.removeEventListener('resize', onChange);
    window.visualViewport?.removeEventListener('scroll', onChange);
  };
}

/** A phone's browser lays its keyboard over the page, and shrinks only the visual viewport. */
function coveredHeight(): number {
  const viewport = window.visualViewport;
  if (!viewport) return 0;
  // Multiplying by the scale keeps a pinch zoom from being taken for a keyboard.
  const visibleBottom = viewport.offsetTop + viewport.height * viewport.scale;
  return Math.max(0, Math.floor(window.innerHeight - visibleBottom));
}

export function KeyboardSafe({ style, children }: KeyboardSafeProps) {
  const covered = useSyncExternalStore(subscribe, coveredHeight);
  // Some browsers shrink the whole page instead, so this follows the height and not the cover.
  const visible = useSyncExternalStore(subscribe, () => window.visualViewport?.height);
  useEffect(() => {
    const focused = document.activeElement;
    if (focused?.matches('input, textarea')) focused.scrollIntoView({ block: 'nearest' });
  }, [visible]);
  return <View style={[style, { paddingBottom: covered }]}>{children}</View>;
}
