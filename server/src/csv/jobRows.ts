import { refusalOf, type FileProblem } from './fileProblems';
import { columnOf, type Sheet, type SheetRow } from './sheet';

const LINE_FIELDS = ['ref', 'qty', 'unitPrice', 'description', 'serialRequired'];

/** A job put together from its rows, with the line in the file of each of its order lines. */
export interface JobRow extends SheetRow {
  orderLinesAt?: number[];
}

interface Draft {
  job: SheetRow;
  orderLines: SheetRow[];
  /** How many of its order lines so far are of each product. */
  productCounts: Map<unknown, number>;
}

/** Without a ref, a line is known by its product, so that sorting the file does not mix lines up. */
function defaultRef({ productCounts }: Draft, product: unknown): unknown {
  const nth = (productCounts.get(product) ?? 0) + 1;
  productCounts.set(product, nth);
  return nth === 1 ? product : `${String(product)}#${nth}`;
}

/** Adds a row to its job. Returns the fields in which it contradicts the job's earlier rows. */
function addRow(draft: Draft, { line, values }: SheetRow): string[] {
  const job = draft.job.values;
  const { product } = values;
  const type = values.type ?? job.type;
  const maySell = type === 'delivery' || (type === undefined && values.qty === 0);
  // Otherwise its product is the appliance to be repaired, which the customer is not buying.
  const isOrderLine = Boolean(values.qty || values.unitPrice || (maySell && product));
  const entries = Object.entries(values);
  const ofLine = ([field]: [string, unknown]) =>
    LINE_FIELDS.includes(field) || (isOrderLine && field === 'product');

  if (isOrderLine) {
    const ref = values.ref ?? defaultRef(draft, product);
    draft.orderLines.push({ line, values: { ...Object.fromEntries(entries.filter(ofLine)), ref } });
  }
  return entries
    .filter((entry) => !ofLine(entry))
    .filter(([field, value]) => (job[field] ??= value) !== value)
    .map(([field]) => field);
}

function finish({ job, orderLines }: Draft): JobRow {
  const { deposit, depositMethod: method = 'card', ...values } = job.values;
  if (orderLines.length > 0) values.lines = orderLines.map((line) => line.values);
  if (deposit) values.payments = [{ ref: 'deposit', amount: deposit, method }];
  return { line: job.line, values, orderLinesAt: orderLines.map(({ line }) => line) };
}

/**
 * A jobs file has a row per order line. The job's own fields, its deposit among them, may stand on
 * one of its rows or be repeated on all.
 */
export function gatherJobs({ header, rows }: Sheet): JobRow[] {
  const drafts = new Map<unknown, Draft>();
  const problems: FileProblem[] = [];
  for (const row of rows) {
    const { line } = row;
    // A row without a number stays on its own, for the import to refuse.
    const key = row.values.number ?? row;
    const draft: Draft = drafts.get(key) ?? {
      job: { line, values: {} },
      orderLines: [],
      productCounts: new Map(),
    };
    drafts.set(key, draft);
    for (const field of addRow(draft, row)) {
      const message = `differs from an earlier row of this job, which starts on line ${draft.job.line}.`;
      problems.push({ line, column: columnOf(header, field), message });
    }
  }
  if (problems.length > 0) throw refusalOf(problems);
  return [...drafts.values()].map(finish);
}
