import {
  BILL_TO,
  CATEGORIES,
  JOB_STATUSES,
  JOB_TYPES,
  PAYMENT_METHODS,
  ROLES,
  UNITS,
} from '@field-service/domain';
import type { ImportKey } from '../office/import/schemas';
import {
  amount,
  choice,
  code,
  cost,
  count,
  degrees,
  flag,
  lines,
  quantity,
  text,
  verbatim,
} from './cells';
import type { CellReader } from './cells';
import {
  catalogueHeadings,
  CUSTOMER_HEADINGS,
  JOB_HEADINGS,
  USER_HEADINGS,
} from './commonHeadings';
import type { Layout } from './header';
import { endMoment, moment } from './moments';

export interface FileKind extends Omit<Layout, 'fields'> {
  /** The key of an office import that its records go under, which is also their table. */
  list: ImportKey;
  readers: Record<string, CellReader>;
}

const stocked = { code, description: text, price: amount, stockQty: count, active: flag };
const stockAliases = { stock: 'stockQty', stockquantity: 'stockQty' };
const addressAliases = ['', '1', '2', '3', '4', '5'].flatMap((number) => [
  [`address${number}`, 'addressLines'] as const,
  [`addressline${number}`, 'addressLines'] as const,
]);
const unitAliases = Object.fromEntries(
  [
    ['each', 'ea', 'item', 'unit', 'job', 'visit', 'fixed'],
    ['hour', 'hours', 'hourly', 'hr', 'hrs', 'h'],
    ['mile', 'miles', 'mi'],
    ['km', 'kilometre', 'kilometres', 'kilometer', 'kilometers'],
  ].flatMap((words) =>
    words.flatMap((word) => [
      [word, words[0]],
      [`per${word}`, words[0]],
    ]),
  ),
) as Record<string, string>;

/** The files that `import` reads. What a value may be is for the import itself to say. */
export const FILE_KINDS = {
  users: {
    list: 'users',
    key: 'username',
    common: USER_HEADINGS,
    readers: {
      username: code,
      displayName: text,
      role: choice(ROLES),
      password: verbatim,
      active: flag,
    },
  },
  customers: {
    list: 'customers',
    key: 'ref',
    common: CUSTOMER_HEADINGS,
    readers: {
      ref: code,
      name: text,
      addressLines: lines,
      postcode: code,
      lat: degrees,
      lng: degrees,
      phoneNote: text,
    },
    aliases: { ...Object.fromEntries(addressAliases), latitude: 'lat', longitude: 'lng' },
    spreadField: 'addressLines',
  },
  products: {
    list: 'products',
    key: 'code',
    common: catalogueHeadings('price'),
    readers: stocked,
    aliases: stockAliases,
  },
  parts: {
    list: 'spareParts',
    key: 'code',
    common: catalogueHeadings('price'),
    readers: { ...stocked, cost, countRef: text },
    aliases: stockAliases,
  },
  prices: {
    list: 'priceList',
    key: 'code',
    common: catalogueHeadings('unitPrice'),
    readers: {
      code,
      description: text,
      unitPrice: amount,
      category: choice(CATEGORIES, { labor: 'labour' }),
      unit: choice(UNITS, unitAliases),
      minimumQuantity: quantity,
      cost,
      taxable: flag,
      active: flag,
    },
    aliases: { price: 'unitPrice' },
  },
  jobs: {
    list: 'jobs',
    key: 'number',
    common: JOB_HEADINGS,
    readers: {
      number: code,
      type: choice(JOB_TYPES),
      customer: code,
      assignee: code,
      // It is read as part of the start and the end.
      date: () => undefined,
      scheduledStart: moment,
      scheduledEnd: endMoment,
      itemDescription: text,
      product: code,
      serial: code,
      faultDescription: text,
      billTo: choice(BILL_TO),
      claimRef: code,
      status: choice(JOB_STATUSES, { canceled: 'cancelled' }),
      statusAt: moment,
      ref: code,
      qty: count,
      unitPrice: amount,
      description: text,
      serialRequired: flag,
      deposit: amount,
      depositMethod: choice(PAYMENT_METHODS, { check: 'cheque', banktransfer: 'transfer' }),
    },
    aliases: { jobnumber: 'number', quantity: 'qty', lineref: 'ref' },
  },
} satisfies Record<string, FileKind>;

export type FileKindName = keyof typeof FILE_KINDS;
