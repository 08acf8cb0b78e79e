import { z } from 'zod';
import { fields } from '../records/fields';
import { changeColumns, type LooseChange } from './changeColumns';
import { fromShorthand } from './shorthand';
import { apiError, opaqueToken, serverTime } from './common';

const record = z.record(z.string(), z.unknown());

const hasUuid = (change: LooseChange) =>
  typeof change.id === 'string' && z.regexes.guid.test(change.id);

/** Only a change's id is checked here, so that one malformed change is refused alone. */
export const changesRequest = z
  .object({
    deviceId: fields.label,
    deviceModel: fields.blankableLabel,
    mark: opaqueToken.nullish(),
    changes: z.array(z.looseObject({ id: fields.uuid })).optional(),
    /** In place of `changes`. See `shorthand.ts`. */
    shortChanges: changeColumns
      .transform((columns): unknown => fromShorthand(columns))
      .pipe(
        z.custom<{ id: string }[]>(
          (changes) => (changes as LooseChange[]).every(hasUuid),
          'must each have a UUID',
        ),
      )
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

export const uploadReply = z.object({ remoteKey: z.string().min(1), mark: opaqueToken });

export type ChangeResult = z.output<typeof changeResult>;
export type ChangesReply = z.output<typeof changesReply>;
