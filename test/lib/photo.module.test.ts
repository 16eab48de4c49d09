import type * as PhotoModule from '@/lib/photo.module';
import { createFakeLogger } from '../fakes/fake-logger';
import { FileSystemDouble } from './doubles/file-system.double';
import { ImagePickerDouble, ImageResizerDouble } from './doubles/image.double';
import { type PlatformName, PLATFORMS, startNativeRuntime } from './doubles/native-runtime';

const PHOTO_DIRECTORY = '/app/documents/photos';
const TEMPORARY_DIRECTORY = '/app/tmp';

function loadAdapter(platform: PlatformName) {
  const fileSystem = new FileSystemDouble();
  const picker = new ImagePickerDouble(platform, fileSystem);
  const resizer = new ImageResizerDouble(platform, fileSystem);
  startNativeRuntime(platform, {
    RNFSManager: fileSystem,
    ImagePicker: picker,
    ImageResizer: resizer,
  });
  const { createPhotoStorage } = jest.requireActual<typeof PhotoModule>('@/lib/photo.module');
  return { fileSystem, picker, resizer, storage: createPhotoStorage(createFakeLogger()) };
}

describe.each(PLATFORMS)('importPhoto on %s', platform => {
  test.each(['camera', 'gallery'] as const)('launches the %s', async source => {
    const { picker, storage } = loadAdapter(platform);

    await storage.importPhoto(source);

    expect(picker.launchedSources).toEqual([source]);
  });

  test('resolves to the name of the stored file', async () => {
    const { fileSystem, storage } = loadAdapter(platform);

    const result = await storage.importPhoto('camera');

    const [fileName] = fileSystem.listFileNames(PHOTO_DIRECTORY);
    expect(result).toEqual({ status: 'imported', fileName });
  });

  test.each([false, true])(
    'leaves no picker copy when decodingFails is %s',
    async decodingFails => {
      const { fileSystem, resizer, storage } = loadAdapter(platform);
      resizer.decodingFails = decodingFails;

      await storage.importPhoto('gallery');

      expect(fileSystem.listFileNames(TEMPORARY_DIRECTORY)).toEqual([]);
    }
  );
});

describe('a stored photo', () => {
  test.each([
    ['fits within 1600 pixels', { width: 1600, height: 1600, mode: 'contain' }],
    ['is never scaled up', { onlyScaleDown: true }],
    ['has no metadata', { keepMeta: false }],
  ])('%s', async (_description, expectedOptions) => {
    const { resizer, storage } = loadAdapter('android');

    await storage.importPhoto('camera');

    expect(resizer.lastOptions).toMatchObject(expectedOptions);
  });

  test('is excluded from iOS backups', async () => {
    const { fileSystem, storage } = loadAdapter('ios');

    await storage.importPhoto('camera');

    expect(fileSystem.backupExclusions).toContain(PHOTO_DIRECTORY);
  });

  test('has a URI in the current document directory', () => {
    const { storage } = loadAdapter('ios');

    expect(storage.getPhotoUri('a.jpg')).toBe(`file://${PHOTO_DIRECTORY}/a.jpg`);
  });
});

