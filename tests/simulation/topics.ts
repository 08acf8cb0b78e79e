import { billing } from './billing';
import { books } from './books';
import { rights } from './rights';
import { signing } from './signing';
import { phoneMishaps } from './phoneMishaps';

/**
 * The subjects that the simulation covers beyond the queue itself. A topic gives any of these:
 *
 * - `deeds`: what people do on a job, as in `deeds.ts`.
 * - `habits`: what else they do, as `{ weight, act(person, session) }`.
 * - `officeWork`: what the back office does, as `{ weight, act(backOffice) }`.
 * - `mishaps`: what goes wrong, as in `faults.ts`.
 * - `check(run, { applied, server })`: what must be true at the end. `applied` is the intents that
 *   the server took, in the order of its feed, and `server` its rows by table.
 */
export const TOPICS = [billing, signing, books, rights, phoneMishaps];

/** One part of every topic, by name. */
export const ofTopics = (part) => Object.assign({}, ...TOPICS.map((topic) => topic[part]));

export const weightsOf = (choices) =>
  Object.fromEntries(Object.entries(choices).map(([name, { weight }]) => [name, weight]));
