import { MAX_LABEL_CHARS, type Attachment } from '@field-service/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, EmptyState, Field, Sheet, useConfirm, useToast } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: Attachment;
  name: string;
  onClose: () => void;
}

export function PhotoSheet({ photo, name, onClose }: Props) {
  const { t } = useTranslation('photos');
  const confirm = useConfirm();
  const toast = useToast();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [typed, setTyped] = useState<string | null>(null);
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
          <Button pill label={t('saveCaption')} disabled={!isChanged} onPress={saveCaption} />
        </>
      }
    >
      <PhotoImage
        photo={photo}
        label={name}
        resizeMode="contain"
        absent={
          <EmptyState
            icon="cloud-offline-outline"
            title={t('absent.title')}
            hint={t('absent.hint')}
          />
        }
      />
    </Sheet>
  );
}
