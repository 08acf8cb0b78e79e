import type { JobDetail } from '@field-service/sync';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/context/SessionProvider';

/** If marking fails, the notes only go on looking new. */
function useMarkRead(jobId: string) {
  const session = useSession();
  return (ids: readonly string[]) => {
    if (ids.length > 0) void session.markNotesRead(jobId, ids).catch(() => undefined);
  };
}

/** The latest notes look new for as long as they are in front, and count as read afterwards. */
export function useReadOnLeaving({ job, notes }: JobDetail): void {
  const markRead = useMarkRead(job.id);
  const leave = useEffectEvent(() =>
    markRead(notes.latest.map(({ id }) => id).filter((id) => notes.unreadIds.includes(id))),
  );
  const isInFront = useIsFocused();
  useEffect(() => (isInFront ? () => leave() : undefined), [isInFront]);
}

/** Marks every note as read at once. Gives the ids of those that it found unread. */
export function useReadAllNotes({ job, notes: { unreadIds } }: JobDetail): ReadonlySet<string> {
  const markRead = useEffectEvent(useMarkRead(job.id));
  const [newIds, setNewIds] = useState(() => new Set(unreadIds));
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));
  useEffect(() => markRead(unreadIds), [unreadIds]);
  return newIds;
}
