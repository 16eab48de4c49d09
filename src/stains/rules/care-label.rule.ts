import type {
  CareLabel,
  CareLabelResult,
  FibreCode,
} from '@/stains/interfaces/care-label.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { buildGuides } from './guide-builder.rule';
import { getStain } from './stain.rule';

type Explanation = Pick<CareLabelResult, 'reason' | 'decidingFibre'>;
type FabricChoice = Omit<CareLabelResult, 'dryCleanOnly'>;

const SPECIALIST_FIBRES: FibreCode[] = ['leather', 'suede', 'fur'];

/** Enzymes, alkalis and bleach harm these fibres. */
const PROTEIN_FIBRES: FibreCode[] = ['silk', 'cashmere', 'wool'];

/** Acids or solvents harm these fibres. Only silk, blend and unknown guides use neither. */
const SOLVENT_SENSITIVE_FIBRES: FibreCode[] = ['acetate', 'viscose', 'lyocell', 'acrylic'];

/**
 * Most sensitive first: the guides of each material are safe for all later fibres. Elastane is
 * absent: it follows the fibre that it is spun with, and applyElastaneLimit keeps acetone off it.
 */
const FIBRE_MATERIALS: { fibre: FibreCode; material: MaterialCode }[] = [
  { fibre: 'silk', material: 'silk' },
  { fibre: 'cashmere', material: 'wool' },
  { fibre: 'wool', material: 'wool' },
  { fibre: 'polyamide', material: 'nylon' },
  { fibre: 'polyester', material: 'polyester' },
  { fibre: 'linen', material: 'linen' },
  { fibre: 'cotton', material: 'cotton' },
];

/** Returns the first of candidates that is on the label. */
function findFibre(label: CareLabel, candidates: FibreCode[]): FibreCode | null {
  return candidates.find(fibre => label.fibres.includes(fibre)) ?? null;
}

function findLabelStop(label: CareLabel): Explanation | null {
  const specialistFibre = findFibre(label, SPECIALIST_FIBRES);
  if (specialistFibre !== null) {
    return { reason: 'specialist_material', decidingFibre: specialistFibre };
  }
  if (label.washInstruction === 'do_not_wash' || label.washInstruction === 'dry_clean_only') {
    return { reason: label.washInstruction, decidingFibre: null };
  }
  if (label.coverCode === 'S' || label.coverCode === 'X') {
    return { reason: 'cover_no_water', decidingFibre: null };
  }
  return null;
}

/** The material stays a cover to keep the cover steps; delicate drops the stronger agents. */
function chooseCoverFabric(label: CareLabel): FabricChoice {
  const material = 'upholstery_removable_cover';
  const decidingFibre = findFibre(label, [...PROTEIN_FIBRES, ...SOLVENT_SENSITIVE_FIBRES]);
  if (decidingFibre !== null) {
    return { material, delicate: true, reason: 'cover_sensitive_fibre', decidingFibre };
  }
  if (label.fibres.includes('other')) {
    return { material, delicate: true, reason: 'unknown_fibre', decidingFibre };
  }
  return { material, delicate: false, reason: 'cover_washable', decidingFibre };
}

function chooseGarmentMaterial(label: CareLabel): Omit<FabricChoice, 'delicate'> {
  const matches = FIBRE_MATERIALS.filter(({ fibre }) => label.fibres.includes(fibre));
  const fallbackMaterial = label.fibres.length > 1 ? 'blend' : 'unknown';
  const sensitiveFibre = findFibre(label, SOLVENT_SENSITIVE_FIBRES);
  const hasSilk = label.fibres.includes('silk');
  if (sensitiveFibre !== null && !hasSilk) {
    return { material: fallbackMaterial, reason: 'sensitive_fibre', decidingFibre: sensitiveFibre };
  }
  if (matches.length === 0 || (label.fibres.includes('other') && !hasSilk)) {
    return { material: fallbackMaterial, reason: 'unknown_fibre', decidingFibre: null };
  }
  const [{ fibre: decidingFibre, material }] = matches;
  const isMainFibre = label.fibres.every(fibre => fibre === decidingFibre || fibre === 'elastane');
  return { material, reason: isMainFibre ? 'main_fibre' : 'most_sensitive_fibre', decidingFibre };
}

function chooseFabric(label: CareLabel): FabricChoice {
  return label.coverCode === null
    ? { ...chooseGarmentMaterial(label), delicate: false }
    : chooseCoverFabric(label);
}

export function isLabelEmpty(label: CareLabel): boolean {
  return label.fibres.length === 0 && label.washInstruction === null && label.coverCode === null;
}

/** Returns the fabric answers for the most sensitive fibre on label, or null if label is empty. */
export function interpretCareLabel(label: CareLabel): CareLabelResult | null {
  if (isLabelEmpty(label)) {
    return null;
  }
  const fabric = chooseFabric(label);
  const labelStop = findLabelStop(label);
  if (labelStop !== null) {
    return { ...fabric, ...labelStop, dryCleanOnly: true };
  }
  // Wool and silk guides already wash by hand, and delicate would turn them into a stop.
  const hasHandWashGuide = fabric.material === 'wool' || fabric.material === 'silk';
  if (label.washInstruction === 'hand_wash' && !hasHandWashGuide) {
    return {
      material: fabric.material,
      delicate: true,
      dryCleanOnly: false,
      reason: 'hand_wash',
      decidingFibre: null,
    };
  }
  return { ...fabric, dryCleanOnly: false };
}

/**
 * Changes the material to 'blend' when label lists elastane and a guide for answers.stainId and
 * answers.material uses acetone, the only CleaningAgent that harms elastane.
 */
export function applyElastaneLimit(
  content: Content,
  answers: TriageAnswers,
  label: CareLabel
): TriageAnswers {
  if (!label.fibres.includes('elastane')) {
    return answers;
  }
  const usesAcetone = buildGuides(content, getStain(content, answers.stainId))
    .filter(guide => guide.materials.includes(answers.material))
    .some(guide => guide.steps.some(step => step.cleaningAgent === 'acetone'));
  return usesAcetone ? { ...answers, material: 'blend' } : answers;
}
