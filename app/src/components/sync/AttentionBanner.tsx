import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';
import { LateDiscards } from './LateDiscards';

export function AttentionBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const count = useQueueCounts().needAttention;
  const review = () => navigation.navigate('Menu', { screen: 'SyncQueue' });
  return (
    <>
      <LateDiscards />
      {count > 0 && (
        <Banner
          tone="error"
          title={t('banner.attention', { count })}
          action={
            <Button compact variant="dangerText" label={t('banner.review')} onPress={review} />
          }
        />
      )}
    </>
  );
}
