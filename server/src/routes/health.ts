import { healthReply, type HealthReply } from '@field-service/domain';
import { randomBytes } from 'node:crypto';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { Busy, isOutage } from '../storage/outages';

/** A nearly full disk can take a small write while it refuses a batch or a photo. */
const DOUBTING_PROBE_BYTES = 1024 * 1024;

async function probe({ storage }: Services, bytes: number): Promise<void> {
  const filler = randomBytes(bytes / 2).toString('hex');
  await storage.read(async () => {});
  await storage.files.write('.health', Buffer.from(filler));
  await storage
    .write(
      (db) => db.upsert('healthProbe', [{ id: 1, filler }], { key: ['id'], update: () => true }),
      {
        kind: 'send',
      },
    )
    .catch((error: unknown) => {
      if (!(error instanceof Busy)) throw error;
    });
}

/** It must be set up before the other routes, so that it hears of their failures. */
export function healthRoutes(api: Api, services: Services, demo: HealthReply['demo']): void {
  let isInDoubt = false;
  let underWay: Promise<unknown> | null = null;
  api.addHook('onError', async (_request, _reply, error) => {
    isInDoubt ||= isOutage(error);
  });
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server can write to its database and its files',
        security: [],
        response: { 200: healthReply },
      },
    },
    async () => {
      // Anyone may ask, so those who ask together share one probe.
      underWay ??= probe(services, isInDoubt ? DOUBTING_PROBE_BYTES : 16)
        .then(() => (isInDoubt = false))
        .finally(() => (underWay = null));
      await underWay;
      return { status: 'ok' as const, demo };
    },
  );
}
