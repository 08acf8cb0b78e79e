import type { PartAssignment, SparePart } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Sheet, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { PartBilling } from './PartBilling';
import { partBill, type BillingChoice } from './partFitting';

const t = wordsOf('money', 'parts');

interface Props {
  detail: JobDetail;
  assignment: PartAssignment;
  part: SparePart;
  onClose: () => void;
  onSaved: () => void;
  /** Offered when the user came to assign this part, and may mean one more of it. */
  onAnother?: () => void;
}

/** Bills a part that the job has already, and whose stock has therefore moved. */
export function FitPartSheet({ detail, assignment, part, onClose, onSaved, onAnother }: Props) {
  const { save, failure } = useSave();
  const idOf = useFormIds();
  const [choice, setChoice] = useState<BillingChoice>({ payer: null });
  const [checked, setChecked] = useState(false);
  const { id: entityId, jobId, qty, target } = assignment;
  const bill = partBill(part, qty, choice, detail, useAccount().company);

  async function submit() {
    setChecked(true);
    const { fitting } = bill;
    if (!fitting) return;
    if (
      await save([{ kind: 'fitPart', id: idOf('change'), entityId, payload: { jobId, fitting } }])
    )
      onSaved();
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t(target === 'job' ? 'bill' : 'markFitted')} onPress={submit} />
    </>
  );
  return (
    <Sheet title={part.description} onClose={onClose} footer={footer}>
      <Text color="muted">{t(target === 'job' ? 'unlinked' : 'wasOrdered', { qty })}</Text>
      <PartBilling
        bill={bill}
        detail={detail}
        choice={choice}
        checked={checked}
        onChange={setChoice}
      />
      {onAnother && <Button compact variant="text" label={t('another')} onPress={onAnother} />}
    </Sheet>
  );
}
