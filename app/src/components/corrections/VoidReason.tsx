import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

export function VoidReason({ reason }: { reason: string }) {
  const { t } = useTranslation('job');
  return (
    <Text variant="caption" color="danger">
      {t('corrections.voidedBecause', { reason })}
    </Text>
  );
}
