import { UNKNOWN_STAIN_ID } from '../stain.rule';
import type { ItemMention } from './find-item-mentions';
import { isWholeName } from './find-named-hazards';
import type { SpecialItemCode } from './item-phrases';
import { coversName, getQueryWords, type NameMatch } from './match-names';
import type { QueryWord } from './parse-query';

/** Most common first. */
export const COMMON_STAIN_IDS_BY_ITEM: Record<SpecialItemCode, string[]> = {
  upholstery: ['coffee', 'pet_urine', 'red_wine', 'cooking_oil', 'urine', 'chocolate', 'felt_tip'],
  carpet: [
    'pet_urine',
    'red_wine',
    'coffee',
    'general_mud',
    'pet_vomit',
    'fruit_juice',
    'candle_wax',
  ],
  mattress: ['urine', 'blood', 'sweat', 'vomit', 'pet_urine', 'coffee'],
  waterproof: [
    'general_mud',
    'cooking_oil',
    'collar_soil',
    'tree_resin',
    'bicycle_grease',
    'sunscreen',
  ],
  down: ['collar_soil', 'cooking_oil', 'foundation', 'detergent_streaks', 'general_mud', 'coffee'],
  flame_resistant: ['urine', 'milk', 'vomit', 'chocolate', 'machine_grease', 'blood'],
  shoes: ['general_mud', 'grass', 'road_salt', 'yellowing', 'cooking_oil', 'chewing_gum'],
  cap: ['sweat', 'body_oil', 'foundation', 'sunscreen', 'general_mud', 'bird_droppings'],
  soft_toy: ['saliva', 'milk', 'fruit_juice', 'vomit', 'felt_tip', 'chocolate', 'slime'],
};

function isItemWord(word: QueryWord, mentions: ItemMention[]): boolean {
  return mentions.some(({ text }) => text.split(' ').includes(word.text));
}

/**
 * Returns the matches that still count when the query names no substance: "black spots" on a sofa,
 * but neither "carpet" of "carpet beetle" nor "foam" of "foam mattress".
 */
export function selectDescriptionMatches(
  matches: NameMatch[],
  mentions: ItemMention[]
): NameMatch[] {
  return matches.filter(
    match => coversName(match) && !getQueryWords(match).every(word => isItemWord(word, mentions))
  );
}

/** True when a word other than the item may be a substance, whether or not it is in a name. */
export function hasSubstanceWord(queryWords: QueryWord[], mentions: ItemMention[]): boolean {
  return queryWords.some(word => word.role === 'substance' && !isItemWord(word, mentions));
}

/** Returns the substances, other than remedies, that are part of a whole name of a stain. */
export function listStainWords(matches: NameMatch[]): QueryWord[] {
  return matches
    .filter(isWholeName)
    .flatMap(getQueryWords)
    .filter(word => word.role === 'substance' && !word.isRemedy);
}

/** True when the last word is only the start of a substance: "stain from cof". */
export function endsWithPrefix(queryWords: QueryWord[]): boolean {
  return queryWords.some(
    ({ isUnfinished, role, text, termMatches }) =>
      isUnfinished &&
      role === 'substance' &&
      termMatches.at(0)?.kind === 'prefix' &&
      termMatches[0].term.text.startsWith(text)
  );
}

/**
 * Returns the entries to offer for a query that names no stain: the unknown stain for "old stain"
 * and "goo on carpet", then the common stains of the item. Returns [] for an unrelated query.
 */
export function suggestStainIds(queryWords: QueryWord[], mentions: ItemMention[]): string[] {
  const commonIds = mentions.length > 0 ? COMMON_STAIN_IDS_BY_ITEM[mentions[0].item] : [];
  const mentionsStain =
    queryWords.some(({ role }) => role === 'generic') ||
    (mentions.length > 0 && hasSubstanceWord(queryWords, mentions));
  return mentionsStain ? [UNKNOWN_STAIN_ID, ...commonIds] : commonIds;
}
