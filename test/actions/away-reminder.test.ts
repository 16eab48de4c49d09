import { deleteCases } from '@/stains/actions/delete-cases.action';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { setAwayReminder } from '@/stains/actions/set-away-reminder.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import type { FakeServices } from '../fakes/fake-services';
import { buildCase, CASE_ID } from '../support/case-builders';
import { createServicesWithCase, getStoredCase, listReminders } from './action-setup';

const FIRE_AT = getTimeAfter(9 * 3600);

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithCase(buildCase());
});

function enableReminder() {
  return setAwayReminder(services, { caseId: CASE_ID, fireAt: FIRE_AT });
}

describe('setAwayReminder', () => {
  test('schedules a reminder for the case', async () => {
    expect(await enableReminder()).toBe('enabled');

    expect(await listReminders(services)).toMatchObject([{ caseId: CASE_ID, fireAt: FIRE_AT }]);
  });

  test('stores no time when the permission is denied', async () => {
    services.fakes.notifications.setGrantsPermission(false);

    expect(await enableReminder()).toBe('denied');

    expect((await getStoredCase(services)).awayReminderAt).toBeNull();
  });

  test('stores no time when scheduling fails', async () => {
    jest.spyOn(services.scheduler, 'schedule').mockRejectedValue(new Error('Unavailable'));

    expect(await enableReminder()).toBe('schedule_failed');

    expect((await getStoredCase(services)).awayReminderAt).toBeNull();
  });

  test('requests no permission once the guide has started', async () => {
    await startGuide(services, FAKE_CONTENT, CASE_ID);

    await enableReminder();

    expect(services.fakes.notifications.getPermissionRequestCount()).toBe(0);
  });

  test('resolves to disabled when the guide starts while the prompt is open', async () => {
    jest.spyOn(services.scheduler, 'requestPermission').mockImplementation(async () => {
      await startGuide(services, FAKE_CONTENT, CASE_ID);
      return true;
    });

    expect(await enableReminder()).toBe('disabled');
  });
});

describe('a scheduled away-from-home reminder', () => {
  beforeEach(enableReminder);

  describe.each<[string, () => Promise<unknown>]>([
    ['setAwayReminder', () => setAwayReminder(services, { caseId: CASE_ID, fireAt: null })],
    ['startGuide', () => startGuide(services, FAKE_CONTENT, CASE_ID)],
    ['stopCase', () => stopCase(services, { caseId: CASE_ID, reason: 'user_stop' })],
    ['deleteCases', () => deleteCases(services, [CASE_ID])],
  ])('after %s', (_name, runAction) => {
    beforeEach(runAction);

    test('is cancelled', async () => {
      expect(await listReminders(services)).toEqual([]);
    });

    test('is no longer stored', async () => {
      expect(await services.repositories.cases.listAwayReminderCaseIds()).toEqual([]);
    });
  });

  test('is kept by pauseCase', async () => {
    await pauseCase(services, CASE_ID);

    expect(await listReminders(services)).toHaveLength(1);
  });

  test('is restored at start after the system dropped it', async () => {
    await services.reminderCanceller.cancelAll();

    await reconcileStorage(services);

    expect(await listReminders(services)).toMatchObject([{ fireAt: FIRE_AT }]);
  });

  test('is not scheduled again at start after its time', async () => {
    services.fakes.clock.advanceSeconds(10 * 3600);
    await services.reminderCanceller.cancelAll();

    await reconcileStorage(services);

    expect(await listReminders(services)).toEqual([]);
  });
});
