import { createCase } from '@/stains/actions/create-case.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { content } from '../content/support/bundled-content';
import { advanceUntilButton, pressAndDismissSheet, launchApp, pressButton } from './app-driver';
import { buildNewCaseInput, buildTriageDraft, CASE_ID } from './case-builders';
import { createTestServices, type TestServices } from './test-services';

export const START_TIMER_PATTERN = /^Start .+ timer$/;

/** Stores the case CASE_ID: fresh coffee on cotton, unless answers says otherwise. */
export async function createServicesWithCase(
  answers: Partial<TriageDraft> = {}
): Promise<TestServices> {
  const services = createTestServices();
  await createCase(services, content, buildNewCaseInput({ draft: buildTriageDraft(answers) }));
  return services;
}

export async function createServicesWithGuide(
  answers?: Partial<TriageDraft>
): Promise<TestServices> {
  const services = await createServicesWithCase(answers);
  await startGuide(services, content, CASE_ID);
  return services;
}

/** Launches the app on the current page of CASE_ID, as a tap on its reminder does. */
export function launchOnCase(services: TestServices): Promise<TestServices> {
  services.fakes.notifications.tapReminder(CASE_ID);
  return launchApp(services);
}

/** Launches the app on the first step of the guide. */
export async function launchOnGuide(answers?: Partial<TriageDraft>): Promise<TestServices> {
  const services = await launchOnCase(await createServicesWithGuide(answers));
  await pressButton('Start step 1');
  return services;
}

/** Starts the 300 s timer of the spot test for coffee on an unknown fabric. */
export async function launchOnRunningTimer(): Promise<TestServices> {
  const services = await launchOnGuide({ material: 'unknown' });
  await advanceUntilButton(START_TIMER_PATTERN);
  await pressButton(START_TIMER_PATTERN);
  return services;
}

export async function launchOnCaseDetail(): Promise<TestServices> {
  const services = await launchApp(await createServicesWithCase());
  await pressButton(/Not started/);
  return services;
}

export async function launchOnCaseWithPhoto(): Promise<TestServices> {
  const services = await launchOnCaseDetail();
  await pressButton('Add a photo');
  await pressAndDismissSheet('Choose from gallery');
  return services;
}

export function failProgressWrites({ repositories }: Services): void {
  jest.spyOn(repositories.cases, 'updateProgress').mockRejectedValue(new Error('SQLITE_FULL'));
}

export function failNextInsert({ repositories }: Services): void {
  jest.spyOn(repositories.cases, 'insertCase').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

export function findStoredCase(services: Services): Promise<Case | null> {
  return services.repositories.cases.findCase(CASE_ID);
}

/** Finds the case of the first draft, whose id comes from the fake generateId. */
export function findSubmittedCase(services: Services): Promise<Case | null> {
  return services.repositories.cases.findCase('id-1');
}
