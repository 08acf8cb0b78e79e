import { Refusal, type Company } from '@field-service/domain';
import { importRecords, type ImportResult } from '../office/import/importRecords';
import { ImportRefusal, type ImportIssue } from '../office/import/issues';
import type { ImportOptions } from '../office/import/step';
import type { Services } from '../services';
import type { Conventions } from './cells';
import { FILE_KINDS, type FileKindName } from './fileKinds';
import { refusalOf, type FileProblem } from './fileProblems';
import { missingColumn, type Header, type HeadingMap } from './header';
import { importNotes } from './importNotes';
import { gatherJobs, type JobRow } from './jobRows';
import { columnOf, readSheet } from './sheet';
import { refuseSimilarKeys } from './similarKeys';

export interface FileImport extends ImportOptions, Pick<Conventions, 'dates'> {
  kind: FileKindName;
  bytes: Buffer;
  map: HeadingMap;
}

const UNKNOWN_NUMBER = /^there is no \w+ [1-9]\d*$/;

/** An issue's words for someone who is looking at a spreadsheet. */
function forSpreadsheet(message: string): string {
  if (message.includes('received undefined')) return 'must not be empty';
  if (!UNKNOWN_NUMBER.test(message)) return message;
  return `${message}. If a spreadsheet dropped its leading zeros, format the column as text`;
}

/** Turns an issue's place in the import into its place in the file. */
function locate(
  { path, message }: ImportIssue,
  rows: readonly JobRow[],
  header: Header,
): FileProblem {
  const [, index, name, part, partField] = path;
  const row = rows[Number(index)];
  const field = String(name === 'payments' ? 'deposit' : name === 'lines' ? partField : name);
  const column = columnOf(header, field);
  if (!column) throw new Refusal('invalid', missingColumn(field, header));
  const line =
    (name === 'lines' && row?.orderLinesAt?.[Number(part)]) || (row?.line ?? header.line);
  return { line, column, message: `${forSpreadsheet(message)}.` };
}

/** Reads a spreadsheet's file into the same import that the API runs. */
export async function importFile(
  services: Services,
  company: Company,
  file: FileImport,
): Promise<Required<ImportResult>> {
  const kind = FILE_KINDS[file.kind];
  const sheet = readSheet(file.bytes, kind, { ...company, dates: file.dates }, file.map);
  const rows: JobRow[] = file.kind === 'jobs' ? gatherJobs(sheet) : sheet.rows;
  if (!file.allowSimilarKeys) {
    await services.storage.read((db) =>
      refuseSimilarKeys(db, company.id, kind, { ...sheet, rows }),
    );
  }
  try {
    const { notes = [], ...counts } = await importRecords(
      services,
      company.id,
      { [kind.list]: rows.map(({ values }) => values) },
      { ...file, isFromFile: true },
    );
    return { ...counts, notes: [...notes, ...importNotes(file.kind, sheet, company)] };
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    throw refusalOf(error.issues.map((issue) => locate(issue, rows, sheet.header)));
  }
}
