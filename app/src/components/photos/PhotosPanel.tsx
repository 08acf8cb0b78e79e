import { MAX_PHOTOS_PER_JOB } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Text, Wrap } from '@/components/ui';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { askForCamera } from '@/platform/camera';
import { createStyles } from '@/theme';
import { CameraSheet } from './CameraSheet';
import { PhotoProblemBanner } from './PhotoProblemBanner';
import { PhotoSheet } from './PhotoSheet';
import { PhotoThumb } from './PhotoThumb';

/** A job's photos and the ways to add one. It neither scrolls nor pads itself. */
export function PhotosPanel({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { addPicture, addFromGallery, problem, setProblem } = useAddPhotos(detail.job.id);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);

  const photos = detail.attachments
    .filter(({ kind }) => kind === 'photo')
    .map((photo, index) => ({ photo, name: t('photo', { number: index + 1 }) }));
  const viewed = photos.find(({ photo }) => photo.id === viewedId);
  const room = MAX_PHOTOS_PER_JOB - photos.length;

  async function openCamera() {
    const access = await askForCamera();
    setProblem(access === 'granted' ? null : access);
    setCameraOpen(access === 'granted');
  }

  return (
    <View style={styles.panel}>
      <Wrap>
        <Button
          compact
          icon="camera"
          label={t('take')}
          disabled={room <= 0}
          onPress={openCamera}
          style={styles.button}
        />
        <Button
          compact
          variant="outline"
          icon="images-outline"
          label={t('choose')}
          disabled={room <= 0}
          onPress={() => addFromGallery(room)}
          style={styles.button}
        />
      </Wrap>
      {problem && <PhotoProblemBanner problem={problem} />}
      {photos.length === 0 ? (
        <EmptyState icon="images-outline" title={t('empty.title')} hint={t('empty.hint')} />
      ) : (
        <Text variant="caption" color="muted">
          {t(room > 0 ? 'count' : 'full', { count: photos.length, max: MAX_PHOTOS_PER_JOB })}
        </Text>
      )}
      <View style={styles.grid}>
        {photos.map(({ photo, name }) => (
          <PhotoThumb
            key={photo.id}
            photo={photo}
            name={name}
            refused={detail.badges[photo.id]?.state === 'failed'}
            onPress={() => setViewedId(photo.id)}
          />
        ))}
      </View>
      {viewed && <PhotoSheet {...viewed} onClose={() => setViewedId(null)} />}
      {cameraOpen && (
        <CameraSheet
          onClose={() => setCameraOpen(false)}
          onPicture={(uri) => addPicture(uri).then(() => setCameraOpen(false))}
          onFailure={() => {
            setCameraOpen(false);
            setProblem('missing');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  panel: { gap: space.md },
  button: { flexGrow: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
}));
