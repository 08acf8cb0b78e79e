import { standingSignature } from '@field-service/domain';
import type {
  EstimateAnswer,
  HistoryEntry,
  Order,
  Signature,
  Statement,
} from '@field-service/domain';
import type { JobDetail, People } from '@field-service/sync';
import { presentEstimate, presentStatement, undeliveredStatus } from '@/utils/statements';
import { history } from './history';
import { printedMoment, t } from './jobPage';
import { markup, type Markup } from './markup';
import { notDelivered, receipt } from './receipt';
import { signatureMarkup, statementMarkup } from './statement';

export const PRINTED_DOCUMENTS = ['receipt', 'history', 'estimate', 'signature'] as const;
export type PrintedDocument = (typeof PRINTED_DOCUMENTS)[number];

export interface Wanted {
  document: PrintedDocument;
  /** A signature, or the answer to an estimate. An estimate without one is the open one. */
  rowId?: string;
}

export interface Sources {
  detail: JobDetail;
  /** Newest first. */
  entries: readonly HistoryEntry[];
  orders: readonly Order[];
  people: People;
  /** Of the document's signature. Null when it has none, or the image is not on this phone. */
  imageUri: string | null;
}

export interface Contents {
  name: PrintedDocument | 'notDelivered';
  /** The statement whose item and serial head the page, in place of the job's present ones. */
  about?: Statement | null;
  body: Markup;
}

const answerOn = ({ estimateAnswers }: JobDetail, rowId?: string) =>
  estimateAnswers.find(({ id }) => id === rowId);

/** The signature that a document shows, if any. */
export function signatureOn(detail: JobDetail, { document, rowId }: Wanted): Signature | undefined {
  const { job, signatures } = detail;
  if (document === 'receipt') return standingSignature(job, signatures);
  const id = document === 'estimate' ? answerOn(detail, rowId)?.signatureId : rowId;
  return signatures.find((signature) => signature.id === id);
}

/** A decline's reason is written for the office. */
function answerMarkup({ outcome, agreedBy: name, createdAt }: EstimateAnswer): Markup {
  return markup`<p class="strong notice">${t(`answer.${outcome}`, { name, moment: printedMoment(createdAt) })}</p>`;
}

export function contentsOf(wanted: Wanted, sources: Sources): Contents {
  const { detail, entries, people, imageUri } = sources;
  const { company } = people;
  const { currency } = company;
  const name = wanted.document;
  const signature = signatureOn(detail, wanted);
  const signed = signature ? signatureMarkup(signature, imageUri) : null;
  switch (name) {
    case 'history':
      return { name, body: history({ ...detail, orders: sources.orders }, entries, people) };
    case 'signature': {
      const about = signature?.statement ?? null;
      return { name, about, body: markup`${about && statementMarkup(about, currency)}${signed}` };
    }
    case 'estimate': {
      const answer = answerOn(detail, wanted.rowId) ?? null;
      const about = answer?.statement ?? presentEstimate(detail, entries, company);
      const ending = signed ?? (answer && answerMarkup(answer));
      return { name, about, body: markup`${statementMarkup(about, currency)}${ending}` };
    }
    case 'receipt': {
      const status = undeliveredStatus(detail.job);
      if (status) return { name: 'notDelivered', body: notDelivered(detail, status, currency) };
      const present = presentStatement(detail, entries, company);
      const body = receipt(detail, present, signature ? { signature, imageUri } : null, currency);
      return { name, about: signature?.statement, body };
    }
  }
}
