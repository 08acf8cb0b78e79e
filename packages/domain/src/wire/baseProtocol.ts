import { z } from 'zod';
import type { Change } from '../changes/change';

/*
 * What a server that says nothing can be trusted to apply whole: it would drop an unknown field and
 * call the change accepted. This list never grows, so it shares nothing with the kinds' own schemas.
 */

const any = z.unknown().optional();
const fieldsOf = (names: string, narrower: z.ZodRawShape = {}) =>
  z.strictObject({
    ...Object.fromEntries(names.split(' ').map((name) => [name, any])),
    ...narrower,
  });
const oneOf = (values: string) => z.enum(values.split(' ')).nullish();

const status = oneOf('scheduled enRoute onSite awaitingParts completed delivered failed cancelled');
const serial = z.string().min(3);
const voiding = fieldsOf('jobId reason');

const PAYLOADS: Record<string, z.ZodType> = {
  'historyEntry create': fieldsOf('jobId text customerVisible replacesId reason'),
  'historyEntry delete': voiding,
  'chargeLine create': fieldsOf(
    'jobId description unitPrice quantity taxable taxRate taxIncluded replacesId reason',
    {
      kind: oneOf('cost charge'),
      category: oneOf('callOut labour part travel discount other'),
      billTo: oneOf('customer warranty goodwill'),
    },
  ),
  'chargeLine delete': voiding,
  'payment create': fieldsOf('jobId reference', {
    amount: z.number().positive(),
    method: oneOf('cash card cheque transfer'),
  }),
  'payment delete': voiding,
  'job update': fieldsOf('reason', { from: status, status, serial: serial.optional() }),
  'orderLine update': fieldsOf('jobId', { serials: z.array(fieldsOf('unit', { serial })) }),
  'order create': fieldsOf('jobId'),
  'partAssignment create': fieldsOf('jobId partId qty orderId', {
    target: oneOf('job existingOrder newOrder'),
  }),
  'attachment create': fieldsOf('jobId bytes sha256 caption', {
    kind: oneOf('photo signature document'),
  }),
  'attachment update': fieldsOf('jobId caption'),
  'signature create': fieldsOf('jobId signerName attachmentId'),
  'user update': fieldsOf('trackingEnabled'),
  'company update': fieldsOf('paymentsEnabled'),
};

export function isInBaseProtocol({ entity, op, payload }: Change): boolean {
  return PAYLOADS[`${entity} ${op}`]?.safeParse(payload).success ?? false;
}
