import type { StoredStamp } from '../serials/stamp';
import type * as Choice from './choices';
import { boolean, choice, instant, integer, json, money, nullable, real, text } from './column';
import type { Column, RowOf } from './column';
import { estimateTables } from './estimateTables';
import type { HistoryFacts, HistoryKind } from './historyFacts';
import type { Purchase } from './purchase';
import type { Statement } from './statement';
import type { StatusWord } from './statusWord';

/** A user's id, or null when the office's own system made the row. */
const author = nullable(text);
const voidable = { voidedAt: nullable(instant), voidReason: nullable(text) };
const stocked = {
  id: text,
  code: text,
  description: text,
  price: money,
  stockQty: integer,
  active: boolean,
};

/** The one description of each record. Types, pages and storage on both sides follow from it. */
export const tables = {
  company: {
    id: text,
    code: text,
    name: text,
    paymentsEnabled: boolean,
    currency: text,
    taxRate: real,
    timeZone: text,
    pricesIncludeTax: boolean,
    markupPercent: real,
    /** Null stands for `DEFAULT_DISCOUNT_LIMIT_PERCENT`. */
    discountLimitPercent: nullable(real),
    addressLines: json<string[]>(),
    taxNumber: nullable(text),
    notePhrases: json<string[]>(),
    /** What a customer agrees to by signing. */
    terms: nullable(text),
  },
  users: {
    id: text,
    companyId: text,
    username: text,
    displayName: text,
    role: choice<Choice.Role>(),
    trackingEnabled: boolean,
    active: boolean,
  },
  customers: {
    id: text,
    ref: text,
    name: text,
    addressLines: json<string[]>(),
    postcode: text,
    lat: nullable(real),
    lng: nullable(real),
    phoneNote: text,
  },
  jobs: {
    id: text,
    number: text,
    type: choice<Choice.JobType>(),
    customerId: text,
    assigneeId: text,
    scheduledStart: instant,
    scheduledEnd: instant,
    status: choice<Choice.JobStatus>(),
    statusAt: nullable(instant),
    statusBy: author,
    /** The word that does not stand, but that a later one must be weighed against. */
    statusAside: nullable(json<StatusWord>()),
    itemDescription: text,
    productId: nullable(text),
    serial: nullable(text),
    faultDescription: nullable(text),
    billTo: choice<Choice.BillTo>(),
    /** The reference of its warranty claim. */
    claimRef: nullable(text),
    outstandingBalance: money,
    updatedAt: instant,
    /** When the office last gave it another slot. */
    rebookedAt: nullable(instant),
    /** When its last failed attempt was put behind it. What was signed until then has lapsed. */
    reopenedAt: nullable(instant),
  },
  orderLines: {
    id: text,
    jobId: text,
    productId: text,
    productCode: text,
    description: text,
    qty: integer,
    unitPrice: money,
    serialRequired: boolean,
    serials: json<string[]>(),
    serialStamps: nullable(json<(StoredStamp | null)[]>()),
  },
  chargeLines: {
    id: text,
    jobId: text,
    kind: choice<Choice.LineKind>(),
    description: text,
    quantity: real,
    unitPrice: money,
    amount: money,
    taxable: boolean,
    taxRate: real,
    taxIncluded: boolean,
    category: choice<Choice.Category>(),
    billTo: choice<Choice.BillTo>(),
    authorId: author,
    createdAt: instant,
    replacesId: nullable(text),
    ...voidable,
    unit: nullable(choice<Choice.Unit>()),
    /** The spare part that it is for. */
    partId: nullable(text),
    /** The cost that a charge passes on, or the charge that a cost came with. */
    sourceId: nullable(text),
    /** Set on the lines that hold a discount's present worth, which nobody enters. */
    discountId: nullable(text),
    purchase: nullable(json<Purchase>()),
  },
  discounts: {
    id: text,
    jobId: text,
    billTo: choice<Choice.BillTo>(),
    /** One of `percent` and `amount` is set. An amount includes tax. */
    percent: nullable(real),
    amount: nullable(money),
    reason: text,
    authorId: author,
    createdAt: instant,
    replacesId: nullable(text),
    ...voidable,
  },
  /** What people have said of a visit's times. The clock's own visits follow from the history. */
  visitTimes: {
    id: text,
    jobId: text,
    visitId: text,
    userId: text,
    startedAt: instant,
    /** Null leaves the end to the clock. */
    endedAt: nullable(instant),
    removed: boolean,
    authorId: author,
    createdAt: instant,
    replacesId: nullable(text),
  },
  payments: {
    id: text,
    jobId: text,
    amount: money,
    method: choice<Choice.PaymentMethod>(),
    reference: nullable(text),
    takenAt: instant,
    takenBy: author,
    ...voidable,
    /** The job's total as its taker saw it, when this payment left nothing to pay. */
    settledTotal: nullable(money),
  },
  history: {
    id: text,
    jobId: text,
    kind: choice<HistoryKind>(),
    text,
    authorId: author,
    createdAt: instant,
    subjectId: nullable(text),
    detail: nullable(json<object>()),
    customerVisible: boolean,
    replacesId: nullable(text),
    ...voidable,
  },
  attachments: {
    id: text,
    jobId: text,
    kind: choice<Choice.AttachmentKind>(),
    remoteKey: nullable(text),
    caption: nullable(text),
    bytes: integer,
    sha256: text,
    authorId: author,
    createdAt: instant,
    voidedAt: nullable(instant),
    voidReason: nullable(text),
  },
  signatures: {
    id: text,
    jobId: text,
    signerName: text,
    attachmentId: text,
    signedAt: instant,
    statement: nullable(json<Statement>()),
  },
  ...estimateTables,
  partAssignments: {
    id: text,
    jobId: text,
    partId: text,
    qty: integer,
    target: choice<Choice.PartTarget>(),
    orderId: nullable(text),
    createdAt: instant,
    /** When it was billed as fitted. Until then no line is linked to it. */
    fittedAt: nullable(instant),
    fittedBy: nullable(text),
    /** The charge that bills it, which may since have been corrected. */
    chargeId: nullable(text),
    ...voidable,
  },
  orders: {
    id: text,
    number: nullable(text),
    customerId: text,
    /** The job that it was made from; null for the office's orders. */
    jobId: nullable(text),
    status: choice<'pendingSync' | 'open'>(),
    createdAt: instant,
  },
  products: stocked,
  spareParts: { ...stocked, cost: nullable(money) },
  priceList: {
    id: text,
    code: text,
    description: text,
    category: choice<Choice.Category>(),
    unitPrice: money,
    taxable: boolean,
    active: boolean,
    unit: nullable(choice<Choice.Unit>()),
    minimumQuantity: nullable(real),
    cost: nullable(money),
  },
} satisfies Record<string, Record<string, Column>>;

