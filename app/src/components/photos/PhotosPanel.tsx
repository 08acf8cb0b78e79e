import { MAX_PHOTOS_PER_JOB } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { Box, EmptyState, Text } from '@/components/ui';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { PhotoSheet } from './PhotoSheet';
import { PhotoSources } from './PhotoSources';
import { PhotoThumb } from './PhotoThumb';
import { photoIntent, type PickedPhoto } from './pickedPhoto';

const t = wordsOf('photos');

/** A job's photos and the ways to add one. It neither scrolls nor pads itself. */
export function PhotosPanel({ detail }: { detail: JobDetail }) {
  const styles = useStyles();
  const { saveOrTell } = useSave();
  const [viewedId, setViewedId] = useState<string | null>(null);

  const photos = detail.attachments
    .filter(({ kind, voidedAt }) => kind === 'photo' && !voidedAt)
    .map((photo, index) => ({ photo, name: t('photo', { number: index + 1 }) }));
  const viewed = photos.find(({ photo }) => photo.id === viewedId);
  const room = MAX_PHOTOS_PER_JOB - photos.length;

  function add(photo: PickedPhoto, jpeg: Uint8Array) {
    return saveOrTell([photoIntent(detail.job.id, photo, 'photo')], {
      files: { [photo.id]: jpeg },
    });
  }

  return (
    <Box style={styles.panel}>
      <PhotoSources room={room} onPhoto={add} />
      {photos.length === 0 ? (
        <EmptyState icon="images-outline" title={t('empty.title')} hint={t('empty.hint')} />
      ) : (
        <Text variant="caption" color="muted">
          {t(room > 0 ? 'count' : 'full', { count: photos.length, max: MAX_PHOTOS_PER_JOB })}
        </Text>
      )}
      <Box style={styles.grid}>
        {photos.map(({ photo, name }) => (
          <PhotoThumb
            key={photo.id}
            photo={photo}
            name={name}
            refused={detail.badges[photo.id]?.state === 'failed'}
            onPress={() => setViewedId(photo.id)}
          />
        ))}
      </Box>
      {viewed && <PhotoSheet {...viewed} onClose={() => setViewedId(null)} />}
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  panel: { gap: space.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
}));
