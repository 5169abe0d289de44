/** HTML that is safe to print. */
export type Markup = { readonly html: string };

type Part = string | number | false | Markup | Markup[];

/** A template whose strings stay text: only other markup is put in as it is. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: String.raw({ raw: template }, ...parts.map(toHtml)) };
}

function toHtml(part: Part): string {
  if (part === false) return '';
  if (Array.isArray(part)) return part.map(toHtml).join('');
  if (typeof part === 'object') return part.html;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
