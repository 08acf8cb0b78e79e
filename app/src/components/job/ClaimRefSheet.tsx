import { characterCount, MAX_LABEL_CHARS, type Job } from '@field-service/domain';
import { useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Field, Sheet, useConfirm } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';

const t = wordsOf('notes', 'claim');

export function ClaimRefSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const idOf = useFormIds();
  const confirm = useConfirm();
  const { save, failure } = useSave();
  // Null until something is typed, so that an untouched sheet cannot undo the office's change.
  const [typed, setTyped] = useState<string | null>(null);
  const claimRef = typed === null ? job.claimRef : typed.trim() || null;
  const isChanged = claimRef !== job.claimRef;
  const isTooLong = characterCount(claimRef ?? '') > MAX_LABEL_CHARS;

  async function submit() {
    if (isTooLong) return;
    const payload = { jobId: job.id, claimRef };
    const intent = { kind: 'setClaimRef', id: idOf('change'), entityId: job.id, payload } as const;
    if (!isChanged || (await save([intent]))) onClose();
  }
  async function close() {
    const question = { title: t('unsaved'), confirmLabel: t('discard'), destructive: true };
    if (!isChanged || (await confirm(question))) onClose();
  }
  return (
    <Sheet
      title={t('label')}
      onClose={() => void close()}
      footer={
        <>
          <NotSaved failure={failure} />
          <Button pill label={t('save')} onPress={submit} />
        </>
      }
    >
      <Field
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('field')}
        hint={t('hint')}
        error={isTooLong ? t('tooLong', { max: MAX_LABEL_CHARS }) : null}
        value={typed ?? job.claimRef ?? ''}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
