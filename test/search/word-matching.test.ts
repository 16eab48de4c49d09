import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { tokenizeText } from '@/stains/rules/search/tokenize-text';
import { isQueryTooLong } from '@/stains/rules/search.rule';
import { buildStain } from '../support/content-builders';
import { buildEntry, searchTitles } from './literal-search';

describe('indexed names', () => {
  test('finds an entry by an alias', () => {
    expect(searchTitles([buildEntry('Coffee', 'espresso'), 'Tea'], 'espresso')).toEqual(['Coffee']);
  });

  test('lists an entry once when several of its names match', () => {
    expect(searchTitles([buildEntry('Coffee', 'black coffee')], 'coffee')).toEqual(['Coffee']);
  });

  test('ignores the names of the other language', () => {
    const coffee = buildStain({ titles: { en: 'Coffee', ru: 'Кофе' } });

    expect(searchTitles([coffee], 'coffee', 'ru')).toEqual([]);
  });
});

describe('normalization', () => {
  test.each([
    ['letter case', 'RED Wine'],
    ['extra spaces', '  red \t wine '],
    ['punctuation', '"red-wine"?!'],
    ['emoji', '🍷red wine😭'],
  ])('ignores %s', (_, query) => {
    expect(searchTitles(['Red wine', 'Tea'], query)).toEqual(['Red wine']);
  });

  test('ignores accents', () => {
    expect(searchTitles(['Purée'], 'puree')).toEqual(['Purée']);
  });

  test.each(['l’oreal', 'loreal'])('ignores the apostrophe of a name for "%s"', query => {
    expect(searchTitles(["L'Oreal"], query)).toEqual(["L'Oreal"]);
  });

  test('separates digits from letters', () => {
    expect(searchTitles(['WD-40'], 'wd40')).toEqual(['WD-40']);
  });

  test('treats е as ё', () => {
    expect(searchTitles(['Мёд', 'Мел'], 'мед', 'ru')).toEqual(['Мёд']);
  });

  test('does not reduce й to и', () => {
    expect(tokenizeText('чайный')).toEqual(['чайный']);
  });

  test('composes a decomposed й', () => {
    expect(searchTitles(['Йод'], 'и\u0306од', 'ru')).toEqual(['Йод']);
  });
});

describe('prefixes', () => {
  test('completes the last word', () => {
    expect(searchTitles(['Coffee', 'Cola', 'Tea'], 'co')).toEqual(['Coffee', 'Cola']);
  });

  test('completes a single stop word', () => {
    expect(searchTitles(['Tomato'], 'to')).toEqual(['Tomato']);
  });

  test('completes a colour that starts a name', () => {
    expect(searchTitles(['Red wine', 'White wine'], 'red')).toEqual(['Red wine']);
  });

  test('does not complete the second word of a name on its own', () => {
    expect(searchTitles(['Wiper fluid', 'Red wine'], 'red wi')).toEqual(['Red wine']);
  });

  test('expands an abbreviation inside a sentence', () => {
    expect(searchTitles(['Chocolate'], 'choc on my shirt')).toEqual(['Chocolate']);
  });

  test.each(['start', 'target', 'guitar'])('does not find tar in "%s"', query => {
    expect(searchTitles(['Tar'], query)).toEqual([]);
  });

  test('does not find сок in «носок»', () => {
    expect(searchTitles(['Сок'], 'носок', 'ru')).toEqual([]);
  });

  test('does not match the middle of a name', () => {
    expect(searchTitles(['Mustard'], 'tar')).toEqual([]);
  });
});

