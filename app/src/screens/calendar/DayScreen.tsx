import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useChosenDay } from '@/components/calendar/ChosenDay';
import { DateBar } from '@/components/calendar/DateBar';
import { DayStrip } from '@/components/calendar/DayStrip';
import { useDates } from '@/context/DatesProvider';
import { AgendaPage } from './AgendaPage';

export function DayScreen() {
  const choice = useChosenDay();
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const { day } = choice;
  return (
    <AgendaPage span="day" first={day}>
      <DateBar
        {...choice}
        span="day"
        title={formatDay(day)}
        subtitle={dayjs(day).format(t('date.fullFormat'))}
      />
      <DayStrip {...choice} />
    </AgendaPage>
  );
}
