import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string, so no call site can forget to. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
