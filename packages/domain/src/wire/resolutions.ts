import { z } from 'zod';
import { MAX_BATCH_ITEMS } from '../limits';
import { fields } from '../records/fields';

/** The ids of changes of the caller's that were refused. */
export const resolutionsRequest = z.object({ ids: z.array(fields.uuid).max(MAX_BATCH_ITEMS) });
/** Those of them that a dispatcher has marked as resolved. */
export const resolutionsReply = z.object({ resolvedIds: z.array(z.string()) });
