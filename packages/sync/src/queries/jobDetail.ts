import { jobTotals } from '@field-service/domain';
import type * as Domain from '@field-service/domain';
import type { StoredUpload } from '../files/uploads';
import type { Query } from '../store/db';
import { rowSource, selectRows } from '../store/rows';
import { selectListings, type JobListing } from './jobList';
import { syncMarks, type SyncMark } from './queue';

/** `uploading` is in the status. Null for a file that came from elsewhere. */
export type DeviceAttachment = Domain.Attachment & { uploadState: StoredUpload['state'] | null };

/** All of a job but its history. Lists are oldest first, voided rows included. */
export interface JobDetail extends JobListing {
  /** The job's own product and those of its order lines, by id. */
  products: Record<string, Domain.Product>;
  orderLines: Domain.OrderLine[];
  chargeLines: Domain.ChargeLine[];
  payments: Domain.Payment[];
  attachments: DeviceAttachment[];
  signatures: Domain.Signature[];
  totals: Domain.Totals;
  /** By row id, for history entries too. A row without one is at the store. */
  marks: Record<string, SyncMark>;
}

/** Null when the phone does not hold the job. Read it again when a commit names the job. */
export function jobDetail(jobId: string): Query<JobDetail | null> {
  return async (db) => {
    const [listing] = await selectListings(db, 'WHERE id = ?', [jobId]);
    if (!listing) return null;
    const ofJob = <Table extends Domain.JobTable>(table: Table, time: string) =>
      selectRows(db, table, `WHERE jobId = ? ORDER BY ${time}, rowid`, [jobId]);
    const money = {
      orderLines: await ofJob('orderLines', 'jobId'),
      chargeLines: await ofJob('chargeLines', 'createdAt'),
      payments: await ofJob('payments', 'takenAt'),
    };
    const productIds = [listing.job, ...money.orderLines].flatMap((row) => row.productId ?? []);
    const products = await rowSource(db).byIds('products', productIds);
    const attachments = await ofJob('attachments', 'createdAt');
    const uploads = await db.all<Pick<StoredUpload, 'attachmentId' | 'state'>>(
      `SELECT attachmentId, state FROM attachments JOIN uploads ON attachmentId = attachments.id
       WHERE attachments.jobId = ?`,
      [jobId],
    );
    return {
      ...listing,
      ...money,
      products: Object.fromEntries(products.map((product) => [product.id, product])),
      attachments: attachments.map((attachment) => ({
        ...attachment,
        uploadState: uploads.find((each) => each.attachmentId === attachment.id)?.state ?? null,
      })),
      signatures: await ofJob('signatures', 'signedAt'),
      totals: jobTotals(money),
      marks: await syncMarks(db, jobId),
    };
  };
}
