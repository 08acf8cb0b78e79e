import { Refusal, type ChangeResult, type CheckedChange } from '@field-service/domain';
import type { Db } from '../storage/db';
import type { Schema } from '../storage/schema';
import type { Arrival, Author } from './arrival';
import { BOOKED_TABLES } from './bookedBack';

type Answer = Schema['appliedChanges'];
type Taken = Exclude<ChangeResult, { outcome: 'refused' }>;

const PLAIN_RESULT = JSON.stringify({ outcome: 'accepted' });

export const discarded = () => new Refusal('discarded', 'This change was discarded by its author.');

export const refusedResult = (id: string, { code, message }: Refusal): ChangeResult => ({
  id,
  outcome: 'refused',
  error: { code, message },
});

const resultOf = ({ id, result }: Answer) =>
  ({ id, ...(JSON.parse(result ?? PLAIN_RESULT) as object) }) as ChangeResult;

/** The final answers to one author's changes: applied once, or never to be. Refusals are not final. */
export class Answers {
  readonly added: Answer[] = [];

  private constructor(
    private readonly author: Author,
    private readonly applied: Map<string, Answer>,
    private readonly discardedIds: Set<string>,
  ) {}

  static async load(db: Db, author: Author, ids: readonly string[]): Promise<Answers> {
    const among = db.isIn('id', ids);
    const applied = await db.query
      .selectFrom('appliedChanges')
      .selectAll()
      .where('companyId', '=', author.companyId)
      .where(among)
      .execute();
    const discards = await db.query
      .selectFrom('discardedChanges')
      .select('id')
      .where('companyId', '=', author.companyId)
      .where('userId', '=', author.userId)
      .where(among)
      .execute();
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
    const result = JSON.stringify({ outcome, server, memo });
    const recordId = op === 'create' && BOOKED_TABLES.includes(kind.table) ? entityId : null;
    const answer = {
      companyId,
      id,
      hash,
      userId,
      result: result === PLAIN_RESULT ? null : result,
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
