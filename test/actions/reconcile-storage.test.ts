import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { getTimeAfter } from '../fakes/fake-clock';
import type { FakeServices } from '../fakes/fake-services';
import { CASE_ID } from '../support/case-builders';
import { createServicesWithReminder } from './action-setup';

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithReminder();
  await attachPhoto(services, { caseId: CASE_ID, previousFileName: null, source: 'camera' });
  const [{ text }] = services.fakes.notifications.getScheduledReminders();
  await services.scheduler.schedule('deleted-case', 'dish_soap', getTimeAfter(60), text);
  services.fakes.photoStorage.fileNames.add('orphan.jpg');
  services.fakes.photoStorage.pickerCopyNames.add('copy.jpg');
});

function listReminderCaseIds(): string[] {
  return services.fakes.notifications.getScheduledReminders().map(({ caseId }) => caseId);
}

test('keeps only the reminders of running timers', async () => {
  await reconcileStorage(services);

  expect(listReminderCaseIds()).toEqual([CASE_ID]);
});

test('keeps only the referenced photo files', async () => {
  await reconcileStorage(services);

  expect([...services.fakes.photoStorage.fileNames]).toEqual(['photo-1.jpg']);
});

test('deletes the picker copies', async () => {
  await reconcileStorage(services);

  expect(services.fakes.photoStorage.pickerCopyNames.size).toBe(0);
});

test('repairs the files although the reminders cannot be cancelled', async () => {
  jest
    .spyOn(services.reminderCanceller, 'cancelAllExcept')
    .mockRejectedValue(new Error('Unavailable'));

  await reconcileStorage(services);

  expect([...services.fakes.photoStorage.fileNames]).toEqual(['photo-1.jpg']);
});

test('cancels no reminder when the timers cannot be read', async () => {
  jest
    .spyOn(services.repositories.timers, 'listRunningTimers')
    .mockRejectedValue(new Error('Database locked'));

  await expect(reconcileStorage(services)).rejects.toThrow('Database locked');

  expect(listReminderCaseIds()).toEqual([CASE_ID, 'deleted-case']);
});

test('deletes no photo when the references cannot be read', async () => {
  jest
    .spyOn(services.repositories.cases, 'listPhotoFileNames')
    .mockRejectedValue(new Error('Database locked'));

  await expect(reconcileStorage(services)).rejects.toThrow('Database locked');

  expect([...services.fakes.photoStorage.fileNames]).toEqual(['photo-1.jpg', 'orphan.jpg']);
});

test('keeps a reminder that is due', async () => {
  services.fakes.clock.advanceSeconds(3600);

  await reconcileStorage(services);

  expect(listReminderCaseIds()).toEqual([CASE_ID]);
});
