import {
  jobTotals,
  withDiscountsFollowed,
  type BillRecords,
  type ChargeLine,
  type Totals,
} from '@field-service/domain';

/** The job's totals as they would be with this line saved. */
export function totalsWith(records: BillRecords, line: ChargeLine): Totals {
  const kept = records.chargeLines.filter(({ id }) => id !== line.replacesId && id !== line.id);
  return jobTotals(withDiscountsFollowed({ ...records, chargeLines: [...kept, line] }));
}
