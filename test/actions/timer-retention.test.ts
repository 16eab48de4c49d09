import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { resetTimer } from '@/stains/actions/reset-timer.action';
import { restartGuide } from '@/stains/actions/restart-guide.action';
import { setProductMissing } from '@/stains/actions/set-product-missing.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { skipProduct } from '@/stains/actions/skip-product.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { undoSkip } from '@/stains/actions/undo-skip.action';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import type { FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, buildTimer, CASE_ID } from '../support/case-builders';
import {
  createServicesWithReminder,
  findDisplayedTimer,
  findStoredTimer,
  listReminders,
  reopenStep,
  sendAnswer,
  SOAK_TARGET,
  TIMER_TARGET,
} from './action-setup';

const END_TIME = getTimeAfter(300);
const SOAP_TARGET = { caseId: CASE_ID, agent: 'dish_soap' } as const;

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithReminder();
  services.fakes.clock.advanceSeconds(60);
});

describe.each([
  {
    direction: 'Next',
    leaveStep: () => sendAnswer(services, 'dish_soap', 'done'),
    returnToStep: () => reopenStep(services, 'dish_soap'),
  },
  {
    direction: 'Back',
    leaveStep: () => reopenStep(services, 'blot'),
    returnToStep: () => sendAnswer(services, 'blot', 'done'),
  },
])('a step that is left by $direction', ({ leaveStep, returnToStep }) => {
  test('has its running timer on return', async () => {
    await leaveStep();

    await returnToStep();

    expect(await findDisplayedTimer(services)).toMatchObject({ endsAt: END_TIME.toISOString() });
  });

  test('has its paused timer on return', async () => {
    await pauseTimer(services, TIMER_TARGET);
    await leaveStep();

    await returnToStep();

    expect(await findDisplayedTimer(services)).toMatchObject({
      running: false,
      remainingSeconds: 240,
    });
  });

  test('has its reminder on return', async () => {
    await leaveStep();

    await returnToStep();

    expect(await listReminders(services)).toMatchObject([{ fireAt: END_TIME }]);
  });

  test('gets no reminder from refreshTimers', async () => {
    await leaveStep();

    await refreshTimers(services);

    expect(await listReminders(services)).toEqual([]);
  });
});

describe('at the next timed step', () => {
  beforeEach(async () => {
    await sendAnswer(services, 'dish_soap', 'done');
    await sendAnswer(services, 'soap_rinse', 'done');
    await sendAnswer(services, 'check', 'no');
    await sendAnswer(services, 'vinegar_test', 'passed');
  });

  test('startTimer replaces the earlier timer', async () => {
    await startTimer(services, SOAK_TARGET);

    expect(await findStoredTimer(services)).toMatchObject({ stepId: 'vinegar' });
  });

  test('the reminder is still on', async () => {
    await startTimer(services, SOAK_TARGET);

    expect(await listReminders(services)).toMatchObject([
      { stepId: 'vinegar', fireAt: getTimeAfter(660) },
    ]);
  });

  test.each<[string, () => Promise<unknown>]>([
    ['resetTimer', () => resetTimer(services, SOAK_TARGET)],
    ['setReminder', () => setReminder(services, { ...SOAK_TARGET, enabled: false })],
  ])('%s keeps the earlier timer', async (_name, runAction) => {
    await runAction();

    expect(await findStoredTimer(services)).toMatchObject({ stepId: 'dish_soap', running: true });
  });
});

describe('a step that receives the id of the timed step has an idle timer', () => {
  const IDLE_TIMER = {
    stepId: 'dish_soap',
    running: false,
    remainingSeconds: 300,
    reminderEnabled: true,
  };

  test('after a restart', async () => {
    await restartGuide(services, buildUpdatedContent(), CASE_ID);

    await sendAnswer(services, 'blot', 'done');

    expect(await findDisplayedTimer(services)).toMatchObject(IDLE_TIMER);
  });

  test('after a skip that was undone after the rinse', async () => {
    await skipProduct(services, FAKE_CONTENT, SOAP_TARGET);
    await sendAnswer(services, 'soap_rinse', 'done');
    await undoSkip(services, FAKE_CONTENT, SOAP_TARGET);

    expect(await findStoredTimer(services)).toMatchObject(IDLE_TIMER);
  });
});

describe('a started step continues with its timer', () => {
  test('after a skip that was undone', async () => {
    await skipProduct(services, FAKE_CONTENT, SOAP_TARGET);
    await undoSkip(services, FAKE_CONTENT, SOAP_TARGET);

    expect(await findDisplayedTimer(services)).toMatchObject({ endsAt: END_TIME.toISOString() });
  });

  test('after a missing product was restored', async () => {
    await setProductMissing(services, FAKE_CONTENT, { ...SOAP_TARGET, isMissing: true });
    await setProductMissing(services, FAKE_CONTENT, { ...SOAP_TARGET, isMissing: false });

    expect(await findDisplayedTimer(services)).toMatchObject({ endsAt: END_TIME.toISOString() });
  });
});

test('a refit of later steps keeps the running timer', async () => {
  await setProductMissing(services, FAKE_CONTENT, {
    caseId: CASE_ID,
    agent: 'vinegar',
    isMissing: true,
  });

  expect(await findDisplayedTimer(services)).toMatchObject({ endsAt: END_TIME.toISOString() });
});

test('recordOutcome deletes the timer', async () => {
  await services.repositories.cases.updateProgress(buildCaseAtStep(null), buildTimer());

  await recordOutcome(services, { caseId: CASE_ID, outcome: 'removed' });

  expect(await findStoredTimer(services)).toBeNull();
});
