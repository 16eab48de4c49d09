import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { isDetergent, listIngredients } from '../agent.rule';

type AgentUse = Pick<Step, 'kind' | 'cleaningAgent'>;

export function isDetergentWash({ kind, cleaningAgent }: AgentUse): boolean {
  return kind === 'wash' && cleaningAgent !== null && isDetergent(cleaningAgent);
}

/**
 * A skipped detergent is allowed in a wash. A product that may contain a skipped agent is not,
 * because the reason may be a label that forbids bleach.
 */
export function isStepExcluded(
  step: AgentUse,
  excludedAgents: CleaningAgent[],
  skippedAgents: CleaningAgent[]
): boolean {
  const agent = step.cleaningAgent;
  if (agent === null) {
    return false;
  }
  return (
    excludedAgents.includes(agent) ||
    (skippedAgents.includes(agent) && !isDetergentWash(step)) ||
    listIngredients(agent).some(ingredient => skippedAgents.includes(ingredient))
  );
}
