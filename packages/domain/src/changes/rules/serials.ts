import type { SerialFacts } from '../../records/historyFacts';
import type { StatementLine } from '../../records/statement';
import type { Job, OrderLine } from '../../records/tables';
import { LineSerials, repeatedSerials } from '../../serials/lineSerials';
import { lineSerialsEffect } from '../../serials/serialWrites';
import { missingSerials } from '../../status/deliveryGaps';
import type { RowReader } from '../rowSet';
import type { JobRule, RuleStep } from '../rule';
import { whileTrue } from './whileTrue';

interface Lapse {
  upTo: string;
  because: SerialFacts['because'];
}

/** A phone that had not heard of a new product shows it by what it had the customer sign for. */
function signedForOtherProduct({ job, rows, before }: RuleStep, line: OrderLine) {
  const isOther = (signed: StatementLine) =>
    signed.id === line.id && signed.of === 'goods' && signed.code !== line.productCode;
  return rows
    .ofJob('signatures', job.id)
    .find(({ id, statement }) => !before.get('signatures', id) && statement?.lines.some(isOther));
}

/** Whether the cause has made the serials that were entered for a line those of other goods. */
function lapseOf(step: RuleStep, line: OrderLine): Lapse | null {
  const { job, before, occasion } = step;
  const earlier = before.get('orderLines', line.id);
  if (!earlier) return null;
  if (earlier.productId !== line.productId) return { upTo: occasion.at, because: 'productChanged' };
  const signature = signedForOtherProduct(step, line);
  if (signature) return { upTo: signature.signedAt, because: 'productChanged' };
  const { type, reopenedAt } = job;
  const isNewAttempt = reopenedAt !== null && reopenedAt !== before.get('jobs', job.id)?.reopenedAt;
  return type === 'delivery' && isNewAttempt ? { upTo: reopenedAt, because: 'reopened' } : null;
}

/** A line holds one serial a unit, and only those of the goods that are now being delivered. */
export const serialsFitLines: JobRule = {
  watches: ['orderLines', 'jobs', 'signatures'],
  follow(step) {
    const effects = step.rows.ofJob('orderLines', step.job.id).flatMap((line) => {
      const lapse = lapseOf(step, line);
      if (!lapse && line.serials.length === line.qty) return [];
      const edited = new LineSerials(line);
      if (lapse) edited.clearUpTo(lapse.upTo);
      return lineSerialsEffect(`${step.id}:${line.id}`, edited, step.occasion, lapse?.because);
    });
    return {
      writes: effects.flatMap(({ writes }) => writes),
      attention: effects.flatMap(({ attention }) => attention),
    };
  },
};

function shortfall(job: Job, rows: RowReader): string | null {
  if (job.status !== 'delivered') return null;
  const short = missingSerials(rows.ofJob('orderLines', job.id))
    .map(({ count, productCode, description }) => `${count} × ${productCode} ${description}`)
    .sort();
  return short.length > 0 ? `Delivered without the serial of ${short.join(', ')}.` : null;
}

function repeats(job: Job, rows: RowReader): string | null {
  const repeated = [...repeatedSerials(rows.ofJob('orderLines', job.id))].sort();
  return repeated.length > 0 ? `More than one unit has the serial ${repeated.join(', ')}.` : null;
}

// A phone refuses both of these, but changes from two places can still add up to them.

export const serialMissing: JobRule = {
  watches: ['orderLines', 'jobs'],
  follow: whileTrue('serial_missing', shortfall),
};

export const serialRepeated: JobRule = {
  watches: ['orderLines'],
  follow: whileTrue('serial_repeated', repeats),
};
