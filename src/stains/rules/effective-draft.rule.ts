import type {
  CareLabel,
  CareLabelResult,
  FibreCode,
} from '@/stains/interfaces/care-label.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { applyElastaneLimit, interpretCareLabel, isLabelEmpty } from './care-label.rule';
import { getDraftAnswers } from './triage-draft.rule';
import { findFabricStopReason } from './triage.rule';

export interface EffectiveDraft {
  /** The answers to show and submit. */
  draft: TriageDraft;
  /** Null when the label is empty. */
  labelResult: CareLabelResult | null;
}

const FIBRES_BY_MATERIAL: Record<MaterialCode, FibreCode[]> = {
  cotton: ['cotton'],
  linen: ['linen'],
  polyester: ['polyester'],
  nylon: ['polyamide'],
  wool: ['wool'],
  silk: ['silk'],
  denim: ['cotton'],
  blend: [],
  upholstery_removable_cover: [],
  unknown: [],
};

/** The denim guides are at least as strict as the guides of these materials. */
const DENIM_FIBRE_MATERIALS: MaterialCode[] = ['cotton', 'linen', 'polyester'];

/** Adds what the picked material says: a cover, wool or silk, or any fibre if none is ticked. */
function addImpliedLabelValues(label: CareLabel, material: MaterialCode): CareLabel {
  const isCover = material === 'upholstery_removable_cover';
  // The ticked fibres may be only those of a lining.
  const keepsPickedFibre = label.fibres.length === 0 || material === 'wool' || material === 'silk';
  return {
    ...label,
    fibres: keepsPickedFibre
      ? [...new Set([...label.fibres, ...FIBRES_BY_MATERIAL[material]])]
      : label.fibres,
    // W selects the cover guide, whose first step checks that the label allows water.
    coverCode: label.coverCode ?? (isCover ? 'W' : null),
  };
}

function fallBackToBlend(result: CareLabelResult, decidingFibre: FibreCode): CareLabelResult {
  // A stop keeps its own reason.
  return result.dryCleanOnly
    ? { ...result, material: 'blend' }
    : { ...result, material: 'blend', reason: 'sensitive_fibre', decidingFibre };
}

/** A label lists the fibres of denim, but not the limits that come from its dye and rivets. */
function applyDenimLimit(result: CareLabelResult): CareLabelResult {
  // Nylon and denim each allow an agent that the other forbids.
  if (result.material === 'nylon') {
    return fallBackToBlend(result, 'polyamide');
  }
  return DENIM_FIBRE_MATERIALS.includes(result.material)
    ? { ...result, material: 'denim' }
    : result;
}

/** Combines draft with label. The label never clears a switch or a stop of draft. */
export function applyCareLabel(
  content: Content,
  draft: TriageDraft,
  label: CareLabel
): EffectiveDraft {
  let result = isLabelEmpty(label)
    ? null
    : interpretCareLabel(addImpliedLabelValues(label, draft.material ?? 'unknown'));
  if (result === null) {
    return { draft, labelResult: null };
  }

  if (draft.material === 'denim') {
    result = applyDenimLimit(result);
  }
  const answers = getDraftAnswers({ ...draft, material: result.material });
  if (applyElastaneLimit(content, answers, label).material !== answers.material) {
    result = fallBackToBlend(result, 'elastane');
  }

  const enteredAnswers = getDraftAnswers(draft);
  const isDelicateStop = findFabricStopReason(enteredAnswers) === 'delicate';
  const fabric = {
    material: isDelicateStop ? enteredAnswers.material : result.material,
    delicate: draft.delicate || result.delicate,
    dryCleanOnly: draft.dryCleanOnly || result.dryCleanOnly,
  };
  return { draft: { ...draft, ...fabric }, labelResult: { ...result, ...fabric } };
}
