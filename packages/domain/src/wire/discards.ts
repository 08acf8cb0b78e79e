import { z } from 'zod';
import { fields } from '../records/fields';
import { opaqueToken } from './common';

/** Its reply is a `changesReply`: the first answer if a change has applied, or else `discarded`. */
export const discardsRequest = z.object({ mark: opaqueToken.nullish(), ids: z.array(fields.uuid) });
