import type { LocalText } from '@/interfaces/locale.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent, StopReason } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { getFirstAid, isHazard } from './stain.rule';

/** 'immediate_action' stands for the entry's own immediate action. */
export type StopAction = 'help_person' | 'rinse_off' | 'blot_dry' | 'immediate_action';

type GuideProgress = Pick<
  Case,
  'guide' | 'currentStepIndex' | 'completedStepIds' | 'usedAgents' | 'warnings'
>;

function isLiquidAgent(agent: CleaningAgent | null): boolean {
  return agent !== null && agent !== 'absorbent' && agent !== 'ice';
}

function usesPlainWater({ kind, cleaningAgent }: Step): boolean {
  return cleaningAgent === null && ['spot_test', 'apply', 'rinse', 'wash'].includes(kind);
}

/** Returns the completed steps and the current one, which may be partly done. */
function getStartedSteps({ guide, currentStepIndex, completedStepIds }: GuideProgress): Step[] {
  const steps = guide?.steps ?? [];
  return steps.filter(
    (step, index) => index === currentStepIndex || completedStepIds.includes(step.id)
  );
}

/** True while a product from before the case is on the fabric and the guide allows rinsing it. */
function needsEarlierProductRinse(progress: GuideProgress): boolean {
  const { guide, currentStepIndex, completedStepIds, warnings } = progress;
  if (guide === null || !warnings.includes('rinse_first')) {
    return false;
  }
  const isRinsed = guide.steps.some(
    step => step.kind === 'rinse' && completedStepIds.includes(step.id)
  );
  const stopConditions = guide.steps.at(currentStepIndex)?.stopConditions ?? [];
  const isLabelCheckPending = stopConditions.some(({ reason }) => reason === 'dry_clean_only');
  return !isRinsed && !isLabelCheckPending;
}

/** Advises a rinse only when there is a product to rinse off and water is safe for the item. */
export function getStopAction(reason: StopReason, progress: GuideProgress | null): StopAction {
  if (reason === 'human_exposure') {
    return 'help_person';
  }
  if (progress === null || reason === 'dry_clean_only') {
    return 'immediate_action';
  }
  const startedSteps = getStartedSteps(progress);
  const failedWaterTest =
    reason === 'spot_test_failed' && startedSteps.at(-1)?.cleaningAgent === null;
  const agents = [...progress.usedAgents, ...startedSteps.map(step => step.cleaningAgent)];
  if (!failedWaterTest && (agents.some(isLiquidAgent) || needsEarlierProductRinse(progress))) {
    return 'rinse_off';
  }
  return startedSteps.some(usesPlainWater) ? 'blot_dry' : 'immediate_action';
}

/** A chemical stop shows the exposure notice first, without being asked. */
export function isChemicalStop(stain: StainEntry, reason: StopReason): boolean {
  return reason === 'human_exposure' || reason === 'unknown_chemical' || isHazard(stain);
}

/** Returns the content's own explanation, or null when the general text for reason applies. */
export function findStopExplanation(
  content: Content,
  stain: StainEntry,
  reason: StopReason
): LocalText | null {
  if (stain.stopCause) {
    return stain.advice;
  }
  return reason === 'no_safe_guide' ? getFirstAid(content, stain).noGuideAdvice : null;
}
