import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from '@/theme';
import type { BoxProps } from './primitives';

export interface PosedProps extends BoxProps {
  translateY: number;
  scale: number;
}

function useEased(toValue: number): Animated.Value {
  const duration = useTheme().motionMs.rise;
  const [value] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    const motion = Animated.timing(value, { toValue, duration, useNativeDriver: true });
    motion.start();
    return () => motion.stop();
  }, [value, toValue, duration]);
  return value;
}

/** Glides to each new place and size. */
export function Posed({ translateY, scale, style, ...rest }: PosedProps) {
  const transform = [{ translateY: useEased(translateY) }, { scale: useEased(scale) }];
  return <Animated.View {...rest} style={[style, { transform }]} />;
}