describe('inflections', () => {
  test.each([
    ['cherries', 'Cherry'],
    ['scorched', 'Scorch'],
    ['oily', 'Oil'],
    ['muddy', 'Mud'],
  ])('matches the English "%s" to %s', (query, title) => {
    expect(searchTitles([title], query)).toEqual([title]);
  });

  test.each([
    ['от травы', 'Трава'],
    ['чаем', 'Чай'],
    ['перца', 'Перец'],
    ['чернилами', 'Чернила'],
    ['кофейное', 'Кофе'],
    ['клубничные', 'Клубника'],
  ])('matches the Russian «%s» to %s', (query, title) => {
    expect(searchTitles([title], query, 'ru')).toEqual([title]);
  });

  test('does not match «чёрный» to «чернила»', () => {
    expect(searchTitles(['Чернила'], 'чёрный', 'ru')).toEqual([]);
  });
});

describe('typos', () => {
  test.each([
    ['a missing letter', 'blod', 'Blood'],
    ['an extra letter', 'vomiot', 'Vomit'],
    ['a wrong letter', 'ketchip', 'Ketchup'],
    ['a transposition', 'wnie', 'Wine'],
    ['2 edits in a long word', 'pomagranite', 'Pomegranate'],
  ])('corrects %s', (_, query, title) => {
    expect(searchTitles([title], query)).toEqual([title]);
  });

  test('corrects a transposition in an inflected word', () => {
    expect(searchTitles(['Трава'], 'от тарвы', 'ru')).toEqual(['Трава']);
  });

  test('corrects unstressed Russian vowels', () => {
    expect(searchTitles(['Шоколад'], 'шакалад', 'ru')).toEqual(['Шоколад']);
  });

  test('keeps completing a word after a mistyped letter', () => {
    expect(searchTitles(['Deodorant'], 'deoder')).toEqual(['Deodorant']);
  });

  test('corrects a typo that follows three other unknown words', () => {
    expect(searchTitles(['Coffee'], 'grandma visited Sunday, cofee')).toEqual(['Coffee']);
  });

  test('does not correct an indexed word', () => {
    expect(searchTitles(['Beet', 'Beer'], 'beer')).toEqual(['Beer']);
  });

  test('does not correct a garment', () => {
    expect(searchTitles(['Coal'], 'coat')).toEqual([]);
  });

  test('does not replace the first letter', () => {
    expect(searchTitles(['Lime'], 'dime')).toEqual([]);
  });
});

describe('compounds', () => {
  test('splits a joined name', () => {
    expect(searchTitles(['Ice cream'], 'icecream')).toEqual(['Ice cream']);
  });

  test('joins a split English name', () => {
    expect(searchTitles(['Sunscreen'], 'sun screen')).toEqual(['Sunscreen']);
  });

  test('joins a split Russian name', () => {
    expect(searchTitles(['Клей', 'Суперклей'], 'супер клей', 'ru')).toEqual(['Суперклей']);
  });
});

describe('queries without a stain', () => {
  test.each(['', '   ', '???', '🙂', '12345', 'constructor'])('returns [] for "%s"', query => {
    expect(searchTitles(['Coffee'], query)).toEqual([]);
  });

  test('returns [] for English filler', () => {
    expect(searchTitles(['Drink stain', 'Stain remover'], 'how to remove a stain')).toEqual([]);
  });

  test('returns [] for Russian filler', () => {
    expect(searchTitles(['Пятно от напитка'], 'как вывести пятно', 'ru')).toEqual([]);
  });

  test('returns [] when an off-topic query shares a word with a name', () => {
    expect(searchTitles(['Plaster of Paris'], 'cheap flights to paris')).toEqual([]);
  });
});

describe('query length', () => {
  test('accepts a query of MAX_QUERY_LENGTH', () => {
    expect(isQueryTooLong('a'.repeat(MAX_QUERY_LENGTH))).toBe(false);
  });

  test('refuses a query above MAX_QUERY_LENGTH', () => {
    expect(isQueryTooLong('a'.repeat(MAX_QUERY_LENGTH + 1))).toBe(true);
  });

  test('returns [] for a 1 MB query', () => {
    expect(searchTitles(['Tea'], 'tea '.repeat(250_000))).toEqual([]);
  });
});
