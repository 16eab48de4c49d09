import { randomUUID } from 'node:crypto';
import type { Callback, ImagePickerResponse } from 'react-native-image-picker';
import type { FileSystemDouble } from './file-system.double';
import type { PlatformName } from './native-runtime';

/** The native module ImagePicker. It reports a failure through its response and never throws. */
export class ImagePickerDouble {
  /** When null, the user picks a photo. */
  response: ImagePickerResponse | null = null;
  readonly launchedSources: string[] = [];

  constructor(private platform: PlatformName, private fileSystem: FileSystemDouble) {}

  /** Runs while the picker is open, after it has written its copies. */
  onOpen: () => unknown = () => undefined;

  launchCamera(_options: object, callback: Callback) {
    this.pickPhoto('camera').then(callback);
  }

  launchImageLibrary(_options: object, callback: Callback) {
    // Android makes a second copy whose path it never returns.
    if (this.platform === 'android') {
      this.writeCopy();
    }
    this.pickPhoto('gallery').then(callback);
  }

  writeCopy(): string {
    const fileName =
      this.platform === 'android'
        ? `rn_image_picker_lib_temp_${randomUUID()}.jpg`
        : `${randomUUID().toUpperCase()}.jpg`;
    const filePath = `${this.fileSystem.RNFSTemporaryDirectoryPath}/${fileName}`;
    this.fileSystem.paths.add(filePath);
    return filePath;
  }

  private async pickPhoto(source: string): Promise<ImagePickerResponse> {
    this.launchedSources.push(source);
    const uri = `file://${this.writeCopy()}`;
    await this.onOpen();
    return this.response ?? { assets: [{ uri }] };
  }
}

/** The native module ImageResizer. As on Android, it does not create outputDirectory. */
export class ImageResizerDouble {
  decodingFails = false;
  lastOptions: object | null = null;

  constructor(private platform: PlatformName, private fileSystem: FileSystemDouble) {}

  async createResizedImage(
    uri: string,
    width: number,
    height: number,
    format: string,
    quality: number,
    mode: string,
    onlyScaleDown: boolean,
    rotation: number,
    outputDirectory: string,
    keepMeta: boolean
  ) {
    this.lastOptions = { width, height, format, quality, mode, onlyScaleDown, rotation, keepMeta };
    this.fileSystem.assertExists(uri.replace('file://', ''));
    this.fileSystem.assertExists(outputDirectory);
    if (this.decodingFails || this.fileSystem.freeBytes === 0) {
      throw new Error('The image failed to be resized');
    }

    const name = `${randomUUID()}.${this.platform === 'android' ? 'JPEG' : 'jpg'}`;
    this.fileSystem.paths.add(`${outputDirectory}/${name}`);
    return { name };
  }
}
