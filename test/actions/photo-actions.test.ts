import type { PhotoImportResult } from '@/interfaces/photo.interface';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { removePhoto } from '@/stains/actions/remove-photo.action';
import { drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { buildCase, CASE_ID } from '../support/case-builders';
import { createServicesWithCase, findStoredCase } from './action-setup';

const PREVIOUS_PHOTO_STATE = { photoUri: 'previous.jpg', fileNames: ['previous.jpg'] };

let services: FakeServices;

// The case is final, so that each test also covers editing the photo of a final case.
beforeEach(async () => {
  services = await createServicesWithCase(
    buildCase({ state: 'completed', photoUri: 'previous.jpg' })
  );
  services.fakes.photoStorage.fileNames.add('previous.jpg');
});

function attachFromGallery() {
  return attachPhoto(services, {
    caseId: CASE_ID,
    previousFileName: 'previous.jpg',
    source: 'gallery',
  });
}

async function readPhotoState() {
  await drainDeviceQueues(services);
  const stainCase = await findStoredCase(services);
  return { photoUri: stainCase?.photoUri, fileNames: [...services.fakes.photoStorage.fileNames] };
}

function failPhotoWrite(): void {
  jest.spyOn(services.repositories.cases, 'updatePhoto').mockRejectedValue(new Error('Disk full'));
}

describe('attachPhoto', () => {
  test('replaces the previous photo and deletes its file', async () => {
    expect(await attachFromGallery()).toEqual({ status: 'imported', fileName: 'photo-1.jpg' });

    expect(await readPhotoState()).toEqual({ photoUri: 'photo-1.jpg', fileNames: ['photo-1.jpg'] });
  });

  test.each<PhotoImportResult>([
    { status: 'cancelled' },
    { status: 'failed', failure: 'permission_denied' },
    { status: 'failed', failure: 'disk_full' },
  ])('returns %j and keeps the previous photo', async result => {
    services.fakes.photoStorage.setNextImportResult(result);

    expect(await attachFromGallery()).toEqual(result);

    expect(await readPhotoState()).toEqual(PREVIOUS_PHOTO_STATE);
  });

  test('keeps only the previous photo when the write fails', async () => {
    failPhotoWrite();

    await expect(attachFromGallery()).rejects.toThrow('Disk full');

    expect(await readPhotoState()).toEqual(PREVIOUS_PHOTO_STATE);
  });

  test('succeeds when the previous file cannot be deleted', async () => {
    jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValue(new Error('File locked'));

    expect(await attachFromGallery()).toMatchObject({ status: 'imported' });
  });

  describe('with another action during the import', () => {
    function runDuringImport(runAction: () => Promise<void>): void {
      jest.spyOn(services.photoStorage, 'importPhoto').mockImplementation(async () => {
        services.fakes.photoStorage.fileNames.add('new.jpg');
        await runAction();
        return { status: 'imported', fileName: 'new.jpg' };
      });
    }

    test('discards the new file when the case was deleted', async () => {
      runDuringImport(() => deleteCases(services, [CASE_ID]));

      expect(await attachFromGallery()).toEqual({ status: 'cancelled' });

      expect(services.fakes.photoStorage.fileNames.size).toBe(0);
    });

    test('keeps the previous photo when reconcileStorage deleted the new file', async () => {
      runDuringImport(() => reconcileStorage(services));

      expect(await attachFromGallery()).toEqual({ status: 'failed', failure: 'unreadable' });

      expect(await readPhotoState()).toEqual(PREVIOUS_PHOTO_STATE);
    });
  });
});

describe('removePhoto', () => {
  test('clears the reference and deletes the file', async () => {
    await removePhoto(services, { caseId: CASE_ID, fileName: 'previous.jpg' });

    expect(await readPhotoState()).toEqual({ photoUri: null, fileNames: [] });
  });

  test('keeps a photo that was attached after the one that it names', async () => {
    await attachFromGallery();

    await removePhoto(services, { caseId: CASE_ID, fileName: 'previous.jpg' });

    expect(await readPhotoState()).toEqual({ photoUri: 'photo-1.jpg', fileNames: ['photo-1.jpg'] });
  });

  test('keeps the file when the write fails', async () => {
    failPhotoWrite();

    await expect(
      removePhoto(services, { caseId: CASE_ID, fileName: 'previous.jpg' })
    ).rejects.toThrow('Disk full');

    expect(await readPhotoState()).toEqual(PREVIOUS_PHOTO_STATE);
  });
});
