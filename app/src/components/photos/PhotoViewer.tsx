import type { ImageRef } from '@field-service/sync';
import { EmptyState, Loading } from '@/components/ui';
import { useImage } from '@/hooks/useAttachmentImage';
import { wordsOf } from '@/i18n';
import { ZoomedImage } from './ZoomedImage';

const t = wordsOf('photos');

/** A photo at full size, or why it cannot be shown. */
export function PhotoViewer({ photo, label }: { photo: ImageRef; label: string }) {
  const { uri, isLost } = useImage(photo);
  if (uri === undefined) return <Loading />;
  if (uri) return <ZoomedImage uri={uri} label={label} />;
  if (isLost) {
    return <EmptyState icon="alert-circle-outline" title={t('lost.title')} hint={t('lost.hint')} />;
  }
  const why = photo.remoteKey === null ? 'unsent' : 'absent';
  return (
    <EmptyState icon="cloud-offline-outline" title={t(`${why}.title`)} hint={t(`${why}.hint`)} />
  );
}
