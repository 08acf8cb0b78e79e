import { standingSignature } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Button } from '@/components/ui';
import { useOpenIfGoingAhead } from '@/hooks/useOpenIfGoingAhead';

/** A delivery has Capture Signature instead. */
export function SignOffButton({
  detail: { job, signatures },
  style,
}: {
  detail: JobDetail;
  style: ViewStyle;
}) {
  const { t } = useTranslation('signature');
  const { takeSignature } = useOpenIfGoingAhead(job);
  if (job.type === 'delivery') return null;
  const isSigned = standingSignature(job, signatures) !== undefined;
  return (
    <Button
      compact
      variant="outline"
      icon={isSigned ? 'checkmark' : 'pencil-outline'}
      label={t('signOff')}
      onPress={() => takeSignature()}
      style={style}
    />
  );
}
