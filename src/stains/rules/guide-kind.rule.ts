import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';

/** True for the guide that is selected after bleach or an unknown product. */
export function isRinseOnlyGuide(guide: Guide): boolean {
  return guide.conditions.treated?.includes('bleach') ?? false;
}

/** True when knowing the fibres could select a stronger guide. */
export function isLimitedByUnknownFibres(guide: Guide, material: MaterialCode): boolean {
  return (material === 'blend' || material === 'unknown') && !isRinseOnlyGuide(guide);
}
