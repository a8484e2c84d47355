import type { AxiosResponse } from 'axios';

/** Reads the response to a generated SDK function that was called with `responseType: 'arraybuffer'`. */
export function getResponseBytes({ data }: AxiosResponse<Blob | File>): Uint8Array {
  // The generated type names a Blob, whatever responseType is.
  return new Uint8Array(data as unknown as ArrayBuffer);
}
