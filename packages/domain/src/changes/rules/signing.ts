import { BILL_TABLES } from '../../money/bill';
import { formatMoney } from '../../money/currency';
import { sumOf } from '../../money/shareOut';
import { isLive } from '../../money/totals';
import type { Job } from '../../records/tables';
import { changeSinceSigning } from '../../signing/changesSince';
import { billRecords } from '../billing/billRecords';
import type { RowReader } from '../rowSet';
import type { JobRule } from '../rule';
import { whileTrue } from './whileTrue';

function describeChange(job: Job, rows: RowReader, currency: string): string | null {
  const signatures = rows.ofJob('signatures', job.id);
  if (signatures.length === 0) return null;
  const records = { job, signatures, ...billRecords(rows, job.id) };
  const change = changeSinceSigning(records);
  if (!change) return null;
  const { signerName, signedTotal, total } = change;
  const received = sumOf(records.payments.filter(isLive), ({ amount }) => Math.max(0, amount));
  // A total that has fallen below what was paid is before the office already, as an overpayment.
  if (received > 0 && total < Math.min(signedTotal, received)) return null;
  if (total === signedTotal)
    return `The goods or their serials are not those that ${signerName} signed for.`;
  const money = (minor: number) => formatMoney(minor, currency);
  return `${signerName} signed for ${money(signedTotal)}, but the total is now ${money(total)}.`;
}

/** A signature's own arrival counts too, since the office may have changed the job before it. */
export const changedAfterSigning: JobRule = {
  watches: ['signatures', 'jobs', ...BILL_TABLES],
  concerns: (job, rows) => rows.ofJob('signatures', job.id).length > 0,
  follow: whileTrue('changed_after_signing', describeChange),
};
