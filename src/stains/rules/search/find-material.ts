import type { Language } from '@/interfaces/locale.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { MATERIAL_EXCLUSIONS, MATERIAL_PHRASES } from './material-phrases';
import { compilePhrases, hasPhrase } from './phrase-list';

export interface MaterialPatterns {
  exclusions: RegExp;
  materials: { material: MaterialChoice; pattern: RegExp }[];
}

export function compileMaterialPatterns(language: Language): MaterialPatterns {
  return {
    exclusions: compilePhrases(MATERIAL_EXCLUSIONS[language]),
    materials: MATERIAL_PHRASES.map(phrases => ({
      material: phrases.material,
      pattern: compilePhrases(phrases[language]),
    })),
  };
}

/** Returns the most delicate of the fabrics that normalizedQuery names, or null for none. */
export function findMaterial(
  normalizedQuery: string,
  { exclusions, materials }: MaterialPatterns
): MaterialChoice | null {
  const text = normalizedQuery.replace(exclusions, '');
  return materials.find(({ pattern }) => hasPhrase(text, pattern))?.material ?? null;
}
