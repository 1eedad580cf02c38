import { memoize } from '@/shared/domain/memoize';

/** Accented Latin, combining marks, Greek, Cyrillic and typographic quotes. */
const FOLDABLE_PATTERN = /[\u00c0-\u04ff\u1e00-\u1fff\u2018-\u201d]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** The characters that Unicode does not decompose into a base letter and a mark. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

// Folding by character keeps `normalize`, which is slow on Hermes, away from whole texts.
const foldCharacter = memoize(
  (character: string): string =>
    REPLACEMENTS[character] ?? character.normalize('NFD').replace(COMBINING_MARK_PATTERN, ''),
);

/** Removes the case and accents of `text`: "Crème" becomes "creme". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(FOLDABLE_PATTERN, foldCharacter);
}

export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
