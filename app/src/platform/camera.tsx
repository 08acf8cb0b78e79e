import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export type CameraAccess = 'granted' | 'denied' | 'missing';

export async function askForCamera(): Promise<CameraAccess> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export interface Shutter {
  /** The picture's address, for `compressPhoto`. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady(): void;
  onFailure(): void;
}

/** Inside the app, because Android may kill an app while the system's camera is in front of it. */
export function Viewfinder({ ref, onReady, onFailure }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capture() {
      const picture = await view.current?.takePictureAsync();
      if (!picture) throw new Error('The camera is closed.');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      flash="auto"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
