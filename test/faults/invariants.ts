import type { Case } from '@/stains/interfaces/case.interface';
import { findStartedStepId } from '@/stains/rules/case-log.rule';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { findReminder } from '@/stains/rules/reminder.rule';
import { isTimerIdle } from '@/stains/rules/timer.rule';
import type { StoredData } from '../repository/stored-data';
import { getLinkedCaseId, type Command, type CommandResult, type OperationName } from './commands';
import type { FaultInjector } from './fault-injector';

/** These operations commit several writes, each valid alone, and can reject after the first. */
const NON_ATOMIC_OPERATIONS: OperationName[] = [
  'deleteAllData',
  'saveForLater',
  'refreshTimers',
  'rewindClockAndRefresh',
  'reconcileStorage',
  'restartApp',
];

function findCase(data: StoredData, caseId: string): Case | undefined {
  return data.cases.find(({ id }) => id === caseId);
}

function isRequested(command: Command, stainCase: Case, operations: OperationName[]): boolean {
  return command.caseId === stainCase.id && operations.includes(command.operation);
}

function isDeletionRequested(command: Command, stainCase: Case): boolean {
  return (
    command.operation === 'deleteAllData' ||
    (command.operation === 'deleteFinalCases' && isFinalState(stainCase.state)) ||
    isRequested(command, stainCase, ['deleteCase'])
  );
}

export function expectNoDataLoss(
  { command, before, after }: CommandResult,
  device: FaultInjector
): void {
  const retainedCases = before.cases.filter(stainCase => !isDeletionRequested(command, stainCase));
  for (const previous of retainedCases) {
    // A replaced case that is deleted passes its note and photo to the new case.
    const isReplaced = isRequested(command, previous, ['changeAnswers', 'answerAgain']);
    const replacement = isReplaced ? findCase(after, getLinkedCaseId(previous.id)) : undefined;
    const current = findCase(after, previous.id) ?? replacement;
    expect(current).toBeDefined();
    if (!isRequested(command, previous, ['saveNote'])) {
      expect(current?.note).toBe(previous.note);
    }
    if (!isRequested(command, previous, ['attachPhoto', 'removePhoto'])) {
      expect(current?.photoUri).toBe(previous.photoUri);
    }
  }
  const { fileNames } = device.services.fakes.photoStorage;
  expect(after.cases.filter(({ photoUri }) => photoUri && !fileNames.has(photoUri))).toEqual([]);
}

export function expectFinalCasesUnchanged({ command, before, after }: CommandResult): void {
  for (const current of after.cases) {
    const previous = findCase(before, current.id);
    if (previous && isFinalState(previous.state)) {
      const { note, photoUri, updatedAt, humanExposure, log, lastActiveAt } = current;
      expect(current).toEqual({
        ...previous,
        note,
        photoUri,
        updatedAt,
        ...(isRequested(command, previous, ['confirmExposure']) && { humanExposure }),
        ...(isRequested(command, previous, ['continueStoppedCase']) && { log, lastActiveAt }),
      });
    }
  }
}

export function expectAppendOnlyLogs({ before, after }: CommandResult): void {
  for (const { id, log } of after.cases) {
    const previousLog = findCase(before, id)?.log ?? [];
    expect(log.slice(0, previousLog.length)).toEqual(previousLog);
  }
}

export function expectNoChangeAfterRejection({
  command,
  before,
  after,
  rejected,
}: CommandResult): void {
  if (rejected && !NON_ATOMIC_OPERATIONS.includes(command.operation)) {
    expect(after).toEqual(before);
  }
}

/** A started timer belongs to a step of the stored guide, in a case that is not completed. */
export function expectTimersOnStoredSteps({ after }: CommandResult): void {
  for (const { caseId, stepId } of after.timers.filter(timer => !isTimerIdle(timer))) {
    const stainCase = findCase(after, caseId);
    expect(stainCase?.state).not.toBe('completed');
    // A started step that a refit removed keeps its timer while Undo can restore it.
    const stepIds = stainCase!.guide!.steps.map(step => step.id);
    expect([...stepIds, findStartedStepId(stainCase!)]).toContain(stepId);
  }
}

/** Restarts without a fault, then compares the photo files and reminders with the database. */
export async function expectNoOrphansAfterRestart(device: FaultInjector): Promise<void> {
  await device.restartApp();
  const { cases, timers } = await device.readData();
  const { photoStorage, notifications, clock } = device.services.fakes;

  expect(photoStorage.fileNames).toEqual(new Set(cases.flatMap(({ photoUri }) => photoUri ?? [])));

  const storedReminders = cases.flatMap(stainCase => {
    const timer = timers.find(({ caseId }) => caseId === stainCase.id) ?? null;
    const reminder = findReminder(stainCase, timer);
    return reminder ? { caseId: stainCase.id, fireAt: new Date(reminder.fireAt) } : [];
  });
  const scheduledReminders = notifications.getScheduledReminders();
  const listPendingReminders = (reminders: typeof storedReminders) =>
    reminders
      .filter(({ fireAt }) => fireAt > clock.getNow())
      .map(({ caseId, fireAt }) => `${caseId} ${fireAt.toISOString()}`)
      .sort();
  expect(listPendingReminders(scheduledReminders)).toEqual(listPendingReminders(storedReminders));
  // A due reminder may be displayed or late, so it remains while its case has a stored reminder.
  expect(storedReminders.map(({ caseId }) => caseId)).toEqual(
    expect.arrayContaining(scheduledReminders.map(({ caseId }) => caseId))
  );
}
