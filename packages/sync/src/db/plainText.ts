import { foldText, type Row, type TableName } from '@field-service/domain';

/** The columns that searches look in. Each of these tables also has a `plainText` column. */
export const SEARCHED_COLUMNS = {
  customers: ['name', 'addressLines', 'postcode', 'phoneNote'],
  jobs: ['number', 'itemDescription', 'serial', 'claimRef'],
  spareParts: ['code', 'description'],
  priceList: ['code', 'description'],
  chargeLines: ['description'],
} satisfies { [Table in TableName]?: (keyof Row<Table>)[] };
export type SearchedTable = keyof typeof SEARCHED_COLUMNS;

export const isSearched = (table: TableName): table is SearchedTable => table in SEARCHED_COLUMNS;

const BEYOND_ASCII = /[\x80-\uffff]/;

/**
 * SQLite can fold only ASCII, so any other searched text is also stored folded. Null for a row that
 * is all ASCII, which therefore costs a download no space.
 */
export function plainTextOf(table: SearchedTable, row: Row): string | null {
  let folded = '';
  for (const name of SEARCHED_COLUMNS[table]) {
    const text = String(row[name as keyof Row]);
    if (BEYOND_ASCII.test(text)) folded += `${foldText(text)}\n`;
  }
  return folded || null;
}
