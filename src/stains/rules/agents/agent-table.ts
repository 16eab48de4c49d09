import type { AgentProfile, AgentRating, AgentTableRow } from '@/stains/interfaces/agent.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';

// docs/agents.md gives the reasons for these values.

const Y = 'allowed';
const T = 'spot_test';
const N = 'forbidden';

/** Columns are in the order of MATERIAL_CODES. */
// prettier-ignore
export const MATERIAL_RATINGS: Record<AgentTableRow, AgentRating[]> = {
  //                 cotton linen polyester nylon wool silk denim blend cover unknown
  water:             [Y,    Y,    Y,        Y,    Y,   T,   Y,    T,    T,    T],
  heat:              [Y,    Y,    Y,        Y,    N,   N,   Y,    N,    Y,    N],
  dish_soap:         [Y,    Y,    Y,        Y,    T,   T,   Y,    T,    T,    T],
  laundry_detergent: [Y,    Y,    Y,        Y,    N,   N,   Y,    N,    T,    N],
  enzyme_detergent:  [Y,    Y,    Y,        Y,    N,   N,   Y,    N,    T,    N],
  washing_powder:    [Y,    Y,    Y,        Y,    N,   N,   N,    N,    N,    N],
  wool_wash:         [Y,    Y,    Y,        Y,    Y,   T,   Y,    T,    T,    T],
  down_wash:         [Y,    Y,    Y,        Y,    T,   T,   Y,    T,    T,    T],
  bar_soap:          [T,    T,    T,        T,    N,   N,   N,    N,    N,    N],
  prewash_remover:   [T,    T,    T,        T,    N,   N,   T,    N,    N,    N],
  enzyme_cleaner:    [T,    T,    T,        T,    N,   N,   T,    N,    T,    N],
  carpet_cleaner:    [T,    T,    T,        T,    T,   N,   T,    T,    T,    T],
  vinegar:           [T,    T,    T,        T,    T,   N,   T,    N,    T,    N],
  citric_acid:       [T,    T,    T,        T,    N,   N,   N,    N,    N,    N],
  baking_soda:       [Y,    Y,    Y,        Y,    N,   N,   T,    N,    N,    N],
  oxygen_bleach:     [T,    T,    T,        T,    N,   N,   T,    N,    N,    N],
  peroxide:          [T,    T,    T,        N,    N,   N,   T,    N,    N,    N],
  alcohol:           [T,    T,    T,        T,    T,   N,   T,    N,    T,    N],
  acetone:           [T,    T,    T,        T,    N,   N,   T,    N,    N,    N],
  glycerin:          [Y,    Y,    Y,        Y,    T,   T,   Y,    T,    T,    T],
  absorbent:         [Y,    Y,    Y,        Y,    Y,   Y,   Y,    Y,    Y,    Y],
  dry_baking_soda:   [Y,    Y,    Y,        Y,    Y,   Y,   Y,    Y,    Y,    Y],
  ice:               [Y,    Y,    Y,        Y,    Y,   T,   Y,    T,    Y,    T],
};

