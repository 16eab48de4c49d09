import type { Language } from '@/interfaces/locale.interface';
import { ENGLISH_SYMPTOMS } from './english-symptoms';
import { compilePhrases, hasPhrase } from './phrase-list';
import { RUSSIAN_SYMPTOMS } from './russian-symptoms';
import type { SymptomPhrases } from './symptom-phrases.interface';
import type { Symptom } from './symptoms';

const MAX_STAIN_COUNT = 4;

const PHRASES_BY_LANGUAGE: Record<Language, SymptomPhrases> = {
  en: ENGLISH_SYMPTOMS,
  ru: RUSSIAN_SYMPTOMS,
};

export type SymptomPatterns = [feature: string, pattern: RegExp][];

export function compileSymptomPatterns(language: Language): SymptomPatterns {
  return Object.entries(PHRASES_BY_LANGUAGE[language]).map(([feature, phrases]) => [
    feature,
    compilePhrases(phrases),
  ]);
}

/** Returns the likely causes of what normalizedQuery describes: Greying for "whites look dull". */
export function findSymptomStainIds(
  normalizedQuery: string,
  symptoms: Symptom[],
  patterns: SymptomPatterns
): string[] {
  const queryFeatures = patterns
    .filter(([, pattern]) => hasPhrase(normalizedQuery, pattern))
    .map(([feature]) => feature);
  const stainIds = symptoms
    .filter(({ features }) => features.every(feature => queryFeatures.includes(feature)))
    .flatMap(symptom => symptom.stainIds);
  return [...new Set(stainIds)].slice(0, MAX_STAIN_COUNT);
}
