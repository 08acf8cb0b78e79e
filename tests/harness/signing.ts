import { billIfAccepted, openEstimate, statementOf } from '@field-service/domain';

const sourcesOf = ({ job }) => ({
  job,
  company: { terms: 'Parts are guaranteed for a year.' },
  history: [],
});

/** What a phone would show its customer, going by the job's details. */
export const billOf = (detail) =>
  statementOf(detail.job.type === 'delivery' ? 'delivery' : 'signOff', {
    ...sourcesOf(detail),
    bill: detail.bill.customer,
  });

export const estimateOf = (detail, lines = openEstimate(detail)) =>
  statementOf('estimate', {
    ...sourcesOf(detail),
    bill: billIfAccepted(detail, lines),
    estimatedIds: lines.map(({ id }) => id),
  });

/** The image, then the signature with its statement. */
export function signatureUnder(make, jobId, statement, file) {
  const [image, signature] = make.signature(jobId, file);
  return [image, { ...signature, payload: { ...signature.payload, statement } }];
}

export const estimateLine = (make, jobId, unitPrice, more = {}) => ({
  ...make.charge(jobId, unitPrice, more),
  kind: 'addEstimateLine',
});
