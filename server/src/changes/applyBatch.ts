import { applyChange, loadRows, Refusal, settleBalances } from '@field-service/domain';
import type {
  AttentionDraft,
  ChangeContext,
  ChangeResult,
  ChangesReply,
} from '@field-service/domain';
import { seesAllJobs, type UserCaller } from '../accounts/callers';
import { raiseAttention, recordRefusals, type RefusedChange } from '../office/attention';
import type { Services } from '../services';
import { inCommit, type Commit } from '../storage/commit';
import { everAssigned } from '../storage/jobPlacements';
import { formatMark, parseMarks, requireMarks } from '../storage/marks';
import { rowSource } from '../storage/records';
import type { Schema } from '../storage/schema';
import { receive, refusedCopy, type Arrival, type RawChange } from './arrival';
import { feedEvent } from './feedEvent';

type Applied = Schema['appliedChanges'];

async function earlierAnswers({ db, company }: Commit, arrivals: readonly Arrival[]) {
  const known = await db.query
    .selectFrom('appliedChanges')
    .select(['id', 'hash', 'result'])
    .where('companyId', '=', company.id)
    .where(
      db.isIn(
        'id',
        arrivals.map(({ raw }) => raw.id),
      ),
    )
    .execute();
  return new Map(known.map((each) => [each.id, each]));
}

async function judge(commit: Commit, caller: UserCaller, arrivals: readonly Arrival[]) {
  const { db, company, now } = commit;
  const { username } = caller;
  const answered = await earlierAnswers(commit, arrivals);
  const fresh = arrivals.flatMap(({ raw, checked }) =>
    answered.has(raw.id) || checked instanceof Refusal ? [] : checked,
  );
  const rows = await loadRows(rowSource(db, company.id), company, fresh, 'server');
  const jobIds = new Set(fresh.flatMap(({ jobId }) => jobId ?? []));
  const ownJobs = seesAllJobs(caller) ? jobIds : await everAssigned(db, caller, jobIds);
  const context: ChangeContext = {
    actor: { id: caller.userId, role: caller.role },
    companyId: company.id,
    now,
    purpose: 'server',
    mayTouch: (job) => ownJobs.has(job.id),
  };
  const applied: Applied[] = [];
  const attention: AttentionDraft[] = [];
  const refused: RefusedChange[] = [];

  const apply = ({ raw: { id }, hash, checked }: Arrival): ChangeResult => {
    const earlier = answered.get(id);
    if (earlier?.hash === hash) return JSON.parse(earlier.result) as ChangeResult;
    if (earlier) throw new Refusal('id_reused', 'Another change was already sent under this id.');
    if (checked instanceof Refusal) throw checked;
    const change = checked.at > now ? Object.assign(checked, { at: now }) : checked;
    const effect = applyChange(rows, change, context);
    const { stockMove } = effect;
    const part = stockMove && rows.get('spareParts', stockMove.partId);
    if (part)
      rows.put({ table: 'spareParts', row: { ...part, stockQty: part.stockQty - stockMove.qty } });
    const event = feedEvent(rows, change, effect, { username, receivedAt: now });
    const result = { id, outcome: event.outcome, server: effect.server } as ChangeResult;
    const stored = {
      id,
      hash,
      result: JSON.stringify(result),
      companyId: company.id,
      arrival: commit.nextArrival(),
      event: JSON.stringify(event),
    };
    answered.set(id, stored);
    applied.push(stored);
    attention.push(...effect.attention);
    return result;
  };
  const results = arrivals.map((arrival): ChangeResult => {
    try {
      return apply(arrival);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code !== 'not_understood') refused.push(refusedCopy(arrival, error));
      return {
        id: arrival.raw.id,
        outcome: 'refused',
        error: { code: error.code, message: error.message },
      };
    }
  });
  attention.push(...settleBalances(rows, company.currency, now));
  return { rows, results, applied, attention, refused };
}

/** One transaction: the effects, and the answers that make a repeat harmless, commit together. */
export function applyBatch(
  services: Services,
  caller: UserCaller,
  request: { mark?: string | null | undefined; changes: readonly RawChange[] },
): Promise<ChangesReply> {
  const marks = parseMarks(request.mark);
  const arrivals = request.changes.map((raw) => receive(raw, caller.userId));
  return inCommit(services, caller.companyId, async (commit) => {
    await requireMarks(commit.db, caller.companyId, marks);
    const { rows, results, applied, attention, refused } = await judge(commit, caller, arrivals);
    await commit.save(rows);
    await commit.db.upsert('appliedChanges', applied, {
      key: ['companyId', 'id'],
      update: () => false,
    });
    await raiseAttention(commit, attention, caller.username);
    await recordRefusals(
      commit,
      caller.username,
      refused,
      applied.map(({ id }) => id),
    );
    return { serverTime: commit.now, mark: formatMark(commit.mark), results };
  });
}
