import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import {
  type CameraOptions,
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';
import type { Logger } from '@/interfaces/logger.interface';
import type {
  PhotoFailure,
  PhotoImportResult,
  PhotoSource,
  PhotoStorage,
} from '@/interfaces/photo.interface';
import { deleteFile, listFileNames } from './file.module';

/** The iOS container path changes with an app update, so only file names are persisted. */
const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;

/** Covers the two full-size copies of an Android gallery import and the resized file. */
const MIN_FREE_BYTES = 50_000_000;

const JPEG_QUALITY_PERCENT = 80;

/** The resizer applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;

/** Metadata includes the GPS position. */
const KEEP_METADATA = false;

const PICKER_OPTIONS: CameraOptions = { mediaType: 'photo', presentationStyle: 'fullScreen' };

/** rn_image_picker_lib_temp_<uuid>.<extension> on Android, <UUID>.<extension> on iOS. */
const PICKER_COPY_PATTERN = /^(rn_image_picker_lib_temp_)?[0-9a-f-]{36}\./i;

export function createPhotoStorage(logger: Logger): PhotoStorage {
  let isImporting = false;

  return {
    async importPhoto(source) {
      // The picker keeps one callback, so a second launch would never settle the first.
      if (isImporting) {
        return { status: 'cancelled' };
      }
      isImporting = true;
      try {
        return await pickAndStorePhoto(source, logger);
      } finally {
        // A failed cleanup must not discard the result. The next cleanup deletes the same files.
        await deleteAllPickerCopies().catch(error => logger.logError('deletePickerCopies', error));
        isImporting = false;
      }
    },
    async deletePickerCopies() {
      // A running import still needs its copy, and deletes all copies when it ends.
      if (!isImporting) {
        await deleteAllPickerCopies();
      }
    },
    getPhotoUri: fileName => `file://${PHOTO_DIRECTORY}/${fileName}`,
    listPhotoFileNames: () => listFileNames(PHOTO_DIRECTORY),
    deletePhoto: fileName => deleteFile(PHOTO_DIRECTORY, fileName),
  };
}

async function pickAndStorePhoto(source: PhotoSource, logger: Logger): Promise<PhotoImportResult> {
  // The Android picker crashes when it cannot create the camera's output file.
  if (await isDiskFull()) {
    return { status: 'failed', failure: 'disk_full' };
  }

  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const sourceUri = assets?.[0]?.uri;
  if (sourceUri === undefined) {
    logger.logError(
      'launchPicker',
      new Error(
        `No photo returned: source=${source}, errorCode=${errorCode}, errorMessage=${errorMessage}`
      )
    );
    return { status: 'failed', failure: getPickerFailure(source, errorCode) };
  }

  try {
    return { status: 'imported', fileName: await saveResizedCopy(sourceUri) };
  } catch (error) {
    logger.logError('saveResizedCopy', error);
    // The resizer has no error code that separates a failed write from a failed decode.
    return { status: 'failed', failure: (await isDiskFull()) ? 'disk_full' : 'unreadable' };
  }
}

function getPickerFailure(source: PhotoSource, errorCode: ErrorCode | undefined): PhotoFailure {
  if (errorCode === 'permission') {
    return 'permission_denied';
  }
  // Android reports a missing camera app as 'others', not as 'camera_unavailable'.
  return source === 'camera' ? 'camera_unavailable' : 'unreadable';
}

/** Resolves to the name of the new file in PHOTO_DIRECTORY. */
async function saveResizedCopy(sourceUri: string): Promise<string> {
  // On iOS the resizer would create a missing directory without the backup exclusion.
  await RNFS.mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  const { name } = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    PHOTO_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true }
  );
  return name;
}

async function isDiskFull(): Promise<boolean> {
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace < MIN_FREE_BYTES;
}

/** Scans the directory, because Android makes a second copy whose path it never returns. */
async function deleteAllPickerCopies(): Promise<void> {
  const fileNames = await listFileNames(RNFS.TemporaryDirectoryPath);
  await Promise.all(
    fileNames
      .filter(fileName => PICKER_COPY_PATTERN.test(fileName))
      .map(fileName => deleteFile(RNFS.TemporaryDirectoryPath, fileName))
  );
}
