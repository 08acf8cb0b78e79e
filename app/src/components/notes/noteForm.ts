import type { HistoryEntry } from '@field-service/domain';
import { startForm, type DraftForm } from '@/hooks/useDrafts';

export interface NoteForm extends DraftForm {
  form: 'note';
  text: string;
  customerVisible: boolean;
}

export const blankNote = (): NoteForm => ({
  ...startForm('note'),
  text: '',
  customerVisible: false,
});

/** A note that the store refused was never there, so it is written again rather than replaced. */
export function noteToCorrect(note: HistoryEntry, wasRefused: boolean): NoteForm {
  const { id, text, customerVisible } = note;
  return {
    ...startForm('note', id),
    text,
    customerVisible,
    replacesId: wasRefused ? note.replacesId : id,
  };
}
