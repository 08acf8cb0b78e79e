import { hash, verify } from '@node-rs/argon2';
import { hash as digest, randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Storage } from './storage/openStorage';

/** All that the server takes from the world, so that a simulation can hand in its own. */
export interface Services {
  storage: Storage;
  /** In ms since 1970. */
  now(): number;
  randomBytes(count: number): Buffer;
  passwords: {
    hash(password: string): Promise<string>;
    verify(hash: string, password: string): Promise<boolean>;
  };
  /** Lets other requests run in the middle of long work. */
  pause(): Promise<void>;
}

export function systemServices(storage: Storage): Services {
  return { storage, now: Date.now, randomBytes, passwords: { hash, verify }, pause: nextTurn };
}

export const instantOf = (services: Services, offsetMs = 0): string =>
  new Date(services.now() + offsetMs).toISOString();

export const sha256 = (data: string | Buffer): string => digest('sha256', data);
