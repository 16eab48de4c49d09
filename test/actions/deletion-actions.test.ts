import { addFavourite } from '@/stains/actions/add-favourite.action';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { deleteAllData } from '@/stains/actions/delete-all-data.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { EMPTY_DATA, insertCases, readStoredData } from '../repository/stored-data';
import { buildCaseSeries, buildTriageDraft, CASE_ID } from '../support/case-builders';
import { createServicesWithReminder } from './action-setup';

const CLEANUP_ERROR = new Error('Cleanup failed');

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithReminder();
  await attachPhoto(services, { caseId: CASE_ID, previousFileName: null, source: 'camera' });
});

describe('deleteCases', () => {
  test('deletes the case', async () => {
    await deleteCases(services, [CASE_ID]);

    expect(await readStoredData(services.repositories)).toEqual(EMPTY_DATA);
  });

  test('deletes the photo file', async () => {
    await deleteCases(services, [CASE_ID]);
    await drainDeviceQueues(services);

    expect(services.fakes.photoStorage.fileNames.size).toBe(0);
  });

  test('cancels the reminder', async () => {
    await deleteCases(services, [CASE_ID]);
    await drainDeviceQueues(services);

    expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
  });

  test('resolves when the reminder and the file cannot be removed', async () => {
    jest.spyOn(services.scheduler, 'cancel').mockRejectedValue(CLEANUP_ERROR);
    jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValue(CLEANUP_ERROR);

    await expect(deleteCases(services, [CASE_ID])).resolves.toBeUndefined();
  });

  test('resolves for a case that is already deleted', async () => {
    await deleteCases(services, [CASE_ID]);

    await expect(deleteCases(services, [CASE_ID])).resolves.toBeUndefined();
  });

  test('deletes only the photo files of the listed cases', async () => {
    await insertCases(services.repositories, buildCaseSeries(2));
    await attachPhoto(services, { caseId: 'series-0', previousFileName: null, source: 'camera' });

    await deleteCases(services, ['series-0', 'series-1']);
    await drainDeviceQueues(services);

    expect([...services.fakes.photoStorage.fileNames]).toEqual(['photo-1.jpg']);
  });
});

describe('deleteAllData', () => {
  test('deletes every row', async () => {
    await addFavourite(services, { draft: buildTriageDraft() });
    await services.repositories.preferences.saveMissingAgents(['alcohol']);

    await deleteAllData(services);

    expect(await readStoredData(services.repositories)).toEqual(EMPTY_DATA);
  });

  test('deletes referenced photos, unreferenced photos and picker copies', async () => {
    const { fileNames, pickerCopyNames } = services.fakes.photoStorage;
    fileNames.add('orphan.jpg');
    pickerCopyNames.add('copy.jpg');

    await deleteAllData(services);

    expect([...fileNames, ...pickerCopyNames]).toEqual([]);
  });

  test('cancels every reminder', async () => {
    await deleteAllData(services);

    expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
  });

  test.each<[string, () => jest.SpyInstance]>([
    ['cancelAll', () => jest.spyOn(services.reminderCanceller, 'cancelAll')],
    ['listPhotoFileNames', () => jest.spyOn(services.photoStorage, 'listPhotoFileNames')],
    ['deletePhoto', () => jest.spyOn(services.photoStorage, 'deletePhoto')],
    ['deletePickerCopies', () => jest.spyOn(services.photoStorage, 'deletePickerCopies')],
    ['compactDatabase', () => jest.spyOn(services.repositories.maintenance, 'compactDatabase')],
  ])('rejects when %s fails', async (_name, createSpy) => {
    createSpy().mockRejectedValue(CLEANUP_ERROR);

    await expect(deleteAllData(services)).rejects.toBe(CLEANUP_ERROR);
  });

  test('deletes the photos although the reminders cannot be cancelled', async () => {
    jest.spyOn(services.reminderCanceller, 'cancelAll').mockRejectedValue(CLEANUP_ERROR);

    await expect(deleteAllData(services)).rejects.toBe(CLEANUP_ERROR);

    expect(services.fakes.photoStorage.fileNames.size).toBe(0);
  });

  test('deletes a remaining photo when it is called again', async () => {
    jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValueOnce(CLEANUP_ERROR);
    await expect(deleteAllData(services)).rejects.toBe(CLEANUP_ERROR);

    await deleteAllData(services);

    expect(services.fakes.photoStorage.fileNames.size).toBe(0);
  });
});
