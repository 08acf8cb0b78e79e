#!/usr/bin/env node
import { Command } from 'commander';
import { addAdministration } from './administer';
import { addBackup } from './backup';
import { addRescue } from './rescue';
import { addServe } from './serve';
import { addTransfers } from './transfer';

const OWNER_ONLY = 0o077;

/** A failed connection to a host with several addresses has no message, only a list of errors. */
function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

process.umask(OWNER_ONLY);
// A reader that stops early fails the write that was under way, which is reported below.
process.stdout.on('error', () => {});
const program = new Command('field-service').description(
  'The server and office tools of Field Service Retail',
);
for (const add of [addServe, addAdministration, addTransfers, addBackup, addRescue]) add(program);
await program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
