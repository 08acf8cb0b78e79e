import { z } from 'zod';
import { DEFAULT_DAYS_AHEAD, MAX_BATCH_ITEMS, MAX_DAYS_AHEAD, MAX_PAGE_ROWS } from '../limits';
import { fields } from '../records/fields';
import { fromShorthand } from './shorthand';
import { apiError, opaqueToken, rowSchema, serverTime } from './common';

const record = z.record(z.string(), z.unknown());

const isObject = (value: unknown) => typeof value === 'object' && value !== null;
const isUuid = (id: unknown) => typeof id === 'string' && z.regexes.guid.test(id);

/** Only a change's id is checked here, so that one malformed change is refused alone. */
export const changesRequest = z
  .object({
    deviceId: fields.label,
    deviceModel: fields.blankableLabel,
    mark: opaqueToken.nullish(),
    changes: z.array(z.looseObject({ id: fields.uuid })).optional(),
    /** In place of `changes`. See `shorthand.ts`. */
    shortChanges: z
      .array(z.unknown())
      .max(MAX_BATCH_ITEMS)
      .refine((changes) => changes.every(isObject), 'must be objects')
      .transform(
        (changes) => fromShorthand(changes as Record<string, unknown>[]) as { id: string }[],
      )
      .refine((changes) => changes.every(({ id }) => isUuid(id)), 'must each have a UUID')
      .optional(),
  })
  .refine(({ changes, shortChanges }) => !changes !== !shortChanges, {
    path: ['changes'],
    error: 'is needed, or else shortChanges',
  })
  .transform(({ changes, shortChanges, ...rest }) => ({
    ...rest,
    changes: changes ?? shortChanges ?? [],
  }));

/** The phone hands it back if it has to send the change again after a restore. */
const memo = z.string().nullish();
const changeResult = z.discriminatedUnion('outcome', [
  z.object({ id: z.string(), outcome: z.literal('accepted'), server: record.nullish(), memo }),
  z.object({ id: z.string(), outcome: z.literal('conflict'), server: record, memo }),
  z.object({ id: z.string(), outcome: z.literal('refused'), error: apiError }),
]);
export const changesReply = z.object({
  serverTime,
  mark: opaqueToken,
  results: z.array(changeResult),
});

export const downloadQuery = z.object({
  from: z.iso.date('must be a date such as 2027-01-31'),
  days: z.coerce.number().int().min(0).max(MAX_DAYS_AHEAD).default(DEFAULT_DAYS_AHEAD),
  cursor: z.string().max(2000).optional(),
  /** The size of pages after the first. A phone asks for more the slower its link is. */
  rows: z.coerce.number().int().min(1).max(MAX_PAGE_ROWS).optional(),
  mark: z.string().max(2000).optional(),
});

export const downloadReply = z.object({
  serverTime,
  mark: opaqueToken,
  cursor: opaqueToken,
  more: z.boolean(),
  progress: z.object({ done: z.number(), total: z.number() }).nullish(),
  company: rowSchema('company').nullish(),
  /** For each table with rows to send, one array per field. See `fromColumnTable`. */
  records: z.record(z.string(), record),
  removedJobIds: z.array(z.string()).nullish(),
  /** Those of the removed jobs that went to someone else, rather than out of the date range. */
  reassignedJobIds: z.array(z.string()).nullish(),
});

export const uploadReply = z.object({ remoteKey: z.string().min(1), mark: opaqueToken });

export type ChangeResult = z.output<typeof changeResult>;
export type ChangesReply = z.output<typeof changesReply>;
export type DownloadReply = z.output<typeof downloadReply>;
