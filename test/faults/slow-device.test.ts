import { setImmediate } from 'node:timers/promises';
import { createCase } from '@/stains/actions/create-case.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { Services } from '@/stains/interfaces/services.interface';
import { createServicesWithReminder, findStoredTimer, TIMER_TARGET } from '../actions/action-setup';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { buildNewCaseInput, CASE_ID } from '../support/case-builders';
import { buildTarget, OPERATION_NAMES, OPERATIONS } from './commands';
import { createPopulatedDevice, getTargetCaseId } from './populated-device';

function blockDeviceCalls(services: Services): void {
  const blockCall = () => new Promise<never>(() => undefined);
  services.notificationStatus.getStatus = blockCall;
  services.scheduler.schedule = blockCall;
  services.scheduler.cancel = blockCall;
  services.reminderCanceller.cancelAll = blockCall;
  services.photoStorage.listPhotoFileNames = blockCall;
  services.photoStorage.deletePhoto = blockCall;
  services.photoStorage.deletePickerCopies = blockCall;
  services.repositories.maintenance.compactDatabase = blockCall;
}

test.each(OPERATION_NAMES)(
  'a case is created while the device calls of %s are pending',
  async operation => {
    const device = await createPopulatedDevice();
    blockDeviceCalls(device.services);
    OPERATIONS[operation](device, buildTarget(await device.readData(), getTargetCaseId(operation)));
    await setImmediate();

    const result = createCase(device.services, FAKE_CONTENT, buildNewCaseInput());

    expect(await Promise.race([result, setImmediate('blocked')])).toBe('created');
  }
);

describe('while refreshTimers waits for the notification status', () => {
  let services: FakeServices;
  let resolveStatus: () => void;

  beforeEach(async () => {
    services = await createServicesWithReminder();
    jest.spyOn(services.notificationStatus, 'getStatus').mockReturnValueOnce(
      new Promise(resolve => {
        resolveStatus = () => resolve({ permission: 'granted', exactAlarmsAllowed: true });
      })
    );
    refreshTimers(services);
    await setImmediate();
  });

  async function finishDeviceCalls(): Promise<void> {
    await setImmediate();
    resolveStatus();
    await drainDeviceQueues(services);
  }

  test.each<[string, () => Promise<unknown>]>([
    ['pauseTimer', () => pauseTimer(services, TIMER_TARGET)],
    ['stopCase', () => stopCase(services, { caseId: CASE_ID, reason: 'user_stop' })],
    ['deleteCases', () => deleteCases(services, [CASE_ID])],
  ])('%s leaves no reminder', async (_name, runAction) => {
    runAction();

    await finishDeviceCalls();

    expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
  });

  test('a pause and a restart leave the reminder at the new endsAt', async () => {
    pauseTimer(services, TIMER_TARGET);
    await setImmediate();
    services.fakes.clock.advanceSeconds(5);
    startTimer(services, TIMER_TARGET);

    await finishDeviceCalls();

    expect(services.fakes.notifications.getScheduledReminders()).toMatchObject([
      { fireAt: getTimeAfter(305) },
    ]);
  });

  test('a late scheduling failure does not restore a deleted timer', async () => {
    jest.spyOn(services.scheduler, 'schedule').mockRejectedValue(new Error('Alarm limit reached'));
    await deleteCases(services, [CASE_ID]);

    await finishDeviceCalls();

    expect(await findStoredTimer(services)).toBeNull();
  });
});
