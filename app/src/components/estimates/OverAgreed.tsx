import { agreedTotal } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

/** `total` is the customer's, as it is or as a line that is being entered would make it. */
export function OverAgreed({ detail, total }: { detail: JobDetail; total: number }) {
  const { t } = useTranslation('estimate');
  const money = useMoney();
  const agreed = agreedTotal(detail);
  if (agreed === null || total <= agreed) return null;
  return (
    <Banner
      testID="over-agreed"
      tone="warning"
      title={t('over', { over: money(total - agreed), agreed: money(agreed) })}
    />
  );
}
