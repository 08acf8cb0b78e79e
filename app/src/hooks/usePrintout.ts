import { jobHistory, type JobDetail } from '@field-service/sync';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { i18n } from '@/i18n';
import type { Printout } from '@/platform/printer';
import { history } from '@/printing/history';
import { jobPage, t } from '@/printing/jobPage';
import { PAPERS, type PaperSize } from '@/printing/paper';
import { receipt } from '@/printing/receipt';
import { useAttachmentImage } from './useAttachmentImage';
import { useLocalQuery } from './useLocalQuery';

/** A signature that has to come over a weak signal must not hold up the receipt. */
const SIGNATURE_WAIT_MS = 1500;

export type PrintedDocument = 'receipt' | 'history';

/** Made from saved records alone, so it works offline. Undefined until they have been read. */
export function usePrintout(
  detail: JobDetail,
  document: PrintedDocument,
  size: PaperSize,
): Printout | undefined {
  const account = useAccount();
  const jobId = detail.job.id;
  const entries = useLocalQuery(['printedHistory', jobId], jobHistory(jobId), { jobId });
  const signature =
    document === 'receipt' ? detail.signatures[detail.signatures.length - 1] : undefined;
  const image = useAttachmentImage(
    detail.attachments.find(({ id }) => id === signature?.attachmentId),
  );

  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), SIGNATURE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  const imageUri = hasWaited ? (image ?? null) : image;

  return useMemo(() => {
    if (!entries || imageUri === undefined) return undefined;
    const { job, customer } = detail;
    const { company } = account;
    const heading = i18n.t(`print:document.${document}`);
    const body =
      document === 'receipt'
        ? receipt(detail, signature ? { ...signature, imageUri } : null, company.currency)
        : history(detail, entries, account);
    return {
      title: t('name', { document: heading, number: job.number }),
      html: jobPage({ heading, company, job, customer, size, body }),
      paper: PAPERS[size],
    };
  }, [account, detail, document, entries, imageUri, signature, size]);
}
