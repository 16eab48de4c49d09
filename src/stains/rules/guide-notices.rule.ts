import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { isMildestDetergent } from './agent.rule';
import { findFailedTest, listCaseWarnings, listGuideEntries } from './case-log.rule';
import { allowsRunningWater } from './fabric.rule';

const DRYING_WARNINGS: WarningCode[] = ['dryer_ignition', 'no_heat_drying'];

/** What a failed spot test changed in the guide. */
export type FailureChange = { failedAgent: CleaningAgent } & (
  | { kind: 'substitute'; substitute: CleaningAgent }
  | { kind: 'omitted' | 'waterOnly' }
);

/** True once a step of the stored guide has been started, answered or skipped. */
export function hasGuideBegun({ currentStepIndex, log }: Case): boolean {
  return currentStepIndex > 0 || listGuideEntries(log).some(entry => entry.stepId !== null);
}

/** Returns those of listCaseWarnings that the drying step repeats, dangers to people first. */
export function listStepWarnings(stainCase: Case, step: Step): WarningCode[] {
  const dryingStep = stainCase.guide?.steps.find(
    ({ section, kind }) => section === 'closing' && kind === 'dry'
  );
  const caseWarnings = step.id === dryingStep?.id ? listCaseWarnings(stainCase) : [];
  return DRYING_WARNINGS.filter(code => caseWarnings.includes(code));
}

/** True on the step that directly follows a failed spot test. */
export function isAfterFailedTest({ guide, currentStepIndex, log }: Case): boolean {
  const previousStepId = guide?.steps[currentStepIndex - 1]?.id;
  return listGuideEntries(log).some(
    entry => entry.type === 'test_failed' && entry.stepId === previousStepId
  );
}

/** Returns null unless a cleaning agent failed a spot test in this attempt. */
export function findFailureChange(stainCase: Case): FailureChange | null {
  const failedAgent = findFailedTest(stainCase)?.agent ?? null;
  if (failedAgent === null) {
    return null;
  }
  if (isMildestDetergent(failedAgent)) {
    return { failedAgent, kind: 'waterOnly' };
  }
  const substitute = stainCase.guide?.substitutions.find(
    ({ excludedAgent }) => excludedAgent === failedAgent
  )?.substitute;
  return substitute
    ? { failedAgent, kind: 'substitute', substitute }
    : { failedAgent, kind: 'omitted' };
}

/** Returns the agent of the latest log entry if that entry is a skip, and otherwise null. */
export function findJustSkippedAgent({ log }: Case): CleaningAgent | null {
  const lastEntry = log.at(-1);
  return lastEntry?.type === 'product_skipped' ? lastEntry.agent : null;
}

/** Returns how a product is removed before a restart. */
export function getRinseTechnique(stainCase: Case): 'rinse' | 'sponge' {
  return allowsRunningWater(stainCase) ? 'rinse' : 'sponge';
}
