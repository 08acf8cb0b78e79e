import { MARK_SEPARATOR, Refusal } from '@field-service/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../services';
import type { Db } from './db';

const MAX_MARKS = 10;
const [TOKEN_BYTES, TOKEN_CHARS] = [9, 12];
const RESTORED = 'The store was restored from a backup. Send kept work again and start afresh.';

/** A point in a company's history. The random token tells apart two histories after a restore. */
export interface Mark {
  version: number;
  token: string;
}

export const formatMark = ({ version, token }: Mark): string => `${version}.${token}`;

/** It ends with the number of restores so far, so a lost mark tells which restore lost it. */
export const newToken = (services: Services, restores: number): string =>
  services.randomBytes(TOKEN_BYTES).toString('base64url') + (restores || '');

export const restored = () => new Refusal('server_restored', RESTORED);

/** A mark that this database's history does not hold. */
export class LostMark extends Refusal {
  readonly restoresBefore: number;

  constructor({ token }: Mark) {
    super('server_restored', RESTORED);
    this.restoresBefore = Number(/^\d{1,6}$/.exec(token.slice(TOKEN_CHARS))?.[0] ?? 0);
  }
}

export function readMark(text: string): Mark | null {
  const [, version, token] = /^(\d{1,15})\.([\w-]{1,40})$/.exec(text) ?? [];
  return version && token ? { version: Number(version), token } : null;
}

/** A phone with a damaged mark cannot show what the server has of its work, so it sends it again. */
export function parseMark(text: string): Mark {
  const mark = readMark(text);
  if (!mark) throw restored();
  return mark;
}

export function parseMarks(text: string | null | undefined): Mark[] {
  const marks = text ? text.split(MARK_SEPARATOR) : [];
  if (marks.length > MAX_MARKS) throw restored();
  return marks.map(parseMark);
}

async function selectMark(db: Db, companyId: string, which: RawBuilder<unknown>) {
  const query = sql`select * from commits where "companyId" = ${companyId} ${which}`;
  return (await db.rows<Mark>(['version', 'token'], query)).at(0);
}

export function markAt(db: Db, companyId: string, version: number): Promise<Mark | undefined> {
  return selectMark(db, companyId, sql`and version = ${version}`);
}

/** Throws `server_restored` unless every mark is part of this database's history. */
export async function requireMarks(
  db: Db,
  companyId: string,
  marks: readonly Mark[],
): Promise<void> {
  const known = await Promise.all(marks.map(({ version }) => markAt(db, companyId, version)));
  const lost = marks.find(({ token }, index) => known[index]?.token !== token);
  if (lost) throw new LostMark(lost);
}

export async function newestMark(db: Db, companyId: string): Promise<Mark> {
  const mark = await selectMark(db, companyId, sql`order by version desc limit 1`);
  if (!mark) throw new Error('A company has no commit');
  return mark;
}
