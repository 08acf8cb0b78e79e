import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '@/theme';

/** Decoration for a control that already says that it is busy. */
export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
