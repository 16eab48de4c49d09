import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { UnitSystem } from '@/stains/interfaces/guide.interface';
import type { Preferences } from '@/stains/interfaces/preferences.interface';
import { getProductId, listAgentsOfSameProducts } from './product-agents.rule';

export const DEFAULT_PREFERENCES: Preferences = { missingAgents: [], unitSystem: null };

/** ISO 3166-1 codes of the United States and its territories. */
const US_UNIT_COUNTRY_CODES = ['US', 'PR', 'GU', 'VI', 'AS', 'MP'];

export function getRegionUnitSystem(countryCode: string | null): UnitSystem {
  return countryCode !== null && US_UNIT_COUNTRY_CODES.includes(countryCode) ? 'us' : 'metric';
}

/** Adds or removes every agent of the product of agent. */
export function setAgentMissing(
  missingAgents: CleaningAgent[],
  agent: CleaningAgent,
  isMissing: boolean
): CleaningAgent[] {
  return isMissing
    ? listAgentsOfSameProducts([...missingAgents, agent])
    : missingAgents.filter(missingAgent => getProductId(missingAgent) !== getProductId(agent));
}
