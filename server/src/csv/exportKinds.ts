import { formatPlainAmount, taxedAmount } from '@field-service/domain';
import type { ChargeLine, HistoryEntry, Payment } from '@field-service/domain';
import type { FeedEvent } from '../office/feed';

/** A number that is written as it stands. Every string is guarded as a user's text. */
export class Figure {
  constructor(readonly digits: string) {}
}

export type Cell = string | Figure | null;
type Money = (minor: number) => Figure;

export interface ExportKind {
  /** After the columns that every export starts with. */
  columns: string[];
  /** Each row's stable id, and then its cells. */
  rows(event: FeedEvent, money: Money): [id: string, ...cells: Cell[]][];
}

const figure = (value: number) => new Figure(String(value));
const yesNo = (value: boolean) => (value ? 'yes' : 'no');

/**
 * A void is a row of its own with the quantity and amounts reversed, so that a column's sum is always right.
 * A correction is a void and an addition. A row that was never live, or is void already, gives none.
 */
function voidable<Row extends ChargeLine | Payment | HistoryEntry>(
  entity: string,
  columns: string[],
  cells: (row: Row, money: Money, sign: 1 | -1) => Cell[],
): ExportKind {
  return {
    columns: ['action', 'recordId', ...columns, 'reason'],
    rows(event, money) {
      if (event.entity !== entity) return [];
      const [record, voided] = [event.record as Row, event.voided as Row | null];
      const rows: ReturnType<ExportKind['rows']> = [];
      if (voided) {
        const id = event.op === 'delete' ? event.id : `${event.id}:void`;
        rows.push([id, 'void', voided.id, ...cells(voided, money, -1), voided.voidReason]);
      }
      if (event.op === 'create' && event.outcome === 'accepted') {
        rows.push([event.id, 'add', record.id, ...cells(record, money, 1), null]);
      }
      return rows;
    },
  };
}

export const EXPORT_KINDS = {
  charges: voidable<ChargeLine>(
    'chargeLine',
    [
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
    ],
    (line, money, sign) => {
      const { net, tax, gross } = taxedAmount(line);
      const terms = [
        figure(sign * line.quantity),
        money(line.unitPrice),
        figure(line.taxable ? line.taxRate : 0),
      ];
      return [
        line.kind,
        line.category,
        line.billTo,
        line.description,
        ...terms,
        money(sign * net),
        money(sign * tax),
        money(sign * gross),
      ];
    },
  ),
  payments: voidable<Payment>(
    'payment',
    ['method', 'reference', 'amount'],
    (payment, money, sign) => [payment.method, payment.reference, money(sign * payment.amount)],
  ),
  notes: voidable<HistoryEntry>('historyEntry', ['text', 'customerVisible'], (note) => [
    note.text,
    yesNo(note.customerVisible),
  ]),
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
    columns: ['code', 'description', 'qty', 'target', 'orderNumber'],
    rows({ id, entry, orderNumber }) {
      if (entry?.kind !== 'part') return [];
      const { code, description, qty, target } = entry.detail;
      return [[id, code, description, figure(qty), target, orderNumber]];
    },
  },
  statuses: {
    columns: ['from', 'status', 'reason', 'outcome'],
    rows: ({ id, entry, outcome }) =>
      entry?.kind === 'status'
        ? [[id, entry.detail.from, entry.detail.to, entry.detail.reason, outcome]]
        : [],
  },
} satisfies Record<string, ExportKind>;

export type ExportKindName = keyof typeof EXPORT_KINDS;

export const moneyIn =
  (currency: string): Money =>
  (minor) =>
    new Figure(formatPlainAmount(minor, currency));
