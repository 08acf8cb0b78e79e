import type { HistoryEntry } from '@field-service/domain';
import { z } from 'zod';
import { pickedPhoto } from '@/components/photos/pickedPhoto';
import { draftFields, startForm } from '@/hooks/useDrafts';

export const noteForm = draftFields.extend({
  form: z.literal('note'),
  text: z.string(),
  customerVisible: z.boolean(),
  /** A new photo, which is saved along with the note. */
  photo: pickedPhoto.nullish(),
  /** The photo of the note that is being corrected, which the correction keeps. */
  attachmentId: z.string().nullish(),
});
export type NoteForm = z.output<typeof noteForm>;

export const blankNote = (): NoteForm => ({
  ...startForm('note'),
  text: '',
  customerVisible: false,
});

/** A note that the server refused was never there, so it is written again rather than replaced. */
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
