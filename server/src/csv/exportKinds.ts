import { entityOf, taxedAmount } from '@field-service/domain';
import type { ChargeLine, Discount, Row, SparePart, TableName, User } from '@field-service/domain';
import type { FeedEvent } from '../office/feed';
import { figure, type Cell, type Money } from './exportCells';

/** What a page's records name by id. */
export interface Lookups {
  money: Money;
  discounts: Map<string, Discount>;
  users: Map<string, User>;
  spareParts: Map<string, SparePart>;
}

export interface ExportKind {
  /** After the columns that every export starts with. New ones go at the end. */
  columns: string[];
  /** Each row's stable id, and then its cells. */
  rows(event: FeedEvent, lookups: Lookups): [id: string, ...cells: Cell[]][];
}

interface Movement<Moved> {
  id: string;
  action: 'add' | 'void';
  sign: 1 | -1;
  row: Moved;
  reason: string | null;
}

/**
 * A void is a row of its own with the quantity and amounts reversed, so that a column's sum is always right.
 * A correction is a void and an addition. A row that was never live, or is void already, gives none.
 */
function movements<Table extends TableName>(
  table: Table,
  event: FeedEvent,
): Movement<Row<Table>>[] {
  const { id, entity, op, outcome, record, voided, voidId } = event;
  if (entity !== entityOf(table)) return [];
  const found: Movement<Row>[] = [];
  if (voidId && voided && 'voidReason' in voided) {
    found.push({ id: voidId, action: 'void', sign: -1, row: voided, reason: voided.voidReason });
  }
  if (op === 'create' && outcome === 'accepted')
    found.push({ id: event.addId ?? id, action: 'add', sign: 1, row: record, reason: null });
  return found as Movement<Row<Table>>[];
}

function chargeCells(
  { row: line, sign, reason }: Movement<ChargeLine>,
  { money, discounts }: Lookups,
): Cell[] {
  const { net, tax, gross } = taxedAmount(line);
  const what = [line.kind, line.category, line.billTo, line.description];
  const terms = [
    figure(sign * line.quantity),
    money(line.unitPrice),
    figure(line.taxable ? line.taxRate : 0),
  ];
  const totals = [net, tax, gross].map((amount) => money(sign * amount));
  const why = reason ?? discounts.get(line.discountId ?? '')?.reason;
  const origin = [
    line.unit,
    line.partId,
    line.purchase?.paidBy,
    line.purchase?.supplier,
    line.discountId,
  ];
  return [...what, ...terms, ...totals, why, ...origin];
}

function partRows(event: FeedEvent, { spareParts }: Lookups): ReturnType<ExportKind['rows']> {
  const { entity, op, at, record, entry, orderNumber } = event;
  if (entity !== entityOf('partAssignments') || !('target' in record)) return [];
  const { partId, target, fittedAt } = record;
  const description =
    entry?.kind === 'part' ? entry.detail.description : spareParts.get(partId)?.description;
  const cells = (qty: number, action: string) => [
    partId,
    description,
    figure(qty),
    target,
    orderNumber,
    action,
    record.id,
  ];
  // An ordered part's stock moved when it was assigned, so fitting it adds nothing to the sum.
  if (op === 'update' && fittedAt === at) return [[`${record.id}:fitted`, ...cells(0, 'fitted')]];
  return movements('partAssignments', event).map(({ id, action, sign, row }) => [
    id,
    ...cells(sign * row.qty, action),
  ]);
}

export const EXPORT_KINDS = {
  charges: {
    columns: [
      'action',
      'recordId',
      'kind',
      'category',
      'billTo',
      'description',
      'quantity',
      'unitPrice',
      'taxRate',
      'net',
      'tax',
      'gross',
      'reason',
      'unit',
      'part',
      'paidBy',
      'supplier',
      'discountId',
    ],
    rows: (event, lookups) =>
      movements('chargeLines', event).map((each) => [
        each.id,
        each.action,
        each.row.id,
        ...chargeCells(each, lookups),
      ]),
  },
  payments: {
    columns: ['action', 'recordId', 'method', 'reference', 'amount', 'reason'],
    rows: (event, { money }) =>
      movements('payments', event).map(({ id, action, sign, row, reason }) => [
        id,
        action,
        row.id,
        row.method,
        row.reference,
        money(sign * row.amount),
        reason,
      ]),
  },
  notes: {
    columns: ['action', 'recordId', 'text', 'customerVisible', 'reason'],
    rows: (event) =>
      movements('history', event).map(({ id, action, row, reason }) => [
        id,
        action,
        row.id,
        row.text,
        row.customerVisible ? 'yes' : 'no',
        reason,
      ]),
  },
  serials: {
    columns: ['productCode', 'description', 'unit', 'serial', 'previous'],
    rows: ({ id, entry, record }) =>
      entry?.kind !== 'serial'
        ? []
        : entry.detail.serials.map(({ unit, from, to }) => [
            `${id}:${unit}`,
            'productId' in record ? record.productId : null,
            entry.detail.description,
            figure(unit + 1),
            to,
            from,
          ]),
  },
  parts: {
    columns: ['code', 'description', 'qty', 'target', 'orderNumber', 'action', 'recordId'],
    rows: partRows,
  },
  statuses: {
    columns: ['from', 'status', 'reason', 'outcome'],
    rows: ({ id, entry, outcome }) =>
      entry?.kind === 'status'
        ? [[id, entry.detail.from, entry.detail.to, entry.detail.reason, outcome]]
        : [],
  },
  visits: {
    columns: ['action', 'visitId', 'person', 'startedAt', 'endedAt'],
    rows: (event, { users }) =>
      movements('visitTimes', event).map(({ id, row }) => [
        id,
        row.removed ? 'remove' : 'set',
        row.visitId,
        users.get(row.userId)?.username,
        row.startedAt,
        row.endedAt,
      ]),
  },
} satisfies Record<string, ExportKind>;
