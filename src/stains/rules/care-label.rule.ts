import type {
  CareLabel,
  CareLabelGuideReason,
  CareLabelResult,
  CareLabelStopReason,
} from '@/stains/interfaces/care-label.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import { findFabricStopReason, hasProteinFibre, listLimitingMaterials } from './fabric.rule';
import { getStain } from './stain.rule';
import { getStopTopic, type StopTopic } from './stop-advice.rule';
import { isReactiveResidue } from './treated-products.rule';

export function isLabelEmpty(label: CareLabel): boolean {
  return label.fibres.length === 0 && label.washInstruction === null && label.coverCode === null;
}

/** 'washable' includes removable covers. */
export function mayHaveCoverCode(item: ItemCode): boolean {
  return item === 'washable' || item === 'upholstery';
}

const STOP_REASON_BY_TOPIC: Partial<Record<StopTopic, CareLabelStopReason>> = {
  delicate: 'delicate',
  dry_clean_only: 'dry_clean_only',
  no_water: 'do_not_wash',
  solvent_only: 'cover_no_water',
  specialist_material: 'specialist_material',
  vacuum_only: 'cover_no_water',
  water_sensitive_fibre: 'water_sensitive',
  wipe_only: 'do_not_wash',
};

function findFabricStop(stainCase: Case): CareLabelStopReason | null {
  const stopReason = findFabricStopReason(stainCase);
  if (stopReason === null) {
    return null;
  }
  return STOP_REASON_BY_TOPIC[getStopTopic(null, stopReason, stainCase.givenAnswers)] ?? null;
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
