import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';

/** Settles into place from `from` dp below, or above if negative. Usable from its first frame. */
export function SlideIn({ from, style, ...rest }: ViewProps & { from: number }) {
  const duration = useTheme().motionMs.slide;
  const [translateY] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const motion = Animated.timing(translateY, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    motion.start();
    return () => motion.stop();
  }, [translateY, duration]);
  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
