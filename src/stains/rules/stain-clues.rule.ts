import type { Content } from '@/stains/interfaces/content.interface';
import type {
  ClueColor,
  ClueContext,
  ClueTexture,
  StainClues,
} from '@/stains/interfaces/stain-clues.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { getStain } from './stain.rule';

type ClueRow = [
  stainId: string,
  colors: ClueColor[],
  textures: ClueTexture[],
  contexts: ClueContext[]
];

const MAX_SUGGESTION_COUNT = 5;

/** Marks that often go unnoticed when they happen. The most common is first and wins a tie. */
const CLUE_ROWS: ClueRow[] = [
  ['cooking_oil', ['colorless', 'yellow'], ['greasy', 'flat', 'speckled'], ['front', 'after_wash']],
  ['coffee', ['brown'], ['flat'], ['front']],
  ['sweat', ['yellow', 'white'], ['flat', 'crusty'], ['collar_underarm', 'bedding']],
  ['deodorant', ['white', 'yellow'], ['powdery', 'crusty', 'greasy'], ['collar_underarm']],
  ['collar_soil', ['black_grey', 'brown', 'yellow'], ['greasy', 'flat'], ['collar_underarm']],
  ['general_mud', ['brown', 'black_grey'], ['crusty', 'powdery', 'speckled'], ['knees_hem']],
  [
    'blood',
    ['red', 'brown'],
    ['flat', 'crusty', 'speckled'],
    ['bedding', 'knees_hem', 'collar_underarm'],
  ],
  ['tomato_sauce', ['red', 'orange'], ['greasy', 'crusty', 'speckled'], ['front']],
  ['grass', ['green'], ['flat'], ['knees_hem']],
  ['ballpoint_ink', ['purple_blue', 'black_grey'], ['flat', 'sticky'], ['pocket']],
  ['red_wine', ['red', 'purple_blue'], ['flat'], ['front']],
  ['berries', ['purple_blue', 'red'], ['flat', 'sticky', 'speckled'], ['front']],
  [
    'general_rust',
    ['orange', 'brown'],
    ['flat', 'speckled'],
    ['after_wash', 'after_storage', 'pocket'],
  ],
  ['yellowing', ['yellow', 'brown'], ['flat'], ['after_storage', 'bedding']],
  ['dye_transfer', ['red', 'purple_blue', 'black_grey', 'green'], ['flat'], ['after_wash']],
  ['tea', ['brown', 'yellow'], ['flat'], ['front']],
  ['chocolate', ['brown'], ['greasy', 'crusty'], ['front', 'pocket']],
  ['fruit_juice', ['yellow', 'orange', 'colorless'], ['sticky', 'flat'], ['front']],
  ['lemonade', ['colorless', 'yellow', 'brown'], ['sticky', 'flat'], ['front', 'after_storage']],
  ['curry', ['yellow', 'orange'], ['greasy', 'crusty'], ['front']],
  ['foundation', ['brown', 'orange'], ['greasy', 'powdery'], ['collar_underarm', 'bedding']],
  ['lipstick', ['red'], ['greasy'], ['collar_underarm', 'pocket']],
  ['toothpaste', ['white'], ['crusty', 'speckled'], ['front']],
  ['detergent_streaks', ['white', 'purple_blue'], ['powdery', 'flat'], ['after_wash']],
  ['fabric_softener', ['colorless', 'purple_blue'], ['greasy'], ['after_wash']],
  ['bicycle_grease', ['black_grey'], ['greasy'], ['knees_hem']],
  ['road_salt', ['white'], ['crusty', 'powdery'], ['knees_hem']],
  ['urine', ['yellow'], ['flat'], ['bedding']],
  ['body_oil', ['yellow', 'colorless'], ['greasy'], ['bedding', 'collar_underarm']],
  ['sunscreen', ['orange', 'yellow'], ['greasy', 'flat'], ['collar_underarm', 'after_wash']],
  ['lip_balm', ['colorless'], ['greasy', 'speckled'], ['pocket', 'after_wash']],
  [
    'felt_tip',
    ['green', 'purple_blue', 'red', 'black_grey'],
    ['flat'],
    ['front', 'pocket', 'bedding'],
  ],
  ['pollen', ['yellow', 'orange'], ['powdery'], ['front']],
  ['chewing_gum', ['white', 'black_grey'], ['sticky'], ['pocket', 'knees_hem']],
  ['candle_wax', ['white', 'colorless'], ['crusty'], ['front', 'knees_hem']],
  ['adhesive_residue', ['colorless', 'black_grey'], ['sticky'], ['front', 'after_wash']],
  ['tree_resin', ['yellow', 'brown', 'colorless'], ['sticky'], ['knees_hem']],
  ['tar', ['black_grey', 'brown'], ['sticky'], ['knees_hem']],
  ['sweets', ['red', 'orange', 'green', 'purple_blue'], ['sticky'], ['pocket', 'front']],
  [
    'crayon',
    ['red', 'orange', 'green', 'purple_blue'],
    ['greasy', 'speckled'],
    ['after_wash', 'pocket'],
  ],
  ['pesto', ['green'], ['greasy', 'crusty'], ['front']],
  ['chalk', ['white', 'green', 'purple_blue', 'red'], ['powdery'], ['knees_hem', 'front']],
  ['washer_residue', ['black_grey', 'brown'], ['greasy', 'speckled'], ['after_wash']],
  ['water_mark', ['colorless'], ['flat'], ['front', 'after_storage']],
  [
    'general_mold',
    ['black_grey', 'green', 'white', 'brown', 'yellow', 'orange', 'red', 'purple_blue'],
    ['speckled', 'powdery'],
    ['after_storage'],
  ],
  [
    'bleach_damage',
    ['faded', 'white', 'orange'],
    ['flat', 'speckled'],
    ['front', 'knees_hem', 'pocket', 'after_wash'],
  ],
  ['benzoyl_peroxide', ['faded', 'orange'], ['flat'], ['collar_underarm', 'bedding']],
  ['sun_fading', ['faded'], ['flat'], ['after_storage']],
  ['abrasion', ['faded'], ['flat', 'powdery'], ['knees_hem', 'pocket']],
  ['peroxide_fading', ['faded'], ['flat'], ['after_wash']],
];

/** Returns 0 if the color differs. The context narrows the cause more than the texture does. */
function scoreRow([, colors, textures, contexts]: ClueRow, clues: StainClues): number {
  const { color, texture, context } = clues;
  if (color !== null && !colors.includes(color)) {
    return 0;
  }
  const colorScore = color === null ? 0 : 1;
  const textureScore = texture !== null && textures.includes(texture) ? 2 : 0;
  const contextScore = context !== null && contexts.includes(context) ? 3 : 0;
  return colorScore + textureScore + contextScore;
}

/**
 * Returns the entries that fit clues, best first. An entry needs at least half of the best score,
 * so a short list is not padded with poor matches. Returns none if no clue is given.
 */
export function suggestStains(content: Content, clues: StainClues): StainEntry[] {
  const candidates = CLUE_ROWS.map(row => ({ stainId: row[0], score: scoreRow(row, clues) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return candidates
    .filter(({ score }) => score >= candidates[0].score / 2)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ stainId }) => getStain(content, stainId));
}
