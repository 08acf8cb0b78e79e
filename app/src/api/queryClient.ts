import type { DataChange, Topic } from '@field-service/sync';
import { notifyManager, QueryClient } from '@tanstack/react-query';

/** The commits after which a query is read again. */
export type Watch = { topics?: readonly Topic[]; jobId?: string };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Watch;
  }
}

// The default is a timer, which lets other work in between a read and the frame that shows it.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  // By default react-query would pause every query while the browser thinks that it is offline.
  const always = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
}

function affects(
  { topics, jobIds }: DataChange,
  { topics: watched = [], jobId }: Watch = {},
): boolean {
  return (
    watched.some((topic) => topics.has(topic)) ||
    (jobId !== undefined && (jobIds === 'all' || jobIds.has(jobId)))
  );
}

/**
 * Gives the listener that reads queries again after commits. Commits that come during a round of
 * reading wait for the next: cancelling it would keep a save off the screen until its sync was over.
 */
export function rereadOnChange(client: QueryClient): (change: DataChange) => void {
  const waiting: DataChange[] = [];
  let isReading = false;
  async function reread() {
    isReading = true;
    while (waiting.length > 0) {
      const changes = waiting.splice(0);
      await client.invalidateQueries({
        predicate: ({ meta }) => changes.some((change) => affects(change, meta)),
      });
    }
    isReading = false;
  }
  return (change) => {
    waiting.push(change);
    if (!isReading) void reread();
  };
}

/** Asks again for what is kept at the server and could not be fetched. */
export function retryFetches(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: ({ meta, state }) => !meta && state.status === 'error' },
    { cancelRefetch: false },
  );
}

/** Reads what the screen in front missed while it was behind another. */
export function catchUp(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: (query) => Boolean(query.meta) && query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}
