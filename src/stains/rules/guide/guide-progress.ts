import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { isFlammableSolvent, isLiquidAgent } from '../agent.rule';
import {
  findFailedTest,
  isCompletion,
  isInterruption,
  listGuideEntries,
  listInterruptedAgents,
  listResidueAgents,
  listSkippedAgents,
  listUnrevertedEntries,
  wasStepStarted,
} from '../case-log.rule';
import { listProductAgents } from '../treated-products.rule';
import type { GuideProgress } from './guide-context.interface';
import { isStepExcluded } from './step-exclusion';

/** Returns the consecutive follow-ups from startIndex onwards. */
function listFollowUps(steps: Step[], startIndex: number): Step[] {
  const laterSteps = steps.slice(startIndex);
  const endIndex = laterSteps.findIndex(step => !step.isFollowUp);
  return endIndex === -1 ? laterSteps : laterSteps.slice(0, endIndex);
}

/** An interrupted solvent counts as started, so that its own rinse and airing precede any wash. */
function countsAsStarted(stainCase: Case, step: Step): boolean {
  const isInterruptedSolvent =
    isFlammableSolvent(step.cleaningAgent) &&
    listGuideEntries(stainCase.log).some(
      entry => isInterruption(entry) && entry.stepId === step.id
    );
  return isInterruptedSolvent || wasStepStarted(stainCase, step.id);
}

/** Returns the pending follow-ups, then each started step of remainingSteps with its follow-ups. */
function listStepsInProgress(stainCase: Case, remainingSteps: Step[]): Step[] {
  const steps = listFollowUps(remainingSteps, 0);
  remainingSteps.forEach((step, index) => {
    // Going back from a closing step leaves nothing on the fabric, and reopens the stages.
    const isRevertedClosing = step.section === 'closing' && index > 0;
    if (!step.isFollowUp && !isRevertedClosing && countsAsStarted(stainCase, step)) {
      steps.push(step, ...listFollowUps(remainingSteps, index + 1));
    }
  });
  return steps;
}

/** Once the stain is gone, a started application is only rinsed out. A started test is answered. */
function isNeededAfterConfirmation({ section, isFollowUp, kind }: Step): boolean {
  return section === 'closing' || kind === 'spot_test' || (isFollowUp && kind !== 'check');
}

function findPendingRinse(stainCase: Case): GuideProgress['pendingRinse'] {
  const entries = listGuideEntries(stainCase.log);
  const lastRinseIndex = entries
    .map(entry => isCompletion(entry) && entry.stepKind === 'rinse')
    .lastIndexOf(true);
  const unrinsedEntries = entries.slice(lastRinseIndex + 1);
  if (listInterruptedAgents(stainCase, unrinsedEntries).some(isLiquidAgent)) {
    return 'skippedProductRinse';
  }
  return unrinsedEntries.some(entry => entry.type === 'test_failed' && isLiquidAgent(entry.agent))
    ? 'testPatchRinse'
    : null;
}

/** Derives from the log of stainCase which of steps a refit keeps, and what limits the new ones. */
export function getGuideProgress(
  stainCase: Case,
  steps: Step[],
  excludedAgents: CleaningAgent[]
): GuideProgress {
  const { log, currentStepIndex, previousProducts } = stainCase;
  const skippedAgents = listSkippedAgents(stainCase);
  const confirmation = listUnrevertedEntries(listGuideEntries(log)).find(
    entry => entry.type === 'check_confirmed'
  );
  const stepsInProgress = listStepsInProgress(stainCase, steps.slice(currentStepIndex))
    // A started spot test must be answered. Of an excluded application, only the follow-ups stay.
    .filter(step => step.requiresSpotTest || !isStepExcluded(step, excludedAgents, skippedAgents))
    .filter(step => confirmation === undefined || isNeededAfterConfirmation(step));
  const isRinseKept = stepsInProgress.some(step => step.kind === 'rinse');
  return {
    keptSteps: [...steps.slice(0, currentStepIndex), ...stepsInProgress],
    pendingRinse: isRinseKept ? null : findPendingRinse(stainCase),
    appliedAgents: [...listProductAgents(previousProducts), ...listResidueAgents(stainCase, log)],
    skippedAgents,
    failedAgent: findFailedTest(stainCase)?.agent ?? null,
    confirmedCheckId: confirmation?.stepId ?? null,
  };
}
