import { SyncFailure, type ImageRef } from '@field-service/sync';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionProvider';
import { toJpegUri } from '@/platform/jpegUri';

const TRY_AGAIN_MS = 10_000;

/** The server has answered, and its copy is missing or damaged. */
const isLost = (error: unknown) => error instanceof SyncFailure && error.kind === 'refused';

export function useImage(image: ImageRef | undefined) {
  const session = useSession();
  const { data, error, errorUpdateCount } = useQuery({
    queryKey: ['image', image?.id, image?.remoteKey],
    async queryFn() {
      const bytes = image && (await session.readFile(image));
      return bytes ? toJpegUri(bytes) : null;
    },
    staleTime: Infinity,
    // The key changes when the upload ends, and the picture must not blink then.
    placeholderData: (last, query) => (query?.queryKey[1] === image?.id ? last : undefined),
    refetchInterval: ({ state }) =>
      state.status === 'error' && !isLost(state.error) && TRY_AGAIN_MS,
  });
  return { uri: data === undefined && errorUpdateCount > 0 ? null : data, isLost: isLost(error) };
}

/** Undefined while it is read. Null while it is neither on the device nor within reach. */
export function useAttachmentImage(image: ImageRef | undefined): string | null | undefined {
  return useImage(image).uri;
}
