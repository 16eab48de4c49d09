import { countCodePoints, sanitizeNote } from '@/stains/rules/note.rule';

describe('countCodePoints', () => {
  test.each([
    ['empty text', '', 0],
    ['Cyrillic letters', 'ёжик', 4],
    ['an emoji outside the Basic Multilingual Plane', '🍷', 1],
    ['a joined emoji sequence', '👩‍👧', 3],
    ['an unpaired surrogate', 'a\uD83Cb', 3],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countCodePoints(text)).toBe(expectedCount);
  });

  test('counts 1 MB of emoji exactly', () => {
    expect(countCodePoints('🍷'.repeat(250_000))).toBe(250_000);
  });
});

describe('sanitizeNote', () => {
  test('keeps whitespace, quotes and emoji', () => {
    const note = '  «Вино» 🍷\n\t"it\'s dry" ';

    expect(sanitizeNote(note)).toBe(note);
  });

  test('removes U+0000', () => {
    expect(sanitizeNote('a\u0000b\u0000c')).toBe('abc');
  });

  test('replaces unpaired surrogates with U+FFFD', () => {
    expect(sanitizeNote('\uDF77🍷\uD83C')).toBe('\uFFFD🍷\uFFFD');
  });
});
