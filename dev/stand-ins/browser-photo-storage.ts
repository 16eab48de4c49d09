import { createStore, del, entries, set } from 'idb-keyval';
import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';
import type { PhotoStorage } from '@/interfaces/photo.interface';

const JPEG_QUALITY = 0.8;

/** Resolves to null when the dialog is cancelled. */
function pickImageFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.item(0) ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function createScaledDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Both sources open the browser's file dialog. Photos are kept in IndexedDB. */
export async function createBrowserPhotoStorage(databaseName: string): Promise<PhotoStorage> {
  const store = createStore(databaseName, 'photos');
  const dataUrls = new Map(await entries<string, string>(store));
  return {
    async importPhoto() {
      const file = await pickImageFile();
      if (file === null) {
        return { status: 'cancelled' };
      }
      const dataUrl = await createScaledDataUrl(file).catch(() => null);
      if (dataUrl === null) {
        return { status: 'failed', failure: 'unreadable' };
      }
      const fileName = `${crypto.randomUUID()}.jpg`;
      await set(fileName, dataUrl, store);
      dataUrls.set(fileName, dataUrl);
      return { status: 'imported', fileName };
    },
    getPhotoUri: fileName => dataUrls.get(fileName) ?? 'data:,',
    listPhotoFileNames: async () => [...dataUrls.keys()],
    async deletePhoto(fileName) {
      await del(fileName, store);
      dataUrls.delete(fileName);
    },
    // The browser's file dialog makes no copy.
    deletePickerCopies: async () => {},
  };
}
