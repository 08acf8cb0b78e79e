import { z } from 'zod';
import { fields } from '../records/fields';

/**
 * What a server once answered to a change. The phone sends it back with the change, so that a server
 * which was restored from a backup can end as it did the first time. It never grants a right.
 */
export const earlierAnswer = z.object({
  /** When it was first answered, by the server's clock. */
  at: fields.instant,
  outcome: fields.label,
  memo: fields.label.nullish(),
});
export type EarlierAnswer = z.output<typeof earlierAnswer>;

/** What a server asks to be reminded of, beyond the outcome. Most answers have no memo. */
export const MEMOS = {
  /** It wrote nothing, because somebody had done the same already. */
  idle: 'idle',
  /** It stood, and overruled somebody. */
  clashed: 'clashed',
  /** Followed by the figure and any reference of the office's count, which its movement came off. */
  count: 'count ',
};

export const cameSecond = ({ outcome, memo }: EarlierAnswer): boolean =>
  outcome === 'conflict' || memo === MEMOS.idle;

export const wasUndisputed = ({ outcome, memo }: EarlierAnswer): boolean =>
  outcome === 'accepted' && memo !== MEMOS.clashed;
