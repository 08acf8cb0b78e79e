import type { Backlog } from '@field-service/domain';
import { LIST, list, type Query } from '../db/db';
import type { Engine } from '../engine/engine';

/** What would still be unsent once the given changes had arrived. A photo's file follows later. */
export function backlogAfter(sendingIds: Iterable<string> = []): Query<Backlog> {
  return async (db) => {
    const [backlog] = await db.all<Backlog>(
      `SELECT count(*) AS waiting, min(at) AS oldestWaitingAt FROM changes WHERE id IN (
         SELECT id FROM changes WHERE state <> 'done' AND id NOT IN ${LIST}
         UNION ALL SELECT changeId FROM uploads WHERE state <> 'done')`,
      [list(sendingIds)],
    );
    return backlog ?? { waiting: 0, oldestWaitingAt: null };
  };
}

const NO_IDS: ReadonlySet<string> = new Set();

/**
 * Gives the backlog for each call to report, reading it only when it may have changed. Only the call
 * that carries a batch leaves it out: another may succeed while the batch fails.
 */
export function backlogReader({ database, status }: Pick<Engine, 'database' | 'status'>) {
  let known: { sendingIds: ReadonlySet<string>; backlog: Backlog } | null = null;
  database.changes.subscribe(({ topics }) => {
    if (topics.has('queue')) known = null;
  });
  return async (carriesBatch: boolean): Promise<Backlog> => {
    const sendingIds = carriesBatch ? status.current.sendingIds : NO_IDS;
    if (known?.sendingIds === sendingIds) return known.backlog;
    return database.read(async (db) => {
      known = { sendingIds, backlog: await backlogAfter(sendingIds)(db) };
      return known.backlog;
    });
  };
}
