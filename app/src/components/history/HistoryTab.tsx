import type { HistoryEntry, HistoryKind } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Chip, EmptyState, ListHeading, PageList, SearchField } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useReadAllNotes } from '@/hooks/useNotes';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { dayOf } from '@/utils/dates';
import { HistoryRow } from './HistoryRow';
import { useFoundHistory } from './useFoundHistory';

const t = wordsOf('job');

const PAGE_ENTRIES = 40;
const SEARCH_DELAY_MS = 80;
const FILTERS = {
  all: undefined,
  notes: ['note'],
  money: ['charge', 'cost', 'discount', 'estimate', 'payment', 'claim'],
  status: ['status', 'visit', 'conflict'],
  parts: ['part'],
  proof: ['photo', 'signature', 'serial'],
} satisfies Record<string, HistoryKind[] | undefined>;
type Filter = keyof typeof FILTERS;
/** An entry that arrives above keeps the one being read where it is. Browsers do so by themselves. */
const KEEP_PLACE = { minIndexForVisible: 1, autoscrollToTopThreshold: 8 };

/** Puts each day's date before its entries. */
function withDays(entries: readonly HistoryEntry[]): (HistoryEntry | string)[] {
  let lastDay = '';
  return entries.flatMap((entry) => {
    const day = dayOf(entry.createdAt);
    const isNewDay = day !== lastDay;
    lastDay = day;
    return isNewDay ? [day, entry] : [entry];
  });
}

export function HistoryTab({ detail }: { detail: JobDetail }) {
  const { formatDay } = useDates();
  const styles = useStyles();
  const [filter, setFilter] = useState<Filter>('all');
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed, SEARCH_DELAY_MS);
  const [limit, setLimit] = useState(PAGE_ENTRIES);
  const entries = useFoundHistory(detail.job.id, search, { kinds: FILTERS[filter], limit });
  const newIds = useReadAllNotes(detail);
  const isNarrowed = filter !== 'all' || search.trim() !== '';
  const filters = (Object.keys(FILTERS) as Filter[]).filter(
    (each) => each !== 'parts' || detail.job.type !== 'delivery',
  );

  const above = (
    <>
      <SearchField label={t('history.search')} value={typed} onChangeText={setTyped} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        {filters.map((each) => (
          <Chip
            key={each}
            label={t(`history.filters.${each}`)}
            selected={each === filter}
            onPress={() => setFilter(each)}
          />
        ))}
      </ScrollView>
    </>
  );
  const empty = isNarrowed ? 'noMatch' : 'empty';
  return (
    <PageList
      above={above}
      data={withDays(entries ?? [])}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListHeading title={formatDay(item)} />
        ) : (
          <HistoryRow entry={item} badge={detail.badges[item.id]} isNew={newIds.has(item.id)} />
        )
      }
      maintainVisibleContentPosition={KEEP_PLACE}
      onEndReached={() => entries?.length === limit && setLimit(limit + PAGE_ENTRIES)}
      ListEmptyComponent={
        entries && (
          <EmptyState
            icon="time-outline"
            title={t(`history.${empty}`)}
            hint={t(`history.${empty}Hint`)}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ space }) => ({ filters: { gap: space.sm } }));
