export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface PickedPhoto {
  uri: string;
  /** From the image's metadata, in epoch milliseconds. Null for a photo taken just now. */
  takenAt: number | null;
}

/** The camera and the photo library. A canceled picker resolves to an empty list. */
export interface PhotoPickerAdapter {
  getCameraPermission(): Promise<CameraPermission>;
  /** Requests the permission if it can still be requested. */
  takePhoto(): Promise<PickedPhoto[] | 'denied'>;
  /** Needs no permission: the system picker hands over only what the user selects. */
  pickFromLibrary(): Promise<PickedPhoto[]>;
  /** Returns, once, the result of a picker during which Android ended the app's process. */
  recoverInterruptedPick(): Promise<PickedPhoto[]>;
  /** Returns the photo as a JPEG without metadata, scaled down to fit `maxEdgePx`. */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<Uint8Array>;
}
