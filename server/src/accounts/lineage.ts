import { derivedId } from '@field-service/domain';
import type { Db } from '../storage/db';
import { formatMark, markAt } from '../storage/marks';

/**
 * A company's id follows from its code, so another server may have the same one. The random token
 * of its first commit is its own, and every backup and move carries it.
 */
export async function lineageOf(db: Db, companyId: string): Promise<string> {
  const first = await markAt(db, companyId, 1);
  if (!first) throw new Error("The company's first commit is missing");
  return derivedId(companyId, first.token);
}

/** Only a question: a mark from another shop's history is no sign of a restore. */
export async function knowsMark(db: Db, companyId: string, mark: string): Promise<boolean> {
  const known = await markAt(db, companyId, Number(/^\d{1,15}/.exec(mark) ?? 0));
  return known !== undefined && formatMark(known) === mark;
}
