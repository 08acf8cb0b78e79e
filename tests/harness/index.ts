export * from './answers';
export { jobIdOf, officeId, sha256 } from './intents';
export { randomStream } from './random';
export { HOUR_MS, MINUTE_MS, SECOND_MS } from './timeline';
export { createWorld } from './world';
