import { SyncFailure } from '@field-service/sync';
import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ExpiredBanner } from '@/components/signIn/ExpiredBanner';
import { Banner, Button, EmptyState, Header, Loading, PageList, Screen } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { i18n, wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf(['attention', 'common']);

interface Props<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  above: ReactNode;
  empty: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

function whyUnavailable(error: unknown): string {
  const code = error instanceof SyncFailure && error.code;
  if (code === 'not_found') return i18n.t('attention:olderServerHint');
  return code === 'unreachable' ? i18n.t('attention:unavailableHint') : describeThrown(error);
}

/** The screen of a list that is kept at the server. With no connection it says how old it is. */
export function OfficeList<Item extends { id: string }>(props: Props<Item>) {
  const { formatWhen } = useDates();
  const { data: items, dataUpdatedAt, error, isError, refetch } = props.query;
  const refresh = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refresh);

  function renderEmpty() {
    if (items) return props.empty;
    if (!isError) return <Loading />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('unavailable')}
        hint={whyUnavailable(error)}
      >
        <Button label={t('common:tryAgain')} onPress={() => refetch()} />
      </EmptyState>
    );
  }

  const action = { icon: 'refresh', label: t('refresh'), onPress: refresh } as const;
  return (
    <Screen layout="fill" header={<Header leading="menu" title={props.title} action={action} />}>
      <PageList
        spaced
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => props.renderItem(item)}
        ListEmptyComponent={renderEmpty()}
        above={
          <>
            {props.above}
            {isError && <ExpiredBanner />}
            {isError && items && (
              <Banner
                tone="warning"
                icon="cloud-offline"
                title={t('stale', { time: formatWhen(dataUpdatedAt) })}
                message={whyUnavailable(error)}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
