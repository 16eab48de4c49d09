import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, CASE_ID } from '../support/case-builders';

/** A step with a 300-second timer. */
export const TIMER_TARGET = { caseId: CASE_ID, stepId: 'dish_soap' };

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
