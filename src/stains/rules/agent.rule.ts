import {
  AGENT_RATINGS,
  type AgentRating,
  type AgentTableRow,
} from '@/stains/interfaces/agent.interface';
import {
  CLEANING_AGENTS,
  COLOR_CODES,
  ITEM_CODES,
  MATERIAL_CODES,
  type CleaningAgent,
} from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';
import {
  AGENT_PROFILES,
  COLOR_RATINGS,
  DELICATE_FABRIC_ROWS,
  ITEM_RATINGS,
  MATERIAL_RATINGS,
  REACTIVE_GROUPS,
} from './agents/agent-table';
import { listLimitingMaterials } from './fabric.rule';

export function isLiquidAgent(agent: CleaningAgent | null): boolean {
  return agent !== null && agent !== 'absorbent' && agent !== 'ice';
}

export function isFlammableSolvent(agent: CleaningAgent | null): boolean {
  return agent === 'alcohol' || agent === 'acetone';
}

export function isDetergent(agent: CleaningAgent): boolean {
  return AGENT_PROFILES[agent].family === 'detergent';
}

export function usesAnyAgent(
  { cleaningAgent }: Pick<Step, 'cleaningAgent'>,
  agents: CleaningAgent[]
): boolean {
  return cleaningAgent !== null && agents.includes(cleaningAgent);
}

/** True for an agent so mild that a fabric that fails its test gets only water. */
export function isMildestDetergent(agent: CleaningAgent): boolean {
  return isDetergent(agent) && AGENT_PROFILES[agent].rank === 1;
}

/** Most denim stretches, so it counts as containing elastane unless its fibres are known. */
function mayContainElastane({ material, fibres }: FabricAnswers): boolean {
  return fibres.includes('elastane') || (material === 'denim' && fibres.length === 0);
}

/** Returns the strictest cell of row for the item, the materials, the fibres and the color. */
export function getAgentRating(row: AgentTableRow, fabric: FabricAnswers): AgentRating {
  if (fabric.delicate && !DELICATE_FABRIC_ROWS.includes(row)) {
    return 'forbidden';
  }
  if (row === 'acetone' && mayContainElastane(fabric)) {
    return 'forbidden';
  }
  const ratings = [
    ITEM_RATINGS[row][ITEM_CODES.indexOf(fabric.item)],
    COLOR_RATINGS[row]?.[COLOR_CODES.indexOf(fabric.color ?? 'colored')] ?? 'allowed',
    ...listLimitingMaterials(fabric).map(
      material => MATERIAL_RATINGS[row][MATERIAL_CODES.indexOf(material)]
    ),
  ];
  return AGENT_RATINGS[Math.max(...ratings.map(rating => AGENT_RATINGS.indexOf(rating)))];
}

/** Returns agents and every product that may contain one of them. */
export function addContainingProducts(agents: CleaningAgent[]): CleaningAgent[] {
  return CLEANING_AGENTS.filter(
    agent =>
      agents.includes(agent) ||
      AGENT_PROFILES[agent].mayContain.some(ingredient => agents.includes(ingredient))
  );
}

/** Returns the agents that react with one of agents or with an ingredient of one. */
export function listReactiveAgents(agents: CleaningAgent[]): CleaningAgent[] {
  const ingredients = agents.flatMap(agent => [agent, ...AGENT_PROFILES[agent].mayContain]);
  const isPresent = (group: CleaningAgent[]) => group.some(agent => ingredients.includes(agent));
  return addContainingProducts(
    REACTIVE_GROUPS.flatMap(([first, second]) => [
      ...(isPresent(first) ? second : []),
      ...(isPresent(second) ? first : []),
    ])
  );
}

/** Returns failedAgent and every agent that is as likely to harm a fabric that failed its test. */
export function listAgentsExcludedByFailure(failedAgent: CleaningAgent): CleaningAgent[] {
  if (isMildestDetergent(failedAgent)) {
    return [...CLEANING_AGENTS];
  }
  const { family, rank } = AGENT_PROFILES[failedAgent];
  return addContainingProducts(
    CLEANING_AGENTS.filter(
      agent => AGENT_PROFILES[agent].family === family && AGENT_PROFILES[agent].rank >= rank
    )
  );
}
