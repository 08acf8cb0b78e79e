import { Refusal } from '@field-service/domain';

const MAX_SHOWN = 20;

export interface FileProblem {
  line: number;
  /** The column, as the file heads it and as we name it. Absent when the whole row is at fault. */
  column?: { heading: string; field: string } | undefined;
  message: string;
}

/** Thrown by a cell's reader, which knows what is wrong but not where. */
export class CellProblem extends Error {}

/** Quoted, on one line and short, so that a cell cannot garble the terminal. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
}

function describe({ line, column, message }: FileProblem): string {
  if (!column) return `Line ${line}: ${message}`;
  const { heading, field } = column;
  const name = heading === field ? field : `${field} (${quoted(heading)})`;
  return `Line ${line}, column ${name}: ${message}`;
}

export function refusalOf(problems: readonly FileProblem[]): Refusal {
  const shown = problems.toSorted((a, b) => a.line - b.line).slice(0, MAX_SHOWN);
  const more = problems.length - shown.length;
  const lines = [...shown.map(describe), ...(more > 0 ? [`… and ${more} more.`] : [])];
  return new Refusal('invalid', ['Nothing was imported.', ...lines].join('\n'));
}
