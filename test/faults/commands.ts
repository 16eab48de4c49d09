import { addFavourite } from '@/stains/actions/add-favourite.action';
import { answerStep } from '@/stains/actions/answer-step.action';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { confirmAnswers } from '@/stains/actions/confirm-answers.action';
import { continueStoppedCase } from '@/stains/actions/continue-stopped-case.action';
import { createCase } from '@/stains/actions/create-case.action';
import { deleteAllData } from '@/stains/actions/delete-all-data.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { extendTimer } from '@/stains/actions/extend-timer.action';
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
import { saveForLater } from '@/stains/actions/save-for-later.action';
import { saveNote } from '@/stains/actions/save-note.action';
import { setAwayReminder } from '@/stains/actions/set-away-reminder.action';
import { setProductMissing } from '@/stains/actions/set-product-missing.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { setSupplyChecked } from '@/stains/actions/set-supply-checked.action';
import { setUnitSystem } from '@/stains/actions/set-unit-system.action';
import { skipProduct } from '@/stains/actions/skip-product.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { undoSkip } from '@/stains/actions/undo-skip.action';
import type { StepAnswer } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { findReopenableStep } from '@/stains/rules/step-progress.rule';
import { getTimeAfter, START_TIME } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { buildFavourite, type StoredData } from '../repository/stored-data';
import { buildNewCaseInput, buildTriageDraft, getAdvancingAnswer } from '../support/case-builders';
import type { Fault, FaultInjector } from './fault-injector';

const AWAY_REMINDER_TIME = getTimeAfter(8 * 3600);

/** The arguments that a page derives from the stored case. */
interface Target {
  caseId: string;
  /** The id for a case that replaces or continues caseId. */
  linkedCaseId: string;
  stepId: string;
  previousStepId: string;
  agent: CleaningAgent;
  conditionId: string | undefined;
  answer: StepAnswer;
  lastActiveAt: string;
  previousFileName: string | null;
  finalCaseIds: string[];
}

function replaceCase({ services }: FaultInjector, { caseId, linkedCaseId }: Target) {
  const input = { ...buildNewCaseInput({ id: linkedCaseId }), replacedCaseId: caseId };
  return createCase(services, FAKE_CONTENT, input);
}

