import { LANGUAGES, type Language } from '@/interfaces/locale.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { content } from './support/bundled-content';
import type { LocalPattern } from './support/prose';
import { listViolations } from './support/violations';

/** Captures each title in `see “A” or “B”`. Other quoted text is not a reference. */
const REFERENCE_PATTERN: LocalPattern = {
  en: /(?<=\bsee |” or )“([^”]+)”/gi,
  ru: /(?<=см\. |» или )«([^»]+)»/gi,
};

function listReferencedTitles(stain: StainEntry, language: Language): string[] {
  const text = [stain.advice[language], stain.expectedOutcome?.[language]].join(' ');
  // Russian typography replaces «» with „“ in a nested quotation.
  return Array.from(text.matchAll(REFERENCE_PATTERN[language]), ([, title]) =>
    title.replace('„', '«').replace('“', '»')
  );
}

function findStainId(title: string, language: Language): string | undefined {
  return content.stains.find(stain => stain.titles[language] === title)?.id;
}

function listReferencedIds(stain: StainEntry, language: Language) {
  return listReferencedTitles(stain, language)
    .map(title => findStainId(title, language))
    .sort();
}

describe.each(LANGUAGES)('%s cross-references', language => {
  const references = content.stains.flatMap(stain =>
    listReferencedTitles(stain, language).map(title => ({ id: `${stain.id} "${title}"`, title }))
  );

  test('REFERENCE_PATTERN matches the bundled advice', () => {
    expect(references).not.toEqual([]);
  });

  test('each is the title of an entry', () => {
    const violations = listViolations(
      references,
      ({ title }) => findStainId(title, language) === undefined
    );

    expect(violations).toEqual([]);
  });
});

test('an entry refers to the same entries in both languages', () => {
  const violations = listViolations(
    content.stains,
    stain => listReferencedIds(stain, 'en').join() !== listReferencedIds(stain, 'ru').join()
  );

  expect(violations).toEqual([]);
});
