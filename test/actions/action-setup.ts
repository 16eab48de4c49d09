import { answerStep } from '@/stains/actions/answer-step.action';
import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { createFakeServices, drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, CASE_ID } from '../support/case-builders';

/** A step with a 300-second timer. */
export const TIMER_TARGET = { caseId: CASE_ID, stepId: 'dish_soap' };

/** A soak of 600 seconds, at most 1800. */
export const SOAK_TARGET = { caseId: CASE_ID, stepId: 'vinegar' };

export async function createServicesWithCase(stainCase: Case): Promise<FakeServices> {
  const services = createFakeServices();
  await services.repositories.cases.insertCase(stainCase);
  return services;
}

/** The case is at TIMER_TARGET, whose timer has just started with a scheduled reminder. */
export async function createServicesWithReminder(): Promise<FakeServices> {
  const services = await createServicesWithCase(buildCaseAtStep(TIMER_TARGET.stepId));
  await setReminder(services, { ...TIMER_TARGET, enabled: true });
  await startTimer(services, TIMER_TARGET);
  return services;
}

export function findStoredCase(services: Services): Promise<Case | null> {
  return services.repositories.cases.findCase(CASE_ID);
}

export function findStoredTimer(services: Services): Promise<Timer | null> {
  return services.repositories.timers.findTimer(CASE_ID);
}

export async function getStoredCase(services: Services): Promise<Case> {
  const stainCase = await findStoredCase(services);
  if (stainCase === null) {
    throw new Error(`Case not found: caseId=${CASE_ID}`);
  }
  return stainCase;
}

/** Resolves to the timer that the current step shows. */
export async function findDisplayedTimer(services: Services): Promise<Timer | null> {
  return findCurrentTimer(await getStoredCase(services), await findStoredTimer(services));
}

/** Waits for the background reminder tasks first. */
export async function listReminders(services: FakeServices) {
  await drainDeviceQueues(services);
  return services.fakes.notifications.getScheduledReminders();
}

export function sendAnswer(services: Services, stepId: string, answer: StepAnswer): Promise<void> {
  return answerStep(services, FAKE_CONTENT, { caseId: CASE_ID, stepId, answer });
}

export function reopenStep(services: Services, stepId: string): Promise<void> {
  return reopenPreviousStep(services, FAKE_CONTENT, { caseId: CASE_ID, stepId });
}
