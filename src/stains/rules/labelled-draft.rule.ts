import type {
  CareLabel,
  CareLabelResult,
  FibreCode,
} from '@/stains/interfaces/care-label.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { applyElastaneLimit, interpretCareLabel } from './care-label.rule';
import { getDraftAnswers } from './triage-draft.rule';

export interface LabelledDraft {
  /** The answers to show and submit. */
  draft: TriageDraft;
  /** Null when nothing is ticked on the label. */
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

/** A label names these for denim, whose own limits are stricter. */
const DENIM_FIBRE_MATERIALS: MaterialCode[] = ['cotton', 'linen', 'polyester'];

/** Fills what label leaves open from the fabric that the user picked. */
function completeLabel(label: CareLabel, material: MaterialCode): CareLabel {
  const isCover = material === 'upholstery_removable_cover';
  return {
    ...label,
    fibres: label.fibres.length > 0 ? label.fibres : FIBRES_BY_MATERIAL[material],
    // W selects the cover guide, whose first step checks that the label allows water.
    coverCode: label.coverCode ?? (isCover ? 'W' : null),
  };
}

/** Combines the user's own answers with label. The label never turns off a switch of draft. */
export function applyCareLabel(
  content: Content,
  draft: TriageDraft,
  label: CareLabel
): LabelledDraft {
  const result =
    interpretCareLabel(label) &&
    interpretCareLabel(completeLabel(label, draft.material ?? 'unknown'));
  if (result === null) {
    return { draft, labelResult: null };
  }

  const fibreMaterial =
    draft.material === 'denim' && DENIM_FIBRE_MATERIALS.includes(result.material)
      ? 'denim'
      : result.material;
  const { material } = applyElastaneLimit(
    content,
    getDraftAnswers({ ...draft, material: fibreMaterial }),
    label
  );
  const fabric = {
    material,
    delicate: draft.delicate || result.delicate,
    dryCleanOnly: draft.dryCleanOnly || result.dryCleanOnly,
  };
  const labelResult = { ...result, ...fabric };
  if (material !== fibreMaterial && !result.dryCleanOnly) {
    labelResult.reason = 'sensitive_fibre';
    labelResult.decidingFibre = 'elastane';
  }
  return { draft: { ...draft, ...fabric }, labelResult };
}
