import type { Content } from '@/stains/interfaces/content.interface';
import type { StainClues } from '@/stains/interfaces/stain-clues.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { CLUE_ROWS, type ClueRow } from './stain-clues/clue-rows';
import { getStain } from './stain.rule';

const MAX_SUGGESTION_COUNT = 5;

/** The context narrows the cause more than the texture does. */
const CLUE_WEIGHTS = { color: 1, texture: 2, context: 3 };

/** Entries below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;

/** Returns 0 if clues.color is set and the row does not list it. */
function scoreRow([, colors, textures, contexts]: ClueRow, clues: StainClues): number {
  const { color, texture, context } = clues;
  if (color !== null && !colors.includes(color)) {
    return 0;
  }
  const colorScore = color === null ? 0 : CLUE_WEIGHTS.color;
  const textureScore = texture !== null && textures.includes(texture) ? CLUE_WEIGHTS.texture : 0;
  const contextScore = context !== null && contexts.includes(context) ? CLUE_WEIGHTS.context : 0;
  return colorScore + textureScore + contextScore;
}

/** Returns the entries that match clues, best first, or [] if every clue is null. */
export function suggestStains(content: Content, clues: StainClues): StainEntry[] {
  const candidates = CLUE_ROWS.map(row => ({ stainId: row[0], score: scoreRow(row, clues) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  return candidates
    .filter(({ score }) => score >= candidates[0].score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ stainId }) => getStain(content, stainId));
}
