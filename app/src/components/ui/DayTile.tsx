import { View } from 'react-native';
import { createStyles } from '@/theme';
import { chosenState } from './chosenState';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  weekday: string;
  dayOfMonth: string;
  /** The full date, and whether it has jobs. */
  label: string;
  selected: boolean;
  today: boolean;
  dot: boolean;
  width: number;
  onPress: () => void;
}

export function DayTile({
  weekday,
  dayOfMonth,
  label,
  selected,
  today,
  dot,
  width,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...chosenState(selected)}
      onPress={onPress}
      style={[styles.tile, { width }, today && styles.today, selected && styles.selected]}
    >
      <Text variant="caption" color={selected ? 'onPrimary' : 'muted'} numberOfLines={1}>
        {weekday}
      </Text>
      <Text variant="heading" color={selected ? 'onPrimary' : 'text'}>
        {dayOfMonth}
      </Text>
      <View style={[styles.dot, dot && (selected ? styles.dotOnGreen : styles.dotOnWhite)]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  dotOnWhite: { backgroundColor: colors.primary },
  dotOnGreen: { backgroundColor: colors.accent },
}));
