import { isLive } from '../money/totals';
import type { ChargeLine } from '../records/tables';

const DEAR_MULTIPLE = 5;
/** After this long the same call-out or mileage is most likely another visit's. */
const REPEAT_WITHIN_MS = 12 * 3_600_000;

const wording = ({ description }: ChargeLine) => description.trim().toLowerCase();

/** Why a line may be a slip of the thumb. */
export function doubtAbout(
  line: ChargeLine,
  earlier: readonly ChargeLine[],
  dearestPrice: number,
  nowMs: number,
): 'repeat' | 'dear' | null {
  const isRepeat = earlier
    .filter((each) => isLive(each) && each.id !== line.replacesId && each.id !== line.id)
    .filter(({ createdAt }) => nowMs - Date.parse(createdAt) < REPEAT_WITHIN_MS)
    .some(
      (each) =>
        each.kind === line.kind && each.amount === line.amount && wording(each) === wording(line),
    );
  if (isRepeat) return 'repeat';
  return dearestPrice > 0 && line.amount > DEAR_MULTIPLE * dearestPrice ? 'dear' : null;
}
