import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';

/** The browser moves it. `Animated` would render it again in script for every frame. */
export function SlideIn({ from, ...rest }: ViewProps & { from: number }) {
  const duration = useTheme().motionMs.slide;
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    view.current?.animate(
      { transform: [`translateY(${from}px)`, 'none'] },
      { duration, easing: 'ease-out' },
    );
  }, [from, duration]);
  return <View {...rest} ref={view} />;
}
