import { jobHistory, jobParts, type JobDetail } from '@field-service/sync';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { i18n } from '@/i18n';
import type { Printout } from '@/platform/printer';
import { contentsOf, signatureOn, type Wanted } from '@/printing/documents';
import { jobPage } from '@/printing/jobPage';
import type { PaperSize } from '@/printing/paper';
import { useAttachmentImage } from './useAttachmentImage';
import { useLocalQuery } from './useLocalQuery';

/** A signature that has to come over a weak signal must not hold up the receipt. */
const SIGNATURE_WAIT_MS = 1500;

/** Made from saved records alone, so it works offline. Undefined until they have been read. */
export function usePrintout(
  detail: JobDetail,
  wanted: Wanted,
  size: PaperSize,
): Printout | undefined {
  const people = useAccount();
  const jobId = detail.job.id;
  const entries = useLocalQuery(['printedHistory', jobId], jobHistory(jobId), { jobId });
  const orders = useLocalQuery(['printedParts', jobId], jobParts(jobId), { jobId })?.orders;
  const imageId = signatureOn(detail, wanted)?.attachmentId;
  const image = useAttachmentImage(detail.attachments.find(({ id }) => id === imageId));

  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), SIGNATURE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  const imageUri = hasWaited ? (image ?? null) : image;

  return useMemo(() => {
    if (!entries || !orders || imageUri === undefined) return undefined;
    const { job, customer } = detail;
    const { name, about, body } = contentsOf(wanted, { detail, entries, orders, people, imageUri });
    const { item, serial } = about ?? { item: job.itemDescription, serial: job.serial };
    const heading = i18n.t(`print:document.${name}`);
    return jobPage({ heading, company: people.company, job, customer, item, serial, size, body });
  }, [people, detail, wanted, entries, orders, imageUri, size]);
}
