import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { Viewfinder, type Shutter } from '@/platform/camera';
import { createStyles } from '@/theme';

const t = wordsOf('photos');

interface Props {
  onPicture: (uri: string) => Promise<void>;
  onFailure: () => void;
  onClose: () => void;
}

export function CameraSheet({ onPicture, onFailure, onClose }: Props) {
  const styles = useStyles();
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const capture = () => shutter.current?.capture().then(onPicture, onFailure);

  return (
    <Sheet
      title={t('camera.title')}
      layout="fill"
      onClose={onClose}
      footer={
        <Button
          pill
          icon="camera"
          label={t('camera.shutter')}
          disabled={!ready}
          onPress={capture}
        />
      }
    >
      <View style={styles.frame}>
        <Viewfinder ref={shutter} onReady={() => setReady(true)} onFailure={onFailure} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
}));
