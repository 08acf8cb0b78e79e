import { Text } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('job');

export function VoidReason({ reason }: { reason: string }) {
  return (
    <Text variant="caption" color="danger">
      {t('corrections.voidedBecause', { reason })}
    </Text>
  );
}
