import { foldText, searchWords, SEPARATORS, without, type SearchWord } from '@field-service/domain';
import { SEARCHED_COLUMNS, type SearchedTable } from '../db/plainText';

/** How many results a search gives at most. */
export const SEARCH_RESULTS = 50;
const MAX_CODE_CHARS = 60;

export type Condition = [sql: string, params: string[]];

const LIKE = "LIKE ? ESCAPE '\\'";
const escaped = (text: string) => text.replace(/[\\%_]/g, '\\$&');

function joined(conditions: readonly Condition[], operator: 'AND' | 'OR'): Condition {
  const sql = conditions.map(([each]) => each).join(` ${operator} `);
  return [`(${sql || 1})`, conditions.flatMap(([, params]) => params)];
}

function withoutInSql(characters: readonly string[], expression: string): string {
  const literals = characters.map((character) => `'${character.replace("'", "''")}'`);
  return literals.reduce((rest, literal) => `replace(${rest}, ${literal}, '')`, expression);
}

/**
 * A GLOB for how a word begins when separators may come between its letters: each of the first few
 * places after its first letter holds a separator, or a letter that is due by then.
 */
function beginning({ letters, ignored }: SearchWord): string {
  const [first = '', ...rest] = /^[^-[\]*?^]{0,5}/u.exec(letters)?.[0] ?? '';
  // A dash is first among the separators, so it is not read as a range.
  const places = rest.map((_, at) => `[${ignored.join('')}${rest.slice(0, at + 1).join('')}]`);
  return `*${first}${places.join('')}*`;
}

type WordTest = (expression: string, word: SearchWord) => Condition;

const hasLettersInOrder: WordTest = (expression, { letters }) => [
  `${expression} ${LIKE}`,
  [`%${Array.from(letters, escaped).join('%')}%`],
];

const holdsWord: WordTest = (expression, word) => [
  `lower(${expression}) GLOB ? AND ${withoutInSql(word.ignored, expression)} ${LIKE}`,
  [beginning(word), `%${escaped(word.letters)}%`],
];

/** What to give `matchingWords` to search a table. */
export function searched(table: SearchedTable): string[] {
  return [...SEARCHED_COLUMNS[table], 'plainText'].map((name) => `${table}.${name}`);
}

/**
 * Holds when each typed word is in one of the expressions, by the rule of `searchWords`.
 * The words are only ever parameters, and no character in them is a wildcard.
 */
export function matchingWords(expressions: readonly string[], typed: string): Condition {
  const words = searchWords(typed);
  const eachWord = (test: WordTest) =>
    words.map((word) =>
      joined(
        expressions.map((expression) => test(expression, word)),
        'OR',
      ),
    );
  // Taking separators out is slow, so quicker and looser tests turn most rows away before it.
  return joined([...eachWord(hasLettersInOrder), ...eachWord(holdsWord)], 'AND');
}

const bareCode = (typed: string) => without(SEPARATORS, foldText(typed.slice(0, MAX_CODE_CHARS)));

/** Holds when the expression is the typed code, give or take case and separators. */
export function isTypedCode(expression: string, typed: string): Condition {
  return [
    `(${expression} = ? OR ${withoutInSql(SEPARATORS, expression)} ${LIKE})`,
    [typed.trim(), escaped(bareCode(typed))],
  ];
}

/**
 * As `isTypedCode` for a catalogue's `id`, without reading every row. It spells the code out along
 * the index: each step adds the next letter, in either case, or a separator, and goes on only if
 * some id begins that way.
 */
export function idIsTypedCode(table: 'spareParts' | 'priceList', typed: string): Condition {
  const separators = Object.fromEntries(SEPARATORS.map((separator) => [separator, 0]));
  const letters = Array.from(bareCode(typed), (each) => ({ [each]: 1, [each.toUpperCase()]: 1 }));
  const steps = [...letters, {}].map((letter) => ({ ...separators, ...letter }));
  return [
    `id IN (WITH RECURSIVE spelt (start, letters) AS (
       SELECT '', 0
       UNION ALL
       SELECT start || step.key, letters + step.value
       FROM spelt, json_each(?, '$[' || letters || ']') AS step
       WHERE EXISTS (SELECT 1 FROM ${table} AS listed
         WHERE listed.id BETWEEN start || step.key AND start || step.key || char(0x10FFFF)))
     SELECT start FROM spelt WHERE letters = ${letters.length} UNION SELECT ?)`,
    [JSON.stringify(steps), typed.trim()],
  ];
}

/** A catalogue's active rows that match, by code, with an exact code first. */
export async function searchCatalogue<Item extends { id: string }>(
  table: 'spareParts' | 'priceList',
  { typed, limit }: { typed: string; limit: number },
  select: (clauses: string, params: string[]) => Promise<Item[]>,
): Promise<Item[]> {
  const find = ([where, params]: Condition) =>
    select(`WHERE active AND ${where} ORDER BY id LIMIT ${limit}`, params);
  const [exact, matching] = await Promise.all([
    find(idIsTypedCode(table, typed)),
    find(matchingWords(searched(table), typed)),
  ]);
  const others = matching.filter((item) => !exact.some(({ id }) => id === item.id));
  return [...exact, ...others].slice(0, limit);
}
