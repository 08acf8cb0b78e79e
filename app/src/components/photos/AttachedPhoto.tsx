import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui';
import { useJob } from '@/hooks/useJob';
import { PhotoSheet } from './PhotoSheet';
import { Thumbnail } from './Thumbnail';

interface Props {
  jobId: string;
  attachmentId: string;
  name: string;
}

/** The photo of a note or a cost, which opens full size. Nothing is shown once it is void. */
export function AttachedPhoto({ jobId, attachmentId, name }: Props) {
  const photo = useJob(jobId)?.attachments.find(({ id }) => id === attachmentId);
  const [isOpen, setOpen] = useState(false);
  if (!photo || photo.voidedAt) return null;
  return (
    <>
      <Touchable aria-label={name} onPress={() => setOpen(true)} style={styles.button}>
        <Thumbnail small photo={photo} label={name} />
      </Touchable>
      {isOpen && <PhotoSheet photo={photo} name={name} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
