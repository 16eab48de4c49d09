import RNFS from 'react-native-fs';

/** A missing directory has no files. */
export async function listFileNames(directory: string): Promise<string[]> {
  return (await RNFS.exists(directory)) ? RNFS.readdir(directory) : [];
}

/** A missing file is not an error. Rejects when the file remains. */
export async function deleteFile(directory: string, fileName: string): Promise<void> {
  // unlink is recursive, so a name that resolves to a directory would delete all of its files.
  if (['', '.', '..'].includes(fileName) || fileName.includes('/')) {
    throw new Error(`Invalid file name: length=${fileName.length}`);
  }
  const path = `${directory}/${fileName}`;
  // unlink rejects for a missing file, and on Android it resolves after a failed deletion.
  const unlinkError = await RNFS.unlink(path).catch((error: unknown) => error);
  if (await RNFS.exists(path)) {
    throw new Error(`File was not deleted: path=${path}, unlinkError=${unlinkError}`);
  }
}
