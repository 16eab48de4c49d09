import { en } from '@/i18n/locales/en';
import { ru } from '@/i18n/locales/ru';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenResources(resources: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResources(value, `${prefix}${name}.`)
  );
}

/** Lists each key without its plural suffix, followed by its sorted placeholders. */
function listSignatures(resources: object): Set<string> {
  return new Set(
    flattenResources(resources).map(([key, text]) => {
      const placeholders = [...(text.match(/{{.+?}}/g) ?? [])].sort();
      return `${key.replace(PLURAL_SUFFIX_PATTERN, '')} ${placeholders}`;
    })
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(ru)).toEqual(listSignatures(en));
});

describe.each([
  ['en', en],
  ['ru', ru],
])('%s', (language, resources) => {
  test('has every plural form of the language', () => {
    const keys = flattenResources(resources).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = keys
      .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap(key =>
        pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      );

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });

  test('has no number or link in the exposure notice', () => {
    expect(Object.values(resources.exposure).join(' ')).not.toMatch(/\d|http|www/);
  });
});
