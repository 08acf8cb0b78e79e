import { SEARCH_RESULTS, type JobListing } from '@field-service/sync';
import { useDebounce } from 'use-debounce';
import { NoMatch } from '@/components/sync/NoMatch';
import { LedgerRow, ListEnd, PageList, Tag } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useJobSearch } from '@/hooks/useJobs';
import { wordsOf } from '@/i18n';
import { addressLine } from '@/utils/addressLine';
import { dayOf } from '@/utils/dates';
import { jobTitle } from '@/utils/jobTitle';

const t = wordsOf(['engineers', 'calendar']);

const TYPING_PAUSE_MS = 150;

interface Props {
  typed: string;
  onPick: (listing: JobListing) => void;
}

export function JobMatches({ typed, onPick }: Props) {
  const { formatDay } = useDates();
  const [text] = useDebounce(typed, TYPING_PAUSE_MS);
  const found = useJobSearch(text);
  return (
    <PageList
      data={found?.listings}
      keyExtractor={({ job }) => job.id}
      ListEmptyComponent={found && <NoMatch title={t('noMatch')} hint={t('noMatchHint')} />}
      ListFooterComponent={
        found?.listings.length === SEARCH_RESULTS ? (
          <ListEnd text={t('calendar:search.capped', { count: SEARCH_RESULTS })} />
        ) : null
      }
      renderItem={({ item }) => (
        <LedgerRow
          icon="location-outline"
          title={jobTitle(item.job)}
          excerpt={item.customer?.name}
          subtitle={addressLine(item.customer)}
          badge={<Tag tone="neutral" label={formatDay(dayOf(item.job.scheduledStart))} />}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}
