import type { PhotoImportResult, PhotoStorage } from '@/interfaces/photo.interface';

export interface FakePhotoStorage extends PhotoStorage {
  /** The content of the photo directory. Tests may add and delete names. */
  fileNames: Set<string>;
  /** The picker's temporary files. A test adds a name to simulate an interrupted import. */
  pickerCopyNames: Set<string>;
  /** Applies to one import. Other imports store `photo-1.jpg`, `photo-2.jpg` and so on. */
  setNextImportResult(result: PhotoImportResult): void;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const fileNames = new Set<string>();
  const pickerCopyNames = new Set<string>();
  let nextImportResult: PhotoImportResult | null = null;
  let generatedNameCount = 0;

  function generateImportResult(): PhotoImportResult {
    generatedNameCount += 1;
    return { status: 'imported', fileName: `photo-${generatedNameCount}.jpg` };
  }

  return {
    fileNames,
    pickerCopyNames,
    setNextImportResult(result) {
      nextImportResult = result;
    },
    async importPhoto() {
      const result = nextImportResult ?? generateImportResult();
      nextImportResult = null;
      if (result.status === 'imported') {
        fileNames.add(result.fileName);
      }
      return result;
    },
    getPhotoUri: fileName => `file:///photos/${fileName}`,
    listPhotoFileNames: async () => [...fileNames],
    async deletePhoto(fileName) {
      fileNames.delete(fileName);
    },
    async deletePickerCopies() {
      pickerCopyNames.clear();
    },
  };
}
