import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Content, ResultMessage } from '@/stains/interfaces/content.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import { isLiquidAgent } from './agent.rule';
import { findFailedTest, listCaseWarnings } from './case-log.rule';
import { isFurnishing, isRinsable } from './fabric.rule';
import { getRecordId } from './guide/step-ids';
import { applyGuideStart } from './guide-start.rule';
import { buildNewCase } from './new-case.rule';
import {
  buildNextAttemptDraft,
  buildNextHistory,
  needsWashConfirmation,
} from './next-attempt.rule';
import { findStain } from './stain.rule';

const MAX_UNCHANGED_ATTEMPTS = 2;
const UNWASHED_DOWN_STEP_ID = 'sponge_unwashed_down';

/** 'buy_product': another attempt helps only with one of agentsToBuy. */
export type NextAction = 'none' | 'next_attempt' | 'buy_product' | 'professional' | 'stop';

export interface OutcomeAdvice {
  next: NextAction;
  /** Replaces the general message for the outcome. */
  message: ResultMessage | null;
  /** Missing agents that the next attempt would use. */
  agentsToBuy: CleaningAgent[];
  /** How to remove what the rinse-only guide has left of bleach or an unknown product. */
  residueRemoval: 'wash' | 'professional' | null;
  needsProfessional: boolean;
  /** True when a mark can rise from the padding again as the item dries. */
  mayWickBack: boolean;
  warnings: WarningCode[];
}

/** Returns the guide that the pre-filled next attempt would get, or null if it would stop. */
function findNextGuide(
  content: Content,
  stainCase: Case,
  missingAgents: CleaningAgent[]
): Guide | null {
  const time = new Date(stainCase.updatedAt);
  const input = {
    id: stainCase.id,
    draft: buildNextAttemptDraft(stainCase, needsWashConfirmation(stainCase)),
    humanExposure: false,
    previousCaseId: stainCase.id,
    history: buildNextHistory(stainCase),
  };
  return applyGuideStart(content, buildNewCase(content, input, time), missingAgents, time).guide;
}

function listAgents(steps: Step[]): CleaningAgent[] {
  return [...new Set(steps.flatMap(step => step.cleaningAgent ?? []))];
}

function listStageAgents({ steps }: Guide): CleaningAgent[] {
  return listAgents(steps.filter(step => step.section === 'stage'));
}

/** Includes the agent of the closing wash when no stage has a liquid one, as for a smell in down. */
function listTreatingAgents(guide: Guide | null): CleaningAgent[] {
  if (guide === null) {
    return [];
  }
  const stageAgents = listStageAgents(guide);
  return stageAgents.some(isLiquidAgent) ? stageAgents : listAgents(guide.steps);
}

/** False when exclusions leave only water, or when down that needs a wash can only be wiped. */
function isEffectiveGuide(guide: Guide | null): boolean {
  if (guide === null || guide.steps.some(step => step.id === UNWASHED_DOWN_STEP_ID)) {
    return false;
  }
  // A method that needs no product has no substitutions.
  return listStageAgents(guide).length > 0 || guide.substitutions.length === 0;
}

function findResidueRemoval(stainCase: Case): OutcomeAdvice['residueRemoval'] {
  if (!needsWashConfirmation(stainCase) || stainCase.outcome === 'worse') {
    return null;
  }
  return isRinsable(stainCase.item) ? 'wash' : 'professional';
}

/** A stored guide can have steps whose records an update has removed. */
function findResultMessage(content: Content, { guide }: Case): ResultMessage | null {
  const messages = (guide?.steps ?? []).flatMap(
    step => content.steps[getRecordId(step.id)]?.resultMessage ?? []
  );
  return messages.at(0) ?? null;
}

function getNextAction(
  content: Content,
  stainCase: Case
): Pick<OutcomeAdvice, 'next' | 'agentsToBuy'> {
  const { outcome, missingAgents } = stainCase;
  if (outcome !== 'improved' && outcome !== 'unchanged') {
    return { next: outcome === 'worse' ? 'stop' : 'none', agentsToBuy: [] };
  }
  // Database version 1 did not name the agent of a failed test, so no attempt could exclude it.
  const hasUnnamedFailure = findFailedTest(stainCase)?.agent === null;
  const isEntryRemoved = findStain(content, stainCase.stainId) === null;
  if (hasUnnamedFailure || isEntryRemoved || findResidueRemoval(stainCase) === 'professional') {
    return { next: 'professional', agentsToBuy: [] };
  }
  const agentsToBuy = listTreatingAgents(findNextGuide(content, stainCase, [])).filter(agent =>
    missingAgents.includes(agent)
  );
  if (
    buildNextHistory(stainCase).unchangedCount < MAX_UNCHANGED_ATTEMPTS &&
    isEffectiveGuide(findNextGuide(content, stainCase, missingAgents))
  ) {
    return { next: 'next_attempt', agentsToBuy };
  }
  return { next: agentsToBuy.length > 0 ? 'buy_product' : 'professional', agentsToBuy };
}

/** Returns the one warning that outlasts a case: the risk of a fire in the dryer. */
export function listIgnitionWarnings(stainCase: Case): WarningCode[] {
  return listCaseWarnings(stainCase).filter(code => code === 'dryer_ignition');
}

export function getOutcomeAdvice(content: Content, stainCase: Case): OutcomeAdvice {
  const message = findResultMessage(content, stainCase);
  const warnings = listIgnitionWarnings(stainCase);
  if (message !== null) {
    return {
      next: 'none',
      message,
      agentsToBuy: [],
      residueRemoval: null,
      needsProfessional: false,
      mayWickBack: false,
      warnings,
    };
  }
  const { next, agentsToBuy } = getNextAction(content, stainCase);
  const residueRemoval = findResidueRemoval(stainCase);
  const needsProfessional =
    next === 'professional' || next === 'stop' || residueRemoval === 'professional';
  return {
    next,
    message,
    agentsToBuy,
    residueRemoval,
    needsProfessional,
    mayWickBack: isFurnishing(stainCase.item) && !needsProfessional,
    warnings,
  };
}

/** missingAgents is the current preference, which changes when the user gets a product. */
export function canStartNextAttempt(
  { next, agentsToBuy }: OutcomeAdvice,
  missingAgents: CleaningAgent[]
): boolean {
  return next === 'next_attempt' || agentsToBuy.some(agent => !missingAgents.includes(agent));
}
