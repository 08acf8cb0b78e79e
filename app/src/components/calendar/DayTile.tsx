import dayjs from 'dayjs';
import { memo } from 'react';
import { Box, chosenState, Text, Touchable } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('calendar');

interface Props {
  day: string;
  selected: boolean;
  /** The day has jobs. */
  busy: boolean;
  width: number;
  onPick: (day: string) => void;
}

export const DayTile = memo(function DayTile({ day, selected, busy, width, onPick }: Props) {
  const { today, formatDate } = useDates();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={busy ? t('dayWithJobs', { date: formatDate(day) }) : formatDate(day)}
      {...chosenState(selected)}
      onPress={() => onPick(day)}
      style={[styles.tile, { width }, day === today && styles.today, selected && styles.selected]}
    >
      <Text variant="caption" color={selected ? 'onPrimary' : 'muted'} numberOfLines={1}>
        {dayjs(day).format('ddd')}
      </Text>
      <Text variant="heading" color={selected ? 'onPrimary' : 'text'}>
        {dayjs(day).format('D')}
      </Text>
      <Box style={[styles.dot, busy && (selected ? styles.dotOnGreen : styles.dotOnWhite)]} />
    </Touchable>
  );
});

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
