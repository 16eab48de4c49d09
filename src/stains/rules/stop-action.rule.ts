import type { Case, CaseLogEntry } from '@/stains/interfaces/case.interface';
import type {
  CleaningAgent,
  StepKind,
  StopReason,
  TreatedProduct,
} from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { isDryPowder, isLiquidAgent } from './agent.rule';
import {
  isCompletion,
  isInterruption,
  isStepActivity,
  listUnrevertedEntries,
} from './case-log.rule';
import { allowsRunningWater, findFabricStopReason, isLaundered } from './fabric.rule';
import { hasNoWaterStop } from './guide/garment-stop';
import { hasSkinSafetyAction } from './stain.rule';
import { getStopTopic } from './stop-advice.rule';

/**
 * rinse_off uses running water, and sponge_off a damp cloth. immediate_action is the entry's own,
 * which is safe on any fabric. The two product actions remove what the user applied before the case.
 */
export type StopAction =
  | 'rinse_off'
  | 'sponge_off'
  | 'remove_powder'
  | 'blot_dry'
  | 'sponge_out_product'
  | 'blot_up_product'
  | 'immediate_action';

const WET_STEP_KINDS: Array<StepKind | null> = ['spot_test', 'apply', 'rinse', 'wash'];

const PRODUCT_SPILL_IDS = ['detergent_spill', 'remover_spill'];

const BLEACHING_PRODUCTS: TreatedProduct[] = ['bleach', 'peroxide', 'commercial_remover'];

/** Returns the step that was open at the stop. It may be partly done. */
function findInterruptedStep({ guide, currentStepIndex }: Case): Step | null {
  return guide?.steps[currentStepIndex] ?? null;
}

function isRinseCompletion(entry: CaseLogEntry): boolean {
  const isWaterRinse = entry.stepKind === 'rinse' && entry.agent === null;
  return isCompletion(entry) && (isWaterRinse || entry.stepKind === 'wash');
}

function findLastRinseIndex({ log }: Case): number {
  const lastRinse = listUnrevertedEntries(log).filter(isRinseCompletion).at(-1);
  return lastRinse === undefined ? -1 : log.indexOf(lastRinse);
}

function mayHaveTouchedFabric(entry: CaseLogEntry): boolean {
  return isStepActivity(entry) || entry.type === 'test_failed' || isInterruption(entry);
}

/** Includes the agents of reopened steps, of spot tests and of the interrupted step. */
function listUnrinsedAgents(stainCase: Case): Array<CleaningAgent | null> {
  const entries = stainCase.log.slice(findLastRinseIndex(stainCase) + 1);
  return [
    ...entries.filter(mayHaveTouchedFabric).map(entry => entry.agent),
    findInterruptedStep(stainCase)?.cleaningAgent ?? null,
  ];
}

/** Covers a wash whose rinse is a separate step, and a stain that is itself a product. */
function isProductRinsePending(stainCase: Case): boolean {
  const step = findInterruptedStep(stainCase);
  return (
    step?.kind === 'rinse' && (step.isFollowUp || PRODUCT_SPILL_IDS.includes(stainCase.stainId))
  );
}

/** True while a product from before the case is on the fabric and the label allows water. */
function needsEarlierProductRinse(stainCase: Case): boolean {
  const { guide, currentStepIndex, warnings } = stainCase;
  if (guide === null || !warnings.includes('rinse_first')) {
    return false;
  }
  const nextRinseOrCheck = guide.steps
    .slice(currentStepIndex)
    .find(step => step.kind === 'rinse' || hasNoWaterStop(step));
  const isLabelCheckPending = nextRinseOrCheck !== undefined && hasNoWaterStop(nextRinseOrCheck);
  return findLastRinseIndex(stainCase) === -1 && !isLabelCheckPending;
}

function mayBeWet(stainCase: Case): boolean {
  const stepKinds = [
    ...stainCase.log.filter(mayHaveTouchedFabric).map(entry => entry.stepKind),
    findInterruptedStep(stainCase)?.kind ?? null,
  ];
  return stepKinds.some(kind => WET_STEP_KINDS.includes(kind));
}

/** An item that is not laundered takes a day to dry. */
function mayBeWetFromPreviousAttempt({ item, previousAgents }: Case): boolean {
  return !isLaundered(item) && previousAgents.some(isLiquidAgent);
}

export function hasFailedWaterTest(stainCase: Case): boolean {
  return (
    stainCase.stopReason === 'spot_test_failed' &&
    findInterruptedStep(stainCase)?.cleaningAgent === null
  );
}

/**
 * True when no step has removed a bleaching product that was on the item before the case. False for
 * a stop entry other than mold, because its own advice takes precedence.
 */
export function hasBleachingProduct(stainCase: Case, stain: StainEntry): boolean {
  if (mayBeWet(stainCase) || (stain.stopCause && stain.stopReason !== 'mold')) {
    return false;
  }
  return (
    stain.id === 'remover_spill' ||
    stainCase.treatedProducts.some(product => BLEACHING_PRODUCTS.includes(product))
  );
}

function isWaterSafe(stainCase: Case, reason: StopReason): boolean {
  return reason !== 'dry_clean_only' && !hasFailedWaterTest(stainCase);
}

/** A delicate or wipe-only fabric can be sponged. One whose own dye has run needs a guide for it. */
function allowsSponging(stainCase: Case, stain: StainEntry, reason: StopReason): boolean {
  if (stainCase.stainId === 'self_bleeding' && stainCase.guide === null) {
    return false;
  }
  const isWipeOnly = getStopTopic(stain, reason, stainCase.givenAnswers) === 'wipe_only';
  const hasFabricStop = findFabricStopReason({ ...stainCase, delicate: false }) !== null;
  return isWipeOnly || (isWaterSafe(stainCase, reason) && !hasFabricStop);
}

/**
 * Returns the action that removes any product that may be on the item, by a method that suits it.
 * Returns null after an exposure, when the item can wait unless the stain itself is a danger.
 */
export function getStopAction(
  stainCase: Case,
  stain: StainEntry,
  reason: StopReason
): StopAction | null {
  if (reason === 'human_exposure') {
    return stain.stopCause ? 'immediate_action' : null;
  }
  const agents = listUnrinsedAgents(stainCase);
  const needsRinse =
    agents.some(isLiquidAgent) ||
    isProductRinsePending(stainCase) ||
    needsEarlierProductRinse(stainCase);
  if (needsRinse && isWaterSafe(stainCase, reason)) {
    return allowsRunningWater(stainCase) ? 'rinse_off' : 'sponge_off';
  }
  if (agents.some(isDryPowder)) {
    return 'remove_powder';
  }
  if (hasBleachingProduct(stainCase, stain) && !hasSkinSafetyAction(stain)) {
    return allowsSponging(stainCase, stain, reason) ? 'sponge_out_product' : 'blot_up_product';
  }
  return mayBeWet(stainCase) || mayBeWetFromPreviousAttempt(stainCase)
    ? 'blot_dry'
    : 'immediate_action';
}

/** A stop omits the drying step, which warns about the airbag of a wet car seat. */
export function mayBeWetSeat(stainCase: Case, action: StopAction | null): boolean {
  const isWet = mayBeWet(stainCase) || action === 'blot_dry' || action === 'sponge_out_product';
  return stainCase.item === 'upholstery' && isWet;
}
