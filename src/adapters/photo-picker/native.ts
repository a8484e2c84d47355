import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { parseExifTime } from './exif-time';
import type { PhotoPickerAdapter, PickedPhoto } from './types';

const JPEG_QUALITY = 0.7;
const MAX_SELECTION_COUNT = 10;

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: parseExifTime(exif) }));
}

async function encodeJpeg(uri: string, maxEdgePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size has the EXIF orientation applied, which the picker's size may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded photo holds tens of megabytes of native memory that the collector does not see.
  new Set([context, original, image]).forEach((sharedObject) => sharedObject.release());
  if (!base64) throw new Error(`The image manipulator returned no data for ${uri}`);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export const nativePhotoPicker: PhotoPickerAdapter = {
  async getCameraPermission() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return toPickedPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },
  async pickFromLibrary() {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      exif: true,
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
    });
    return toPickedPhotos(result);
  },
  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
  encodeJpeg,
};
