import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type {
  HazardSign,
  StainObservations,
} from '@/stains/interfaces/stain-observations.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { SubmissionOverrides, TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from './fabric.rule';
import { OBSERVATION_ROWS, type ObservationRow } from './stain-observations/observation-rows';
import { getGeneralStainId, getStain } from './stain.rule';

const MAX_SUGGESTION_COUNT = 5;

/** The context narrows the cause more than the texture does. */
const OBSERVATION_WEIGHTS = { color: 1, texture: 2, context: 3 };

/** Entries below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;

/** Returns 0 if observations.color is set and the row does not list it. */
function scoreRow(
  [, colors, textures, contexts]: ObservationRow,
  observations: StainObservations
): number {
  const { color, texture, context } = observations;
  if (color !== null && !colors.includes(color)) {
    return 0;
  }
  const colorScore = color === null ? 0 : OBSERVATION_WEIGHTS.color;
  const textureScore =
    texture !== null && textures.includes(texture) ? OBSERVATION_WEIGHTS.texture : 0;
  const contextScore =
    context !== null && contexts.includes(context) ? OBSERVATION_WEIGHTS.context : 0;
  return colorScore + textureScore + contextScore;
}

function isLaundryOnly([, , , contexts]: ObservationRow): boolean {
  return contexts.every(context => context === 'collar_underarm' || context === 'after_wash');
}

/** Returns the entries that match observations, best first, or [] if every observation is null. */
export function suggestStains(
  content: Content,
  observations: StainObservations,
  item: ItemCode = 'washable'
): StainEntry[] {
  const rows = OBSERVATION_ROWS.filter(row => isLaundered(item) || !isLaundryOnly(row));
  const candidates = rows
    .map(row => ({
      stainId: row[0],
      score: scoreRow(row, observations),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  return candidates
    .filter(({ score }) => score >= candidates[0].score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ stainId }) => getStain(content, stainId));
}

/** Any hazard sign makes the mark an unknown chemical, and a skin reaction is an exposure. */
export function getHazardOverrides(sign: HazardSign): SubmissionOverrides {
  return { stainId: getGeneralStainId('unknown_chemical'), humanExposure: sign === 'skin' };
}

/** Returns the condition answers that observations imply. Keeps the products that draft lists. */
export function getObservedCondition(
  draft: TriageDraft,
  { context }: StainObservations
): Partial<TriageDraft> {
  if (context !== 'after_storage' && context !== 'after_wash') {
    return {};
  }
  if (context === 'after_storage' || draft.treated) {
    return { fresh: false };
  }
  return { fresh: false, treated: true, treatedProducts: ['soap'] };
}
