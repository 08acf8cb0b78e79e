import { z } from 'zod';
import { ATTENTION_KINDS } from '../records/choices';

const attentionItem = z.object({
  id: z.string(),
  /** Any string, so that an older app can show the items of a newer server. */
  kind: z.string(),
  jobId: z.string().nullable(),
  jobNumber: z.string().nullable(),
  /** Null when the office itself caused it. */
  username: z.string().nullable(),
  text: z.string(),
  createdAt: z.iso.datetime(),
  /** For `refused_change`: the change, as it arrived. */
  change: z.record(z.string(), z.unknown()).nullish(),
  resolvedAt: z.iso.datetime().nullish(),
  /** The dispatcher's username. Null when an API key or the server itself resolved it. */
  resolvedBy: z.string().nullish(),
});
export const attentionQuery = z.object({ resolved: z.stringbool().optional() });
export const attentionReply = z.object({ items: z.array(attentionItem) });

export type AttentionItem = z.output<typeof attentionItem>;

export const knownAttentionKind = (kind: string) => ATTENTION_KINDS.find((each) => each === kind);
