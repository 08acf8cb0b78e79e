import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';

export function AttentionBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const count = useQueueCounts().needAttention;
  if (count === 0) return null;
  const review = () => navigation.navigate('Menu', { screen: 'SyncQueue' });
  return (
    <Banner
      tone="error"
      title={t('banner.attention', { count })}
      action={<Button compact variant="dangerText" label={t('banner.review')} onPress={review} />}
    />
  );
}
