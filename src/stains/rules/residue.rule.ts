import type { Case } from '@/stains/interfaces/case.interface';
import {
  TREATED_PRODUCTS,
  type CleaningAgent,
  type TreatedProduct,
} from '@/stains/interfaces/codes.interface';
import { isCompletion, listResidueAgents, listUnrevertedEntries } from './case-log.rule';
import { findCurrentStep } from './current-step.rule';
import { isLaundered } from './fabric.rule';
import { isReactiveResidue } from './treated-products.rule';

/** The "Already treated" chip of each agent. Null for an agent that leaves nothing to mix. */
const PRODUCT_BY_AGENT: Record<CleaningAgent, TreatedProduct | null> = {
  dish_soap: 'soap',
  laundry_detergent: 'soap',
  enzyme_detergent: 'soap',
  washing_powder: 'soap',
  wool_wash: 'soap',
  down_wash: 'soap',
  bar_soap: 'soap',
  // 'commercial_remover' may contain oxygen bleach, so it would exclude solvents after these.
  enzyme_cleaner: 'soap',
  carpet_cleaner: 'soap',
  glycerin: 'soap',
  prewash_remover: 'commercial_remover',
  // The chip 'bleach' means chlorine; oxygen bleach is sold as a stain remover.
  oxygen_bleach: 'commercial_remover',
  acetone: 'commercial_remover',
  vinegar: 'vinegar',
  citric_acid: 'vinegar',
  baking_soda: 'salt',
  peroxide: 'peroxide',
  alcohol: 'alcohol',
  absorbent: null,
  dry_baking_soda: null,
  ice: null,
};

function listAgentProducts(agents: CleaningAgent[]): TreatedProduct[] {
  return agents.flatMap(agent => PRODUCT_BY_AGENT[agent] ?? []);
}

/** Returns an index in log, or -1. Only the user can confirm a full wash after a reactive residue. */
function findLastWashIndex({ item, treatedWith, log }: Case): number {
  if (!isLaundered(item) || isReactiveResidue(treatedWith)) {
    return -1;
  }
  const lastWash = listUnrevertedEntries(log)
    .filter(entry => isCompletion(entry) && entry.stepKind === 'wash' && entry.agent !== null)
    .at(-1);
  return lastWash === undefined ? -1 : log.indexOf(lastWash);
}

/**
 * Returns the chips for what is on the stain since its last full wash. The agent of a current
 * application counts, because that step may be partly done. A soak counts only once its timer starts.
 */
export function listResidueProducts(stainCase: Case): TreatedProduct[] {
  const entries = listUnrevertedEntries(stainCase.log);
  const washIndex = findLastWashIndex(stainCase);
  const currentStep = findCurrentStep(stainCase);
  const agents = listResidueAgents(stainCase, stainCase.log.slice(washIndex + 1));
  if (
    currentStep?.kind === 'apply' &&
    currentStep.cleaningAgent !== null &&
    currentStep.maxTimerSeconds === null
  ) {
    agents.push(currentStep.cleaningAgent);
  }
  const earlierProducts: TreatedProduct[] = washIndex === -1 ? stainCase.treatedProducts : ['soap'];
  const products = [...earlierProducts, ...listAgentProducts(agents)];
  const isRinsed = entries.some(entry => isCompletion(entry) && entry.stepKind === 'rinse');
  return products.length === 0 && isRinsed
    ? ['water']
    : TREATED_PRODUCTS.filter(product => products.includes(product));
}

/** Returns the chips of all attempts, except those that stand for an agent of an earlier guide. */
export function listUserProducts(stainCase: Case): TreatedProduct[] {
  const guideProducts = listAgentProducts(stainCase.previousAgents);
  const ownProducts = stainCase.treatedProducts.filter(product => !guideProducts.includes(product));
  return [...new Set([...stainCase.previousProducts, ...ownProducts])];
}
