import { bindNumbersToUnits, joinPhrases } from '@/helpers/text.helper';

test('joinPhrases capitalises only the first phrase', () => {
  expect(joinPhrases(['Шерсть', 'Деликатная вещь'])).toBe('Шерсть, деликатная вещь');
});

test('bindNumbersToUnits puts a no-break space after each number', () => {
  expect(bindNumbersToUnits('5 ml in 250 ml')).toBe('5\u00A0ml in 250\u00A0ml');
});
