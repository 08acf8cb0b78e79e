import type { SyncPorts } from '../ports';
import { revoke, type Revocation } from '../transport/publicApi';
import { Turns } from '../turns';
import { Lane } from '../worker/lane';

const PENDING_KEY = 'revocations';
/** Some are for an address that will never answer again, and a keychain's entry must stay small. */
const MOST_PENDING = 8;

/** Ends at the server the sign-ins that were ended here, however long it takes to get through. */
export class Revocations {
  readonly lane: Lane;
  private readonly turns = new Turns();

  constructor(private readonly ports: SyncPorts) {
    this.lane = new Lane(ports.clock, () => this.sendAll());
  }

  async add(revocation: Revocation): Promise<void> {
    await this.amend((pending) => [...pending, revocation].slice(-MOST_PENDING));
    void this.lane.hurry();
  }

  private async sendAll(): Promise<null> {
    const send = async (revocation: Revocation) => {
      await revoke(this.ports, revocation);
      await this.amend((all) => all.filter((each) => each.refreshHash !== revocation.refreshHash));
    };
    const outcomes = await Promise.allSettled((await this.pending()).map(send));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    return null;
  }

  private async pending(): Promise<Revocation[]> {
    return JSON.parse((await this.ports.secrets.get(PENDING_KEY)) ?? '[]') as Revocation[];
  }

  private amend(change: (pending: Revocation[]) => Revocation[]): Promise<void> {
    return this.turns.take(async () =>
      this.ports.secrets.set(PENDING_KEY, JSON.stringify(change(await this.pending()))),
    );
  }
}
