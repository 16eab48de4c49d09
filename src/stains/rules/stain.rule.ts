import type { LocalText } from '@/interfaces/locale.interface';
import type { CauseCode, ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { FirstAid, ItemText, StainEntry } from '@/stains/interfaces/stain.interface';
import { isFurnishing } from './fabric.rule';

/** The entry whose guide is written for an unidentified stain. */
export const UNKNOWN_STAIN_ID = 'unknown_stain';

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

function getItemText({ en, ru, furnishing }: ItemText, item: ItemCode): LocalText {
  return furnishing !== undefined && isFurnishing(item) ? furnishing : { en, ru };
}

function listAvoidances(content: Content, avoidIds: string[], item: ItemCode): LocalText[] {
  return Array.from(new Set(avoidIds), id => content.avoidances[id])
    .filter(avoidance => !(avoidance.laundryOnly && isFurnishing(item)))
    .map(avoidance => getItemText(avoidance, item));
}

export function getImmediateAction(content: Content, stain: StainEntry, item: ItemCode): LocalText {
  return getItemText(content.immediateActions[stain.immediateActionId], item);
}

export function getFirstAid(content: Content, stain: StainEntry, item: ItemCode): FirstAid {
  const action = content.immediateActions[stain.immediateActionId];
  const { technique, furnishingTechnique = technique } = action;
  const entryTexts = {
    immediateAction: getImmediateAction(content, stain, item),
    technique: isFurnishing(item) ? furnishingTechnique : technique,
    advice: getItemText(stain.advice, item),
  };
  if (stain.stopCause) {
    return {
      ...entryTexts,
      avoid: listAvoidances(content, stain.avoidIds, item),
      expectedOutcome: getItemText(stain.expectedOutcome, item),
      noGuideAdvice: null,
    };
  }
  const { avoidIds, expectedOutcome, noGuideAdvice } = content.treatments[stain.treatmentId];
  return {
    ...entryTexts,
    avoid: listAvoidances(content, [...stain.avoidIds, ...avoidIds], item),
    expectedOutcome: getItemText(stain.expectedOutcome ?? expectedOutcome, item),
    noGuideAdvice: noGuideAdvice === undefined ? null : getItemText(noGuideAdvice, item),
  };
}

export function isHazard(stain: StainEntry): boolean {
  return stain.stopCause && stain.stopKind === 'hazard';
}

/** True when the first action of stain protects skin, so that no other action may replace it. */
export function hasSkinSafetyAction({ immediateActionId }: StainEntry): boolean {
  return immediateActionId === 'remove_concentrate' || immediateActionId === 'let_super_glue_set';
}
