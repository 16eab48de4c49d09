import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent, StepKind, TreatedCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { collectUsedAgents } from './current-step.rule';
import { getClosingStepIndex } from './guide-steps.rule';
import { getHighestRiskCode } from './triage-draft.rule';
import { isReactiveResidue } from './triage.rule';

/** The "Already treated" answer for each agent. Null for an agent that leaves nothing to mix. */
const TREATED_CODE_BY_AGENT: Record<CleaningAgent, TreatedCode | null> = {
  dish_soap: 'soap',
  laundry_detergent: 'soap',
  enzyme_detergent: 'soap',
  wool_wash: 'soap',
  bar_soap: 'soap',
  // The code 'bleach' means chlorine; oxygen bleach is sold as a stain remover.
  oxygen_bleach: 'commercial_remover',
  vinegar: 'unknown',
  citric_acid: 'unknown',
  baking_soda: 'unknown',
  peroxide: 'unknown',
  alcohol: 'unknown',
  acetone: 'unknown',
  glycerin: 'unknown',
  absorbent: null,
  ice: null,
};

function hasCompletedStep(stainCase: Case, steps: Step[], kind: StepKind): boolean {
  return steps.some(step => step.kind === kind && stainCase.completedStepIds.includes(step.id));
}

/** Returns the highest-risk product on the stain since its last full wash, or null. */
export function getResidueCode(stainCase: Case): TreatedCode | null {
  const { treatedWith } = stainCase;
  // Only the user's confirmation of a full wash clears these codes; a completed step does not.
  if (isReactiveResidue(treatedWith)) {
    return treatedWith;
  }
  const steps = stainCase.guide?.steps ?? [];
  if (hasCompletedStep(stainCase, steps.slice(getClosingStepIndex(steps)), 'wash')) {
    return 'soap';
  }
  const codes: Array<TreatedCode | null> = [
    treatedWith,
    hasCompletedStep(stainCase, steps, 'rinse') ? 'water' : null,
    ...collectUsedAgents(stainCase).map(agent => TREATED_CODE_BY_AGENT[agent]),
  ];
  return getHighestRiskCode(codes.filter(code => code !== null));
}
