import { buildCommand } from './lib/outputs.js';

await buildCommand();