/** Columns are in the order of ITEM_CODES. */
// prettier-ignore
export const ITEM_RATINGS: Record<AgentTableRow, AgentRating[]> = {
  //                 washable upholstery carpet mattress waterproof down flame shoes cap toy
  water:             [Y,      T,         Y,     Y,       Y,         Y,   Y,    Y,    Y,  Y],
  heat:              [Y,      N,         N,     N,       Y,         Y,   Y,    N,    N,  N],
  dish_soap:         [Y,      T,         T,     T,       T,         Y,   Y,    Y,    Y,  Y],
  laundry_detergent: [Y,      N,         N,     N,       Y,         N,   Y,    T,    Y,  Y],
  enzyme_detergent:  [Y,      N,         N,     N,       N,         N,   Y,    T,    T,  T],
  washing_powder:    [Y,      N,         N,     N,       N,         N,   N,    N,    N,  N],
  wool_wash:         [Y,      T,         T,     T,       Y,         Y,   Y,    Y,    Y,  Y],
  down_wash:         [N,      N,         N,     N,       N,         Y,   N,    N,    N,  N],
  bar_soap:          [Y,      N,         N,     N,       N,         N,   N,    T,    N,  N],
  prewash_remover:   [Y,      N,         N,     N,       N,         N,   N,    N,    N,  N],
  enzyme_cleaner:    [N,      T,         T,     T,       N,         N,   N,    T,    N,  N],
  carpet_cleaner:    [N,      T,         T,     T,       N,         N,   N,    N,    N,  N],
  vinegar:           [Y,      T,         T,     T,       N,         N,   N,    T,    T,  T],
  citric_acid:       [Y,      N,         T,     N,       N,         N,   N,    N,    N,  N],
  baking_soda:       [Y,      N,         N,     N,       N,         N,   N,    T,    T,  N],
  oxygen_bleach:     [Y,      N,         N,     N,       N,         N,   N,    N,    N,  N],
  peroxide:          [Y,      N,         T,     N,       N,         N,   N,    N,    N,  N],
  alcohol:           [Y,      T,         T,     N,       N,         N,   N,    T,    T,  N],
  acetone:           [Y,      N,         N,     N,       N,         N,   N,    N,    N,  N],
  glycerin:          [Y,      T,         T,     T,       N,         N,   N,    T,    T,  T],
  absorbent:         [Y,      Y,         Y,     Y,       N,         Y,   N,    Y,    Y,  Y],
  dry_baking_soda:   [Y,      Y,         Y,     Y,       N,         Y,   N,    Y,    Y,  Y],
  ice:               [Y,      Y,         Y,     Y,       Y,         Y,   Y,    Y,    Y,  Y],
};

/** Columns are in the order of COLOR_CODES. A row that is absent is allowed on every color. */
// prettier-ignore
export const COLOR_RATINGS: Partial<Record<AgentTableRow, AgentRating[]>> = {
  //                 white colored dark
  laundry_detergent: [Y,   Y,      T],
  enzyme_detergent:  [Y,   Y,      T],
  washing_powder:    [Y,   T,      N],
  baking_soda:       [Y,   Y,      T],
  citric_acid:       [Y,   T,      N],
  peroxide:          [Y,   T,      N],
};

export const DELICATE_FABRIC_ROWS: AgentTableRow[] = [
  'water',
  'dish_soap',
  'wool_wash',
  'ice',
  'absorbent',
  'dry_baking_soda',
];

export const AGENT_PROFILES: Record<CleaningAgent, AgentProfile> = {
  dish_soap: { family: 'detergent', rank: 1, mayContain: [] },
  wool_wash: { family: 'detergent', rank: 1, mayContain: [] },
  down_wash: { family: 'detergent', rank: 1, mayContain: [] },
  laundry_detergent: { family: 'detergent', rank: 2, mayContain: [] },
  enzyme_detergent: { family: 'detergent', rank: 2, mayContain: [] },
  enzyme_cleaner: { family: 'detergent', rank: 3, mayContain: [] },
  carpet_cleaner: { family: 'detergent', rank: 2, mayContain: [] },
  baking_soda: { family: 'detergent', rank: 3, mayContain: [] },
  bar_soap: { family: 'detergent', rank: 4, mayContain: [] },
  washing_powder: { family: 'detergent', rank: 4, mayContain: ['oxygen_bleach'] },
  prewash_remover: { family: 'detergent', rank: 4, mayContain: ['oxygen_bleach'] },
  vinegar: { family: 'acid', rank: 1, mayContain: [] },
  citric_acid: { family: 'acid', rank: 2, mayContain: [] },
  oxygen_bleach: { family: 'oxidizer', rank: 1, mayContain: [] },
  peroxide: { family: 'oxidizer', rank: 1, mayContain: [] },
  glycerin: { family: 'solvent', rank: 1, mayContain: [] },
  alcohol: { family: 'solvent', rank: 2, mayContain: [] },
  acetone: { family: 'solvent', rank: 3, mayContain: [] },
  absorbent: { family: 'absorbent', rank: 1, mayContain: [] },
  dry_baking_soda: { family: 'absorbent', rank: 1, mayContain: [] },
  ice: { family: 'ice', rank: 1, mayContain: [] },
};

/** Each agent of the first group reacts with each agent of the second. */
export const REACTIVE_GROUPS: [CleaningAgent[], CleaningAgent[]][] = [
  [
    ['oxygen_bleach', 'peroxide'],
    ['vinegar', 'citric_acid', 'alcohol', 'acetone'],
  ],
  [
    ['baking_soda', 'bar_soap', 'carpet_cleaner'],
    ['vinegar', 'citric_acid'],
  ],
];
