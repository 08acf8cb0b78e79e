import { thousandths } from '../money/arithmetic';
import { sumOf } from '../money/shareOut';
import { isLive } from '../money/totals';
import type { ChargeLine, PartAssignment, SparePart } from '../records/tables';
import { liveVersion } from '../records/versions';

interface PartRecords {
  chargeLines: readonly ChargeLine[];
  partAssignments: readonly PartAssignment[];
}

/** On an order, and neither fitted nor removed. */
export const awaitsFitting = (assignment: PartAssignment): boolean =>
  assignment.target !== 'job' && assignment.fittedAt === null && isLive(assignment);

/** The live charge and cost that fitting a part added, as they have since been corrected. */
export const linesOfPart = ({ id }: PartAssignment, lines: readonly ChargeLine[]): ChargeLine[] =>
  lines.filter((line) => isLive(line) && line.sourceId === id);

/** The charges that no fitting made, each with how much of it no fitting has claimed. */
function unclaimed({ chargeLines, partAssignments }: PartRecords) {
  const claimsOn = ({ id }: ChargeLine) =>
    partAssignments.filter(
      (each) => isLive(each) && liveVersion(each.chargeId, chargeLines)?.id === id,
    );
  return chargeLines
    .filter((line) => isLive(line) && line.kind === 'charge' && line.category !== 'discount')
    .filter(({ sourceId }) => !partAssignments.some(({ id }) => id === sourceId))
    .map((line) => {
      const claimed = sumOf(claimsOn(line), ({ qty }) => thousandths(qty));
      return { line, quantity: (thousandths(line.quantity) - claimed) / 1000 };
    })
    .filter(({ quantity }) => quantity > 0);
}

/** A charge that waits for this very part to be fitted, such as an accepted estimate's. */
export const chargeAwaiting = (partId: string, records: PartRecords) =>
  unclaimed(records).find(({ line }) => line.partId === partId);

/** Shorter words, such as "for" and "kit", say too little about which part is meant. */
const tellingWords = (text: string) => text.split(/[\s,.()/-]+/).filter(({ length }) => length > 3);

/** Charges that name no part, and may be for this one. Only a person can tell. */
export function possibleCharges(
  part: Pick<SparePart, 'code' | 'description'>,
  records: PartRecords,
): ChargeLine[] {
  const [code, name] = [part.code.toLowerCase(), part.description.toLowerCase()];
  const soundsLike = (words: string) =>
    words.includes(code) ||
    words.includes(name) ||
    name.includes(words) ||
    tellingWords(name).some((word) => words.includes(word));
  return unclaimed(records)
    .map(({ line }) => line)
    .filter(({ partId }) => partId === null)
    .filter(
      ({ category, sourceId, description }) =>
        (category === 'part' && sourceId === null) || soundsLike(description.trim().toLowerCase()),
    );
}
