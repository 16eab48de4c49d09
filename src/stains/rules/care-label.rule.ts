import type {
  CareLabel,
  CareLabelGuideReason,
  CareLabelResult,
  CareLabelStopReason,
} from '@/stains/interfaces/care-label.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import {
  findFabricStopReason,
  hasProteinFibre,
  listLimitingMaterials,
  SPECIALIST_FIBRES,
} from './fabric.rule';
import { getStain } from './stain.rule';
import { isReactiveResidue } from './treated-products.rule';
import { EMPTY_CARE_LABEL } from './triage-draft.rule';

export function isLabelEmpty(label: CareLabel): boolean {
  return label.fibres.length === 0 && label.washInstruction === null && label.coverCode === null;
}

/** 'washable' includes removable covers. */
export function mayHaveCoverCode(item: ItemCode): boolean {
  return item === 'washable' || item === 'upholstery';
}

function findFabricStop(stainCase: Case): CareLabelStopReason | null {
  const stopReason = findFabricStopReason(stainCase);
  if (stopReason === null || stopReason === 'delicate') {
    return stopReason;
  }
  if (stainCase.fibres.some(fibre => SPECIALIST_FIBRES.includes(fibre))) {
    return 'specialist_material';
  }
  if (stopReason !== 'dry_clean_only') {
    return 'water_sensitive';
  }
  const { coverCode, washInstruction } = stainCase.givenAnswers.careLabel ?? EMPTY_CARE_LABEL;
  if (coverCode === 'S' || coverCode === 'X') {
    return 'cover_no_water';
  }
  return washInstruction === 'do_not_wash' ? 'do_not_wash' : 'dry_clean_only';
}

function getGuideReason(stainCase: Case): CareLabelGuideReason {
  if (isReactiveResidue(stainCase.treatedWith)) {
    return 'rinse_only';
  }
  if (stainCase.delicate) {
    return 'delicate_fabric';
  }
  if (hasProteinFibre(stainCase)) {
    return 'sensitive_fibre';
  }
  const materials = listLimitingMaterials(stainCase);
  if (!materials.includes('blend') && !materials.includes('unknown')) {
    return 'known_fibres';
  }
  const { fibres } = stainCase;
  const hasUnknownFibre = fibres.includes('other') || fibres.every(fibre => fibre === 'elastane');
  return hasUnknownFibre ? 'unknown_fibre' : 'sensitive_fibre';
}

/** Explains stainCase, the unsaved result of buildNewCase, so that it cannot differ from submission. */
export function getCareLabelResult(content: Content, stainCase: Case): CareLabelResult {
  if (getStain(content, stainCase.stainId).stopCause) {
    return { kind: 'stop', reason: 'stop_stain' };
  }
  const fabricStop = findFabricStop(stainCase);
  if (fabricStop === null && stainCase.givenAnswers.stainId === null) {
    return { kind: 'open', reason: 'no_stain' };
  }
  return stainCase.state === 'stopped'
    ? { kind: 'stop', reason: fabricStop ?? 'no_method' }
    : { kind: 'guide', reason: getGuideReason(stainCase) };
}
