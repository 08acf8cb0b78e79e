import type { Services } from '../services';

const LENT_LIFE_MS = 5 * 60_000;

interface Loan {
  refreshHash: string;
  expiresMs: number;
}

/**
 * Access tokens that were issued while an import held the database, so only this process has them.
 * Anywhere else, or after a restart, one draws a 401 and its phone simply refreshes again.
 */
const loansByServer = new WeakMap<Services, Map<string, Loan>>();

export function lendToken(services: Services, hash: string, refreshHash: string): void {
  const loans = loansByServer.get(services) ?? new Map<string, Loan>();
  loansByServer.set(services, loans);
  for (const [each, { expiresMs }] of loans) if (expiresMs <= services.now()) loans.delete(each);
  loans.set(hash, { refreshHash, expiresMs: services.now() + LENT_LIFE_MS });
}

/** The sign-in that a token is lent to, which may have ended since. */
export function borrowerOf(services: Services, hash: string): string | null {
  const loan = loansByServer.get(services)?.get(hash);
  return loan && loan.expiresMs > services.now() ? loan.refreshHash : null;
}
