import type { Attachment } from '@field-service/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionProvider';
import { toJpegUri } from '@/platform/jpegUri';

const TRY_AGAIN_MS = 10_000;

/** Undefined while it is read. Null while it is neither on the device nor within reach. */
export function useAttachmentImage(attachment: Attachment | undefined): string | null | undefined {
  const session = useSession();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['image', attachment?.id, attachment?.remoteKey],
    async queryFn() {
      const bytes = attachment && (await session.readFile(attachment));
      return bytes ? toJpegUri(bytes) : null;
    },
    staleTime: Infinity,
    // The key changes when the upload ends, and the picture must not blink then.
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.status === 'error' && TRY_AGAIN_MS,
  });
  return data === undefined && errorUpdateCount > 0 ? null : data;
}
