import type { AttentionDraft, Settled } from '@field-service/domain';
import { sql, type RawBuilder } from 'kysely';
import { raiseAttention } from '../office/attention';
import type { Commit } from '../storage/commit';

export async function closeItems(
  { db, company, now }: Commit,
  which: RawBuilder<boolean>,
): Promise<void> {
  await db.query
    .updateTable('attention')
    .set({ resolved: 1, resolvedAt: now })
    .where('companyId', '=', company.id)
    .where('resolved', '=', 0)
    .where(which)
    .execute();
}

/** What one commit puts before the office, and takes away again. The last word on an item stands. */
export class Flags {
  private readonly raised = new Map<string, AttentionDraft>();
  private readonly settledJobs = new Map<Settled['kind'], Set<string>>();

  add({
    attention,
    settled = [],
  }: {
    attention: readonly AttentionDraft[];
    settled?: readonly Settled[];
  }): void {
    for (const { kind, jobId } of settled) {
      this.raised.delete(`${kind} ${jobId}`);
      this.settledJobs.set(kind, (this.settledJobs.get(kind) ?? new Set<string>()).add(jobId));
    }
    for (const draft of attention) this.raised.set(`${draft.kind} ${draft.jobId}`, draft);
  }

  async store(commit: Commit, username: string | null): Promise<void> {
    for (const [kind, jobIds] of this.settledJobs) {
      await closeItems(commit, sql`kind = ${kind} and ${commit.db.isIn('jobId', jobIds)}`);
    }
    await raiseAttention(commit, [...this.raised.values()], username);
  }
}
