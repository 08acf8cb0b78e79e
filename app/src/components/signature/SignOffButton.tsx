import { isSignedAsItStands } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import type { ViewStyle } from 'react-native';
import { Button } from '@/components/ui';
import { useOpenIfGoingAhead } from '@/hooks/useOpenIfGoingAhead';
import { wordsOf } from '@/i18n';

const t = wordsOf('signature');

/** A delivery has Capture Signature instead. */
export function SignOffButton({ detail, style }: { detail: JobDetail; style: ViewStyle }) {
  const { takeSignature } = useOpenIfGoingAhead(detail.job);
  if (detail.job.type === 'delivery') return null;
  return (
    <Button
      compact
      variant="outline"
      icon={isSignedAsItStands(detail) ? 'checkmark' : 'pencil-outline'}
      label={t('signOff')}
      onPress={() => takeSignature()}
      style={style}
    />
  );
}
