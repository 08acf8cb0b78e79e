import type { Notice } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { dayOf, formatTime } from '@/utils/dates';
import { authorName, wordEntry } from '@/utils/wordEntry';
import { useMoney } from './useMoney';

/** Says what happened, in a sentence or two. */
export function useNoticeWords(): (notice: Notice) => string {
  const { t } = useTranslation('notices');
  const { company, colleagues } = useAccount();
  const { today, formatDate, formatMoment } = useDates();
  const money = useMoney();

  function cancellation(at: string | null | undefined): string {
    if (!at) return t('what.cancelled');
    const when = { date: formatDate(dayOf(at)), time: formatTime(at) };
    return t(dayOf(at) === today ? 'what.cancelledAt' : 'what.cancelledOn', when);
  }

  return (notice) => {
    switch (notice.kind) {
      case 'reassigned':
      case 'removed':
        return t('what.workKept');
      case 'cancelled':
        return cancellation(notice.cancelledAt);
      case 'added':
        return t('what.added', { when: formatMoment(notice.startsAt) });
      case 'moved':
        return t('what.moved', {
          when: formatMoment(notice.startsAt),
          was: formatMoment(notice.wasAt),
        });
      case 'bill': {
        const { by, was, now } = notice;
        const sum = was.total === now.total ? 'covered' : 'total';
        const who = by === null ? t('theOffice') : authorName(by, colleagues);
        return t(`what.${sum}`, { who, was: money(was[sum]), now: money(now[sum]) });
      }
      case 'conflict':
        return (
          (notice.entry && wordEntry(notice.entry, company.currency, colleagues).body) ||
          t('what.conflict')
        );
    }
  };
}
