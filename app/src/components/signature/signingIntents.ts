import { missingSerials, movesToFinish } from '@field-service/domain';
import type { Intent, PayloadOf, Statement } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';

export interface Signing {
  signerName: string;
  statement: Statement;
  /** A sign-off that was asked for on the way to Completed goes on to it. */
  completes: boolean;
}

/** The status moves that a signature brings. Without its serials a delivery stops at On site. */
export function movesOnSigning({ job, orderLines }: JobDetail, { statement, completes }: Signing) {
  const isDelivery = statement.purpose === 'delivery';
  const toFinish = isDelivery || completes ? movesToFinish(job.type, job.status) : [];
  const missing = isDelivery && toFinish.length > 0 ? missingSerials(orderLines) : [];
  return { moves: missing.length > 0 ? toFinish.slice(0, -1) : toFinish, missing };
}

/** The image, the signature, and what follows from it, to be saved together. */
export function signingIntents(
  detail: JobDetail,
  signing: Signing,
  image: Pick<PayloadOf<'addAttachment'>, 'bytes' | 'sha256'>,
  idOf: (name: string) => string,
): Intent[] {
  const { signerName, statement } = signing;
  const jobId = detail.job.id;
  const [attachmentId, signatureId] = [idOf('image'), idOf('signature')];
  const intents: Intent[] = [
    {
      kind: 'addAttachment',
      id: idOf('addImage'),
      entityId: attachmentId,
      payload: { jobId, kind: 'signature', ...image },
    },
    {
      kind: 'addSignature',
      id: idOf('addSignature'),
      entityId: signatureId,
      payload: { jobId, signerName, attachmentId, statement },
    },
  ];
  if (statement.purpose === 'estimate') {
    const payload = { jobId, statement, agreedBy: signerName, signatureId };
    intents.push({ kind: 'acceptEstimate', id: idOf('accept'), entityId: idOf('answer'), payload });
  }
  for (const payload of movesOnSigning(detail, signing).moves) {
    intents.push({ kind: 'setStatus', id: idOf(payload.status), entityId: jobId, payload });
  }
  return intents;
}
