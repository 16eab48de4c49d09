import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { buildPreviewDraft, evaluatePreview } from './preview.rule';
import { isHazard } from './stain.rule';

/** A null field matches every entry. */
export interface LibraryFilter {
  cause: CauseCode | null;
  material: MaterialChoice | null;
}

export const NO_FILTER: LibraryFilter = { cause: null, material: null };

/** A stop entry applies to every fabric, so no material hides it. */
export function filterStains(content: Content, { cause, material }: LibraryFilter): StainEntry[] {
  const hasGuideByMethod = new Map<string, boolean>();

  /** Builds one guide for all entries that share a treatment and forbidden agents. */
  function hasGuide({ id, treatmentId, forbiddenAgents = [] }: TreatableStainEntry): boolean {
    const key = [treatmentId, ...forbiddenAgents].join();
    const isGuide =
      hasGuideByMethod.get(key) ??
      evaluatePreview(content, buildPreviewDraft(id, { material })).kind === 'guide';
    hasGuideByMethod.set(key, isGuide);
    return isGuide;
  }

  return content.stains.filter(
    stain =>
      (cause === null || stain.cause === cause) &&
      (material === null || stain.stopCause || hasGuide(stain))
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
