/** Text that is already HTML. Only `markup` makes it, so anything else is escaped. */
class Markup {
  constructor(readonly html: string) {}
}
export type { Markup };

type Content = Markup | string | number | null | false | readonly Content[];

function toHtml(content: Content): string {
  if (content === null || content === false) return '';
  if (content instanceof Markup) return content.html;
  if (typeof content === 'object') return content.map(toHtml).join('');
  return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template tag under which every value stays text, whoever typed it. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + toHtml(values[index] ?? null)).join(''));
}
