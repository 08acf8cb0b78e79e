import type { DeviceAttachment } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Tag, Text, Touchable, Wrap } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { createStyles, type Tone } from '@/theme';
import { PhotoImage } from './PhotoImage';

const TONES = {
  pending: 'pending',
  uploading: 'info',
  done: 'success',
  failed: 'error',
  office: 'neutral',
  elsewhere: 'neutral',
} satisfies Record<string, Tone>;

function restingState({ uploadState, remoteKey, authorId }: DeviceAttachment): keyof typeof TONES {
  if (uploadState) return uploadState;
  if (remoteKey === null) return 'elsewhere';
  return authorId === null ? 'office' : 'done';
}

interface Props {
  photo: DeviceAttachment;
  name: string;
  /** The photo's record was refused, so its file is not being tried. */
  refused: boolean;
  onPress: () => void;
}

export function PhotoThumb({ photo, name, refused, onPress }: Props) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const uploading = useSyncStatus(({ upload }) => upload?.attachmentId === photo.id);
  const state = uploading ? 'uploading' : refused ? 'failed' : restingState(photo);
  return (
    <Touchable
      testID="photo"
      onPress={onPress}
      style={[styles.thumb, fontScale > 1.4 && styles.alone]}
    >
      <View style={styles.picture}>
        <PhotoImage
          photo={photo}
          label={name}
          resizeMode="cover"
          absent={<Icon name="cloud-offline-outline" color="muted" size={28} />}
        />
      </View>
      <Text variant="caption" weight="semibold" numberOfLines={2}>
        {photo.caption || name}
      </Text>
      <Wrap>
        <Tag tone={TONES[state]} label={t(`state.${state}`)} />
      </Wrap>
    </Touchable>
  );
}

const useStyles = createStyles(({ space }) => ({
  thumb: { width: '48%', gap: space.xs },
  alone: { width: '100%' },
  picture: { aspectRatio: 4 / 3 },
}));
