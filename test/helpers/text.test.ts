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
