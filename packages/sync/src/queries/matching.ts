const MAX_WORDS = 8;
const MAX_WORD_CHARS = 100;

/** LIKE ignores case only in ASCII, so a word with other letters lists both cases in a GLOB. */
function wordTest(word: string): [operator: string, pattern: string] {
  if (/^[ -~]*$/.test(word)) return ["LIKE ? ESCAPE '\\'", `%${word.replace(/[\\%_]/g, '\\$&')}%`];
  const classes = Array.from(word, (letter) => {
    const [lower, upper] = [letter.toLowerCase(), letter.toUpperCase()];
    if (lower !== upper && lower.length === upper.length) return `[${lower}${upper}]`;
    return '*?['.includes(letter) ? `[${letter}]` : letter;
  });
  return ['GLOB ?', `*${classes.join('')}*`];
}

/**
 * A condition that holds when each typed word is in one of the expressions, in any case.
 * The words are only ever parameters, and no character in them is a wildcard.
 */
export function matchingWords(expressions: readonly string[], typed: string): [string, string[]] {
  const words = typed.split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
  const tests = words.map((word) => wordTest(word.slice(0, MAX_WORD_CHARS)));
  const conditions = tests.map(
    ([operator]) => `(${expressions.map((each) => `${each} ${operator}`).join(' OR ')})`,
  );
  return [
    conditions.join(' AND ') || '1',
    tests.flatMap(([, pattern]) => expressions.map(() => pattern)),
  ];
}
