import { MARK_SEPARATOR, Refusal } from '@field-service/domain';
import type { Db } from './db';

const MAX_MARKS = 10;

/** A point in a company's history. The random token tells apart two histories after a restore. */
export interface Mark {
  version: number;
  token: string;
}

export const formatMark = ({ version, token }: Mark): string => `${version}.${token}`;

export const restored = () =>
  new Refusal(
    'server_restored',
    'The store was restored from a backup. Send kept work again and start afresh.',
  );

export function parseMark(text: string): Mark {
  const [, version, token] = /^(\d{1,15})\.([\w-]{1,40})$/.exec(text) ?? [];
  if (!version || !token) throw restored();
  return { version: Number(version), token };
}

export function parseMarks(text: string | null | undefined): Mark[] {
  const marks = text ? text.split(MARK_SEPARATOR) : [];
  if (marks.length > MAX_MARKS) throw restored();
  return marks.map(parseMark);
}

export async function markAt(
  db: Db,
  companyId: string,
  version: number,
): Promise<Mark | undefined> {
  return db.query
    .selectFrom('commits')
    .select(['version', 'token'])
    .where('companyId', '=', companyId)
    .where('version', '=', version)
    .executeTakeFirst();
}

/** Throws `server_restored` unless every mark is part of this database's history. */
export async function requireMarks(
  db: Db,
  companyId: string,
  marks: readonly Mark[],
): Promise<void> {
  for (const { version, token } of marks) {
    if ((await markAt(db, companyId, version))?.token !== token) throw restored();
  }
}

export function newestMark(db: Db, companyId: string): Promise<Mark> {
  return db.query
    .selectFrom('commits')
    .select(['version', 'token'])
    .where('companyId', '=', companyId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}
