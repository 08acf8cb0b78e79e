import type { Company } from '@field-service/domain';
import Papa from 'papaparse';
import { readFeed } from '../office/feed';
import type { Services } from '../services';
import {
  EXPORT_KINDS,
  Figure,
  moneyIn,
  type Cell,
  type ExportKind,
  type ExportKindName,
} from './exportKinds';

const COMMON_COLUMNS = ['id', 'jobNumber', 'username', 'at'];
/** Without it, Excel reads UTF-8 as the machine's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function written(cell: Cell): string {
  if (cell instanceof Figure) return cell.digits;
  return cell && FORMULA_START.test(cell) ? `'${cell}` : (cell ?? '');
}

/** A spreadsheet that splits at semicolons or tabs would start a new cell inside unquoted text. */
const lines = (rows: Cell[][]) =>
  `${Papa.unparse(
    rows.map((row) => row.map(written)),
    { quotes: (text: string) => /[;\t]/.test(text) },
  )}\r\n`;

/** Hands `write` the file a page at a time, and returns the cursor for the next export. */
export async function exportFile(
  services: Services,
  company: Company,
  request: { kind: ExportKindName; cursor?: string | undefined },
  write: (text: string) => Promise<void>,
): Promise<string> {
  const kind: ExportKind = EXPORT_KINDS[request.kind];
  const money = moneyIn(company.currency);
  let page = await readFeed(services, company.id, request.cursor);
  await write(BYTE_ORDER_MARK + lines([[...COMMON_COLUMNS, ...kind.columns]]));
  for (;;) {
    const rows = page.events.flatMap((event) =>
      kind
        .rows(event, money)
        .map(([id, ...cells]) => [id, event.jobNumber, event.username, event.at, ...cells]),
    );
    if (rows.length > 0) await write(lines(rows));
    if (!page.more) return page.cursor;
    page = await readFeed(services, company.id, page.cursor);
  }
}
