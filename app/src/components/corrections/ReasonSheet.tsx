import type { Intent } from '@field-service/domain';
import { useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Sheet, Text } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { ReasonPicker } from './ReasonPicker';

interface Props {
  title: string;
  message: string;
  action: string;
  choices: readonly string[];
  toIntent: (id: string, reason: string) => Intent;
  onClose: () => void;
}

/** Confirms a change that cannot be taken back, and that needs a reason. */
export function ReasonSheet({ title, message, action, choices, toIntent, onClose }: Props) {
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [reason, setReason] = useState('');
  const [checked, setChecked] = useState(false);

  async function submit() {
    setChecked(true);
    if (reason.trim() && (await save([toIntent(idOf('change'), reason.trim())]))) onClose();
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill variant="danger" label={action} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{message}</Text>
      <ReasonPicker choices={choices} value={reason} onChange={setReason} checked={checked} />
    </Sheet>
  );
}
