import { missingSerials, movesToFinish, type Intent } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useSession } from '@/context/SessionProvider';
import { useFormIds } from './useFormIds';
import { useSave } from './useSave';

/** Saves the image, the signature and the steps to Delivered together; without serials, to on site. */
export function useSaveSignature({ job, orderLines }: JobDetail) {
  const session = useSession();
  const idOf = useFormIds();
  const { save, failure } = useSave();

  async function saveSignature(signerName: string, image: Uint8Array) {
    const toFinish = job.type === 'delivery' ? movesToFinish(job.type, job.status) : [];
    const missing = toFinish.length > 0 ? missingSerials(orderLines) : [];
    const moves = missing.length > 0 ? toFinish.slice(0, -1) : toFinish;
    const jobId = job.id;
    const attachmentId = idOf('image');
    const intents: Intent[] = [
      {
        kind: 'addAttachment',
        id: idOf('addImage'),
        entityId: attachmentId,
        payload: { jobId, kind: 'signature', ...(await session.describeFile(image)) },
      },
      {
        kind: 'addSignature',
        id: idOf('addSignature'),
        entityId: idOf('signature'),
        payload: { jobId, signerName, attachmentId },
      },
      ...moves.map((payload): Intent => ({
        kind: 'setStatus',
        id: idOf(payload.status),
        entityId: jobId,
        payload,
      })),
    ];
    const saved = await save(intents, { files: { [attachmentId]: image } });
    return saved
      ? { missing, delivered: moves.some(({ status }) => status === 'delivered') }
      : null;
  }

  return { saveSignature, failure };
}
