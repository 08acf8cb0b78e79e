import { toWire, type Unsent } from '../db/storedChange';
import type { Engine } from '../engine/engine';
import { sentBytes } from '../transport/http';
import { zipped } from '../transport/zipping';

/** A smaller batch zips less well, so each cut goes a little further than the sizes suggest. */
const MARGIN = 0.85;

/** The request for as many of the chosen changes as the link's next piece holds, and at least one. */
export async function fitRequest(
  { api, pacer, ports }: Engine,
  chosen: Unsent[],
  marks: readonly string[],
) {
  const mostBytes = await pacer.nextPiece('changes', 'up');
  const changes = chosen.map(toWire);
  let count = changes.length;
  for (;;) {
    const text = api.changesBody(changes.slice(0, count), marks);
    const body = ports.adapterZipsText ? text : zipped(text);
    const bytes = sentBytes(body);
    if (bytes <= mostBytes || count === 1) {
      return { batch: chosen.slice(0, count), send: () => api.sendChanges(body) };
    }
    count = Math.max(1, Math.floor((count * MARGIN * mostBytes) / bytes));
  }
}
