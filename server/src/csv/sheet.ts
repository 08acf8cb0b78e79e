import type { Conventions } from './cells';
import type { FileKind } from './fileKinds';
import { CellProblem, quoted, refusalOf, type FileProblem } from './fileProblems';
import { findHeader, type Header, type HeadingMap } from './header';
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
}

export function columnOf({ headings, fields }: Header, field: string): FileProblem['column'] {
  const heading = headings[fields.indexOf(field)];
  return heading === undefined ? undefined : { heading, field };
}

function shapeProblem({ cells, badQuotes }: FileRow, { headings, delimiter }: Header) {
  if (badQuotes) return 'a quote is not closed, or is not doubled inside a quoted value';
  if (!cells.slice(headings.length).some(Boolean)) return undefined;
  return `it has more values than the header has columns. A value that holds ${quoted(delimiter)} needs quotes around it`;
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
  // By number, so that Address 1 comes before Address 2 wherever the file puts them.
  const columns = header.fields
    .map((field, at) => ({ field, at, number: /\d*$/.exec(header.headings[at] ?? '')?.[0] }))
    .sort((a, b) => Number(a.number) - Number(b.number));
  const rows: SheetRow[] = [];
  const problems: FileProblem[] = [];

  function valuesOf({ line, cells }: FileRow): SheetRow['values'] {
    const values: SheetRow['values'] = {};
    columns.forEach(({ field, at }) => {
      const cell = cells[at];
      if (!field || !cell) return;
      try {
        const value = kind.readers[field]?.(cell, conventions);
        const earlier = values[field];
        values[field] = Array.isArray(earlier) ? earlier.concat(value) : value;
      } catch (error) {
        if (!(error instanceof CellProblem)) throw error;
        const message = `${quoted(cell)} ${error.message}.`;
        problems.push({ line, column: columnOf(header, field), message });
      }
    });
    return values;
  }

  visitRows(text, header.delimiter, (row) => {
    // Reports repeat their header on each page.
    const repeatsHeader = header.headings.every((heading, at) => heading === row.cells[at]);
    if (row.line <= header.line || repeatsHeader) return true;
    const problem = shapeProblem(row, header);
    if (problem) problems.push({ line: row.line, message: `${problem}.` });
    else rows.push({ line: row.line, values: valuesOf(row) });
    return problems.length < MAX_PROBLEMS;
  });
  if (problems.length > 0) throw refusalOf(problems);
  return { header, rows };
}
