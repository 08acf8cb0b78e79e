import {
  attentionReply,
  devicesReply,
  JOB_TABLES,
  rowSchema,
  type AttentionItem,
  type ListedDevice,
} from '@field-service/domain';
import { z } from 'zod';
import type { Records } from '../db/rows';
import type { Credentials } from './credentials';
import type { Request } from './http';
import { expectJson, failureOf } from './replies';

export type AttentionAction = 'resolve' | 'reopen' | 'accept';

const JOB_LISTS = [...JOB_TABLES, 'orders'] as const;
const jobRecords = z.object({
  job: rowSchema('jobs'),
  customer: rowSchema('customers'),
  ...Object.fromEntries(JOB_LISTS.map((table) => [table, rowSchema(table).array().default([])])),
});

/** A dispatcher's calls. They need a connection, and reject with a `SyncFailure`. */
export class OfficeApi {
  constructor(private readonly credentials: Credentials) {}

  async attention(list: 'open' | 'resolved' = 'open'): Promise<AttentionItem[]> {
    if (list === 'open') return (await this.get('/office/attention', attentionReply)).items;
    const { items } = await this.get('/office/attention', attentionReply, { resolved: 'true' });
    // A server that keeps no such list ignores the question, and answers with its open items.
    return items.filter(({ resolvedAt }) => resolvedAt !== undefined);
  }

  actOnItem(id: string, action: AttentionAction): Promise<void> {
    return this.post(`/office/attention/${encodeURIComponent(id)}/${action}`);
  }

  async job(number: string): Promise<Records> {
    const path = `/office/jobs/${encodeURIComponent(number)}`;
    const { job, customer, ...lists } = await this.get(path, jobRecords);
    return { jobs: [job], customers: [customer], ...lists };
  }

  async devices(): Promise<ListedDevice[]> {
    return (await this.get('/office/devices', devicesReply)).devices;
  }

  signOutDevice(id: string): Promise<void> {
    return this.post(`/office/devices/${encodeURIComponent(id)}/sign-out`);
  }

  private async get<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    query?: Request['query'],
  ) {
    return expectJson(await this.credentials.send({ method: 'GET', path, query }), schema);
  }

  private async post(path: string): Promise<void> {
    const reply = await this.credentials.send({ method: 'POST', path });
    if (reply.status !== 204) throw failureOf(reply);
  }
}