export type TableName = keyof typeof tables;
export const TABLE_NAMES = Object.keys(tables) as TableName[];

/** The tables whose rows belong to one job, and travel with it. */
export const JOB_TABLES = [
  'orderLines',
  'chargeLines',
  'discounts',
  'visitTimes',
  'payments',
  'history',
  'attachments',
  'signatures',
  'estimateLines',
  'estimateAnswers',
  'partAssignments',
] as const;
export type JobTable = (typeof JOB_TABLES)[number];

export type HistoryEntry = Omit<RowOf<typeof tables.history>, 'kind' | 'detail'> & HistoryFacts;
export type Rows = {
  [Table in TableName]: Table extends 'history' ? HistoryEntry : RowOf<(typeof tables)[Table]>;
};
export type Row<Table extends TableName = TableName> = Rows[Table];

export type Company = Row<'company'>;
export type User = Row<'users'>;
export type Customer = Row<'customers'>;
export type Job = Row<'jobs'>;
export type OrderLine = Row<'orderLines'>;
export type ChargeLine = Row<'chargeLines'>;
export type Discount = Row<'discounts'>;
export type VisitTime = Row<'visitTimes'>;
export type Payment = Row<'payments'>;
export type Attachment = Row<'attachments'>;
export type Signature = Row<'signatures'>;
export type EstimateLine = Row<'estimateLines'>;
export type EstimateAnswer = Row<'estimateAnswers'>;
export type PartAssignment = Row<'partAssignments'>;
export type Order = Row<'orders'>;
export type Product = Row<'products'>;
export type SparePart = Row<'spareParts'>;
export type PriceListItem = Row<'priceList'>;
