import type { Notice } from '@field-service/sync';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { dayOf, formatTime } from '@/utils/dates';
import { authorName, wordEntry } from '@/utils/wordEntry';
import { useMoney } from './useMoney';

const t = wordsOf('notices');

/** Says what happened, in a sentence or two. Several notices together are of added jobs. */
export function useNoticeWords() {
  const { company, colleagues } = useAccount();
  const { today, formatDate, formatMoment } = useDates();
  const money = useMoney();

  function cancellation(at: string | null | undefined): string {
    if (!at) return t('what.cancelled');
    const when = { date: formatDate(dayOf(at)), time: formatTime(at) };
    return t(dayOf(at) === today ? 'what.cancelledAt' : 'what.cancelledOn', when);
  }

  function whatHappened(notice: Notice): string {
    switch (notice.kind) {
      case 'reassigned':
      case 'removed':
        return t('what.workKept');
      case 'cancelled':
        return cancellation(notice.cancelledAt);
      case 'added':
      case 'reopened':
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
  }

  return (notice: Notice, ...more: Notice[]) => {
    const { kind, jobNumber, customerName } = notice;
    if (more.length > 0)
      return { title: t('addedMany', { count: more.length + 1 }), message: t('what.addedMany') };
    return {
      title: t(kind, { jobNumber }),
      message: t('message', { customerName, what: whatHappened(notice) }),
    };
  };
}
