import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { CleaningProductId } from '@/stains/interfaces/product.interface';

/** Wet and dry baking soda have different limits, so they are two agents of one product. */
export function getProductId(agent: CleaningAgent): CleaningProductId {
  return agent === 'dry_baking_soda' ? 'baking_soda' : agent;
}

/** Lists each product of agents once, in the order of agents. */
export function listProductIds(agents: CleaningAgent[]): CleaningProductId[] {
  return [...new Set(agents.map(getProductId))];
}

/** Returns agents together with every other agent of the same products, each once. */
export function listAgentsOfSameProducts(agents: CleaningAgent[]): CleaningAgent[] {
  return listProductIds(agents).flatMap(productId =>
    CLEANING_AGENTS.filter(agent => getProductId(agent) === productId)
  );
}
