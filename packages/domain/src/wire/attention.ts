import { z } from 'zod';
import { ATTENTION_KINDS } from '../records/choices';

const attentionItem = z.object({
  id: z.string(),
  kind: z.enum(ATTENTION_KINDS),
  jobId: z.string().nullable(),
  jobNumber: z.string().nullable(),
  /** Null when the office itself caused it. */
  username: z.string().nullable(),
  text: z.string(),
  createdAt: z.iso.datetime(),
  /** For `refused_change`: the change, as it arrived. */
  change: z.record(z.string(), z.unknown()).nullish(),
});
export const attentionReply = z.object({ items: z.array(attentionItem) });

export type AttentionItem = z.output<typeof attentionItem>;
