import { derivedId, Refusal, type ChangeResult } from '@field-service/domain';
import { applyArrivals } from '../changes/applyBatch';
import { receive, type Arrival, type Author, type RawChange } from '../changes/arrival';
import { describeWork } from '../changes/workWords';
import type { Services } from '../services';
import { inCommit, type Commit } from '../storage/commit';

const jobOf = ({ checked }: Arrival) => (checked instanceof Refusal ? null : checked.jobId);

/** Shows dispatchers what came by file. They have nothing to decide, so each item starts resolved. */
async function listAsRescued(commit: Commit, { companyId, username }: Author, applied: Arrival[]) {
  const items = Array.from(new Set(applied.map(jobOf)), (jobId) => {
    const changes = applied.filter((each) => jobOf(each) === jobId).map(({ raw }) => raw);
    const work = describeWork(changes, commit.company.currency);
    return {
      companyId,
      id: derivedId(commit.mark.token, 'rescued_work', jobId ?? ''),
      kind: 'rescued_work',
      jobId,
      username,
      text: `Loaded from a file that their phone saved: ${work}.`,
      createdAt: commit.now,
      resolved: 1,
      arrival: commit.nextArrival(),
    };
  });
  await commit.db.upsert('attention', items, { key: ['companyId', 'id'], update: () => false });
}

/** Applies a verified file's changes. Returns the results of those that were not repeats. */
export function applyRescued(
  services: Services,
  author: Author,
  changes: readonly RawChange[],
): Promise<ChangeResult[]> {
  const arrivals = changes.map((raw) => receive(raw, author.userId));
  return inCommit(services, author.companyId, async (commit) => {
    const repeats = new Set<string>();
    const options = { rescued: true, onRepeat: (id: string) => repeats.add(id) };
    const results = await applyArrivals(commit, author, arrivals, options);
    const fresh = results.filter(({ id }) => !repeats.has(id));
    const appliedIds = new Set(
      fresh.flatMap(({ id, outcome }) => (outcome === 'refused' ? [] : id)),
    );
    await listAsRescued(
      commit,
      author,
      arrivals.filter(({ raw }) => appliedIds.has(raw.id)),
    );
    return fresh;
  });
}
