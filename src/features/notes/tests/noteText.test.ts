import { summarizeNote } from '../application/summarizeNote';
import { hashNoteBody, removeUnstorableCharacters } from '../domain/noteText';

test('hashNoteBody matches the value that the server computes', () => {
  expect(hashNoteBody('Café 🔨')).toBe(
    '2ac950a89786b5bea135831d8a7972f392b47c597557df5501e754c2dae434b0',
  );
});

test('removeUnstorableCharacters removes NUL and an unpaired surrogate, and keeps an emoji', () => {
  expect(removeUnstorableCharacters('a\0b\ud83d 🔨')).toBe('ab 🔨');
});

test('summarizeNote returns the first line and the rest without Markdown', () => {
  expect(summarizeNote('\n# The **plan**\n\n- [Tile](https://example.com)\n- Grout')).toEqual({
    title: 'The plan',
    excerpt: 'Tile · Grout',
  });
});
