import type { AgentRating, AgentTableRow } from '@/stains/interfaces/agent.interface';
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

export function isDryPowder(agent: CleaningAgent | null): boolean {
  return agent === 'absorbent' || agent === 'dry_baking_soda';
}

export function isLiquidAgent(agent: CleaningAgent | null): boolean {
  return agent !== null && !isDryPowder(agent) && agent !== 'ice';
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
  if (ratings.includes('forbidden')) {
    return 'forbidden';
  }
  return ratings.includes('spot_test') ? 'spot_test' : 'allowed';
}

export function listIngredients(product: CleaningAgent): CleaningAgent[] {
  return AGENT_PROFILES[product].mayContain;
}

/** True when product is one of agents or may have one of them as an ingredient. */
function mayContainAny(product: CleaningAgent, agents: CleaningAgent[]): boolean {
  return agents.some(agent => agent === product || listIngredients(product).includes(agent));
}

/** Returns agents and every product that may contain one of them. */
export function addContainingProducts(agents: CleaningAgent[]): CleaningAgent[] {
  return CLEANING_AGENTS.filter(product => mayContainAny(product, agents));
}

/** True when the two agents, or ingredients that they may contain, react with each other. */
export function areAgentsReactive(first: CleaningAgent, second: CleaningAgent): boolean {
  return REACTIVE_GROUPS.some(
    ([left, right]) =>
      (mayContainAny(first, left) && mayContainAny(second, right)) ||
      (mayContainAny(first, right) && mayContainAny(second, left))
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
