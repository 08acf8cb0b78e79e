import { StyleSheet } from 'react-native';
import { Button, Wrap } from '@/components/ui';
import { usePhotoPicker, type KeepPhoto } from '@/hooks/usePhotoPicker';
import { wordsOf } from '@/i18n';
import { CameraSheet } from './CameraSheet';
import { PhotoProblemBanner } from './PhotoProblemBanner';

const t = wordsOf('photos');

interface Props {
  /** How many more photos may be added. */
  room: number;
  onPhoto: KeepPhoto;
  /** In a form, whose own Save is the main action. */
  quiet?: boolean;
}

/** The buttons for the camera and the gallery, and what went wrong with either. */
export function PhotoSources({ room, onPhoto, quiet }: Props) {
  const { openCamera, openGallery, problem, camera } = usePhotoPicker(onPhoto);
  const shared = { compact: true, disabled: room <= 0, style: styles.button };
  return (
    <>
      <Wrap>
        <Button
          {...shared}
          variant={quiet ? 'outline' : undefined}
          icon="camera"
          label={t('take')}
          onPress={openCamera}
        />
        <Button
          {...shared}
          variant="outline"
          icon="images-outline"
          label={t('choose')}
          onPress={() => openGallery(room)}
        />
      </Wrap>
      {problem && <PhotoProblemBanner problem={problem} />}
      {camera && <CameraSheet {...camera} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
