import type { Applied, CheckedChange, HistoryEntry, RowSet } from '@field-service/domain';
import type { FeedEvent } from '../office/feed';

/** The entries that say something which the change's own record does not. */
const TELLING_KINDS: readonly string[] = ['status', 'serial', 'part'];

/** Call it right after the change is applied, while the rows are as it left them. */
export function feedEvent(
  rows: RowSet,
  change: CheckedChange,
  { writes, conflict }: Applied,
  { username, receivedAt }: Pick<FeedEvent, 'username' | 'receivedAt'>,
): FeedEvent {
  const { id, entity, op, at, entityId, jobId } = change;
  const record = rows.get(change.kind.table, entityId);
  if (!record) throw new Error('An applied change has no record');
  const voidedId =
    op === 'delete' ? entityId : 'replacesId' in record && op === 'create' && record.replacesId;
  const voided = writes.find(
    ({ table, row }) => table === change.kind.table && row.id === voidedId,
  );
  const entry = writes.find(
    ({ table, row }) => table === 'history' && TELLING_KINDS.includes(row.kind),
  );
  return {
    id,
    entity,
    op,
    jobNumber: (jobId && rows.get('jobs', jobId)?.number) ?? null,
    orderNumber:
      ('orderId' in record && record.orderId && rows.get('orders', record.orderId)?.number) || null,
    username,
    at,
    receivedAt,
    outcome: conflict ? 'conflict' : 'accepted',
    record,
    entry: (entry?.row ?? null) as HistoryEntry | null,
    voided: (voided?.row ?? null) as FeedEvent['voided'],
  };
}
