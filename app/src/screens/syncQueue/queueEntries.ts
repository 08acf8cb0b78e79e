import type { QueueItem, QueuePage } from '@field-service/sync';

export type QueueEntry = { key: string } & (
  | { kind: 'attention' | 'waiting' | 'sent' }
  | { kind: 'job'; first: QueueItem; count: number }
  | { kind: 'item'; item: QueueItem; grouped: boolean }
);

const row = (item: QueueItem, grouped: boolean): QueueEntry => ({
  kind: 'item',
  key: item.intent.id,
  item,
  grouped,
});

function section(kind: 'attention' | 'waiting' | 'sent', entries: QueueEntry[]): QueueEntry[] {
  return entries.length > 0 ? [{ kind, key: kind }, ...entries] : [];
}

/** The Sync Queue as one flat list, so that only the rows on screen are drawn. */
export function queueEntries({ unsent, waitingByScope, sent }: QueuePage): QueueEntry[] {
  const needy = unsent.filter((item) => item.needsAttention).map((item) => row(item, false));
  const waiting = unsent.filter((item) => !item.needsAttention);
  const byJob = waiting.flatMap((item, index): QueueEntry[] => {
    if (waiting[index - 1]?.jobId === item.jobId) return [row(item, true)];
    const count = waitingByScope[item.jobId ?? ''] ?? 0;
    return [{ kind: 'job', key: `job ${item.jobId}`, first: item, count }, row(item, true)];
  });
  const done = sent.map((item) => row(item, false));
  return [...section('attention', needy), ...section('waiting', byJob), ...section('sent', done)];
}
