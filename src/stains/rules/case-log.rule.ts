import type { Case, CaseLogEntry, CaseLogType } from '@/stains/interfaces/case.interface';
import type { CleaningAgent, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { isFlammableSolvent } from './agent.rule';
import { addIgnitionWarning } from './fabric.rule';

const COMPLETION_TYPES: CaseLogType[] = ['step_completed', 'check_confirmed', 'test_passed'];

export function isCompletion(entry: CaseLogEntry): boolean {
  return COMPLETION_TYPES.includes(entry.type);
}

/** True when entry shows that its step was carried out, at least in part. */
export function isStepActivity(entry: CaseLogEntry): boolean {
  return isCompletion(entry) || entry.type === 'step_started' || entry.type === 'harm_reported';
}

/** True once a step has been started, answered or skipped, also before a restart. */
export function hasLoggedStep({ log }: Case): boolean {
  return log.some(entry => entry.stepId !== null);
}

/** True for a case that was saved from an entry. Triage must replace it before a guide starts. */
export function needsTriage({ log }: Case): boolean {
  return log.some(entry => entry.type === 'triage_deferred');
}

export function buildLogEntry(type: CaseLogType, step: Step | null, now: Date): CaseLogEntry {
  return {
    type,
    at: now.toISOString(),
    stepId: step?.id ?? null,
    stepKind: step?.kind ?? null,
    agent: step?.cleaningAgent ?? null,
  };
}

/** Returns the entries whose step ids refer to the stored guide: those after the last restart. */
export function listGuideEntries(log: CaseLogEntry[]): CaseLogEntry[] {
  return log.slice(log.map(entry => entry.type).lastIndexOf('guide_restarted') + 1);
}

/** Returns log without each 'step_reopened' entry and the completion that it reverts. */
export function listUnrevertedEntries(log: CaseLogEntry[]): CaseLogEntry[] {
  const entries: CaseLogEntry[] = [];
  for (const entry of log) {
    if (entry.type === 'step_reopened') {
      entries.splice(entries.map(isCompletion).lastIndexOf(true), 1);
    } else {
      entries.push(entry);
    }
  }
  return entries;
}

function listEntryAgents(entries: CaseLogEntry[]): CleaningAgent[] {
  return [...new Set(entries.flatMap(entry => entry.agent ?? []))];
}

/** A spot test adds no agent, because it is done on a hidden area. */
export function listAppliedAgents(entries: CaseLogEntry[]): CleaningAgent[] {
  return listEntryAgents(
    entries.filter(entry => isStepActivity(entry) && entry.stepKind !== 'spot_test')
  );
}

/** Returns the agents that this attempt put on the stain, without those of a reverted "Next". */
export function listUsedAgents({ log }: Case): CleaningAgent[] {
  return listAppliedAgents(listUnrevertedEntries(log));
}

export function listCompletedSteps({ guide, log }: Case): Step[] {
  const completions = listUnrevertedEntries(listGuideEntries(log)).filter(isCompletion);
  return (guide?.steps ?? []).filter(step => completions.some(entry => entry.stepId === step.id));
}

/** True also for a step that was completed and then reopened. */
export function wasStepStarted({ log }: Case, stepId: string): boolean {
  return listGuideEntries(log).some(entry => entry.stepId === stepId && isStepActivity(entry));
}

/** Returns the step whose timer was started, unless the user has answered or reopened a step since. */
export function findStartedStepId({ log }: Case): string | null {
  const lastEntry = log
    .filter(({ type }) => type !== 'product_skipped' && type !== 'skip_undone')
    .at(-1);
  return lastEntry?.type === 'step_started' ? lastEntry.stepId : null;
}

/** Returns the first failed spot test of this attempt, or null. */
export function findFailedTest({ log }: Case): CaseLogEntry | null {
  return log.find(entry => entry.type === 'test_failed') ?? null;
}

/** Includes the agents that failed in earlier attempts. */
export function listFailedAgents({ log, previousFailedAgents }: Case): CleaningAgent[] {
  const failures = log.filter(entry => entry.type === 'test_failed');
  return [...new Set([...previousFailedAgents, ...listEntryAgents(failures)])];
}

/** Includes the agents that were skipped in earlier attempts, unless that was undone. */
export function listSkippedAgents({ log, previousSkippedAgents }: Case): CleaningAgent[] {
  const skippedAgents = new Set(previousSkippedAgents);
  for (const { type, agent } of log) {
    if (type === 'product_skipped' && agent !== null) {
      skippedAgents.add(agent);
    } else if (type === 'skip_undone' && agent !== null) {
      skippedAgents.delete(agent);
    }
  }
  return [...skippedAgents];
}

/** True for "Skip this product" at an application, which the user may have partly done. */
export function isInterruption({ type, stepKind }: CaseLogEntry): boolean {
  return type === 'product_skipped' && stepKind === 'apply';
}

/** Returns the agents that entries interrupted, unless the skip was undone. */
export function listInterruptedAgents(stainCase: Case, entries: CaseLogEntry[]): CleaningAgent[] {
  const skips = entries.filter(isInterruption);
  return listSkippedAgents(stainCase).filter(agent => skips.some(entry => entry.agent === agent));
}

/** Returns the agents that entries may have left on the stain, also by a reopened or skipped step. */
export function listResidueAgents(stainCase: Case, entries: CaseLogEntry[]): CleaningAgent[] {
  return [...listAppliedAgents(entries), ...listInterruptedAgents(stainCase, entries)];
}

/** A drying step that uses heat also offers air-drying, and the log does not say which was done. */
export function mayBeTumbleDried(stainCase: Case): boolean {
  return listCompletedSteps(stainCase).some(step => step.kind === 'dry' && step.usesHeat);
}

/** Returns the stored warnings, and dryer_ignition once a solvent has touched the item. */
export function listCaseWarnings({ warnings, log, item }: Case): WarningCode[] {
  const hasUsedSolvent = log.some(
    entry =>
      isFlammableSolvent(entry.agent) && (isStepActivity(entry) || entry.type === 'test_failed')
  );
  return hasUsedSolvent ? addIgnitionWarning(warnings, item) : warnings;
}
