import { Refusal } from '@field-service/domain';
import { looseName } from './cells';
import { addCommonColumns, type CommonHeading } from './commonHeadings';
import { quoted } from './fileProblems';
import { visitRows, type FileRow } from './rows';

const DELIMITERS = [',', ';', '\t'];
/** How far into the file a title may push the header. */
const SEARCHED_CHARS = 20_000;

export interface Layout {
  /** The field that identifies a record. A file cannot do without it. */
  key: string;
  fields: readonly string[];
  /** Other documented headings that mean a field, in their loose spelling. */
  aliases?: Readonly<Record<string, string>>;
  common: readonly CommonHeading[];
  /** A field that several columns may fill together. */
  spreadField?: string;
}

export interface Header {
  line: number;
  delimiter: string;
  headings: string[];
  /** The places of each field's columns, in the order that they are joined. */
  columns: Map<string, number[]>;
}

/** What `--map` says: pairs of a heading and its field. */
export type HeadingMap = readonly (readonly [string, string])[];

export function missingColumn(field: string, { headings }: Pick<Header, 'headings'>): string {
  const found = headings.filter(Boolean).slice(0, 30).map(quoted).join(', ');
  return `The file has no column for ${field}. Its headings are ${found}. If one of them is ${field}, add --map "Heading=${field}".`;
}

export function skippedHeadings({ headings, columns }: Header): string[] {
  const read = [...columns.values()].flat();
  return headings.filter((heading, at) => heading && !read.includes(at));
}

const numberOf = (heading: string) => Number(/\d{0,9}$/.exec(heading)?.[0]);

/** Gives the function that finds each field's columns in a row of headings. */
function columnFinder({ fields, aliases = {}, common }: Layout, map: HeadingMap) {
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
  const ways = common.filter(({ field }) => fields.includes(field));
  return (headings: string[]): Header['columns'] => {
    const loose = headings.map(looseName);
    // By number, so that Address 1 comes before Address 2 wherever the file puts them.
    const places = [...loose.entries()].sort(([, a], [, b]) => numberOf(a) - numberOf(b));
    const columns: Header['columns'] = new Map();
    for (const [at, heading] of places) {
      const field = byHeading.get(heading);
      if (field) columns.set(field, [...(columns.get(field) ?? []), at]);
    }
    addCommonColumns(columns, loose, ways);
    return columns;
  };
}

function checkHeader(header: Header, layout: Layout, map: HeadingMap): void {
  const { headings, columns } = header;
  const absent = map.find(([name]) => !headings.map(looseName).includes(looseName(name)));
  if (absent) throw new Refusal('invalid', `--map: no column is headed ${quoted(absent[0])}.`);
  if (!columns.has(layout.key)) throw new Refusal('invalid', missingColumn(layout.key, header));

  const documented = columnFinder({ ...layout, common: [] }, map)(headings);
  const [twice, places = []] =
    [...documented].find(([field, { length }]) => field !== layout.spreadField && length > 1) ?? [];
  if (!twice) return;
  const both = places.map((at) => quoted(headings[at] ?? ''));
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
  const columnsOf = columnFinder(layout, map);
  const candidates: Header[] = [];
  for (const delimiter of DELIMITERS) {
    const consider = ({ line, cells }: FileRow) =>
      candidates.push({ line, delimiter, headings: cells, columns: columnsOf(cells) }) > 0;
    visitRows(text.slice(0, SEARCHED_CHARS), delimiter, consider);
  }
  const [header] = candidates.sort(
    (a, b) =>
      b.columns.size - a.columns.size || b.headings.length - a.headings.length || a.line - b.line,
  );
  if (!header) throw new Refusal('invalid', 'The file is empty.');
  checkHeader(header, layout, map);
  return header;
}
