import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { FirstAid, StainEntry } from '@/stains/interfaces/stain.interface';

export function findStain(content: Content, stainId: string): StainEntry | null {
  return content.stains.find(stain => stain.id === stainId) ?? null;
}

/** Throws if content has no entry with stainId. */
export function getStain(content: Content, stainId: string): StainEntry {
  const stain = findStain(content, stainId);
  if (stain === null) {
    throw new Error(`Stain entry not found: stainId=${stainId}`);
  }
  return stain;
}

export function getGeneralStainId(cause: CauseCode): string {
  return `general_${cause}`;
}

export function isGeneralStain(stain: StainEntry): boolean {
  return stain.id === getGeneralStainId(stain.cause);
}

export function getFirstAid(content: Content, stain: StainEntry): FirstAid {
  const immediateAction = content.immediateActions[stain.immediateActionId];
  if (stain.stopCause) {
    return {
      immediateAction,
      avoid: stain.avoidIds.map(id => content.avoidances[id]),
      expectedOutcome: stain.expectedOutcome,
      noGuideAdvice: null,
    };
  }
  const treatment = content.treatments[stain.treatmentId];
  const avoidIds = new Set([...stain.avoidIds, ...treatment.avoidIds]);
  return {
    immediateAction,
    avoid: Array.from(avoidIds, id => content.avoidances[id]),
    expectedOutcome: stain.expectedOutcome ?? treatment.expectedOutcome,
    noGuideAdvice: treatment.noGuideAdvice ?? null,
  };
}

export function isHazard(stain: StainEntry): boolean {
  return stain.stopCause && stain.stopKind === 'hazard';
}
