import {
  usualTax,
  type ChargeLineTerms,
  type Company,
  type Intent,
  type PartTarget,
  type SparePart,
} from '@field-service/domain';

export interface PartChoice {
  part: SparePart;
  qty: number;
  target: PartTarget;
  orderId: string | null;
  isCharged: boolean;
}

export function partCharge({ part, qty }: PartChoice, company: Company): ChargeLineTerms {
  return {
    kind: 'charge',
    category: 'part',
    description: part.description,
    unitPrice: part.price,
    quantity: qty,
    ...usualTax(company),
    billTo: 'customer',
  };
}

/** The assignment, with the new order before it or the charge after it, to be saved together. */
export function partIntents(
  jobId: string,
  choice: PartChoice,
  company: Company,
  idOf: (name: string) => string,
): Intent[] {
  const { part, qty, target } = choice;
  const ids = (name: string) => ({ id: idOf(`${name} change`), entityId: idOf(name) });
  const orderId = { job: null, existingOrder: choice.orderId, newOrder: idOf('order') }[target];
  const assignment: Intent = {
    kind: 'assignPart',
    ...ids('assignment'),
    payload: { jobId, partId: part.id, qty, target, orderId },
  };
  if (target === 'newOrder')
    return [{ kind: 'addOrder', ...ids('order'), payload: { jobId } }, assignment];
  if (target !== 'job' || !choice.isCharged) return [assignment];
  return [
    assignment,
    { kind: 'addChargeLine', ...ids('charge'), payload: { jobId, ...partCharge(choice, company) } },
  ];
}
