export type PhotoSource = 'camera' | 'gallery';

export type PhotoFailure = 'permission_denied' | 'camera_unavailable' | 'disk_full' | 'unreadable';

export type PhotoImportResult =
  | { status: 'imported'; fileName: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PhotoFailure };

export interface PhotoStorage {
  /** Opens the picker and stores a scaled-down copy without metadata under a new file name. */
  importPhoto(source: PhotoSource): Promise<PhotoImportResult>;
  /** Returns the URI that Image loads. The file may be missing. */
  getPhotoUri(fileName: string): string;
  listPhotoFileNames(): Promise<string[]>;
  /** A missing file is not an error. */
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes the full-size copies that the picker leaves in temporary directories. */
  deletePickerCopies(): Promise<void>;
}
