import { z } from 'zod';
import { orderNumber } from '../../ids';
import { fields } from '../../records/fields';
import type { Order } from '../../records/tables';
import { jobChange } from '../kind';
import { write } from '../rowSet';

export const addOrder = jobChange({
  entity: 'order',
  op: 'create',
  table: 'orders',
  payload: z.object({ jobId: fields.label }),
  apply({ entityId, job, at, onServer }) {
    const order: Order = {
      id: entityId,
      number: onServer ? orderNumber(entityId) : null,
      customerId: job.customerId,
      jobId: job.id,
      status: onServer ? 'open' : 'pendingSync',
      createdAt: at,
    };
    return { writes: [write('orders', order)], server: order };
  },
});
