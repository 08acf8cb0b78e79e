import { derivedId } from '@field-service/domain';
import { createHash } from 'node:crypto';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** The id of a row that the office imports, by its table and the office's own keys. */
export const officeId = (table, ...keys) => derivedId('shop', table, ...keys);
export const jobIdOf = (number) => officeId('jobs', number);

/** Makes what users mean to do, as forms would. An attachment carries its `file`. */
export function intentMakers(newId) {
  const of = (kind, entityId, payload) => ({ kind, id: newId(), entityId, payload });
  const create = (kind, jobId, payload) => of(kind, newId(), { jobId, ...payload });
  const attachment = (jobId, kind, file) => ({
    ...create('addAttachment', jobId, { kind, bytes: file.length, sha256: sha256(file) }),
    file,
  });
  return {
    of,
    note: (jobId, text, more = {}) => create('addNote', jobId, { text, ...more }),
    charge: (jobId, unitPrice, more = {}) =>
      create('addChargeLine', jobId, {
        kind: 'charge',
        description: 'Labour',
        unitPrice,
        taxable: true,
        taxRate: 20,
        taxIncluded: false,
        ...more,
      }),
    payment: (jobId, amount) => create('addPayment', jobId, { amount, method: 'cash' }),
    status: (jobId, from, status) => of('setStatus', jobId, { from, status }),
    order: (jobId) => create('addOrder', jobId, {}),
    part: (jobId, partId, qty, orderId = null) =>
      create('assignPart', jobId, { partId, qty, target: orderId ? 'newOrder' : 'job', orderId }),
    photo: (jobId, file) => attachment(jobId, 'photo', file),
    /** Its image, then the signature itself. */
    signature(jobId, file) {
      const image = attachment(jobId, 'signature', file);
      const signed = { signerName: 'A. Okafor', attachmentId: image.entityId };
      return [image, create('addSignature', jobId, signed)];
    },
  };
}
