import { isInBaseProtocol } from '@field-service/domain';
import { packedRows } from '../db/packed';
import type { DeviceState } from '../db/state';
import { SENDING_COLUMNS, toWire, type Unsent } from '../db/storedChange';
import type { Engine } from '../engine/engine';
import { logFailure } from '../engine/log';
import { NOTHING_SENDING } from '../engine/status';
import { BatchSize } from '../pacing/batchSize';
import { soonest, waitAfterMs } from '../pacing/schedule';
import { SyncFailure } from '../transport/failure';
import { askServer } from './askServer';
import { chooseBatch } from './chooseBatch';
import { retellDiscards, reviewRefusals, sendDiscards } from './errands';
import { fitRequest } from './fitRequest';
import { OUTDATED, recordAttempt, rejection, setBack, type Setback } from './setbacks';

/** When this many changes in a row fail alone, the fault is the server's and not theirs. */
const LONE_FAULTS_IN_AN_OUTAGE = 2;
const UNSENT = "SELECT * FROM changes WHERE state <> 'done' ORDER BY seq";

/** Sends the queue, and acts on each kind of answer. */
export class Sender {
  private readonly size = new BatchSize();
  private faultsInARow = 0;
  private loneFaults = 0;

  constructor(private readonly engine: Engine) {}

  /**
   * Sends until nothing is due, and returns how long until something is. Throws when the worker
   * should wait. `tried` spans the worker's whole run.
   */
  async drain(hurried: boolean, tried: Set<string>): Promise<number | null> {
    const { engine } = this;
    this.loneFaults = 0;
    for (;;) {
      const view = await engine.database.read(async (db) => ({
        unsent: await packedRows<Unsent>(db, SENDING_COLUMNS, UNSENT),
        state: db.state,
        tried,
      }));
      const moment = { nowMs: engine.ports.clock.now(), limit: this.size.limit, hurried, tried };
      const { batch, waitMs } = chooseBatch(view.unsent, moment);
      if (batch.length > 0) {
        for (const { id } of await this.attempt(batch, view.state)) tried.add(id);
        continue;
      }
      if (await sendDiscards(engine, view)) continue;
      if (await retellDiscards(engine, view)) continue;
      if (await reviewRefusals(engine, view)) continue;
      const isDiscarding =
        view.state.discardsRetold !== null ||
        view.unsent.some(({ discardOf }) => discardOf !== null);
      return soonest([waitMs, isDiscarding ? waitAfterMs(Infinity) : null]);
    }
  }

  /** Returns the changes that have had their answer. The rest are chosen from again. */
  private async attempt(chosen: Unsent[], state: DeviceState): Promise<readonly Unsent[]> {
    const { api, status } = this.engine;
    const isBaseOnly = api.speech.lacks('strict');
    const tooNew = isBaseOnly ? chosen.filter((change) => !isInBaseProtocol(toWire(change))) : [];
    if (tooNew.length > 0) return this.setBackAll(tooNew, OUTDATED);

    const { batch, send } = await fitRequest(this.engine, chosen, state.marks);
    status.update({ sendingIds: new Set(batch.map(({ id }) => id)) });
    try {
      await askServer(this.engine, { name: 'changes', about: batch, state, ask: send });
      this.size.grow();
      this.faultsInARow = this.loneFaults = 0;
      return batch;
    } catch (error) {
      if (!(error instanceof SyncFailure) || error.kind === 'restored') throw error;
      const spokeTooMuch = error.kind === 'refused' && !isBaseOnly && api.speech.lacks('strict');
      return spokeTooMuch ? [] : await this.afterFailure(error, batch);
    } finally {
      status.update({ sendingIds: NOTHING_SENDING });
    }
  }

  private async afterFailure(failure: SyncFailure, batch: Unsent[]): Promise<readonly Unsent[]> {
    const { kind } = failure;
    const isLoneFault = batch.length === 1 && (kind === 'fault' || kind === 'tooLarge');
    if (kind === 'refused' || isLoneFault) {
      logFailure(this.engine, 'changes', failure);
      await this.setBackAll(batch, rejection(failure));
      const isNewFault = isLoneFault && batch[0]?.hold !== 'fault';
      if (isNewFault && ++this.loneFaults === LONE_FAULTS_IN_AN_OUTAGE) throw failure;
      return batch;
    }
    await this.engine.database.write((tx) => recordAttempt(tx, batch, failure));
    // Halving finds a proxy's limit, or the one change that the server fails on.
    const isSearching = kind === 'tooLarge' || (kind === 'fault' && ++this.faultsInARow > 1);
    if (!isSearching) throw failure;
    this.size.halve(batch.length);
    return [];
  }

  private async setBackAll(changes: readonly Unsent[], setback: Setback) {
    const { api, database, ports } = this.engine;
    const hearing = { nowMs: ports.clock.now(), release: api.speech.release };
    await database.write(async (tx) => {
      for (const change of changes) await setBack(tx, change, setback, hearing);
    });
    return changes;
  }
}
