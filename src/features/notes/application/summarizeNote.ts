import { markdownParser } from './markdownParser';

export interface NoteSummary {
  /** The first line without its Markdown; empty for a blank note. */
  title: string;
  excerpt: string;
}

interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

const PARSED_CHARACTER_COUNT = 600;

function getPlainText({ type, content, children }: Token): string {
  if (children) return children.map(getPlainText).join('');
  return type === 'softbreak' || type === 'hardbreak' ? '\n' : content;
}

export function summarizeNote(body: string): NoteSummary {
  const tokens: Token[] = markdownParser.parse(body.trim().slice(0, PARSED_CHARACTER_COUNT), {});
  const [title = '', ...otherLines] = tokens
    .flatMap(token => getPlainText(token).split('\n'))
    .filter(line => line.trim() !== '');
  return { title, excerpt: otherLines.join(' · ') };
}
