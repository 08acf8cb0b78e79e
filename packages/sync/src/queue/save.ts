import { applyChange, loadRows, needsOf, Refusal } from '@field-service/domain';
import { checkSaved, settleBalances, targetOf, toChange } from '@field-service/domain';
import type { Applied, CheckedChange, HistoryFacts, Intent } from '@field-service/domain';
import type { Engine } from '../engine/engine';
import { keepUpload } from '../files/keptImages';
import { noteCarried } from '../overlay/carried';
import { checkOwnChange } from '../overlay/checkOwnChange';
import { touchScopes, writeOverlay } from '../overlay/overlay';
import { takeStock } from '../overlay/stockPins';
import { jobLabels, type JobLabel } from '../db/jobLabels';
import { LIST, list, type Transaction } from '../db/db';
import { packedRows } from '../db/packed';
import { insertMany, ownCompany, ownRow, rowSource } from '../db/rows';
import { nextChangeTime } from '../db/correctedClock';
import { dropDraft, type DraftKey } from './drafts';
import { ACCOUNT_SCOPE, madeKeys, rowKey } from '../db/storedChange';
import type { ChangeSummary, Maker, StoredChange } from '../db/storedChange';

export interface SaveExtras {
  /** The JPEG of each new attachment, by the attachment's id. */
  files?: Record<string, Uint8Array>;
  /** The draft that this save finishes. It goes in the same commit. */
  clearDraft?: DraftKey;
}

interface Saved extends Applied {
  change: CheckedChange;
}

const DISCARDING = 'SELECT * FROM changes WHERE discardOf IS NOT NULL';

type Known = Pick<StoredChange, 'id' | 'entityId' | 'payload'>;

/** Asked all at once, so that a save makes one trip to the database for all that it reads. */
async function readFor(tx: Transaction, changes: readonly CheckedChange[]) {
  const ids = list(changes.map(({ id }) => id));
  const jobIds = changes.flatMap(({ jobId }) => jobId ?? []);
  const companyRead = ownCompany(tx);
  const [company, actor, rows, labels, stored, discarding] = await Promise.all([
    companyRead,
    ownRow(tx, 'users'),
    loadRows(rowSource(tx), companyRead, changes, 'entry'),
    jobLabels(tx, jobIds),
    packedRows<Known>(
      tx,
      ['id', 'entityId', 'payload'],
      `SELECT * FROM changes WHERE id IN ${LIST}`,
      [ids],
    ),
    packedRows<Maker>(tx, ['op', 'target', 'alsoMakes'], DISCARDING),
  ]);
  return { company, actor, rows, labels, stored, discarding };
}

/** Leaves out what a double tap has saved already. The same id with other content is refused. */
function withoutRepeats(changes: readonly CheckedChange[], stored: readonly Known[]) {
  const known = new Map(stored.map((change) => [change.id, change]));
  return changes.flatMap((change) => {
    const earlier = known.get(change.id);
    if (!earlier) return [change];
    if (
      earlier.entityId === change.entityId &&
      earlier.payload === JSON.stringify(change.payload)
    ) {
      return [];
    }
    throw new Refusal('id_reused', 'This form has already been saved with other details.');
  });
}

/** A row stays on screen until its Discard is confirmed, but work built on it would be stranded. */
function requireStandingRows(changes: readonly CheckedChange[], discarding: readonly Maker[]) {
  const going = new Set(discarding.flatMap(madeKeys));
  if (changes.flatMap(needsOf).some((row) => going.has(rowKey(row)))) {
    throw new Refusal('discarded', 'It builds on an entry that is being discarded.');
  }
}

function factsOf({ change, writes }: Saved): HistoryFacts | null {
  for (const { table, row } of writes) {
    if (table === 'history' && row.createdAt === change.at && row.voidedAt === null) {
      return { kind: row.kind, detail: row.detail } as HistoryFacts;
    }
  }
  return null;
}

function alsoMadeBy({ change, writes }: Saved): string | null {
  const made = writes.filter(
    ({ table, row, before }) => !before && table !== 'history' && row.id !== change.entityId,
  );
  return made.length > 0 ? list(made.map(({ table, row }) => rowKey({ table, id: row.id }))) : null;
}

async function enqueue(tx: Transaction, saved: readonly Saved[], labels: Map<string, JobLabel>) {
  await insertMany(
    tx,
    (values) =>
      `INSERT INTO changes (id, entity, entityId, op, at, payload, scope, target, alsoMakes, needs,
         rowIds, summary, partId, partQty) VALUES ${values}`,
    saved,
    (each) => {
      const { change, writes, stockMove } = each;
      const label = labels.get(change.jobId ?? ACCOUNT_SCOPE);
      const summary: ChangeSummary = {
        kind: change.name,
        jobNumber: label?.jobNumber ?? null,
        customerName: label?.customerName ?? null,
        facts: factsOf(each),
      };
      return [
        change.id,
        change.entity,
        change.entityId,
        change.op,
        change.at,
        JSON.stringify(change.payload),
        change.jobId ?? ACCOUNT_SCOPE,
        rowKey(targetOf(change)),
        alsoMadeBy(each),
        list(needsOf(change).map(rowKey)),
        list(writes.map(({ row }) => row.id)),
        JSON.stringify(summary),
        stockMove?.partId ?? null,
        stockMove?.qty ?? null,
      ];
    },
  );
}

async function keepFiles(tx: Transaction, { change, writes }: Saved, extras: SaveExtras) {
  for (const { table, row } of change.name === 'addAttachment' ? writes : []) {
    if (table === 'attachments') await keepUpload(tx, change.id, row, extras.files?.[row.id]);
  }
}

/** Commits one action's changes together with their effects, or nothing at all. */
export function save(
  engine: Engine,
  intents: readonly Intent[],
  extras: SaveExtras,
): Promise<void> {
  return engine.database.write(async (tx) => {
    if (extras.clearDraft) await dropDraft(tx, extras.clearDraft);
    const deviceMs = engine.ports.clock.now();
    const meant = intents.map((intent) =>
      checkOwnChange(toChange(intent, nextChangeTime(tx, deviceMs))),
    );
    const { company, actor, rows, labels, stored, discarding } = await readFor(tx, meant);
    const changes = withoutRepeats(meant, stored);
    const last = changes[changes.length - 1];
    if (!last) return;

    requireStandingRows(changes, discarding);
    noteCarried(rows, changes);
    const context = { actor, companyId: company.id, purpose: 'entry' } as const;
    const saved = changes.map((change) => ({
      change,
      ...applyChange(rows, change, { ...context, now: change.at }),
    }));
    checkSaved(rows, changes, { ...context, now: last.at });
    settleBalances(rows, company.currency, last.at);

    await writeOverlay(tx, rows);
    await enqueue(tx, saved, labels);
    for (const each of saved) {
      if (each.stockMove) await takeStock(tx, each.stockMove.partId, each.stockMove.qty);
      await keepFiles(tx, each, extras);
    }
    tx.touch('queue');
    touchScopes(
      tx,
      changes.map(({ jobId }) => jobId ?? ACCOUNT_SCOPE),
    );
  });
}
