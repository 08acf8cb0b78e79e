import { jobBill, jobTotals } from '@field-service/domain';
import type * as Domain from '@field-service/domain';
import type { StoredUpload } from '../files/storedUpload';
import type { Query } from '../db/db';
import { packedRows } from '../db/packed';
import { selectRows } from '../db/rows';
import { selectListings, type JobListing } from './jobList';
import { othersNotes, type OthersNotes } from './notes';
import { syncBadges, type SyncBadge } from './queue';

/** `uploading` is in the status. Null for a file that came from elsewhere. */
export type DeviceAttachment = Domain.Attachment & {
  uploadState: StoredUpload['state'] | null;
  sentBytes: number;
};

/** All of a job but its history. Lists are oldest first, voided rows included. */
export interface JobDetail extends JobListing {
  /** The job's own product and those of its order lines, by id. */
  products: Record<string, Domain.Product>;
  orderLines: Domain.OrderLine[];
  chargeLines: Domain.ChargeLine[];
  discounts: Domain.Discount[];
  payments: Domain.Payment[];
  partAssignments: Domain.PartAssignment[];
  attachments: DeviceAttachment[];
  signatures: Domain.Signature[];
  estimateLines: Domain.EstimateLine[];
  estimateAnswers: Domain.EstimateAnswer[];
  bill: Domain.Bill;
  totals: Domain.Totals;
  /** What the server's balance holds by a rule that this release lacks. The totals include it. */
  carried: number;
  /** By row id, for history entries too. A row without one is at the server. */
  badges: Record<string, SyncBadge>;
  notes: OthersNotes;
}

type Upload = Pick<StoredUpload, 'attachmentId' | 'state' | 'sentBytes'>;

const UPLOADS = `SELECT attachmentId, state, sentBytes
  FROM attachments JOIN uploads ON attachmentId = attachments.id WHERE attachments.jobId = ?`;
const PRODUCT_IDS = `SELECT productId FROM jobs WHERE id = ?
  UNION SELECT productId FROM orderLines WHERE jobId = ?`;

/** Null when the phone does not hold the job. Read it again when a commit names the job. */
export function jobDetail(jobId: string): Query<JobDetail | null> {
  return async (db) => {
    const ofJob = <Table extends Domain.JobTable>(table: Table, time: string) =>
      selectRows(db, table, `WHERE jobId = ? ORDER BY ${time}, rowid`, [jobId]);
    const [
      [listing],
      orderLines,
      chargeLines,
      discounts,
      payments,
      partAssignments,
      attachments,
      signatures,
      estimateLines,
      estimateAnswers,
      products,
      uploads,
      badges,
      notes,
    ] = await Promise.all([
      selectListings(db, 'WHERE id = ?', [jobId]),
      selectRows(db, 'orderLines', 'WHERE jobId = ? AND qty > 0 ORDER BY rowid', [jobId]),
      ofJob('chargeLines', 'createdAt'),
      ofJob('discounts', 'createdAt'),
      ofJob('payments', 'takenAt'),
      ofJob('partAssignments', 'createdAt'),
      ofJob('attachments', 'createdAt'),
      ofJob('signatures', 'signedAt'),
      ofJob('estimateLines', 'createdAt'),
      ofJob('estimateAnswers', 'createdAt'),
      selectRows(db, 'products', `WHERE id IN (${PRODUCT_IDS})`, [jobId, jobId]),
      packedRows<Upload>(db, ['attachmentId', 'state', 'sentBytes'], UPLOADS, [jobId]),
      syncBadges(db, jobId),
      othersNotes(db, jobId),
    ]);
    if (!listing) return null;
    const money = { orderLines, chargeLines, discounts, payments };
    const carried = listing.job.outstandingBalance - jobTotals(money).balance;
    const bill = jobBill({ ...money, carried });
    return {
      ...listing,
      orderLines,
      chargeLines,
      discounts,
      payments,
      partAssignments,
      products: Object.fromEntries(products.map((product) => [product.id, product])),
      attachments: attachments.map((attachment) => {
        const upload = uploads.find((each) => each.attachmentId === attachment.id);
        return {
          ...attachment,
          uploadState: upload?.state ?? null,
          sentBytes: upload?.sentBytes ?? 0,
        };
      }),
      signatures,
      estimateLines,
      estimateAnswers,
      bill,
      carried,
      totals: bill.totals,
      badges,
      notes,
    };
  };
}
