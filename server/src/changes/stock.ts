import { MEMOS, needsOf, write } from '@field-service/domain';
import type { Applied, CheckedChange, RowSet, SparePart } from '@field-service/domain';
import type { Commit } from '../storage/commit';
import type { Schema } from '../storage/schema';

/*
 * Stock is the office's last count, less the movements that arrived after it. A restore can swap
 * the two, so a movement's answer has a memo of the count that it came off.
 */

/** What the office said of a count. Without a reference, it is known by its figure alone. */
export type ImportedCount = Pick<Schema['spareParts'], 'importedQty' | 'countRef'>;
type Count = ImportedCount & Pick<Schema['spareParts'], 'countedAt'>;

function memoOf({ importedQty, countRef }: ImportedCount): string {
  const figure = `${MEMOS.count}${importedQty ?? 0}`;
  return countRef === null ? figure : `${figure} ${countRef}`;
}

/** Stores parts with a new count, less whatever had come off that same count before a restore. */
export async function storeCounts(
  commit: Commit,
  parts: readonly (SparePart & ImportedCount)[],
): Promise<void> {
  if (parts.length === 0) return;
  const { db, company, now } = commit;
  const byId = new Map(parts.map((part) => [part.id, part]));
  const taken = await db.query
    .deleteFrom('lostCounts')
    .where('companyId', '=', company.id)
    .where(db.isIn('partId', byId.keys()))
    .returningAll()
    .execute();
  for (const { partId, memo, qty } of taken) {
    const part = byId.get(partId);
    if (part && memoOf(part) === memo) byId.set(partId, { ...part, stockQty: part.stockQty - qty });
  }
  await commit.putRows('spareParts', [...byId.values()], ({ importedQty, countRef }) => ({
    importedQty,
    countRef,
    countedAt: now,
  }));
}

export class Stock {
  private readonly lost: Schema['lostCounts'][] = [];

  private constructor(
    private readonly commit: Commit,
    private readonly counts: Map<string, Count>,
  ) {}

  static async load(commit: Commit, changes: readonly CheckedChange[]): Promise<Stock> {
    const { db, company } = commit;
    const partIds = new Set<string>();
    for (const change of changes) {
      for (const { table, id } of needsOf(change)) if (table === 'spareParts') partIds.add(id);
    }
    if (partIds.size === 0) return new Stock(commit, new Map());
    const counts = await db.query
      .selectFrom('spareParts')
      .select(['id', 'importedQty', 'countRef', 'countedAt'])
      .where('companyId', '=', company.id)
      .where(db.isIn('id', partIds))
      .execute();
    return new Stock(commit, new Map(counts.map((count) => [count.id, count])));
  }

  /** Makes a change's movement, unless a later count includes it. Returns the answer's memo. */
  move(
    rows: RowSet,
    { id, name, earlier }: CheckedChange,
    { partId, qty }: NonNullable<Applied['stockMove']>,
  ) {
    const [part, count] = [rows.get('spareParts', partId), this.counts.get(partId)];
    if (!part || !count) throw new Error(`${name} moves stock without reading its part`);
    const present = memoOf(count);
    const memo = earlier?.memo?.startsWith(MEMOS.count) ? earlier.memo : undefined;
    const isCounted = earlier && memo !== present && earlier.at <= (count.countedAt ?? '');
    if (isCounted) return { memo, hasMoved: false };

    rows.put(write('spareParts', { ...part, stockQty: part.stockQty - qty }));
    if (memo !== undefined && memo !== present) {
      this.lost.push({ companyId: this.commit.company.id, changeId: id, partId, memo, qty });
    }
    return { memo: memo ?? present, hasMoved: true };
  }

  store(): Promise<void> {
    return this.commit.db.upsert('lostCounts', this.lost, {
      key: ['companyId', 'changeId'],
      update: () => false,
    });
  }
}
