import { applyMarkdownFormat, type MarkdownFormat } from '../domain/formatting';

/** In `markedText` and in the result, « and » delimit the selection. */
function formatMarkedText(markedText: string, format: MarkdownFormat): string {
  const { text, selection } = applyMarkdownFormat(
    {
      text: markedText.replace(/[«»]/g, ''),
      selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
    },
    format,
  );
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each<[MarkdownFormat, string, string]>([
  ['bold', 'a «b» c', 'a **«b»** c'],
  ['bold', 'a **«b»** c', 'a «b» c'],
  ['bold', 'a« b »c', 'a **«b»** c'],
  ['italic', 'a «»', 'a _«»_'],
  ['heading', 'a\nb«»c\nd', 'a\n## bc«»\nd'],
  ['heading', '«»\na', '## «»\na'],
  ['bulletList', '- «a\n- b»', 'a\nb«»'],
  ['numberedList', '- «a\n- b»', '1. a\n2. b«»'],
  ['link', '«tile»', '[tile](«https://»)'],
  ['link', '«»', '[«»](https://)'],
])('%s turns %j into %j', (format, markedText, expected) => {
  expect(formatMarkedText(markedText, format)).toBe(expected);
});
