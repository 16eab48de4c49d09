import { screen } from '@testing-library/react-native';
import { answerStep } from '@/stains/actions/answer-step.action';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { content } from '../content/support/bundled-content';
import { createServicesWithGuide, findStoredCase, launchOnCase } from './app-cases';
import { launchApp, pressButton } from './app-driver';
import { CASE_ID, getAdvancingAnswer } from './case-builders';
import type { TestServices } from './test-services';

/** Passes each spot test and reports a remaining mark until isTargetStep accepts the current step. */
async function advanceStoredCase(services: TestServices, isTargetStep: (step: Step) => boolean) {
  const step = findCurrentStep((await findStoredCase(services))!);
  if (step === null) {
    throw new Error(`Step not found: isTargetStep=${isTargetStep}`);
  }
  if (!isTargetStep(step)) {
    const event = { caseId: CASE_ID, stepId: step.id, answer: getAdvancingAnswer(step) };
    await answerStep(services, content, event);
    await advanceStoredCase(services, isTargetStep);
  }
}

/** Launches the app on the first step that has every field of stepFields. */
export async function launchOnStep(
  stepFields: Partial<Pick<Step, 'kind' | 'cleaningAgent' | 'isFollowUp'>>,
  answers?: Partial<TriageDraft>
): Promise<TestServices> {
  const services = await createServicesWithGuide(answers);
  await advanceStoredCase(services, step =>
    expect.objectContaining(stepFields).asymmetricMatch(step)
  );
  return launchOnCase(services);
}

export async function stopGuide(): Promise<void> {
  await pressButton('More options');
  await pressButton('Stop this guide');
  await pressButton('Stop and close case');
}

/** Restarts the app and opens Case detail from the row of Home that matches rowPattern. */
export async function relaunchOnCaseDetail(services: TestServices, rowPattern: RegExp) {
  screen.unmount();
  await launchApp(services);
  await pressButton(rowPattern);
}

/** Returns the lines of the summary after its title and date, as the share sheet receives them. */
export async function shareSummary(services: TestServices): Promise<string[]> {
  await pressButton('Share summary');
  return getSharedText(services).split('\n').slice(2);
}

export function getSharedText({ fakes }: TestServices): string {
  return jest.mocked(fakes.sharing.shareText).mock.lastCall?.[0] ?? '';
}
