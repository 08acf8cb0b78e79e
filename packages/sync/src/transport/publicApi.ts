import { BACKLOG_HEADER, healthReply, loginReply, writeBacklog } from '@field-service/domain';
import type { Backlog, LoginRequest } from '@field-service/domain';
import type { SyncPorts } from '../ports';
import { Http, jsonBody } from './http';
import { expectJson, failureOf } from './replies';

/* The calls that need no sign-in. Each returns a valid reply or throws a `SyncFailure`. */

export interface Revocation {
  serverUrl: string;
  refreshHash: string;
  backlog: Backlog;
}

export async function askHealth(ports: SyncPorts, serverUrl: string) {
  const reply = await new Http(serverUrl, ports).send({ method: 'GET', path: '/health' });
  return { health: expectJson(reply, healthReply), serverMs: Date.parse(reply.headers.date ?? '') };
}

export async function logIn(ports: SyncPorts, serverUrl: string, request: LoginRequest) {
  const sentMs = ports.clock.now();
  const http = new Http(serverUrl, ports);
  const answer = await http.send({ method: 'POST', path: '/auth/login', ...jsonBody(request) });
  const timing = { sentMs, receivedMs: ports.clock.now() };
  return { reply: expectJson(answer, loginReply), timing };
}

export async function revoke(ports: SyncPorts, { serverUrl, refreshHash, backlog }: Revocation) {
  const { body, headers } = jsonBody({ refreshHash });
  const reply = await new Http(serverUrl, ports).send({
    method: 'POST',
    path: '/auth/revoke',
    headers: { ...headers, [BACKLOG_HEADER]: writeBacklog(backlog) },
    body,
  });
  if (reply.status !== 204) throw failureOf(reply);
}
