import type { AttentionDraft } from '../changes/kind';
import { write, type Write } from '../changes/rowSet';
import { entryIds, historyEntry, type Occasion } from '../history/entries';
import type { SerialFacts } from '../records/historyFacts';
import type { LineSerials } from './lineSerials';

/** `id` is the one that the entry's own follows from. */
export function serialEntry(
  id: string,
  subjectId: string,
  occasion: Occasion,
  detail: SerialFacts,
): Write {
  const entry = historyEntry(entryIds.ofChange(id), subjectId, occasion, {
    kind: 'serial',
    detail,
  });
  return write('history', entry);
}

/** Stores an edited line with its account, and flags each serial that is left without a unit. */
export function lineSerialsEffect(
  id: string,
  edited: LineSerials,
  occasion: Occasion,
  because?: SerialFacts['because'],
): { writes: Write[]; attention: AttentionDraft[] } {
  const { line, changes } = edited.result();
  const { description, qty, jobId } = line;
  const facts = { description, serials: changes, ...(because && { because }) };
  const entries = changes.length > 0 ? [serialEntry(id, line.id, occasion, facts)] : [];
  const spare = changes.filter(({ unused }) => unused === 'noUnit').map(({ to }) => to);
  const text = `The quantity of ${description} is now ${qty}, which leaves no unit for serial ${spare.join(', ')}.`;
  return {
    writes: [write('orderLines', line), ...entries],
    attention: spare.length > 0 ? [{ kind: 'serial_without_unit', jobId, text }] : [],
  };
}
