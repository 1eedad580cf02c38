export interface TextRange {
  start: number;
  end: number;
}

export interface TextWithSelection {
  text: string;
  selection: TextRange;
}

export type MarkdownFormat = 'heading' | 'bold' | 'italic' | 'bulletList' | 'numberedList' | 'link';

const LINE_PREFIX = /^(#{1,6}|[-*+]|\d+\.) /;
const LINK_PLACEHOLDER = 'https://';

/** Excludes surrounding whitespace, because Markdown ignores a marker that is next to a space. */
function trimSelection({ text, selection: { start, end } }: TextWithSelection): TextRange {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selectedText.trim().length };
}

function toggleMarker(input: TextWithSelection, marker: string): TextWithSelection {
  const { start, end } = trimSelection(input);
  const before = input.text.slice(0, start);
  const selectedText = input.text.slice(start, end);
  const after = input.text.slice(end);
  const { length } = marker;
  if (before.endsWith(marker) && after.startsWith(marker)) {
    return {
      text: before.slice(0, -length) + selectedText + after.slice(length),
      selection: { start: start - length, end: end - length },
    };
  }
  return {
    text: before + marker + selectedText + marker + after,
    selection: { start: start + length, end: end + length },
  };
}

function toggleLinePrefix(
  { text, selection }: TextWithSelection,
  getPrefix: (lineIndex: number) => string,
): TextWithSelection {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const newlineIndex = text.indexOf('\n', selection.end);
  const end = newlineIndex === -1 ? text.length : newlineIndex;
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const formattedLines = lines
    .map((line, index) => (hasPrefix ? '' : getPrefix(index)) + line.replace(LINE_PREFIX, ''))
    .join('\n');
  const cursor = start + formattedLines.length;
  return {
    text: text.slice(0, start) + formattedLines + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
}

/** Selects the placeholder URL or, when no text was selected, puts the cursor in the empty label. */
function insertLink(input: TextWithSelection): TextWithSelection {
  const { start, end } = trimSelection(input);
  const before = `${input.text.slice(0, start)}[${input.text.slice(start, end)}](`;
  const cursor = start + 1;
  return {
    text: `${before}${LINK_PLACEHOLDER})${input.text.slice(end)}`,
    selection:
      start === end
        ? { start: cursor, end: cursor }
        : { start: before.length, end: before.length + LINK_PLACEHOLDER.length },
  };
}

export function applyMarkdownFormat(
  input: TextWithSelection,
  format: MarkdownFormat,
): TextWithSelection {
  switch (format) {
    case 'heading':
      return toggleLinePrefix(input, () => '## ');
    case 'bold':
      return toggleMarker(input, '**');
    case 'italic':
      return toggleMarker(input, '_');
    case 'bulletList':
      return toggleLinePrefix(input, () => '- ');
    case 'numberedList':
      return toggleLinePrefix(input, lineIndex => `${lineIndex + 1}. `);
    case 'link':
      return insertLink(input);
  }
}
