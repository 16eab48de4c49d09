import type { CleaningAgent } from './codes.interface';
import type { UnitSystem } from './guide.interface';

export interface Preferences {
  /** Agents that the user does not have, in the order in which they were marked. */
  missingAgents: CleaningAgent[];
  /** Null follows the device's region. */
  unitSystem: UnitSystem | null;
}
