import type { JobListing } from '@field-service/sync';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrowserBanners } from '@/components/browser/BrowserBanners';
import { PersonFilter, useFilteredPerson } from '@/components/calendar/PersonFilter';
import { JobCard } from '@/components/job/JobCard';
import { ExpiredBanner } from '@/components/signIn/ExpiredBanner';
import { AttentionBanner } from '@/components/sync/AttentionBanner';
import { Notices } from '@/components/sync/Notices';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { byPlace, ListHeading, Loading, PageList } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useHeldDays } from '@/hooks/useHeldDays';
import { useAgenda } from '@/hooks/useJobs';
import { useSyncNow } from '@/hooks/useSyncNow';
import { NoJobs } from './NoJobs';

/** As many as a phone shows. A new day draws these first, and the rest after its first frame. */
const FIRST_ENTRIES = 3;

type Entry = { day: string; listing: JobListing } | { day: string; count: number };

interface Props {
  span: 'day' | 'week';
  first: string;
  /** The controls that choose the days. */
  children: ReactNode;
}

/** The jobs of a day, or of a week under each day's name. */
export function AgendaPage({ span, first, children }: Props) {
  const { t } = useTranslation('calendar');
  const { formatDay } = useDates();
  const agenda = useAgenda(first, span === 'day' ? 1 : 7, useFilteredPerson());
  const held = useHeldDays();
  const { syncNow, syncing } = useSyncNow();

  const hasJobs = agenda?.some(({ listings }) => listings.length > 0);
  const entries = (hasJobs ? (agenda ?? []) : []).flatMap(({ day, listings }): Entry[] => [
    ...(span === 'week' ? [{ day, count: listings.length }] : []),
    ...listings.map((listing) => ({ day, listing })),
  ]);
  const shownDay = agenda?.[0]?.day;
  const isSettled = useDeferredValue(shownDay) === shownDay;
  const isHeld = (day: string) => !held || (day >= held.first && day <= held.last);

  return (
    <PageList
      spaced
      data={isSettled ? entries : entries.slice(0, FIRST_ENTRIES)}
      keyExtractor={byPlace}
      renderItem={({ item }) =>
        'listing' in item ? (
          <JobCard listing={item.listing} day={item.day} />
        ) : (
          <ListHeading
            flush
            title={formatDay(item.day)}
            aside={
              item.count > 0 || isHeld(item.day)
                ? t('jobCount', { count: item.count })
                : t('notDownloaded')
            }
          />
        )
      }
      ListEmptyComponent={
        agenda ? <NoJobs span={span} days={agenda.map(({ day }) => day)} /> : <Loading />
      }
      onRefresh={syncNow}
      refreshing={syncing}
      above={
        <>
          {children}
          <PersonFilter />
          <ExpiredBanner />
          <SyncBanner />
          <BrowserBanners />
          <AttentionBanner />
          <Notices />
        </>
      }
    />
  );
}
