import { Refusal, type ChangeResult, type CheckedChange } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from '../storage/db';
import type { Schema } from '../storage/schema';
import type { Arrival, Author } from './arrival';
import { BOOKED_TABLES } from './bookedBack';

type Answer = Schema['appliedChanges'];
type Given = Pick<Answer, 'id' | 'hash' | 'userId' | 'result'>;
type Taken = Exclude<ChangeResult, { outcome: 'refused' }>;

const PLAIN_RESULT = JSON.stringify({ outcome: 'accepted' });

export const discarded = () => new Refusal('discarded', 'This change was discarded by its author.');

export const refusedResult = (id: string, { code, message }: Refusal): ChangeResult => ({
  id,
  outcome: 'refused',
  error: { code, message },
});

const resultOf = ({ id, result }: Given) =>
  ({ id, ...(JSON.parse(result ?? PLAIN_RESULT) as object) }) as ChangeResult;

/** The final answers to one author's changes: applied once, or never to be. Refusals are not final. */
export class Answers {
  readonly added: Answer[] = [];

  private constructor(
    private readonly author: Author,
    private readonly applied: Map<string, Given>,
    private readonly discardedIds: Set<string>,
  ) {}

  static async load(db: Db, author: Author, ids: readonly string[]): Promise<Answers> {
    const { companyId, userId } = author;
    const [applied, discards] = await Promise.all([
      db.rows<Given>(
        ['id', 'hash', 'userId', 'result'],
        db.rowsWith('appliedChanges', companyId, 'id', ids),
      ),
      db.rows<{ id: string }>(
        ['id'],
        sql`${db.rowsWith('discardedChanges', companyId, 'id', ids)} and "userId" = ${userId}`,
      ),
    ]);
    return new Answers(
      author,
      new Map(applied.map((each) => [each.id, each])),
      new Set(discards.map(({ id }) => id)),
    );
  }

  isFinal(id: string): boolean {
    return this.applied.has(id) || this.discardedIds.has(id);
  }

  /** The answer to the author's own change of this id, if it has been applied. */
  toOwn(id: string): ChangeResult | null {
    const answer = this.applied.get(id);
    return answer?.userId === this.author.userId ? resultOf(answer) : null;
  }

  /** The first answer to a repeat; null for a change that is new. Throws if its id is spent. */
  toRepeat({ raw: { id }, hash }: Arrival): ChangeResult | null {
    if (this.discardedIds.has(id)) throw discarded();
    const answer = this.applied.get(id);
    if (!answer) return null;
    if (answer.hash === hash) return resultOf(answer);
    throw new Refusal('id_reused', 'Another change was already sent under this id.');
  }

  add(
    { op, kind, entityId }: CheckedChange,
    hash: string,
    { id, outcome, server, memo }: Taken,
  ): void {
    const { companyId, userId } = this.author;
    const isPlain = outcome === 'accepted' && server === undefined && memo === undefined;
    const result = isPlain ? null : JSON.stringify({ outcome, server, memo });
    const recordId = op === 'create' && BOOKED_TABLES.includes(kind.table) ? entityId : null;
    const answer = {
      companyId,
      id,
      hash,
      userId,
      result,
      recordId,
    };
    this.applied.set(id, answer);
    this.added.push(answer);
  }

  store(db: Db): Promise<void> {
    return db.upsert('appliedChanges', this.added, {
      key: ['companyId', 'id'],
      update: () => false,
    });
  }
}
