/** When a serial was last set or cleared, and by whom: null for the office. */
export interface SerialStamp {
  at: string;
  by: string | null;
}

export interface StoredStamp extends SerialStamp {
  /** For a unit that the line lacks: its serial, and the place that it has borrowed, if any. */
  beyond?: { unit: number; serial: string; place: number | null };
}

/**
 * The later time wins, so the order of arrival does not matter. Two people in the same millisecond
 * are put in the order of their ids, and one person's changes arrive in the order of their making.
 */
export function supersedes(stamp: SerialStamp, standing: SerialStamp | null): boolean {
  if (standing === null) return true;
  if (stamp.at !== standing.at) return stamp.at > standing.at;
  return (stamp.by ?? '') >= (standing.by ?? '');
}
