import type { ChargeLine, LineKind, PriceListItem } from '@field-service/domain';
import { column, type Query } from '../db/db';
import { selectRows } from '../db/rows';
import { matchingWords, searchCatalogue, searched } from './matching';

const LISTED_SHOWN = 30;
const RECENT_SHOWN = 4;
/** How many of the user's latest lines are searched. */
const RECENT_SEARCHED = 200;

export interface LineChoices {
  /** This user's own lines, newest first, without repeats or what the price list has. */
  recent: ChargeLine[];
  listed: PriceListItem[];
}

/** What the line sheet offers for what has been typed. Topics: `catalogue`, `jobs`. */
export function lineChoices(kind: LineKind, typed: string): Query<LineChoices> {
  const [isRecent, recentWords] = matchingWords(searched('chargeLines'), typed);
  return async (db) => {
    const select = (clauses: string, params: string[]) =>
      selectRows(db, 'priceList', clauses, params);
    const listed =
      kind === 'charge'
        ? await searchCatalogue('priceList', { typed, limit: LISTED_SHOWN }, select)
        : [];
    const own = await selectRows(
      db,
      'chargeLines',
      `WHERE rowid IN (SELECT rowid FROM chargeLines WHERE authorId = ?
           ORDER BY createdAt DESC LIMIT ${RECENT_SEARCHED})
         AND kind = ? AND voidedAt IS NULL AND category <> 'discount' AND ${isRecent}
       GROUP BY description, unitPrice ORDER BY max(createdAt) DESC LIMIT ${LISTED_SHOWN}`,
      [db.owner.userId, kind, ...recentWords],
    );
    const isOnList = (line: ChargeLine) =>
      listed.some(
        (item) => item.description === line.description && item.unitPrice === line.unitPrice,
      );
    return { listed, recent: own.filter((line) => !isOnList(line)).slice(0, RECENT_SHOWN) };
  };
}

/** The hourly rates, and the highest price on the list (0 when it is empty). Topic: `catalogue`. */
export const priceGuide: Query<{ labourRates: PriceListItem[]; dearest: number }> = async (db) => {
  const [dearest] = await column<number | null>(
    db,
    'SELECT max(unitPrice) FROM priceList WHERE active',
  );
  const labourRates = await selectRows(
    db,
    'priceList',
    "WHERE active AND category = 'labour' ORDER BY id",
  );
  return { labourRates, dearest: dearest ?? 0 };
};
