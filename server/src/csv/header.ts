import { Refusal } from '@field-service/domain';
import { looseName } from './cells';
import { quoted } from './fileProblems';
import { visitRows, type FileRow } from './rows';

const DELIMITERS = [',', ';', '\t'];
/** How far into the file a title may push the header. */
const SEARCHED_CHARS = 20_000;

export interface Layout {
  /** The field that identifies a record. A file cannot do without it. */
  key: string;
  fields: readonly string[];
  /** Other headings that mean a field, in their loose spelling. */
  aliases?: Readonly<Record<string, string>>;
  /** A field that several columns may fill together. */
  spreadField?: string;
}

export interface Header {
  line: number;
  delimiter: string;
  headings: string[];
  /** Each column's field; undefined for a column that is skipped. */
  fields: (string | undefined)[];
}

/** What `--map` says: pairs of a heading and its field. */
export type HeadingMap = readonly (readonly [string, string])[];

export function missingColumn(field: string, { headings }: Pick<Header, 'headings'>): string {
  const found = headings.filter(Boolean).slice(0, 30).map(quoted).join(', ');
  return `The file has no column for ${field}. Its headings are ${found}. If one of them is ${field}, add --map "Heading=${field}".`;
}

/** Gives the function that names the fields of a row of headings. */
function fieldNamer({ fields, aliases = {} }: Layout, map: HeadingMap) {
  const own = fields.map((field) => [looseName(field), field] as const);
  const known = new Map([...Object.entries(aliases), ...own]);
  const mapped = map.map(([heading, name]) => {
    const field = known.get(looseName(name));
    if (field) return [looseName(heading), field] as const;
    throw new Refusal('invalid', `--map: ${quoted(name)} is not one of ${fields.join(', ')}.`);
  });
  // A mapped field comes from its mapped column alone, even if another is headed with its name.
  const unmapped = [...known].filter(([, field]) => !mapped.some(([, taken]) => taken === field));
  const byHeading = new Map([...unmapped, ...mapped]);
  return (headings: string[]) => headings.map((heading) => byHeading.get(looseName(heading)));
}

function checkHeader(header: Header, layout: Layout, map: HeadingMap): void {
  const { headings, fields } = header;
  const absent = map.find(([name]) => !headings.map(looseName).includes(looseName(name)));
  if (absent) throw new Refusal('invalid', `--map: no column is headed ${quoted(absent[0])}.`);
  if (!fields.includes(layout.key)) throw new Refusal('invalid', missingColumn(layout.key, header));

  const twice = fields.find(
    (field, at) => field && field !== layout.spreadField && fields.indexOf(field) < at,
  );
  if (!twice) return;
  const both = headings.filter((_, at) => fields[at] === twice).map(quoted);
  throw new Refusal(
    'invalid',
    `Line ${header.line}: the columns ${both.join(' and ')} both mean ${twice}. Remove one, or choose with --map.`,
  );
}

/**
 * The header is the row that names the most fields, under the delimiter that makes it so. That
 * passes over titles, and is not misled by decimal commas in the rows below.
 */
export function findHeader(text: string, layout: Layout, map: HeadingMap): Header {
  const fieldsOf = fieldNamer(layout, map);
  const candidates: Header[] = [];
  for (const delimiter of DELIMITERS) {
    const consider = ({ line, cells }: FileRow) =>
      candidates.push({ line, delimiter, headings: cells, fields: fieldsOf(cells) }) > 0;
    visitRows(text.slice(0, SEARCHED_CHARS), delimiter, consider);
  }
  const named = ({ fields }: Header) => new Set(fields.filter(Boolean)).size;
  const [header] = candidates.sort(
    (a, b) => named(b) - named(a) || b.headings.length - a.headings.length || a.line - b.line,
  );
  if (!header) throw new Refusal('invalid', 'The file is empty.');
  checkHeader(header, layout, map);
  return header;
}
