import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageAnswers, TriageResult } from '@/stains/interfaces/triage.interface';
import { applyStop } from './case-transition.rule';
import { getStain } from './stain.rule';
import { evaluateTriage } from './triage.rule';

export interface NewCaseInput {
  id: string;
  answers: TriageAnswers;
  humanExposure: boolean;
  previousCaseId: string | null;
}

/** Human exposure takes precedence over every other stop reason. */
export function findInitialStopReason(
  result: TriageResult,
  humanExposure: boolean
): StopReason | null {
  if (humanExposure) {
    return 'human_exposure';
  }
  return result.kind === 'stop' ? result.reason : null;
}

/** Returns a case in state 'triage', or in state 'stopped' when a stop rule matches. */
export function buildNewCase(content: Content, input: NewCaseInput, now: Date): Case {
  const stain = getStain(content, input.answers.stainId);
  const timestamp = now.toISOString();
  const stainCase: Case = {
    ...input.answers,
    id: input.id,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastActiveAt: timestamp,
    cause: stain.cause,
    stainTitles: stain.titles,
    previousCaseId: input.previousCaseId,
    state: 'triage',
    guideId: null,
    guide: null,
    usesAlternative: false,
    warnings: [],
    currentStepIndex: 0,
    completedStepIds: [],
    usedAgents: [],
    spotTest: 'none',
    stopReason: null,
    outcome: null,
    note: '',
    photoUri: null,
  };
  const result = evaluateTriage(content, input.answers);
  const stopReason = findInitialStopReason(result, input.humanExposure);
  if (stopReason !== null) {
    return applyStop(stainCase, stopReason, now);
  }
  return { ...stainCase, warnings: result.kind === 'guide' ? result.warnings : [] };
}
