import { type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';

const MAX_SHOWN = 99;

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the control that wears it says the count in its own name. */
export function CountBadge({ count, style }: Props) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <Box aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
