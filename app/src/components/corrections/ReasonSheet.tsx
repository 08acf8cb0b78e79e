import type { Intent } from '@field-service/domain';
import { useState, type ReactNode } from 'react';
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
  /** More changes to save with it, which `children` may ask about. */
  alongside?: (reason: string) => Intent[];
  children?: ReactNode;
  onClose: () => void;
}

/** Confirms a change that cannot be taken back, and that needs a reason. */
export function ReasonSheet(props: Props) {
  const { title, message, action, choices, toIntent, alongside, children, onClose } = props;
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [reason, setReason] = useState('');
  const [checked, setChecked] = useState(false);

  async function submit() {
    setChecked(true);
    const why = reason.trim();
    if (!why) return;
    if (await save([toIntent(idOf('change'), why), ...(alongside?.(why) ?? [])])) onClose();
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
      {children}
      <ReasonPicker choices={choices} value={reason} onChange={setReason} checked={checked} />
    </Sheet>
  );
}
