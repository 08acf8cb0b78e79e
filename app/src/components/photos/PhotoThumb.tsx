import type { DeviceAttachment } from '@field-service/sync';
import { useWindowDimensions } from 'react-native';
import { Tag, Text, Touchable, Wrap } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import { createStyles, type Tone } from '@/theme';
import { photoState } from './photoState';
import { Thumbnail } from './Thumbnail';

const t = wordsOf('photos');

const TONES = {
  pending: 'pending',
  uploading: 'info',
  done: 'success',
  failed: 'error',
  office: 'neutral',
  elsewhere: 'neutral',
  notReceived: 'warning',
} satisfies Record<string, Tone>;

interface Props {
  photo: DeviceAttachment;
  name: string;
  /** The photo's record was refused, so its file is not being tried. */
  refused: boolean;
  onPress: () => void;
}

export function PhotoThumb({ photo, name, refused, onPress }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const uploading = useSyncStatus(({ uploadingIds }) => uploadingIds.has(photo.id));
  const resting = useSyncStatus(({ lastSyncAt }) =>
    refused ? 'failed' : photoState(photo, lastSyncAt),
  );
  const state = uploading ? 'uploading' : resting;
  const percent = Math.floor((100 * photo.sentBytes) / photo.bytes);
  const label = t(`state.${state}`);
  return (
    <Touchable
      testID="photo"
      onPress={onPress}
      style={[styles.thumb, fontScale > 1.4 && styles.alone]}
    >
      <Thumbnail photo={photo} label={name} />
      <Text variant="caption" weight="semibold" numberOfLines={2}>
        {photo.caption || name}
      </Text>
      <Wrap>
        <Tag
          tone={TONES[state]}
          label={percent > 0 ? t('partlySent', { label, percent }) : label}
        />
      </Wrap>
    </Touchable>
  );
}

const useStyles = createStyles(({ space }) => ({
  thumb: { width: '48%', gap: space.xs },
  alone: { width: '100%' },
}));
