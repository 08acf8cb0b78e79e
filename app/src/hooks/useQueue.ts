import { queueCounts, queuePage } from '@field-service/sync';
import { useState } from 'react';
import { useLocalQuery } from './useLocalQuery';

const PAGE_ITEMS = 50;
const NOTHING = { waiting: 0, needAttention: 0, outdated: 0 };

/** `waiting` counts every unsent change and file, those that need attention included. */
export function useQueueCounts() {
  return useLocalQuery(['queueCounts'], queueCounts, { topics: ['queue'] }) ?? NOTHING;
}

/** Reads only as far as the user has scrolled, so a long queue costs no more than a short one. */
export function useQueue() {
  const [limit, setLimit] = useState(PAGE_ITEMS);
  const queue = useLocalQuery(['queue', limit], queuePage(limit), {
    topics: ['queue'],
    keepPrevious: true,
  });
  function readMore() {
    if (queue?.unsent.length === limit) setLimit(limit * 2);
  }
  return { queue, readMore };
}
