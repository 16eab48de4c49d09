import { act, screen } from '@testing-library/react-native';
import { answerStep } from '@/stains/actions/answer-step.action';
import { createCase } from '@/stains/actions/create-case.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import type { Step } from '@/stains/interfaces/guide.interface';
import { getBundledContent } from '../../../dev/bundled-content';
import { advanceClock, launchApp, setAppState, waitUntilIdle } from '../../support/app-driver';
import {
  buildNewCaseInput,
  buildTriageDraft,
  CASE_ID,
  getAdvancingAnswer,
} from '../../support/case-builders';
import { createTestServices, type TestServices } from '../../support/test-services';

const content = getBundledContent();

let services: TestServices;
let timedStep: Step;
let durationSeconds: number;

function completeStep(caseId: string, step: Step): Promise<void> {
  return answerStep(services, content, {
    caseId,
    stepId: step.id,
    answer: getAdvancingAnswer(step),
  });
}

/** Creates a case, starts the timer of its first timed step and resolves to that step. */
async function startFirstTimer(caseId: string, stainId: string): Promise<Step> {
  const draft = buildTriageDraft({ stainId });
  await createCase(services, content, buildNewCaseInput({ id: caseId, draft }));
  await startGuide(services, content, caseId);
  const stainCase = await services.repositories.cases.findCase(caseId);
  for (const step of stainCase?.guide?.steps ?? []) {
    if (step.timerSeconds !== null) {
      await startTimer(services, { caseId, stepId: step.id });
      return step;
    }
    await completeStep(caseId, step);
  }
  throw new Error(`Timed step not found: stainId=${stainId}`);
}

beforeEach(async () => {
  services = createTestServices();
  timedStep = await startFirstTimer(CASE_ID, 'coffee');
  durationSeconds = timedStep.timerSeconds!;
});

describe('the phone', () => {
  test('vibrates once when a timer ends while Home is open', async () => {
    await launchApp(services);

    await advanceClock(services, durationSeconds);
    await advanceClock(services, 1);

    expect(services.fakes.vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('does not vibrate before the end', async () => {
    await launchApp(services);

    await advanceClock(services, durationSeconds - 1);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });

  test('does not vibrate for the timer of a step that was left', async () => {
    await completeStep(CASE_ID, timedStep);
    await launchApp(services);

    await advanceClock(services, durationSeconds);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });

  test('does not vibrate for a timer that ended in the background', async () => {
    await launchApp(services);
    await setAppState('background');
    services.fakes.clock.advanceSeconds(durationSeconds + 60);

    await setAppState('active');
    await advanceClock(services, 1);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });
});

test('a tapped reminder opens its step while another case is open', async () => {
  const otherStep = await startFirstTimer('case-2', 'cooking_oil');
  services.fakes.notifications.tapReminder(CASE_ID);
  await launchApp(services);

  act(() => services.fakes.notifications.tapReminder('case-2'));
  await waitUntilIdle();

  expect(screen.getByRole('heading', { name: otherStep.title.en })).toBeVisible();
});
