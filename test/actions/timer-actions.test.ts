import { extendTimer } from '@/stains/actions/extend-timer.action';
import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { resetTimer } from '@/stains/actions/reset-timer.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { getTimeAfter } from '../fakes/fake-clock';
import type { FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, buildPausedTimer, buildTimer, CASE_ID } from '../support/case-builders';
import {
  createServicesWithCase,
  findDisplayedTimer,
  findStoredCase,
  findStoredTimer,
  listReminders,
  SOAK_TARGET,
  TIMER_TARGET,
} from './action-setup';

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithCase(buildCaseAtStep(TIMER_TARGET.stepId));
});

describe('startTimer', () => {
  test('stores endsAt from the duration of the step', async () => {
    expect(await startTimer(services, TIMER_TARGET)).toBe('started');

    expect(await findStoredTimer(services)).toEqual(buildTimer());
  });

  test('logs step_started in the write that stores the timer', async () => {
    const updateProgress = jest.spyOn(services.repositories.cases, 'updateProgress');

    await startTimer(services, TIMER_TARGET);

    const [[stainCase, timer]] = updateProgress.mock.calls;
    expect(stainCase.log.at(-1)).toMatchObject({ type: 'step_started', stepId: 'dish_soap' });
    expect(timer).toEqual(buildTimer());
  });

  test('marks the case as active', async () => {
    services.fakes.clock.advanceSeconds(60);

    await startTimer(services, TIMER_TARGET);

    expect(await findStoredCase(services)).toMatchObject({
      lastActiveAt: getTimeAfter(60).toISOString(),
    });
  });

  test('ignores a timed step that is not the current step', async () => {
    await startTimer(services, { caseId: CASE_ID, stepId: 'vinegar' });

    expect(await findStoredTimer(services)).toBeNull();
  });

  test('ignores a current step that is not timed', async () => {
    services = await createServicesWithCase(buildCaseAtStep('soap_rinse'));

    await startTimer(services, { caseId: CASE_ID, stepId: 'soap_rinse' });

    expect(await findStoredTimer(services)).toBeNull();
  });

  test('ignores a final case', async () => {
    services = await createServicesWithCase({ ...buildCaseAtStep('dish_soap'), state: 'stopped' });

    await startTimer(services, TIMER_TARGET);

    expect(await findStoredTimer(services)).toBeNull();
  });
});

describe('60 seconds after the start', () => {
  beforeEach(async () => {
    await startTimer(services, TIMER_TARGET);
    services.fakes.clock.advanceSeconds(60);
  });

  test('a repeated startTimer keeps endsAt', async () => {
    await startTimer(services, TIMER_TARGET);

    expect(await findStoredTimer(services)).toEqual(buildTimer());
  });

  test('pauseTimer stores the remaining time', async () => {
    await pauseTimer(services, TIMER_TARGET);

    expect(await findStoredTimer(services)).toEqual(buildPausedTimer(240));
  });

  test('a pause postpones endsAt by its duration', async () => {
    await pauseTimer(services, TIMER_TARGET);
    services.fakes.clock.advanceSeconds(1000);

    await startTimer(services, TIMER_TARGET);

    expect(await findStoredTimer(services)).toMatchObject({
      endsAt: getTimeAfter(1300).toISOString(),
    });
  });

  test('resetTimer restores the duration of the step', async () => {
    await resetTimer(services, TIMER_TARGET);

    expect(await findStoredTimer(services)).toEqual(buildPausedTimer(300));
  });

  test('refreshTimers keeps endsAt', async () => {
    await refreshTimers(services);

    expect(await findStoredTimer(services)).toEqual(buildTimer());
  });

  test('refreshTimers rewrites endsAt after the clock moved back', async () => {
    services.fakes.clock.advanceSeconds(-3660);

    await refreshTimers(services);

    expect(await findStoredTimer(services)).toMatchObject({
      endsAt: getTimeAfter(-3300).toISOString(),
    });
  });
});

describe('extendTimer after the soak timer has ended', () => {
  const EXTENSION = { ...SOAK_TARGET, durationSeconds: 1500 };

  beforeEach(async () => {
    services = await createServicesWithCase(buildCaseAtStep(SOAK_TARGET.stepId));
    await setReminder(services, { ...SOAK_TARGET, enabled: true });
    await startTimer(services, SOAK_TARGET);
    services.fakes.clock.advanceSeconds(660);
    await extendTimer(services, EXTENSION);
  });

  test('moves the reminder to the new end', async () => {
    expect(await listReminders(services)).toMatchObject([{ fireAt: getTimeAfter(1500) }]);
  });

  test('adds nothing when it is repeated', async () => {
    await extendTimer(services, EXTENSION);

    expect(await findStoredTimer(services)).toMatchObject({
      endsAt: getTimeAfter(1500).toISOString(),
    });
  });

  test('is kept by resetTimer, because another countdown would exceed the maximum', async () => {
    await resetTimer(services, SOAK_TARGET);

    expect(await findDisplayedTimer(services)).toMatchObject({ durationSeconds: 1500 });
  });
});
