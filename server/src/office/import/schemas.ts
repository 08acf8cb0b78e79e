import { BILL_TO, CATEGORIES, chargeLineTerms, fields, JOB_STATUSES } from '@field-service/domain';
import { JOB_TYPES, MAX_QUANTITY, PAYMENT_METHODS, ROLES, UNITS } from '@field-service/domain';
import { z } from 'zod';

const MAX_LIST_ITEMS = 100;
const MAX_STOCK = 1e9;
/** With its figure, it must fit the memo of a change's answer. */
const MAX_COUNT_REF_CHARS = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const { label, blankableLabel, instant, price } = fields;
export const officeKey = z.string().trim().pipe(label);
const stockQty = z.int().min(-MAX_STOCK).max(MAX_STOCK);
const lines = z.array(blankableLabel).max(MAX_LIST_ITEMS);
export const password = z.string().min(8, 'must be 8 characters or more').max(1000);

/** Only its key is always needed: for a known key, fields that are left out stay as they are. */
function keyed<Key extends string, Shape extends z.ZodRawShape>(key: Key, shape: Shape) {
  const keyShape = { [key]: officeKey } as Record<Key, typeof officeKey>;
  return z.object(shape).partial().extend(keyShape);
}

const stocked = { description: label, price, stockQty, active: z.boolean() };

const jobLine = keyed('ref', {
  product: officeKey,
  /** Zero takes the line off the job. */
  qty: z.int().min(0).max(MAX_QUANTITY),
  unitPrice: price,
  description: label,
  serialRequired: z.boolean(),
});
const jobCharge = keyed('ref', chargeLineTerms.shape);
const jobPayment = keyed('ref', {
  amount: fields.signedAmount,
  method: z.enum(PAYMENT_METHODS),
  reference: blankableLabel.nullable(),
  takenAt: instant,
  // Only a refund is below zero. The field makes those, and the office books them back by their id.
}).refine(({ ref, amount = 1 }) => amount > 0 || z.regexes.guid.test(ref.replace(/:add$/i, '')), {
  path: ['amount'],
  error: 'must be more than zero',
});
const jobNote = keyed('ref', {
  text: fields.note,
  customerVisible: z.boolean(),
  createdAt: instant,
});

export const companyRecord = z
  .strictObject({
    name: label,
    paymentsEnabled: z.boolean(),
    taxRate: fields.taxRate,
    timeZone: label.refine(isTimeZone, 'must be a time zone such as Europe/London'),
    pricesIncludeTax: z.boolean(),
    markupPercent: z.number().min(0).max(10_000),
    discountLimitPercent: z.number().min(0).max(100).nullable(),
    addressLines: lines,
    taxNumber: blankableLabel.nullable(),
    notePhrases: z.array(label).max(MAX_LIST_ITEMS),
    terms: z.union([blankableLabel, fields.note]).nullable(),
  })
  .partial();
export type CompanySettings = z.input<typeof companyRecord>;

export const recordSchemas = {
  users: keyed('username', {
    displayName: label,
    role: z.enum(ROLES),
    password,
    active: z.boolean(),
  }),
  customers: keyed('ref', {
    name: label,
    addressLines: lines,
    postcode: blankableLabel.nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    phoneNote: z.union([blankableLabel, fields.note]).nullable(),
  }),
  products: keyed('code', stocked),
  spareParts: keyed('code', {
    ...stocked,
    cost: price.nullable(),
    /** Tells this `stockQty` from an earlier count with the same figure. */
    countRef: label.max(MAX_COUNT_REF_CHARS),
  }),
  priceList: keyed('code', {
    description: label,
    unitPrice: fields.signedAmount,
    category: z.enum(CATEGORIES),
    unit: z.enum(UNITS).nullable(),
    minimumQuantity: fields.quantity.nullable(),
    cost: price.nullable(),
    taxable: z.boolean(),
    active: z.boolean(),
  }),
  orders: keyed('number', { customer: officeKey }),
  jobs: keyed('number', {
    type: z.enum(JOB_TYPES),
    customer: officeKey,
    assignee: officeKey,
    scheduledStart: instant,
    scheduledEnd: instant,
    itemDescription: label,
    product: officeKey.nullable(),
    serial: blankableLabel.nullable(),
    faultDescription: z.union([blankableLabel, fields.note]).nullable(),
    billTo: z.enum(BILL_TO),
    claimRef: blankableLabel.nullable(),
    status: z.enum(JOB_STATUSES),
    statusAt: instant.nullable(),
    lines: z.array(jobLine),
    charges: z.array(jobCharge),
    payments: z.array(jobPayment),
    notes: z.array(jobNote),
  }),
};

export type ImportKey = keyof typeof recordSchemas;
export type ImportRecord<Key extends ImportKey> = z.output<(typeof recordSchemas)[Key]>;

/** The whole import. It is checked a record at a time, so that memory stays in step with its size. */
export const importBody = z
  .strictObject({
    company: companyRecord,
    users: z.array(recordSchemas.users),
    customers: z.array(recordSchemas.customers),
    products: z.array(recordSchemas.products),
    spareParts: z.array(recordSchemas.spareParts),
    priceList: z.array(recordSchemas.priceList),
    orders: z.array(recordSchemas.orders),
    jobs: z.array(recordSchemas.jobs),
  })
  .partial();
export type ImportBody = z.input<typeof importBody>;
