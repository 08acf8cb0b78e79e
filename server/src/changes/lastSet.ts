import type { ChangeName, CheckedChange, Plan } from '@field-service/domain';
import type { Commit } from '../storage/commit';

const keyOf = (name: ChangeName, entityId: string) => `${name} ${entityId}`;

function storeTimes({ db, company }: Commit, times: Iterable<[key: string, at: string]>) {
  const rows = Array.from(times, ([key, at]) => ({ companyId: company.id, key, at }));
  return db.upsert('lastSet', rows, { key: ['companyId', 'key'], update: () => true });
}

/** The office has just said what these rows' value is, so no older change may overwrite it. */
export function setByOffice(commit: Commit, name: ChangeName, entityIds: readonly string[]) {
  return storeTimes(
    commit,
    entityIds.map((id) => [keyOf(name, id), commit.now]),
  );
}

/** Lets the latest of the changes that overwrite one value stand, in whatever order they arrive. */
export class LastSet {
  private constructor(
    private readonly commit: Commit,
    private readonly times: Map<string, string>,
  ) {}

  static async load(commit: Commit, changes: readonly CheckedChange[]): Promise<LastSet> {
    const { db, company, now } = commit;
    const keys = changes
      .filter(({ kind }) => kind.overwrites)
      .map(({ name, entityId }) => keyOf(name, entityId));
    if (keys.length === 0) return new LastSet(commit, new Map());
    const stored = await db.query
      .selectFrom('lastSet')
      .select(['key', 'at'])
      .where('companyId', '=', company.id)
      .where(db.isIn('key', keys))
      // A time in the future was left by a fast clock, and would overrule everything until then.
      .where('at', '<=', now)
      .execute();
    return new LastSet(commit, new Map(stored.map(({ key, at }) => [key, at])));
  }

  /** An older change keeps its place in the history, and leaves the row as it is. */
  inOrder(plan: Plan): Plan {
    const { change, effect } = plan;
    if (!change.kind.overwrites) return plan;
    const key = keyOf(change.name, change.entityId);
    if (change.at >= (this.times.get(key) ?? '')) {
      this.times.set(key, change.at);
      return plan;
    }
    const writes = effect.writes.filter(({ table }) => table !== change.kind.table);
    return { ...plan, effect: { ...effect, writes } };
  }

  store(): Promise<void> {
    return storeTimes(this.commit, this.times);
  }
}
