import { Box, Chip, Icon, IconButton, Text, Wrap } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { DayPicker } from '@/platform/DayPicker';
import { createStyles } from '@/theme';
import { addDays, mondayOf } from '@/utils/dates';
import type { DayChoice } from './ChosenDay';

const t = wordsOf(['calendar', 'common']);

interface Props extends DayChoice {
  span: 'day' | 'week';
  title: string;
  subtitle: string;
}

export function DateBar({ span, day, title, subtitle, onPick }: Props) {
  const { today } = useDates();
  const styles = useStyles();
  const showsToday = span === 'day' ? day === today : mondayOf(day) === mondayOf(today);
  return (
    <Wrap style={styles.bar}>
      <Box style={styles.picker}>
        <DayPicker day={day} onPick={onPick} label={t('pickDay')}>
          <Box style={styles.face}>
            <Box style={styles.row}>
              <Text variant="title" weight="heavy" style={styles.title}>
                {title}
              </Text>
              <Icon name="chevron-down" size={18} color="muted" />
            </Box>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </Box>
        </DayPicker>
      </Box>
      <Box style={styles.row}>
        {!showsToday && <Chip label={t('common:date.today')} onPress={() => onPick(today)} />}
        {span === 'week' && (
          <>
            <IconButton
              filled
              icon="chevron-back"
              repeats
              label={t('previousWeek')}
              onPress={() => onPick(addDays(day, -7))}
            />
            <IconButton
              filled
              icon="chevron-forward"
              repeats
              label={t('nextWeek')}
              onPress={() => onPick(addDays(day, 7))}
            />
          </>
        )}
      </Box>
    </Wrap>
  );
}

const useStyles = createStyles(({ size, space }) => ({
  bar: { justifyContent: 'flex-end' },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  face: { minHeight: size.touch, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, marginRight: space.xs },
}));
