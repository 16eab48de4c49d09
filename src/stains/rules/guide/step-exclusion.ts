import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { isDetergent, usesAnyAgent } from '../agent.rule';

type AgentUse = Pick<Step, 'kind' | 'cleaningAgent'>;

export function isDetergentWash({ kind, cleaningAgent }: AgentUse): boolean {
  return kind === 'wash' && cleaningAgent !== null && isDetergent(cleaningAgent);
}

/** excludedAgents apply to every step, skippedAgents to every step but a wash with a detergent. */
export function isStepExcluded(
  step: AgentUse,
  excludedAgents: CleaningAgent[],
  skippedAgents: CleaningAgent[]
): boolean {
  return (
    usesAnyAgent(step, excludedAgents) ||
    (usesAnyAgent(step, skippedAgents) && !isDetergentWash(step))
  );
}
