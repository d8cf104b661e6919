/** Markup that is safe to insert. The class is not exported, so only `html` creates it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** As in JSX, false, null and undefined render nothing. */
export type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(renderContent).join("");
  if (content === false || content == null) return "";
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself markup, for element content and quoted attributes. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + renderContent(values[index])).join(""));
}
