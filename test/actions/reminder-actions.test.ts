import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { resetTimer } from '@/stains/actions/reset-timer.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { getTimeAfter } from '../fakes/fake-clock';
import type { FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, buildTimer, CASE_ID } from '../support/case-builders';
import {
  createServicesWithCase,
  createServicesWithReminder,
  findStoredTimer,
  TIMER_TARGET,
} from './action-setup';

const TIMER_WITHOUT_REMINDER = buildTimer({ reminderEnabled: false, reminderId: null });

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithCase(buildCaseAtStep(TIMER_TARGET.stepId));
});

function enableReminder() {
  return setReminder(services, { ...TIMER_TARGET, enabled: true });
}

function listFireTimes(): Date[] {
  return services.fakes.notifications.getScheduledReminders().map(({ fireAt }) => fireAt);
}

function failScheduling(): void {
  jest.spyOn(services.scheduler, 'schedule').mockRejectedValue(new Error('Scheduler unavailable'));
}

function failProgressWrite(): void {
  jest
    .spyOn(services.repositories.cases, 'updateProgress')
    .mockRejectedValue(new Error('Disk full'));
}

test('a timer without a reminder requests no permission', async () => {
  await startTimer(services, TIMER_TARGET);

  expect(services.fakes.notifications.getPermissionRequestCount()).toBe(0);
});

describe('enabling a reminder', () => {
  test('schedules nothing before the timer starts', async () => {
    expect(await enableReminder()).toBe('enabled');

    expect(listFireTimes()).toEqual([]);
  });

  test('schedules it for the end of a running timer', async () => {
    await startTimer(services, TIMER_TARGET);
    services.fakes.clock.advanceSeconds(60);

    await enableReminder();

    expect(services.fakes.notifications.getScheduledReminders()).toMatchObject([
      { ...TIMER_TARGET, fireAt: getTimeAfter(300) },
    ]);
  });

  test('schedules nothing after the timer has ended', async () => {
    await startTimer(services, TIMER_TARGET);
    services.fakes.clock.advanceSeconds(300);

    await enableReminder();

    expect(listFireTimes()).toEqual([]);
  });

  test('reports a denied permission and keeps the timer running without a reminder', async () => {
    services.fakes.notifications.setGrantsPermission(false);
    await startTimer(services, TIMER_TARGET);

    expect(await enableReminder()).toBe('denied');

    expect(await findStoredTimer(services)).toEqual(TIMER_WITHOUT_REMINDER);
    expect(listFireTimes()).toEqual([]);
  });

  test('reports failed scheduling and keeps the timer running without a reminder', async () => {
    await startTimer(services, TIMER_TARGET);
    failScheduling();

    expect(await enableReminder()).toBe('schedule_failed');

    expect(await findStoredTimer(services)).toEqual(TIMER_WITHOUT_REMINDER);
  });

  test('requests no permission for a step that is not the current step', async () => {
    await setReminder(services, { caseId: CASE_ID, stepId: 'vinegar', enabled: true });

    expect(services.fakes.notifications.getPermissionRequestCount()).toBe(0);
  });

  test('resolves to disabled when the case is stopped while the prompt is open', async () => {
    jest.spyOn(services.scheduler, 'requestPermission').mockImplementation(async () => {
      await stopCase(services, { caseId: CASE_ID, reason: 'user_stop' });
      return true;
    });

    expect(await enableReminder()).toBe('disabled');
  });
});

describe('startTimer with the reminder enabled', () => {
  beforeEach(enableReminder);

  test('schedules it for endsAt', async () => {
    await startTimer(services, TIMER_TARGET);

    expect(listFireTimes()).toEqual([getTimeAfter(300)]);
  });

  test('schedules nothing when the permission was revoked', async () => {
    services.fakes.notifications.setGrantsPermission(false);

    expect(await startTimer(services, TIMER_TARGET)).toBe('started');

    expect(listFireTimes()).toEqual([]);
  });

  test('starts without it and reports schedule_failed when scheduling fails', async () => {
    failScheduling();

    expect(await startTimer(services, TIMER_TARGET)).toBe('schedule_failed');

    expect(await findStoredTimer(services)).toEqual(TIMER_WITHOUT_REMINDER);
  });

  test('leaves none scheduled when the write fails', async () => {
    failProgressWrite();

    await expect(startTimer(services, TIMER_TARGET)).rejects.toThrow('Disk full');

    expect(listFireTimes()).toEqual([]);
  });
});

describe('a scheduled reminder', () => {
  beforeEach(async () => {
    services = await createServicesWithReminder();
  });

  test.each<[string, () => Promise<unknown>]>([
    ['pauseTimer', () => pauseTimer(services, TIMER_TARGET)],
    ['resetTimer', () => resetTimer(services, TIMER_TARGET)],
    ['setReminder', () => setReminder(services, { ...TIMER_TARGET, enabled: false })],
  ])('is cancelled by %s', async (_name, runAction) => {
    await runAction();

    expect(listFireTimes()).toEqual([]);
  });

  test('is scheduled again when a paused timer resumes', async () => {
    await pauseTimer(services, TIMER_TARGET);
    services.fakes.clock.advanceSeconds(1000);

    await startTimer(services, TIMER_TARGET);

    expect(listFireTimes()).toEqual([getTimeAfter(1300)]);
  });

  test('is kept when the write of a pause fails', async () => {
    failProgressWrite();

    await expect(pauseTimer(services, TIMER_TARGET)).rejects.toThrow('Disk full');

    expect(listFireTimes()).toEqual([getTimeAfter(300)]);
  });

  test('is restored by refreshTimers after the system dropped it', async () => {
    await services.reminderCanceller.cancelAll();

    await refreshTimers(services);

    expect(listFireTimes()).toEqual([getTimeAfter(300)]);
  });

  test('is moved by refreshTimers after the clock moved back', async () => {
    services.fakes.clock.advanceSeconds(-3600);

    await refreshTimers(services);

    expect(listFireTimes()).toEqual([getTimeAfter(-3300)]);
  });

  test('is translated by refreshTimers after the device language changed', async () => {
    services.fakes.locale.setLanguageCodes('ru');

    await refreshTimers(services);

    const [{ text }] = services.fakes.notifications.getScheduledReminders();
    expect(text.title).toContain('Время вышло');
  });

  test('stays enabled without an id after the permission was revoked', async () => {
    services.fakes.notifications.setGrantsPermission(false);

    await refreshTimers(services);

    expect(await findStoredTimer(services)).toMatchObject({
      reminderEnabled: true,
      reminderId: null,
    });
  });

  test('is restored by refreshTimers after a revoked permission was granted again', async () => {
    services.fakes.notifications.setGrantsPermission(false);
    await refreshTimers(services);
    services.fakes.notifications.setGrantsPermission(true);

    await refreshTimers(services);

    expect(listFireTimes()).toEqual([getTimeAfter(300)]);
  });

  test('causes no write in refreshTimers when nothing changed', async () => {
    const saveTimer = jest.spyOn(services.repositories.timers, 'saveTimer');

    await refreshTimers(services);

    expect(saveTimer).not.toHaveBeenCalled();
  });
});
