import { posix as path } from 'node:path';

/** The native module RNFSManager, over an in-memory set of paths. */
export class FileSystemDouble {
  readonly RNFSDocumentDirectoryPath = '/app/documents';
  readonly RNFSLibraryDirectoryPath = '/app/library';
  readonly RNFSTemporaryDirectoryPath = '/app/tmp';

  freeBytes = 1_000_000_000;
  /** Android's unlink resolves even when the file stays. */
  deletionFails = false;
  readonly paths = new Set([this.RNFSDocumentDirectoryPath, this.RNFSTemporaryDirectoryPath]);
  readonly backupExclusions = new Set<string>();

  readonly addListener = jest.fn();
  readonly removeListeners = jest.fn();

  listFileNames(directory: string): string[] {
    return [...this.paths]
      .filter(filePath => path.dirname(filePath) === directory)
      .map(filePath => path.basename(filePath));
  }

  async getFSInfo() {
    return { freeSpace: this.freeBytes };
  }

  async exists(filePath: string) {
    return this.paths.has(path.normalize(filePath));
  }

  async mkdir(directory: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
    this.paths.add(directory);
    if (options.NSURLIsExcludedFromBackupKey) {
      this.backupExclusions.add(directory);
    }
  }

  // An arrow function, because react-native-fs calls it without a receiver.
  readonly readDir = async (directory: string) => {
    this.assertExists(directory);
    return this.listFileNames(directory).map(name => ({ name }));
  };

  async unlink(filePath: string) {
    this.assertExists(filePath);
    if (!this.deletionFails) {
      this.paths.delete(path.normalize(filePath));
    }
  }

  assertExists(filePath: string): void {
    if (!this.paths.has(path.normalize(filePath))) {
      throw new Error(`File does not exist: path=${filePath}`);
    }
  }
}
