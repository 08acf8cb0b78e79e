import { SEARCH_RESULTS } from '@field-service/sync';
import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { JobCard } from '@/components/job/JobCard';
import { NoMatch } from '@/components/sync/NoMatch';
import {
  Box,
  byPlace,
  EmptyState,
  Header,
  ListEnd,
  PageList,
  Screen,
  SearchField,
} from '@/components/ui';
import { useJobSearch } from '@/hooks/useJobs';
import type { MenuParams } from '@/navigation/routes';
import { createStyles } from '@/theme';

const TYPING_PAUSE_MS = 150;

export function JobSearchScreen({ route, navigation }: DrawerScreenProps<MenuParams, 'JobSearch'>) {
  const { t } = useTranslation('calendar', { keyPrefix: 'search' });
  const styles = useStyles();
  // The search itself lives in the route, so that a reload repeats it.
  const searched = route.params?.q ?? '';
  const [typed, setTyped] = useState(searched);
  const search = useDebouncedCallback(
    (text: string) => navigation.setParams({ q: text.trim() || undefined }),
    TYPING_PAUSE_MS,
  );
  const latest = useJobSearch(searched);
  const found = searched === '' ? undefined : latest;

  return (
    <Screen layout="fill" header={<Header leading="menu" title={t('title')} />}>
      <Box style={styles.field}>
        <SearchField
          label={t('field')}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            search(text);
          }}
        />
      </Box>
      <PageList
        spaced
        data={found?.listings}
        keyExtractor={byPlace}
        renderItem={({ item }) => <JobCard listing={item} />}
        ListEmptyComponent={
          found ? (
            <NoMatch title={t('none', { text: found.text })} hint={t('noneHint')} />
          ) : (
            <EmptyState icon="search" title={t('prompt')} hint={t('promptHint')} />
          )
        }
        ListFooterComponent={
          found?.listings.length === SEARCH_RESULTS ? (
            <ListEnd text={t('capped', { count: SEARCH_RESULTS })} />
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  field: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
}));
