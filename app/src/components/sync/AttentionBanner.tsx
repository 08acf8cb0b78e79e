import { useNavigation } from '@react-navigation/native';
import { Banner, Button } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';
import { wordsOf } from '@/i18n';
import { LateDiscards } from './LateDiscards';

const t = wordsOf('sync');

export function AttentionBanner() {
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
