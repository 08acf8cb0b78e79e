import { z } from 'zod';
import { fields } from '../records/fields';
import { errorReply, opaqueToken, rowSchema, serverTime } from './common';
import { listedDevice } from './devices';

const MAX_SECRET_CHARS = 1000;
const secret = z.string().min(1, 'must not be blank').max(MAX_SECRET_CHARS);
const device = { deviceId: fields.label.optional(), deviceModel: fields.blankableLabel.optional() };
/** Names this company's data wherever it is served, and no other company's of the same code. */
const lineage = z.string().optional();

export const loginRequest = z.object({
  companyCode: fields.label,
  username: fields.label,
  password: secret,
  ...device,
  /** Asks whether this server shares the history that the phone last synced with. */
  mark: opaqueToken.optional(),
});
export const loginReply = z.object({
  accessToken: secret,
  refreshToken: secret,
  user: rowSchema('users'),
  company: rowSchema('company'),
  serverTime,
  lineage,
  knowsMark: z.boolean().optional(),
  /** The user's other phones that last said they had work waiting. */
  waitingElsewhere: z.array(listedDevice).optional(),
});
export const refreshRequest = z.object({ refreshToken: secret, ...device });
export const refreshReply = z.object({ accessToken: secret, serverTime, lineage });
/** `lost` says that the office signed this phone out, and that it must drop what it downloaded. */
export const refreshRefusedReply = errorReply.extend({ lost: z.boolean().optional() });
/** The SHA-256 of a refresh token can end its sign-in, but cannot use it. */
export const revokeRequest = z.object({
  refreshHash: z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 in hex'),
});

export type LoginRequest = z.output<typeof loginRequest>;
export type LoginReply = z.output<typeof loginReply>;
