import type { CleaningAgent } from './codes.interface';

export type AgentRating = 'allowed' | 'spot_test' | 'forbidden';

/** A row of the agent table. 'heat' is anything for which a step sets usesHeat. */
export type AgentTableRow = CleaningAgent | 'water' | 'heat';

export interface AgentProfile {
  family: 'detergent' | 'acid' | 'oxidizer' | 'solvent' | 'absorbent' | 'ice';
  /** A higher rank is harsher within the family. */
  rank: number;
  /** Agents that a product of this kind may contain. A ban on one of them bans the product. */
  mayContain: CleaningAgent[];
}
