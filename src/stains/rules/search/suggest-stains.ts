import type { ItemMention } from './find-item-mentions';
import type { SpecialItemCode } from './item-phrases';
import { coversName, getQueryWords, type NameMatch } from './match-names';
import type { QueryWord } from './parse-query';

const UNKNOWN_STAIN_ID = 'unknown_stain';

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

/**
 * Returns the entries to offer when queryWords name no substance: the unknown stain for "old
 * stain", and the common stains of the item for "carpet". Returns [] for any other query.
 */
export function suggestStainIds(queryWords: QueryWord[], mentions: ItemMention[]): string[] {
  if (queryWords.some(word => word.role === 'substance' && !isItemWord(word, mentions))) {
    return [];
  }
  const mentionsStain = queryWords.some(({ role }) => role === 'generic');
  return [
    ...(mentionsStain ? [UNKNOWN_STAIN_ID] : []),
    ...(mentions.length > 0 ? COMMON_STAIN_IDS_BY_ITEM[mentions[0].item] : []),
  ];
}
