import { z } from 'zod';
import { derivedId } from '../../ids';
import { chargeAwaiting } from '../../pricing/partCharges';
import { fields } from '../../records/fields';
import type { ChargeLine, PartAssignment } from '../../records/tables';
import { overruled } from '../../records/versions';
import type { JobStep } from '../kind';
import { chargeLineTerms, toChargeLine, type ChargeLineTerms } from './lineTerms';

/** How a part is billed. The prices are those that the engineer saw, whatever the office has now. */
export const fittingTerms = z.object({
  description: fields.label,
  /** Left out when the part is included in the job's price, or `chargeId` covers all of it. */
  charge: chargeLineTerms
    .pick({ quantity: true, taxable: true, taxRate: true, taxIncluded: true, billTo: true })
    .extend({ unitPrice: fields.price })
    .nullish(),
  /** A charge that the job has for this part already, such as an accepted estimate's. */
  chargeId: fields.label.nullish(),
  unitCost: fields.price.nullish(),
});
export type FittingTerms = z.output<typeof fittingTerms>;

/** A charge for this part that reached the job while its fitter could not see it, and covers it. */
function chargedMeanwhile({ rows, job }: JobStep<unknown>, { partId, qty }: PartAssignment) {
  const awaiting = chargeAwaiting(partId, {
    chargeLines: rows.ofJob('chargeLines', job.id),
    partAssignments: rows.ofJob('partAssignments', job.id),
  });
  return awaiting && awaiting.quantity >= qty ? awaiting.line : undefined;
}

/** The assignment as fitted, and the charge and the cost that fitting it adds. */
export function fit(step: JobStep<unknown>, assignment: PartAssignment, terms: FittingTerms) {
  const { description, charge, unitCost } = terms;
  type Price = Omit<ChargeLineTerms, 'description'>;
  const lineOf = (price: Price): ChargeLine => {
    const id = derivedId('fitting', step.id, price.kind);
    const origin = { id, authorId: step.actor.id, createdAt: step.at, replacesId: null };
    const quantity = price.quantity ?? assignment.qty;
    const part = { description, quantity, category: 'part', partId: assignment.partId } as const;
    return { ...toChargeLine({ ...price, ...part }, step.job, origin), sourceId: assignment.id };
  };
  const untaxed = { taxable: false, taxRate: 0, taxIncluded: false };
  const ownCharge = charge ? [lineOf({ ...charge, kind: 'charge' })] : [];
  const unseen = terms.chargeId ? undefined : chargedMeanwhile(step, assignment);
  const chargeId = terms.chargeId ?? unseen?.id ?? null;
  const lines = [
    ...(unseen ? ownCharge.map(overruled) : ownCharge),
    ...(unitCost
      ? [lineOf({ ...untaxed, kind: 'cost', unitPrice: unitCost, billTo: charge?.billTo })]
      : []),
  ];
  return { fitted: { ...assignment, fittedAt: step.at, fittedBy: step.actor.id, chargeId }, lines };
}
