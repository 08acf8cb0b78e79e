import type { Job, OrderLine, Signature } from '../records/tables';
import { standingSignature } from '../signing/standing';

export interface MissingSerials {
  lineId: string;
  productCode: string;
  description: string;
  count: number;
}

export interface DeliveryGaps {
  signature: boolean;
  serials: MissingSerials[];
}

export function missingSerials(orderLines: readonly OrderLine[]): MissingSerials[] {
  return orderLines
    .filter((line) => line.serialRequired)
    .map(({ id, productCode, description, qty, serials }) => ({
      lineId: id,
      productCode,
      description,
      count: qty - serials.slice(0, qty).filter((serial) => serial !== '').length,
    }))
    .filter((line) => line.count > 0);
}

/** What still stands between a delivery and Delivered; null when nothing does. */
export function deliveryGaps(
  job: Job,
  orderLines: readonly OrderLine[],
  signatures: readonly Signature[],
): DeliveryGaps | null {
  const gaps = {
    signature: !standingSignature(job, signatures),
    serials: missingSerials(orderLines),
  };
  return gaps.signature || gaps.serials.length > 0 ? gaps : null;
}
