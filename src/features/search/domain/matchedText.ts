import { foldText } from './foldText';
import { FIELD_READERS, type SearchEntity, type SearchVocabulary } from './searchFields';
import type { SearchResult } from './searchIndex';

const LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 12;
const ELLIPSIS = '…';

/** Shortens `line` to the words around the first one that matches. */
function buildExcerpt(line: string, isMatch: (text: string) => boolean): string {
  const lineWords = line.trim().split(/\s+/);
  if (lineWords.length <= EXCERPT_WORD_COUNT) return lineWords.join(' ');
  const startIndex = Math.max(0, lineWords.findIndex(isMatch) - LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const prefix = startIndex > 0 ? ELLIPSIS : '';
  const suffix = endIndex < lineWords.length ? ELLIPSIS : '';
  return prefix + lineWords.slice(startIndex, endIndex).join(' ') + suffix;
}

/** Returns the text that explains a match of one of `words` which `visibleText` lacks. */
export function findMatchedText<Entity extends SearchEntity>(
  { entity, row }: SearchResult<Entity>,
  vocabulary: SearchVocabulary,
  words: readonly string[],
  visibleText: string,
): string | undefined {
  const hiddenWords = words.filter(word => !foldText(visibleText).includes(word));
  const isMatch = (text: string): boolean =>
    hiddenWords.some(word => foldText(text).includes(word));
  const line = FIELD_READERS[entity](row, vocabulary)
    .flatMap(field => field?.split('\n') ?? [])
    .find(isMatch);
  return line && buildExcerpt(line, isMatch);
}
