import { type Statement } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { NameField } from '@/components/signature/NameField';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Sheet, Text, useToast } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';

const t = wordsOf(['estimate', 'signature']);

interface Props {
  detail: JobDetail;
  statement: Statement;
  onClose: () => void;
}

export function PhoneAgreementSheet({ detail: { job, customer }, statement, onClose }: Props) {
  const money = useMoney();
  const toast = useToast();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [name, setName] = useState(customer?.name ?? '');
  const [checked, setChecked] = useState(false);
  const agreedBy = name.trim();

  async function submit() {
    setChecked(true);
    if (agreedBy === '') return;
    const payload = { jobId: job.id, statement, agreedBy };
    const ids = { id: idOf('change'), entityId: idOf('answer') };
    if (!(await save([{ kind: 'acceptEstimate', ...ids, payload }]))) return;
    onClose();
    toast({ message: t('signature:concluded.estimate') });
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t('phone.save')} onPress={submit} />
    </>
  );
  return (
    <Sheet title={t('phone.action')} onClose={onClose} footer={footer}>
      <Text color="muted">{t('phone.message', { total: money(statement.total) })}</Text>
      <NameField
        label={t('phone.who')}
        value={name}
        onChangeText={setName}
        error={checked && agreedBy === '' ? t('phone.whoMissing') : null}
        selectTextOnFocus
      />
    </Sheet>
  );
}
