import { useTranslation } from 'react-i18next';
import { useChosenDay } from '@/components/calendar/ChosenDay';
import { DateBar } from '@/components/calendar/DateBar';
import { useDates } from '@/context/DatesProvider';
import { addDays, mondayOf } from '@/utils/dates';
import { AgendaPage } from './AgendaPage';

export function WeekScreen() {
  const choice = useChosenDay();
  const { t } = useTranslation(['calendar', 'common']);
  const { today, formatDate } = useDates();
  const monday = mondayOf(choice.day);
  const thisMonday = mondayOf(today);
  const names = {
    [addDays(thisMonday, -7)]: t('weekName.last'),
    [thisMonday]: t('weekName.this'),
    [addDays(thisMonday, 7)]: t('weekName.next'),
  };
  return (
    <AgendaPage span="week" first={monday}>
      <DateBar
        {...choice}
        span="week"
        title={names[monday] ?? t('week')}
        subtitle={t('common:date.range', {
          from: formatDate(monday),
          to: formatDate(addDays(monday, 6)),
        })}
      />
    </AgendaPage>
  );
}
