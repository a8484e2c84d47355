import type {
  CameraPermission,
  PhotoPickerAdapter,
  PickedPhoto,
} from '@/adapters/photo-picker/types';

export const TEST_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface TestPhotoPicker extends PhotoPickerAdapter {
  cameraPermission: CameraPermission;
  /** What the camera and the library return. Empty stands for canceling. */
  photos: PickedPhoto[];
  interruptedPhotos: PickedPhoto[];
}

export function createTestPhotoPicker(): TestPhotoPicker {
  const picker: TestPhotoPicker = {
    cameraPermission: 'granted',
    photos: [{ uri: 'file:///camera/1.heic', takenAt: null }],
    interruptedPhotos: [],
    getCameraPermission: async () => picker.cameraPermission,
    takePhoto: async () => (picker.cameraPermission === 'granted' ? picker.photos : 'denied'),
    pickFromLibrary: async () => picker.photos,
    recoverInterruptedPick: async () => picker.interruptedPhotos.splice(0),
    encodeJpeg: async () => TEST_JPEG,
  };
  return picker;
}