export const OPERATIONS = {
  createCase: ({ services }, { caseId }) =>
    createCase(services, FAKE_CONTENT, buildNewCaseInput({ id: caseId })),
  // These differ in their target: a case without a logged step is deleted, and any other is stopped.
  changeAnswers: replaceCase,
  answerAgain: replaceCase,
  saveForLater: ({ services }, { caseId }) =>
    saveForLater(services, FAKE_CONTENT, {
      caseId,
      draft: buildTriageDraft(),
      fireAt: AWAY_REMINDER_TIME,
    }),
  setAwayReminder: ({ services }, { caseId }) =>
    setAwayReminder(services, { caseId, fireAt: AWAY_REMINDER_TIME }),
  clearAwayReminder: ({ services }, { caseId }) =>
    setAwayReminder(services, { caseId, fireAt: null }),
  pauseCase: ({ services }, { caseId }) => pauseCase(services, caseId),
  startGuide: ({ services }, { caseId }) => startGuide(services, FAKE_CONTENT, caseId),
  restartGuide: ({ services }, { caseId }) => restartGuide(services, buildUpdatedContent(), caseId),
  confirmAnswers: ({ services }, target) => confirmAnswers(services, target),
  completeStep: ({ services }, target) => answerStep(services, FAKE_CONTENT, target),
  failSpotTest: ({ services }, target) =>
    answerStep(services, FAKE_CONTENT, { ...target, answer: 'failed' }),
  reportStainGone: ({ services }, target) =>
    answerStep(services, FAKE_CONTENT, { ...target, answer: 'yes' }),
  reopenPreviousStep: ({ services }, { caseId, previousStepId }) =>
    reopenPreviousStep(services, FAKE_CONTENT, { caseId, stepId: previousStepId }),
  skipProduct: ({ services }, target) => skipProduct(services, FAKE_CONTENT, target),
  undoSkip: ({ services }, { caseId }) =>
    undoSkip(services, FAKE_CONTENT, { caseId, agent: 'vinegar' }),
  markProductMissing: ({ services }, target) =>
    setProductMissing(services, FAKE_CONTENT, { ...target, isMissing: true }),
  restoreProduct: ({ services }, { caseId }) =>
    setProductMissing(services, FAKE_CONTENT, { caseId, agent: 'vinegar', isMissing: false }),
  checkSupply: ({ services }, { caseId }) =>
    setSupplyChecked(services, { caseId, supplyId: 'cloth', isChecked: true }),
  setUnitSystem: ({ services }) => setUnitSystem(services, 'us'),
  stopCase: ({ services }, { caseId }) => stopCase(services, { caseId, reason: 'user_stop' }),
  reportHarm: ({ services }, target) => stopCase(services, { ...target, reason: 'user_stop' }),
  confirmExposure: ({ services }, { caseId }) =>
    stopCase(services, { caseId, reason: 'human_exposure' }),
  continueStoppedCase: ({ services }, { caseId, linkedCaseId }) =>
    continueStoppedCase(services, { stoppedCaseId: caseId, caseId: linkedCaseId }),
  recordOutcome: ({ services }, { caseId }) =>
    recordOutcome(services, { caseId, outcome: 'removed' }),
  startTimer: ({ services }, target) => startTimer(services, target),
  pauseTimer: ({ services }, target) => pauseTimer(services, target),
  resetTimer: ({ services }, target) => resetTimer(services, target),
  extendTimer: ({ services }, target) =>
    extendTimer(services, { ...target, durationSeconds: 1500 }),
  enableReminder: ({ services }, target) => setReminder(services, { ...target, enabled: true }),
  disableReminder: ({ services }, target) => setReminder(services, { ...target, enabled: false }),
  saveNote: ({ services }, { caseId }) => saveNote(services, { caseId, note: 'Edited 🧼' }),
  attachPhoto: ({ services }, target) => attachPhoto(services, { ...target, source: 'gallery' }),
  removePhoto: ({ services }, { caseId, previousFileName }) =>
    removePhoto(services, { caseId, fileName: previousFileName ?? 'removed.jpg' }),
  addFavourite: ({ services }) =>
    addFavourite(services, { draft: buildTriageDraft({ material: 'wool' }) }),
  removeFavourite: ({ services }) => removeFavourite(services, buildFavourite().guideId),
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
export const CLOCK_OPERATIONS: OperationName[] = ['advanceClock', 'rewindClockAndRefresh'];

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

export function getLinkedCaseId(caseId: string): string {
  return `after-${caseId}`;
}

export function buildTarget(data: StoredData, caseId: string): Target {
  const stainCase = data.cases.find(({ id }) => id === caseId);
  const step = stainCase && findCurrentStep(stainCase);
  return {
    caseId,
    linkedCaseId: getLinkedCaseId(caseId),
    // Without a current step, the event is that of an outdated page.
    stepId: step?.id ?? 'dish_soap',
    previousStepId: (stainCase && findReopenableStep(stainCase))?.id ?? 'blot',
    agent: step?.cleaningAgent ?? 'vinegar',
    conditionId: step?.stopConditions[0]?.id,
    answer: step ? getAdvancingAnswer(step) : 'done',
    lastActiveAt: stainCase?.lastActiveAt ?? START_TIME,
    previousFileName: stainCase?.photoUri ?? null,
    finalCaseIds: data.cases.filter(({ state }) => isFinalState(state)).map(({ id }) => id),
  };
}

/** before is the stored data, which the caller has already read. */
export async function runCommand(
  device: FaultInjector,
  command: Command,
  before: StoredData,
  target = buildTarget(before, command.caseId)
): Promise<CommandResult> {
  const result = await device.runTask(
    () => OPERATIONS[command.operation](device, target),
    command.fault
  );
  return { command, before, after: await device.readData(), ...result };
}
