import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** A flat grey panel, for use inside a card. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, inset, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [inset ? styles.inset : styles.card, style];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={look} />;
  return <Box {...rest} style={look} />;
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  card: {
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  inset: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
}));
