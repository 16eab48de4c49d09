import { insertNoBreakSpaces, joinPhrases } from '@/helpers/text.helper';

test('joinPhrases capitalises only the first phrase', () => {
  expect(joinPhrases(['Шерсть', 'Деликатная вещь'])).toBe('Шерсть, деликатная вещь');
});

test('insertNoBreakSpaces puts a no-break space after each number', () => {
  expect(insertNoBreakSpaces('5 ml in 250 ml')).toBe('5\u00A0ml in 250\u00A0ml');
});

test('insertNoBreakSpaces keeps a negation with its verb', () => {
  expect(insertNoBreakSpaces('Do not rub it')).toBe('Do\u00A0not\u00A0rub it');
});

test.each([
  ['Не трите и не сушите', 'Не\u00A0трите и не\u00A0сушите'],
  ['На пятне пена', 'На пятне пена'],
])('insertNoBreakSpaces joins only the whole word «не» in "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
