import { MAX_LABEL_CHARS, mayVoid, type Attachment } from '@field-service/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReasonSheet } from '@/components/corrections/ReasonSheet';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Field, Sheet, useConfirm, useToast, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { PhotoViewer } from './PhotoViewer';

const t = wordsOf('photos');

interface Props {
  photo: Attachment;
  name: string;
  onClose: () => void;
}

export function PhotoSheet({ photo, name, onClose }: Props) {
  const confirm = useConfirm();
  const toast = useToast();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [typed, setTyped] = useState<string | null>(null);
  const [isVoiding, setVoiding] = useState(false);
  const { user } = useAccount();
  const caption = typed ?? photo.caption ?? '';
  const isChanged = caption.trim() !== (photo.caption ?? '');

  async function saveCaption() {
    const payload = { jobId: photo.jobId, caption: caption.trim() };
    if (!(await save([{ kind: 'setCaption', id: idOf('caption'), entityId: photo.id, payload }])))
      return;
    onClose();
    toast({ message: t('captionSaved') });
  }

  async function close() {
    const question = {
      title: t('discardCaption.title'),
      confirmLabel: t('discardCaption.confirm'),
      cancelLabel: t('discardCaption.cancel'),
    };
    if (!isChanged || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={name}
      layout="fill"
      onClose={() => void close()}
      footer={
        <>
          <Field
            label={t('caption')}
            value={caption}
            onChangeText={setTyped}
            maxLength={MAX_LABEL_CHARS}
          />
          <NotSaved failure={failure} />
          <Wrap>
            {mayVoid(user, photo) && (
              <Button
                variant="dangerText"
                label={t('void.open')}
                onPress={() => setVoiding(true)}
              />
            )}
            <Button
              pill
              label={t('saveCaption')}
              disabled={!isChanged}
              onPress={saveCaption}
              style={styles.save}
            />
          </Wrap>
        </>
      }
    >
      <PhotoViewer photo={photo} label={name} />
      {isVoiding && (
        <ReasonSheet
          title={t('void.title', { name })}
          message={t('void.message')}
          action={t('void.confirm')}
          choices={t('void.reasons', { returnObjects: true })}
          toIntent={(id, reason) => ({
            kind: 'voidAttachment',
            id,
            entityId: photo.id,
            payload: { jobId: photo.jobId, reason },
          })}
          onClose={() => setVoiding(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
