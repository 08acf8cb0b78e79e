import { z } from 'zod';
import { fields } from '../records/fields';
import { rowSchema, serverTime } from './common';

const MAX_SECRET_CHARS = 1000;
const secret = z.string().min(1, 'must not be blank').max(MAX_SECRET_CHARS);

export const loginRequest = z.object({
  companyCode: fields.label,
  username: fields.label,
  password: secret,
});
export const loginReply = z.object({
  accessToken: secret,
  refreshToken: secret,
  user: rowSchema('users'),
  company: rowSchema('company'),
  serverTime,
});
export const refreshRequest = z.object({ refreshToken: secret });
export const refreshReply = z.object({ accessToken: secret, serverTime });

export type LoginRequest = z.output<typeof loginRequest>;
export type LoginReply = z.output<typeof loginReply>;
