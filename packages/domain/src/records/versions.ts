/** A correction never edits a row: it adds a version that names the one it replaces. */
export interface Version {
  id: string;
  createdAt: string;
  replacesId: string | null;
  voidedAt: string | null;
}

/** The first version of what `row` is a version of. */
export function originalOf<Row extends Version>(row: Row, rows: readonly Row[]): Row {
  const earlier = row.replacesId && rows.find(({ id }) => id === row.replacesId);
  return earlier ? originalOf(earlier, rows) : row;
}

function descendants<Row extends Version>(row: Row, rows: readonly Row[]): Row[] {
  const replacements = rows.filter(({ replacesId }) => replacesId === row.id);
  return [row, ...replacements.flatMap((each) => descendants(each, rows))];
}

/** The version that stands today of the row with this id. There is at most one. */
export function liveVersion<Row extends Version>(id: string | null, rows: readonly Row[]) {
  const row = id === null ? undefined : rows.find((each) => each.id === id);
  return row && descendants(originalOf(row, rows), rows).find(({ voidedAt }) => voidedAt === null);
}

const OVERRULED_REASON = 'Not applied, because another change stands';

/** A row that lost to somebody else's change is void from its first moment. */
export const overruled = <Row extends Version>(row: Row) => ({
  ...row,
  voidedAt: row.createdAt,
  voidReason: OVERRULED_REASON,
});

export const isOverruled = (row: Version & { voidReason: string | null }): boolean =>
  row.voidReason === OVERRULED_REASON ||
  (row.replacesId !== null && row.voidedAt === row.createdAt);
