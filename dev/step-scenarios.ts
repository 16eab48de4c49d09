import type { Case } from '@/stains/interfaces/case.interface';
import type { WarningCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { buildLogEntry } from '@/stains/rules/case-log.rule';
import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { appendLogEntry } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { buildStep } from '@/stains/rules/guide/expand-steps';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import { buildNewCase, FIRST_ATTEMPT } from '@/stains/rules/new-case.rule';
import { startCountdown } from '@/stains/rules/timer.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';

export interface StepScenario {
  /** The record id, followed by ` running` when the timer runs. */
  name: string;
  stainCase: Case;
  timer: Timer | null;
}

function listPossibleWarnings({ sharedSteps }: Content, recordId: string): WarningCode[] {
  const firstRinseIds = [...sharedSteps.removerRinse, ...sharedSteps.rinseOnly.opening.flat()];
  return firstRinseIds.includes(recordId) ? ['rinse_first'] : ['dryer_ignition', 'no_heat_drying'];
}

function isFollowUpRecord({ steps, stepLists }: Content, recordId: string): boolean {
  return Object.values(steps)
    .flatMap(record => record.followUpListIds ?? [])
    .some(listId => stepLists[listId].includes(recordId));
}

/** Returns startedCase at the step recordId, with every notice that this step can have. */
function buildCaseAtRecord(content: Content, startedCase: Case, recordId: string, now: Date): Case {
  const { testPatchRinse, skippedProductRinse } = content.sharedSteps;
  const isFollowUp = isFollowUpRecord(content, recordId);
  const position = {
    section: isFollowUp ? 'stage' : 'closing',
    stageId: null,
    isFollowUp,
  } as const;
  const previousStep = buildStep(content, 'test_oxygen_bleach', position, []);
  const step = { ...buildStep(content, recordId, position, []), id: `${recordId}.2` };
  return {
    ...startedCase,
    guide: { ...startedCase.guide!, steps: [previousStep, step] },
    currentStepIndex: 1,
    warnings: listPossibleWarnings(content, recordId),
    log: [
      ...(testPatchRinse.includes(recordId)
        ? [buildLogEntry('test_failed', previousStep, now)]
        : []),
      ...(skippedProductRinse.includes(recordId)
        ? [buildLogEntry('product_skipped', previousStep, now)]
        : []),
    ],
  };
}

/** Starting a timer logs this entry, after which a spot test cannot be skipped. */
function logStepStart(stainCase: Case, now: Date): Case {
  return appendLogEntry(stainCase, buildLogEntry('step_started', findCurrentStep(stainCase), now));
}

/** Returns one scenario for each step record, and a second one for a record with a timer. */
export function listStepScenarios(content: Content, stainId: string, now: Date): StepScenario[] {
  const newCase = buildNewCase(
    content,
    {
      id: 'step-fit',
      draft: { ...EMPTY_DRAFT, stainId, material: 'polycotton', color: 'colored' },
      humanExposure: false,
      previousCaseId: null,
      history: FIRST_ATTEMPT,
    },
    now
  );
  const startedCase = applyGuideStart(content, newCase, [], now);
  return Object.keys(content.steps).flatMap(recordId => {
    const stainCase = buildCaseAtRecord(content, startedCase, recordId, now);
    const timer = findCurrentTimer(stainCase, null);
    const idleScenario = { name: recordId, stainCase, timer };
    return timer === null
      ? [idleScenario]
      : [
          idleScenario,
          {
            name: `${recordId} running`,
            stainCase: logStepStart(stainCase, now),
            timer: startCountdown(timer, now),
          },
        ];
  });
}
