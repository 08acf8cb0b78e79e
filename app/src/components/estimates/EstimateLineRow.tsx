import { asCharge, customerLine, type EstimateLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { lineToCorrect } from '@/components/charges/lineForm';
import { Byline } from '@/components/job/Byline';
import { IconButton, LedgerRow, useConfirm } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenForm } from '@/context/OpenForm';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { wordBillLine } from '@/utils/wordBillLine';

const t = wordsOf('estimate');

export function EstimateLineRow({
  detail: { job, badges },
  line,
}: {
  detail: JobDetail;
  line: EstimateLine;
}) {
  const { company } = useAccount();
  const open = useOpenForm();
  const confirm = useConfirm();
  const idOf = useFormIds();
  const { saveOrTell } = useSave();
  const charge = asCharge(line, job);
  const { title, details, amount } = wordBillLine(customerLine(charge), company.currency);

  async function remove() {
    const question = {
      title: t('remove.title', { title }),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const payload = { jobId: job.id };
    await saveOrTell([
      { kind: 'removeEstimateLine', id: idOf('remove'), entityId: line.id, payload },
    ]);
  }
  return (
    <LedgerRow
      testID="estimate-line"
      icon="create-outline"
      tone="info"
      title={title}
      subtitle={details.join(' · ')}
      amount={amount}
      onPress={() =>
        void open({
          ...lineToCorrect(charge, company, false),
          partId: charge.partId,
          onEstimate: true,
        })
      }
      trailing={
        <IconButton icon="trash-outline" label={t('remove.action', { title })} onPress={remove} />
      }
    >
      <Byline authorId={line.authorId} at={line.createdAt} badge={badges[line.id]} />
    </LedgerRow>
  );
}
