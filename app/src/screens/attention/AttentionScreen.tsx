import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionCard } from '@/components/attention/AttentionCard';
import { ExpiredBanner } from '@/components/signIn/ExpiredBanner';
import { Banner, Button, EmptyState, Header, Loading, PageList, Screen } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useAttentionItems } from '@/hooks/useAttention';

export function AttentionScreen() {
  const { t } = useTranslation(['attention', 'common']);
  const { formatWhen } = useDates();
  const { data: items, dataUpdatedAt, isError, refetch } = useAttentionItems();
  const refresh = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refresh);

  function renderEmpty() {
    if (items)
      return (
        <EmptyState
          tone="completed"
          icon="checkmark-done"
          title={t('empty')}
          hint={t('emptyHint')}
        />
      );
    if (!isError) return <Loading />;
    return (
      <EmptyState icon="cloud-offline-outline" title={t('unavailable')} hint={t('unavailableHint')}>
        <Button label={t('common:tryAgain')} onPress={() => refetch()} />
      </EmptyState>
    );
  }

  const action = { icon: 'refresh', label: t('refresh'), onPress: refresh } as const;
  return (
    <Screen layout="fill" header={<Header leading="menu" title={t('title')} action={action} />}>
      <PageList
        spaced
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AttentionCard item={item} />}
        ListEmptyComponent={renderEmpty()}
        above={
          isError && (
            <>
              <ExpiredBanner />
              {items && (
                <Banner
                  tone="warning"
                  icon="cloud-offline"
                  title={t('stale', { time: formatWhen(dataUpdatedAt) })}
                  message={t('unavailableHint')}
                />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
