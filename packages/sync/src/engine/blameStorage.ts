import type { SyncPorts } from '../ports';
import { SyncFailure } from '../transport/failure';

/** SQLite's words for a statement that is wrong, which no amount of free space would mend. */
const BAD_STATEMENT = /syntax error|no such (table|column)|has no column|constraint failed/i;

/** Rethrows what a call to the device's storage threw, saying whether the storage is at fault. */
export function storageFailed(cause: unknown): never {
  const message = cause instanceof Error ? cause.message : String(cause);
  throw new SyncFailure(BAD_STATEMENT.test(message) ? 'bug' : 'device', message, { cause });
}

function blaming<Port extends object>(port: Port): Port {
  return new Proxy(port, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) =>
        (member.apply(target, args) as Promise<unknown>).catch(storageFailed);
    },
  });
}

/** Labels what the device's storage throws, so that any other stray error is known to be a bug. */
export function blameStorage(ports: SyncPorts): SyncPorts {
  return {
    ...ports,
    openDatabase: async (name) => blaming(await ports.openDatabase(name).catch(storageFailed)),
    openFiles: async (name) => blaming(await ports.openFiles(name).catch(storageFailed)),
    secrets: blaming(ports.secrets),
    preferences: blaming(ports.preferences),
  };
}
