import type { StatusWord } from '../records/statusWord';
import type { Job } from '../records/tables';
import { isFinished } from './moves';

/*
 * A job's status follows from two words, each the latest of its sort, so the order in which they
 * arrive never matters. A ruling is any status from the office, or a finished one from the field.
 * Progress is En route, On site or Awaiting parts from the field. The later of the two stands,
 * except that progress never reopens a finished job.
 */

interface Words {
  ruling: StatusWord | null;
  progress: StatusWord | null;
}

const sortOf = ({ status, by }: StatusWord): keyof Words =>
  by === null || isFinished(status) ? 'ruling' : 'progress';

/** On a tie the office wins, and among phones the later arrival. */
function isLater(word: StatusWord, other: StatusWord | null): boolean {
  if (!other?.at) return true;
  return (word.at ?? '') > other.at || (word.at === other.at && other.by !== null);
}

/** A time after `now` was left by a fast clock, and would overrule everything until then. */
function wordsOf({ status, statusAt, statusBy, statusAside }: Job, now: string | null): Words {
  const words: Words = { ruling: null, progress: null };
  for (const word of [statusAside, { status, at: statusAt, by: statusBy }]) {
    if (word) words[sortOf(word)] = now && (word.at ?? '') > now ? { ...word, at: null } : word;
  }
  return words;
}

/** The word that stands, and the other if it could still matter. */
function rank({ ruling, progress }: Words): [stands: StatusWord | null, aside: StatusWord | null] {
  if (!progress || !isLater(progress, ruling)) return [ruling, null];
  if (ruling && isFinished(ruling.status)) return [ruling, progress];
  return [progress, ruling?.at ? ruling : null];
}

/**
 * The job once one more word is known, and whether that word stands. It is the same object when the
 * word is old news. `now` is null when the present time is not known.
 */
export function hearStatus(
  job: Job,
  word: StatusWord,
  now: string | null,
): { job: Job; stands: boolean } {
  const words = wordsOf(job, now);
  if (!isLater(word, words[sortOf(word)])) return { job, stands: false };
  const [stands, statusAside] = rank({ ...words, [sortOf(word)]: word });
  const { status, at, by } = stands ?? word;
  return {
    job: { ...job, status, statusAt: at, statusBy: by, statusAside },
    stands: stands === word,
  };
}
