import { addFavourite } from '@/stains/actions/add-favourite.action';
import { setAwayReminder } from '@/stains/actions/set-away-reminder.action';
import { setProductMissing } from '@/stains/actions/set-product-missing.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { skipProduct } from '@/stains/actions/skip-product.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { drainDeviceQueues } from '../fakes/fake-services';
import { createTestDatabase } from '../fakes/test-database';
import { insertCases } from '../repository/stored-data';
import { buildCase, buildCaseAtStep, buildTriageDraft } from '../support/case-builders';
import type { OperationName } from './commands';
import { createFaultInjector, type FaultInjector } from './fault-injector';

export const INITIAL_CASES = [
  buildCase({ id: 'in-triage' }),
  buildCase({ id: 'away-reminder', state: 'paused' }),
  buildCaseAtStep('vinegar_test', { id: 'at-spot-test' }),
  buildCaseAtStep('vinegar_test', { id: 'product-skipped' }),
  buildCaseAtStep('vinegar', { id: 'soaking' }),
  buildCaseAtStep('vinegar', { id: 'harm-reported' }),
  buildCaseAtStep('dish_soap', { id: 'timer-idle' }),
  buildCaseAtStep('dish_soap', { id: 'timer-running' }),
  buildCaseAtStep('dish_soap', { id: 'reminder-disabled' }),
  buildCaseAtStep('check', { id: 'at-check' }),
  buildCaseAtStep(null, { id: 'outcome-pending' }),
  buildCase({ id: 'stopped', state: 'stopped', stopReason: 'user_stop' }),
].map(stainCase => ({
  ...stainCase,
  note: `Note of ${stainCase.id}`,
  photoUri: `${stainCase.id}.jpg`,
}));

const TARGET_CASE_IDS: Partial<Record<OperationName, string>> = {
  createCase: 'new-case',
  saveForLater: 'new-case',
  changeAnswers: 'away-reminder',
  setAwayReminder: 'in-triage',
  clearAwayReminder: 'away-reminder',
  undoSkip: 'product-skipped',
  restoreProduct: 'at-check',
  confirmExposure: 'stopped',
  continueStoppedCase: 'harm-reported',
  extendTimer: 'soaking',
  pauseCase: 'in-triage',
  startGuide: 'away-reminder',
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

/** Returns the file of a database with INITIAL_CASES and rows in every other table. */
export async function buildDatabaseFile(): Promise<Uint8Array> {
  const database = await createTestDatabase();
  const { services } = createFaultInjector(database);
  await insertCases(services.repositories, INITIAL_CASES);
  await setReminder(services, { caseId: 'timer-idle', stepId: 'dish_soap', enabled: true });
  await setReminder(services, { caseId: 'timer-running', stepId: 'dish_soap', enabled: true });
  await startTimer(services, { caseId: 'timer-running', stepId: 'dish_soap' });
  await startTimer(services, { caseId: 'reminder-disabled', stepId: 'dish_soap' });
  await setReminder(services, { caseId: 'soaking', stepId: 'vinegar', enabled: true });
  await startTimer(services, { caseId: 'soaking', stepId: 'vinegar' });
  await setReminder(services, { caseId: 'harm-reported', stepId: 'vinegar', enabled: true });
  await startTimer(services, { caseId: 'harm-reported', stepId: 'vinegar' });
  await stopCase(services, {
    caseId: 'harm-reported',
    reason: 'user_stop',
    conditionId: 'dye_runs',
  });
  await setAwayReminder(services, { caseId: 'away-reminder', fireAt: getTimeAfter(7200) });
  await skipProduct(services, FAKE_CONTENT, { caseId: 'product-skipped', agent: 'vinegar' });
  await setProductMissing(services, FAKE_CONTENT, {
    caseId: 'at-check',
    agent: 'vinegar',
    isMissing: true,
  });
  await addFavourite(services, { draft: buildTriageDraft() });
  await drainDeviceQueues(services);
  return database.export();
}

let databaseFile: Uint8Array | undefined;

/** Returns a started app on its own copy of the populated database, with photos and reminders. */
export async function createPopulatedDevice(): Promise<FaultInjector> {
  databaseFile ??= await buildDatabaseFile();
  const device = createFaultInjector(await createTestDatabase(databaseFile.slice()));
  const { photoStorage, clock } = device.services.fakes;
  INITIAL_CASES.forEach(({ photoUri }) => photoStorage.fileNames.add(photoUri));
  await device.restartApp();
  clock.advanceSeconds(10);
  return device;
}
