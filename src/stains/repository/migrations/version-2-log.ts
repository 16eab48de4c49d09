import type { CaseLogEntry, CaseLogType } from '@/stains/interfaces/case.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Version1Case } from './version-1-case';

type UndatedEntry = Omit<CaseLogEntry, 'at'>;

/** Version 1 deleted the guide in which a test failed, and with it the name of the agent. */
const UNNAMED_FAILURE: UndatedEntry = {
  type: 'test_failed',
  stepId: null,
  stepKind: 'spot_test',
  agent: null,
};

function buildStepEntry(type: CaseLogType, step: Step): UndatedEntry {
  return { type, stepId: step.id, stepKind: step.kind, agent: step.cleaningAgent };
}

function getCompletionType(oldCase: Version1Case, steps: Step[], step: Step): CaseLogType {
  if (step.kind === 'spot_test') {
    return 'test_passed';
  }
  // Only the answer that the stain is gone skipped steps.
  const nextIndex = steps.indexOf(step) + 1;
  const isNextSkipped =
    nextIndex < oldCase.currentStepIndex && !oldCase.completedStepIds.includes(steps[nextIndex].id);
  return isNextSkipped ? 'check_confirmed' : 'step_completed';
}

function buildCurrentStepEntries(
  { spotTest, stopReason, usedAgents }: Version1Case,
  step: Step,
  isTimerStarted: boolean
): UndatedEntry[] {
  if (step.kind === 'spot_test' && spotTest === 'failed' && stopReason === 'spot_test_failed') {
    return [buildStepEntry('test_failed', step)];
  }
  const isApplied =
    step.kind !== 'spot_test' && usedAgents.some(agent => agent === step.cleaningAgent);
  return isTimerStarted || isApplied ? [buildStepEntry('step_started', step)] : [];
}

/** Version 1 stored no time for a step, so each entry has the time of the last activity. */
export function buildLog(
  oldCase: Version1Case,
  steps: Step[],
  isTimerStarted: boolean
): CaseLogEntry[] {
  const currentStep = steps.at(oldCase.currentStepIndex);
  const stepEntries = [
    ...steps
      .filter(step => oldCase.completedStepIds.includes(step.id))
      .map(step => buildStepEntry(getCompletionType(oldCase, steps, step), step)),
    ...(currentStep ? buildCurrentStepEntries(oldCase, currentStep, isTimerStarted) : []),
  ];
  const applications = stepEntries.filter(entry => entry.stepKind !== 'spot_test');
  const otherAgentEntries = oldCase.usedAgents
    .filter(agent => !applications.some(entry => entry.agent === agent))
    .map<UndatedEntry>(agent => ({ type: 'step_started', stepId: null, stepKind: 'apply', agent }));
  return [
    ...otherAgentEntries,
    ...(oldCase.usesAlternative ? [UNNAMED_FAILURE] : []),
    ...stepEntries,
  ].map(entry => ({ ...entry, at: oldCase.lastActiveAt }));
}
