import type { HistoryEntry } from '@field-service/domain';
import type { PickedPhoto } from '@/components/photos/pickedPhoto';
import { startForm, type DraftForm } from '@/hooks/useDrafts';

export interface NoteForm extends DraftForm {
  form: 'note';
  text: string;
  customerVisible: boolean;
  /** A new photo, which is saved along with the note. */
  photo?: PickedPhoto | null;
  /** The photo of the note that is being corrected, which the correction keeps. */
  attachmentId?: string | null;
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
    attachmentId: note.subjectId,
    replacesId: wasRefused ? note.replacesId : id,
  };
}
