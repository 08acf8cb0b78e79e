import { BACKLOG_HEADER, readBacklog } from '@field-service/domain';
import type { FastifyRequest } from 'fastify';
import type { UserCaller } from '../accounts/callers';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { speechOf } from '../http/speech';
import { instantOf, type Services } from '../services';
import { storeSighting, type DeviceReport, type Sighting } from './sightings';

/** A phone with nothing new to say is written down this often, so most polls write nothing. */
const HEARD_EVERY_MS = 5 * 60_000;
const DOWNLOAD_ROUTE = '/sync/download';
const WATCHED_ROUTES = new Set([DOWNLOAD_ROUTE, '/sync/changes']);

declare module 'fastify' {
  interface FastifyRequest {
    sighting: Sighting | undefined;
  }
  interface FastifyInstance {
    /** Resolves once the sightings that this instance has so far are written, or have failed. */
    sightingsStored(): Promise<void>;
  }
}

export function reportOf(request: FastifyRequest): DeviceReport {
  const { deviceId, deviceModel } = (request.body ?? {}) as Partial<DeviceReport>;
  const backlog = readBacklog(request.headers[BACKLOG_HEADER]);
  return { deviceId, deviceModel, appVersion: speechOf(request).release, backlog };
}

function isNews(sighting: Sighting, known: UserCaller['device']): boolean {
  if (!known?.lastHeardAt) return true;
  const backlog = sighting.backlog ?? known;
  return (
    Math.abs(Date.parse(sighting.at) - Date.parse(known.lastHeardAt)) >= HEARD_EVERY_MS ||
    backlog.waiting !== known.waiting ||
    backlog.oldestWaitingAt !== known.oldestWaitingAt ||
    sighting.appVersion !== known.appVersion ||
    Boolean(sighting.deviceModel && !known.model) ||
    known.awaitedSince !== null
  );
}

/**
 * Notes each phone that syncs. No reply waits for the write, so an import never delays a download;
 * sightings that come meanwhile share the next transaction. One that is lost is made again by the
 * phone's next poll.
 */
export function watchDevices(api: Api, services: Services): void {
  const unstored = new Map<string, Sighting>();
  let writing = Promise.resolve();

  async function storeAll(): Promise<void> {
    const sightings = [...unstored.values()];
    if (sightings.length === 0) return;
    await services.storage
      .write(
        async (db) => {
          for (const sighting of sightings) await storeSighting(db, sighting);
        },
        { kind: 'send', isRoutine: true },
      )
      .catch((error: Error) => api.log.warn({ cause: error.name }, 'Phones were not noted'));
    for (const sighting of sightings) {
      if (unstored.get(sighting.refreshHash) === sighting) unstored.delete(sighting.refreshHash);
    }
  }

  api.decorateRequest('sighting');
  api.decorate('sightingsStored', () => writing);
  api.addHook('onClose', () => writing);
  api.addHook('preHandler', (request, _, done) => {
    const route = request.routeOptions.url ?? '';
    if (!WATCHED_ROUTES.has(route)) return done();
    const { refreshHash, device } = userOf(request);
    const downloaded = route === DOWNLOAD_ROUTE;
    const sighting = { ...reportOf(request), refreshHash, at: instantOf(services), downloaded };
    if (unstored.has(refreshHash) || isNews(sighting, device)) request.sighting = sighting;
    done();
  });
  // A report counts the batch that carries it as sent, so it holds only if the call succeeded.
  api.addHook('onSend', ({ sighting }, reply, _, done) => {
    if (!sighting || reply.statusCode !== 200) return done();
    const earlier = unstored.get(sighting.refreshHash);
    sighting.deviceId ??= earlier?.deviceId;
    sighting.deviceModel ??= earlier?.deviceModel;
    unstored.set(sighting.refreshHash, sighting);
    writing = writing.then(storeAll);
    done();
  });
}
