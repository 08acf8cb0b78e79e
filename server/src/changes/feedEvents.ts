import { entityOf, entryIds } from '@field-service/domain';
import type {
  Applied,
  ChangeOp,
  CheckedChange,
  Edit,
  HistoryEntry,
  Row,
  RowSet,
} from '@field-service/domain';
import type { FeedEvent } from '../office/feed';

/*
 * Whoever wrote a row, its coming and its going are each told once, by an event of the row's own
 * entity: an accepted `create` and a `voided`. So a reader who adds up one entity's events gets
 * the server's sum, knowing nothing of the kinds and rules that write those rows.
 */

/** The entries that say something which a record does not. */
const TELLING_KINDS: readonly string[] = ['status', 'serial', 'part'];

export type Origin = Pick<
  FeedEvent,
  'id' | 'jobNumber' | 'username' | 'at' | 'receivedAt' | 'rescued'
>;
type Telling = Pick<FeedEvent, 'id' | 'entity' | 'op' | 'outcome' | 'record' | 'entry' | 'voided'>;

const isVoid = (row: Row) => 'voidedAt' in row && row.voidedAt !== null;
const turnsVoid = ({ row, before }: Edit) => isVoid(row) && before !== null && !isVoid(before);
const isFromOffice = (row: Row) =>
  ('authorId' in row && row.authorId === null) || ('takenBy' in row && row.takenBy === null);
/** A row that the office booked from an export was never in the feed, so taking it over adds it. */
const isNew = ({ row, before }: Edit) =>
  before === null || (isFromOffice(before) && !isFromOffice(row));
/** A job and its history change with almost everything, and say nothing more. */
const isRecord = ({ table, row }: Edit) =>
  table === 'history' ? row.kind === 'note' : table !== 'jobs';

function tellingEntries(edits: readonly Edit[]): HistoryEntry[] {
  return edits
    .filter((edit) => edit.table === 'history')
    .map(({ row }) => row)
    .filter(({ kind }) => TELLING_KINDS.includes(kind));
}

function toEvent(rows: RowSet, origin: Origin, telling: Telling): FeedEvent {
  const { id, record, voided } = telling;
  const order = 'orderId' in record && record.orderId ? rows.get('orders', record.orderId) : null;
  return {
    id,
    entity: telling.entity,
    op: telling.op,
    jobNumber: origin.jobNumber,
    orderNumber: order?.number ?? null,
    username: origin.username,
    at: origin.at,
    receivedAt: origin.receivedAt,
    outcome: telling.outcome,
    record,
    entry: telling.entry,
    voided,
    // It follows from the row, since after a restore somebody else may be the one who voids it.
    voidId: voided && `${voided.id}:void`,
    causeId: id === origin.id ? null : origin.id,
    rescued: origin.rescued,
  };
}

/** A row that is void from the start is told only if the office may have seen it live, as before a restore. */
function opsOf(edit: Edit, mayHaveBeenSeen = false): ChangeOp[] {
  if (turnsVoid(edit)) return ['delete'];
  if (isVoid(edit.row)) return !edit.before && mayHaveBeenSeen ? ['create', 'delete'] : [];
  return [isNew(edit) ? 'create' : 'update'];
}

function rowEvent(rows: RowSet, origin: Origin, { table, row }: Edit, op: ChangeOp): FeedEvent {
  // An addition goes by its row's id, which the office can book it back under, unless the change has it.
  const endings = {
    create: row.id === origin.id ? ':add' : '',
    delete: ':void',
    update: `:${origin.id}`,
  };
  const entry = rows.get('history', entryIds.ofRow(table, row.id));
  return toEvent(rows, origin, {
    id: row.id + endings[op],
    entity: entityOf(table),
    op,
    outcome: 'accepted',
    record: row,
    entry: entry && TELLING_KINDS.includes(entry.kind) ? entry : null,
    voided: op === 'delete' ? row : null,
  });
}

/** An event for each record that these edits add, alter or void. */
export function rowEvents(rows: RowSet, origin: Origin, edits: readonly Edit[]): FeedEvent[] {
  return edits
    .filter(isRecord)
    .flatMap((edit) => opsOf(edit).map((op) => rowEvent(rows, origin, edit, op)));
}

/** A status or a serial is no record of its own, so it is told as a change to its job. */
function entryEvents(rows: RowSet, origin: Origin, entries: readonly HistoryEntry[]): FeedEvent[] {
  return entries.flatMap((entry) => {
    const record = rows.get('jobs', entry.jobId);
    if (!record || entry.kind === 'part') return [];
    return toEvent(rows, origin, {
      id: entry.id,
      entity: 'job',
      op: 'update',
      outcome: 'accepted',
      record,
      entry,
      voided: null,
    });
  });
}

/** The change's own event, then those of its other rows. Call it right after it is applied. */
export function changeEvents(
  rows: RowSet,
  origin: Origin,
  change: CheckedChange,
  { writes, conflict }: Applied,
): FeedEvent[] {
  const { id, entity, op, entityId } = change;
  const { table } = change.kind;
  const record = rows.get(table, entityId);
  if (!record) throw new Error('An applied change has no record');
  const own =
    entity === entityOf(table)
      ? writes.filter((edit) => edit.table === table && isRecord(edit))
      : [];
  const named = own.find(({ row }) => row.id === entityId);
  const voided = named && turnsVoid(named) ? named : own.find(turnsVoid);
  const [entry = null, ...moreEntries] = tellingEntries(writes);
  const event = toEvent(rows, origin, {
    id,
    entity,
    op,
    outcome: conflict ? 'conflict' : 'accepted',
    record,
    entry,
    voided: voided?.row ?? null,
  });

  const isTold = (edit: Edit, told: ChangeOp) =>
    told === 'delete' ? edit === voided : edit === named && (told === 'update' || !conflict);
  const wasAccepted = change.earlier?.outcome === 'accepted';
  const further = writes.filter(isRecord).flatMap((edit) =>
    opsOf(edit, wasAccepted || isTold(edit, 'create'))
      .filter((each) => !isTold(edit, each))
      .map((each) => ({
        ...rowEvent(rows, origin, edit, each),
        ...(edit === named && { addId: id }),
      })),
  );
  return [event, ...further, ...entryEvents(rows, origin, moreEntries)];
}
