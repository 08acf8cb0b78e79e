import { isLive } from '../money/totals';
import type { ChargeLine } from '../records/tables';

const DEAR_MULTIPLE = 5;

/** Why a line may be a slip of the thumb. `earlier` is oldest first. */
export function doubtAbout(
  line: ChargeLine,
  earlier: readonly ChargeLine[],
  dearestPrice: number,
): 'repeat' | 'dear' | null {
  const previous = earlier.filter((each) => isLive(each) && each.id !== line.replacesId).pop();
  const wording = ({ description }: ChargeLine) => description.trim().toLowerCase();
  if (
    previous?.kind === line.kind &&
    previous.amount === line.amount &&
    wording(previous) === wording(line)
  ) {
    return 'repeat';
  }
  return dearestPrice > 0 && line.amount > DEAR_MULTIPLE * dearestPrice ? 'dear' : null;
}
