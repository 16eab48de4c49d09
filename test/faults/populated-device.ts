import { addFavourite } from '@/stains/actions/add-favourite.action';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { saveNote } from '@/stains/actions/save-note.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { insertCases } from '../repository/stored-data';
import { buildCase, buildCaseAtStep } from '../support/case-builders';
import type { OperationName } from './commands';
import { createFaultInjector, type FaultInjector } from './fault-injector';

export const INITIAL_CASES = [
  buildCase({ id: 'in-triage' }),
  buildCaseAtStep('water_test', { id: 'at-spot-test' }),
  buildCaseAtStep('dish_soap', { id: 'timer-idle' }),
  buildCaseAtStep('dish_soap', { id: 'timer-running' }),
  buildCaseAtStep('dish_soap', { id: 'reminder-disabled' }),
  buildCaseAtStep('check', { id: 'at-check' }),
  buildCaseAtStep(null, { id: 'outcome-pending' }),
  buildCase({ id: 'stopped', state: 'stopped', stopReason: 'user_stop' }),
];

const TARGET_CASE_IDS: Partial<Record<OperationName, string>> = {
  createCase: 'new-case',
  pauseCase: 'in-triage',
  startGuide: 'in-triage',
  failSpotTest: 'at-spot-test',
  reportStainGone: 'at-check',
  recordOutcome: 'outcome-pending',
  startTimer: 'timer-idle',
  enableReminder: 'reminder-disabled',
};

/** Returns the id of a case on which operation has an effect. */
export function getTargetCaseId(operation: OperationName): string {
  return TARGET_CASE_IDS[operation] ?? 'timer-running';
}

/** Stores INITIAL_CASES, each with a note and a photo, three timers and a favourite. */
export async function createPopulatedDevice(): Promise<FaultInjector> {
  const device = await createFaultInjector();
  const { services } = device;
  await insertCases(services.repositories, INITIAL_CASES);
  for (const { id: caseId } of INITIAL_CASES) {
    await saveNote(services, { caseId, note: `Note of ${caseId}` });
    await attachPhoto(services, { caseId, previousFileName: null, source: 'camera' });
  }
  await setReminder(services, { caseId: 'timer-idle', stepId: 'dish_soap', enabled: true });
  await setReminder(services, { caseId: 'timer-running', stepId: 'dish_soap', enabled: true });
  await startTimer(services, { caseId: 'timer-running', stepId: 'dish_soap' });
  await startTimer(services, { caseId: 'reminder-disabled', stepId: 'dish_soap' });
  await addFavourite(services, { guideId: 'coffee.standard' });
  services.fakes.clock.advanceSeconds(10);
  return device;
}
