import type { Guide } from '@/stains/interfaces/guide.interface';
import type { Composition } from './fabric.rule';

/** True for the guide that is selected after bleach or an unknown product. */
function isRinseOnlyGuide(guide: Guide): boolean {
  return guide.conditions.treated?.includes('bleach') ?? false;
}

export function hasUnknownFibres({ material, fibres }: Composition): boolean {
  return (material === 'blend' || material === 'unknown') && fibres.length === 0;
}

/** True when knowing the fibres could select a stronger guide. */
export function isLimitedByUnknownFibres(guide: Guide, composition: Composition): boolean {
  return hasUnknownFibres(composition) && !isRinseOnlyGuide(guide);
}
