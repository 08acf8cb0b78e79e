import { characterCount, MAX_NOTE_CHARS } from '@field-service/domain';
import { useState } from 'react';
import { ReasonPicker } from '@/components/corrections/ReasonPicker';
import { DraftFooter } from '@/components/drafts/DraftFooter';
import { StaleNote } from '@/components/drafts/StaleNote';
import { PhotoField } from '@/components/photos/PhotoField';
import { photoIntent } from '@/components/photos/pickedPhoto';
import { Chip, Sheet, TextArea, ToggleRow, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDraftForm } from '@/hooks/useDrafts';
import { useSave } from '@/hooks/useSave';
import { useUndo } from '@/hooks/useUndo';
import { wordsOf } from '@/i18n';
import type { NoteForm } from './noteForm';
import { NotePhoto } from './NotePhoto';

const t = wordsOf(['job', 'notes']);

interface Props {
  jobId: string;
  initial: NoteForm;
  onClose: () => void;
}

export function NoteSheet({ jobId, initial, onClose }: Props) {
  const { notePhrases } = useAccount().company;
  const { form, edit, isKept } = useDraftForm(
    jobId,
    initial,
    ({ text, photo }) => !text.trim() && !photo,
  );
  const { save, failure } = useSave();
  const offerUndo = useUndo(jobId);
  const [checked, setChecked] = useState(false);
  const { text, customerVisible, replacesId, entityId, photo = null } = form;
  const length = characterCount(text);
  const tooLong =
    length > MAX_NOTE_CHARS ? t('note.tooLong', { max: MAX_NOTE_CHARS, length }) : null;

  async function submit() {
    setChecked(true);
    const reason = form.reason.trim() || null;
    if (!text.trim() || tooLong || (replacesId && !reason)) return;
    const attachmentId = photo?.id ?? form.attachmentId;
    const payload = {
      jobId,
      text,
      customerVisible,
      replacesId,
      reason,
      ...(attachmentId && { attachmentId }),
    };
    const note = { kind: 'addNote', id: form.changeId, entityId, payload } as const;
    const intents = photo ? [photoIntent(jobId, photo, 'photo'), note] : [note];
    const clearDraft = { jobId, key: form.key };
    if (!(await save(intents, { clearDraft }))) return;
    onClose();
    offerUndo(t('note.saved'), 'voidNote', replacesId ? [] : [entityId]);
  }
  const addPhrase = (phrase: string) =>
    edit({ text: text + (/\S$/.test(text) ? ' ' : '') + phrase });

  return (
    <Sheet
      title={t(replacesId ? 'note.correctTitle' : 'addNote')}
      onClose={onClose}
      footer={
        <DraftFooter failure={failure} isKept={isKept} label={t('note.save')} onSave={submit} />
      }
    >
      {replacesId ? <StaleNote jobId={jobId} form={form} edit={edit} /> : null}
      <TextArea
        autoFocus
        label={t('note.label')}
        value={text}
        onChangeText={(typed) => edit({ text: typed })}
        error={tooLong ?? (checked && !text.trim() ? t('note.blank') : null)}
      />
      <ToggleRow
        label={t('note.visible')}
        hint={t('note.visibleHint')}
        value={customerVisible}
        onChange={(shown) => edit({ customerVisible: shown })}
      />
      {replacesId ? (
        <ReasonPicker
          choices={t('corrections.reasons.note', { returnObjects: true })}
          value={form.reason}
          onChange={(reason) => edit({ reason })}
          checked={checked}
        />
      ) : (
        <Wrap>
          {notePhrases.map((phrase, index) => (
            <Chip key={index} icon="add" label={phrase} onPress={() => addPhrase(phrase)} />
          ))}
        </Wrap>
      )}
      {form.attachmentId ? (
        <NotePhoto jobId={jobId} subjectId={form.attachmentId} />
      ) : (
        <PhotoField
          label={t('notes:photo')}
          photo={photo}
          onChange={(picked) => edit({ photo: picked })}
        />
      )}
    </Sheet>
  );
}
