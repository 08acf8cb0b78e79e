import type { DataChange, Topic } from '@field-service/sync';
import { QueryClient } from '@tanstack/react-query';

/** The commits after which a query is read again. */
export type Watch = { topics?: readonly Topic[]; jobId?: string };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Watch;
  }
}

export function createQueryClient(): QueryClient {
  // By default react-query would pause every query while the browser thinks that it is offline.
  const always = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
}

export function invalidateChanged(client: QueryClient, { topics, jobIds }: DataChange): void {
  const isAffected = ({ topics: watched = [], jobId }: Watch = {}) =>
    watched.some((topic) => topics.has(topic)) ||
    (jobId !== undefined && (jobIds === 'all' || jobIds.has(jobId)));
  void client.invalidateQueries({ predicate: ({ meta }) => isAffected(meta) });
}
