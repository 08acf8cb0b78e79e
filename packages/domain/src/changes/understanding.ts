import { z } from 'zod';
import { Refusal } from '../errors';
import { describeIssues } from '../records/fields';

const NAME_CHARS = 60;

type Fields = Record<string, unknown>;
const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** A later release may know what this one does not, so this answer is never final. */
export function notUnderstood(what: string): Refusal {
  const name = JSON.stringify(what.slice(0, NAME_CHARS));
  return new Refusal(
    'not_understood',
    `The office's system needs updating: it does not know ${name}.`,
  );
}

/** The path of the first value, at any depth, that parsing left out. A null says nothing. */
function droppedPath(
  sent: unknown,
  parsed: unknown,
  ignored: readonly string[] = [],
): string | null {
  if (!hasFields(sent) || !hasFields(parsed) || sent === parsed) return null;
  for (const key of Object.keys(sent)) {
    const value = sent[key];
    if (value === null || value === undefined) continue;
    if (!Object.hasOwn(parsed, key) && !ignored.includes(key)) return key;
    const inner = droppedPath(value, parsed[key]);
    if (inner !== null) return `${key}.${inner}`;
  }
  return null;
}

/** The path of the first word that is not among its field's choices. */
function strangeChoicePath({ issues }: z.ZodError, sent: unknown): string | null {
  const valueAt = (path: PropertyKey[]) =>
    path.reduce((value, key) => (hasFields(value) ? value[String(key)] : undefined), sent);
  const isAboutChoices = (issue: z.core.$ZodIssue) =>
    issue.code === 'invalid_value' || (issue.code === 'invalid_union' && 'discriminator' in issue);
  const found = issues.find(
    (issue) => isAboutChoices(issue) && typeof valueAt(issue.path) === 'string',
  );
  return found?.path.join('.') ?? null;
}

/**
 * Reads all of a value or none of it. An unknown field or choice is `not_understood`, and anything
 * else that is wrong is `invalid`. `ignored` names outer fields that are known to mean nothing.
 */
export function parseWhole<Schema extends z.ZodType>(
  schema: Schema,
  sent: unknown,
  ignored: readonly string[],
): z.output<Schema> {
  const { success, data, error } = schema.safeParse(sent);
  if (success) {
    const dropped = droppedPath(sent, data, ignored);
    if (dropped !== null) throw notUnderstood(dropped);
    return data;
  }
  // A field that is new may be the reason why an old one is missing.
  const shape = schema instanceof z.ZodObject ? Object.keys(schema.shape) : null;
  const known = shape && Object.fromEntries(shape.map((name) => [name, null]));
  const strange = droppedPath(sent, known, ignored) ?? strangeChoicePath(error, sent);
  throw strange === null ? new Refusal('invalid', describeIssues(error)) : notUnderstood(strange);
}
