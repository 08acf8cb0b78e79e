import type { CellContext, Conventions } from './cells';
import type { FileKind } from './fileKinds';
import { CellProblem, quoted, refusalOf, type FileProblem } from './fileProblems';
import { findHeader, type Header, type HeadingMap } from './header';
import { onDate, TIME_ALONE } from './moments';
import { textOf, visitRows, type FileRow } from './rows';

/** Reading stops here, so that a wholly wrong file is refused at once. */
const MAX_PROBLEMS = 1000;

/** A row's values by field. An empty cell gives no value, which leaves a known record's as it is. */
export interface SheetRow {
  line: number;
  values: Record<string, unknown>;
}

export interface Sheet {
  header: Header;
  rows: SheetRow[];
  rounded: { line: number; cell: string; minor: number }[];
  /** The places of the columns that hold values under no heading. */
  unheaded: Set<number>;
}

export function columnOf({ headings, columns }: Header, field: string): FileProblem['column'] {
  const heading = headings[columns.get(field)?.[0] ?? -1];
  return heading === undefined ? undefined : { heading, field };
}

function shapeProblem({ cells, badQuotes }: FileRow, { headings, delimiter }: Header) {
  if (badQuotes) return 'a quote is not closed, or is not doubled inside a quoted value';
  if (!cells.slice(headings.length).some(Boolean)) return undefined;
  return `it has more values than the header has columns. A value that holds ${quoted(delimiter)} needs quotes around it`;
}

function visitRecords(text: string, header: Header, visit: (row: FileRow) => boolean): void {
  visitRows(text, header.delimiter, (row) => {
    // Reports repeat their header on each page.
    const repeatsHeader = header.headings.every((heading, at) => heading === row.cells[at]);
    return row.line <= header.line || repeatsHeader || visit(row);
  });
}

/** Gives the test of whether any cell of a field's column matches. It reads the file once for each question. */
function columnTest(text: string, header: Header, field: string): CellContext['columnHas'] {
  const [at = -1] = header.columns.get(field) ?? [];
  const answers = new Map<RegExp, boolean>();
  return (pattern) => {
    let found = answers.get(pattern) ?? false;
    if (answers.has(pattern)) return found;
    visitRecords(text, header, ({ cells }) => !(found = pattern.test(cells[at] ?? '')));
    answers.set(pattern, found);
    return found;
  };
}

/** Two name columns make one name, two phone columns one note, and address columns one list. */
function joined(earlier: unknown, value: unknown, field: string): unknown {
  if (earlier === undefined) return value;
  if (Array.isArray(earlier)) return earlier.concat(value);
  return [earlier, value].join(field === 'phoneNote' ? ', ' : ' ');
}

/** Reads every cell of a file as its field's type, or refuses with each bad one's place. */
export function readSheet(
  bytes: Buffer,
  kind: FileKind,
  conventions: Conventions,
  map: HeadingMap,
): Sheet {
  const text = textOf(bytes);
  const header = findHeader(text, { ...kind, fields: Object.keys(kind.readers) }, map);
  // Beside starts that have dates of their own, a Date column is about something else.
  if (header.columns.has('date') && !columnTest(text, header, 'scheduledStart')(TIME_ALONE)) {
    header.columns.delete('date');
  }
  const [dateAt = -1] = header.columns.get('date') ?? [];
  const sheet: Sheet = { header, rows: [], rounded: [], unheaded: new Set() };
  const blanks = header.headings.flatMap((heading, at) => (heading ? [] : at));
  const problems: FileProblem[] = [];
  const columns = [...header.columns].flatMap(([field, places]) =>
    places.map((at) => ({ field, at, columnHas: columnTest(text, header, field) })),
  );

  function valuesOf({ line, cells }: FileRow): SheetRow['values'] {
    const values: SheetRow['values'] = {};
    const onRounded = (cell: string, minor: number) => sheet.rounded.push({ line, cell, minor });
    const { currency, timeZone, dates } = conventions;
    for (const { field, at, columnHas } of columns) {
      const cell = onDate(field, cells[at] ?? '', cells[dateAt]);
      if (!cell) continue;
      try {
        const value = kind.readers[field]?.(cell, {
          currency,
          timeZone,
          dates,
          columnHas,
          onRounded,
        });
        values[field] = joined(values[field], value, field);
      } catch (error) {
        if (!(error instanceof CellProblem)) throw error;
        const column = { heading: header.headings[at] ?? field, field };
        problems.push({ line, column, message: `${quoted(cell)} ${error.message}.` });
      }
    }
    return values;
  }

  visitRecords(text, header, (row) => {
    const problem = shapeProblem(row, header);
    if (problem) problems.push({ line: row.line, message: `${problem}.` });
    else sheet.rows.push({ line: row.line, values: valuesOf(row) });
    for (const at of blanks) if (row.cells[at]) sheet.unheaded.add(at);
    return problems.length < MAX_PROBLEMS;
  });
  if (problems.length > 0) throw refusalOf(problems);
  return sheet;
}