describe('the result of importPhoto', () => {
  test('is cancelled when the user closes the picker', async () => {
    const { picker, storage } = loadAdapter('ios');
    picker.response = { didCancel: true };

    expect(await storage.importPhoto('gallery')).toEqual({ status: 'cancelled' });
  });

  test('is cancelled while another import is running', async () => {
    const { storage } = loadAdapter('android');

    const results = await Promise.all([
      storage.importPhoto('camera'),
      storage.importPhoto('camera'),
    ]);

    expect(results).toMatchObject([{ status: 'imported' }, { status: 'cancelled' }]);
  });

  test.each([
    ['permission_denied', 'camera', 'permission'],
    ['camera_unavailable', 'camera', 'camera_unavailable'],
    ['camera_unavailable', 'camera', 'others'],
    ['unreadable', 'gallery', 'others'],
  ] as const)('is %s when the %s reports %s', async (failure, source, errorCode) => {
    const { picker, storage } = loadAdapter('ios');
    picker.response = { errorCode };

    expect(await storage.importPhoto(source)).toEqual({ status: 'failed', failure });
  });

  test('is unreadable when iOS returns a URI that has no file', async () => {
    const { picker, storage } = loadAdapter('ios');
    picker.response = { assets: [{ uri: `file://${TEMPORARY_DIRECTORY}/missing.jpg` }] };

    expect(await storage.importPhoto('gallery')).toMatchObject({ failure: 'unreadable' });
  });

  test('is disk_full without a picker launch when little space is free', async () => {
    const { fileSystem, picker, storage } = loadAdapter('android');
    fileSystem.freeBytes = 1_000_000;

    expect(await storage.importPhoto('camera')).toMatchObject({ failure: 'disk_full' });
    expect(picker.launchedSources).toEqual([]);
  });

  test('is disk_full when the disk fills while the picker is open', async () => {
    const { fileSystem, picker, storage } = loadAdapter('android');
    picker.onOpen = () => {
      fileSystem.freeBytes = 0;
    };

    expect(await storage.importPhoto('camera')).toMatchObject({ failure: 'disk_full' });
  });

  test('is imported on a retry after a failure', async () => {
    const { resizer, storage } = loadAdapter('android');
    resizer.decodingFails = true;
    await storage.importPhoto('gallery');
    resizer.decodingFails = false;

    expect(await storage.importPhoto('gallery')).toMatchObject({ status: 'imported' });
  });

  test('is imported when a picker copy cannot be deleted', async () => {
    const { fileSystem, storage } = loadAdapter('android');
    fileSystem.deletionFails = true;

    expect(await storage.importPhoto('camera')).toMatchObject({ status: 'imported' });
  });
});

describe('listPhotoFileNames', () => {
  test('is empty before the photo directory exists', async () => {
    const { storage } = loadAdapter('android');

    expect(await storage.listPhotoFileNames()).toEqual([]);
  });

  test('lists the files in the photo directory', async () => {
    const { fileSystem, storage } = loadAdapter('android');
    fileSystem.paths.add(PHOTO_DIRECTORY).add(`${PHOTO_DIRECTORY}/a.JPEG`);

    expect(await storage.listPhotoFileNames()).toEqual(['a.JPEG']);
  });
});

describe('deletePhoto', () => {
  test('deletes only the named file', async () => {
    const { fileSystem, storage } = loadAdapter('ios');
    fileSystem.paths.add(`${PHOTO_DIRECTORY}/a.jpg`).add(`${PHOTO_DIRECTORY}/b.jpg`);

    await storage.deletePhoto('a.jpg');

    expect(fileSystem.listFileNames(PHOTO_DIRECTORY)).toEqual(['b.jpg']);
  });

  test('resolves for a missing file', async () => {
    const { storage } = loadAdapter('ios');

    await expect(storage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });

  test('rejects when Android reports success but keeps the file', async () => {
    const { fileSystem, storage } = loadAdapter('android');
    fileSystem.paths.add(`${PHOTO_DIRECTORY}/a.JPEG`);
    fileSystem.deletionFails = true;

    await expect(storage.deletePhoto('a.JPEG')).rejects.toThrow('File was not deleted');
  });

  test.each(['', '.', '..', '../unblot.db'])('rejects the file name %p', async fileName => {
    const { storage } = loadAdapter('android');

    await expect(storage.deletePhoto(fileName)).rejects.toThrow('Invalid file name');
  });
});

describe('deletePickerCopies', () => {
  test.each(PLATFORMS)('deletes only the files of the picker on %s', async platform => {
    const { fileSystem, picker, storage } = loadAdapter(platform);
    picker.writeCopy();
    fileSystem.paths.add(`${TEMPORARY_DIRECTORY}/image_cache`);

    await storage.deletePickerCopies();

    expect(fileSystem.listFileNames(TEMPORARY_DIRECTORY)).toEqual(['image_cache']);
  });

  test('keeps the copy of a running import', async () => {
    const { picker, storage } = loadAdapter('android');
    picker.onOpen = () => storage.deletePickerCopies();

    expect(await storage.importPhoto('camera')).toMatchObject({ status: 'imported' });
  });
});
