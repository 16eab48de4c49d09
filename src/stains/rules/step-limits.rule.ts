import type { AgentRating } from '@/stains/interfaces/agent.interface';
import type { ItemCode, Technique } from '@/stains/interfaces/codes.interface';
import type { Content, StepRecord } from '@/stains/interfaces/content.interface';
import type { FabricAnswers, TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getAgentRating, isLiquidAgent, usesAnyAgent } from './agent.rule';
import { getHandlingMaterial, hasProteinFibre, isLaundered } from './fabric.rule';
import { isReactiveResidue } from './treated-products.rule';

/** The items that are handled like ordinary clothes. Every other item has steps of its own. */
const DEFAULT_ITEMS: ItemCode[] = ['washable', 'flame_resistant'];

const SATURATING_TECHNIQUES: Technique[] = ['rinse', 'soak', 'hand_wash', 'machine_wash'];

/** True for a technique that puts water on the stain. */
function isWetTechnique(technique: Technique): boolean {
  return (
    SATURATING_TECHNIQUES.includes(technique) || technique === 'sponge' || technique === 'mist'
  );
}

/** True for a step that wets the fabric, with water or with a liquid agent. */
export function usesLiquid({
  technique,
  cleaningAgent,
}: Pick<StepRecord, 'technique' | 'cleaningAgent'>): boolean {
  return isWetTechnique(technique) || isLiquidAgent(cleaningAgent);
}

function matchesStepLimits(
  { items = DEFAULT_ITEMS, materials, colors }: StepRecord,
  answers: TriageAnswers
): boolean {
  return (
    items.includes(answers.item) &&
    (materials === undefined || materials.includes(getHandlingMaterial(answers))) &&
    (colors === undefined || colors.includes(answers.color ?? 'colored'))
  );
}

function isTechniqueAllowed({ technique }: StepRecord, answers: TriageAnswers): boolean {
  if (technique === 'machine_wash' && (answers.delicate || hasProteinFibre(answers))) {
    return false;
  }
  return isLaundered(answers.item) || !SATURATING_TECHNIQUES.includes(technique);
}

function isHeatAllowed({ usesHeat }: StepRecord, answers: TriageAnswers): boolean {
  return !usesHeat || (!answers.heatExposed && getAgentRating('heat', answers) !== 'forbidden');
}

/**
 * Returns the rating of the agent of step. A color limits a product that is put on one spot, so it
 * does not apply to a wash.
 */
export function getStepRating(
  { kind, cleaningAgent }: StepRecord,
  fabric: FabricAnswers
): AgentRating {
  if (cleaningAgent === null) {
    return 'allowed';
  }
  return getAgentRating(cleaningAgent, kind === 'wash' ? { ...fabric, color: 'white' } : fabric);
}

function isAgentAllowed(step: StepRecord, answers: TriageAnswers): boolean {
  const mixesAgents = step.cleaningAgent !== null && isReactiveResidue(answers.treatedWith);
  return !mixesAgents && getStepRating(step, answers) !== 'forbidden';
}

/** Applies the step's own limits, the heat and bleach rules and the agent table. */
export function isStepSuitable(step: StepRecord, answers: TriageAnswers): boolean {
  return (
    matchesStepLimits(step, answers) &&
    isTechniqueAllowed(step, answers) &&
    isHeatAllowed(step, answers) &&
    isAgentAllowed(step, answers)
  );
}

/** True when step is suitable and its agent is not in answers.excludedAgents. */
export function isStepAllowed(step: StepRecord, answers: TriageAnswers): boolean {
  return isStepSuitable(step, answers) && !usesAnyAgent(step, answers.excludedAgents);
}

/** Returns the first of stepIds that isStepAllowed accepts, or null. */
export function chooseStepId(
  content: Content,
  stepIds: string[],
  answers: TriageAnswers
): string | null {
  return stepIds.find(id => isStepAllowed(content.steps[id], answers)) ?? null;
}
