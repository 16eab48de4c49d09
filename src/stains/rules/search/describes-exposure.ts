import type { Language } from '@/interfaces/locale.interface';
import { EXPOSURE_PHRASES, type ExposurePhrases } from './exposure-phrases';
import { compilePhrases, hasPhrase } from './phrase-list';

/** In "drank wine, spilled it and tried detergent", the detergent is not what was drunk. */
const MAX_WORDS_AFTER_VERB = 4;
/** The object can also come first: "bleach was drunk", «белизну выпил». */
const MAX_WORDS_BEFORE_VERB = 2;

export type ExposurePatterns = Record<keyof ExposurePhrases, RegExp>;

export function compileExposurePatterns(language: Language): ExposurePatterns {
  const phrases = EXPOSURE_PHRASES[language];
  return {
    determiners: compilePhrases(phrases.determiners),
    exclusions: compilePhrases(phrases.exclusions),
    signs: compilePhrases(phrases.signs),
    bodyParts: compilePhrases(phrases.bodyParts),
    irritations: compilePhrases(phrases.irritations),
    symptoms: compilePhrases(phrases.symptoms),
    intakeVerbs: compilePhrases(phrases.intakeVerbs),
    inedibles: compilePhrases(phrases.inedibles),
    chemicals: compilePhrases(phrases.chemicals),
  };
}

/** Returns the words around each match of intakeVerbs, as normalized texts. */
function listIntakeObjects(text: string, intakeVerbs: RegExp): string[] {
  const parts = text.split(intakeVerbs).map(part => part.trim().split(' '));
  return parts.slice(1).map((wordsAfter, index) => {
    const words = [
      ...parts[index].slice(-MAX_WORDS_BEFORE_VERB),
      ...wordsAfter.slice(0, MAX_WORDS_AFTER_VERB),
    ];
    return ` ${words.join(' ')} `;
  });
}

/**
 * True when normalizedQuery says that something was swallowed or inhaled, or reached skin or eyes.
 * hazardTokens are the tokens of the query that name a hazard entry.
 */
export function describesExposure(
  normalizedQuery: string,
  hazardTokens: string[],
  patterns: ExposurePatterns
): boolean {
  const text = normalizedQuery.replace(patterns.determiners, '').replace(patterns.exclusions, '');
  const hasChemical = (part: string) =>
    hasPhrase(part, patterns.chemicals) || hazardTokens.some(token => part.includes(` ${token} `));

  return (
    hasPhrase(text, patterns.signs) ||
    (hasPhrase(text, patterns.bodyParts) &&
      (hasPhrase(text, patterns.irritations) || hasChemical(text))) ||
    (hasPhrase(text, patterns.symptoms) && hasChemical(text)) ||
    listIntakeObjects(text, patterns.intakeVerbs).some(
      part => hasChemical(part) || hasPhrase(part, patterns.inedibles)
    )
  );
}
