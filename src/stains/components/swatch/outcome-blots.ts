import type { Outcome } from '@/stains/interfaces/case.interface';

/** FabricSwatch props that illustrate each outcome. */
export const OUTCOME_BLOT_PROPS: Record<Outcome, { blotOpacity?: number; blotScale?: number }> = {
  removed: { blotOpacity: 0 },
  improved: { blotOpacity: 0.2 },
  unchanged: {},
  worse: { blotOpacity: 0.95, blotScale: 1.25 },
};
