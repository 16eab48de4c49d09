import type { TFunction } from 'i18next';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';

/** Named hazards and damage share the reason no_safe_guide, so the entry refines its title. */
export function getStopTitle(t: TFunction, reason: StopReason, stain: StainEntry | null): string {
  if (reason === 'no_safe_guide' && stain?.stopCause && stain.stopKind !== 'professional') {
    return t(`stop.titles.${stain.stopKind}`);
  }
  return t(`stop.titles.${reason}`);
}
