import { Refusal } from '@field-service/domain';
import type { z } from 'zod';

const ISSUES_KEPT = 100;

export type Path = readonly PropertyKey[];

export interface ImportIssue {
  /** Such as `['jobs', 3, 'lines', 0, 'product']`. */
  path: Path;
  message: string;
}

function describe({ path, message }: ImportIssue): string {
  const place = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`));
  return `${place.join('').slice(1) || 'body'}: ${message}`;
}

export class ImportRefusal extends Refusal {
  constructor(readonly issues: readonly ImportIssue[]) {
    const more = issues.length === ISSUES_KEPT ? '; there may be more' : '';
    super('invalid', `Nothing was imported. ${issues.map(describe).join('; ')}${more}`);
  }
}

/** Gathers what is wrong with an import, so that one reply can name it all. */
export class Issues {
  private readonly found: ImportIssue[] = [];

  add(path: Path, message: string): void {
    this.found.push({ path, message });
    if (this.found.length === ISSUES_KEPT) this.throwIfAny();
  }

  parse<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
    path: Path,
  ): z.output<Schema> | null {
    const parsed = schema.safeParse(input);
    if (parsed.success) return parsed.data;
    for (const issue of parsed.error.issues) this.add([...path, ...issue.path], issue.message);
    return null;
  }

  /** The fields, if none is missing. A new record must give those that have no default. */
  complete<Fields extends object>(path: Path, fields: Fields) {
    const missing = Object.keys(fields).filter(
      (name) => fields[name as keyof Fields] === undefined,
    );
    for (const name of missing) this.add([...path, name], 'is needed for a new record');
    return missing.length > 0
      ? null
      : (fields as { [Name in keyof Fields]: Exclude<Fields[Name], undefined> });
  }

  /** Returns a test that passes each key the first time only. */
  onceEach(): (key: string, path: Path) => boolean {
    const seen = new Set<string>();
    return (key, path) => {
      if (seen.has(key)) this.add(path, `${key} is given more than once`);
      return seen.size < seen.add(key).size;
    };
  }

  throwIfAny(): void {
    if (this.found.length > 0) throw new ImportRefusal(this.found);
  }
}
