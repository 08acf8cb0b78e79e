import type { SyncPorts } from '../ports';
import type { Turns } from '../turns';
import { Lane } from '../worker/lane';
import { accountKey, readAccount } from './account';
import { readLeftAccounts, writeLeftAccount, type LeftAccount } from './leftAccounts';
import { eraseDownloads, eraseSentWork, expiryCutoff, isDue } from './tidyLeft';

const ROUND_EVERY_MS = 24 * 3_600_000;

/** Removes what signed-out accounts left behind. It shares the client's turns, so none is open. */
export class Caretaker {
  readonly lane: Lane;

  constructor(
    private readonly ports: SyncPorts,
    private readonly turns: Turns,
  ) {
    this.lane = new Lane(ports.clock, () => this.makeRound());
  }

  eraseAllDownloads(): Promise<void> {
    return this.visit(async (left) => {
      if (left.holds !== 'downloads') return left.holds;
      await eraseDownloads(this.ports, left);
      return 'sentWork';
    });
  }

  private async makeRound(): Promise<number | null> {
    const { ports } = this;
    const all = await readLeftAccounts(ports.preferences);
    if (all.every(({ holds }) => holds === 'nothing')) return null;
    await this.eraseAllDownloads();
    const latest = (await readAccount(ports.preferences)) ?? all[all.length - 1];
    if (latest && all.some((left) => isDue(ports, left))) {
      const cutoff = await expiryCutoff(ports, latest.serverUrl);
      await this.visit(async (left) =>
        isDue(ports, left) && (await eraseSentWork(ports, left, cutoff)) ? 'nothing' : left.holds,
      );
    }
    return ROUND_EVERY_MS;
  }

  /** `tidy` returns what the account holds afterwards. */
  private visit(tidy: (left: LeftAccount) => Promise<LeftAccount['holds']>): Promise<void> {
    const { preferences } = this.ports;
    return this.turns.take(async () => {
      for (const left of await readLeftAccounts(preferences)) {
        const holds = await tidy(left);
        if (holds === left.holds) continue;
        await writeLeftAccount(preferences, accountKey(left), { ...left, holds });
      }
    });
  }
}
