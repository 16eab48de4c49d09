import {
  TREATED_CODES,
  type CleaningAgent,
  type TreatedCode,
  type TreatedProduct,
} from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { hasSkinSafetyAction } from './stain.rule';

const TREATED_CODE_BY_PRODUCT: Record<TreatedProduct, TreatedCode> = {
  water: 'water',
  soap: 'soap',
  commercial_remover: 'commercial_remover',
  vinegar: 'commercial_remover',
  salt: 'commercial_remover',
  peroxide: 'commercial_remover',
  alcohol: 'commercial_remover',
  bleach: 'bleach',
  unknown: 'unknown',
};

/** Null when the chip does not tell which agent of the guides was used. */
const AGENT_BY_PRODUCT: Record<TreatedProduct, CleaningAgent | null> = {
  water: null,
  soap: null,
  commercial_remover: 'prewash_remover',
  vinegar: 'vinegar',
  salt: 'baking_soda',
  peroxide: 'peroxide',
  alcohol: 'alcohol',
  bleach: null,
  unknown: null,
};

const BLEACH_REACTANTS: TreatedProduct[] = [
  'commercial_remover',
  'vinegar',
  'peroxide',
  'alcohol',
  'unknown',
];

/** These stains hold ammonia, acid or peroxide. */
const BLEACH_REACTIVE_TREATMENT_IDS = ['urine', 'body_soil', 'hair_dye', 'remover_spill'];

/** Its own first action is stronger than the notice of a toxic mixture: it says to leave at once. */
const MIXED_CLEANERS_ID = 'mixed_cleaners';

/** Returns the code with the highest risk among products, or null if products is empty. */
export function getHighestRiskCode(products: TreatedProduct[]): TreatedCode | null {
  const codes = products.map(product => TREATED_CODE_BY_PRODUCT[product]);
  return TREATED_CODES.filter(code => codes.includes(code)).at(-1) ?? null;
}

/** True when the fabric may hold a product that reacts with any cleaning agent. */
export function isReactiveResidue(treatedWith: TreatedCode | null): boolean {
  return treatedWith === 'bleach' || treatedWith === 'unknown';
}

/** True when the earlier product must be rinsed out before anything else is done. */
export function needsRinseFirst(treatedWith: TreatedCode | null): boolean {
  return isReactiveResidue(treatedWith) || treatedWith === 'commercial_remover';
}

/**
 * Returns the action that replaces the first action of stain after an earlier product, or null. The
 * entry's own action can say to wait, which would let that product dry in.
 */
export function findResidueAction(
  stain: StainEntry,
  treatedWith: TreatedCode | null
): 'ventilate' | 'blot' | null {
  if (!needsRinseFirst(treatedWith) || hasSkinSafetyAction(stain)) {
    return null;
  }
  return isReactiveResidue(treatedWith) ? 'ventilate' : 'blot';
}

/** A chemical spill is never identified well enough to rule out a reaction. */
function reactsWithBleach(stain: StainEntry): boolean {
  return stain.stopCause
    ? stain.stopKind === 'hazard'
    : BLEACH_REACTIVE_TREATMENT_IDS.includes(stain.treatmentId);
}

/** True when products holds chlorine bleach, and stain or another product can release a gas from it. */
export function isToxicMixture(stain: StainEntry, products: TreatedProduct[]): boolean {
  return (
    stain.id !== MIXED_CLEANERS_ID &&
    products.includes('bleach') &&
    (reactsWithBleach(stain) || products.some(product => BLEACH_REACTANTS.includes(product)))
  );
}

export function listProductAgents(products: TreatedProduct[]): CleaningAgent[] {
  return products.map(product => AGENT_BY_PRODUCT[product]).filter(agent => agent !== null);
}

/** Returns the agents that the user or an earlier attempt has already put on the stain. */
export function listTriedAgents(answers: TriageAnswers): CleaningAgent[] {
  const { treatedWith, treatedProducts = [], previousAgents = [] } = answers;
  const products =
    treatedProducts.length === 0 && treatedWith !== null ? [treatedWith] : treatedProducts;
  return [...listProductAgents(products), ...previousAgents];
}
