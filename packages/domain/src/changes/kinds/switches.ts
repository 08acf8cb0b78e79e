import { z } from 'zod';
import { Refusal } from '../../errors';
import { accountChange } from '../kind';
import { write } from '../rowSet';

export const setTracking = accountChange({
  entity: 'user',
  op: 'update',
  table: 'users',
  overwrites: true,
  payload: z.object({ trackingEnabled: z.boolean() }),
  apply({ rows, entityId, actor, payload }) {
    const user = rows.get('users', entityId);
    if (!user) throw new Refusal('not_found', 'There is no such user.');
    if (user.id !== actor.id)
      throw new Refusal('forbidden', 'Only they can change their tracking.');
    return { writes: [write('users', { ...user, ...payload })] };
  },
});

export const setPayments = accountChange({
  entity: 'company',
  op: 'update',
  table: 'company',
  overwrites: true,
  payload: z.object({ paymentsEnabled: z.boolean() }),
  apply({ company, entityId, actor, payload }) {
    if (entityId !== company.id) throw new Refusal('not_found', 'There is no such company.');
    if (actor.role !== 'dispatcher') {
      throw new Refusal('forbidden', 'Only a dispatcher can switch payments on or off.');
    }
    return { writes: [write('company', { ...company, ...payload })] };
  },
});
