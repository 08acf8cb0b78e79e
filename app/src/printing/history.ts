import { customerEntries, type HistoryEntry, type Order } from '@field-service/domain';
import type { JobDetail, People } from '@field-service/sync';
import { orderName } from '@/components/parts/orderName';
import { authorName, wordEntry } from '@/utils/wordEntry';
import { paragraphs, printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';

type Records = Pick<JobDetail, 'job' | 'bill' | 'payments'> & { orders: readonly Order[] };

/** Reasons and captions are written for the office, with no Show to customer switch. */
const WITHOUT_BODY: readonly HistoryEntry['kind'][] = ['charge', 'status', 'photo', 'estimate'];

/** What the screen shows on other tabs, and so leaves out of an entry's own words. */
function particulars({ kind, detail }: HistoryEntry, orders: readonly Order[]): string | null {
  if (kind === 'charge' && detail.quantity !== 1)
    return t('quantity', { quantity: detail.quantity });
  if (kind !== 'part' || detail.orderId === null) return null;
  const order = orders.find(({ id }) => id === detail.orderId);
  return order ? orderName(order) : null;
}

function entryMarkup(
  entry: HistoryEntry,
  orders: readonly Order[],
  { company, colleagues }: People,
): Markup {
  const words = wordEntry(entry, company.currency, colleagues);
  // The value of a covered line is the shop's own business.
  const billTo = entry.kind === 'charge' ? entry.detail.billTo : null;
  const body = WITHOUT_BODY.includes(entry.kind) ? null : words.body;
  const amount = billTo && billTo !== 'customer' ? t(`covered.${billTo}`) : words.amount;
  return markup`<div class="entry">
    <small>${printedMoment(entry.createdAt)} · ${authorName(entry.authorId, colleagues)}</small>
    <p><b>${[words.title, amount].filter(Boolean).join(' · ')}</b></p>
    ${paragraphs([body, particulars(entry, orders)])}
  </div>`;
}

/** Oldest first. Internal notes, costs, conflicts and voided rows never reach the customer. */
export function history(
  records: Records,
  newestFirst: readonly HistoryEntry[],
  people: People,
): Markup {
  const entries = customerEntries(newestFirst, records).reverse();
  const fault = records.job.faultDescription;
  return markup`
    ${fault ? markup`<h2>${t('fault')}</h2>${paragraphs([fault])}` : null}
    <h2>${t('history')}</h2>
    ${entries.length > 0 ? entries.map((entry) => entryMarkup(entry, records.orders, people)) : paragraphs([t('noHistory')])}`;
}
