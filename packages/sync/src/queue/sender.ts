import type { Engine } from '../engine/engine';
import { LIST, list } from '../db/db';
import { packedRows } from '../db/packed';
import { SyncFailure } from '../transport/failure';
import { BatchSize } from '../pacing/batchSize';
import { acceptMark, exchange } from '../engine/exchange';
import { NOTHING_SENDING } from '../engine/status';
import { chooseBatch, type Choice } from './chooseBatch';
import { correctClock } from '../db/correctedClock';
import { recordAnswers, recordAttempt, recordSetback, touchQueue } from './outcomes';
import { SENDING_COLUMNS, toWire, type Unsent } from '../db/storedChange';

/** When this many changes in a row fail alone, the fault is the server's and not theirs. */
const LONE_FAULTS_IN_AN_OUTAGE = 2;

/** Sends the queue, and acts on each kind of answer. */
export class Sender {
  private readonly size = new BatchSize();
  private faultsInARow = 0;

  constructor(private readonly engine: Engine) {}

  /**
   * Sends until nothing is due, and returns how long until something is. Throws when the worker
   * should wait. `tried` spans the worker's whole run.
   */
  async drain(hurried: boolean, tried: Set<string>): Promise<number | null> {
    let loneFaults = 0;
    for (;;) {
      const { batch, waitMs, state } = await this.choose(hurried, tried);
      const [first] = batch;
      if (!first) return waitMs;
      try {
        await this.send(batch, state);
        loneFaults = 0;
      } catch (error) {
        if (!(error instanceof SyncFailure) || error.kind === 'restored') throw error;
        if (!this.isDownToContent(error, batch)) {
          await this.engine.database.write((tx) => recordAttempt(tx, batch, error));
          if (this.shrinkAfter(error, batch)) continue;
          throw error;
        }
        const nowMs = this.engine.ports.clock.now();
        await this.engine.database.write((tx) => recordSetback(tx, batch, error, nowMs));
        const isNewFault = error.kind !== 'refused' && first.hold !== 'fault';
        if (isNewFault && ++loneFaults === LONE_FAULTS_IN_AN_OUTAGE) throw error;
      }
      for (const { id } of batch) tried.add(id);
    }
  }

  private choose(hurried: boolean, tried: ReadonlySet<string>) {
    const { database, ports } = this.engine;
    return database.write(async (tx) => {
      const unsent = await packedRows<Unsent>(
        tx,
        SENDING_COLUMNS,
        "SELECT * FROM changes WHERE state <> 'done' ORDER BY seq",
      );
      const moment = { nowMs: ports.clock.now(), limit: this.size.limit, hurried, tried };
      const choice: Choice = chooseBatch(unsent, moment);
      // Once on its way a change may land, so it stops being discardable before it leaves.
      const risked = choice.batch.filter(({ discardable }) => discardable);
      if (risked.length > 0) {
        await tx.run(`UPDATE changes SET discardable = 0 WHERE seq IN ${LIST}`, [
          list(risked.map(({ seq }) => seq)),
        ]);
        touchQueue(tx, risked);
      }
      return { ...choice, state: tx.state };
    });
  }

  private async send(batch: Unsent[], state: Engine['database']['state']): Promise<void> {
    const { api, database, status } = this.engine;
    status.update({ sendingIds: new Set(batch.map(({ id }) => id)) });
    try {
      const changes = batch.map(toWire);
      const answered = await exchange(
        this.engine,
        (marks) => api.sendChanges(changes, marks),
        state,
      );
      await database.write(async (tx) => {
        acceptMark(tx, answered);
        await correctClock(tx, { ...answered, serverTime: answered.reply.serverTime });
        await recordAnswers(tx, batch, answered.reply, answered.receivedMs);
      });
      this.size.grow();
      this.faultsInARow = 0;
    } finally {
      status.update({ sendingIds: NOTHING_SENDING });
    }
  }

  private isDownToContent({ kind }: SyncFailure, batch: readonly Unsent[]): boolean {
    return kind === 'refused' || (batch.length === 1 && (kind === 'fault' || kind === 'tooLarge'));
  }

  /** Returns whether a smaller batch is worth sending at once, rather than after a wait. */
  private shrinkAfter({ kind }: SyncFailure, batch: readonly Unsent[]): boolean {
    if (kind === 'fault') this.faultsInARow += 1;
    const isSearching = kind === 'tooLarge' || (kind === 'fault' && this.faultsInARow > 1);
    if (isSearching || kind === 'timeout') this.size.halve(batch.length);
    return isSearching;
  }
}
