import { isLive, isShownToCustomer, type HistoryEntry } from '@field-service/domain';
import type { JobDetail, People } from '@field-service/sync';
import { authorName, wordEntry } from '@/utils/wordEntry';
import { paragraphs, printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';

type Records = Pick<JobDetail, 'job' | 'chargeLines' | 'payments'>;

/** Reasons and captions are written for the office, with no Show to customer switch. */
const WITHOUT_BODY: readonly HistoryEntry['kind'][] = ['charge', 'status', 'photo'];

function entryMarkup(entry: HistoryEntry, { company, colleagues }: People): Markup {
  const words = wordEntry(entry, company.currency, colleagues);
  // The value of a covered line is the shop's own business.
  const billTo = entry.kind === 'charge' ? entry.detail.billTo : null;
  const body = WITHOUT_BODY.includes(entry.kind) ? null : words.body;
  const amount = billTo && billTo !== 'customer' ? t(`covered.${billTo}`) : words.amount;
  return markup`<div class="entry">
    <small>${printedMoment(entry.createdAt)} · ${authorName(entry.authorId, colleagues)}</small>
    <p><b>${[words.title, amount].filter(Boolean).join(' · ')}</b></p>
    ${paragraphs([body])}
  </div>`;
}

/** Oldest first. Internal notes, costs, conflicts and voided rows never reach the customer. */
export function history(
  records: Records,
  newestFirst: readonly HistoryEntry[],
  people: People,
): Markup {
  const rows = [...records.chargeLines, ...records.payments];
  const voidedIds = new Set<string | null>(rows.filter((row) => !isLive(row)).map(({ id }) => id));
  const entries = newestFirst
    .filter((entry) => isLive(entry) && !voidedIds.has(entry.subjectId))
    .filter(({ customerVisible }) => customerVisible)
    .filter(({ kind, detail }) => kind !== 'charge' || isShownToCustomer(detail))
    .reverse();
  const fault = records.job.faultDescription;
  return markup`
    ${fault ? markup`<h2>${t('fault')}</h2>${paragraphs([fault])}` : null}
    <h2>${t('history')}</h2>
    ${entries.length > 0 ? entries.map((entry) => entryMarkup(entry, people)) : paragraphs([t('noHistory')])}`;
}
