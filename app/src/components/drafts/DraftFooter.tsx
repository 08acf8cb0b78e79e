import type { ComponentProps } from 'react';
import { Button } from '@/components/ui';
import { DraftState } from './DraftState';

interface Props extends ComponentProps<typeof DraftState> {
  label: string;
  onSave: () => Promise<void>;
}

export function DraftFooter({ label, onSave, ...state }: Props) {
  return (
    <>
      <DraftState {...state} />
      <Button pill label={label} onPress={onSave} />
    </>
  );
}
