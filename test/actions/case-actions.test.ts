import { answerStep } from '@/stains/actions/answer-step.action';
import { confirmAnswers } from '@/stains/actions/confirm-answers.action';
import { createCase } from '@/stains/actions/create-case.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { restartGuide } from '@/stains/actions/restart-guide.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { StepAnswer } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { createFakeServices } from '../fakes/fake-services';
import { EMPTY_DATA, readStoredData } from '../repository/stored-data';
import { buildCase, buildCaseAtStep, buildNewCaseInput, CASE_ID } from '../support/case-builders';
import { buildTriageAnswers } from '../support/content-builders';
import {
  createServicesWithCase,
  createServicesWithReminder,
  findStoredCase,
  findStoredTimer,
} from './action-setup';

function sendAnswer(services: Services, stepId: string, answer: StepAnswer): Promise<void> {
  return answerStep(services, FAKE_CONTENT, {
    caseId: CASE_ID,
    guideId: 'coffee.standard',
    stepId,
    answer,
  });
}

describe('createCase', () => {
  test('stores a case in triage', async () => {
    const services = createFakeServices();

    await createCase(services, FAKE_CONTENT, buildNewCaseInput({ previousCaseId: 'previous' }));

    expect(await findStoredCase(services)).toMatchObject({
      ...buildTriageAnswers(),
      state: 'triage',
      previousCaseId: 'previous',
    });
  });

  test('inserts a stop as a case that is already stopped', async () => {
    const services = createFakeServices();
    const insertCase = jest.spyOn(services.repositories.cases, 'insertCase');
    const answers = buildTriageAnswers({ stainId: 'mildew' });

    await createCase(services, FAKE_CONTENT, buildNewCaseInput({ answers }));

    expect(insertCase).toHaveBeenCalledWith(
      expect.objectContaining({ state: 'stopped', stopReason: 'mold' })
    );
  });
});

test('pauseCase stores the state paused', async () => {
  const services = await createServicesWithCase(buildCase());

  await pauseCase(services, CASE_ID);

  expect(await findStoredCase(services)).toMatchObject({ state: 'paused' });
});

test('startGuide stores the guide with the case', async () => {
  const services = await createServicesWithCase(buildCase());

  await startGuide(services, FAKE_CONTENT, CASE_ID);

  expect(await findStoredCase(services)).toMatchObject({
    state: 'in_progress',
    guide: { id: 'coffee.standard' },
  });
});

test('recordOutcome completes the case', async () => {
  const services = await createServicesWithCase(buildCaseAtStep(null));

  await recordOutcome(services, { caseId: CASE_ID, outcome: 'removed' });

  expect(await findStoredCase(services)).toMatchObject({ state: 'completed', outcome: 'removed' });
});

describe('confirmAnswers', () => {
  test('changes only the timestamps and keeps the timer', async () => {
    const services = await createServicesWithReminder();
    const before = await readStoredData(services.repositories);
    const timestamp = getTimeAfter(60).toISOString();
    services.fakes.clock.advanceSeconds(60);

    await confirmAnswers(services, {
      caseId: CASE_ID,
      lastActiveAt: getTimeAfter(0).toISOString(),
    });

    expect(await readStoredData(services.repositories)).toEqual({
      ...before,
      cases: [{ ...before.cases[0], updatedAt: timestamp, lastActiveAt: timestamp }],
    });
  });

  test('ignores a final case', async () => {
    const stainCase = buildCase({ state: 'stopped' });
    const services = await createServicesWithCase(stainCase);
    services.fakes.clock.advanceSeconds(60);

    await confirmAnswers(services, {
      caseId: CASE_ID,
      lastActiveAt: getTimeAfter(0).toISOString(),
    });

    expect(await findStoredCase(services)).toEqual(stainCase);
  });
});

describe('a double tap', () => {
  function runTwice<Result>(action: () => Promise<Result>): Promise<Result[]> {
    return Promise.all([action(), action()]);
  }

  test('creates one case and reports success twice', async () => {
    const services = createFakeServices();

    const results = await runTwice(() => createCase(services, FAKE_CONTENT, buildNewCaseInput()));

    expect(results).toEqual(['created', 'created']);
    expect(await services.repositories.cases.countCases()).toBe(1);
  });

  test('advances one step', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('dish_soap'));

    await runTwice(() => sendAnswer(services, 'dish_soap', 'done'));

    expect(await findStoredCase(services)).toMatchObject({ currentStepIndex: 2 });
  });

  test('fails one spot test', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('water_test'));

    await runTwice(() => sendAnswer(services, 'water_test', 'failed'));

    expect(await findStoredCase(services)).toMatchObject({
      state: 'in_progress',
      guideId: 'coffee.water_only',
    });
  });

  test('reopens one step', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('check'));

    await runTwice(() => reopenPreviousStep(services, { caseId: CASE_ID, fromStepIndex: 3 }));

    expect(await findStoredCase(services)).toMatchObject({ currentStepIndex: 2 });
  });
});

describe.each<[string, (services: Services) => Promise<void>]>([
  ['answerStep', services => sendAnswer(services, 'dish_soap', 'done')],
  [
    'reopenPreviousStep',
    services => reopenPreviousStep(services, { caseId: CASE_ID, fromStepIndex: 1 }),
  ],
  ['restartGuide', services => restartGuide(services, buildUpdatedContent(), CASE_ID)],
  ['stopCase', services => stopCase(services, { caseId: CASE_ID, reason: 'user_stop' })],
])('%s on a timed step', (_name, runAction) => {
  test('deletes the running timer', async () => {
    const services = await createServicesWithReminder();

    await runAction(services);

    expect(await findStoredTimer(services)).toBeNull();
  });

  test('cancels the reminder', async () => {
    const services = await createServicesWithReminder();

    await runAction(services);

    expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
  });

  test('ignores a final case', async () => {
    const services = await createServicesWithReminder();
    await stopCase(services, { caseId: CASE_ID, reason: 'human_exposure' });
    const stoppedCase = await findStoredCase(services);

    await runAction(services);

    expect(await findStoredCase(services)).toEqual(stoppedCase);
  });

  test('ignores a deleted case', async () => {
    const services = await createServicesWithReminder();
    await deleteCases(services, [CASE_ID]);

    await runAction(services);

    expect(await readStoredData(services.repositories)).toEqual(EMPTY_DATA);
  });
});

test('an outdated step event keeps the timer and reminder of the current step', async () => {
  const services = await createServicesWithReminder();

  await sendAnswer(services, 'water_test', 'passed');

  expect(await findStoredTimer(services)).toMatchObject({ running: true });
  expect(services.fakes.notifications.getScheduledReminders()).toHaveLength(1);
});
