import { isHourlyLabour } from '@field-service/domain';
import type { ChargeLine, LineKind, PriceListItem, SparePart } from '@field-service/domain';
import { column, type Query, type Reader } from '../db/db';
import { selectRows } from '../db/rows';
import { matchingWords, searchCatalogue, searched } from './matching';
import { searchParts } from './parts';

const LISTED_SHOWN = 30;
const RECENT_SHOWN = 4;
const PARTS_SHOWN = 6;
const LEAST_PART_CHARS = 2;
/** The user's latest lines, which say what they use most. */
const RECENT_LINES = 'FROM chargeLines WHERE authorId = ? ORDER BY createdAt DESC LIMIT 200';

export interface LineChoices {
  listed: PriceListItem[];
  /** This user's own lines, newest first, without repeats or what the price list has. */
  recent: ChargeLine[];
  parts: SparePart[];
  /** The hourly rates that time on site could be charged at. Only while nothing is typed. */
  labourRates: PriceListItem[];
}

/** What this user has lately charged most comes first. */
function mostUsed(db: Reader, where: string) {
  return selectRows(
    db,
    'priceList',
    `WHERE active AND ${where} ORDER BY (
       SELECT times FROM (SELECT description AS words, count(*) AS times
         FROM (SELECT description, kind ${RECENT_LINES}) WHERE kind = 'charge' GROUP BY words)
       WHERE words = priceList.description) DESC, id LIMIT ${LISTED_SHOWN}`,
    [db.owner.userId],
  );
}

/** A line that a part, a cost or a listed item brought is offered only by way of that. */
function recentLines(db: Reader, kind: LineKind, typed: string) {
  const [matches, words] = matchingWords(searched('chargeLines'), typed);
  return selectRows(
    db,
    'chargeLines',
    `WHERE rowid IN (SELECT rowid ${RECENT_LINES}) AND kind = ? AND voidedAt IS NULL
       AND category <> 'discount' AND sourceId IS NULL AND partId IS NULL AND ${matches}
       AND (kind = 'cost' OR (description, unitPrice) NOT IN
         (SELECT description, unitPrice FROM priceList WHERE active))
     GROUP BY description, unitPrice ORDER BY max(createdAt) DESC LIMIT ${RECENT_SHOWN}`,
    [db.owner.userId, kind, ...words],
  );
}

function listedPrices(db: Reader, typed: string) {
  if (!typed) return mostUsed(db, '1');
  return searchCatalogue('priceList', { typed, limit: LISTED_SHOWN }, (clauses, params) =>
    selectRows(db, 'priceList', clauses, params),
  );
}

/** What the line sheet offers for what has been typed. Topics: `catalogue`, `jobs`. */
export function lineChoices(kind: LineKind, untrimmed: string): Query<LineChoices> {
  const typed = untrimmed.trim();
  const isCharge = kind === 'charge';
  return async (db) => {
    const [listed, recent, parts, labour] = await Promise.all([
      isCharge ? listedPrices(db, typed) : [],
      recentLines(db, kind, typed),
      typed.length >= LEAST_PART_CHARS ? searchParts(typed, PARTS_SHOWN)(db) : [],
      isCharge && !typed ? mostUsed(db, "category = 'labour'") : [],
    ]);
    return { listed, recent, parts, labourRates: labour.filter(isHourlyLabour) };
  };
}

/** The highest price on the list; 0 when it is empty. Topic: `catalogue`. */
export const dearestPrice: Query<number> = async (db) => {
  const [dearest] = await column<number | null>(
    db,
    'SELECT max(unitPrice) FROM priceList WHERE active',
  );
  return dearest ?? 0;
};
