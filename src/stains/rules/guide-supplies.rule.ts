import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Substitution, Supply } from '@/stains/interfaces/guide.interface';
import { isLiquidAgent, listAgentsExcludedByFailure } from './agent.rule';
import { listFailedAgents, listSkippedAgents } from './case-log.rule';
import { setAgentMissing } from './preferences.rule';
import { listProductIds } from './product-agents.rule';
import { applyMissingAgents } from './product-exclusion.rule';

export interface ChecklistItem extends Supply {
  /** The missing, skipped or failed agents that its first use replaces, best first. */
  replacedAgents: CleaningAgent[];
}

function listSubstitutions({ guide }: Case): Substitution[] {
  return guide?.substitutions ?? [];
}

function findSubstitute(stainCase: Case, agent: CleaningAgent): CleaningAgent | null {
  const substitutions = listSubstitutions(stainCase);
  return substitutions.find(({ excludedAgent }) => excludedAgent === agent)?.substitute ?? null;
}

/** Returns those of agents that a remaining step would use, unless a failed test rules them out. */
function listRestorableAgents(stainCase: Case, agents: CleaningAgent[]): CleaningAgent[] {
  const unsafeAgents = listFailedAgents(stainCase).flatMap(listAgentsExcludedByFailure);
  return listSubstitutions(stainCase)
    .map(({ excludedAgent }) => excludedAgent)
    .filter(agent => agents.includes(agent) && !unsafeAgents.includes(agent));
}

/** Returns the products that the guide would use if the user had them, best first. */
export function listMissingProducts(stainCase: Case): CleaningAgent[] {
  return listProductIds(listRestorableAgents(stainCase, stainCase.missingAgents));
}

/** Returns the products that the guide would use if they had not been skipped. */
export function listSkippedProducts(stainCase: Case): CleaningAgent[] {
  return listRestorableAgents(stainCase, listSkippedAgents(stainCase));
}

/** Returns the products that a remaining step uses, then the tools. */
export function listChecklistItems(stainCase: Case): ChecklistItem[] {
  const { supplies = [], steps = [] } = stainCase.guide ?? {};
  const remainingAgents = steps.slice(stainCase.currentStepIndex).map(step => step.cleaningAgent);
  const products = supplies.filter(
    ({ agent }) => agent !== null && remainingAgents.includes(agent)
  );
  const tools = supplies.filter(({ agent }) => agent === null);
  return [...products, ...tools].map(supply => {
    const replacedAgents = listSubstitutions(stainCase)
      .filter(
        ({ substitute, isReused }) =>
          !isReused && substitute !== null && substitute === supply.agent
      )
      .map(({ excludedAgent }) => excludedAgent);
    return { ...supply, replacedAgents };
  });
}

/** Returns the substitute for agent, then the substitute for that one, and so on. */
export function listSubstituteChain(
  content: Content,
  stainCase: Case,
  agent: CleaningAgent
): CleaningAgent[] {
  const missingAgents = setAgentMissing(stainCase.missingAgents, agent, true);
  const refittedCase = applyMissingAgents(content, stainCase, missingAgents);
  const substitute = findSubstitute(refittedCase, agent);
  return substitute === null
    ? []
    : [substitute, ...listSubstituteChain(content, refittedCase, substitute)];
}

/** Returns the best missing product when no stage is left that uses a liquid one, or null. */
export function findProductToBuy(stainCase: Case): CleaningAgent | null {
  const hasLiquidStage = stainCase.guide?.steps.some(
    step => step.section === 'stage' && !step.requiresSpotTest && isLiquidAgent(step.cleaningAgent)
  );
  const product = listMissingProducts(stainCase).find(
    agent => isLiquidAgent(agent) && findSubstitute(stainCase, agent) === null
  );
  return hasLiquidStage ? null : product ?? null;
}
