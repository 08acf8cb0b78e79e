import type { BillTo, Category, Unit } from './choices';
import { choice, instant, json, nullable, text } from './column';
import type { Statement } from './statement';

/** The terms of the charge that a line becomes when it is accepted. */
export interface EstimateTerms {
  kind: 'charge';
  description: string;
  unitPrice: number;
  quantity?: number | null;
  unit?: Unit | null;
  taxable: boolean;
  taxRate: number;
  taxIncluded: boolean;
  category?: Category | null;
  billTo: BillTo;
  partId?: string | null;
  /** What a listed item costs the shop. It becomes a cost line beside the charge. */
  unitCost?: number | null;
}

export const estimateTables = {
  estimateLines: {
    id: text,
    jobId: text,
    /** The id of the line's first version. */
    originId: text,
    terms: json<EstimateTerms>(),
    authorId: text,
    createdAt: instant,
    removedAt: nullable(instant),
  },
  estimateAnswers: {
    id: text,
    jobId: text,
    outcome: choice<'accepted' | 'declined'>(),
    agreedBy: nullable(text),
    /** Null when it was declined, or agreed by phone. */
    signatureId: nullable(text),
    reason: nullable(text),
    statement: json<Statement>(),
    authorId: text,
    createdAt: instant,
  },
};
