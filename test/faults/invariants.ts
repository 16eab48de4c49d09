import type { Case } from '@/stains/interfaces/case.interface';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { isCountingDown } from '@/stains/rules/timer.rule';
import type { StoredData } from '../repository/stored-data';
import type { Command, CommandResult, OperationName } from './commands';
import type { FaultInjector } from './fault-injector';

/** These operations can reject after a write has been committed. */
const NON_ATOMIC_OPERATIONS: OperationName[] = ['deleteAllData', 'rewindClockAndRefresh'];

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
    const current = findCase(after, previous.id);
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

export function expectFinalCasesUnchanged({ before, after }: CommandResult): void {
  for (const current of after.cases) {
    const previous = findCase(before, current.id);
    if (previous && isFinalState(previous.state)) {
      const { note, photoUri, updatedAt } = current;
      expect(current).toEqual({ ...previous, note, photoUri, updatedAt });
    }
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

export function expectTimersOnCurrentSteps({ after }: CommandResult): void {
  for (const timer of after.timers) {
    const stainCase = findCase(after, timer.caseId);
    expect(stainCase && findCurrentStep(stainCase)?.id).toBe(timer.stepId);
  }
}

/** Restarts without a fault, then compares the photo files and reminders with the database. */
export async function expectNoOrphansAfterRestart(device: FaultInjector): Promise<void> {
  await device.restartApp();
  const { cases, timers } = await device.readData();
  const { photoStorage, notifications, clock } = device.services.fakes;

  expect(photoStorage.fileNames).toEqual(new Set(cases.flatMap(({ photoUri }) => photoUri ?? [])));

  const scheduledReminders = notifications
    .getScheduledReminders()
    .map(({ caseId, fireAt }) => `${caseId} ${fireAt.toISOString()}`);
  const expectedReminders = timers
    .filter(timer => timer.reminderEnabled && isCountingDown(timer, clock.getNow()))
    .map(({ caseId, endsAt }) => `${caseId} ${endsAt}`);
  expect(scheduledReminders.sort()).toEqual(expectedReminders.sort());
}
