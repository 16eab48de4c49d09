import { addFavourite } from '@/stains/actions/add-favourite.action';
import { answerStep } from '@/stains/actions/answer-step.action';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { confirmAnswers } from '@/stains/actions/confirm-answers.action';
import { createCase } from '@/stains/actions/create-case.action';
import { deleteAllData } from '@/stains/actions/delete-all-data.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { removeFavourite } from '@/stains/actions/remove-favourite.action';
import { removePhoto } from '@/stains/actions/remove-photo.action';
import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { resetTimer } from '@/stains/actions/reset-timer.action';
import { restartGuide } from '@/stains/actions/restart-guide.action';
import { saveNote } from '@/stains/actions/save-note.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { StepAnswer } from '@/stains/interfaces/case.interface';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { START_TIME } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import type { StoredData } from '../repository/stored-data';
import { buildNewCaseInput, getAdvancingAnswer } from '../support/case-builders';
import type { Fault, FaultInjector } from './fault-injector';

/** The arguments that a page derives from the stored case. */
interface Target {
  caseId: string;
  guideId: string;
  stepId: string;
  fromStepIndex: number;
  answer: StepAnswer;
  lastActiveAt: string;
  previousFileName: string | null;
  finalCaseIds: string[];
}

export const OPERATIONS = {
  createCase: ({ services }, { caseId }) =>
    createCase(services, FAKE_CONTENT, buildNewCaseInput({ id: caseId })),
  pauseCase: ({ services }, { caseId }) => pauseCase(services, caseId),
  startGuide: ({ services }, { caseId }) => startGuide(services, FAKE_CONTENT, caseId),
  restartGuide: ({ services }, { caseId }) => restartGuide(services, buildUpdatedContent(), caseId),
  confirmAnswers: ({ services }, target) => confirmAnswers(services, target),
  completeStep: ({ services }, target) => answerStep(services, FAKE_CONTENT, target),
  failSpotTest: ({ services }, target) =>
    answerStep(services, FAKE_CONTENT, { ...target, answer: 'failed' }),
  reportStainGone: ({ services }, target) =>
    answerStep(services, FAKE_CONTENT, { ...target, answer: 'stain_gone' }),
  reopenPreviousStep: ({ services }, target) => reopenPreviousStep(services, target),
  stopCase: ({ services }, { caseId }) => stopCase(services, { caseId, reason: 'user_stop' }),
  recordOutcome: ({ services }, { caseId }) =>
    recordOutcome(services, { caseId, outcome: 'removed' }),
  startTimer: ({ services }, target) => startTimer(services, target),
  pauseTimer: ({ services }, target) => pauseTimer(services, target),
  resetTimer: ({ services }, target) => resetTimer(services, target),
  enableReminder: ({ services }, target) => setReminder(services, { ...target, enabled: true }),
  disableReminder: ({ services }, target) => setReminder(services, { ...target, enabled: false }),
  saveNote: ({ services }, { caseId }) => saveNote(services, { caseId, note: 'Edited 🧼' }),
  attachPhoto: ({ services }, target) => attachPhoto(services, { ...target, source: 'gallery' }),
  removePhoto: ({ services }, { caseId, previousFileName }) =>
    removePhoto(services, { caseId, fileName: previousFileName ?? 'removed.jpg' }),
  addFavourite: ({ services }) => addFavourite(services, { guideId: 'cooking_oil.standard' }),
  removeFavourite: ({ services }) => removeFavourite(services, 'coffee.standard'),
  deleteCase: ({ services }, { caseId }) => deleteCases(services, [caseId]),
  deleteFinalCases: ({ services }, { finalCaseIds }) => deleteCases(services, finalCaseIds),
  deleteAllData: ({ services }) => deleteAllData(services),
  refreshTimers: ({ services }) => refreshTimers(services),
  reconcileStorage: ({ services }) => reconcileStorage(services),
  advanceClock: async ({ services }) => services.fakes.clock.advanceSeconds(200),
  rewindClockAndRefresh({ services }) {
    services.fakes.clock.advanceSeconds(-3600);
    return refreshTimers(services);
  },
  restartApp: device => device.restartApp(),
} satisfies Record<string, (device: FaultInjector, target: Target) => Promise<unknown>>;

export type OperationName = keyof typeof OPERATIONS;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];

export interface Command {
  operation: OperationName;
  caseId: string;
  fault: Fault | null;
}

export interface CommandResult {
  command: Command;
  before: StoredData;
  after: StoredData;
  rejected: boolean;
  callCount: number;
}

export function buildTarget(data: StoredData, caseId: string): Target {
  const stainCase = data.cases.find(({ id }) => id === caseId);
  const step = stainCase && findCurrentStep(stainCase);
  return {
    caseId,
    guideId: stainCase?.guideId ?? 'coffee.standard',
    // Without a current step, the event is that of an outdated page.
    stepId: step?.id ?? 'dish_soap',
    fromStepIndex: stainCase?.currentStepIndex ?? 1,
    answer: step ? getAdvancingAnswer(step) : 'done',
    lastActiveAt: stainCase?.lastActiveAt ?? START_TIME,
    previousFileName: stainCase?.photoUri ?? null,
    finalCaseIds: data.cases.filter(({ state }) => isFinalState(state)).map(({ id }) => id),
  };
}

export async function runCommand(device: FaultInjector, command: Command): Promise<CommandResult> {
  const before = await device.readData();
  const target = buildTarget(before, command.caseId);
  const result = await device.runTask(
    () => OPERATIONS[command.operation](device, target),
    command.fault
  );
  return { command, before, after: await device.readData(), ...result };
}
