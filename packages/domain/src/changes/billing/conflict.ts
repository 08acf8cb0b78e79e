import { entryIds, historyEntry } from '../../history/entries';
import type { Rivalry, SubjectFacts } from '../../records/historyFacts';
import type { JobStep } from '../kind';
import { write, type Write } from '../rowSet';

/** Records that two people's changes met. Screens show it beside the row `shownOnId`. */
export const conflictWrite = (
  step: JobStep<unknown>,
  shownOnId: string,
  subject: SubjectFacts,
  sides: Rivalry,
): Write =>
  write(
    'history',
    historyEntry(entryIds.ofConflict(step.id), shownOnId, step.occasion, {
      kind: 'conflict',
      detail: { about: 'correction', ...subject, sides },
    }),
  );
