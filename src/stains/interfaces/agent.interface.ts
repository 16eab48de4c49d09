import type { CleaningAgent } from './codes.interface';

/** Ordered by strictness, least strict first. */
export const AGENT_RATINGS = ['allowed', 'spot_test', 'forbidden'] as const;
export type AgentRating = (typeof AGENT_RATINGS)[number];

/** A row of the agent table. 'heat' is anything for which a step sets usesHeat. */
export type AgentTableRow = CleaningAgent | 'water' | 'heat';

export interface AgentProfile {
  family: 'detergent' | 'acid' | 'oxidizer' | 'solvent' | 'absorbent' | 'ice';
  /** A higher rank is harsher within the family. */
  rank: number;
  /** Agents that a product of this kind may contain. A ban on one of them bans the product. */
  mayContain: CleaningAgent[];
}
