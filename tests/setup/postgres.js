import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from '../../scripts/lib/programs.js';

/**
 * Starts a throwaway cluster and hands its URL to the tests as TEST_POSTGRES_URL, unless that is
 * set already. TEST_POSTGRES=required makes missing binaries an error; TEST_POSTGRES=off skips it.
 */
export default function startPostgresForTests() {
  return startPostgres({ fsync: 'off' });
}

export async function startPostgres({ fsync }) {
  if (process.env.TEST_POSTGRES_URL) return;
  const binaries = process.env.TEST_POSTGRES === 'off' ? undefined : findPostgres();
  if (!binaries) {
    if (process.env.TEST_POSTGRES === 'required') throw new Error('PostgreSQL is not installed.');
    console.warn("Without PostgreSQL: the server's tests run on SQLite only.");
    return;
  }

  const folder = mkdtempSync(join(tmpdir(), 'field-service-postgres-'));
  const owner = unprivilegedUser();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const data = join(folder, 'data');
  const run = (program, ...args) =>
    execFileSync(join(binaries, program), ['-D', data, ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${fsync} -c max_connections=200`;
  run('initdb', '--no-sync', '--auth=trust', '--username=postgres', '-E', 'UTF8', '--locale=C');
  run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', settings);
  process.env.TEST_POSTGRES_URL = `postgres://postgres@127.0.0.1:${port}/postgres`;

  // On exit rather than in a tear-down, which Vitest leaves out when it is interrupted.
  process.once('exit', () => {
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  });
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
