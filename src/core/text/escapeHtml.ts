const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` inserts unescaped. Construct it directly only from the app's own markup. */
export class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

// Concatenation shares its operands, whereas `join` would copy a long report at each nesting level.
function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof SafeHtml) return value.toString();
  if (typeof value === 'object')
    return value.reduce<string>((markup, item) => markup + renderValue(item), '');
  return escapeHtml(String(value));
}

/** Escapes every interpolated value except `SafeHtml`. Joins arrays; omits null and false. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.reduce((markup, literal, index) => markup + literal + renderValue(values[index]), ''),
  );
}
