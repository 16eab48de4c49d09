import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { isHazard } from '../stain.rule';
import type { ItemMention } from './find-item-mentions';
import { findSymptomStainIds, type SymptomPatterns } from './find-symptom-stains';
import type { QueryWord } from './parse-query';
import type { Ranking } from './rank-stains';
import { endsWithPrefix, suggestStainIds } from './suggest-stains';
import { HINTS, SYMPTOMS } from './symptoms';
import type { Vocabulary } from './vocabulary';

/** Matches listed above the products and entries that the query does not name exactly. */
export const LEADING_STAIN_COUNT = 2;
/** Causes of a symptom that are listed in addition to a named substance. */
const MAX_ALTERNATIVE_COUNT = 2;

interface ParsedQuery {
  /** A normalizeText result. */
  text: string;
  queryWords: QueryWord[];
  /** See listStainWords. */
  stainWords: QueryWord[];
  mentions: ItemMention[];
}

/** Returns stains with rows at minIndex, or below the hazards that lead the list. No row repeats. */
function insertRows(stains: StainEntry[], rows: StainEntry[], minIndex: number): StainEntry[] {
  const firstOtherIndex = stains.findIndex(stain => !isHazard(stain));
  const hazardCount = firstOtherIndex === -1 ? stains.length : firstOtherIndex;
  const index = Math.max(hazardCount, minIndex);
  return [...new Set([...stains.slice(0, index), ...rows, ...stains.slice(index)])];
}

/** Returns the stains of ranking with the entries for a symptom, an unknown stain or an item. */
export function addSuggestions(
  { stains, namedStains }: Ranking,
  { text, queryWords, stainWords, mentions }: ParsedQuery,
  vocabulary: Vocabulary,
  symptomPatterns: SymptomPatterns
): StainEntry[] {
  const getStains = (ids: string[]) => ids.flatMap(id => vocabulary.stainsById.get(id) ?? []);
  if (stainWords.length > 0 || endsWithPrefix(queryWords)) {
    const symptomIds = findSymptomStainIds(text, SYMPTOMS, symptomPatterns);
    return insertRows(
      stains,
      getStains(symptomIds.slice(0, MAX_ALTERNATIVE_COUNT)),
      LEADING_STAIN_COUNT
    );
  }

  // The only names left are remedies ("salt marks") and descriptions ("white marks").
  const hasName = namedStains.length > 0;
  const namesRemedy = hasName && queryWords.some(word => word.isRemedy);
  const suggestions = namesRemedy ? [] : getStains(suggestStainIds(queryWords, mentions));
  const hints = mentions.length === 0 && queryWords.length > 0 ? HINTS : [];
  const symptomStains = getStains(
    findSymptomStainIds(text, [...SYMPTOMS, ...hints], symptomPatterns)
  );
  return insertRows(
    insertRows(stains, suggestions, LEADING_STAIN_COUNT),
    symptomStains,
    hasName ? 1 : 0
  );
}
