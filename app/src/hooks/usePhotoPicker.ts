import { useState } from 'react';
import { newId } from '@/api/engine';
import type { PickedPhoto } from '@/components/photos/pickedPhoto';
import { useSession } from '@/context/SessionProvider';
import { askForCamera } from '@/platform/camera';
import { compressPhoto } from '@/platform/compressPhoto';
import { pickFromGallery } from '@/platform/gallery';

/** Past these, decoding a picture could take more memory than a phone has. */
export const LARGEST_PICTURE = { megabytes: 50, megapixels: 120 };

export type PhotoProblem = 'denied' | 'missing' | 'unreadable' | 'tooLarge';

/** Resolves to whether the photo was kept. */
export type KeepPhoto = (photo: PickedPhoto, jpeg: Uint8Array) => Promise<boolean>;

/** Gets JPEGs from the camera or the gallery. Once `keep` answers false, the rest are left. */
export function usePhotoPicker(keep: KeepPhoto) {
  const session = useSession();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isCameraOpen, setCameraOpen] = useState(false);

  async function take(uri: string): Promise<'kept' | 'unreadable' | 'notKept'> {
    const jpeg = await compressPhoto(uri).catch(() => null);
    if (!jpeg) {
      setProblem('unreadable');
      return 'unreadable';
    }
    const photo = { id: newId(), changeId: newId(), ...(await session.describeFile(jpeg)) };
    return (await keep(photo, jpeg)) ? 'kept' : 'notKept';
  }

  async function openCamera() {
    const access = await askForCamera();
    setProblem(access === 'granted' ? null : access);
    setCameraOpen(access === 'granted');
  }

  /** One bad file does not keep the others out. */
  async function openGallery(room: number) {
    setProblem(null);
    const picked = await pickFromGallery(room).catch(() => setProblem('unreadable'));
    for (const { uri, fileBytes, pixels } of picked ?? []) {
      const { megabytes, megapixels } = LARGEST_PICTURE;
      if (fileBytes > megabytes * 1e6 || pixels > megapixels * 1e6) setProblem('tooLarge');
      else if ((await take(uri)) === 'notKept') return;
    }
  }

  const onClose = () => setCameraOpen(false);
  const camera = {
    onClose,
    onPicture: (uri: string) => take(uri).then(onClose),
    onFailure() {
      onClose();
      setProblem('missing');
    },
  };
  /** `camera` holds a `CameraSheet`'s props while one should be shown. */
  return { openCamera, openGallery, problem, camera: isCameraOpen ? camera : null };
}
