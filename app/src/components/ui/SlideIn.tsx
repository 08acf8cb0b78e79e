import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

const SLIDE_MS = 160;

/** Settles into place from `from` dp below, or above if negative. Usable from its first frame. */
export function SlideIn({ from, style, ...rest }: ViewProps & { from: number }) {
  const [translateY] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const motion = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [translateY]);
  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
