import type { CauseCode, MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { isHazard } from './stain.rule';

/** A null field matches every entry. */
export interface LibraryFilter {
  cause: CauseCode | null;
  material: MaterialCode | null;
}

/** The shared rinse-only variants do not count, because they do not treat the stain. */
function hasGuideForMaterial(
  content: Content,
  stain: TreatableStainEntry,
  material: MaterialCode
): boolean {
  const { variants } = content.treatments[stain.treatmentId];
  return variants.some(variant => variant.materials.includes(material));
}

/** Keeps the order of stains. A stop entry applies to every fabric, so no material hides it. */
export function filterStains(
  content: Content,
  stains: StainEntry[],
  { cause, material }: LibraryFilter
): StainEntry[] {
  return stains.filter(
    stain =>
      (cause === null || stain.cause === cause) &&
      (material === null || stain.stopCause || hasGuideForMaterial(content, stain, material))
  );
}

/**
 * Narrows results to cause, but keeps the best match, every one of namedStains and every hazard:
 * in their place, the guide of a similarly named stain would rank first. For the same reason no
 * material hides a result.
 */
export function filterSearchResults(
  results: StainEntry[],
  namedStains: StainEntry[],
  cause: CauseCode | null
): StainEntry[] {
  const bestMatch = results.find(stain => !isHazard(stain));
  return results.filter(
    stain =>
      cause === null ||
      stain.cause === cause ||
      stain === bestMatch ||
      isHazard(stain) ||
      namedStains.includes(stain)
  );
}
