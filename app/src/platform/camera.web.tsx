import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';

import type * as Phone from './camera';
import { toJpegUri } from './jpegUri';
import { whiteJpeg } from './whiteJpeg';

// expo-camera's web code takes the browser's default of 640 px, too coarse for a rating plate.
const openCamera = () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 2000, height: 1500 },
  });
const close = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const askForCamera: typeof Phone.askForCamera = async () => {
  try {
    close(await openCamera());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing';
  }
};

export function Viewfinder({ ref, onReady, onFailure }: Phone.ViewfinderProps) {
  const view = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => view.current && (view.current.srcObject = stream),
      () => fail(),
    );
    return () => void opening.then(close, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      const video = view.current;
      if (!video) throw new Error('The camera is closed.');
      const size = { width: video.videoWidth, height: video.videoHeight };
      return toJpegUri(await whiteJpeg(size, (context) => context.drawImage(video, 0, 0)));
    },
  }));

  return (
    <video ref={view} autoPlay muted playsInline aria-hidden onPlaying={onReady} style={fill} />
  );
}

const fill: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
