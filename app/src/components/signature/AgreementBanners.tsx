import { changeSinceSigning } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { OverAgreed } from '@/components/estimates/OverAgreed';
import { Banner, Button } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useOpenIfGoingAhead } from '@/hooks/useOpenIfGoingAhead';
import { wordsOf } from '@/i18n';

const t = wordsOf('signature');

/** Says so when the job is no longer what the customer signed for, or costs more than they agreed. */
export function AgreementBanners({ detail }: { detail: JobDetail }) {
  const { takeSignature } = useOpenIfGoingAhead(detail.job);
  const money = useMoney();
  const change = changeSinceSigning(detail);
  if (!change) return <OverAgreed detail={detail} total={detail.bill.customer.total} />;
  const { signerName: name, signedTotal, total } = change;
  const words = { name, signed: money(signedTotal), total: money(total) };
  return (
    <Banner
      testID="changed-after-signing"
      tone="warning"
      title={t('changed.title')}
      message={t(total === signedTotal ? 'changed.goods' : 'changed.total', words)}
      action={
        <Button compact variant="text" label={t('changed.again')} onPress={() => takeSignature()} />
      }
    />
  );
}
