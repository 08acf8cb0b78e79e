import type { BillRecords } from '../../money/bill';
import type { RowReader } from '../rowSet';

/** The reader must have declared `BILL_TABLES`. */
export const billRecords = (rows: RowReader, jobId: string): BillRecords => ({
  orderLines: rows.ofJob('orderLines', jobId),
  chargeLines: rows.ofJob('chargeLines', jobId),
  payments: rows.ofJob('payments', jobId),
  discounts: rows.ofJob('discounts', jobId),
});
