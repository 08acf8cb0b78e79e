import type { SparePart } from '@field-service/domain';
import { SEARCH_RESULTS } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { JobGate } from '@/components/job/JobGate';
import { AssignPartSheet } from '@/components/parts/AssignPartSheet';
import { PartRow } from '@/components/parts/PartRow';
import { NoMatch } from '@/components/sync/NoMatch';
import { byPlace, Header, ListEnd, PageList, Screen, SearchField, useToast } from '@/components/ui';
import { usePartSearch } from '@/hooks/useParts';
import type { RootParams } from '@/navigation/routes';
import { jobTitle } from '@/utils/jobTitle';

const SEARCH_DELAY_MS = 120;

export function PartsPickerScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParams, 'PartsPicker'>) {
  const { t } = useTranslation(['fieldwork', 'typing']);
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed, SEARCH_DELAY_MS, { leading: true });
  const parts = usePartSearch(search);
  const [picked, setPicked] = useState<SparePart | null>(null);

  function finish() {
    setPicked(null);
    toast({ message: t('parts.saved') });
    navigation.goBack();
  }
  return (
    <JobGate jobId={route.params.jobId}>
      {(detail) => (
        <Screen
          layout="fill"
          header={<Header title={t('parts.assign')} subtitle={jobTitle(detail.job)} />}
        >
          <PageList
            above={
              <SearchField
                autoFocus
                label={t('parts.search')}
                value={typed}
                onChangeText={setTyped}
              />
            }
            data={parts}
            keyExtractor={byPlace}
            renderItem={({ item }) => <PartRow part={item} onPick={setPicked} />}
            ListFooterComponent={
              parts?.length === SEARCH_RESULTS ? (
                <ListEnd text={t('typing:firstResults', { count: SEARCH_RESULTS })} />
              ) : null
            }
            ListEmptyComponent={
              parts && <NoMatch title={t('parts.noMatch')} hint={t('parts.noMatchHint')} />
            }
          />
          {picked && (
            <AssignPartSheet
              detail={detail}
              part={picked}
              onClose={() => setPicked(null)}
              onSaved={finish}
            />
          )}
        </Screen>
      )}
    </JobGate>
  );
}
