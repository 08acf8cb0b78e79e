import { pathToFileURL } from 'node:url';
import './build.js';
import { COMMAND } from './lib/outputs.js';

// In this process, so that Ctrl-C and SIGTERM reach the server itself.
process.argv.splice(1, 1, COMMAND, 'serve', '--demo');
await import(pathToFileURL(COMMAND).href);
