import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { PhotoImportResult } from '@/interfaces/photo.interface';
import { launchOnCaseWithPhoto } from '../../support/app-cases';
import { pressAndDismissSheet, pressButton } from '../../support/app-driver';

async function replacePhoto(importResult: PhotoImportResult) {
  const services = await launchOnCaseWithPhoto();
  services.fakes.photoStorage.setNextImportResult(importResult);
  await pressButton('Replace');
  await pressAndDismissSheet('Take a photo');
  return services;
}

function getPhotoUri(): string {
  return screen.UNSAFE_getByType(Image).props.source.uri;
}

test('shows the replacement', async () => {
  await replacePhoto({ status: 'imported', fileName: 'new.jpg' });

  expect(getPhotoUri()).toBe('file:///photos/new.jpg');
});

test.each<PhotoImportResult>([{ status: 'cancelled' }, { status: 'failed', failure: 'disk_full' }])(
  'keeps the previous photo when the import status is $status',
  async importResult => {
    await replacePhoto(importResult);

    expect(getPhotoUri()).toBe('file:///photos/photo-1.jpg');
  }
);

test.each([
  ['permission_denied', /not allowed to use the camera/],
  ['camera_unavailable', /No camera is available/],
  ['disk_full', /out of space/],
  ['unreadable', /could not be read/],
] as const)('explains the failure %s', async (failure, expectedText) => {
  await replacePhoto({ status: 'failed', failure });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('opens system settings after a denied permission', async () => {
  const { fakes } = await replacePhoto({ status: 'failed', failure: 'permission_denied' });

  await pressButton('Open system settings');

  expect(fakes.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test('deletes the file of a removed photo', async () => {
  const { fakes } = await launchOnCaseWithPhoto();

  await pressButton('Remove');
  await pressButton('Remove photo');

  expect([...fakes.photoStorage.fileNames]).toEqual([]);
});

test('shows a placeholder for a missing file', async () => {
  await launchOnCaseWithPhoto();

  fireEvent(screen.UNSAFE_getByType(Image), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByText('The photo file is missing.')).toBeVisible();
});

test('opens the photo full screen', async () => {
  await launchOnCaseWithPhoto();

  await pressButton('View photo full screen');

  expect(screen.getByText('Photo of the stain')).toBeVisible();
});
