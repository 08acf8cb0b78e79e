import { useEffect, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { createStyles, useTheme, type ColorName } from '@/theme';
import { Text } from './Text';

const RISE_MS = 120;

interface Props {
  label: string;
  raised: boolean;
  color: ColorName;
}

/** Rests inside an empty field, and rises onto its border. The input itself carries the name. */
export function FieldLabel({ label, raised, color }: Props) {
  const { size, type, tightFontScale } = useTheme();
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, tightFontScale);
  const [rise] = useState(() => new Animated.Value(raised ? 1 : 0));

  useEffect(() => {
    const motion = Animated.timing(rise, {
      toValue: raised ? 1 : 0,
      duration: RISE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [raised, rise]);

  const between = (from: number, to: number) =>
    rise.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const place = {
    top: (-type.large.lineHeight * scale) / 2,
    transform: [
      { translateY: between(size.field / 2, 0) },
      { scale: between(1, type.caption.fontSize / type.large.fontSize) },
    ],
  };
  return (
    <Animated.View aria-hidden style={[styles.label, place]}>
      <Text variant="large" color={color} numberOfLines={1} maxFontSizeMultiplier={tightFontScale}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  label: {
    position: 'absolute',
    left: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    transformOrigin: 'left center',
  },
}));
