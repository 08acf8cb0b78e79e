import { daysWithJobs, jobsBetween, searchJobs, type Query } from '@field-service/sync';
import { useMemo } from 'react';
import { addDays, daysFrom, startOfDay } from '@/utils/dates';
import { jobsByDay } from '@/utils/jobsByDay';
import { useLocalQuery } from './useLocalQuery';

const LISTINGS = { topics: ['jobs', 'queue', 'people'], keepPrevious: true } as const;

/** Each of `count` days from `first`, with its jobs. */
export function useAgenda(first: string, count: number, assigneeId: string | undefined) {
  const read = jobsBetween(startOfDay(first), startOfDay(addDays(first, count)), assigneeId);
  const found = useLocalQuery(
    ['agenda', first, count, assigneeId],
    // The days travel with the jobs, so that one day's jobs never show under the next day's name.
    async (db) => ({ days: daysFrom(first, count), listings: await read(db) }),
    LISTINGS,
  );
  return useMemo(() => found && jobsByDay(found.listings, found.days), [found]);
}

export function useBusyDays(days: readonly string[], assigneeId: string | undefined): string[] {
  const query: Query<string[]> = async (db) => {
    const spans = days.map((day) => ({ from: startOfDay(day), to: startOfDay(addDays(day, 1)) }));
    const busy = await daysWithJobs(spans, assigneeId)(db);
    return days.filter((_, index) => busy[index]);
  };
  return (
    useLocalQuery(['busyDays', days, assigneeId], query, {
      topics: ['jobs'],
      keepPrevious: true,
    }) ?? []
  );
}

export function useJobSearch(text: string) {
  return useLocalQuery(
    ['jobSearch', text],
    async (db) => ({ text, listings: await searchJobs(text, new Date().toISOString())(db) }),
    { ...LISTINGS, enabled: text !== '' },
  );
}
