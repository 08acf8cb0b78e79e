import { useState } from 'react';
import { newId } from '@/api/engine';
import { useSession } from '@/context/SessionProvider';
import { compressPhoto } from '@/platform/compressPhoto';
import { pickFromGallery } from '@/platform/gallery';
import { useSave } from './useSave';

/** Past these, decoding a picture could take more memory than a phone has. */
export const LARGEST_PICTURE = { megabytes: 50, megapixels: 120 };

export type PhotoProblem = 'denied' | 'missing' | 'unreadable' | 'tooLarge';

export function useAddPhotos(jobId: string) {
  const session = useSession();
  const { saveOrTell } = useSave();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function addPicture(uri: string): Promise<'saved' | 'unreadable' | 'notSaved'> {
    const file = await compressPhoto(uri).catch(() => null);
    if (!file) {
      setProblem('unreadable');
      return 'unreadable';
    }
    const entityId = newId();
    const payload = { jobId, kind: 'photo', ...(await session.describeFile(file)) } as const;
    const intent = { kind: 'addAttachment', id: newId(), entityId, payload } as const;
    return (await saveOrTell([intent], { files: { [entityId]: file } })) ? 'saved' : 'notSaved';
  }

  /** One bad file does not keep the others out. */
  async function addFromGallery(room: number) {
    setProblem(null);
    const picked = await pickFromGallery(room).catch(() => setProblem('unreadable'));
    for (const { uri, fileBytes, pixels } of picked ?? []) {
      const { megabytes, megapixels } = LARGEST_PICTURE;
      if (fileBytes > megabytes * 1e6 || pixels > megapixels * 1e6) setProblem('tooLarge');
      else if ((await addPicture(uri)) === 'notSaved') return;
    }
  }

  return { addPicture, addFromGallery, problem, setProblem };
}
