import { toChargeLine } from '../changes/billing/lineTerms';
import { derivedId } from '../ids';
import { jobBill, type BillRecords, type CustomerBill } from '../money/bill';
import { isLive } from '../money/totals';
import { withDiscountsFollowed } from '../pricing/discountLines';
import { oldestFirst } from '../records/order';
import type { ChargeLine, EstimateAnswer, EstimateLine, Job } from '../records/tables';
import { originalOf } from '../records/versions';

/*
 * An estimate's line is never altered. Changing one adds a version with the same `originId`, and
 * where it stands follows from the versions and the customer's answers, in whatever order they came.
 */

export const ESTIMATE_TABLES = ['estimateLines', 'estimateAnswers', 'history'] as const;

export interface EstimateRecords {
  estimateLines: readonly EstimateLine[];
  estimateAnswers: readonly EstimateAnswer[];
}

/** Every device derives the same id, so a line is charged once however many of them accept it. */
export const chargeIdOf = (line: EstimateLine): string => derivedId('estimate', line.id);

/** The line as the charge that it would be, under its own id. */
export function asCharge(line: EstimateLine, job: Pick<Job, 'id' | 'billTo'>): ChargeLine {
  return toChargeLine(line.terms, job, { ...line, replacesId: null });
}

/** Oldest first. */
export const versionsOf = ({ estimateLines }: EstimateRecords, { originId }: EstimateLine) =>
  estimateLines.filter((line) => line.originId === originId).sort(oldestFirst);

function isAnswered(records: EstimateRecords, line: EstimateLine, as: EstimateAnswer['outcome']) {
  return records.estimateAnswers.some(
    ({ outcome, statement }) => outcome === as && statement.estimatedIds.includes(line.id),
  );
}

/** The newest version of a line that the customer has accepted. */
export function acceptedVersion(records: EstimateRecords, line: EstimateLine) {
  return versionsOf(records, line)
    .filter((version) => isAnswered(records, version, 'accepted'))
    .pop();
}

export type EstimateLineState = 'accepted' | 'replaced' | 'removed' | 'declined' | 'open';

/** An acceptance outweighs all else, because the customer has agreed and the work may be done. */
export function stateOfLine(records: EstimateRecords, line: EstimateLine): EstimateLineState {
  if (acceptedVersion(records, line)) return 'accepted';
  if (versionsOf(records, line).pop()?.id !== line.id) return 'replaced';
  if (line.removedAt !== null) return 'removed';
  return isAnswered(records, line, 'declined') ? 'declined' : 'open';
}

type Charged = EstimateRecords & Pick<BillRecords, 'chargeLines'>;

/** Its part has been fitted and billed since it was quoted, so accepting it would bill it twice. */
export function isBilledAlready(records: Charged, line: EstimateLine): boolean {
  const { partId, quantity } = line.terms;
  if (!partId) return false;
  const { chargeLines } = records;
  const [quoted = line] = versionsOf(records, line);
  const billed = chargeLines
    .filter(
      (each) =>
        each.kind === 'charge' && isLive(each) && each.partId === partId && each.sourceId !== null,
    )
    .filter((each) => originalOf(each, chargeLines).createdAt > quoted.createdAt)
    .reduce((sum, each) => sum + each.quantity, 0);
  return billed >= (quantity ?? 1);
}

/** The lines that await the customer's answer, oldest first. */
export function openEstimate(records: Charged): EstimateLine[] {
  return records.estimateLines
    .filter((line) => stateOfLine(records, line) === 'open' && !isBilledAlready(records, line))
    .sort(oldestFirst);
}

/** The whole bill as it would be with these lines accepted, so with the call-out and any discount. */
export function billIfAccepted(
  records: BillRecords & { job: Job },
  lines: readonly EstimateLine[],
): CustomerBill {
  const offered = lines.map((line) => asCharge(line, records.job));
  const chargeLines = [...records.chargeLines, ...offered];
  return jobBill(withDiscountsFollowed({ ...records, chargeLines })).customer;
}
