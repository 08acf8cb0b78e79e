import { foldText, hasWords, searchWords, type HistoryEntry } from '@field-service/domain';
import type { HistoryFilter, People } from '@field-service/sync';
import { useMemo } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useHistory } from '@/hooks/useHistory';
import { wordsOf } from '@/i18n';
import { authorName, wordEntry } from '@/utils/wordEntry';

const t = wordsOf('job');

function shownWords(entry: HistoryEntry, { company, colleagues }: People) {
  const { title, body, amount } = wordEntry(entry, company.currency, colleagues);
  return [
    title,
    body,
    amount,
    authorName(entry.authorId, colleagues),
    entry.kind === 'note' && entry.customerVisible && t('history.customerSees'),
    entry.voidReason && t('corrections.voidedBecause', { reason: entry.voidReason }),
  ].filter(Boolean);
}

/** A search is of the words that each row shows, which only the app knows, so it reads every entry. */
export function useFoundHistory(jobId: string, typed: string, { kinds, limit }: HistoryFilter) {
  const people = useAccount();
  const { formatMoment } = useDates();
  const isSearch = typed.trim() !== '';
  const entries = useHistory(jobId, { kinds, limit: isSearch ? undefined : limit });
  const searched = isSearch ? entries : undefined;
  const texts = useMemo(
    () =>
      searched?.map((entry) =>
        foldText([...shownWords(entry, people), formatMoment(entry.createdAt)].join('\n')),
      ),
    [searched, people, formatMoment],
  );
  if (!texts) return entries;
  const words = searchWords(typed);
  return entries?.filter((_, index) => hasWords(texts[index] ?? '', words)).slice(0, limit);
}
