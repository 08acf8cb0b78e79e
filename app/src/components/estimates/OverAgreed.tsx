import { agreedTotal } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { Banner } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf('estimate');

/** `total` is the customer's, as it is or as a line that is being entered would make it. */
export function OverAgreed({ detail, total }: { detail: JobDetail; total: number }) {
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
